import type { Write } from '../../services/scope';
import type { OrderRow } from './order-views';

type Stop = Pick<OrderRow, 'driver_id' | 'date' | 'sequence' | 'status'>;

/**
 * Numbers a driver's day from 1 again after a stop has left it. That is no edit of the other
 * orders, so their versions stay and nobody is told.
 */
export async function closeStopGaps(write: Write, before: Stop, after: Stop): Promise<void> {
  const { driver_id, date } = before;
  const hasLeft =
    after.driver_id !== driver_id || after.date !== date || after.status === 'cancelled';
  if (!driver_id || !hasLeft) return;
  const { db, company } = write;
  const stops = await db
    .selectFrom('orders')
    .select(['id', 'sequence'])
    .where('company_id', '=', company.id)
    .where('driver_id', '=', driver_id)
    .where('date', '=', date)
    .where('status', '!=', 'cancelled')
    .where('sequence', 'is not', null)
    .orderBy('sequence')
    .orderBy('number')
    .execute();
  for (const [index, { id, sequence }] of stops.entries()) {
    if (sequence === index + 1) continue;
    await db
      .updateTable('orders')
      .set({ sequence: index + 1 })
      .where('id', '=', id)
      .execute();
  }
}
