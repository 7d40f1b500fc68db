import { sql } from 'kysely';

/** Copies every row of an SQLite database, and resolves with a function that puts them all back. */
export async function backUp(db) {
  // The search indexes are left out, since triggers fill them.
  const { rows: tables } = await sql`select name from pragma_table_list
    where type = 'table' and name not like 'sqlite%'`.execute(db);
  const copy = [];
  for (const { name } of tables) copy.push([name, await db.selectFrom(name).selectAll().execute()]);

  return () =>
    db.transaction().execute(async (restoring) => {
      await sql`pragma defer_foreign_keys = on`.execute(restoring);
      for (const [name] of copy) await restoring.deleteFrom(name).execute();
      for (const [name, rows] of copy) {
        for (const row of rows) await restoring.insertInto(name).values(row).execute();
      }
    });
}
