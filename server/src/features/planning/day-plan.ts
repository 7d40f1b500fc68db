import { compareStops, isOverdue, takesJobs, type DayPlan } from '@dispatch/domain';
import { today, type Scope } from '../../services/scope';
import { inStatuses } from '../orders/list-key';
import { orderWhere as where, selectOrders } from '../orders/order-views';

export async function readDayPlan(scope: Scope, date: string): Promise<DayPlan> {
  const ours = where('orders.company_id', '=', scope.company.id);
  const planned = where.and([
    ours,
    where('orders.date', '=', date),
    inStatuses('scheduled', 'completed'),
  ]);
  const unfinishedEarlier = where.and([
    ours,
    where('orders.date', '<', today(scope)),
    inStatuses('scheduled', 'in_progress'),
  ]);
  const earlier = date >= today(scope) ? await selectOrders(scope, unfinishedEarlier) : [];
  const orders = [
    ...(await selectOrders(scope, planned)),
    ...earlier.filter((order) => isOverdue(order, today(scope))),
  ];
  const team = await scope.db
    .selectFrom('users')
    .selectAll()
    .where('company_id', '=', scope.company.id)
    .orderBy('name')
    .orderBy('email')
    .execute();
  const withOrders = new Set(orders.map(({ driver_id }) => driver_id));
  const drivers = team.filter((user) => takesJobs(user) || withOrders.has(user.id));
  return { date, drivers, orders: orders.sort(compareStops) };
}
