import { canMove, isoTime, type OrderStatus } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { updateRecord } from '../../services/records';
import type { Write } from '../../services/scope';
import { listKey } from './list-key';
import type { OrderRow } from './order-views';

export interface StatusStep {
  to: OrderStatus;
  /** When it happened, if not now. */
  at?: string;
  note?: string | null;
}

export interface OrderUpdate {
  changes?: Partial<Omit<OrderRow, 'status' | 'version' | 'list_key'>>;
  steps?: StatusStep[];
}

/** Saves an order's next version. No status changes anywhere else, so every step is logged. */
export async function updateOrder(
  write: Write,
  order: OrderRow,
  { changes, steps = [] }: OrderUpdate,
): Promise<OrderRow> {
  let { status } = order;
  for (const { to, at = isoTime(write.now), note } of steps) {
    if (!canMove(status, to)) throw new Error(`An order cannot go from ${status} to ${to}`);
    await write.db
      .insertInto('status_events')
      .values({
        id: randomUUID(),
        order_id: order.id,
        from_status: status,
        to_status: to,
        by_user: write.user.id,
        at,
        note,
      })
      .execute();
    status = to;
  }
  return updateRecord(write, 'orders', order, {
    ...changes,
    status,
    version: order.version + 1,
    list_key: listKey(status, order.number),
  });
}
