import {
  changedFields,
  type Customer,
  type CustomerChanges,
  type CustomerDetail,
  type NewCustomer,
} from '@dispatch/domain';
import { customerKeys } from '../../db/customer-keys';
import { insertRows } from '../../db/insert-rows';
import { flag, type Row } from '../../db/schema';
import { addOnce, exists, requireRecord, updateRecord } from '../../services/records';
import { Refusal } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';
import { tellDriversOfEdit } from '../orders/job-messages';
import { deleteSite, renewSiteKeys, saveSiteOf } from './sites';

type CustomerEntry = Omit<NewCustomer, 'site'> & { id: string; archived?: boolean };

const toCustomer = (row: Row<'customers'>): Customer => ({ ...row, archived: row.archived === 1 });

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

export function insertCustomers({ db, company }: Write, entries: CustomerEntry[]): Promise<void> {
  const rows = entries.map(({ id, name, phone = null, email = null, archived = false }) => ({
    ...customerKeys({ name, phone }),
    id,
    company_id: company.id,
    name,
    phone,
    email,
    archived: flag(archived),
  }));
  return insertRows(db, 'customers', rows);
}

export async function addCustomer(write: Write, wanted: NewCustomer): Promise<Customer> {
  const id = await addOnce(write, 'customers', wanted.id, async (id) => {
    await insertCustomers(write, [{ ...wanted, id }]);
    if (wanted.site) await saveSiteOf(write, id, wanted.site);
  });
  return toCustomer(await requireRecord(write, 'customers', id));
}

export async function updateCustomer(
  write: Write,
  id: string,
  { site, ...changes }: CustomerChanges,
): Promise<Customer> {
  const before = await requireRecord(write, 'customers', id);
  const after = await updateRecord(write, 'customers', before, {
    ...changes,
    ...customerKeys({ ...before, ...changedFields(before, changes) }),
    archived: flag(changes.archived ?? before.archived === 1),
  });
  if (after.name !== before.name || after.phone !== before.phone) {
    await renewSiteKeys(write, after);
    await tellDriversOfEdit(write, 'customer_id', id);
  }
  if (site) await saveSiteOf(write, id, site);
  return toCustomer(after);
}

export async function deleteCustomer(write: Write, id: string): Promise<void> {
  const { has_orders, sites } = await readCustomer(write, id);
  if (has_orders) throw new Refusal('invalid', 'A customer with orders can only be archived');
  for (const site of sites) await deleteSite(write, site.id);
  await write.db.deleteFrom('customers').where('id', '=', id).execute();
}
