import {
  compareStops,
  isOverdue,
  type DayPlan,
  type Order,
  type StopOrder,
} from '@dispatch/domain';
import { requireRecord } from '../../services/records';
import { invalid } from '../../services/refusal';
import { today, type Scope, type Write } from '../../services/scope';
import { inStatuses } from '../orders/list-key';
import { saveEdit } from '../orders/order-edits';
import { conflict, orderWhere as where, selectOrders } from '../orders/order-views';

export async function readDayPlan(scope: Scope, date: string): Promise<DayPlan> {
  const ours = where('orders.company_id', '=', scope.company.id);
  const planned = where.and([ours, where('date', '=', date), inStatuses('scheduled', 'completed')]);
  const unfinished = where.and([
    ours,
    where('date', '<', today(scope)),
    inStatuses('scheduled', 'in_progress'),
  ]);
  const earlier = date >= today(scope) ? await selectOrders(scope, unfinished) : [];
  const orders = [
    ...(await selectOrders(scope, planned)),
    ...earlier.filter((order) => isOverdue(order, today(scope))),
  ];
  const drivers = await scope.db
    .selectFrom('users')
    .selectAll()
    .where('company_id', '=', scope.company.id)
    .where('role', '=', 'driver')
    .where('status', '=', 'active')
    .orderBy('name')
    .orderBy('email')
    .execute();
  return { date, drivers, orders: orders.sort(compareStops) };
}

export async function orderStops(
  write: Write,
  { driver_id, order_ids }: StopOrder,
): Promise<Order[]> {
  if (new Set(order_ids).size < order_ids.length) {
    throw invalid({ order_ids: 'An order is listed twice' });
  }
  for (const [index, id] of order_ids.entries()) {
    const order = await requireRecord(write, 'orders', id);
    if (order.driver_id !== driver_id) throw await conflict(write, id, 'stale');
    const sequence = index + 1;
    if (order.sequence !== sequence) await saveEdit(write, order, { changes: { sequence } });
  }
  return (await selectOrders(write, where('orders.id', 'in', order_ids))).sort(compareStops);
}
