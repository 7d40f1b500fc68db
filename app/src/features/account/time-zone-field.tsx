import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { inputKinds } from '../../components/input-kinds';
import { FormText, type Bound } from '../../components/text-field';

export function TimeZoneField<Values extends FieldValues>(props: Bound<Values>): ReactElement {
  return (
    <FormText
      {...props}
      {...inputKinds.verbatim}
      label="Time zone"
      hint="Such as Europe/Berlin. It decides when your day begins."
    />
  );
}
