import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate';
import { postgresTypes } from './migrations/column-types';
import type { Db, Tables } from './schema';

export async function openPostgres(url: string): Promise<Db> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query and is replaced. Without a listener it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  await migrate(db, postgresTypes, rows[0]?.name);
  return db;
}
