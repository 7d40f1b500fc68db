import { isEmpty, type Company, type CompanyChanges } from '@dispatch/domain';
import type { Write } from '../../services/scope';

export async function updateCompany(
  { db, company }: Write,
  changes: CompanyChanges,
): Promise<Company> {
  if (isEmpty(changes)) return company;
  return db
    .updateTable('companies')
    .set(changes)
    .where('id', '=', company.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
