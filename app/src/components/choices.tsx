import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { QuietText } from './card';
import { Icon, type IconName } from './icon';
import { FieldFrame } from './text-field';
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
});
