import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { ButtonRow } from './buttons';
import { QuietText } from './card';
import { Icon, type IconName } from './icon';
import { FieldFrame, type Bound } from './text-field';
import { radius, space, touch, useAppTheme } from './theme';

/** Renders a picker for as long as it is open. */
export type Picker = (close: () => void) => ReactNode;

interface ChoiceRowProps {
  label: string;
  detail?: string | null;
  selected?: boolean;
  onPress: () => void;
}

/** One line of a picker. */
export function ChoiceRow({ label, detail, selected, onPress }: ChoiceRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      onPress={onPress}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <>
        <View style={styles.fill}>
          <Text variant="bodyLarge">{label}</Text>
          {!!detail && <QuietText>{detail}</QuietText>}
        </View>
        {selected && <Icon name="check" color={colors.primary} />}
      </>
    </TouchableRipple>
  );
}

interface PickerFieldProps {
  label: string;
  /** What is chosen, in words. */
  shown?: string | null;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  children: Picker;
}

/** Looks like a text field and opens a picker. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { label, shown, placeholder = 'Choose', icon = 'chevron-down', error, children } = props;
  const { colors } = useAppTheme();
  const [open, setOpen] = useState(false);
  return (
    <FieldFrame label={label} error={error}>
      <TouchableRipple
        role="button"
        aria-label={`${label}: ${shown ?? placeholder}`}
        borderless
        onPress={() => setOpen(true)}
        style={[styles.field, { borderColor: error ? colors.error : colors.outline }]}
      >
        <>
          <Text
            variant="bodyLarge"
            style={[styles.fill, !shown && { color: colors.onSurfaceVariant }]}
          >
            {shown ?? placeholder}
          </Text>
          <Icon name={icon} size={24} />
        </>
      </TouchableRipple>
      {open && children(() => setOpen(false))}
    </FieldFrame>
  );
}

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

const inline = { flexDirection: 'row', alignItems: 'center', gap: space.s } as const;

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { ...inline, minHeight: touch.main, paddingVertical: space.s, borderTopWidth: 1 },
  field: {
    ...inline,
    minHeight: 48,
    paddingVertical: space.xs,
    paddingLeft: space.l,
    paddingRight: space.m,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  chip: {
    ...inline,
    gap: space.xs,
    maxWidth: 280,
    minHeight: touch.least,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
