import { DAY, isoTime, limits } from '@dispatch/domain';
import { sql, SqliteAdapter } from 'kysely';
import type { Db } from './schema';

/** Drops what can never be used again. No record of the business is ever dropped. */
export async function tidyDatabase(db: Db, now: number): Promise<void> {
  for (const table of ['sessions', 'magic_links', 'setup_links', 'request_counts'] as const) {
    await db.deleteFrom(table).where('expires_at', '<', isoTime(now)).execute();
  }
  const longAgo = isoTime(now - limits.historyDays * DAY);
  await db.deleteFrom('job_messages').where('created_at', '<', longAgo).execute();

  // PostgreSQL keeps its planner's statistics fresh by itself.
  if (db.getExecutor().adapter instanceof SqliteAdapter) {
    await sql`pragma optimize = 0x10002`.execute(db);
  }
}
