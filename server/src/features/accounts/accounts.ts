import { isoTime, messages, type LoginRequest, type Session } from '@dispatch/domain';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Db, Row, Tables } from '../../db/schema';
import { exists } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import type { Services } from '../../services/services';
import { openSession, requireActive } from './sessions';

type NewAccount = Omit<Insertable<Tables['users']>, 'id' | 'auth_subject' | 'created_at'>;

export function addAccount(db: Db, account: NewAccount, now: number): Promise<Row<'users'>> {
  return db
    .insertInto('users')
    .values({ ...account, id: randomUUID(), auth_subject: randomUUID(), created_at: isoTime(now) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Signing in names no company, so an address can be active in only one. */
export async function requireFreeAddress(db: Db, email: string): Promise<void> {
  const holders = db.selectFrom('users').select('id').where('email', '=', email);
  if (await exists(holders.where('status', '=', 'active'))) {
    throw invalid({ email: 'This e-mail address already belongs to an active user' });
  }
}

export async function signInWithPassword(
  services: Services,
  { email, password }: LoginRequest,
): Promise<Session> {
  const accounts = await services.db
    .selectFrom('users')
    .select(['id', 'status', 'password_hash'])
    .where('email', '=', email)
    .where('password_hash', 'is not', null)
    .execute();
  const account = accounts.find(({ status }) => status === 'active') ?? accounts[0];
  const matches = await services.passwords.matches(password, account?.password_hash);
  if (!account || !matches) throw new Refusal('invalid_credentials', messages.wrongCredentials);
  requireActive(account);
  return openSession(services, account.id);
}
