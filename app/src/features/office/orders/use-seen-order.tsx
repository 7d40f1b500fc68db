import { messages, type Order, type OrderEdit } from '@dispatch/domain';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Dialog } from '../../../components/dialog';
import { failureOf } from '../../../services/failure';
import { Conflict } from '../common/use-save-once';
import { newsOf } from './order-words';
import { useSaveOrder } from './orders-api';

export interface OrderDialogProps<Opened extends Order = Order> {
  order: Opened;
  onClose: () => void;
}

interface SeenOrder {
  /** As it was when the dialog opened, or when the user was last told of a conflict. */
  order: Order;
  change: (changes: Omit<OrderEdit, 'version'>) => Promise<Order>;
  /** For any other call that names `order.version`. */
  explainConflict: (error: unknown) => never;
  /** Stands in for the dialog once someone else's change has left nothing to confirm. */
  overtaken: ReactElement | undefined;
}

/**
 * The order that a dialog asks about. The page behind keeps up with the server, but a dialog that
 * followed it would overwrite changes that the user has never seen.
 */
export function useSeenOrder(
  props: OrderDialogProps,
  isStillPossible: (order: Order) => boolean,
): SeenOrder {
  const [{ order, news }, setSeen] = useState<{ order: Order; news?: string[] }>({
    order: props.order,
  });
  const saveOrder = useSaveOrder();

  function explainConflict(error: unknown): never {
    const failure = failureOf(error);
    const refusedFor = failure.code === 'stale' ? failure.order : undefined;
    const current = error instanceof Conflict ? (error as Conflict<Order>).current : refusedFor;
    if (!current) throw error;
    const news = newsOf(order, current);
    setSeen({ order: current, news });
    throw new Error([messages.staleOrder, ...news].join('\n'));
  }

  return {
    order,
    change: (changes) => saveOrder(order, changes).catch(explainConflict),
    explainConflict,
    overtaken:
      news && !isStillPossible(order) ? (
        <Dialog title={messages.staleOrder} onClose={props.onClose}>
          <Text variant="bodyLarge">{news.join('\n')}</Text>
          <Text variant="bodyLarge">Your change was not made.</Text>
        </Dialog>
      ) : undefined,
  };
}
