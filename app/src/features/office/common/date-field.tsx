import { addDays } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ButtonRow } from '../../../components/buttons';
import { Chip } from '../../../components/chips';
import { PickerField } from '../../../components/choices';
import { DayPicker } from '../../../components/date-pickers';
import type { Bound } from '../../../components/text-field';
import { formatDay } from '../../../utils/format';
import { useCompanyTime } from './use-company-time';

const SHORTCUTS = { ahead: { Today: 0, Tomorrow: 1 }, back: { Yesterday: -1, Today: 0 } };

interface Props<Values extends FieldValues> extends Bound<Values> {
  label?: string;
  /** Whether work is planned or recorded, which decides the days that are one tap away. */
  looking?: keyof typeof SHORTCUTS;
}

export function DateField<Values extends FieldValues>({
  label = 'Date',
  looking = 'ahead',
  ...props
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController(props);
  const { today } = useCompanyTime();
  const day: string = field.value;
  return (
    <>
      <PickerField
        label={label}
        icon="calendar-blank-outline"
        shown={day ? formatDay(day) : null}
        error={fieldState.error?.message}
      >
        {(close) => <DayPicker day={day || today} onPick={field.onChange} onClose={close} />}
      </PickerField>
      <ButtonRow>
        {Object.entries(SHORTCUTS[looking]).map(([name, days]) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            on={day === addDays(today, days)}
            onPress={() => field.onChange(addDays(today, days))}
          />
        ))}
      </ButtonRow>
    </>
  );
}
