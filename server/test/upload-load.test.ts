import { SECOND } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { heavyImages } from './support/heavy-images';
import { openUpload } from './support/open-upload';
import { noisyJpeg, uniqueJpeg } from './support/photos';
import { memoryOf, startAfter } from './support/process';
import { eventually, runningYard } from './support/running-yard';
import { expectInvalid, expectRefusal } from './support/yard';

const MEGABYTE = 1e6;
const onLinux = process.platform === 'linux';
const patient = { timeout: 300_000 };

describe.runIf(onLinux)('with a cap on memory', patient, () => {
  async function cappedYard(spareMegabytes: number) {
    const yard = await runningYard();
    const upload = (bytes: Buffer) => yard.driver.upload(yard.job.id, randomUUID(), bytes);
    await upload(await uniqueJpeg());
    const cap = (await memoryOf(yard.process().pid, 'VmData')) + spareMegabytes * MEGABYTE;
    await yard.restart(startAfter(`ulimit -d ${Math.round(cap / 1024)}`));
    return { ...yard, upload };
  }

  test('heavy photos and their thumbnails take turns, and hold up no ordinary one', async () => {
    const { upload, driver } = await cappedYard(550);
    const heavy = await heavyImages['progressive JPEG']();
    let waiting = 6;
    const uploads = Array.from({ length: waiting }, () => upload(heavy).finally(() => waiting--));
    await Promise.race(uploads);
    expect((await upload(await uniqueJpeg())).status).toBe(200);
    expect(waiting).toBeGreaterThan(0);

    const thumbnails = await Promise.all(
      (await Promise.all(uploads)).map(({ body }) => driver.call('GET', body.thumbnail_url)),
    );
    expect(thumbnails.map(({ status }) => status)).toEqual(uploads.map(() => 200));
  });

  test('a photo that there is no memory for is to be sent again, and not called damaged', async () => {
    const { upload } = await cappedYard(200);
    expectRefusal(await upload(await heavyImages['progressive JPEG']()), 'server_error');
    expect((await upload(await uniqueJpeg())).status).toBe(200);
  });

  test('a vast interlaced PNG is checked and shown without being held whole', async () => {
    const { upload, driver } = await cappedYard(300);
    const png = await heavyImages['interlaced 16-bit PNG']();
    expectInvalid(await upload(png.subarray(0, png.length * 0.99)), 'file');
    const { bytes } = await driver.call('GET', (await upload(png)).body.thumbnail_url);
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 400, height: 300 });
  });
});

test('an image too wide to be a photo is refused before it is decoded', async () => {
  const { driver, job } = await runningYard();
  const ribbon = sharp({ create: { width: 100_000, height: 10, channels: 3, background: 'red' } });
  expectRefusal(
    await driver.upload(job.id, randomUUID(), await ribbon.png().toBuffer()),
    'too_large',
  );
});

test(
  'stalled uploads are closed and leave nothing, while a slow one finishes',
  patient,
  async () => {
    const { process, driver, job, photoFiles } = await runningYard();
    const photo = await noisyJpeg(800, 600);
    const open = () => openUpload(process().url, driver, job.id, photo);
    const slow = open();
    await slow.sendUpTo(0.005);
    const stalled = Array.from({ length: 40 }, open);
    await Promise.all(stalled.map(({ sendUpTo }) => sendUpTo(0.9)));
    await eventually(async () => expect(await photoFiles()).toHaveLength(41));

    let endings: unknown[] | undefined;
    void Promise.all(stalled.map(({ ended }) => ended)).then((all) => (endings = all));
    for (let share = 0.01; !endings && share < 1; share += 0.005) {
      await slow.sendUpTo(share);
      await sleep(SECOND);
    }
    expect(endings).toEqual(stalled.map(() => 'closed'));
    await slow.sendUpTo(1);
    expect(await slow.ended).toBe(200);
    await eventually(async () => expect(await photoFiles()).toHaveLength(1));
  },
);
