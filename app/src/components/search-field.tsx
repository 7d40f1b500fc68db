import { limits } from '@dispatch/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { inputKinds } from './input-kinds';
import { radius, useAppTheme } from './theme';

const TYPING_PAUSE = 200;

export interface Search {
  typed: string;
  setTyped: (text: string) => void;
  /** What to ask the server for. It follows the typing after a short pause. */
  q: string | undefined;
}

export function useSearch(): Search {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState<string>();
  useEffect(() => {
    const pause = setTimeout(() => setQ(typed.trim() || undefined), TYPING_PAUSE);
    return () => clearTimeout(pause);
  }, [typed]);
  return { typed, setTyped, q };
}

interface Props {
  search: Search;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ search, placeholder, autoFocus }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Searchbar
      {...inputKinds.verbatim}
      role="searchbox"
      aria-label={`Search: ${placeholder}`}
      placeholder={placeholder}
      placeholderTextColor={colors.onSurfaceVariant}
      autoFocus={autoFocus}
      maxLength={limits.nameLength}
      value={search.typed}
      onChangeText={search.setTyped}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: 44, borderWidth: 1, borderRadius: radius.control },
  input: { minHeight: 0, paddingLeft: 0, outlineWidth: 0 },
});
