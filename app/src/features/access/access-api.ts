import {
  healthSchema,
  invitationPreviewSchema,
  magicLinkReplySchema,
  type InvitationPreview,
  type MagicLinkReply,
} from '@dispatch/domain';
import { Refusal, Transport } from '@dispatch/sync';
import { api, outcomeOf } from '../../services/api';
import { device } from '../../services/device';

// These calls are made without any token: the address may have come from a stranger's link.
const visit = (serverUrl: string): Transport => new Transport(device, serverUrl);

/** Asked before a password goes to a typed address, which may be a slip of the finger. */
export async function confirmServer(serverUrl: string): Promise<void> {
  await visit(serverUrl)
    .send({ url: '/health', expect: healthSchema })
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

export const { useInvitationPreviewQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    invitationPreview: build.query<InvitationPreview, { serverUrl: string; token: string }>({
      queryFn: ({ serverUrl, token }) =>
        outcomeOf(
          visit(serverUrl).send({
            method: 'POST',
            url: '/auth/invitation',
            body: { token },
            expect: invitationPreviewSchema,
          }),
        ),
    }),
  }),
});
