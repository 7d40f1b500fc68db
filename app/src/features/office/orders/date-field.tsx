import { addDays } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ButtonRow } from '../../../components/buttons';
import { Chip } from '../../../components/chips';
import { PickerField } from '../../../components/choices';
import { DayPicker } from '../../../components/date-pickers';
import type { Bound } from '../../../components/text-field';
import { formatDay } from '../../../utils/format';
import { useCompanyTime } from '../common/use-company-time';

export function DateField<Values extends FieldValues>(props: Bound<Values>): ReactElement {
  const { field, fieldState } = useController(props);
  const { today } = useCompanyTime();
  const day: string = field.value;
  return (
    <>
      <PickerField
        label="Date"
        icon="calendar-blank-outline"
        shown={day ? formatDay(day) : null}
        error={fieldState.error?.message}
      >
        {(close) => <DayPicker day={day || today} onPick={field.onChange} onClose={close} />}
      </PickerField>
      <ButtonRow>
        {Object.entries({ Today: today, Tomorrow: addDays(today, 1) }).map(([label, choice]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            on={day === choice}
            onPress={() => field.onChange(choice)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
