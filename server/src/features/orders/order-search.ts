import { numberKey, searchKey } from '@dispatch/domain';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { exists } from '../../services/records';
import type { Scope } from '../../services/scope';
import { candidates, contains, selectsAtMost } from '../../services/search-index';
import { orderWhere as where } from './order-views';

type Test = Expression<SqlBool>;

const ORDER_NUMBER = /^#?\s*(\d{1,8})$/;
/** At 200,000 orders, gathering this many costs about as much as walking the list to find a page. */
const FEW_ORDERS = 4000;
/** So few customers or containers can be asked for a page each, however many orders they have. */
const FEW_RECORDS = 50;

const unionOf = (parts: Expression<unknown>[]): RawBuilder<unknown> =>
  sql`(${sql.join(
    parts.map((part) => sql`select * from ${part} as part`),
    sql` union all `,
  )})`;

/**
 * The test for the first `most` of the `listed` orders that match: by part of the customer's name or
 * of a container's number, or by the order's own number.
 */
export async function matchesOrderSearch(
  scope: Scope,
  text: string,
  listed: Test,
  most?: number,
): Promise<Test> {
  const hasNumber = where('orders.number', '=', Number(ORDER_NUMBER.exec(text)?.[1] ?? 0));
  const references = await referencesFor(scope, text);
  if (references.length === 0) return hasNumber;
  const matches = where.or([hasNumber, ...references.map(({ matches }) => matches)]);

  const ours = where('orders.company_id', '=', scope.company.id);
  // Every index of the list ends in the list key, so gathered keys suit whichever filter is set.
  // The cross join keeps SQLite from turning the join around.
  const gather = (
    records: (reference: Reference) => Expression<unknown>,
    rest: Expression<unknown>,
  ) =>
    unionOf([
      sql`(select list_key from orders where ${ours} and ${hasNumber})`,
      ...references.map(
        (reference) => sql`(select list_key from ${records(reference)} as found cross join orders
          where ${sql.ref(reference.column)} = found.record_id and ${rest})`,
      ),
    ]);
  const among = (listKeys: Expression<unknown>): Test =>
    sql`orders.list_key in ${listKeys} and ${matches}`;

  const all = gather(({ found }) => found, ours);
  if (await selectsAtMost(scope, FEW_ORDERS, all)) return among(all);
  // A customer's many orders may all be old ones, which a walk down the list would reach last.
  if (
    most &&
    (await selectsAtMost(scope, FEW_RECORDS, unionOf(references.map(({ found }) => found))))
  ) {
    const firstPage = sql`${listed} and ${matches} order by list_key limit ${sql.lit(most)}`;
    return among(gather(({ found }) => found.distinct(), firstPage));
  }
  return matches;
}

interface Reference {
  column: string;
  found: ReturnType<typeof candidates>;
  matches: Test;
}

/** Most searches can match only names or only numbers, and then no order pays for the other. */
async function referencesFor(scope: Scope, text: string): Promise<Reference[]> {
  const searched = [
    { column: 'orders.customer_id', kind: 'customers', key: searchKey(text) },
    { column: 'orders.placed_container_id', kind: 'containers', key: numberKey(text) },
    { column: 'orders.collected_container_id', kind: 'containers', key: numberKey(text) },
  ] as const;
  const references: Reference[] = [];
  for (const { column, kind, key } of searched) {
    const found = candidates(scope, kind, key);
    const matches = sql<SqlBool>`(select ${contains('search_key', key)} from ${sql.table(kind)}
      where id = ${sql.ref(column)})`;
    if (await exists(found)) references.push({ column, found, matches });
  }
  return references;
}
