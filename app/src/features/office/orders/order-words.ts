import { orderTypeLabels, type Order } from '@dispatch/domain';
import { formatDay, formatWindow } from '../../../utils/format';

export function orderTitle({ number, customer_name }: Order): string {
  return `#${number} ${customer_name ?? 'No customer yet'}`;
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
    Material: order.material,
    Date: order.date && formatDay(order.date),
    'Time window': formatWindow(order),
    Driver: order.driver_name,
    Stop: order.sequence?.toString() ?? null,
    Notes: order.notes,
    'Price note': order.price_note,
    'Cancelled because': order.cancel_reason,
  };
}
