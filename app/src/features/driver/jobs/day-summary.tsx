import type { Agenda } from '@dispatch/sync';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Card, QuietText } from '../../../components/card';
import { formatDay } from '../../../utils/format';
import { UnsentButton } from './unsent-button';
import { isToDo } from './job-words';

export function DaySummary({ agenda, day }: { agenda: Agenda; day: string }): ReactElement {
  const jobs = [...agenda.overdue, ...agenda.today];
  const toDo = jobs.filter(isToDo).length;
  const done = jobs.filter(({ job }) => job.status === 'completed').length;
  return (
    <Card testID="day-summary">
      <View style={styles.row}>
        <Text variant="titleMedium">{formatDay(day)}</Text>
        <QuietText>{`${toDo} to do · ${done} done`}</QuietText>
      </View>
      <UnsentButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
