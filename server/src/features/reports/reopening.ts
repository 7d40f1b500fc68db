import { isoTime, type Order, type OrderEdit } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { requireRecord } from '../../services/records';
import type { Write } from '../../services/scope';
import { editOrder } from '../orders/order-edits';
import { applyReports, retractionOf } from './apply-reports';
import type { TouchedContainers } from './container-changes';
import { readReport } from './report-log';
import { refreshReportedNumbers } from './reported-numbers';

/**
 * Edits an order, and sees to what that means for its reports. If a completed order is reopened,
 * its completion stands for good, unless the office says that the work did not happen.
 */
export async function editReportedOrder(
  write: Write,
  id: string,
  { work_happened = true, reason, places, ...changes }: OrderEdit,
): Promise<TouchedContainers> {
  const before = await requireRecord(write, 'orders', id);
  const order = await editOrder(write, id, changes);
  if (order.price_note !== before.price_note) await notePriceChange(write, order);
  if (!before.report_id || order.report_id) return new Map();
  if (work_happened) {
    await refreshReportedNumbers(write, id);
    return new Map();
  }
  const completion = await readReport(write, before.report_id);
  const retraction = retractionOf(order, completion, { action_id: randomUUID(), reason });
  return applyReports(write, [retraction], places);
}

/** The price note is in no report, but is billed with them. */
async function notePriceChange({ db, now }: Write, { id }: Pick<Order, 'id'>): Promise<void> {
  await db
    .updateTable('reports')
    .set({ changed_at: isoTime(now) })
    .where('order_id', '=', id)
    .execute();
}
