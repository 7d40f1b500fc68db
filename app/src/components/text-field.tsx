import type { ReactElement, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TextInput, type TextInputProps } from 'react-native-paper';
import { Repeatable } from './tap-guard';
import { radius, space, useAppTheme } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'theme'> {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, style, ...input }: TextFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { minHeight = 48, fontSize = 16 } = StyleSheet.flatten([style]);
  // Paper gives one line a fixed height, and pads it as if the system never enlarged text.
  const height = Math.max(Number(minHeight), Math.ceil(fontSize * fontScale * 1.5) + space.s);
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Repeatable>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={!!error}
          error={!!error}
          outlineStyle={styles.outline}
          style={[
            { backgroundColor: colors.surface },
            input.multiline ? styles.lines : { height },
            style,
          ]}
          contentStyle={!input.multiline && styles.line}
          {...input}
        />
      </Repeatable>
    </FieldFrame>
  );
}

interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.field}>
      <Text variant="labelLarge" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <FieldError message={error} />
      ) : (
        !!hint && <Text style={{ color: colors.onSurfaceVariant }}>{hint}</Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="labelLarge" role="alert" style={{ color: colors.error }}>
      {message}
    </Text>
  );
}

export interface Bound<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
}

/** A text field that belongs to a react-hook-form form. */
export function FormText<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { borderRadius: radius.control },
  line: { paddingTop: 0, paddingBottom: 0 },
  lines: { minHeight: 88 },
});
