import type { OrderDetail } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Client, succeeded } from './support/client';
import { newCompany, uniqueJpeg } from './support/company';
import { runCommand } from './support/process';
import { scratchFolder, serveForTest } from './support/scratch-install';

async function busyInstall(folder?: string) {
  const DATA_DIR = folder ?? (await scratchFolder());
  const company = await newCompany(await serveForTest({ DATA_DIR }));
  const driver = await company.addDriver();
  const photos = new Map<string, Buffer>();
  async function completeJob(): Promise<OrderDetail> {
    const job = await company.addJob(driver);
    const completion = company.completionOf(job);
    const [id, bytes] = [completion.photos[0]!.id, await uniqueJpeg()];
    photos.set(id, bytes);
    await driver.post(`/orders/${job.id}/complete`, completion);
    succeeded(await driver.upload(job.id, id, bytes));
    return company.readOrder(job);
  }
  return { DATA_DIR, company, photos, completeJob };
}

const withoutLinks = (order: OrderDetail) => ({
  ...order,
  photos: order.photos.map(({ url, thumbnail_url, ...photo }) => photo),
});

test('a backup of a running install restores every record and photo', async () => {
  const { DATA_DIR, company, photos, completeJob } = await busyInstall();
  const before = [await completeJob(), await completeJob()];
  const [backup, restored] = [join(await scratchFolder(), 'monday'), await scratchFolder()];

  let finished = false;
  const backingUp = runCommand(['backup', backup], { DATA_DIR }).finally(() => (finished = true));
  while (!finished) await completeJob();
  expect(await backingUp).toMatchObject({ code: 0, stderr: '' });
  expect(await runCommand(['restore', backup], { DATA_DIR: restored })).toMatchObject({
    code: 0,
    stderr: '',
  });

  const admin = new Client(await serveForTest({ DATA_DIR: restored }), company.admin.session);
  for (const order of before)
    expect(withoutLinks(await admin.get(`/orders/${order.id}`))).toEqual(withoutLinks(order));
  for (const { id } of (await admin.get('/orders?limit=200')).items) {
    for (const photo of (await admin.get<OrderDetail>(`/orders/${id}`)).photos) {
      if (photo.url)
        expect((await admin.call('GET', photo.url)).bytes).toEqual(photos.get(photo.id));
    }
  }
});

test('neither command overwrites a database, or pretends that there was one', async () => {
  const [DATA_DIR, backup, empty] = [
    await scratchFolder(),
    await scratchFolder(),
    await scratchFolder(),
  ];
  await runCommand(['setup-link'], { DATA_DIR });
  expect((await runCommand(['backup', backup], { DATA_DIR })).code).toBe(0);
  for (const [args, settings, message] of [
    [['backup', backup], { DATA_DIR }, 'already holds'],
    [['restore', backup], { DATA_DIR }, 'already holds'],
    [['restore', empty], { DATA_DIR }, 'no database'],
    [['backup', empty], { DATA_DIR, DATABASE_URL: 'postgres://localhost/unused' }, 'pg_dump'],
  ] as const) {
    expect(await runCommand([...args], settings)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(message),
    });
  }
});

test('a missing photo file is reported, and all else is still copied', async () => {
  const { DATA_DIR, completeJob } = await busyInstall();
  await completeJob();
  await rm(join(DATA_DIR, 'photos'), { recursive: true });
  const backup = await scratchFolder();
  expect(await runCommand(['backup', backup], { DATA_DIR })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('.jpeg'),
  });
  expect(await readdir(backup)).toContain('dispatch.sqlite');
});

test('a nightly backup copies only new photos, and restores by itself', async () => {
  const parent = await scratchFolder();
  const [DATA_DIR, monday, tuesday, restored] = ['data', 'monday', 'tuesday', 'restored'].map(
    (name) => join(parent, name),
  );
  const { company, photos, completeJob } = await busyInstall(DATA_DIR);
  const backUp = async (to: string) => (await runCommand(['backup', to], { DATA_DIR })).stdout;
  const linkCounts = async (folder: string) => {
    const names = (await readdir(folder, { recursive: true })).filter((n) => n.endsWith('.jpeg'));
    const stats = await Promise.all(names.map((name) => stat(join(folder, name))));
    return stats.map(({ nlink }) => nlink).sort();
  };

  const orders = [await completeJob(), await completeJob()];
  expect(await backUp(monday)).toContain('2 photos (2 new)');
  orders.push(await completeJob());
  expect(await backUp(tuesday)).toContain('3 photos (1 new)');
  expect(await linkCounts(tuesday)).toEqual([1, 2, 2]);
  expect(await linkCounts(DATA_DIR)).toEqual([1, 1, 1]);

  await rm(monday, { recursive: true });
  expect((await runCommand(['restore', tuesday], { DATA_DIR: restored })).code).toBe(0);
  expect(await linkCounts(restored)).toEqual([1, 1, 1]);
  const admin = new Client(await serveForTest({ DATA_DIR: restored }), company.admin.session);
  for (const { id, url } of orders.map((order) => order.photos[0]!)) {
    expect((await admin.call('GET', url!)).bytes).toEqual(photos.get(id));
  }
  succeeded(await admin.upload(orders[0]!.id, randomUUID(), await uniqueJpeg()));
});
