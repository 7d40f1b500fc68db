import { isClosed, isoTime, isWithDriver, type JobMessage } from '@dispatch/domain';
import type { Write } from '../../services/scope';
import { inStatuses } from './list-key';
import type { OrderRow } from './order-views';

/** Stored with the change itself, so a driver hears of every change that holds and of no other. */
async function tellDriver(
  { db, revision, now }: Write,
  { driver_id, id: order_id, number: order_number }: OrderRow,
  kind: JobMessage['kind'],
): Promise<void> {
  if (!driver_id) return;
  await db
    .insertInto('job_messages')
    .values({ driver_id, revision, kind, order_id, order_number, created_at: isoTime(now) })
    .execute();
  await db
    .updateTable('users')
    .set({ job_revision: revision })
    .where('id', '=', driver_id)
    .execute();
}

/** Tells the drivers who had the order, or now have it, what the office did. */
export async function tellDrivers(write: Write, before: OrderRow, after: OrderRow): Promise<void> {
  const changedHands = after.driver_id !== before.driver_id;
  if (changedHands) await tellDriver(write, before, 'job_removed');
  if (isWithDriver(after.status)) {
    const isNew = changedHands || isClosed(before.status);
    await tellDriver(write, after, isNew ? 'job_assigned' : 'job_changed');
  } else if (after.status === 'cancelled' && before.status !== 'cancelled') {
    await tellDriver(write, after, 'job_cancelled');
  }
}

/** The orders with this driver, customer or site that a driver has yet to complete. */
export function unfinishedJobs(
  { db, company }: Write,
  field: 'driver_id' | 'customer_id' | 'site_id',
  id: string,
): Promise<OrderRow[]> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('company_id', '=', company.id)
    .where(field, '=', id)
    .where(inStatuses('assigned', 'in_progress'))
    .execute();
}

/** A job shows its customer and site, so editing either changes what its driver should see. */
export async function tellDriversOfEdit(
  write: Write,
  field: 'customer_id' | 'site_id',
  id: string,
): Promise<void> {
  for (const job of await unfinishedJobs(write, field, id)) {
    await tellDriver(write, job, 'job_changed');
  }
}
