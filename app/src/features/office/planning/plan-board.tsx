import { compareStops, isClosed, type DayPlan, type Order } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/buttons';
import { EmptyState } from '../../../components/states';
import { space, useIsWide } from '../../../components/theme';
import { useOfficeNavigation } from '../common/routes';
import { useFirstScreenful } from '../common/use-first-screenful';
import { AssignDialog } from '../orders/assign-dialog';
import { DriverColumn } from './driver-column';
import { PlanColumn } from './plan-column';
import { StopCard } from './stop-card';

const COLUMNS_IN_VIEW = 4;

/** The unassigned orders, and beside them a column for each driver. */
export function PlanBoard({ plan }: { plan: DayPlan }): ReactElement {
  const navigation = useOfficeNavigation();
  const wide = useIsWide();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = plan.orders.find(({ id }) => id === chosenId);

  const ordersOf = (driverId: string | null): Order[] =>
    plan.orders.filter(({ driver_id }) => driver_id === driverId).sort(compareStops);

  function openOrder({ id }: Order): void {
    setChosenId(undefined);
    navigation.push('Order', { id });
  }
  const choose = (order: Order): void =>
    isClosed(order.status) ? openOrder(order) : setChosenId(order.id);

  const unassigned = ordersOf(null);
  const drivers = useFirstScreenful(plan.drivers, COLUMNS_IN_VIEW).map((driver) => (
    <View key={driver.id} style={wide && styles.driver}>
      <DriverColumn
        driver={driver}
        day={plan.date}
        orders={ordersOf(driver.id)}
        onChoose={choose}
      />
    </View>
  ));

  return (
    <View style={[styles.board, wide && styles.beside]}>
      <View style={wide && styles.unassigned}>
        <PlanColumn
          title="Unassigned"
          count={unassigned.length}
          subtitle={
            unassigned.length > 0 ? 'Tap an order to pick its driver' : 'Nothing is waiting'
          }
        >
          {unassigned.map((order) => (
            <StopCard key={order.id} order={order} day={plan.date} onPress={() => choose(order)} />
          ))}
        </PlanColumn>
      </View>
      {drivers.length === 0 ? (
        <View style={wide && styles.fill}>
          <EmptyState icon="account-group-outline" message="No drivers yet – invite one in Team." />
        </View>
      ) : wide ? (
        <ScrollView horizontal contentContainerStyle={[styles.board, styles.drivers]}>
          {drivers}
        </ScrollView>
      ) : (
        drivers
      )}
      {chosen && (
        <AssignDialog
          order={chosen}
          actions={<ActionButton label="Open order" onPress={() => openOrder(chosen)} />}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </View>
  );
}

const COLUMN_WIDTH = 272;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  board: { gap: space.m },
  beside: { flexDirection: 'row' },
  unassigned: { width: COLUMN_WIDTH },
  drivers: { flexGrow: 1 },
  driver: { width: COLUMN_WIDTH, flexGrow: 1, maxWidth: 440 },
});
