import {
  identitySchema,
  loginRequestSchema,
  magicLinkReplySchema,
  magicLinkRequestSchema,
  redeemRequestSchema,
  refreshRequestSchema,
  sessionSchema,
  setupRequestSchema,
} from '@dispatch/domain';
import type { FastifyRequest } from 'fastify';
import { noContent, route, type Routes } from '../../http/api';
import { throttle } from '../../http/throttle';
import { signInWithPassword } from './accounts';
import { mailMagicLink, redeemMagicLink } from './magic-links';
import { closeSession, identityOf, refreshSession } from './sessions';
import { setUpCompany } from './setup';

type ForAddress = FastifyRequest<{ Body: { email: string } }>;

const signedIn = { 200: sessionSchema };

export const accountRoutes: Routes = async (api, { services }) => {
  // Addresses are counted whether or not they have an account, so a refusal gives nothing away.
  const wrongPasswords = throttle<ForAddress>(api, [
    { max: 10, key: ({ body, ip }) => `${body.email} ${ip}` },
    { max: 50, key: ({ body }) => body.email },
    { max: 300 },
  ]);
  const magicLinks = throttle<ForAddress>(api, [
    { max: 5, key: ({ body }) => body.email },
    { max: 100 },
  ]);

  api.post(
    '/auth/setup',
    route('public', 'Found a company with a setup link', {
      body: setupRequestSchema,
      response: signedIn,
    }),
    ({ body }) => setUpCompany(services, body),
  );

  api.post(
    '/auth/login',
    route('public', 'Sign in with a password', { body: loginRequestSchema, response: signedIn }),
    async (request, reply) => {
      await wrongPasswords.count(request, reply);
      const session = await signInWithPassword(services, request.body);
      await wrongPasswords.forgive(request);
      return session;
    },
  );

  api.post(
    '/auth/magic-link',
    route('public', 'Ask for a sign-in link by mail', {
      body: magicLinkRequestSchema,
      response: { 200: magicLinkReplySchema },
    }),
    async (request, reply) => {
      await magicLinks.count(request, reply);
      // The reply does not wait, or its timing would tell which addresses have an account.
      services.background.start('Mailing a sign-in link', () =>
        mailMagicLink(services, request.body.email),
      );
      return { mail_enabled: services.mailer.delivers };
    },
  );

  api.post(
    '/auth/magic-link/redeem',
    route('public', 'Sign in with a mailed link, and optionally set a new password', {
      body: redeemRequestSchema,
      response: signedIn,
    }),
    ({ body }) => redeemMagicLink(services, body),
  );

  api.post(
    '/auth/refresh',
    route('public', 'Get a new access token', { body: refreshRequestSchema, response: signedIn }),
    ({ body }) => refreshSession(services, body.refresh_token),
  );

  api.post(
    '/auth/logout',
    route('public', 'End a session', { body: refreshRequestSchema, response: noContent }),
    ({ body }) => closeSession(services.db, body.refresh_token),
  );

  api.get(
    '/me',
    route('signed-in', 'Read who is signed in', { response: { 200: identitySchema } }),
    async ({ scope }) => identityOf(scope),
  );
};
