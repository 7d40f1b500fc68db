import { changedFields, orderStatusLabels, orderTypeLabels, type Order } from '@dispatch/domain';
import { formatDay, formatWindow, joinParts } from '../../../utils/format';

export function orderTitle({ number, customer_name }: Order): string {
  return `#${number} ${customer_name ?? 'No customer yet'}`;
}

/** "Pickup · Skip 7 m³" */
export function workOf(work: Pick<Order, 'type' | 'container_type_name'>): string {
  return joinParts(work.type && orderTypeLabels[work.type], work.container_type_name);
}

/** The containers that were moved, and until then the one that is expected. */
export function containersOf(order: Order): string | null {
  return joinParts(order.placed_number, order.collected_number) || order.expected_number;
}

/** An order's fields in words, by their labels. */
export function orderFacts(order: Order): Record<string, string | null | undefined> {
  return {
    Customer: order.customer_name,
    Phone: order.customer_phone,
    'Site address': order.site_address,
    'Access notes': order.access_notes,
    'Order type': order.type && orderTypeLabels[order.type],
    'Container type': order.container_type_name,
    'Container expected': order.expected_number,
    Material: order.material,
    Date: order.date && formatDay(order.date),
    'Time window': formatWindow(order),
    Driver: order.driver_name,
    Stop: order.sequence?.toString() ?? null,
    Notes: order.notes,
    'Price note': order.price_note,
    'Reason for cancelling': order.cancel_reason,
  };
}

/** What someone else has changed, a line for each field. */
export function newsOf(before: Order, after: Order): string[] {
  const factsOf = (order: Order) => ({
    Status: orderStatusLabels[order.status],
    ...orderFacts(order),
    Placed: order.placed_number,
    Collected: order.collected_number,
    'Weight note': order.weight_note,
  });
  const changes: Record<string, string | null | undefined> = changedFields(
    factsOf(before),
    factsOf(after),
  );
  return Object.entries(changes).map(
    ([label, value]) => `${label} ${/notes$/i.test(label) ? 'are' : 'is'} now: ${value ?? 'none'}`,
  );
}
