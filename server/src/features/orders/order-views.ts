import {
  companyDay,
  historyStart,
  messages,
  type ErrorCode,
  type FlagReason,
  type Order,
} from '@dispatch/domain';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import type { Row, Tables } from '../../db/schema';
import { exists } from '../../services/records';
import { notFound, Refusal } from '../../services/refusal';
import { today, type Scope } from '../../services/scope';

export type OrderRow = Row<'orders'>;

/** Builds tests on the orders table. */
export const orderWhere = expressionBuilder<Tables, 'orders'>();

/**
 * Orders as the caller may see them, in list order. The test must keep to the caller's company. A
 * completed order has the names and the address of its day.
 */
export async function selectOrders(scope: Scope, test: Expression<SqlBool>): Promise<Order[]> {
  const rows = await scope.db
    .selectFrom('orders')
    .leftJoin('customers', 'customers.id', 'orders.customer_id')
    .leftJoin('sites', 'sites.id', 'orders.site_id')
    .leftJoin('container_types', 'container_types.id', 'orders.container_type_id')
    .leftJoin('users', 'users.id', 'orders.driver_id')
    .leftJoin('containers as placed', 'placed.id', 'orders.placed_container_id')
    .leftJoin('containers as collected', 'collected.id', 'orders.collected_container_id')
    .leftJoin('containers as expected', 'expected.id', 'orders.expected_container_id')
    .leftJoin('reports as done', 'done.id', 'orders.report_id')
    .selectAll('orders')
    .select([
      sql<string | null>`coalesce(done.customer_name, customers.name)`.as('customer_name'),
      'customers.phone as customer_phone',
      sql<string | null>`coalesce(done.site_address, sites.address)`.as('site_address'),
      'sites.access_notes',
      sql<string | null>`coalesce(done.container_type_name, container_types.name)`.as(
        'container_type_name',
      ),
      'users.name as driver_name',
      'placed.number as placed_number',
      'collected.number as collected_number',
      'expected.number as expected_number',
      'done.completion_id',
      sql<number>`(select cast(count(*) as integer) from report_photos
        where report_photos.report_id = orders.report_id)`.as('photo_count'),
    ])
    .where(test)
    .execute();
  const forDriver = scope.user.role === 'driver';
  return rows
    .sort((a, b) => a.list_key - b.list_key)
    .map((row) => ({
      ...row,
      needs_attention: row.needs_attention === 1,
      attention_reasons: forDriver
        ? undefined
        : (JSON.parse(row.attention_reasons ?? '[]') as FlagReason[]),
      price_note: forDriver ? undefined : row.price_note,
    }));
}

export async function readOrder(scope: Scope, id: string): Promise<Order> {
  const [order] = await selectOrders(
    scope,
    orderWhere.and({ 'orders.id': id, 'orders.company_id': scope.company.id }),
  );
  if (!order) throw notFound('order');
  return order;
}

/** A driver sees their own orders that were planned or done from the start of their history on. */
export function maySee(
  scope: Scope,
  { driver_id, date, completed_at }: Pick<Order, 'driver_id' | 'date' | 'completed_at'>,
): boolean {
  const { user, company } = scope;
  if (user.role !== 'driver') return true;
  const isRecent = (day: string | null): boolean => (day ?? '') >= historyStart(today(scope));
  return (
    driver_id === user.id &&
    (isRecent(date) ||
      isRecent(completed_at && companyDay(Date.parse(completed_at), company.time_zone)))
  );
}

/** When the caller was first given the order. A driver who never had it is refused. */
export async function requireAssignment({ db, user }: Scope, orderId: string): Promise<number> {
  const assignment = await db
    .selectFrom('assignments')
    .select('first_at')
    .where('order_id', '=', orderId)
    .where('driver_id', '=', user.id)
    .executeTakeFirst();
  if (!assignment) throw new Refusal('forbidden', 'This job is not assigned to you');
  return Date.parse(assignment.first_at);
}

/** The same, but a resent report will do in place of an assignment that the server has forgotten. */
export async function requireOwnWork(scope: Scope, orderId: string): Promise<number> {
  try {
    return await requireAssignment(scope, orderId);
  } catch (refusal) {
    const reports = scope.db
      .selectFrom('reports')
      .select('id')
      .where('order_id', '=', orderId)
      .where('by_user', '=', scope.user.id);
    if (refusal instanceof Refusal && (await exists(reports))) return 0;
    throw refusal;
  }
}

export function reassigned(): Refusal {
  return new Refusal('reassigned', messages.orderReassigned);
}

/** A refusal that carries the order as it now stands. */
export async function conflict(
  scope: Scope,
  orderId: string,
  code: Extract<ErrorCode, 'stale' | 'wrong_status'>,
  message: string = messages.staleOrder,
): Promise<Refusal> {
  return new Refusal(code, message, { order: await readOrder(scope, orderId) });
}
