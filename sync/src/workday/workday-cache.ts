import { changedFields, containerMoves, isEmpty, type Order, type Workday } from '@dispatch/domain';
import { original } from 'immer';
import type { PendingAction } from '../stored/actions';
import { jobSchema, type Job } from '../stored/job';
import type { OwnMove, WorkdayCache } from '../stored/workday';
import { unseenAfter } from './news';

/** A report that is sent again moves nothing: its work is old news. */
export function movesOf(action: PendingAction): OwnMove[] {
  if ((action.kind !== 'complete' && action.kind !== 'amend') || action.resent) return [];
  const { basis, payload } = action;
  const completionId = 'completion_id' in payload ? payload.completion_id : action.id;
  return containerMoves(basis, payload).map(({ slot, number, state, site_id }) => ({
    source: `${completionId}/${slot}`,
    number,
    state,
    site_id,
    type_id: basis.container_type_id,
    type_name: basis.container_type_name,
  }));
}

export function cachedJob(cache: WorkdayCache, orderId: string): Job | undefined {
  return cache.jobs.find(({ id }) => id === orderId);
}

/** Going through a month of jobs is far slower on a draft. */
function asStored(draft: WorkdayCache): WorkdayCache {
  return original(draft) ?? draft;
}

function replaceJobs(cache: WorkdayCache, jobs: Job[]): void {
  const stored = asStored(cache);
  // On a phone's first list every job would be new.
  if (stored.loaded) cache.unseen = unseenAfter(stored, jobs);
  cache.jobs = jobs;
}

/** Takes in the parts that the server sent. `since` is the first day whose jobs it lists. */
export function takeInWorkday(
  cache: WorkdayCache,
  { jobs, stock, reports, tags }: Pick<Workday, 'jobs' | 'stock' | 'reports' | 'tags'>,
  since: string,
): void {
  if (!jobs && !stock && !reports && cache.moves.length === 0) return;
  if (jobs) {
    const earlier = new Map(asStored(cache).jobs.map((job) => [job.id, job]));
    // An unchanged job stays the same object, so that its card is not drawn again.
    const reuse = (job: Job): Job => {
      const old = earlier.get(job.id);
      return old && isEmpty(changedFields(old, job)) ? old : job;
    };
    replaceJobs(
      cache,
      jobs.map((job) => reuse(jobSchema.parse(job))),
    );
    for (const [id, seen] of Object.entries(cache.unseen)) {
      if (seen && seen.date < since && !jobs.some((job) => job.id === id)) delete cache.unseen[id];
    }
    cache.loaded = true;
  }
  if (stock) cache.stock = stock;
  if (reports) cache.reports = reports;
  Object.assign(cache.tags, tags);
  cache.moves = [];
  cache.answers += 1;
}

/**
 * Takes in the order that answered a step, or null for one that is no longer this driver's. A late
 * answer gives way to whatever a list has said since the step was sent.
 */
export function takeInOrder(
  cache: WorkdayCache,
  asSent: Job | undefined,
  order: Order | null,
): void {
  const { jobs } = asStored(cache);
  cache.answers += 1;
  const cached = jobs.find(({ id }) => id === (order ?? asSent)?.id);
  if (!cached) return;
  const job = jobSchema.safeParse(order).data;
  // A lower version alone does not make an answer late, since a restore takes versions back.
  const listHasChanged = cached.version !== asSent?.version;
  if (listHasChanged && (!job || job.version < cached.version)) return;
  replaceJobs(
    cache,
    jobs.flatMap((each) => (each === cached ? (job ?? []) : each)),
  );
  delete cache.tags.jobs;
}
