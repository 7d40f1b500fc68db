import { DAY, isoTime, type DiscardRequest } from '@dispatch/domain';
import { findRecord } from '../../services/records';
import { notFound, Refusal } from '../../services/refusal';
import { inWrite, scopeOf, type Scope, type Write } from '../../services/scope';
import type { Services } from '../../services/services';
import { requireOwnWork, type OrderRow } from '../orders/order-views';
import { giveUpPhoto, photosOfReports } from '../photos/photos';
import type { Outcome } from './actions';
import { lowerFlag, raiseFlag } from './attention';
import { readReport, type LoggedReport } from './report-log';

/** The reports that show a photo and are not superseded, newest first. */
async function reportsShowing(scope: Scope, photoId: string): Promise<LoggedReport[]> {
  const links = await scope.db
    .selectFrom('report_photos')
    .innerJoin('reports', 'reports.id', 'report_photos.report_id')
    .select('report_id')
    .where('photo_id', '=', photoId)
    .where('state', '<>', 'superseded')
    .orderBy('arrival', 'desc')
    .execute();
  const reports: LoggedReport[] = [];
  for (const { report_id } of links) reports.push(await readReport(scope, report_id));
  return reports;
}

async function flagMissingPhoto(write: Write, photoId: string): Promise<void> {
  const [report] = await reportsShowing(write, photoId);
  if (report) await raiseFlag(write, report, { reason: 'photo_missing' });
}

/** For a photo that had been given up, and has come after all. */
export async function noteLatePhoto(write: Write, photoId: string): Promise<void> {
  for (const report of await reportsShowing(write, photoId)) {
    const photos = await photosOfReports(write, [report.id]);
    if (!photos.some(({ missing }) => missing)) await lowerFlag(write, report, 'photo_missing');
  }
}

/** A photo that has arrived, or was never declared, needs no discarding. */
export async function discardPhoto(
  write: Write,
  order: OrderRow,
  { photo_id, why }: DiscardRequest,
): Promise<Outcome> {
  if (await giveUpPhoto(write, order.id, photo_id, why)) await flagMissingPhoto(write, photo_id);
  else await requireOwnWork(write, order.id);
  return {};
}

/** Flags the reports, in every company, that have waited a day for a photo. It may still come. */
export async function flagOverduePhotos(services: Services): Promise<void> {
  const { db, clock } = services;
  const declaredBefore = isoTime(clock() - DAY);
  const overdue = await db
    .selectFrom('photos')
    .select(['id', 'order_id', 'by_user'])
    .where('storage_path', 'is', null)
    .where('missing', 'is', null)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('report_photos')
          .innerJoin('reports', 'reports.id', 'report_photos.report_id')
          .select('reports.id')
          .whereRef('photo_id', '=', 'photos.id')
          .where('received_at', '<=', declaredBefore),
      ),
    )
    .execute();
  for (const { id, order_id, by_user } of overdue) {
    await inWrite(await scopeOf(services, by_user), async (write) => {
      if (await giveUpPhoto(write, order_id, id, 'overdue')) await flagMissingPhoto(write, id);
    });
  }
}

/** A driver's photo is evidence, and stays. So does the last photo of a completion. */
export async function removeOfficePhoto(scope: Scope, id: string): Promise<void> {
  const { storage_path } = await inWrite(scope, async (write) => {
    const { db } = write;
    const photo = await db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
    if (!photo || !(await findRecord(write, 'orders', photo.order_id))) throw notFound('photo');
    if (!photo.by_office) throw new Refusal('forbidden', "A driver's photo can't be removed");
    const reports = await reportsShowing(write, id);
    if (reports.some(({ state, photo_ids }) => state === 'standing' && photo_ids.length === 1)) {
      const message = 'A completed job needs a photo. Add another under Correct first.';
      throw new Refusal('invalid', message);
    }
    await db.deleteFrom('report_photos').where('photo_id', '=', id).execute();
    await db.deleteFrom('photos').where('id', '=', id).execute();
    return photo;
  });
  if (storage_path) await scope.photoFiles.remove(storage_path);
}
