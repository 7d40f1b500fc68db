import { isoTime, MINUTE } from '@dispatch/domain';
import type { Db } from '../db/schema';
import { TooManyTries } from './refusal';
import { hashToken } from './secrets';

const WINDOW = 15 * MINUTE;

export interface Allowance {
  /** Whose it is, and for what. */
  key: string;
  /** Requests in one window. */
  max: number;
}

export interface RateLimits {
  /** Counts a request against every allowance, or refuses it and counts it against none. */
  spend(allowances: Allowance[]): Promise<void>;
  /** Takes back a request that turned out to be honest. */
  refund(allowances: Allowance[]): Promise<void>;
}

/**
 * Counted in the database, so that all processes share one allowance and a restart renews none. A
 * refusal is rolled back: it writes nothing, and one stuck phone can't use up its yard's allowance.
 */
export function sharedRateLimits(database: Db, clock: () => number): RateLimits {
  return {
    spend: (allowances) =>
      database.transaction().execute(async (db) => {
        for (const allowance of allowances) await count(db, allowance, clock());
      }),

    refund: (allowances) =>
      database.transaction().execute(async (db) => {
        for (const { key } of allowances) {
          await db
            .updateTable('request_counts')
            .set((eb) => ({ count: eb('count', '-', 1) }))
            .where('key_hash', '=', hashToken(key))
            .where('count', '>', 0)
            .execute();
        }
      }),
  };
}

async function count(db: Db, { key, max }: Allowance, now: number): Promise<void> {
  const key_hash = hashToken(key);
  await db
    .deleteFrom('request_counts')
    .where('key_hash', '=', key_hash)
    .where('expires_at', '<=', isoTime(now))
    .execute();
  const used = await db
    .insertInto('request_counts')
    .values({ key_hash, count: 1, expires_at: isoTime(now + WINDOW) })
    .onConflict((conflict) =>
      conflict
        .column('key_hash')
        .doUpdateSet((eb) => ({ count: eb('request_counts.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (used.count > max) throw new TooManyTries(Date.parse(used.expires_at) - now);
}
