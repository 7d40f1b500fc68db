import { containerMoves, type Order } from '@dispatch/domain';
import { jobSchema, type Job } from '../stored/job';
import type { PendingStep } from '../stored/outbox';
import type { OwnMove, WorkdayCache } from '../stored/workday';

export function movesOf(step: PendingStep): OwnMove[] {
  if (step.kind !== 'complete') return [];
  const { container_type_id: type_id, container_type_name: type_name } = step.basis;
  return containerMoves(step.basis, step.payload).map(({ number, state, site_id }) => ({
    number,
    state,
    site_id,
    type_id,
    type_name,
  }));
}

export function cachedJob(cache: WorkdayCache, orderId: string): Job | undefined {
  return cache.jobs.find(({ id }) => id === orderId);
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
  cache.answers += 1;
  const position = cache.jobs.findIndex(({ id }) => id === (order ?? asSent)?.id);
  const cached = cache.jobs[position];
  if (!cached) return;
  const job = jobSchema.safeParse(order).data;
  if (job && job.version >= cached.version) cache.jobs[position] = job;
  if (!job && cached.version === asSent?.version) cache.jobs.splice(position, 1);
}
