import type { JobView } from '@dispatch/sync';
import type { ComponentProps, ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { Text } from 'react-native-paper';
import type { ScrollProps } from '../../../components/screen';
import { EmptyState } from '../../../components/states';
import { space } from '../../../components/theme';
import { formatDay } from '../../../utils/format';
import { JobCard } from './job-card';

const ROWS_ON_FIRST_SCREEN = 4;

export type JobRow = { heading: string } | { empty: string } | ComponentProps<typeof JobCard>;

/** The jobs in their given order, with a heading wherever a new day begins. */
export function rowsByDay(views: JobView[], dayOf: (view: JobView) => string): JobRow[] {
  const days = new Map<string, JobRow[]>();
  for (const view of views) {
    const day = dayOf(view);
    days.set(day, [...(days.get(day) ?? [{ heading: formatDay(day) }]), { view }]);
  }
  return [...days.values()].flat();
}

function keyOf(row: JobRow): string {
  return 'view' in row ? row.view.job.id : 'heading' in row ? row.heading : row.empty;
}

function renderRow({ item: row }: ListRenderItemInfo<JobRow>): ReactElement {
  if ('view' in row) return <JobCard {...row} />;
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
      keyExtractor={keyOf}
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
