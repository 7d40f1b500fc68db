import { isStop, type Agenda } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { QuietText } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { radius, space, touch, useAppTheme } from '../../../components/theme';
import { formatDay, joinParts } from '../../../utils/format';
import { UnsentButton } from './unsent-button';

interface DaySummaryProps {
  agenda: Agenda;
  day: string;
  showsDone: boolean;
  onShowDone: (shown: boolean) => void;
}

/** Kept low, so that the next stop fits below it with its notes and its Start. */
export function DaySummary(props: DaySummaryProps): ReactElement {
  const { agenda, day } = props;
  const jobs = [...agenda.overdue, ...agenda.today, ...agenda.done];
  const toDo = jobs.filter(isStop).length;
  const done = jobs.filter(({ job }) => job.status === 'completed').length;
  return (
    <View testID="day-summary" style={styles.summary}>
      <View style={styles.row}>
        <Text variant="titleMedium">{formatDay(day)}</Text>
        <QuietText>{`${toDo} to do · ${done} done`}</QuietText>
      </View>
      <View style={styles.lines}>
        <UnsentButton style={styles.half} />
        {agenda.done.length > 0 && <DoneLine {...props} />}
      </View>
    </View>
  );
}

/** Stands for all the jobs that need nothing more, and unfolds them. */
function DoneLine({ agenda, showsDone, onShowDone }: DaySummaryProps): ReactElement {
  const { fill, text } = useAppTheme().tones.success;
  const sent = agenda.done.filter(({ job }) => job.status === 'completed').length;
  const cancelled = agenda.done.length - sent;
  return (
    <TouchableRipple
      role="button"
      aria-expanded={showsDone}
      borderless
      onPress={() => onShowDone(!showsDone)}
      style={[styles.line, styles.half, { backgroundColor: fill }]}
    >
      <>
        <Text variant="labelLarge" style={[styles.words, { color: text }]}>
          {joinParts(
            sent > 0 && `${sent} done and sent`,
            cancelled > 0 && `${cancelled} called off`,
          )}
        </Text>
        <Icon name={showsDone ? 'chevron-up' : 'chevron-down'} size={24} color={text} />
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.s },
  lines: { flexDirection: 'row', gap: space.s },
  half: { flex: 1, paddingHorizontal: space.m },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: touch.least,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
});
