import type { DayPlan, Order } from '@dispatch/domain';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, ButtonRow } from '../../../components/buttons';
import type { ScrollProps } from '../../../components/screen';
import { space, useIsWide } from '../../../components/theme';
import { Loaded } from '../common/loaded';
import { useOfficeNavigation } from '../common/routes';
import type { Live } from '../common/use-live';
import { columnsOf, isMovable, SORT_LABELS, type UnassignedSort } from './columns';
import { MoveDialog } from './move-dialog';
import { PlanBoard } from './plan-board';
import { StopDialog } from './stop-dialog';
import { useSelection } from './use-selection';

interface Props {
  source: Live<DayPlan>;
  stepper: ReactNode;
  refreshControl: ScrollProps['refreshControl'];
}

/** A day's board, with the tools that select, sort and move its orders. */
export function DayPlanner({ source, stepper, refreshControl }: Props): ReactElement {
  const plan = source.data;
  const navigation = useOfficeNavigation();
  const wide = useIsWide();
  const selection = useSelection();
  const [sort, setSort] = useState<UnassignedSort>('window');
  // Kept whole, so that its dialog stays if a colleague takes the order off this board.
  const [tapped, setTapped] = useState<Order>();
  const [movesSelected, setMovesSelected] = useState(false);

  const columns = useMemo(() => (plan ? columnsOf(plan, sort) : []), [plan, sort]);
  const movable = columns.flatMap(({ data }) => data).filter(isMovable);
  const selected = movable.flatMap(({ id }) => selection.seen?.get(id) ?? []);

  const { toggle } = selection;
  const isSelecting = selection.seen !== null;
  const press = useCallback(
    (order: Order): void => {
      if (!isMovable(order)) navigation.push('Order', { id: order.id });
      else if (isSelecting) toggle([order]);
      else setTapped(order);
    },
    [isSelecting, navigation, toggle],
  );

  const otherSort = sort === 'window' ? 'address' : 'window';
  return (
    <>
      <View style={[styles.tools, wide && styles.beside]}>
        {stepper}
        <ButtonRow>
          {selected.length > 0 ? (
            <ActionButton
              label={`Move ${selected.length} selected`}
              look="accent"
              onPress={() => setMovesSelected(true)}
            />
          ) : (
            movable.some(({ driver_id }) => !driver_id) && (
              <ActionButton
                label={SORT_LABELS[sort]}
                aria-label={`Unassigned sorted ${SORT_LABELS[sort].toLowerCase()}`}
                icon="sort"
                onPress={() => setSort(otherSort)}
              />
            )
          )}
          <ActionButton
            label={isSelecting ? 'Stop selecting' : 'Select several'}
            onPress={isSelecting ? selection.end : selection.clear}
          />
        </ButtonRow>
      </View>
      <Loaded source={source}>
        {(plan) => (
          <>
            <PlanBoard {...{ plan, columns, selection, refreshControl }} onPress={press} />
            {tapped && (
              <StopDialog plan={plan} order={tapped} onClose={() => setTapped(undefined)} />
            )}
            {movesSelected && (
              <MoveDialog
                plan={plan}
                orders={selected}
                onMoved={() => {
                  setMovesSelected(false);
                  selection.clear();
                }}
                onClose={() => setMovesSelected(false)}
              />
            )}
          </>
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.s },
  beside: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
