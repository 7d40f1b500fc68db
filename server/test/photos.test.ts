import { HOUR, limits, MINUTE, type Order } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { succeeded, uploadCall } from './support/client';
import { noisyJpeg, uniqueJpeg } from './support/photos';
import { expectInvalid, expectRefusal, MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest({ log: () => undefined });

let job: Order;
beforeEach(async () => {
  job = await yard.company.addJob(yard.driver, { type: 'exchange' });
});

const upload = async (id: string = randomUUID(), bytes?: Buffer) =>
  yard.driver.upload(job.id, id, bytes ?? (await uniqueJpeg()));
const open = (url: string) => yard.server.send({ method: 'GET', url });
const fileCount = async () =>
  (await readdir(yard.server.photoFolder, { recursive: true })).filter((name) => name.includes('.'))
    .length;
const declare = (order: Order, ...ids: string[]) =>
  yard.driver.call(
    'POST',
    `/orders/${order.id}/complete`,
    yard.company.completionOf(order, { photos: ids.map((id) => ({ id, taken_at: MORNING })) }),
  );

describe('a declared photo', () => {
  test('is awaited until its bytes arrive, and is then served byte for byte', async () => {
    const [first, second, bytes] = [randomUUID(), randomUUID(), await noisyJpeg(800, 600)];
    await declare(job, first, second);
    await upload(second, bytes);
    const { photos } = await yard.company.readOrder(job);
    expect(photos).toMatchObject([
      { id: first, uploaded: false, url: null },
      { id: second, uploaded: true },
    ]);
    const served = await open(photos[1]!.url!);
    expect(served.headers['content-type']).toBe('image/jpeg');
    expect(served.bytes.equals(bytes)).toBe(true);
  });

  test('documents both containers of an exchange', async () => {
    const id = randomUUID();
    const { order } = (await declare(job, id)).body;
    for (const container of [order.placed_container_id, order.collected_container_id]) {
      expect((await yard.admin.get(`/containers/${container}/timeline`)).items).toMatchObject([
        { photos: [{ id }] },
      ]);
    }
  });

  test('keeps its first bytes when uploads repeat or overlap', async () => {
    const [id, before] = [randomUUID(), await fileCount()];
    await declare(job, id);
    const overlapping = await Promise.all([upload(id), upload(id), upload(id)]);
    const first = await open(overlapping[0].body.url);
    const later = await upload(id);
    for (const { body } of overlapping) expect(body).toEqual(later.body);
    expect((await open(later.body.url)).bytes).toEqual(first.bytes);
    expect(await fileCount()).toBe(before + 1);
  });

  test('belongs to one order and one sender', async () => {
    const id = randomUUID();
    await declare(job, id);
    const other = await yard.company.addJob(yard.driver);
    expectInvalid(await declare(other, id), 'photos');
    expectInvalid(await yard.driver.upload(other.id, id, await uniqueJpeg()), 'id');
    expectInvalid(await yard.admin.upload(job.id, id, await uniqueJpeg()), 'id');
    expect((await yard.company.readOrder(other)).photos).toEqual([]);
  });

  test('may be declared again after a reopening, beside nine new ones', async () => {
    const fresh = (count: number) => Array.from({ length: count }, () => randomUUID());
    const kept = (await upload()).body.id;
    await declare(job, kept, ...fresh(9));
    const reopened = await yard.company.editOrder(job, {
      status: 'scheduled',
      driver_id: yard.driver.id,
    });
    expect((await declare(reopened, kept, ...fresh(9))).status).toBe(200);
    const { photos } = await yard.company.readOrder(job);
    expect(photos).toHaveLength(19);
    expect(photos[0]).toMatchObject({ id: kept, uploaded: true });
  });

  test('is not acknowledged when the disk fails, and can be sent again', async () => {
    const id = randomUUID();
    await declare(job, id);
    vi.spyOn(yard.server.services.photoFiles, 'store').mockRejectedValueOnce(new Error('ENOSPC'));
    expectRefusal(await upload(id), 'server_error');
    expect((await yard.company.readOrder(job)).photos).toMatchObject([{ uploaded: false }]);
    expect((await upload(id)).body.uploaded).toBe(true);
  });
});

describe('an undeclared photo', () => {
  test("is taken from the order's driver, up to one report's worth", async () => {
    for (let count = 0; count < limits.photosPerReport; count++) succeeded(await upload());
    const before = await fileCount();
    expectInvalid(await upload(), 'file');
    expect(await fileCount()).toBe(before);
  });

  test('is taken from the office, but not from a driver who lost the order', async () => {
    await yard.company.editOrder(job, { driver_id: null });
    expectRefusal(await upload(), 'reassigned');
    const { body } = await yard.admin.upload(job.id, randomUUID(), await uniqueJpeg());
    expect(body).toMatchObject({ uploaded: true, by_user: yard.admin.id });
  });
});

describe('the file', () => {
  test.each(['jpeg', 'png', 'webp'] as const)(
    'may be a whole %s, and not a cut one',
    async (format) => {
      const whole = await sharp(await noisyJpeg(640, 480))
        .toFormat(format)
        .toBuffer();
      for (const share of [0.01, 0.5, 0.99]) {
        expectInvalid(await upload(undefined, whole.subarray(0, whole.length * share)), 'file');
      }
      const { body } = await upload(undefined, whole);
      expect((await open(body.url)).headers['content-type']).toBe(`image/${format}`);
    },
  );

  test.each([
    ['empty', ''],
    ['a page', '<html>Sign in to the hotspot</html>'],
    ['a drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ])('is refused when it is %s', async (_, content) => {
    expectRefusal(await upload(undefined, Buffer.from(content)), 'invalid', {
      message: expect.stringMatching(/JPEG.*HEIC/),
    });
  });

  test('is refused past the limits on bytes and pixels', async () => {
    const jpeg = await uniqueJpeg();
    const padded = (size: number) => Buffer.concat([jpeg], size);
    expect((await upload(undefined, padded(limits.photoBytes))).status).toBe(200);
    for (const size of [limits.photoBytes + 1, limits.photoBytes * 2]) {
      expectRefusal(await upload(undefined, padded(size)), 'too_large', {
        message: expect.stringContaining('10 MB'),
      });
    }
    const vast = await sharp({
      create: { width: 8000, height: 7000, channels: 3, background: 'red' },
    })
      .jpeg()
      .toBuffer();
    expectRefusal(await upload(undefined, vast), 'too_large', {
      message: expect.stringContaining('megapixels'),
    });
  });

  test('comes in a whole form, with its id and time', async () => {
    const fields = { id: randomUUID(), taken_at: MORNING };
    const whole = uploadCall(job.id, fields, await uniqueJpeg());
    expectInvalid(
      await yard.driver.send(uploadCall(job.id, {}, await uniqueJpeg())),
      'id',
      'taken_at',
    );
    expectInvalid(await yard.driver.send(uploadCall(job.id, fields)), 'file');
    expectRefusal(await yard.driver.call('POST', whole.url, fields), 'malformed');
    expectRefusal(
      await yard.driver.send({ ...whole, payload: (whole.payload as Buffer).subarray(0, -60) }),
      'malformed',
    );
  });
});

describe('a link', () => {
  const currentLink = async () => (await yard.company.readOrder(job)).photos[0]!.url!;

  test('stays the same for a while, expires, and is renewed by reading the order', async () => {
    yard.server.clock.advance(MINUTE);
    const { url } = (await upload()).body;
    yard.server.clock.advance(5 * MINUTE);
    expect(await currentLink()).toBe(url);
    expect((await open(url)).headers['cache-control']).toMatch(/^private, max-age=\d+/);
    yard.server.clock.advance(2 * HOUR);
    expectRefusal(await open(url), 'expired');
    expect((await open(await currentLink())).status).toBe(200);
  });

  test('opens only its own photo, until its own time', async () => {
    const [{ id, url }, other] = [(await upload()).body, (await upload()).body];
    for (const altered of [
      url.replace(id, other.id),
      url.replace('expires=1', 'expires=2'),
      `${url}x`,
      `/photos/${id}`,
    ]) {
      expectRefusal(await open(altered), 'forbidden');
    }
  });

  test('to a thumbnail gives a small, upright JPEG', async () => {
    const sideways = await sharp(await noisyJpeg(1600, 1200))
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { thumbnail_url } = (await upload(undefined, sideways)).body;
    for (const { bytes } of await Promise.all([open(thumbnail_url), open(thumbnail_url)])) {
      expect(await sharp(bytes).metadata()).toMatchObject({
        format: 'jpeg',
        width: 300,
        height: 400,
      });
    }
  });
});
