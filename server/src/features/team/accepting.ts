import {
  isoTime,
  messages,
  type AcceptInviteRequest,
  type InvitationPreview,
  type Session,
} from '@dispatch/domain';
import { Refusal } from '../../services/refusal';
import { inWrite, scopeOf } from '../../services/scope';
import { hashToken } from '../../services/secrets';
import type { Services } from '../../services/services';
import { requireFreeAddress } from '../accounts/accounts';
import { openSession } from '../accounts/sessions';

const ACCEPTED =
  'This invitation has been accepted. If that was you, sign in with the password that you chose.';

export async function requireOpenInvitation(
  { db, clock }: Services,
  token: string,
): Promise<InvitationPreview & { user_id: string }> {
  const invitation = await db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.user_id')
    .innerJoin('companies', 'companies.id', 'invitations.company_id')
    .select([
      'user_id',
      'email',
      'role',
      'accepted_at',
      'expires_at',
      'status',
      'companies.name as company_name',
    ])
    .where('token_hash', '=', hashToken(token))
    .executeTakeFirst();
  if (invitation?.accepted_at) {
    throw new Refusal('expired', messages.invitationExpired, { fields: { token: ACCEPTED } });
  }
  if (invitation?.status !== 'invited' || invitation.expires_at <= isoTime(clock())) {
    throw new Refusal('expired', messages.invitationExpired);
  }
  return invitation;
}

export async function acceptInvitation(
  services: Services,
  { token, password, ...profile }: AcceptInviteRequest,
): Promise<Session> {
  const { user_id, email } = await requireOpenInvitation(services, token);
  const password_hash = await services.passwords.hash(password);
  return inWrite(await scopeOf(services, user_id), async (write) => {
    const { db, now } = write;
    // Asked again under the lock: of two submissions at once, only one may pass.
    await requireOpenInvitation(write, token);
    await requireFreeAddress(db, email);
    await db
      .updateTable('invitations')
      .set({ accepted_at: isoTime(now) })
      .where('user_id', '=', user_id)
      .execute();
    await db
      .updateTable('users')
      .set({ ...profile, password_hash, status: 'active' })
      .where('id', '=', user_id)
      .execute();
    return openSession(write, user_id);
  });
}
