import type { NewSite, Page, Site, SiteChanges, SiteQuery } from '@dispatch/domain';
import { z } from 'zod';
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

export async function addSite(write: Write, fields: NewSite): Promise<Site> {
  if (!(await findRecord(write, 'customers', fields.customer_id))) {
    throw invalid({ customer_id: 'Choose a customer from the list' });
  }
  const id = await addOnce(write, 'sites', fields.id, (id) =>
    write.db
      .insertInto('sites')
      .values({ ...fields, id, company_id: write.company.id })
      .execute(),
  );
  return requireRecord(write, 'sites', id);
}

export async function updateSite(write: Write, id: string, changes: SiteChanges): Promise<Site> {
  const before = await requireRecord(write, 'sites', id);
  const after = await updateRecord(write, 'sites', before, changes);
  if (after.address !== before.address || after.access_notes !== before.access_notes) {
    await tellDriversOfEdit(write, 'site_id', id);
  }
  return after;
}

export async function deleteSite(write: Write, id: string): Promise<void> {
  const { db } = write;
  const { address } = await requireRecord(write, 'sites', id);
  const inUse =
    (await exists(db.selectFrom('orders').select('id').where('site_id', '=', id))) ||
    (await exists(db.selectFrom('containers').select('id').where('current_site_id', '=', id))) ||
    (await exists(db.selectFrom('container_moves').select('id').where('site_id', '=', id)));
  if (inUse) {
    throw new Refusal('invalid', `${address} has had orders or containers, so it can't be deleted`);
  }
  await db.deleteFrom('sites').where('id', '=', id).execute();
}
