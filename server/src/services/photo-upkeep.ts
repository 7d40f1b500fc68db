import { HOUR } from '@dispatch/domain';
import type { FastifyBaseLogger } from 'fastify';
import { rm } from 'node:fs/promises';
import type { Db } from '../db/schema';
import { unlessOutage } from './outages';
import type { PhotoFiles } from './photo-files';
import { exists } from './records';
import { addSecret, findSecret } from './secrets';

/** The database remembers under this name that it has had a photo folder. */
const HAS_FOLDER = 'photo-folder';

/** Far longer than any process takes from an upload's last byte to its row. */
const ABANDONED_AFTER = HOUR;

/** Marks the folder of a new install, or one that holds this database's photos. No other. */
export async function adoptPhotoFolder(
  db: Db,
  photoFiles: PhotoFiles,
  log: FastifyBaseLogger,
): Promise<void> {
  const hadFolder = (await findSecret(db, HAS_FOLDER)) !== undefined;
  if (!photoFiles.isMarked()) {
    const latest = await db
      .selectFrom('photos')
      .select('storage_path')
      .where('storage_path', 'is not', null)
      .$narrowType<{ storage_path: string }>()
      .orderBy('arrival', 'desc')
      .limit(20)
      .execute();
    const isNew = !hadFolder && latest.length === 0;
    if (isNew || latest.some(({ storage_path }) => photoFiles.holds(storage_path))) {
      await unlessOutage(photoFiles.mark());
    }
  }
  if (!photoFiles.isMarked()) {
    log.error(
      `No photos are accepted, as ${photoFiles.marker} is missing. Mount the photos' volume or, if it is lost for good, create that file.`,
    );
  } else if (!hadFolder) await unlessOutage(addSecret(db, HAS_FOLDER));
}

/**
 * Deletes what failed uploads left behind. A file that was ever acknowledged stays, even if no row
 * names it: the database may be an older backup, or the wrong one.
 */
export async function clearOrphans(db: Db, photoFiles: PhotoFiles): Promise<void> {
  for (const { file, storagePath } of await photoFiles.leftovers(Date.now() - ABANDONED_AFTER)) {
    if (storagePath) {
      const rows = db.selectFrom('photos').select('id').where('storage_path', '=', storagePath);
      if (!(await exists(rows))) await photoFiles.remove(storagePath);
    }
    await rm(file, { force: true });
  }
}
