import type { DayPlan, Order } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { ScrollView, SectionList, StyleSheet, View } from 'react-native';
import type { ScrollProps } from '../../../components/screen';
import { EmptyState } from '../../../components/states';
import { radius, space, useAppTheme, useIsWide } from '../../../components/theme';
import { useCompanyTime } from '../common/use-company-time';
import { useFirstScreenful } from '../common/use-first-screenful';
import { ColumnHeading } from './column-heading';
import { isMovable, type Column } from './columns';
import { StopRow } from './stop-row';
import type { Selection } from './use-selection';

const COLUMNS_IN_VIEW = 7;
const ROWS_IN_VIEW = 14;

interface Props {
  plan: DayPlan;
  columns: Column[];
  selection: Selection;
  refreshControl: ScrollProps['refreshControl'];
  onPress: (order: Order) => void;
}

/** Columns one under another, each heading in view for as long as its rows are. */
function StopList({ plan, columns, selection, refreshControl, onPress }: Props): ReactElement {
  const { today } = useCompanyTime();
  const { seen } = selection;
  return (
    <SectionList<Order, Column>
      sections={columns}
      stickySectionHeadersEnabled
      initialNumToRender={ROWS_IN_VIEW}
      refreshControl={refreshControl}
      renderSectionHeader={({ section }) => {
        const movable = section.data.filter(isMovable);
        return (
          <ColumnHeading
            plan={plan}
            column={section}
            selected={movable.length > 0 && movable.every(({ id }) => seen?.has(id))}
            onPress={() => selection.toggle(movable)}
          />
        );
      }}
      renderItem={({ item, section }) => (
        <StopRow
          order={item}
          today={today}
          tooLate={section.tooLate.includes(item)}
          selected={isMovable(item) ? seen?.has(item.id) : undefined}
          onPress={onPress}
        />
      )}
    />
  );
}

/** The columns side by side where there is room, and otherwise as one list. */
export function PlanBoard(props: Props): ReactElement {
  const { colors } = useAppTheme();
  const wide = useIsWide();
  const columns = useFirstScreenful(props.columns, COLUMNS_IN_VIEW);
  const skin = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const noDrivers = props.plan.drivers.length === 0 && (
    <View style={styles.fill}>
      <EmptyState icon="account-group-outline" message="No drivers yet – invite one in Team." />
    </View>
  );
  if (!wide) {
    return (
      <>
        <StopList {...props} />
        {noDrivers}
      </>
    );
  }
  return (
    <ScrollView horizontal contentContainerStyle={styles.board}>
      {columns.map((column) => (
        <View
          key={column.key}
          role="region"
          aria-label={column.title}
          style={[styles.column, !column.driver && styles.unassigned, skin]}
        >
          <StopList {...props} columns={[column]} />
        </View>
      ))}
      {noDrivers}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  board: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.m, paddingBottom: space.s },
  column: {
    width: 148,
    flexGrow: 1,
    maxWidth: 440,
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  unassigned: { width: 210 },
});
