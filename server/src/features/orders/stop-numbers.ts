import { sql } from 'kysely';
import type { Write } from '../../services/scope';
import type { OrderRow } from './order-views';

type Round = Pick<OrderRow, 'driver_id' | 'date'>;

/**
 * Numbers a driver's day from 1, with the orders of `last` at its end. That is no edit of the
 * orders, so their versions stay and nobody is told.
 */
export async function renumberStops(
  { db, company }: Write,
  { driver_id, date }: Round,
  last: readonly string[] = [],
): Promise<void> {
  if (!driver_id) return;
  const placeInLast = last.map((id, index) => sql`when ${id} then ${sql.lit(index + 1)}`);
  const lastGoLast =
    last.length > 0 ? sql`case id ${sql.join(placeInLast, sql` `)} else 0 end,` : sql``;
  const places = db
    .selectFrom('orders')
    .select('id')
    .select(sql<number>`row_number() over (order by ${lastGoLast} sequence, number)`.as('place'))
    .where('company_id', '=', company.id)
    .where('driver_id', '=', driver_id)
    .where('date', '=', date)
    .where('status', '!=', 'cancelled')
    .where('sequence', 'is not', null);
  await db
    .updateTable('orders')
    .from(places.as('places'))
    .set((eb) => ({ sequence: eb.ref('places.place') }))
    .whereRef('orders.id', '=', 'places.id')
    .whereRef('orders.sequence', '!=', 'places.place')
    .execute();
}

/** Closes the gap that a stop leaves when it is moved, unassigned or cancelled. */
export async function closeStopGaps(
  write: Write,
  before: Round,
  after: Round & Pick<OrderRow, 'status'>,
): Promise<void> {
  const hasLeft =
    after.driver_id !== before.driver_id ||
    after.date !== before.date ||
    after.status === 'cancelled';
  if (hasLeft) await renumberStops(write, before);
}
