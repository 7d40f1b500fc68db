import {
  isoTime,
  MINUTE,
  type MagicLinkPreview,
  type RedeemRequest,
  type Session,
} from '@dispatch/domain';
import { appLink } from '../../services/app-links';
import { Refusal } from '../../services/refusal';
import { hashToken, newSecretToken } from '../../services/secrets';
import type { Services } from '../../services/services';
import { closeAllSessions, openSession, requireActive } from './sessions';

const LIFETIME_MINUTES = 30;

const usedUp = (): Refusal =>
  new Refusal('expired', 'This sign-in link is no longer valid. Ask for a new one.');

/** Does nothing for an address that cannot sign in. */
export async function mailMagicLink(services: Services, email: string): Promise<void> {
  const { db, clock, mailer, publicUrl } = services;
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (!user) return;

  const { token, token_hash } = newSecretToken();
  const expires_at = isoTime(clock() + LIFETIME_MINUTES * MINUTE);
  await db.insertInto('magic_links').values({ token_hash, user_id: user.id, expires_at }).execute();
  await mailer.send({
    to: email,
    subject: 'Your sign-in link for Container Service Dispatch',
    text: [
      'Open this link to sign in, or to choose a new password:',
      appLink(publicUrl(), 'magic', token),
      `It works once, for ${LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
    ].join('\n\n'),
  });
}

export async function requireOpenMagicLink(
  { db, clock }: Services,
  token: string,
): Promise<MagicLinkPreview & { id: string }> {
  const user = await db
    .selectFrom('magic_links')
    .innerJoin('users', 'users.id', 'magic_links.user_id')
    .select(['id', 'email', 'status'])
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', isoTime(clock()))
    .executeTakeFirst();
  if (!user) throw usedUp();
  requireActive(user);
  return user;
}

export async function redeemMagicLink(
  services: Services,
  { token, password }: RedeemRequest,
): Promise<Session> {
  const { id } = await requireOpenMagicLink(services, token);
  const password_hash = password && (await services.passwords.hash(password));
  return services.db.transaction().execute(async (db) => {
    const link = db.deleteFrom('magic_links').where('token_hash', '=', hashToken(token));
    if (!(await link.returning('user_id').executeTakeFirst())) throw usedUp();
    if (password_hash) {
      await db.updateTable('users').set({ password_hash }).where('id', '=', id).execute();
      await closeAllSessions(db, id);
    }
    return openSession({ ...services, db }, id);
  });
}
