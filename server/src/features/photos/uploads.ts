import { limits, messages, type Photo, type PhotoReference } from '@dispatch/domain';
import type { Row } from '../../db/schema';
import { checkWholeImage } from '../../services/images';
import { requireRecord } from '../../services/records';
import { invalid } from '../../services/refusal';
import { inWrite, type Scope, type Write } from '../../services/scope';
import { holdStamp } from '../../services/stamps';
import { reassigned, requireOwnWork, type OrderRow } from '../orders/order-views';
import { noteLatePhoto } from '../reports/report-photos';
import { newPhoto, photoOfAnotherOrder, tooManyOnOrder, toPhoto } from './photos';

/** An order that the caller may upload to, and the earliest that they can have photographed it. */
export interface UploadTarget {
  order: OrderRow;
  since: number;
}

export async function requireUploadTarget(scope: Scope, orderId: string): Promise<UploadTarget> {
  const order = await requireRecord(scope, 'orders', orderId);
  const since = scope.user.role === 'driver' ? await requireOwnWork(scope, orderId) : 0;
  return { order, since };
}

/**
 * The bytes are on disk before any row says so. The first bytes to arrive are the photo, and only
 * if their file is lost do later ones take their place.
 */
export async function receivePhoto(
  scope: Scope,
  target: UploadTarget,
  reference: PhotoReference,
  file: string,
): Promise<Photo> {
  const known = await findOwnPhoto(scope, target.order, reference.id);
  if (known && hasFile(scope, known)) return toPhoto(scope, known);

  const { photoFiles } = scope;
  const stored = await photoFiles.store(file, await checkWholeImage(file), scope.now);
  let recorded: Row<'photos'> | undefined;
  try {
    const photo = await inWrite(
      scope,
      async (write) => (recorded = await recordUpload(write, target, reference, stored)),
    );
    await photoFiles.confirm(stored);
    return toPhoto(scope, photo);
  } finally {
    // A commit that failed may have happened all the same, so its file is left for housekeeping.
    if (recorded?.storage_path !== stored) await photoFiles.remove(stored);
  }
}

function hasFile({ photoFiles }: Scope, { storage_path }: Row<'photos'>): boolean {
  return storage_path !== null && photoFiles.holds(storage_path);
}

async function recordUpload(
  write: Write,
  target: UploadTarget,
  reference: PhotoReference,
  storage_path: string,
): Promise<Row<'photos'>> {
  const { db, user, now } = write;
  const { id } = reference;
  const known = await findOwnPhoto(write, target.order, id);
  if (known && hasFile(write, known)) return known;
  if (!known?.storage_path) await requireRoom(write, target.order);
  if (known) {
    await db.updateTable('photos').set({ storage_path }).where('id', '=', id).execute();
    if (known.missing) await noteLatePhoto(write, id);
    return { ...known, storage_path };
  }

  const order = await requireRecord(write, 'orders', target.order.id);
  if (user.role === 'driver') await allowUndeclaredPhoto(write, order);
  const taken_at = holdStamp(reference.taken_at, target.since, now).at;
  return db
    .insertInto('photos')
    .values({ ...newPhoto(write, order, { ...reference, taken_at }), storage_path })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A declared photo is accepted from whoever declared it, whatever has become of the order since. */
async function findOwnPhoto(
  { db, user }: Scope,
  order: OrderRow,
  id: string,
): Promise<Row<'photos'> | undefined> {
  const photo = await db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
  if (photo && photo.order_id !== order.id) throw invalid({ id: photoOfAnotherOrder });
  if (photo && photo.by_user !== user.id) throw invalid({ id: 'Someone else took this photo' });
  return photo;
}

/** Every refused report may declare photos, so the limit on one report bounds nothing. */
async function requireRoom({ db, user }: Write, order: OrderRow): Promise<void> {
  const stored = await db
    .selectFrom('photos')
    .select('id')
    .where('order_id', '=', order.id)
    .where('by_user', '=', user.id)
    .where('storage_path', 'is not', null)
    .execute();
  if (stored.length >= limits.photosPerOrder) throw invalid({ file: tooManyOnOrder });
}

/** The order's driver may send one report's worth of photos ahead of the report. */
async function allowUndeclaredPhoto({ db, user }: Write, order: OrderRow): Promise<void> {
  if (order.driver_id !== user.id) throw reassigned();
  const undeclared = await db
    .selectFrom('photos')
    .leftJoin('report_photos', 'report_photos.photo_id', 'photos.id')
    .select('photos.id')
    .where('order_id', '=', order.id)
    .where('work_version', '=', order.work_version)
    .where('by_user', '=', user.id)
    .where('report_id', 'is', null)
    .execute();
  if (undeclared.length >= limits.photosPerReport) throw invalid({ file: messages.tooManyPhotos });
}
