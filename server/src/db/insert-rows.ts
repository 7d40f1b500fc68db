import type { Insertable } from 'kysely';
import type { Db, Tables } from './schema';

/** Both databases limit the values of one statement. */
const ROWS_AT_ONCE = 500;

export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE) {
    await db
      .insertInto(table)
      .values(rows.slice(first, first + ROWS_AT_ONCE))
      .execute();
  }
}
