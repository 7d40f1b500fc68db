import {
  healthSchema,
  invitationPreviewSchema,
  magicLinkPreviewSchema,
  magicLinkReplySchema,
  type InvitationPreview,
  type MagicLinkPreview,
  type MagicLinkReply,
} from '@dispatch/domain';
import { Refusal, Transport, type Call } from '@dispatch/sync';
import { account } from '../../services/account';
import { api, outcomeOf } from '../../services/api';
import { device } from '../../services/device';
import { failureOf, type Failure } from '../../services/failure';

export interface MailLink {
  serverUrl: string;
  token: string;
}

// These calls are made without any token: the address may have come from a stranger's link.
const visit = (serverUrl: string): Transport => new Transport(device, serverUrl);

/** Asked before a password goes to a typed address, which may be a slip of the finger. */
export async function confirmServer(serverUrl: string): Promise<void> {
  await visit(serverUrl)
    .send({ url: '/health', params: { checks: false }, expect: healthSchema })
    .catch(() => {
      const message = 'No dispatch server answers at this address. Check it, and your connection.';
      throw new Refusal({ code: 'invalid', message, fields: { server: message } });
    });
}

export function requestMagicLink(serverUrl: string, email: string): Promise<MagicLinkReply> {
  return visit(serverUrl).send({
    method: 'POST',
    url: '/auth/magic-link',
    body: { email },
    expect: magicLinkReplySchema,
  });
}

/** A try whose reply was lost has used the link up, and has set the password that then signs in. */
export async function signInByLink(
  { serverUrl, token }: MailLink,
  route: Parameters<typeof account.signIn>[1],
  email: string,
  values: { password?: string | null },
): Promise<void> {
  try {
    await account.signIn(serverUrl, route, { ...values, token });
  } catch (error) {
    const { password } = values;
    if (failureOf(error).code !== 'expired' || !password) throw error;
    await account.signIn(serverUrl, '/auth/login', { email, password }).catch(() => {
      throw error;
    });
  }
}

type Check<Preview> = (link: MailLink) => Promise<{ data: Preview } | { error: Failure }>;

function check<Preview>(url: string, expect?: Call<Preview>['expect']): Check<Preview> {
  return ({ serverUrl, token }) =>
    outcomeOf(visit(serverUrl).send({ method: 'POST', url, body: { token }, expect }));
}

export const { useInvitationPreviewQuery, useMagicLinkPreviewQuery, useSetupLinkPreviewQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      invitationPreview: build.query<InvitationPreview, MailLink>({
        queryFn: check('/auth/invitation', invitationPreviewSchema),
      }),
      magicLinkPreview: build.query<MagicLinkPreview, MailLink>({
        queryFn: check('/auth/magic-link/check', magicLinkPreviewSchema),
      }),
      setupLinkPreview: build.query<unknown, MailLink>({ queryFn: check('/auth/setup/check') }),
    }),
  });
