import sharp from 'sharp';
import { button } from './support/controls';
import {
  arrivalOf,
  completeJob,
  fillInJob,
  goOfflineWith,
  jobCard,
  pickFiles,
  plainJpeg,
  test,
} from './support/driver';
import { expect } from './support/fixtures';

const takenAt = async (tags: Record<string, string>) =>
  sharp(await plainJpeg())
    .withExif({ IFD2: tags })
    .toBuffer();

test('a photo says where it came from, and one from the gallery when it was taken', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  const DateTimeOriginal = '2015:04:10 20:12:23';
  await fillInJob(cab, job);
  await pickFiles(cab, 'Gallery', [
    await takenAt({ DateTimeOriginal }),
    await takenAt({ DateTimeOriginal, OffsetTimeOriginal: '-05:00' }),
  ]);
  await expect(button(cab, 'Open photo 3')).toBeVisible();
  await pickFiles(cab, 'Camera', [await takenAt({ DateTimeOriginal })]);
  await expect(button(cab, 'Open photo 4')).toBeVisible();
  await button(cab, 'Complete').click();

  expect((await arrivalOf(company, job)).photos).toMatchObject([
    { source: 'gallery', file_taken_at: null },
    { source: 'gallery', file_taken_at: '2015-04-10T18:12:23.000Z' },
    { source: 'gallery', file_taken_at: '2015-04-11T01:12:23.000Z' },
    { source: 'camera', file_taken_at: null },
  ]);
});

/** Rewrites every stored photo as 0.1.0 kept it, and says what each was. Runs in the page. */
function storeAsBlobs(): Promise<string[]> {
  return new Promise((resolve) => {
    const opening = indexedDB.open('container-dispatch-photos');
    opening.onsuccess = () => {
      const found: string[] = [];
      const transaction = opening.result.transaction('photos', 'readwrite');
      const walk = transaction.objectStore('photos').openCursor();
      walk.onsuccess = () => {
        const cursor = walk.result;
        if (!cursor) return;
        found.push(cursor.value.constructor.name);
        cursor.update(new Blob([cursor.value], { type: 'image/jpeg' }));
        cursor.continue();
      };
      transaction.oncomplete = () => resolve(found);
    };
  });
}

test('photos are stored as bytes, and one that 0.1.0 stored as a Blob still goes', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  await completeJob(cab, job);
  expect(await cab.evaluate(storeAsBlobs)).toEqual(['ArrayBuffer']);

  await cab.reload();
  await expect(jobCard(cab, job)).toContainText('pending sync');
  await cab.context().setOffline(false);
  expect((await arrivalOf(company, job)).photos).toMatchObject([{ uploaded: true }]);
});
