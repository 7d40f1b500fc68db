import { limits } from './limits';
import { messages } from './messages';
import type { ContainerState } from './wire/containers';
import type { FieldErrors } from './wire/errors';
import type { ContainerWarning } from './wire/flags';
import type { OrderType } from './wire/orders';
import type { Slot } from './wire/reports';

/** The container numbers that each type of order needs, in the order of the work. */
export const SLOTS_OF: Record<OrderType, readonly Slot[]> = {
  delivery: ['placed'],
  exchange: ['placed', 'collected'],
  pickup: ['collected'],
  empty_return: ['collected'],
};

export type SlotNumbers = { [Name in Slot as `${Name}_number`]?: string | null };

export interface Work {
  type: OrderType;
  site_id: string;
  container_type_id: string;
}

export interface Whereabouts {
  state: ContainerState;
  site_id: string | null;
}

export interface ContainerMove extends Whereabouts {
  slot: Slot;
  number: string;
}

/** Everything that keeps a completion from being accepted. Numbers are already tidied. */
export function completionErrors(
  type: OrderType,
  report: SlotNumbers & { photos: readonly unknown[] },
): FieldErrors {
  const errors: FieldErrors = {};
  const slots = SLOTS_OF[type];
  for (const slot of slots) {
    if (!report[`${slot}_number`]) {
      errors[`${slot}_number`] = `Enter the number of the container you ${slot}`;
    }
  }
  if (
    slots.length > 1 &&
    report.placed_number &&
    report.placed_number === report.collected_number
  ) {
    errors.collected_number = "The same container can't be both placed and collected";
  }
  if (report.photos.length === 0) errors.photos = messages.photoRequired;
  if (report.photos.length > limits.photosPerReport) errors.photos = messages.tooManyPhotos;
  return errors;
}

/** Where a completion leaves its containers. A number that the order's type has no slot for moves nothing. */
export function containerMoves(work: Work, numbers: SlotNumbers): ContainerMove[] {
  return SLOTS_OF[work.type].flatMap((slot): ContainerMove[] => {
    const number = numbers[`${slot}_number`];
    if (!number) return [];
    const staysOnSite = slot === 'placed' || work.type === 'empty_return';
    return staysOnSite
      ? [{ slot, number, state: 'at_customer', site_id: work.site_id }]
      : [{ slot, number, state: 'in_yard', site_id: null }];
  });
}

/** Where the records disagree with the driver. The driver sees the container, so none of these refuses. */
export function containerWarnings(
  work: Work,
  slot: Slot,
  container: (Whereabouts & { type_id: string }) | undefined,
): ContainerWarning[] {
  if (!container) return ['unknown'];
  const { state, site_id, type_id } = container;
  const warnings: ContainerWarning[] = [];
  if (state === 'maintenance' || state === 'retired') warnings.push(state);
  else if (state === 'at_customer' && site_id !== work.site_id) warnings.push('elsewhere');
  else if (state !== 'at_customer' && slot === 'collected') warnings.push('not_on_site');
  if (type_id !== work.container_type_id) warnings.push('other_type');
  return warnings;
}

/** One more such disagreement. It is no `ContainerWarning`, since older phones know only those. */
export function standsHereAlready(
  work: Pick<Work, 'site_id'>,
  slot: Slot,
  container: Whereabouts | undefined,
): boolean {
  return (
    slot === 'placed' && container?.state === 'at_customer' && container.site_id === work.site_id
  );
}
