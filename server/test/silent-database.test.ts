import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Reply } from './support/client';
import { newCompany, uniqueJpeg } from './support/company';
import { postgresUrl } from './support/postgres';
import { relayTo } from './support/relay';
import { eventually, runningYard } from './support/running-yard';
import { scratchInstall } from './support/scratch-install';
import { expectRefusal } from './support/yard';

async function yardBehindRelay() {
  const install = await scratchInstall();
  const relay = await relayTo(install.DATABASE_URL!);
  const yard = await runningYard({ ...install, DATABASE_URL: relay.url });
  const completion = yard.company.completionOf(yard.job);
  const complete = () => yard.driver.call('POST', `/orders/${yard.job.id}/complete`, completion);
  return { ...yard, relay, completion, complete };
}

const expectNoDatabase = (reply: Reply) =>
  expectRefusal(reply, 'server_error', { message: expect.stringContaining('database') });

const unhealthy = { status: 503, body: { problems: { database: expect.any(String) } } };

describe.runIf(postgresUrl)('on PostgreSQL', { timeout: 240_000 }, () => {
  test('a connection that goes silent in mid-write holds up one company, for a while', async () => {
    const { relay, complete, server, company, job, driver, health } = await yardBehindRelay();
    const other = await newCompany(server);
    const silent = relay.silenceAfter(/insert into "reports"/);
    let answered = 0;
    const first = complete().finally(() => answered++);
    await silent;
    const retries = Array.from({ length: 20 }, () => complete().finally(() => answered++));

    expect((await other.admin.post('/orders', {})).number).toBe(1);
    expect((await driver.get('/workday')).jobs).toHaveLength(1);
    await eventually(async () => expect(await health()).toMatchObject(unhealthy));
    expect(answered).toBe(0);
    expectNoDatabase(await first);
    await Promise.all(retries);
    expect((await complete()).status).toBe(200);
    expect((await company.readOrder(job)).reports).toHaveLength(1);
    await eventually(async () => expect((await health()).status).toBe(200));
  });

  test('the server stops in spite of it, and the next one finds the lock freed', async () => {
    const { relay, complete, process, restart } = await yardBehindRelay();
    const silent = relay.silenceAfter(/insert into "reports"/);
    const first = complete().catch(() => 'cut off');
    await silent;
    expect(await process().stop()).toBe(0);
    expect(await first).toBe('cut off');
    await restart();
    await eventually(async () => expect((await complete()).status).toBe(200));
  });

  test('a database that is silent altogether shows in /health, until it is back', async () => {
    const { relay, driver, health } = await yardBehindRelay();
    relay.silenceAll();
    expect(await health()).toMatchObject(unhealthy);
    expectNoDatabase(await driver.call('GET', '/workday'));
    relay.silenceAll(false);
    await eventually(async () => expect((await health()).status).toBe(200));
    await eventually(() => driver.get('/workday'));
  });

  test('a lock that someone else never gives up fails the write, and leaves no file', async () => {
    const { settings, driver, job, photoFiles } = await runningYard();
    const stranger = new pg.Client(settings.DATABASE_URL);
    await stranger.connect();
    onTestFinished(() => stranger.end());
    await stranger.query('begin; update companies set name = name');
    expectNoDatabase(await driver.upload(job.id, randomUUID(), await uniqueJpeg()));
    expect(await photoFiles()).toEqual([]);
  });

  test('a photo keeps its file when only the answer to its commit is lost', async () => {
    const { relay, driver, job, company } = await yardBehindRelay();
    const bytes = await uniqueJpeg();
    void relay.silenceAfter(/commit/);
    expectNoDatabase(await driver.upload(job.id, randomUUID(), bytes));
    const [photo] = (await company.readOrder(job)).photos;
    expect((await driver.call('GET', photo!.url!)).bytes).toEqual(bytes);
  });
});
