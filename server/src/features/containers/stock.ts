import { type Availability, type AvailabilityQuery, type ContainerCount } from '@dispatch/domain';
import { sql } from 'kysely';
import { requireRecord } from '../../services/records';
import type { Scope } from '../../services/scope';
import { inStatuses } from '../orders/list-key';

// PostgreSQL's own count is too wide for a number, and so arrives as text.
const rowCount = sql<number>`cast(count(*) as integer)`.as('count');

export function countContainers({ db, company }: Scope): Promise<ContainerCount[]> {
  return db
    .selectFrom('containers')
    .select(['type_id', 'state', rowCount])
    .where('company_id', '=', company.id)
    .groupBy(['type_id', 'state'])
    .execute();
}

/** Overdue work counts too, since it is still to be done. */
export async function readAvailability(
  scope: Scope,
  typeId: string,
  { date, except_order_id }: AvailabilityQuery,
): Promise<Availability> {
  const { db, company } = scope;
  await requireRecord(scope, 'container_types', typeId);
  const yard = await db
    .selectFrom('containers')
    .select(rowCount)
    .where('company_id', '=', company.id)
    .where('state', '=', 'in_yard')
    .where('type_id', '=', typeId)
    .executeTakeFirstOrThrow();
  // The day is compared here, so that no database is tempted by the index of all days.
  const open = await db
    .selectFrom('orders')
    .leftJoin('containers as expected', 'expected.id', 'orders.expected_container_id')
    .select(['orders.id', 'type', 'date', 'container_type_id', 'expected.type_id as expected_type'])
    .where('orders.company_id', '=', company.id)
    .where(inStatuses('scheduled', 'in_progress'))
    .execute();
  const due = open.filter((order) => order.id !== except_order_id && (order.date ?? '') <= date);
  const leaving = due.filter(({ type }) => type === 'delivery' || type === 'exchange');
  const returning = due.filter(({ type }) => type === 'pickup' || type === 'exchange');
  return {
    in_yard: yard.count,
    booked: leaving.filter((order) => order.container_type_id === typeId).length,
    due_back: returning.filter(
      (order) => (order.expected_type ?? order.container_type_id) === typeId,
    ).length,
  };
}
