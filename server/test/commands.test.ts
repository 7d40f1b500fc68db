import { companyDay, DAY, orderTypeSchema, type Order } from '@dispatch/domain';
import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, test, vi } from 'vitest';
import { Client, jsonCall, succeeded, uploadCall, type Server } from './support/client';
import { newCompany, uniqueJpeg } from './support/company';
import { runCommand, startDemo } from './support/process';
import { scratchFolder, scratchInstall, serveForTest } from './support/scratch-install';

describe('serve', () => {
  test('prints a setup link until there is a company, and keeps sign-ins across a restart', async () => {
    const settings = await scratchInstall();
    const first = await serveForTest(settings);
    const link = await vi.waitUntil(
      () => /\S+\/app\/setup\?token=\S+/.exec(first.output())?.[0],
      30_000,
    );
    expect(link).toContain(first.url);
    const { admin } = await newCompany({ ...first, setupLink: async () => link });
    await first.stop();

    const second = await serveForTest(settings);
    const headers = { authorization: `Bearer ${admin.session.access_token}` };
    expect((await second.send({ method: 'GET', url: '/me', headers })).status).toBe(200);
    expect(second.output()).not.toContain('/app/setup');
  });

  test('makes its data folder private, and builds links from PUBLIC_URL', async () => {
    const DATA_DIR = join(await scratchFolder(), 'new');
    const server = await serveForTest({ DATA_DIR, PUBLIC_URL: 'https://dispatch.example.com/' });
    const { link } = await (
      await newCompany(server)
    ).admin.post('/invitations', { email: 'new@example.com' });
    expect(link).toMatch(/^https:\/\/dispatch\.example\.com\/app\/invite\?token=/);
    expect((await stat(DATA_DIR)).mode & 0o777).toBe(0o700);
    expect(await readdir(join(DATA_DIR, 'outbox'))).toHaveLength(1);
  });

  test('behind a trusted proxy, counts the address that the proxy saw', async () => {
    const server = await serveForTest({ DATA_DIR: await scratchFolder(), TRUST_PROXY: 'true' });
    const guess = async (forwarded: string) => {
      const call = jsonCall('POST', '/auth/login', { email: 'a@example.com', password: 'wrong' });
      return (
        await server.send({ ...call, headers: { ...call.headers, 'x-forwarded-for': forwarded } })
      ).status;
    };
    for (let count = 0; count < 10; count++) await guess('192.0.2.1');
    expect([await guess('192.0.2.9, 192.0.2.1'), await guess('192.0.2.2')]).toEqual([429, 401]);
  });

  test('when told to stop, answers those who wait and finishes an upload', async () => {
    const server = await serveForTest({ ...(await scratchInstall()), LOG_LEVEL: 'info' });
    const company = await newCompany(server);
    const [driver, idle] = [await company.addDriver(), await company.addDriver()];
    const job = await company.addJob(driver);
    const { url, headers, payload } = uploadCall(
      job.id,
      { id: randomUUID(), taken_at: new Date().toISOString() },
      await uniqueJpeg(),
    );
    const authorization = `Bearer ${driver.session.access_token}`;
    const upload = request(server.url + url, {
      method: 'POST',
      headers: { ...headers, authorization },
    });
    upload.write(payload!.slice(0, 300));
    const waiting = idle.get('/changes?after=0');
    await vi.waitUntil(
      () => ['/changes', url].every((path) => server.output().includes(path)),
      30_000,
    );

    const exit = server.stop('SIGTERM');
    expect(await waiting).toEqual({ revision: 0, messages: [] });
    upload.end(payload!.slice(300));
    const [reply] = await once(upload, 'response');
    expect(await json(reply)).toMatchObject({ uploaded: true });
    expect(reply.headers.connection).toBe('close');
    expect(await exit).toBe(0);
  });

  test.each([
    [{ PORT: 'eighty' }, 'PORT'],
    [{ PUBLIC_URL: 'dispatch.example.com' }, 'PUBLIC_URL'],
    [{ PUBLIC_URL: 'https://example.com/dispatch' }, 'PUBLIC_URL'],
    [{ DATABASE_URL: 'mysql://localhost/dispatch' }, 'DATABASE_URL'],
    [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL'],
  ])('names a bad setting: %j', async (setting, name) => {
    const result = await runCommand(['serve'], { DATA_DIR: await scratchFolder(), ...setting });
    expect(result).toMatchObject({ code: 1, stderr: expect.stringMatching(`^${name}: must`) });
  });

  test('says that its port is taken', async () => {
    const { port } = new URL((await serveForTest({ DATA_DIR: await scratchFolder() })).url);
    const result = await runCommand(['serve'], { DATA_DIR: await scratchFolder(), PORT: port });
    expect(result).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('address already in use'),
    });
  });
});

test('an unknown or incomplete command shows the usage', async () => {
  for (const args of [[], ['start'], ['backup']]) {
    expect(await runCommand(args, {})).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage'),
    });
  }
});

describe('demo', () => {
  async function todaysJobs(server: Server): Promise<Order[]> {
    const credentials = { email: 'driver@example.com', password: 'demo-password' };
    const driver = new Client(
      server,
      succeeded(await server.send(jsonCall('POST', '/auth/login', credentials))),
    );
    const { jobs, company } = await driver.get('/workday');
    return jobs.filter(({ date }: Order) => date === companyDay(Date.now(), company.time_zone));
  }

  test('has a day with every type of job, on its first day and on a later one', async () => {
    const settings = { DATA_DIR: await scratchFolder(), DATABASE_URL: 'never read' };
    for (const daysPass of [false, true, false]) {
      const server = await serveForTest(settings, startDemo);
      expect((await todaysJobs(server)).map(({ type }) => type).sort()).toEqual(
        [...orderTypeSchema.options].sort(),
      );
      expect(server.output()).toContain('driver@example.com');
      await server.stop();
      if (!daysPass) continue;
      const sqlite = new Sqlite(join(settings.DATA_DIR, 'dispatch.sqlite'));
      sqlite.prepare('update orders set date = ?').run(companyDay(Date.now() - 3 * DAY, 'UTC'));
      sqlite.close();
    }
  });

  test('leaves a real data folder alone', async () => {
    const DATA_DIR = await scratchFolder();
    await runCommand(['setup-link'], { DATA_DIR });
    expect(await runCommand(['demo'], { DATA_DIR })).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('real data'),
    });
    expect(await readdir(DATA_DIR)).toEqual(['dispatch.sqlite']);
  });
});
