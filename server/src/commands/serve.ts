import { HOUR, SECOND } from '@dispatch/domain';
import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { buildApp } from '../app';
import { tidyDatabase } from '../db/housekeeping';
import { createSetupLink } from '../features/accounts/setup';
import { exists } from '../services/records';
import type { Services } from '../services/services';
import { localUrl, publicUrlOf, type Settings } from '../settings';
import { dataPaths, openDatabase, openMailer } from './install';

/** Within the 10 s that Docker allows. A phone sends again whatever was cut off. */
const SHUTDOWN_GRACE = 8 * SECOND;

/** Runs until the process is told to stop. */
export async function serve(settings: Settings, webRoot: string, greeting = ''): Promise<void> {
  // The listeners stay, since Ctrl-C under npm delivers its signal twice.
  const stopped = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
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
    await tidyDatabase(db, Date.now());
    await app.listen({ host: settings.HOST, port: settings.PORT });
    const address = localUrl(settings.HOST, portOf(app));
    console.log(`Listening on ${address}\n${greeting}${await firstRunHint(services)}`);

    const housekeeping = setInterval(
      () => services.background.start('Housekeeping', () => tidyDatabase(db, Date.now())),
      HOUR,
    );
    await stopped;
    clearInterval(housekeeping);
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE).unref();
    await app.close();
  } finally {
    await db.destroy();
  }
}

async function firstRunHint({ db, publicUrl, clock }: Services): Promise<string> {
  if (await exists(db.selectFrom('companies').select('id'))) return '';
  const link = await createSetupLink(db, publicUrl(), clock());
  return `\nOpen this link to set up your company. It works once.\n${link}`;
}

function portOf(app: FastifyInstance): number {
  return (app.server.address() as AddressInfo).port;
}
