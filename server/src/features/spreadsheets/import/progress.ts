import { isoTime, SECOND, type ImportKind, type ImportProgress } from '@dispatch/domain';
import type { Row } from '../../../db/schema';
import type { Scope, Write } from '../../../services/scope';

/** A batch takes a fraction of this, so an import that has been silent for as long has stopped. */
const SILENCE = 10 * SECOND;

type Progress = Omit<Row<'unfinished_imports'>, 'company_id' | 'updated_at'>;

/** Written with each batch, so that it is true however the import ends. */
export async function noteProgress({ db, company, now }: Write, progress: Progress): Promise<void> {
  await db
    .deleteFrom('unfinished_imports')
    .where('company_id', '=', company.id)
    .where('kind', '=', progress.kind)
    .execute();
  if (progress.stored_rows === progress.total_rows) return;
  await db
    .insertInto('unfinished_imports')
    .values({ ...progress, company_id: company.id, updated_at: isoTime(now) })
    .execute();
}

export async function readProgress(
  { db, company, now }: Scope,
  kind: ImportKind,
): Promise<ImportProgress> {
  const row = await db
    .selectFrom('unfinished_imports')
    .selectAll()
    .where('company_id', '=', company.id)
    .where('kind', '=', kind)
    .executeTakeFirst();
  return {
    unfinished: row ? { ...row, cut_short: now - Date.parse(row.updated_at) > SILENCE } : null,
  };
}
