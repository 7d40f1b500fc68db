import type { Kysely } from 'kysely';
import type { ColumnTypes } from './column-types';

/** SQL statements, and code where old rows need more than SQL. Neither may use today's tables' types. */
export type MigrationSteps = (
  types: ColumnTypes,
) => (string | ((db: Kysely<unknown>) => Promise<void>))[];
