import { isWithDriver, JOB_DETAILS } from '@dispatch/domain';
import type { Job } from '../stored/job';
import type { WorkdayCache } from '../stored/workday';

const NEWS_FIELDS = [
  'type',
  'customer_name',
  'customer_phone',
  'site_address',
  'access_notes',
  'container_type_name',
  'expected_number',
  ...JOB_DETAILS,
] as const;
export type NewsField = (typeof NEWS_FIELDS)[number];

export interface FieldChange {
  field: NewsField;
  before: string | null;
  now: string | null;
}

/** What the office did to a job since the driver last saw it. Recorded is "recorded as done". */
export type News =
  | { kind: 'new' | 'cancelled' | 'removed' | 'recorded' }
  | { kind: 'changed'; changes: FieldChange[] };

/** `seen` is null for a job that was not to do then, and `job` is undefined once it is not listed. */
export function newsOf(seen: Job | null, job: Job | undefined): News | null {
  if (!seen) return job && isWithDriver(job.status) ? { kind: 'new' } : null;
  if (!job) return { kind: 'removed' };
  if (job.status === 'cancelled') return { kind: 'cancelled' };
  if (job.status === 'completed') return job.completion_id ? null : { kind: 'recorded' };
  const changes = NEWS_FIELDS.filter((field) => job[field] !== seen[field]).map((field) => ({
    field,
    before: seen[field],
    now: job[field],
  }));
  return changes.length > 0 ? { kind: 'changed', changes } : null;
}

/** What is unseen once `jobs` replace the cached ones. A change that is taken back is no news. */
export function unseenAfter(cache: WorkdayCache, jobs: readonly Job[]): WorkdayCache['unseen'] {
  const seen = new Map<string, Job | null>([
    ...jobs.map(({ id }) => [id, null] as const),
    ...cache.jobs.filter(({ status }) => isWithDriver(status)).map((job) => [job.id, job] as const),
    ...Object.entries(cache.unseen),
  ]);
  const listed = new Map(jobs.map((job) => [job.id, job]));
  return Object.fromEntries([...seen].filter(([id, job]) => newsOf(job, listed.get(id))));
}
