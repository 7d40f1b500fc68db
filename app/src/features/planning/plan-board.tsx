import { compareStops, isClosed, type DayPlan, type Order, type User } from '@dispatch/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton, IconAction } from '../../components/buttons';
import { QuietText } from '../../components/card';
import { EmptyState } from '../../components/states';
import { radius, space, useAppTheme, useIsWide } from '../../components/theme';
import { toast } from '../../components/toasts';
import { failureOf } from '../../services/failure';
import { useOfficeNavigation } from '../office/routes';
import { AssignDialog } from '../orders/assign-dialog';
import { useLastInTouch } from '../team/use-last-in-touch';
import { useOrderStopsMutation } from './planning-api';
import { StopCard } from './stop-card';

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
  const drivers = plan.drivers.map((driver) => (
    <DriverColumn
      key={driver.id}
      driver={driver}
      day={plan.date}
      orders={ordersOf(driver.id)}
      onChoose={choose}
    />
  ));

  return (
    <View style={[styles.board, wide && styles.beside]}>
      <View style={wide && styles.unassigned}>
        <Column
          title="Unassigned"
          count={unassigned.length}
          subtitle={
            unassigned.length > 0 ? 'Tap an order to pick its driver' : 'Nothing is waiting'
          }
        >
          {unassigned.map((order) => (
            <StopCard key={order.id} order={order} day={plan.date} onPress={() => choose(order)} />
          ))}
        </Column>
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

interface DriverColumnProps {
  driver: User;
  day: string;
  orders: Order[];
  onChoose: (order: Order) => void;
}

function DriverColumn({ driver, day, orders, onChoose }: DriverColumnProps): ReactElement {
  const lastInTouch = useLastInTouch();
  const wide = useIsWide();
  const [orderStops] = useOrderStopsMutation();

  /** Stops are numbered within their own day, so an overdue one stays ahead of today's. */
  function stepper(order: Order): ReactNode {
    const ids = orders.filter(({ date }) => date === order.date).map(({ id }) => id);
    const index = ids.indexOf(order.id);
    const moveTo = (place: number): Promise<unknown> => {
      const order_ids = ids.filter((id) => id !== order.id);
      order_ids.splice(place, 0, order.id);
      return orderStops({ date: day, stops: { driver_id: driver.id, order_ids } })
        .unwrap()
        .catch((error: unknown) => toast.failed(failureOf(error).message));
    };
    return (
      <>
        <IconAction
          icon="chevron-up"
          label={`Move #${order.number} earlier`}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <Text variant="titleMedium">{index + 1}</Text>
        <IconAction
          icon="chevron-down"
          label={`Move #${order.number} later`}
          disabled={index === ids.length - 1}
          onPress={() => moveTo(index + 1)}
        />
      </>
    );
  }

  return (
    <View style={wide && styles.driver}>
      <Column title={driver.name} count={orders.length} subtitle={lastInTouch(driver)}>
        {orders.map((order) => (
          <StopCard key={order.id} order={order} day={day} onPress={() => onChoose(order)}>
            {stepper(order)}
          </StopCard>
        ))}
      </Column>
    </View>
  );
}

interface ColumnProps {
  title: string;
  subtitle: string;
  count: number;
  children: ReactNode;
}

function Column({ title, subtitle, count, children }: ColumnProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <View
      role="region"
      aria-label={title}
      style={[styles.column, { backgroundColor: tones.neutral.fill }]}
    >
      <View style={styles.heading}>
        <View style={styles.beside}>
          <Text variant="titleMedium" role="heading" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text variant="titleMedium">{count}</Text>
        </View>
        <QuietText>{subtitle}</QuietText>
      </View>
      {children}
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
  column: { flexGrow: 1, gap: space.s, padding: space.s, borderRadius: radius.card },
  heading: { padding: space.xs },
});
