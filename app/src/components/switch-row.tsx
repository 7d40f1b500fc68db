import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { QuietText } from './card';
import { radius, space, touch, useAppTheme } from './theme';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so that a gloved thumb finds it. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const { fill, text } = value ? tones.accent : tones.neutral;
  const track = { backgroundColor: fill, borderColor: value ? fill : colors.outline };
  return (
    <TouchableRipple
      role="switch"
      aria-label={label}
      aria-checked={value}
      borderless
      onPress={() => void onChange(!value)}
      style={styles.row}
    >
      <>
        <Text variant="titleMedium" style={styles.label}>
          {label}
        </Text>
        <QuietText>{value ? 'On' : 'Off'}</QuietText>
        <View style={[styles.track, track, value && styles.on]}>
          <View style={[styles.thumb, { backgroundColor: text }]} />
        </View>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: touch.least,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
  track: { width: 52, padding: 4, borderWidth: 1, borderRadius: 16 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
