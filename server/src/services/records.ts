import type { Row } from '../db/schema';
import { notFound } from './refusal';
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

/** The fields of `wanted` that were given and differ from the record. */
export function changedFields<Fields extends object>(
  record: Fields,
  wanted: NoInfer<Partial<Fields>>,
): Partial<Fields> {
  const entries = Object.entries(wanted).filter(
    ([field, value]) => value !== undefined && value !== record[field as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

export function isEmpty(fields: object): boolean {
  return Object.keys(fields).length === 0;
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
  const changes: object = changedFields<Row<Table>>(record, wanted);
  if (!isEmpty(changes)) {
    await db.updateTable<CompanyTable>(table).set(changes).where('id', '=', record.id).execute();
  }
  return { ...record, ...changes };
}
