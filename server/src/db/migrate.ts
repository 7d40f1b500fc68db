import { Migrator, sql, type Migration } from 'kysely';
import { firstRelease } from './migrations/001-first-release';
import { sharedLimitsAndReportSites } from './migrations/002-shared-limits-and-report-sites';
import type { ColumnTypes } from './migrations/column-types';
import type { Db } from './schema';

/** A released migration is never edited: add another. */
const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-shared-limits-and-report-sites': sharedLimitsAndReportSites,
};

export async function migrate(db: Db, types: ColumnTypes, schema?: string): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]): [string, Migration] => [
    name,
    {
      async up(connection) {
        for (const statement of statements(types)) await sql.raw(statement).execute(connection);
      },
    },
  ]);
  const { error } = await new Migrator({
    db,
    migrationTableSchema: schema,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  }).migrateToLatest();
  if (error) throw new Error('The database could not be brought up to date', { cause: error });
}
