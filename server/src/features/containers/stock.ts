import {
  SLOTS_OF,
  type Availability,
  type AvailabilityQuery,
  type ContainerCount,
} from '@dispatch/domain';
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
    .select(['orders.id', 'type', 'date', 'container_type_id'])
    .where('orders.company_id', '=', company.id)
    .where(inStatuses('scheduled', 'in_progress'))
    .execute();
  const due = open.filter((order) => order.id !== except_order_id && (order.date ?? '') <= date);
  const ofType = due.filter((order) => order.container_type_id === typeId);
  return {
    in_yard: yard.count,
    booked: ofType.filter(({ type }) => type && SLOTS_OF[type].includes('placed')).length,
    due_back: ofType.filter(({ type }) => type === 'pickup' || type === 'exchange').length,
  };
}
