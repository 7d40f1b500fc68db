import {
  changedFields,
  compareStops,
  isClosed,
  isEmpty,
  type Order,
  type PlanMoves,
  type StopOrder,
} from '@dispatch/domain';
import { requireRecord } from '../../services/records';
import { invalid } from '../../services/refusal';
import type { Write } from '../../services/scope';
import { nudgeDriver } from '../orders/job-messages';
import { editOrder, saveEdit } from '../orders/order-edits';
import { conflict, orderWhere, selectOrders } from '../orders/order-views';
import { renumberStops } from '../orders/stop-numbers';

function requireDistinct(field: string, ids: string[]): void {
  if (new Set(ids).size < ids.length) throw invalid({ [field]: 'An order is listed twice' });
}

async function readStops(write: Write, ids: string[]): Promise<Order[]> {
  return (await selectOrders(write, orderWhere('orders.id', 'in', ids))).sort(compareStops);
}

export async function orderStops(
  write: Write,
  { driver_id, order_ids }: StopOrder,
): Promise<Order[]> {
  requireDistinct('order_ids', order_ids);
  for (const [index, id] of order_ids.entries()) {
    const order = await requireRecord(write, 'orders', id);
    if (order.driver_id !== driver_id) throw await conflict(write, id, 'stale');
    const sequence = index + 1;
    if (order.sequence !== sequence) await saveEdit(write, order, { changes: { sequence } });
  }
  return readStops(write, order_ids);
}

/** It is one write, so all move or none does, and each driver hears of it once. */
export async function moveOrders(write: Write, { orders, ...target }: PlanMoves): Promise<Order[]> {
  const ids = orders.map(({ id }) => id);
  requireDistinct('orders', ids);
  const rounds = new Map<string, Pick<Order, 'driver_id' | 'date'>>();
  for (const { id, version } of orders) {
    const order = await requireRecord(write, 'orders', id);
    // One that is there already needs no edit, so a repeat after a lost reply succeeds.
    const isThere = isEmpty(changedFields(order, target)) && !isClosed(order.status);
    const moved = isThere ? order : await editOrder(write, id, { ...target, version });
    rounds.set(`${moved.driver_id} ${moved.date}`, moved);
  }
  for (const round of rounds.values()) {
    await renumberStops(write, round, ids);
    // A stop that only went to the end of its own day was not edited, so nobody was told.
    if (round.driver_id) await nudgeDriver(write, round.driver_id);
  }
  return readStops(write, ids);
}
