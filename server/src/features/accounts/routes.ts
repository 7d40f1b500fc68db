import {
  identitySchema,
  loginRequestSchema,
  magicLinkPreviewSchema,
  magicLinkReplySchema,
  magicLinkRequestSchema,
  redeemRequestSchema,
  refreshRequestSchema,
  sessionSchema,
  setupRequestSchema,
  tokenRequestSchema,
} from '@dispatch/domain';
import { noContent, route, type Routes } from '../../http/api';
import type { Allowance } from '../../services/rate-limits';
import { signInWithPassword } from './accounts';
import { mailMagicLink, redeemMagicLink, requireOpenMagicLink } from './magic-links';
import { closeSession, identityOf, refreshSession } from './sessions';
import { requireOpenSetupLink, setUpCompany } from './setup';

const signedIn = { 200: sessionSchema };

// Addresses are counted whether or not they have an account, so a refusal gives nothing away.
const magicLinks = (email: string, ip: string): Allowance[] => [
  { max: 5, key: `link for ${email}` },
  { max: 100, key: `link from ${ip}` },
];

export const accountRoutes: Routes = async (api, { services }) => {
  api.post(
    '/auth/setup/check',
    route('public', 'Check a setup link without using it up', {
      body: tokenRequestSchema,
      response: noContent,
    }),
    ({ body }) => requireOpenSetupLink(services, body.token),
  );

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
    ({ body, ip }) => signInWithPassword(services, body, ip),
  );

  api.post(
    '/auth/magic-link',
    route('public', 'Ask for a sign-in link by mail', {
      body: magicLinkRequestSchema,
      response: { 200: magicLinkReplySchema },
    }),
    async ({ body: { email }, ip }) => {
      await services.rateLimits.spend(magicLinks(email, ip));
      // The reply does not wait, or its timing would tell which addresses have an account.
      services.background.start('Mailing a sign-in link', () => mailMagicLink(services, email));
      return { mail_enabled: services.mailer.delivers };
    },
  );

  api.post(
    '/auth/magic-link/check',
    route('public', 'Check a sign-in link without using it up', {
      body: tokenRequestSchema,
      response: { 200: magicLinkPreviewSchema },
    }),
    ({ body }) => requireOpenMagicLink(services, body.token),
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
