import {
  containerMoves,
  containerStateSchema,
  jobSchema,
  stockGroupSchema,
  type Job,
  type Order,
} from '@dispatch/domain';
import { z } from 'zod';
import type { PendingStep } from '../outbox/outbox';

/** Where the driver's own completion left a container, and the type it has if it is new. */
const ownMoveSchema = z.object({
  number: z.string(),
  state: containerStateSchema,
  site_id: z.string().nullable(),
  type_id: z.string(),
  type_name: z.string(),
});
export type OwnMove = z.infer<typeof ownMoveSchema>;

/** The server's last word, kept for working without signal. */
export const workdayCacheSchema = z.object({
  format: z.literal(1),
  /** Counts the answers taken in, so that a list which was overtaken on its way can be told. */
  answers: z.number(),
  loaded: z.boolean(),
  jobs: z.array(jobSchema),
  stock: z.array(stockGroupSchema),
  /** Accepted since the stock was read. */
  moves: z.array(ownMoveSchema),
});
export type WorkdayCache = z.infer<typeof workdayCacheSchema>;

export const EMPTY_CACHE: WorkdayCache = {
  format: 1,
  answers: 0,
  loaded: false,
  jobs: [],
  stock: [],
  moves: [],
};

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
