import { limits, messages, type Photo, type PhotoReference } from '@dispatch/domain';
import type { Row } from '../../db/schema';
import { checkWholeImage } from '../../services/images';
import { requireRecord } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import { inWrite, type Scope, type Write } from '../../services/scope';
import { holdStamp } from '../../services/stamps';
import { reassigned, requireAssignment, type OrderRow } from '../orders/order-views';
import { photoOfAnotherOrder, toPhoto } from './photos';

export interface Upload extends PhotoReference {
  bytes: Buffer;
}

/** An order that the caller may upload to, and the earliest that they can have photographed it. */
export interface UploadTarget {
  order: OrderRow;
  since: number;
}

export async function requireUploadTarget(scope: Scope, orderId: string): Promise<UploadTarget> {
  const order = await requireRecord(scope, 'orders', orderId);
  const since = scope.user.role === 'driver' ? await requireAssignment(scope, orderId) : 0;
  return { order, since };
}

/** The bytes are on disk before any row says so, and the first bytes to arrive are the photo. */
export async function receivePhoto(
  scope: Scope,
  target: UploadTarget,
  upload: Upload,
): Promise<Photo> {
  const known = await findOwnPhoto(scope, target.order, upload.id);
  if (known?.storage_path) return toPhoto(scope, known);

  const { photoFiles } = scope;
  const format = await checkWholeImage(upload.bytes);
  const stored = await photoFiles.store(upload.bytes, format, scope.now);
  const photo = await inWrite(scope, (write) => recordUpload(write, target, upload, stored)).catch(
    async (error: unknown) => {
      // After any other error the commit may have happened, and then the file is needed.
      if (error instanceof Refusal) await photoFiles.remove(stored);
      throw error;
    },
  );
  if (photo.storage_path !== stored) await photoFiles.remove(stored);
  return toPhoto(scope, photo);
}

async function recordUpload(
  write: Write,
  target: UploadTarget,
  { id, taken_at }: Upload,
  storage_path: string,
): Promise<Row<'photos'>> {
  const { db, user, now } = write;
  const known = await findOwnPhoto(write, target.order, id);
  if (known?.storage_path) return known;
  if (known) {
    await db.updateTable('photos').set({ storage_path }).where('id', '=', id).execute();
    return { ...known, storage_path };
  }

  const order = await requireRecord(write, 'orders', target.order.id);
  if (user.role === 'driver') await allowUndeclaredPhoto(write, order);
  return db
    .insertInto('photos')
    .values({
      id,
      order_id: order.id,
      work_version: order.work_version,
      taken_at: holdStamp(taken_at, target.since, now).at,
      by_user: user.id,
      storage_path,
    })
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
