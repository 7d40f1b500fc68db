import { limits, type OrderDetail, type StatusEvent } from '@dispatch/domain';
import { Refusal } from '../../services/refusal';
import type { Scope } from '../../services/scope';
import { maySee, readOrder, reassigned, requireAssignment } from '../orders/order-views';
import { photosOfOrder } from '../photos/photos';
import { reportsOfOrder } from './reports';

/** A driver gets their own reports and photos, and nobody else's. */
export async function readOrderDetail(scope: Scope, id: string): Promise<OrderDetail> {
  const { user } = scope;
  const order = await readOrder(scope, id);
  if (!maySee(scope, order)) {
    await requireAssignment(scope, id);
    if (order.driver_id !== user.id) throw reassigned();
    throw new Refusal('forbidden', `This job is more than ${limits.historyDays} days old`);
  }
  const isShown = ({ by_user }: { by_user: string }): boolean =>
    user.role !== 'driver' || by_user === user.id;
  return {
    ...order,
    events: await eventsOfOrder(scope, id),
    reports: (await reportsOfOrder(scope, id)).filter(isShown),
    photos: (await photosOfOrder(scope, id)).filter(isShown),
  };
}

function eventsOfOrder({ db }: Scope, orderId: string): Promise<StatusEvent[]> {
  return db
    .selectFrom('status_events')
    .innerJoin('users', 'users.id', 'status_events.by_user')
    .selectAll('status_events')
    .select(['from_status as from', 'to_status as to', 'users.name as by_name'])
    .where('order_id', '=', orderId)
    .orderBy('arrival')
    .execute();
}
