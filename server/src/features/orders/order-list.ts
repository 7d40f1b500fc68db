import { historyStart, type Order, type OrderListQuery, type Page } from '@dispatch/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { flag } from '../../db/schema';
import { wholeList } from '../../services/paging';
import { readRankedPage } from '../../services/ranked-list';
import { today, type Scope } from '../../services/scope';
import type { Test } from '../../services/search';
import { inStatuses, listKey } from './list-key';
import { orderTiers } from './order-search';
import { orderWhere as where, selectOrders } from './order-views';

/** Past this, a count would cost more than the page, and tell a dispatcher nothing. */
const COUNTED_ORDERS = 1000;

/** Without a limit, the whole list is one page. */
export async function listOrders(
  scope: Scope,
  query: Partial<OrderListQuery>,
): Promise<Page<Order>> {
  const { q, limit } = query;
  const filtered = where.and(filters(scope, query));
  if (!limit) return wholeList(await selectOrders(scope, filtered));

  const listed = scope.db.selectFrom('orders').where(filtered);
  // The page is chosen before any names are joined, so only its own rows pay for them.
  const read = (test: Test, most: number): Promise<Order[]> => {
    const page = listed.select('orders.id').where(test).orderBy('list_key').limit(sql.lit(most));
    return selectOrders(scope, where('orders.id', 'in', page));
  };
  return readRankedPage(
    scope,
    {
      tiers: q ? await orderTiers(scope, q) : undefined,
      read,
      order: {
        columns: [sql.ref('list_key')],
        types: z.tuple([z.int32()]),
        keyOf: ({ status, number }): [number] => [listKey(status, number)],
      },
      counted: { rows: listed.select('list_key'), upTo: COUNTED_ORDERS },
    },
    { ...query, limit },
  );
}

function filters(scope: Scope, query: Partial<OrderListQuery>): Test[] {
  const { user, company } = scope;
  const { status, open, attention } = query;
  const tests: Test[] = [where('orders.company_id', '=', company.id)];
  for (const field of ['date', 'driver_id', 'customer_id', 'site_id', 'type'] as const) {
    const wanted = query[field];
    if (wanted) tests.push(where(`orders.${field}`, '=', wanted));
  }
  if (status) tests.push(inStatuses(status));
  if (open !== undefined) {
    tests.push(open ? inStatuses('draft', 'in_progress') : inStatuses('completed', 'cancelled'));
  }
  if (attention !== undefined) tests.push(where('needs_attention', '=', sql.lit(flag(attention))));
  if (user.role === 'driver') {
    tests.push(where('driver_id', '=', user.id), where('date', '>=', historyStart(today(scope))));
  }
  return tests;
}
