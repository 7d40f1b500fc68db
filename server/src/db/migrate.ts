import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { firstRelease } from './migrations/001-first-release';
import { sharedLimitsAndReportSites } from './migrations/002-shared-limits-and-report-sites';
import { theRecord } from './migrations/003-the-record';
import { searchByWords } from './migrations/004-search-by-words';
import { accountsAndUploads } from './migrations/005-accounts-and-uploads';
import { spreadsheets } from './migrations/006-spreadsheets';
import type { ColumnTypes } from './migrations/column-types';
import type { MigrationSteps } from './migrations/steps';
import type { Db } from './schema';

/** A released migration is never edited: add another. */
const MIGRATIONS: Record<string, MigrationSteps> = {
  '001-first-release': firstRelease,
  '002-shared-limits-and-report-sites': sharedLimitsAndReportSites,
  '003-the-record': theRecord,
  '004-search-by-words': searchByWords,
  '005-accounts-and-uploads': accountsAndUploads,
  '006-spreadsheets': spreadsheets,
};

export async function migrate(db: Db, types: ColumnTypes, schema?: string): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, steps]): [string, Migration] => [
    name,
    {
      async up(connection) {
        for (const step of steps(types)) {
          await (typeof step === 'string'
            ? sql.raw(step).execute(connection)
            : step(connection as Kysely<unknown>));
        }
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
