import type { ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { Text } from 'react-native-paper';
import type { ScrollProps } from '../../../components/screen';
import { EmptyState } from '../../../components/states';
import { space } from '../../../components/theme';
import { formatDay } from '../../../utils/format';
import { JobCard, type JobCardProps } from './job-card';

const ROWS_ON_FIRST_SCREEN = 4;

export type JobRow = { key: string } & (
  { heading: string } | { empty: string } | { card: JobCardProps }
);

/** The cards under their heading, or nothing if there are none. */
export function section(heading: string | null, cards: JobCardProps[]): JobRow[] {
  const rows = cards.map((card) => ({ key: card.report?.key ?? card.view.job.id, card }));
  return heading && rows[0] ? [{ key: `above ${rows[0].key}`, heading }, ...rows] : rows;
}

export function emptyRow(message: string): JobRow {
  return { key: message, empty: message };
}

/** The cards in their given order, with a heading wherever a new day begins. */
export function rowsByDay<Card extends JobCardProps>(
  cards: Card[],
  dayOf: (card: Card) => string,
): JobRow[] {
  const days = new Map<string, Card[]>();
  for (const card of cards) {
    const day = dayOf(card);
    days.set(day, [...(days.get(day) ?? []), card]);
  }
  return [...days].flatMap(([day, cardsOfDay]) => section(formatDay(day), cardsOfDay));
}

function renderRow({ item: row }: ListRenderItemInfo<JobRow>): ReactElement {
  if ('card' in row) return <JobCard {...row.card} />;
  if ('empty' in row) return <EmptyState icon="truck-outline" message={row.empty} />;
  return (
    <Text variant="titleMedium" role="heading" style={styles.heading}>
      {row.heading}
    </Text>
  );
}

interface JobListProps extends ScrollProps {
  rows: JobRow[];
  header?: ReactElement;
}

export function JobList({ rows, header, ...scroll }: JobListProps): ReactElement {
  return (
    <FlatList
      {...scroll}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      initialNumToRender={ROWS_ON_FIRST_SCREEN}
      // Rows are still added as the driver scrolls, but never dropped by their measured place. A
      // browser measures every row as 0 high while a form covers the list.
      disableVirtualization={Platform.OS === 'web'}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.l } });
