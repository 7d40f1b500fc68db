import { companyDay, type Company, type User } from '@dispatch/domain';
import type { Row } from '../db/schema';
import type { Services } from './services';
import { inTurn } from './turns';

/** Who is asking, and when. */
export interface Scope extends Services {
  user: User;
  company: Company;
  now: number;
}

/** A scope whose `db` is a transaction that holds the company's write lock. */
export interface Write extends Scope {
  revision: number;
}

/** For work in a user's name that no access token vouches for. */
export async function scopeOf(
  services: Services,
  userId: string,
): Promise<Scope & { user: Row<'users'> }> {
  const { db } = services;
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', user.company_id)
    .executeTakeFirstOrThrow();
  return { ...services, now: services.clock(), user, company };
}

export function today({ now, company }: Scope): string {
  return companyDay(now, company.time_zone);
}

/**
 * Raising the revision first makes a company's writes take turns, in either database and across
 * processes. So whatever `work` reads stays true until it commits, and revisions commit in order.
 */
export async function inWrite<Result>(
  scope: Scope,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  const transact = (): Promise<Result> =>
    scope.db.transaction().execute(async (db) => {
      const { revision } = await db
        .updateTable('companies')
        .set((eb) => ({ revision: eb('revision', '+', 1) }))
        .where('id', '=', scope.company.id)
        .returning('revision')
        .executeTakeFirstOrThrow();
      return work({ ...scope, db, revision, now: scope.clock() });
    });
  const result = await inTurn(scope.company.id, transact);
  scope.changeFeed.announce(scope.company.id);
  return result;
}

/** Several reads that see the records at one moment. */
export function inSnapshot<Result>(
  scope: Scope,
  work: (snapshot: Scope) => Promise<Result>,
): Promise<Result> {
  return scope.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => work({ ...scope, db }));
}
