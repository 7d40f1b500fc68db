import type { NewSite, Page, Site, SiteChanges, SiteQuery } from '@dispatch/domain';
import { z } from 'zod';
import { siteKeys } from '../../db/customer-keys';
import { insertRows } from '../../db/insert-rows';
import type { Row } from '../../db/schema';
import { readCursor, textKey, toPage } from '../../services/paging';
import { addOnce, exists, findRecord, requireRecord, updateRecord } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';
import { tellDriversOfEdit } from '../orders/job-messages';

export async function listSites({ db, company }: Scope, query: SiteQuery): Promise<Page<Site>> {
  let sites = db.selectFrom('sites').selectAll().where('company_id', '=', company.id);
  if (query.customer_id) sites = sites.where('customer_id', '=', query.customer_id);
  if (query.cursor) sites = sites.where('id', '>', readCursor(query.cursor, z.tuple([textKey]))[0]);
  const rows = await sites
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, ({ id }) => [id]);
}

type SiteOwner = Pick<Row<'customers'>, 'id' | 'name' | 'phone'>;
type SiteEntry = Omit<NewSite, 'customer_id'> & { id: string; customer: SiteOwner };

export function insertSites({ db, company }: Write, entries: SiteEntry[]): Promise<void> {
  const rows = entries.map(({ id, customer, address, lat, lng, access_notes }) => ({
    ...siteKeys(customer, address),
    id,
    company_id: company.id,
    customer_id: customer.id,
    address,
    lat: lat ?? null,
    lng: lng ?? null,
    access_notes: access_notes ?? null,
  }));
  return insertRows(db, 'sites', rows);
}

export async function addSite(write: Write, fields: NewSite): Promise<Site> {
  const customer = await findRecord(write, 'customers', fields.customer_id);
  if (!customer) throw invalid({ customer_id: 'Choose a customer from the list' });
  const id = await addOnce(write, 'sites', fields.id, (id) =>
    insertSites(write, [{ ...fields, id, customer }]),
  );
  return requireRecord(write, 'sites', id);
}

/** Adds a site to a customer, or changes the one of theirs that has its id. */
export async function saveSiteOf(
  write: Write,
  customer_id: string,
  { id, ...fields }: Omit<NewSite, 'customer_id'>,
): Promise<void> {
  const site = await addSite(write, { ...fields, id, customer_id });
  if (site.customer_id !== customer_id) throw invalid({ 'site.id': 'This id is already in use' });
  await updateSite(write, site.id, fields);
}

/** For after a change to the customer's name or phone. */
export async function renewSiteKeys(write: Write, customer: SiteOwner): Promise<void> {
  const sites = await write.db
    .selectFrom('sites')
    .selectAll()
    .where('customer_id', '=', customer.id)
    .execute();
  for (const site of sites) {
    await updateRecord(write, 'sites', site, siteKeys(customer, site.address));
  }
}

export async function updateSite(write: Write, id: string, changes: SiteChanges): Promise<Site> {
  const before = await requireRecord(write, 'sites', id);
  const customer = await requireRecord(write, 'customers', before.customer_id);
  const keys = siteKeys(customer, changes.address ?? before.address);
  const after = await updateRecord(write, 'sites', before, { ...changes, ...keys });
  if (after.address !== before.address || after.access_notes !== before.access_notes) {
    await tellDriversOfEdit(write, 'site_id', id);
  }
  return after;
}

export async function deleteSite(write: Write, id: string): Promise<void> {
  const { db } = write;
  const { address } = await requireRecord(write, 'sites', id);
  // Every container that stands there came with a first entry or a move.
  for (const table of ['orders', 'first_entries', 'container_moves', 'reports'] as const) {
    if (await exists(db.selectFrom(table).select('site_id').where('site_id', '=', id))) {
      throw new Refusal(
        'invalid',
        `${address} has had orders or containers, so it can't be deleted`,
      );
    }
  }
  await db.deleteFrom('sites').where('id', '=', id).execute();
}
