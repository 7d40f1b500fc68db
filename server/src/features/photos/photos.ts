import { isoTime, type DeclaredPhoto, type Photo, type PhotoReference } from '@dispatch/domain';
import type { Insertable } from 'kysely';
import { flag, type Row, type Tables } from '../../db/schema';
import type { Scope, Write } from '../../services/scope';
import type { OrderRow } from '../orders/order-views';

export const photoOfAnotherOrder = 'This photo belongs to another order';

export function toPhoto({ photoLinks, now }: Scope, row: Row<'photos'>): Photo {
  const uploaded = row.storage_path !== null;
  const links = uploaded ? photoLinks.linksTo(row.id, now) : { url: null, thumbnail_url: null };
  return {
    ...row,
    ...links,
    uploaded,
    missing: uploaded ? null : row.missing,
    by_office: row.by_office === 1,
  };
}

/** With those of its reports that were first sent for another order. */
export async function photosOfOrder(
  scope: Scope,
  orderId: string,
  reportedIds: string[],
): Promise<Photo[]> {
  const rows = await scope.db
    .selectFrom('photos')
    .selectAll()
    .where((eb) => {
      const isOwn = eb('order_id', '=', orderId);
      return reportedIds.length > 0 ? isOwn.or('id', 'in', reportedIds) : isOwn;
    })
    .orderBy('arrival')
    .execute();
  return rows.map((row) => toPhoto(scope, row));
}

export async function photosOfReports(
  scope: Scope,
  reportIds: string[],
): Promise<(Photo & { report_id: string })[]> {
  if (reportIds.length === 0) return [];
  const rows = await scope.db
    .selectFrom('report_photos')
    .innerJoin('photos', 'photos.id', 'report_photos.photo_id')
    .selectAll('photos')
    .select('report_id')
    .where('report_id', 'in', reportIds)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ ...toPhoto(scope, row), report_id: row.report_id }));
}

/** What the office added to these orders outside any report. */
export async function loosePhotosOfOffice(scope: Scope, orderIds: string[]): Promise<Photo[]> {
  if (orderIds.length === 0) return [];
  const rows = await scope.db
    .selectFrom('photos')
    .leftJoin('report_photos', 'report_photos.photo_id', 'photos.id')
    .selectAll('photos')
    .where('order_id', 'in', orderIds)
    .where('by_office', '=', 1)
    .where('report_id', 'is', null)
    .orderBy('arrival')
    .execute();
  return rows.map((row) => toPhoto(scope, row));
}

/** The row of a photo that has just become known. Its `taken_at` is held already. */
export function newPhoto(
  { user }: Scope,
  order: OrderRow,
  { id, taken_at, source = null, file_taken_at }: PhotoReference,
  byOffice: boolean = user.role !== 'driver',
): Insertable<Tables['photos']> {
  return {
    id,
    order_id: order.id,
    work_version: order.work_version,
    taken_at,
    source,
    file_taken_at: file_taken_at ? isoTime(Date.parse(file_taken_at)) : null,
    by_user: user.id,
    by_office: flag(byOffice),
  };
}

export interface Declaration {
  /** In the order given. A photo that belongs to another order is left out. */
  photos: Row<'photos'>[];
  /** Those that were known before. */
  knownIds: string[];
}

/** Makes photos known ahead of their bytes. Declaring one again changes nothing, unless it is gone. */
export async function declarePhotos(
  write: Write,
  order: OrderRow,
  declared: DeclaredPhoto[],
  byOffice: boolean,
): Promise<Declaration> {
  if (declared.length === 0) return { photos: [], knownIds: [] };
  const { db } = write;
  const added = await db
    .insertInto('photos')
    .values(declared.map((photo) => newPhoto(write, order, photo, byOffice)))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  for (const { id, gone } of declared) if (gone) await giveUpPhoto(write, order.id, id, 'gone');
  const owned = await db
    .selectFrom('photos')
    .selectAll()
    .where('order_id', '=', order.id)
    .execute();
  const photos = declared.flatMap(({ id }) => owned.filter((photo) => photo.id === id));
  const ids = photos.map(({ id }) => id);
  return { photos, knownIds: ids.filter((id) => !added.some((photo) => photo.id === id)) };
}

/** Stops waiting for the caller's own photo. False if nobody was waiting for it. */
export async function giveUpPhoto(
  { db, user }: Write,
  orderId: string,
  id: string,
  missing: NonNullable<Photo['missing']>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('photos')
    .set({ missing })
    .where((eb) => eb.and({ id, order_id: orderId, by_user: user.id }))
    .where('storage_path', 'is', null)
    .where((eb) => eb('missing', 'is', null).or('missing', '=', 'overdue'))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** A photo names one container. Any other that its report moved finds it through the report. */
export async function attachToContainer(
  { db }: Write,
  photoIds: string[],
  container_id: string | null,
): Promise<void> {
  if (photoIds.length === 0) return;
  await db.updateTable('photos').set({ container_id }).where('id', 'in', photoIds).execute();
}
