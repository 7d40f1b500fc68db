import type { Slot } from '@dispatch/domain';
import { switchProblem } from '@dispatch/sync';
import { Card } from '../../../components/card';
import { SwitchRow } from '../../../components/switch-row';
import { TextField, type TextFieldProps } from '../../../components/text-field';
import { NumberField } from './number-field';
import { PhotoField } from './photo-field';
import type { ReportPart } from './report-frame';
import type { ReportFormState } from './use-report-form';

export function numberParts(
  { form, errors, numbers, enter }: ReportFormState,
  hintFor: (slot: Slot) => string | undefined,
): ReportPart[] {
  return numbers.map((check) => {
    const { field, slot } = check;
    return {
      field,
      name: `${slot} number`,
      isFilled: !!check.number,
      content: (
        <NumberField
          check={check}
          value={form[field]}
          error={errors[field]}
          hint={hintFor(slot)}
          onChange={(typed) => enter({ [field]: typed })}
        />
      ),
    };
  });
}

export function photoPart(report: ReportFormState, title: string): ReportPart {
  const isFilled = report.form.photos.length > 0;
  return {
    field: 'photos',
    name: isFilled ? 'photos' : 'photo',
    isFilled,
    content: <PhotoField title={title} report={report} />,
  };
}

export function weightPart(
  { form, errors, enter }: ReportFormState,
  input: Pick<TextFieldProps, 'label' | 'hint' | 'autoFocus'>,
): ReportPart {
  return {
    field: 'weight_note',
    name: 'weight note',
    isFilled: true,
    content: (
      <Card>
        <TextField
          {...input}
          value={form.weight_note}
          error={errors.weight_note}
          onChangeText={(weight_note) => enter({ weight_note })}
          returnKeyType="done"
        />
      </Card>
    ),
  };
}

export function problemPart({ form, errors, enter }: ReportFormState): ReportPart {
  return {
    field: 'problem',
    name: 'what the problem is',
    isFilled: !!form.problem?.trim(),
    content: (
      <Card>
        <SwitchRow
          label="Report a problem"
          value={form.problem !== null}
          onChange={(on) => enter(switchProblem(form, on))}
        />
        {form.problem !== null && (
          <TextField
            label="What is the problem?"
            multiline
            value={form.problem}
            error={errors.problem}
            onChangeText={(problem) => enter({ problem })}
          />
        )}
      </Card>
    ),
  };
}
