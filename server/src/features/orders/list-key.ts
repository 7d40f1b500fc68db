import { orderStatusSchema, type OrderStatus } from '@dispatch/domain';
import { sql, type Expression, type SqlBool } from 'kysely';

/** More orders than any company will have, and small enough that every key fits 32 bits. */
const GROUP_SIZE = 100_000_000;

/** Sorts orders by status group and then newest first, so one index serves a list and its paging. */
export function listKey(status: OrderStatus, number: number): number {
  return (orderStatusSchema.options.indexOf(status) + 1) * GROUP_SIZE - number;
}

/** The orders in these status groups and those between them, as a range of an index. */
export function inStatuses(first: OrderStatus, last: OrderStatus = first): Expression<SqlBool> {
  const [from, to] = [listKey(first, GROUP_SIZE - 1), listKey(last, 1)];
  return sql`orders.list_key between ${sql.lit(from)} and ${sql.lit(to)}`;
}
