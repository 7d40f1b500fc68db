import {
  isToldToDriver,
  limits,
  type OrderDetail,
  type Report,
  type StatusEvent,
} from '@dispatch/domain';
import { Refusal } from '../../services/refusal';
import type { Scope } from '../../services/scope';
import { maySee, readOrder, reassigned, requireAssignment } from '../orders/order-views';
import { photosOfOrder } from '../photos/photos';
import { proofUrl } from '../proof/proof-link';
import { reportsOfOrder } from './report-log';

/** A driver gets their own reports and photos, and nobody else's. */
export async function readOrderDetail(scope: Scope, id: string): Promise<OrderDetail> {
  const { user } = scope;
  const order = await readOrder(scope, id);
  if (!maySee(scope, order)) {
    await requireAssignment(scope, id);
    if (order.driver_id !== user.id) throw reassigned();
    throw new Refusal('forbidden', `This job is more than ${limits.historyDays} days old`);
  }
  const events = await eventsOfOrder(scope, id);
  const reports = await reportsOfOrder(scope, id);
  const photoIds = new Set(reports.flatMap(({ photo_ids }) => photo_ids));
  const photos = await photosOfOrder(scope, id, [...photoIds]);
  if (user.role !== 'driver') {
    const proof_url = order.report_id ? proofUrl(scope, id) : undefined;
    return { ...order, events, reports, photos, proof_url };
  }

  const isOwn = ({ by_user }: { by_user: string }): boolean => by_user === user.id;
  return {
    ...order,
    events,
    reports: reports.filter(isOwn).map(forDriver),
    photos: photos.filter(isOwn),
  };
}

function forDriver(report: Report): Report {
  return { ...report, reason: null, flags: report.flags.filter(isToldToDriver) };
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
