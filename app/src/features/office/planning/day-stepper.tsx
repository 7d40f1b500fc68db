import { addDays } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, IconAction } from '../../../components/buttons';
import { DayPicker } from '../../../components/date-pickers';
import { Repeatable } from '../../../components/tap-guard';
import { space, useIsWide } from '../../../components/theme';
import { formatDay } from '../../../utils/format';

interface Props {
  day: string;
  today: string;
  onChange: (day: string) => void;
}

export function DayStepper({ day, today, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const wide = useIsWide();
  const shown = day === today ? `Today, ${formatDay(day)}` : formatDay(day);
  return (
    <Repeatable style={styles.row}>
      <IconAction
        icon="chevron-left"
        label="Previous day"
        onPress={() => onChange(addDays(day, -1))}
      />
      <ActionButton
        label={shown}
        aria-label={`Day: ${shown}`}
        icon={wide ? 'calendar-blank-outline' : undefined}
        style={wide ? styles.wideDay : styles.narrowDay}
        onPress={() => setPicking(true)}
      />
      <IconAction icon="chevron-right" label="Next day" onPress={() => onChange(addDays(day, 1))} />
      {day !== today && <ActionButton label="Today" look="plain" onPress={() => onChange(today)} />}
      {picking && <DayPicker day={day} onPick={onChange} onClose={() => setPicking(false)} />}
    </Repeatable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wideDay: { minWidth: 250 },
  narrowDay: { flex: 1, paddingHorizontal: space.xs },
});
