import { HOUR, SECOND } from '@dispatch/domain';
import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { buildApp } from '../app';
import { tidyDatabase } from '../db/housekeeping';
import { createSetupLink } from '../features/accounts/setup';
import { flagOverduePhotos } from '../features/reports/report-photos';
import { clearOrphans } from '../services/photo-upkeep';
import { exists } from '../services/records';
import type { Services } from '../services/services';
import { localUrl, publicUrlOf, type Settings } from '../settings';
import { dataPaths, openDatabase, openMailer } from './install';

/** Within the 10 s that Docker allows. A phone sends again whatever was cut off. */
const SHUTDOWN_GRACE = 8 * SECOND;

/** Then the process ends, whatever a silent database or a slow mail server keeps it waiting for. */
const SHUTDOWN_DEADLINE = SHUTDOWN_GRACE + SECOND;

/** Runs until the process is told to stop. */
export async function serve(settings: Settings, webRoot: string, greeting = ''): Promise<void> {
  // The listeners stay, since Ctrl-C under npm delivers its signal twice.
  const stopped = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  void stopped.then(() => setTimeout(() => process.exit(), SHUTDOWN_DEADLINE).unref());
  // A log on a full disk loses its lines. Without a listener it would end the process.
  process.stderr.on('error', () => undefined);
  const db = await openDatabase(settings);
  try {
    const { app, services } = await buildApp({
      db,
      clock: Date.now,
      mailer: openMailer(settings),
      photoFolder: dataPaths(settings.DATA_DIR).photos,
      publicUrl: (server) => publicUrlOf(settings, portOf(server)),
      webRoot,
      log: { level: settings.LOG_LEVEL, stream: process.stderr },
      trustProxy: settings.TRUST_PROXY,
    });
    keepHouse(services);
    await services.background.finished();
    await app.listen({ host: settings.HOST, port: settings.PORT });
    const address = localUrl(settings.HOST, portOf(app));
    console.log(`Listening on ${address}\n${greeting}${await firstRunHint(services)}`);

    const housekeeping = setInterval(keepHouse, HOUR, services);
    await stopped;
    clearInterval(housekeeping);
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE).unref();
    await app.close();
  } finally {
    await db.destroy();
  }
}

function keepHouse(services: Services): void {
  const { background, db, photoFiles, clock } = services;
  background.start('Tidying the database', () => tidyDatabase(db, clock()));
  background.start('Clearing failed uploads', () => clearOrphans(db, photoFiles));
  background.start('Flagging overdue photos', () => flagOverduePhotos(services));
}

async function firstRunHint({ db, publicUrl, clock }: Services): Promise<string> {
  if (await exists(db.selectFrom('companies').select('id'))) return '';
  const link = await createSetupLink(db, publicUrl(), clock());
  return `\nOpen this link to set up your company. It works once.\n${link}`;
}

function portOf(app: FastifyInstance): number {
  return (app.server.address() as AddressInfo).port;
}
