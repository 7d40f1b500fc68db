import { DAY, isoTime, messages, MINUTE, type Identity, type Session } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Db, Row } from '../../db/schema';
import { unlessOutage } from '../../services/outages';
import { Refusal } from '../../services/refusal';
import { scopeOf, type Scope } from '../../services/scope';
import { hashToken, newSecretToken } from '../../services/secrets';
import type { Services } from '../../services/services';

/** Counted from the last refresh, so a phone in use stays signed in. */
const SESSION_LIFETIME = 90 * DAY;

const LAST_SEEN_PRECISION = MINUTE;

const signedOut = (): Refusal => new Refusal('unauthorized', messages.signInAgain);

export function requireActive({ status }: Pick<Row<'users'>, 'status'>): void {
  if (status === 'deactivated') throw new Refusal('deactivated', messages.deactivated);
  if (status !== 'active') throw signedOut();
}

/** The role and status are read afresh, so a change to either holds from the next request. */
export async function authenticate(services: Services, accessToken: string): Promise<Scope> {
  const now = services.clock();
  const claims = await services.accessTokens.read(accessToken, now);
  const found =
    claims &&
    (await services.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .innerJoin('companies', 'companies.id', 'users.company_id')
      .selectAll('users')
      .select(['companies.name as company_name', 'time_zone', 'companies.created_at as founded_at'])
      .where('sessions.id', '=', claims.sid)
      .where('users.auth_subject', '=', claims.sub)
      .executeTakeFirst());
  if (!found) throw signedOut();
  requireActive(found);

  const { company_name: name, time_zone, founded_at: created_at, ...user } = found;
  if ((user.last_seen_at ?? '') <= isoTime(now - LAST_SEEN_PRECISION)) {
    const last_seen_at = (user.last_seen_at = isoTime(now));
    await unlessOutage(
      services.db.updateTable('users').set({ last_seen_at }).where('id', '=', user.id).execute(),
    );
  }
  return { ...services, now, user, company: { id: user.company_id, name, time_zone, created_at } };
}

export function identityOf({ user, company, now }: Scope): Identity {
  return { user, company, server_time: isoTime(now) };
}

export async function openSession(services: Services, userId: string): Promise<Session> {
  const { token, token_hash } = newSecretToken();
  const session = { id: randomUUID(), user_id: userId, token_hash, expires_at: expiry(services) };
  await services.db.insertInto('sessions').values(session).execute();
  return describeSession(services, session, token);
}

/** The refresh token stays the same, so a lost or overlapping refresh signs nobody out. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Session> {
  const { db } = services;
  const session = await db
    .selectFrom('sessions')
    .selectAll()
    .where('token_hash', '=', hashToken(refreshToken))
    .where('expires_at', '>', isoTime(services.clock()))
    .executeTakeFirst();
  if (!session) throw signedOut();
  const refreshed = await describeSession(services, session, refreshToken);
  const expires_at = expiry(services);
  await unlessOutage(
    db.updateTable('sessions').set({ expires_at }).where('id', '=', session.id).execute(),
  );
  return refreshed;
}

export async function closeSession(db: Db, refreshToken: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', hashToken(refreshToken)).execute();
}

/** Signs the user out everywhere, and voids the sign-in links that they have not used. */
export async function closeAllSessions(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
  await db.deleteFrom('magic_links').where('user_id', '=', userId).execute();
}

function expiry({ clock }: Services): string {
  return isoTime(clock() + SESSION_LIFETIME);
}

async function describeSession(
  services: Services,
  session: Row<'sessions'>,
  refresh_token: string,
): Promise<Session> {
  const scope = await scopeOf(services, session.user_id);
  requireActive(scope.user);
  const claims = { sub: scope.user.auth_subject, sid: session.id };
  const access_token = await services.accessTokens.issue(claims, scope.now);
  return { ...identityOf(scope), access_token, refresh_token };
}
