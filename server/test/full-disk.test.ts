import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import type { Reply } from './support/client';
import { uniqueJpeg } from './support/photos';
import { runCommand, startAfter } from './support/process';
import { eventually, runningYard } from './support/running-yard';
import { scratchFolder } from './support/scratch-install';
import { expectRefusal } from './support/yard';

// A limit on the size of the server's files stands in for the disk.
const withRoomFor = (blocks: number, logFile?: string) =>
  startAfter(`ulimit -S -f ${blocks}${logFile ? `; exec 2>'${logFile}'` : ''}`);

const hasPrlimit = spawnSync('prlimit', ['--version']).status === 0;

const expectDiskFull = (reply: Reply) =>
  expectRefusal(reply, 'server_error', { message: expect.stringContaining('disk is full') });

async function yardThatIsDueToBeSeen() {
  const yard = await runningYard({ DATA_DIR: await scratchFolder() });
  const photo = (await yard.driver.upload(yard.job.id, randomUUID(), await uniqueJpeg())).body;
  const markAsLongUnseen = () => yard.sql('update users set last_seen_at = null');

  async function expectReadsOnly(): Promise<void> {
    const { admin, driver, job, company, post, health } = yard;
    expect((await post('/auth/refresh', driver.session)).status).toBe(200);
    expect((await driver.get('/workday')).jobs).toMatchObject([{ id: job.id }]);
    expect((await admin.call('GET', `/planning?date=${job.date}`)).status).toBe(200);
    expect((await admin.call('GET', photo.thumbnail_url)).status).toBe(200);
    expectDiskFull(
      await driver.call('POST', `/orders/${job.id}/complete`, company.completionOf(job)),
    );
    const large = Buffer.concat([await uniqueJpeg()], 8_000_000);
    expectDiskFull(await driver.upload(job.id, randomUUID(), large));
    expect(await health()).toMatchObject({
      status: 503,
      body: { problems: { disk: expect.stringContaining('disk is full') } },
    });
    expect(await yard.photoFiles()).toHaveLength(1);
  }
  return { ...yard, markAsLongUnseen, expectReadsOnly };
}

test('when the disk fills, the plan can still be read, and writes say what is wrong', async () => {
  const yard = await yardThatIsDueToBeSeen();
  await yard.restart(withRoomFor(2000));
  expect((await yard.health()).status).toBe(200);
  let reply: Reply;
  do reply = await yard.admin.call('POST', '/orders', {});
  while (reply.status === 201);
  expectDiskFull(reply);
  await yard.markAsLongUnseen();
  await yard.expectReadsOnly();
});

test('the server starts on a disk with no room at all, not even for its log', async () => {
  const yard = await yardThatIsDueToBeSeen();
  await yard.markAsLongUnseen();
  await yard.sql(`insert into setup_links values ('to be tidied away', '2000-01-01')`);
  await yard.restart(withRoomFor(0, join(await scratchFolder(), 'log')));
  await yard.expectReadsOnly();
  expect((await yard.admin.get('/health?checks=false')).service).toBe('container-dispatch');
});

test.runIf(hasPrlimit)(
  'once there is room again, writes and backups work with no restart',
  async () => {
    const { restart, process, health, admin, settings } = await yardThatIsDueToBeSeen();
    await restart(withRoomFor(0));
    expectDiskFull(await admin.call('POST', '/orders', {}));
    spawnSync('prlimit', ['--pid', `${process().pid}`, '--fsize=unlimited']);
    expect((await runCommand(['backup', await scratchFolder()], settings)).code).toBe(0);
    await eventually(async () => expect((await health()).status).toBe(200));
    expect((await admin.post('/orders', {})).number).toBe(2);
  },
);
