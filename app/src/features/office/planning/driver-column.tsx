import type { Order, User } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { IconAction } from '../../../components/buttons';
import { toastIfFails } from '../../../components/toasts';
import { useLastInTouch } from '../team/use-last-in-touch';
import { PlanColumn } from './plan-column';
import { useOrderStopsMutation } from './planning-api';
import { StopCard } from './stop-card';

interface Props {
  driver: User;
  day: string;
  orders: Order[];
  onChoose: (order: Order) => void;
}

export function DriverColumn({ driver, day, orders, onChoose }: Props): ReactElement {
  const lastInTouch = useLastInTouch();
  const [orderStops] = useOrderStopsMutation();
  // An overdue job stands ahead of the day's round, and is no stop of it.
  const round = orders.filter(({ date }) => date === day).map(({ id }) => id);

  function move({ id }: Order, places: number): Promise<unknown> {
    const order_ids = round.filter((other) => other !== id);
    order_ids.splice(round.indexOf(id) + places, 0, id);
    return toastIfFails(
      orderStops({ date: day, stops: { driver_id: driver.id, order_ids } }).unwrap(),
    );
  }

  return (
    <PlanColumn title={driver.name} count={orders.length} subtitle={lastInTouch(driver)}>
      {orders.map((order) => (
        <StopCard key={order.id} order={order} day={day} onPress={() => onChoose(order)}>
          {order.date === day && (
            <>
              <IconAction
                icon="chevron-up"
                label={`Move #${order.number} earlier`}
                disabled={order.id === round[0]}
                onPress={() => move(order, -1)}
              />
              <Text variant="titleMedium">{order.sequence}</Text>
              <IconAction
                icon="chevron-down"
                label={`Move #${order.number} later`}
                disabled={order.id === round.at(-1)}
                onPress={() => move(order, 1)}
              />
            </>
          )}
        </StopCard>
      ))}
    </PlanColumn>
  );
}
