import { changedFields, isEmpty } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Row } from '../db/schema';
import { invalid, notFound } from './refusal';
import type { Scope, Write } from './scope';

const RECORD_NAMES = {
  container_types: 'container type',
  containers: 'container',
  customers: 'customer',
  invitations: 'invitation',
  orders: 'order',
  reports: 'report',
  sites: 'site',
  users: 'user',
} as const;

type CompanyTable = keyof typeof RECORD_NAMES;

/** A record of the caller's company. Another company's record does not exist. */
export async function findRecord<Table extends CompanyTable>(
  { db, company }: Scope,
  table: Table,
  id: string,
): Promise<Row<Table> | undefined> {
  const row = await db
    .selectFrom<CompanyTable>(table)
    .selectAll()
    .where('id', '=', id)
    .where('company_id', '=', company.id)
    .executeTakeFirst();
  return row as Row<Table> | undefined;
}

export async function requireRecord<Table extends CompanyTable>(
  scope: Scope,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const row = await findRecord(scope, table, id);
  if (!row) throw notFound(RECORD_NAMES[table]);
  return row;
}

/**
 * Adds a record and returns its id. If the client made the id and the record is there already, only
 * the first reply was lost, and nothing changes.
 */
export async function addOnce(
  { db, company }: Write,
  table: CompanyTable,
  id: string = randomUUID(),
  add: (id: string) => Promise<unknown>,
): Promise<string> {
  const earlier = await db
    .selectFrom(table)
    .select('company_id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!earlier) await add(id);
  else if (earlier.company_id !== company.id) throw invalid({ id: 'This id is already in use' });
  return id;
}

/** Whether the query finds any row. */
export async function exists(query: {
  limit(count: number): { executeTakeFirst(): Promise<unknown> };
}): Promise<boolean> {
  return (await query.limit(1).executeTakeFirst()) !== undefined;
}

/** Saves the fields that changed, and returns the record as it now stands. */
export async function updateRecord<Table extends CompanyTable>(
  { db }: Write,
  table: Table,
  record: Row<Table> & { id: string },
  wanted: Partial<Row<Table>>,
): Promise<Row<Table>> {
  const changes: object = changedFields(record, wanted);
  if (!isEmpty(changes)) {
    await db.updateTable<CompanyTable>(table).set(changes).where('id', '=', record.id).execute();
  }
  return { ...record, ...changes };
}
