import { createHash, randomBytes } from 'node:crypto';
import type { Db } from '../db/schema';

export interface SecretToken {
  /** Handed out once, and never stored. */
  token: string;
  token_hash: string;
}

const randomSecret = (): string => randomBytes(32).toString('base64url');

export function newSecretToken(): SecretToken {
  const token = randomSecret();
  return { token, token_hash: hashToken(token) };
}

/** A token is 256 random bits, so a fast hash is enough. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Made on first use and kept in the database, where every process and every backup finds it. */
export async function signingKey(db: Db, name: string): Promise<Buffer> {
  const { value } = (await findSecret(db, name)) ?? (await addSecret(db, name));
  return Buffer.from(value, 'base64url');
}

export function findSecret(db: Db, name: string): Promise<{ value: string } | undefined> {
  return db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirst();
}

/** Of two processes that add it at once, both get the first one's. */
export function addSecret(db: Db, name: string): Promise<{ value: string }> {
  return db
    .insertInto('secrets')
    .values({ name, value: randomSecret() })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
}
