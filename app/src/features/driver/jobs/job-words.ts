import { orderTypeLabels, type Slot, type SlotNumbers } from '@dispatch/domain';
import type { StorageTrouble, Job } from '@dispatch/sync';
import { countOf, joinParts } from '../../../utils/format';

export const SLOT_LABELS: Record<Slot, string> = {
  placed: 'Container placed',
  collected: 'Container collected',
};

/** "Pickup #12" */
export function jobName({ type, number }: Pick<Job, 'type' | 'number'>): string {
  return `${orderTypeLabels[type]} #${number}`;
}

/** "Placed AB-12 · Collected AB-7" */
export function describeNumbers({ placed_number, collected_number }: SlotNumbers): string {
  return joinParts(
    placed_number && `Placed ${placed_number}`,
    collected_number && `Collected ${collected_number}`,
  );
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
