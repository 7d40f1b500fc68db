import type { Changes, JobMessage } from '@dispatch/domain';
import type { Scope } from '../../services/scope';

/** A phone that was away for long reloads its jobs anyway, and needs no more notices than this. */
const MOST_MESSAGES = 100;

export async function awaitChanges(
  scope: Scope,
  after: number | undefined,
  giveUp: AbortSignal,
): Promise<Changes> {
  const { db, user, company, changeFeed } = scope;
  for (;;) {
    const latest = await db
      .selectFrom('users')
      .innerJoin('companies', 'companies.id', 'users.company_id')
      .select(['companies.revision', 'users.job_revision'])
      .where('users.id', '=', user.id)
      .executeTakeFirstOrThrow();
    const revision = user.role === 'driver' ? latest.job_revision : latest.revision;
    if (revision !== after || giveUp.aborted || changeFeed.closed) {
      return { revision, messages: await messagesBetween(scope, after ?? revision, revision) };
    }
    await changeFeed.wait(company.id, latest.revision, giveUp);
  }
}

async function messagesBetween(
  { db, user }: Scope,
  after: number,
  upTo: number,
): Promise<JobMessage[]> {
  if (after >= upTo || user.role !== 'driver') return [];
  const newestFirst = await db
    .selectFrom('job_messages')
    .select(['kind', 'order_id', 'order_number'])
    .where('driver_id', '=', user.id)
    .where('revision', '>', after)
    .where('revision', '<=', upTo)
    .orderBy('revision', 'desc')
    .orderBy('arrival', 'desc')
    .limit(MOST_MESSAGES)
    .execute();
  return newestFirst.reverse();
}
