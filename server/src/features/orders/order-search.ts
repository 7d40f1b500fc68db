import { numberKey, searchKey } from '@dispatch/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import { exists } from '../../services/records';
import type { Scope } from '../../services/scope';
import { candidates, contains, narrowed } from '../../services/search-index';
import { orderWhere as where } from './order-views';

const ORDER_NUMBER = /^#?\s*(\d{1,8})$/;

/** At 200,000 orders, gathering this many costs about as much as walking the list to find a page. */
const FEW_ORDERS = 4000;

/** A search matches part of the customer's name or of a container's number, or the order's number. */
export async function matchesOrderSearch(scope: Scope, text: string): Promise<Expression<SqlBool>> {
  const number = Number(ORDER_NUMBER.exec(text)?.[1] ?? 0);
  const searched = [
    { column: 'orders.customer_id', kind: 'customers', key: searchKey(text) },
    { column: 'orders.placed_container_id', kind: 'containers', key: numberKey(text) },
    { column: 'orders.collected_container_id', kind: 'containers', key: numberKey(text) },
  ] as const;
  // Most searches can match only names or only numbers, and then no order pays for the other.
  const references = [];
  for (const reference of searched) {
    if (await exists(candidates(scope, reference.kind, reference.key))) references.push(reference);
  }

  // Every index of the list ends in the list key, so gathered keys suit whichever filter is set.
  // The cross join keeps SQLite from turning the join around.
  const ours = where('orders.company_id', '=', scope.company.id);
  const listKeys = [
    sql`select list_key from orders where ${ours} and number = ${number}`,
    ...references.map(
      ({ column, kind, key }) =>
        sql`select list_key from ${candidates(scope, kind, key)} as found cross join orders
          where ${ours} and ${sql.ref(column)} = found.record_id`,
    ),
  ];
  const gathered = sql`(${sql.join(listKeys, sql` union all `)})`;

  const matches = references.map(
    ({ column, kind, key }) =>
      sql<SqlBool>`(select ${contains('search_key', key)} from ${sql.table(kind)}
        where id = ${sql.ref(column)})`,
  );
  return where.and([
    await narrowed(scope, 'orders.list_key', gathered, FEW_ORDERS),
    where.or([where('orders.number', '=', number), ...matches]),
  ]);
}
