import { hash, verify, type Options } from '@node-rs/argon2';
import { randomUUID } from 'node:crypto';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long for an account that does not exist as for one that does. */
  matches(password: string, stored: string | null | undefined): Promise<boolean>;
}

/** Argon2id. The library's default cost is the one that OWASP recommends. */
export async function createPasswords(cost?: Options): Promise<Passwords> {
  const decoy = await hash(randomUUID(), cost);
  return {
    hash: (password) => hash(password, cost),
    matches: (password, stored) => verify(stored ?? decoy, password),
  };
}
