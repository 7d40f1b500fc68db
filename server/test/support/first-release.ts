import { Migrator, sql, type Kysely } from 'kysely';
import { firstRelease } from '../../src/db/migrations/001-first-release';
import { sharedLimitsAndReportSites } from '../../src/db/migrations/002-shared-limits-and-report-sites';
import type { ColumnTypes } from '../../src/db/migrations/column-types';

const RELEASED = {
  '001-first-release': firstRelease,
  '002-shared-limits-and-report-sites': sharedLimitsAndReportSites,
};

/** Gives an empty database the tables that 0.1.0 left. */
export async function createFirstRelease(db: Kysely<any>, types: ColumnTypes): Promise<void> {
  const migrations = Object.entries(RELEASED).map(([name, statements]) => [
    name,
    {
      async up(connection: Kysely<any>) {
        for (const statement of statements(types)) await sql.raw(statement).execute(connection);
      },
    },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
