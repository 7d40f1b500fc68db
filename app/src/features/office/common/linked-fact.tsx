import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { QuietText } from '../../../components/card';
import { space, touch, useAppTheme } from '../../../components/theme';

interface Props {
  label: string;
  /** Without text there is no row. */
  text: string | null | undefined;
  onPress: () => unknown;
}

/** A label and a value that leads somewhere: a name or number to its record, a phone to a call. */
export function LinkedFact({ label, text, onPress }: Props): ReactElement | null {
  const { colors } = useAppTheme();
  if (!text) return null;
  return (
    <Pressable
      role="link"
      aria-label={`${label}: ${text}`}
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <QuietText>{label}</QuietText>
      <Text variant="bodyMedium" style={[styles.value, { color: colors.primary }]}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.l,
    minHeight: touch.least,
    // The gaps between a card's rows count towards the height that a thumb needs.
    marginVertical: -space.xs,
  },
  pressed: { opacity: 0.6 },
  value: {
    flex: 1,
    minWidth: 0,
    fontWeight: '600',
    textAlign: 'right',
    textDecorationLine: 'underline',
  },
});
