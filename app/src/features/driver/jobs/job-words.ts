import { isWithDriver, orderTypeLabels, type Slot } from '@dispatch/domain';
import type { JobView, StorageTrouble, Job } from '@dispatch/sync';
import { countOf } from '../../../utils/format';

export const SLOT_LABELS: Record<Slot, string> = {
  placed: 'Container placed',
  collected: 'Container collected',
};

/** "Pickup #12" */
export function jobName({ type, number }: Job): string {
  return `${orderTypeLabels[type]} #${number}`;
}

export function isToDo({ job, withdrawn }: JobView): boolean {
  return !withdrawn && isWithDriver(job.status);
}

/** "2 jobs and 5 photos" */
export function describeUnsent({ jobs, photos }: { jobs: number; photos: number }): string {
  return countOf(jobs, 'job') + (photos > 0 ? ` and ${countOf(photos, 'photo')}` : '');
}

/** What can be said when no unsent work is to be seen. */
export function describeNothingUnsent(trouble: StorageTrouble | null): string {
  return trouble
    ? "This device's storage has trouble, so it may hold work that the office does not have."
    : 'The office has all your work.';
}
