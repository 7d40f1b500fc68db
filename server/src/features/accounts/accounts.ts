import { isoTime, messages, type LoginRequest, type Session } from '@dispatch/domain';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Db, Row, Tables } from '../../db/schema';
import type { Allowance } from '../../services/rate-limits';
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

/**
 * Guesses count against the password that they were aimed at, so a new one works at once. An
 * address is counted whether or not it has an account, so a refusal gives nothing away.
 */
function wrongPasswords(email: string, passwordHash: string, ip: string): Allowance[] {
  return [
    { max: 10, key: `password ${passwordHash} of ${email} from ${ip}` },
    { max: 50, key: `password ${passwordHash} of ${email}` },
    { max: 300, key: `password from ${ip}` },
  ];
}

export async function signInWithPassword(
  services: Services,
  { email, password }: LoginRequest,
  ip: string,
): Promise<Session> {
  const { db, passwords, rateLimits } = services;
  const accounts = await db
    .selectFrom('users')
    .select(['id', 'status', 'password_hash'])
    .where('email', '=', email)
    .where('password_hash', 'is not', null)
    .orderBy('created_at', 'desc')
    .execute();
  const account = accounts.find(({ status }) => status === 'active') ?? accounts[0];
  const allowances = wrongPasswords(email, account?.password_hash ?? '', ip);
  await rateLimits.spend(allowances);
  const matches = await passwords.matches(password, account?.password_hash);
  if (!account || !matches) throw new Refusal('invalid_credentials', messages.wrongCredentials);
  requireActive(account);
  await rateLimits.refund(allowances);
  return openSession(services, account.id);
}
