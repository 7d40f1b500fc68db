import {
  isClosed,
  isoTime,
  isWithDriver,
  JOB_DETAILS,
  WORK_FIELDS,
  type JobMessage,
} from '@dispatch/domain';
import type { Write } from '../../services/scope';
import { inStatuses } from './list-key';
import type { OrderRow } from './order-views';

const NEWS_FIELDS = [...WORK_FIELDS, 'expected_container_id', ...JOB_DETAILS] as const;

/** Makes the driver's phone read its workday again, without a message. Of their own work it knows. */
export async function nudgeDriver({ db, user, revision }: Write, driverId: string): Promise<void> {
  if (driverId === user.id) return;
  await db
    .updateTable('users')
    .set({ job_revision: revision })
    .where('id', '=', driverId)
    .execute();
}

/** Stored with the change itself, so a driver hears of every change that holds and of no other. */
async function tellDriver(
  write: Write,
  { driver_id, id: order_id, number: order_number }: OrderRow,
  kind: JobMessage['kind'],
): Promise<void> {
  if (!driver_id) return;
  const { db, revision, now } = write;
  await db
    .insertInto('job_messages')
    .values({ driver_id, revision, kind, order_id, order_number, created_at: isoTime(now) })
    .execute();
  await nudgeDriver(write, driver_id);
}

function messageAbout(before: OrderRow, after: OrderRow): JobMessage['kind'] | null {
  if (after.status === 'cancelled') return before.status === 'cancelled' ? null : 'job_cancelled';
  if (!isWithDriver(after.status)) return null;
  if (after.driver_id !== before.driver_id || isClosed(before.status)) return 'job_assigned';
  return NEWS_FIELDS.some((field) => after[field] !== before[field]) ? 'job_changed' : null;
}

/** Tells the drivers who had the order, or now have it, what the office did. */
export async function tellDrivers(write: Write, before: OrderRow, after: OrderRow): Promise<void> {
  if (after.driver_id !== before.driver_id) await tellDriver(write, before, 'job_removed');
  const kind = messageAbout(before, after);
  const isMoved = after.sequence !== before.sequence || after.status !== before.status;
  if (kind) await tellDriver(write, after, kind);
  else if (isMoved && after.driver_id) await nudgeDriver(write, after.driver_id);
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
