import { limits, roleLabels, SECOND, type User } from '@dispatch/domain';
import type { Row } from '../../db/schema';
import { inWrite, type Scope } from '../../services/scope';

export type MailOutcome = Pick<Row<'invitations'>, 'state' | 'mail_error'>;

export const UNCONFIRMED: MailOutcome = {
  state: 'sending',
  mail_error: 'The mail server has not confirmed the mail. It may still arrive.',
};

/** A dispatcher is waiting for the link, and the app gives up after 15 s. */
const LONGEST_WAIT = 5 * SECOND;

/** Says how the mail has fared so far. A later outcome is stored, and shows in the team's list. */
export function mailInvitation(
  scope: Scope,
  invitee: User,
  { link, token_hash }: { link: string; token_hash: string },
): Promise<MailOutcome> {
  return new Promise((tell) => {
    let outcome = UNCONFIRMED;
    const impatience = setTimeout(() => tell(outcome), LONGEST_WAIT);
    scope.background.start('Noting how a mail fared', async () => {
      outcome = await send(scope, invitee, link);
      await inWrite(scope, ({ db }) =>
        db
          .updateTable('invitations')
          .set(outcome)
          .where('token_hash', '=', token_hash)
          .where('state', '=', 'sending')
          .execute(),
      );
      clearTimeout(impatience);
      tell(outcome);
    });
  });
}

async function send(scope: Scope, invitee: User, link: string): Promise<MailOutcome> {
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
    return { state: 'unsent', mail_error: `The mail could not be sent: ${reason}` };
  }
  return mailer.delivers
    ? { state: 'sent', mail_error: null }
    : { state: 'unsent', mail_error: 'This server is not set up to send mail.' };
}
