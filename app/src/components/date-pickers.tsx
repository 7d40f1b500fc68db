import { fields } from '@dispatch/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import {
  DatePickerModal,
  enGB,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import { FormText, type Bound } from './text-field';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

const twoDigits = (count: number): string => String(count).padStart(2, '0');

interface DayPickerProps {
  day: string;
  onPick: (day: string) => void;
  onClose: () => void;
}

/** The calendar speaks in the device's local times, so nothing here may pass through UTC. */
export function DayPicker({ day, onPick, onClose }: DayPickerProps): ReactElement {
  const noon = useMemo(() => new Date(`${day}T12:00:00`), [day]);

  function pick({ date }: { date: Date | undefined }): void {
    if (!date) return;
    onPick(`${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`);
    onClose();
  }

  return (
    <DatePickerModal
      visible
      mode="single"
      locale={LOCALE}
      startWeekOnMonday
      startYear={noon.getFullYear() - 20}
      endYear={noon.getFullYear() + 20}
      date={noon}
      onChange={pick}
      onConfirm={pick}
      onDismiss={onClose}
    />
  );
}

/** A time of day, typed or picked from a 24-hour clock. */
export function FormTime<Values extends FieldValues>(
  props: Bound<Values> & { label: string },
): ReactElement {
  const { field } = useController(props);
  const [open, setOpen] = useState(false);
  const [hours, minutes] = (fields.timeOfDay.safeParse(field.value).data ?? '08:00').split(':');
  return (
    <>
      <FormText
        {...props}
        placeholder="HH:MM"
        keyboardType="numbers-and-punctuation"
        right={
          <TextInput.Icon
            icon="clock-outline"
            accessibilityLabel={`Pick on a clock: ${props.label}`}
            forceTextInputFocus={false}
            onPress={() => setOpen(true)}
          />
        }
      />
      {open && (
        <TimePickerModal
          visible
          use24HourClock
          locale={LOCALE}
          label={props.label}
          hours={Number(hours)}
          minutes={Number(minutes)}
          onDismiss={() => setOpen(false)}
          onConfirm={(time) => {
            // The clock calls midnight 24.
            field.onChange(`${twoDigits(time.hours % 24)}:${twoDigits(time.minutes)}`);
            setOpen(false);
          }}
        />
      )}
    </>
  );
}
