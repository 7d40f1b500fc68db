import { limits } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import { inputKinds } from '../../components/input-kinds';
import { FormText, type Bound, type TextFieldProps } from '../../components/text-field';

/** Can be shown, which spares typing it twice. */
export function NewPasswordField<Values extends FieldValues>(
  props: Bound<Values> & TextFieldProps,
): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <FormText
      hint={`At least ${limits.passwordMinLength} characters`}
      {...inputKinds.newPassword}
      {...props}
      secureTextEntry={!shown}
      right={
        <TextInput.Icon
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={shown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
