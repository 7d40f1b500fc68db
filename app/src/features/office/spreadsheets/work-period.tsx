import { addDays, type WorkQuery } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '../../../components/buttons';
import { QuietText } from '../../../components/card';
import { Chip } from '../../../components/chips';
import { PickerField } from '../../../components/choices';
import { DayPicker } from '../../../components/date-pickers';
import { formatDay } from '../../../utils/format';

const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`;

export function lastMonth(today: string): WorkQuery {
  const to = addDays(firstOfMonth(today), -1);
  return { from: firstOfMonth(to), to };
}

const DAY_LABELS = { from: 'First day', to: 'Last day', changed_since: 'Day of your last export' };

interface Props {
  today: string;
  period: WorkQuery;
  onChange: (period: WorkQuery) => void;
}

/** Which work an export holds. */
export function WorkPeriod({ today, period, onChange }: Props): ReactElement {
  const presets: Record<string, WorkQuery> = {
    'Last month': lastMonth(today),
    'This month': { from: firstOfMonth(today), to: today },
    // No day is offered, since one that is too late would hide changes.
    'Changed since': { changed_since: undefined },
  };
  const days = Object.entries(period) as [keyof WorkQuery, string | undefined][];
  return (
    <>
      <View role="radiogroup" aria-label="Period">
        <ButtonRow>
          {Object.entries(presets).map(([label, preset]) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              on={preset.from === period.from && preset.to === period.to}
              onPress={() => onChange(preset)}
            />
          ))}
        </ButtonRow>
      </View>
      {days.map(([name, day]) => (
        <PickerField
          key={name}
          label={DAY_LABELS[name]}
          shown={day && formatDay(day)}
          icon="calendar"
        >
          {(close) => (
            <DayPicker
              day={day ?? today}
              onPick={(picked) => onChange({ ...period, [name]: picked })}
              onClose={close}
            />
          )}
        </PickerField>
      ))}
      <QuietText>
        {'changed_since' in period
          ? 'Every job that was entered, corrected or voided on or after that day, whenever it was done. A row replaces any earlier one with the same Job ID.'
          : 'A row for each completed job and each wasted trip, by the day of the work. Refused reports that are not settled are marked.'}
      </QuietText>
    </>
  );
}
