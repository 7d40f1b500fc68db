import type { CountedQuery, ListTotal, Page } from '@dispatch/domain';
import { sql, type Expression } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage, type SortKey } from './paging';
import type { Scope } from './scope';
import { anyOf, type Test, type Tiers } from './search';

/** A list that is filtered already, and may be searched. */
interface RankedList<Item, Key extends SortKey> {
  /** What a search found. Left out, the list is one tier. */
  tiers?: Tiers;
  /** The first rows that pass the test, in the list's own order. */
  read: (test: Test, limit: number) => Promise<Item[]>;
  /** That order: its columns, their types, and an item's values of them. */
  order: { columns: Expression<unknown>[]; types: z.ZodType<Key>; keyOf: (item: Item) => Key };
  /** Selects one row for each of the list's, as far as counting them is quick. */
  counted: { rows: Expression<unknown>; upTo: number };
}

/** A page of the best matches first. Each row comes once, in the first tier that has it. */
export async function readRankedPage<Item, Key extends SortKey>(
  scope: Scope,
  list: RankedList<Item, Key>,
  { cursor, limit, count }: CountedQuery,
): Promise<Page<Item>> {
  const { tiers = [sql.lit(true)], order } = list;
  const [firstTier, last] = cursor ? readCursor(cursor, z.tuple([z.int32(), order.types])) : [0];
  const rows: { tier: number; item: Item }[] = [];
  for (const [tier, test] of tiers.entries()) {
    if (!test || tier < firstTier || rows.length > limit) continue;
    const tests = [test];
    const better = tiers.slice(0, tier).filter((each) => each !== undefined);
    if (better.length > 0) tests.push(sql`not ${anyOf(better)}`);
    if (last && tier === firstTier) {
      tests.push(sql`(${sql.join(order.columns)}) > (${sql.join([...last])})`);
    }
    const items = await list.read(sql`(${sql.join(tests, sql` and `)})`, limit + 1 - rows.length);
    rows.push(...items.map((item) => ({ tier, item })));
  }

  const { items, next_cursor } = toPage(rows, limit, ({ tier, item }) => [tier, order.keyOf(item)]);
  const page = { items: items.map(({ item }) => item), next_cursor };
  if (!count || cursor) return page;
  const inPage = { count: items.length, is_exact: !next_cursor };
  const isCountable = next_cursor && !list.tiers;
  return { ...page, total: isCountable ? await countRows(scope, list.counted) : inPage };
}

async function countRows(
  { db }: Scope,
  { rows, upTo }: RankedList<unknown, SortKey>['counted'],
): Promise<ListTotal> {
  const counted = await sql<{ count: number }>`select cast(count(*) as integer) as count
    from (select 1 from ${rows} as listed limit ${sql.lit(upTo + 1)}) as counted`.execute(db);
  const count = counted.rows[0]?.count ?? 0;
  return { count: Math.min(count, upTo), is_exact: count <= upTo };
}
