import type { Order } from '@dispatch/domain';
import Sqlite from 'better-sqlite3';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { vi } from 'vitest';
import { jsonCall, type Server } from './client';
import { newCompany, PASSWORD } from './company';
import type { startProcess } from './process';
import { scratchInstall, serveForTest } from './scratch-install';

type Settings = Awaited<ReturnType<typeof scratchInstall>> & Record<string, string | undefined>;

/** Only catches a hang, however loaded the machine. */
export const eventually = <Result>(check: () => Result) =>
  vi.waitFor(check, { timeout: 100_000, interval: 200 });

/** A company, a driver and a job on the shipped server. Its clients follow it through restarts. */
export async function runningYard(given?: Settings, start?: typeof startProcess) {
  const settings = given ?? (await scratchInstall());
  let running = await serveForTest(settings, start);
  const server: Server = { ...running, send: (call) => running.send(call) };
  const company = await newCompany(server);
  const driver = await company.addDriver();
  const job: Order = await company.addJob(driver);
  const post = (url: string, body: object) => server.send(jsonCall('POST', url, body));
  const photoFolder = join(settings.DATA_DIR, 'photos');
  return {
    settings,
    server,
    company,
    admin: company.admin,
    driver,
    job,
    photoFolder,
    post,
    process: () => running,
    signIn: (email: string, password = PASSWORD) => post('/auth/login', { email, password }),
    health: () => server.send(jsonCall('GET', '/health')),

    async restart(next?: typeof startProcess) {
      await running.stop();
      running = await serveForTest(settings, next);
    },

    /** Stored photos, and whatever uploads have left behind. */
    async photoFiles() {
      const names = await readdir(photoFolder, { recursive: true });
      return names.filter((name) => /^(\d{4}-\d\d|incoming)./.test(name)).sort();
    },

    /** Changes the database behind the server's back. */
    async sql(statement: string) {
      if (settings.DATABASE_URL) {
        const client = new pg.Client(settings.DATABASE_URL);
        await client.connect();
        await client.query(statement).finally(() => client.end());
      } else new Sqlite(join(settings.DATA_DIR, 'dispatch.sqlite')).exec(statement).close();
    },
  };
}
