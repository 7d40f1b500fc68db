import type { FastifyInstance } from 'fastify';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../src/app';
import { openPostgres } from '../../src/db/postgres';
import type { Db } from '../../src/db/schema';
import { openSqlite } from '../../src/db/sqlite';
import { createSetupLink } from '../../src/features/accounts/setup';
import type { Mail, Mailer } from '../../src/services/mailer';
import type { Services } from '../../src/services/services';
import { injectInto, type Server } from './client';
import { Faults } from './faults';
import { freshDatabase, postgresUrl } from './postgres';

export interface StandInOptions {
  /** A time to stand still at, or a clock of your own. By default, the real time. */
  now?: number | string | (() => number);
  /** `true` for any free port on 127.0.0.1, or a port. Without it, use `app.inject`. */
  listen?: boolean | number;
  webRoot?: string;
  rateLimits?: boolean;
  /** By default, mail is collected in `mails`. */
  mailer?: Mailer;
  /** Receives every log line. */
  log?: (line: string) => void;
}

/** Governs every time that the server reads: tokens, links, stamps and the company's day. */
export interface TestClock {
  now(): number;
  advance(ms: number): void;
  set(time: number | string): void;
}

export interface StandIn extends Server {
  app: FastifyInstance;
  db: Db;
  services: Services;
  url: string;
  clock: TestClock;
  faults: Faults;
  photoFolder: string;
  /** Every mail so far. A sign-in link is mailed after its request is answered: see `settled`. */
  mails: Mail[];
  /** Waits for work that runs after a reply. */
  settled(): Promise<void>;
  close(): Promise<void>;
}

const UNLIMITED = { spend: async () => undefined, refund: async () => undefined };

/** The real server on an in-memory database, or on PostgreSQL when TEST_DATABASE_URL is set. */
export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  const database = postgresUrl ? await freshDatabase(postgresUrl) : undefined;
  const db = await (database ? openPostgres(database.url) : openSqlite(':memory:'));
  const photoFolder = await mkdtemp(join(tmpdir(), 'dispatch-photos-'));
  const clock = testClock(options.now);
  const mails: Mail[] = [];
  let url = 'http://dispatch.example.com';

  const { app, services } = await buildApp({
    db,
    clock: clock.now,
    mailer: options.mailer ?? { delivers: true, send: async (mail) => void mails.push(mail) },
    photoFolder,
    publicUrl: () => url,
    webRoot: options.webRoot,
    log: {
      level: options.log ? 'info' : 'error',
      stream: { write: options.log ?? ((line) => console.error(line)) },
    },
    passwordCost: { memoryCost: 8, timeCost: 1 },
    rateLimits: options.rateLimits ? undefined : UNLIMITED,
  });
  const faults = new Faults(app);
  if (options.listen === undefined || options.listen === false) await app.ready();
  else {
    const port = options.listen === true ? 0 : options.listen;
    url = await app.listen({ host: '127.0.0.1', port });
  }

  return {
    app,
    db,
    services,
    url,
    clock,
    faults,
    photoFolder,
    mails,
    send: injectInto(app),
    now: clock.now,
    setupLink: () => createSetupLink(db, url, clock.now()),
    settled: () => services.background.finished(),
    async close() {
      // A browser keeps spare connections open that have never carried a request.
      const cutOff = setTimeout(() => app.server.closeAllConnections(), 500);
      await app.close();
      clearTimeout(cutOff);
      await db.destroy();
      await database?.drop();
      await rm(photoFolder, { recursive: true, force: true });
    },
  };
}

function testClock(start: StandInOptions['now'] = Date.now): TestClock {
  const base = typeof start === 'function' ? start : () => new Date(start).getTime();
  let offset = 0;
  return {
    now: () => base() + offset,
    advance: (ms) => void (offset += ms),
    set: (time) => void (offset = new Date(time).getTime() - base()),
  };
}
