import { fields } from '@dispatch/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput, ThemeProvider } from 'react-native-paper';
import { Calendar, enGB, registerTranslation, TimePicker } from 'react-native-paper-dates';
import { readTypedDay } from '../utils/typed-day';
import { ActionButton } from './buttons';
import { Dialog } from './dialog';
import { Repeatable } from './tap-guard';
import { FormText, TextField, type Bound } from './text-field';
import { space, useAppTheme } from './theme';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

const twoDigits = (count: number): string => String(count).padStart(2, '0');

interface DayPickerProps {
  day: string;
  onPick: (day: string) => void;
  onClose: () => void;
}

/** A tap in the calendar picks at once. A typed day waits for Enter, since 1 may become 12. */
export function DayPicker({ day, onPick, onClose }: DayPickerProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function pick(chosen: string | null): void {
    if (!chosen) return setError('Enter a day, month and year, such as 31/01/2027');
    onPick(chosen);
    onClose();
  }
  const confirm = (): void => pick(typed.trim() ? readTypedDay(typed) : day);

  return (
    <Dialog
      title="Choose a date"
      onClose={onClose}
      actions={<OkOrCancel onConfirm={confirm} onClose={onClose} />}
    >
      <MonthCalendar day={day} onPick={pick} />
      <TextField
        label="Or type it"
        placeholder="DD/MM/YYYY"
        keyboardType="numbers-and-punctuation"
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
    </Dialog>
  );
}

/** The calendar speaks in the device's local times, so nothing here may pass through UTC. */
function MonthCalendar({ day, onPick }: Omit<DayPickerProps, 'onClose'>): ReactElement {
  const theme = useAppTheme();
  const noon = useMemo(() => new Date(`${day}T12:00:00`), [day]);
  // It fades the month's name, which quiet text has no contrast to spare for.
  const stronger = useMemo(
    () => ({ ...theme, colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface } }),
    [theme],
  );

  function pick({ date }: { date: Date | undefined }): void {
    if (!date) return;
    onPick(`${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`);
  }

  return (
    <ThemeProvider theme={stronger}>
      <Repeatable style={styles.calendar}>
        <Calendar
          mode="single"
          locale={LOCALE}
          startWeekOnMonday
          startYear={noon.getFullYear() - 20}
          endYear={noon.getFullYear() + 20}
          date={noon}
          onChange={pick}
        />
      </Repeatable>
    </ThemeProvider>
  );
}

function OkOrCancel(props: { onConfirm: () => void; onClose: () => void }): ReactElement {
  return (
    <>
      <ActionButton label="Cancel" onPress={props.onClose} />
      <ActionButton label="OK" look="accent" onPress={props.onConfirm} />
    </>
  );
}

interface ClockPickerProps {
  label: string;
  time: string;
  onPick: (time: string) => void;
  onClose: () => void;
}

function ClockPicker({ label, time, onPick, onClose }: ClockPickerProps): ReactElement {
  const [hands, setHands] = useState({
    hours: Number(time.slice(0, 2)),
    minutes: Number(time.slice(3)),
  });
  const [focused, setFocused] = useState<'hours' | 'minutes'>('hours');

  function confirm(): void {
    // The clock calls midnight 24.
    onPick(`${twoDigits(hands.hours % 24)}:${twoDigits(hands.minutes)}`);
    onClose();
  }

  return (
    <Dialog
      title={label}
      wide
      onClose={onClose}
      actions={<OkOrCancel onConfirm={confirm} onClose={onClose} />}
    >
      <Repeatable style={styles.clock}>
        <TimePicker
          {...hands}
          use24HourClock
          locale={LOCALE}
          inputType="picker"
          focused={focused}
          onFocusInput={setFocused}
          onChange={({ focused: next, ...moved }) => {
            setHands(moved);
            if (next) setFocused(next);
          }}
        />
      </Repeatable>
    </Dialog>
  );
}

/** A time of day, typed or picked from a 24-hour clock. */
export function FormTime<Values extends FieldValues>(
  props: Bound<Values> & { label: string },
): ReactElement {
  const { field } = useController(props);
  const [open, setOpen] = useState(false);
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
        <ClockPicker
          label={props.label}
          time={fields.timeOfDay.safeParse(field.value).data ?? '08:00'}
          onPick={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Six weeks, and seven days across the narrowest phone.
  calendar: { height: 412, marginHorizontal: -space.l },
  clock: { alignItems: 'center' },
});
