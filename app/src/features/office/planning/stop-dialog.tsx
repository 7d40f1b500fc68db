import { orderTypeLabels, type DayPlan, type Order } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/buttons';
import { ChoiceRow } from '../../../components/choices';
import { Dialog } from '../../../components/dialog';
import { toastIfFails } from '../../../components/toasts';
import { formatDay, formatWindow, joinParts } from '../../../utils/format';
import { useOfficeNavigation } from '../common/routes';
import { orderTitle } from '../orders/order-words';
import { roundOf } from './columns';
import { MoveDialog } from './move-dialog';
import { useOrderStopsMutation } from './planning-api';

interface Props {
  plan: DayPlan;
  order: Order;
  onClose: () => void;
}

/** What a tap on one order offers: a driver, another day, or another place in its round. */
export function StopDialog({ plan, order, onClose }: Props): ReactElement {
  const navigation = useOfficeNavigation();
  const [orderStops] = useOrderStopsMutation();
  const [picksPlace, setPicksPlace] = useState(false);
  const { id, driver_id, date, type } = order;
  const stops = driver_id ? roundOf(plan, driver_id) : [];
  const round = stops.some((stop) => stop.id === id) ? stops : [];

  function moveTo(place: number, driver_id: string): void {
    const order_ids = round.map((stop) => stop.id).filter((other) => other !== id);
    order_ids.splice(place, 0, id);
    void toastIfFails(orderStops({ date: plan.date, stops: { driver_id, order_ids } }).unwrap());
    onClose();
  }

  function openOrder(): void {
    onClose();
    navigation.push('Order', { id });
  }

  if (picksPlace && driver_id && round.length > 0) {
    return (
      <Dialog title={`Make #${order.number} stop number`} onClose={onClose}>
        <View>
          {round.map((stop, place) => (
            <ChoiceRow
              key={stop.id}
              label={`Stop ${place + 1}`}
              detail={`Now ${joinParts(orderTitle(stop), formatWindow(stop), stop.site_address)}`}
              selected={stop.id === id}
              onPress={() => moveTo(place, driver_id)}
            />
          ))}
        </View>
      </Dialog>
    );
  }
  return (
    <MoveDialog
      plan={plan}
      orders={[order]}
      summary={joinParts(
        order.customer_name,
        order.site_address,
        type && orderTypeLabels[type],
        order.container_type_name,
        date !== plan.date && date && formatDay(date),
        formatWindow(order),
        order.failed_attempt && `Couldn't do: ${order.failed_attempt}`,
      )}
      actions={
        <>
          <ActionButton label="Open order" onPress={openOrder} />
          {round.length > 1 && (
            <ActionButton label="Move stop" onPress={() => setPicksPlace(true)} />
          )}
        </>
      }
      onMoved={onClose}
      onClose={onClose}
    />
  );
}
