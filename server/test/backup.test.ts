import type { OrderDetail } from '@dispatch/domain';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Client, succeeded } from './support/client';
import { newCompany, uniqueJpeg } from './support/company';
import { runCommand } from './support/process';
import { scratchFolder, serveForTest } from './support/scratch-install';

async function busyInstall() {
  const DATA_DIR = await scratchFolder();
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
