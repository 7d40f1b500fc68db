import { limits } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { inputKinds } from './input-kinds';
import { Repeatable } from './tap-guard';
import { radius, touch, useAppTheme } from './theme';
import { useAfterTyping } from './use-after-typing';

export interface Search {
  typed: string;
  setTyped: (text: string) => void;
  /** What to ask the server for. It follows the typing after a short pause. */
  q: string | undefined;
}

export function useSearch(initial = ''): Search {
  const [typed, setTyped] = useState(initial);
  return { typed, setTyped, q: useAfterTyping(typed) || undefined };
}

interface Props {
  search: Search;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ search, placeholder, autoFocus }: Props): ReactElement {
  const { colors } = useAppTheme();
  // In a dialog over another, the owner's text arrives one render late, which would move the cursor.
  const [text, setText] = useState({ given: search.typed, shown: search.typed });
  if (text.given !== search.typed) setText({ given: search.typed, shown: search.typed });

  function type(shown: string): void {
    setText({ ...text, shown });
    search.setTyped(shown);
  }

  return (
    <Repeatable>
      <Searchbar
        {...inputKinds.verbatim}
        role="searchbox"
        aria-label={`Search: ${placeholder}`}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        autoFocus={autoFocus}
        maxLength={limits.nameLength}
        value={text.shown}
        onChangeText={type}
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        inputStyle={styles.input}
      />
    </Repeatable>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: touch.least, borderWidth: 1, borderRadius: radius.control },
  input: { minHeight: 0, paddingLeft: 0, outlineWidth: 0 },
});
