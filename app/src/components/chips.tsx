import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { ButtonRow } from './buttons';
import type { Picker } from './choices';
import { Icon, type IconName } from './icon';
import { FieldFrame, type Bound } from './text-field';
import { radius, space, touch, useAppTheme } from './theme';

interface ChipProps {
  label: string;
  on: boolean;
  role: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  'aria-label'?: string;
  onPress: () => void;
}

export function Chip({ label, on, role, icon, onPress, ...named }: ChipProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const color = on ? tones.accent.text : colors.onSurface;
  const skin = on
    ? { backgroundColor: tones.accent.fill, borderColor: tones.accent.fill }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  const mark = icon ?? (on ? 'check' : undefined);
  return (
    <TouchableRipple
      {...named}
      role={role}
      aria-checked={role === 'button' ? undefined : on}
      borderless
      onPress={onPress}
      style={[styles.chip, skin]}
    >
      <>
        <Text variant="labelLarge" numberOfLines={1} style={{ color, flexShrink: 1 }}>
          {label}
        </Text>
        {mark && <Icon name={mark} size={18} color={color} />}
      </>
    </TouchableRipple>
  );
}

interface FilterChipProps {
  label: string;
  /** What is chosen, in words. */
  shown?: string;
  onClear: () => void;
  children: Picker;
}

/** Opens its picker while it is unset. Once it is set, a tap clears it. */
export function FilterChip({ label, shown, onClear, children }: FilterChipProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={shown ?? label}
        aria-label={shown ? `Clear filter: ${shown}` : `Filter by ${label.toLowerCase()}`}
        on={!!shown}
        icon={shown ? 'close' : 'chevron-down'}
        onPress={shown ? onClear : () => setOpen(true)}
      />
      {open && children(() => setOpen(false))}
    </>
  );
}

/** One of a few values, all in view. */
export function FormChips<Values extends FieldValues>({
  control,
  name,
  label,
  labels,
}: Bound<Values> & { label: string; labels: Record<string, string> }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        <ButtonRow>
          {Object.entries(labels).map(([value, text]) => (
            <Chip
              key={value}
              role="radio"
              label={text}
              on={field.value === value}
              onPress={() => field.onChange(value)}
            />
          ))}
        </ButtonRow>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: 280,
    minHeight: touch.least,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
