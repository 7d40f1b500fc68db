import { DAY, limits } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { succeeded } from './support/client';
import { uniqueJpeg } from './support/photos';
import { runningYard } from './support/running-yard';
import { expectInvalid, expectRefusal } from './support/yard';

async function yardWithVolume() {
  const yard = await runningYard();
  const { photoFolder, driver, job } = yard;
  const elsewhere = `${photoFolder}.unmounted`;
  return {
    ...yard,
    upload: async (id: string = randomUUID()) => driver.upload(job.id, id, await uniqueJpeg()),
    unmount: () => rename(photoFolder, elsewhere).then(() => mkdir(photoFolder)),
    mount: () => rename(elsewhere, photoFolder),
  };
}

test.each([0, 1])(
  'with %i photos on a volume that is not mounted, uploads are refused',
  async (count) => {
    const { upload, unmount, mount, restart, health, photoFolder, process } =
      await yardWithVolume();
    if (count) succeeded(await upload());
    await unmount();
    const id = randomUUID();
    for (const restarted of [false, true]) {
      if (restarted) await restart();
      const message = expect.stringContaining('photo folder');
      expectRefusal(await upload(id), 'server_error', { message });
      expect(await health()).toMatchObject({
        status: 503,
        body: { problems: { photos: message } },
      });
      expect(await readdir(photoFolder)).toEqual([]);
    }
    expect(process().output()).toContain('photo-folder.txt');
    await mount();
    expect((await upload(id)).body.uploaded).toBe(true);
  },
);

test('a missing file shows as missing, and a second upload restores it', async () => {
  const { driver, job, company, photoFolder, photoFiles } = await yardWithVolume();
  const [id, bytes] = [randomUUID(), await uniqueJpeg()];
  const { url, thumbnail_url } = succeeded(await driver.upload(job.id, id, bytes));
  await rm(join(photoFolder, (await photoFiles())[0]!));

  for (const link of [url, thumbnail_url]) {
    const message = expect.stringContaining('missing');
    expectRefusal(await driver.call('GET', link), 'not_found', { message });
  }
  expect((await company.readOrder(job)).photos).toMatchObject([
    { id, uploaded: false, missing: 'lost', url: null },
  ]);
  expect((await driver.upload(job.id, id, bytes)).body.uploaded).toBe(true);
  expect((await driver.call('GET', url)).bytes).toEqual(bytes);
});

test('a driver who lost an order cannot pile photos on it', async () => {
  const { company, driver, job, upload, photoFiles } = await yardWithVolume();
  await company.editOrder(job, { driver_id: null });
  const statuses: number[] = [];
  while (statuses.length <= limits.photosPerOrder) {
    const taken_at = new Date().toISOString();
    const photos = Array.from({ length: 10 }, () => ({ id: randomUUID(), taken_at }));
    await driver.call('POST', `/orders/${job.id}/complete`, company.completionOf(job, { photos }));
    for (const { id } of photos) statuses.push((await upload(id)).status);
  }
  expect(statuses.filter((status) => status === 200)).toHaveLength(limits.photosPerOrder);
  expect(await photoFiles()).toHaveLength(limits.photosPerOrder);
});

test("the office's photos of one order have the same limit", async () => {
  const { admin, job } = await runningYard();
  const upload = async () => admin.upload(job.id, randomUUID(), await uniqueJpeg());
  for (let count = 0; count < limits.photosPerOrder; count++) succeeded(await upload());
  expectInvalid(await upload(), 'file');
});

test('an upload that the database fails leaves no file', async () => {
  const { upload, sql, photoFiles } = await yardWithVolume();
  await sql('alter table companies rename column revision to broken');
  expectRefusal(await upload(), 'server_error');
  expect(await photoFiles()).toEqual([]);
});

test('what a crash left behind is cleared, and never a file that may be needed', async () => {
  const { upload, sql, photoFiles, photoFolder, restart } = await yardWithVolume();
  await upload();
  const [named] = await photoFiles();
  const unknownToBackup = (await upload()).body.id;
  await sql(`delete from photos where id = '${unknownToBackup}'`);
  const needed = await photoFiles();

  const month = named!.slice(0, 7);
  const leftBehind = [
    'incoming/half-received',
    `incoming/${named!.replace('/', '_')}`,
    `incoming/${month}_never-recorded.jpeg`,
    `${month}/never-recorded.jpeg`,
  ];
  const stillGoingOn = [`${month}/being-recorded.jpeg`, `incoming/${month}_being-recorded.jpeg`];
  for (const name of [...leftBehind, ...stillGoingOn]) await writeFile(join(photoFolder, name), '');
  const yesterday = new Date(Date.now() - DAY);
  for (const name of [...leftBehind, ...needed]) {
    await utimes(join(photoFolder, name), yesterday, yesterday);
  }
  await restart();
  expect(await photoFiles()).toEqual([...needed, ...stillGoingOn].sort());
});
