import {
  DAY,
  isoTime,
  limits,
  type Invitation,
  type InvitationState,
  type NewUser,
  type SentInvitation,
  type User,
} from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Row } from '../../db/schema';
import { appLink } from '../../services/app-links';
import { requireRecord, updateRecord } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import { inWrite, type Scope, type Write } from '../../services/scope';
import { newSecretToken } from '../../services/secrets';
import { addAccount, requireFreeAddress } from '../accounts/accounts';
import { mailInvitation, UNCONFIRMED } from './invitation-mail';
import { hasHadAccount, requireAuthorityOver } from './users';

export async function listInvitations({ db, company, now }: Scope): Promise<Invitation[]> {
  const invitations = await db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.user_id')
    .selectAll('invitations')
    .select(['users.email', 'users.role'])
    .where('invitations.company_id', '=', company.id)
    .orderBy('expires_at', 'desc')
    .execute();
  return invitations.map((invitation) => ({ ...invitation, state: stateOf(invitation, now) }));
}

function stateOf(invitation: Row<'invitations'>, now: number): InvitationState {
  const { state, accepted_at, expires_at } = invitation;
  if (accepted_at) return 'accepted';
  return state !== 'voided' && expires_at <= isoTime(now) ? 'expired' : state;
}

/** Inviting an address again replaces its link. The invitation stands even if its mail fails. */
export async function invite(
  scope: Scope,
  person: NewUser,
): Promise<{ user: User; invitation: SentInvitation }> {
  await scope.rateLimits.spend([{ max: 200, key: `invitations of ${scope.company.id}` }]);
  const { token, token_hash } = newSecretToken();
  const { user, stored } = await inWrite(scope, async (write) => {
    const user = await addInvitedUser(write, person);
    const terms = {
      ...UNCONFIRMED,
      token_hash,
      expires_at: isoTime(write.now + limits.invitationDays * DAY),
      invited_by: write.user.id,
    };
    const stored = await write.db
      .insertInto('invitations')
      .values({ ...terms, id: randomUUID(), company_id: user.company_id, user_id: user.id })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet(terms))
      .returningAll()
      .executeTakeFirstOrThrow();
    return { user, stored };
  });
  const { email, role } = user;
  const link = appLink(scope.publicUrl(), 'invite', token);
  const outcome = await mailInvitation(scope, user, { link, token_hash });
  const mail_sent = outcome.state === 'sent';
  return { user, invitation: { ...stored, ...outcome, email, role, link, mail_sent } };
}

export async function resendInvitation(scope: Scope, id: string): Promise<SentInvitation> {
  const { email, role } = await requireInvitee(scope, id);
  return (await invite(scope, { email, role })).invitation;
}

/** Takes the invited user with it, who has done nothing that a record could name. */
export async function removeInvitation(write: Write, id: string): Promise<void> {
  const invitee = await requireInvitee(write, id);
  requireAuthorityOver(write, invitee.role);
  if (hasHadAccount(invitee)) {
    throw new Refusal('invalid', 'This person has an account, which can only be deactivated');
  }
  await write.db.deleteFrom('invitations').where('id', '=', id).execute();
  await write.db.deleteFrom('users').where('id', '=', invitee.id).execute();
}

async function requireInvitee(scope: Scope, invitationId: string): Promise<Row<'users'>> {
  const { user_id } = await requireRecord(scope, 'invitations', invitationId);
  return requireRecord(scope, 'users', user_id);
}

/** Whoever invites sees the link, so an invitation must never open an account that has a past. */
async function addInvitedUser(write: Write, person: NewUser): Promise<User> {
  const { db, company, now } = write;
  requireAuthorityOver(write, person.role);
  await requireFreeAddress(db, person.email);
  const invited = { ...person, status: 'invited' } as const;
  const known = await db
    .selectFrom('users')
    .selectAll()
    .where('company_id', '=', company.id)
    .where('email', '=', person.email)
    .executeTakeFirst();
  if (!known) return addAccount(db, { name: '', ...invited, company_id: company.id }, now);

  if (hasHadAccount(known)) {
    throw invalid({ email: 'This address has a deactivated account. Reactivate it instead.' });
  }
  requireAuthorityOver(write, known.role);
  return updateRecord(write, 'users', known, invited);
}
