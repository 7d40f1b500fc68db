import {
  DAY,
  isoTime,
  limits,
  roleLabels,
  type Invitation,
  type NewUser,
  type SentInvitation,
  type User,
} from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { appLink } from '../../services/app-links';
import { requireRecord, updateRecord } from '../../services/records';
import { inWrite, type Scope, type Write } from '../../services/scope';
import { newSecretToken } from '../../services/secrets';
import { addAccount, requireFreeAddress } from '../accounts/accounts';
import { closeAllSessions } from '../accounts/sessions';
import { requireAuthorityOver } from './users';

type MailOutcome = Pick<SentInvitation, 'mail_sent' | 'mail_error'>;

export function listInvitations({ db, company }: Scope): Promise<Invitation[]> {
  return db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.user_id')
    .selectAll('invitations')
    .select(['users.email', 'users.role'])
    .where('invitations.company_id', '=', company.id)
    .orderBy('expires_at', 'desc')
    .execute();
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
      token_hash,
      expires_at: isoTime(write.now + limits.invitationDays * DAY),
      accepted_at: null,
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
  const link = appLink(scope.publicUrl(), 'invite', token);
  const outcome = await mailInvitation(scope, user, link);
  return { user, invitation: { ...stored, email: user.email, role: user.role, link, ...outcome } };
}

export async function resendInvitation(scope: Scope, id: string): Promise<SentInvitation> {
  const { user_id } = await requireRecord(scope, 'invitations', id);
  const { email, role } = await requireRecord(scope, 'users', user_id);
  return (await invite(scope, { email, role })).invitation;
}

async function addInvitedUser(write: Write, person: NewUser): Promise<User> {
  const { db, company, now } = write;
  requireAuthorityOver(write, person.role);
  await requireFreeAddress(db, person.email);
  const invited = { ...person, status: 'invited', password_hash: null } as const;
  const known = await db
    .selectFrom('users')
    .selectAll()
    .where('company_id', '=', company.id)
    .where('email', '=', person.email)
    .executeTakeFirst();
  if (!known) return addAccount(db, { name: '', ...invited, company_id: company.id }, now);

  requireAuthorityOver(write, known.role);
  await closeAllSessions(db, known.id);
  return updateRecord(write, 'users', known, invited);
}

async function mailInvitation(scope: Scope, invitee: User, link: string): Promise<MailOutcome> {
  const { mailer, user, company, log } = scope;
  const role = roleLabels[invitee.role].toLowerCase();
  try {
    await mailer.send({
      to: invitee.email,
      subject: `Join ${company.name} on Container Service Dispatch`,
      text: [
        `${user.name} has invited you to join ${company.name} as ${role}.`,
        'Open this link to choose your password:',
        link,
        `It works once, for ${limits.invitationDays} days.`,
      ].join('\n\n'),
    });
  } catch (err) {
    log.error({ err }, 'Mailing an invitation failed');
    const reason = err instanceof Error ? err.message : String(err);
    return { mail_sent: false, mail_error: `The mail could not be sent: ${reason}` };
  }
  return mailer.delivers
    ? { mail_sent: true, mail_error: null }
    : { mail_sent: false, mail_error: 'This server is not set up to send mail.' };
}
