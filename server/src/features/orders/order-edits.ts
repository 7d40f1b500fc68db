import {
  changedFields,
  isClosed,
  isEmpty,
  isoTime,
  type NewOrder,
  type Order,
  type OrderChanges,
} from '@dispatch/domain';
import { addOnce, exists, requireRecord } from '../../services/records';
import { inWrite, type Scope, type Write } from '../../services/scope';
import { planEdit } from './edit-plan';
import { tellDrivers, unfinishedJobs } from './job-messages';
import { listKey } from './list-key';
import { conflict, readOrder, type OrderRow } from './order-views';
import { updateOrder, type OrderUpdate } from './order-updates';
import { closeStopGaps } from './stop-numbers';

/** A new order is a blank draft and its first edit, so both follow one set of rules. */
export async function addOrder(write: Write, { id, status, ...fields }: NewOrder): Promise<Order> {
  const edit = status === 'scheduled' ? { ...fields, status } : fields;
  const orderId = await addOnce(write, 'orders', id, async (id) => {
    const blank = await insertBlankDraft(write, id);
    await saveEdit(write, blank, await planEdit(write, blank, edit));
  });
  return readOrder(write, orderId);
}

export async function insertBlankDraft({ db, company }: Write, id: string): Promise<OrderRow> {
  const { number } = await db
    .updateTable('companies')
    .set((eb) => ({ last_order_number: eb('last_order_number', '+', 1) }))
    .where('id', '=', company.id)
    .returning('last_order_number as number')
    .executeTakeFirstOrThrow();
  return db
    .insertInto('orders')
    .values({
      id,
      company_id: company.id,
      number,
      list_key: listKey('draft', number),
      status: 'draft',
      version: 0,
      work_version: 1,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A closed order is edited only by reopening it, but for its price note, which is in no report. */
export async function editOrder(
  write: Write,
  id: string,
  { version, ...edit }: OrderChanges,
): Promise<OrderRow> {
  const order = await requireRecord(write, 'orders', id);
  const { status } = order;
  if (version !== order.version) throw await conflict(write, id, 'stale');
  if (isClosed(status) && edit.status !== 'scheduled') {
    const { price_note, ...others } = changedFields(order, edit);
    if (edit.price_note === undefined || !isEmpty(others)) {
      throw await conflict(write, id, 'wrong_status', `This order is ${status}. Reopen it first.`);
    }
    return price_note === undefined
      ? order
      : updateOrder(write, order, { changes: { price_note } });
  }
  const plan = await planEdit(write, order, edit);
  return plan.steps.length > 0 || !isEmpty(plan.changes) ? saveEdit(write, order, plan) : order;
}

/** Returns a driver's unfinished jobs to scheduled. */
export async function releaseJobsOf(write: Write, driverId: string): Promise<void> {
  for (const job of await unfinishedJobs(write, 'driver_id', driverId)) {
    await saveEdit(write, job, await planEdit(write, job, { driver_id: null }));
  }
}

export async function deleteDraft(scope: Scope, id: string): Promise<void> {
  const photos = await inWrite(scope, async (write) => {
    const { status } = await requireRecord(write, 'orders', id);
    if (status !== 'draft') {
      throw await conflict(write, id, 'wrong_status', 'Only a draft can be deleted');
    }
    // After a restore, a phone may have sent again what it did for an order that is a draft once more.
    if (await exists(write.db.selectFrom('reports').select('id').where('order_id', '=', id))) {
      throw await conflict(write, id, 'wrong_status', 'A driver has reported on this draft');
    }
    const removed = await write.db
      .deleteFrom('photos')
      .where('order_id', '=', id)
      .returning('storage_path')
      .execute();
    await write.db.deleteFrom('orders').where('id', '=', id).execute();
    return removed;
  });
  for (const { storage_path } of photos) {
    if (storage_path) await scope.photoFiles.remove(storage_path);
  }
}

export async function saveEdit(
  write: Write,
  before: OrderRow,
  update: OrderUpdate,
): Promise<OrderRow> {
  const after = await updateOrder(write, before, update);
  if (after.driver_id && after.driver_id !== before.driver_id) {
    await write.db
      .insertInto('assignments')
      .values({ order_id: after.id, driver_id: after.driver_id, first_at: isoTime(write.now) })
      .onConflict((earlier) => earlier.doNothing())
      .execute();
  }
  await closeStopGaps(write, before, after);
  await tellDrivers(write, before, after);
  return after;
}
