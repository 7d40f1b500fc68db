import { limits, MINUTE } from '@dispatch/domain';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import type { Options as PasswordCost } from '@node-rs/argon2';
import fastify, { type FastifyInstance } from 'fastify';
import type { Db } from './db/schema';
import { accountRoutes } from './features/accounts/routes';
import { authenticate } from './features/accounts/sessions';
import { changeRoutes } from './features/changes/routes';
import { companyRoutes } from './features/company/routes';
import { containerRoutes } from './features/containers/routes';
import { customerRoutes } from './features/customers/routes';
import { metaRoutes } from './features/meta/routes';
import { orderRoutes } from './features/orders/routes';
import { photoRoutes } from './features/photos/routes';
import { planningRoutes } from './features/planning/routes';
import { proofRoutes } from './features/proof/routes';
import { reportRoutes } from './features/reports/routes';
import { spreadsheetRoutes } from './features/spreadsheets/routes';
import { teamRoutes } from './features/team/routes';
import { workdayRoutes } from './features/workday/routes';
import { guardRoutes } from './http/access';
import { sendError } from './http/errors';
import { loggerOptions, type LogSettings } from './http/logging';
import { describeRoutes } from './http/openapi';
import { enforceSchemas } from './http/schemas';
import { securityHeaders } from './http/security-headers';
import { closeStalledConnections } from './http/stalls';
import { serveWebApp } from './http/web-app';
import { createAccessTokens } from './services/access-tokens';
import { BackgroundWork } from './services/background-work';
import { ChangeFeed } from './services/change-feed';
import { HealthCheck } from './services/health';
import type { Mailer } from './services/mailer';
import { createPasswords } from './services/passwords';
import { PhotoFiles } from './services/photo-files';
import { PhotoLinks } from './services/photo-links';
import { adoptPhotoFolder } from './services/photo-upkeep';
import { sharedRateLimits, type RateLimits } from './services/rate-limits';
import { notFound } from './services/refusal';
import { signingKey } from './services/secrets';
import type { Clock, Services } from './services/services';

export interface AppOptions {
  db: Db;
  clock: Clock;
  mailer: Mailer;
  photoFolder: string;
  /** Asked each time, since the port may be known only once the server listens. */
  publicUrl: (app: FastifyInstance) => string;
  /** The built web app. */
  webRoot?: string;
  log?: LogSettings;
  trustProxy?: boolean | string;
  passwordCost?: PasswordCost;
  rateLimits?: RateLimits;
}

export interface App {
  app: FastifyInstance;
  services: Services;
}

const FEATURES = [
  metaRoutes,
  accountRoutes,
  companyRoutes,
  teamRoutes,
  customerRoutes,
  containerRoutes,
  orderRoutes,
  planningRoutes,
  reportRoutes,
  photoRoutes,
  proofRoutes,
  spreadsheetRoutes,
  workdayRoutes,
  changeRoutes,
];

export async function buildApp(options: AppOptions): Promise<App> {
  const app = fastify({
    logger: options.log && loggerOptions(options.log),
    trustProxy: options.trustProxy,
    bodyLimit: limits.bodyBytes,
    // Longer than any pause in a phone's replay, and than a reverse proxy keeps its connections.
    keepAliveTimeout: 3 * MINUTE,
    // Long enough for the largest photo over a poor link.
    requestTimeout: 30 * MINUTE,
    frameworkErrors: sendError,
  });
  const services = await createServices(app, options);

  closeStalledConnections(app);
  app.addHook('onError', async (_request, _reply, error) => services.health.noteFailure(error));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });
  await app.register(helmet, securityHeaders);
  if (options.webRoot) await app.register(serveWebApp, { root: options.webRoot });

  await app.register(async (api) => {
    enforceSchemas(api);
    guardRoutes(api, (accessToken) => authenticate(services, accessToken));
    await api.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
    await describeRoutes(api);
    for (const routes of FEATURES) await api.register(routes, { services });
  });

  app.addHook('preClose', async () => services.changeFeed.close());
  // A connection that was busy when the shutdown began would otherwise be kept alive after its reply.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (services.changeFeed.closed) void reply.header('connection', 'close');
    done();
  });
  app.addHook('onClose', () => services.background.finished());
  return { app, services };
}

async function createServices(app: FastifyInstance, options: AppOptions): Promise<Services> {
  const { db, clock, mailer } = options;
  const background = new BackgroundWork(app.log);
  const photoFiles = new PhotoFiles(options.photoFolder);
  await adoptPhotoFolder(db, photoFiles, app.log);
  return {
    db,
    clock,
    mailer,
    background,
    log: app.log,
    passwords: await createPasswords(options.passwordCost),
    rateLimits: options.rateLimits ?? sharedRateLimits(db, clock),
    accessTokens: await createAccessTokens(await signingKey(db, 'access-tokens')),
    photoLinks: new PhotoLinks(await signingKey(db, 'photo-links')),
    photoFiles,
    health: new HealthCheck(db, photoFiles),
    changeFeed: new ChangeFeed(db, background),
    publicUrl: () => options.publicUrl(app),
  };
}
