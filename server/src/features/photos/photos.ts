import {
  isoTime,
  limits,
  type DeclaredPhoto,
  type Photo,
  type PhotoReference,
} from '@dispatch/domain';
import type { Insertable } from 'kysely';
import { flag, type Row, type Tables } from '../../db/schema';
import type { Scope, Write } from '../../services/scope';
import type { OrderRow } from '../orders/order-views';

export const photoOfAnotherOrder = 'This photo belongs to another order';

/** A proof page shows photos too, and nobody is signed in there. */
type PhotoReader = Pick<Scope, 'db' | 'photoFiles' | 'photoLinks' | 'now'>;

export function toPhoto({ photoFiles, photoLinks, now }: PhotoReader, row: Row<'photos'>): Photo {
  const photo = { ...row, by_office: row.by_office === 1 };
  if (row.storage_path && photoFiles.holds(row.storage_path)) {
    return { ...photo, ...photoLinks.linksTo(row.id, now), uploaded: true, missing: null };
  }
  const missing = row.storage_path ? 'lost' : row.missing;
  return { ...photo, url: null, thumbnail_url: null, uploaded: false, missing };
}

/** A photo goes with its report, which may have become another order than it was sent for. */
export async function photosOfOrder(
  scope: Scope,
  orderId: string,
  reportedIds: string[],
): Promise<Photo[]> {
  const rows = await scope.db
    .selectFrom('photos')
    .selectAll()
    .where((eb) => {
      const links = eb
        .selectFrom('report_photos')
        .select('report_id')
        .whereRef('photo_id', '=', 'photos.id');
      const isLoose = eb.and([eb('order_id', '=', orderId), eb.not(eb.exists(links))]);
      return reportedIds.length > 0 ? isLoose.or('id', 'in', reportedIds) : isLoose;
    })
    .orderBy('arrival')
    .execute();
  return rows.map((row) => toPhoto(scope, row));
}

export async function photosOfReports(
  scope: PhotoReader,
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

export const tooManyOnOrder = `One person can add at most ${limits.photosPerOrder} photos to an order`;

export interface Declaration {
  /** In the order given, without any that could not be taken. */
  photos: Row<'photos'>[];
  /** Those that were known before. */
  knownIds: string[];
  /** Why one could not be taken. */
  error?: string;
}

/** Makes photos known ahead of their bytes. Declaring one again changes nothing, unless it is gone. */
export async function declarePhotos(
  write: Write,
  order: OrderRow,
  declared: DeclaredPhoto[],
  byOffice: boolean,
): Promise<Declaration> {
  if (declared.length === 0) return { photos: [], knownIds: [] };
  const { db, user } = write;
  const known = await db
    .selectFrom('photos')
    .selectAll()
    .where('order_id', '=', order.id)
    .execute();
  const unknown = declared.filter(({ id }) => !known.some((photo) => photo.id === id));
  // Every refused report may declare photos, so the limit on one report bounds nothing.
  const room = limits.photosPerOrder - known.filter(({ by_user }) => by_user === user.id).length;
  const rows = unknown
    .slice(0, Math.max(room, 0))
    .map((photo) => newPhoto(write, order, photo, byOffice));
  const inserting = db
    .insertInto('photos')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll();
  const owned = [...known, ...(rows.length > 0 ? await inserting.execute() : [])];

  const photos: Row<'photos'>[] = [];
  for (const { id, gone } of declared) {
    const photo = owned.find((each) => each.id === id);
    const isGivenUp = gone && (await giveUpPhoto(write, order.id, id, 'gone'));
    if (photo) photos.push(isGivenUp ? { ...photo, missing: 'gone' } : photo);
  }
  const cause = rows.length < unknown.length ? tooManyOnOrder : photoOfAnotherOrder;
  return {
    photos,
    knownIds: photos.filter(({ id }) => known.some((each) => each.id === id)).map(({ id }) => id),
    error: photos.length < declared.length ? cause : undefined,
  };
}

/** Stops waiting for the caller's own photo. False if nobody was waiting for it. */
export async function giveUpPhoto(
  { db, user }: Write,
  orderId: string,
  id: string,
  missing: NonNullable<Row<'photos'>['missing']>,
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
