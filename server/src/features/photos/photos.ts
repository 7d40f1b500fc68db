import type { Photo, PhotoReference } from '@dispatch/domain';
import type { Row } from '../../db/schema';
import type { Scope, Write } from '../../services/scope';
import type { OrderRow } from '../orders/order-views';

export const photoOfAnotherOrder = 'This photo belongs to another order';

export function toPhoto({ photoLinks, now }: Scope, row: Row<'photos'>): Photo {
  const uploaded = row.storage_path !== null;
  const links = uploaded ? photoLinks.linksTo(row.id, now) : { url: null, thumbnail_url: null };
  return { ...row, uploaded, ...links };
}

export async function photosOfOrder(scope: Scope, orderId: string): Promise<Photo[]> {
  const rows = await scope.db
    .selectFrom('photos')
    .selectAll()
    .where('order_id', '=', orderId)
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

/**
 * Makes photos known ahead of their bytes. Declaring one again changes nothing. Returns the ids
 * that belong to this order, which leaves out any that another order has.
 */
export async function declarePhotos(
  { db, user }: Write,
  { id: order_id, work_version }: OrderRow,
  photos: PhotoReference[],
): Promise<string[]> {
  if (photos.length === 0) return [];
  const ids = photos.map(({ id }) => id);
  await db
    .insertInto('photos')
    .values(photos.map((photo) => ({ ...photo, order_id, work_version, by_user: user.id })))
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const owned = await db
    .selectFrom('photos')
    .select('id')
    .where('order_id', '=', order_id)
    .execute();
  return ids.filter((id) => owned.some((photo) => photo.id === id));
}

/** A photo names one container. Any other that its report moved finds it through the report. */
export async function attachToContainer(
  { db }: Write,
  photoIds: string[],
  container_id: string,
): Promise<void> {
  await db
    .updateTable('photos')
    .set({ container_id })
    .where('id', 'in', photoIds)
    .where('container_id', 'is', null)
    .execute();
}
