import { historyStart, type Order, type OrderQuery, type Page } from '@dispatch/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';
import { flag } from '../../db/schema';
import { readCursor, toPage, wholeList } from '../../services/paging';
import { today, type Scope } from '../../services/scope';
import { inStatuses, listKey } from './list-key';
import { matchesOrderSearch } from './order-search';
import { orderWhere as where, selectOrders } from './order-views';

type Test = Expression<SqlBool>;

/** Without a limit, the whole list is one page. */
export async function listOrders(scope: Scope, query: Partial<OrderQuery>): Promise<Page<Order>> {
  const { q, limit } = query;
  const tests = filters(scope, query);
  if (q) tests.push(await matchesOrderSearch(scope, q, where.and([...tests]), limit && limit + 1));
  if (!limit) return wholeList(await selectOrders(scope, where.and(tests)));

  // The page is chosen before any names are joined, so only its own rows pay for them.
  const page = scope.db
    .selectFrom('orders')
    .select('orders.id')
    .where(where.and(tests))
    .orderBy('list_key')
    .limit(sql.lit(limit + 1));
  const orders = await selectOrders(scope, where('orders.id', 'in', page));
  return toPage(orders, limit, ({ status, number }) => [listKey(status, number)]);
}

function filters(scope: Scope, query: Partial<OrderQuery>): Test[] {
  const { user, company } = scope;
  const { status, attention, cursor } = query;
  const tests: Test[] = [where('orders.company_id', '=', company.id)];
  for (const field of ['date', 'driver_id', 'customer_id', 'type'] as const) {
    const wanted = query[field];
    if (wanted) tests.push(where(`orders.${field}`, '=', wanted));
  }
  if (status) tests.push(inStatuses(status));
  if (attention !== undefined) tests.push(where('needs_attention', '=', sql.lit(flag(attention))));
  if (cursor) tests.push(where('list_key', '>', readCursor(cursor, z.tuple([z.int32()]))[0]));
  if (user.role === 'driver') {
    tests.push(where('driver_id', '=', user.id), where('date', '>=', historyStart(today(scope))));
  }
  return tests;
}
