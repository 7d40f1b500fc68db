import type { ReactElement } from 'react';
import { Linking, Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Fact, QuietText } from '../../../components/card';
import { space, touch, useAppTheme } from '../../../components/theme';
import { toastIfFails } from '../../../components/toasts';
import { dialLink } from '../../../utils/dial-link';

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

export function PhoneFact({
  label,
  phone,
}: {
  label: string;
  phone?: string | null;
}): ReactElement {
  const link = phone && dialLink(phone);
  if (!link) return <Fact label={label}>{phone}</Fact>;
  return (
    <LinkedFact label={label} text={phone} onPress={() => toastIfFails(Linking.openURL(link))} />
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
