import {
  limits,
  searchKey,
  type Customer,
  type CustomerChanges,
  type CustomerDetail,
  type CustomerQuery,
  type NewCustomer,
  type Page,
} from '@dispatch/domain';
import { z } from 'zod';
import { flag, type Row } from '../../db/schema';
import { readCursor, textKey, toPage } from '../../services/paging';
import { addOnce, exists, requireRecord, updateRecord } from '../../services/records';
import { Refusal } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';
import { indexRecord, matchesSearch, unindexRecord } from '../../services/search-index';
import { tellDriversOfEdit } from '../orders/job-messages';
import { deleteSite } from './sites';

const byName = z.tuple([textKey, textKey]);

/** A few characters unfold into many, and PostgreSQL limits what an index entry can hold. */
const nameKey = (name: string): string => [...searchKey(name)].slice(0, limits.nameLength).join('');

const toCustomer = (row: Row<'customers'>): Customer => ({ ...row, archived: row.archived === 1 });

export async function listCustomers(scope: Scope, query: CustomerQuery): Promise<Page<Customer>> {
  let customers = scope.db
    .selectFrom('customers')
    .selectAll()
    .where('company_id', '=', scope.company.id)
    .where('archived', '=', flag(query.archived));
  if (query.q) {
    customers = customers.where(await matchesSearch(scope, 'customers', nameKey(query.q)));
  }
  if (query.cursor) {
    const last = readCursor(query.cursor, byName);
    customers = customers.where((eb) =>
      eb(eb.refTuple('search_key', 'id'), '>', eb.tuple(...last)),
    );
  }
  const rows = await customers
    .orderBy('search_key')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  const page = toPage(rows, query.limit, ({ search_key, id }) => [search_key, id]);
  return { ...page, items: page.items.map(toCustomer) };
}

export async function readCustomer(scope: Scope, id: string): Promise<CustomerDetail> {
  const { db } = scope;
  return {
    ...toCustomer(await requireRecord(scope, 'customers', id)),
    sites: await db
      .selectFrom('sites')
      .selectAll()
      .where('customer_id', '=', id)
      .orderBy('address')
      .execute(),
    has_orders: await exists(db.selectFrom('orders').select('id').where('customer_id', '=', id)),
  };
}

export async function addCustomer(write: Write, fields: NewCustomer): Promise<Customer> {
  const search_key = nameKey(fields.name);
  const id = await addOnce(write, 'customers', fields.id, async (id) => {
    await write.db
      .insertInto('customers')
      .values({ ...fields, id, company_id: write.company.id, search_key, archived: 0 })
      .execute();
    await indexRecord(write, 'customers', id, search_key);
  });
  return toCustomer(await requireRecord(write, 'customers', id));
}

export async function updateCustomer(
  write: Write,
  id: string,
  changes: CustomerChanges,
): Promise<Customer> {
  const before = await requireRecord(write, 'customers', id);
  const after = await updateRecord(write, 'customers', before, {
    ...changes,
    search_key: nameKey(changes.name ?? before.name),
    archived: flag(changes.archived ?? before.archived === 1),
  });
  if (after.name !== before.name) await indexRecord(write, 'customers', id, after.search_key);
  if (after.name !== before.name || after.phone !== before.phone) {
    await tellDriversOfEdit(write, 'customer_id', id);
  }
  return toCustomer(after);
}

export async function deleteCustomer(write: Write, id: string): Promise<void> {
  const { has_orders, sites } = await readCustomer(write, id);
  if (has_orders) throw new Refusal('invalid', 'A customer with orders can only be archived');
  for (const site of sites) await deleteSite(write, site.id);
  await unindexRecord(write, id);
  await write.db.deleteFrom('customers').where('id', '=', id).execute();
}
