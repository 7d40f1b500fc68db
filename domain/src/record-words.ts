import { formatDay } from './calendar';
import { ALREADY_HERE, containerStateLabels, containerWarningLabels } from './labels';
import type { CorrectableField, FlagReason, ReportFlag } from './wire/flags';
import type { PhotoAbsence } from './wire/photos';
import type { ContainerChange, Place, ReportOrigin } from './wire/reports';

export const reportOriginLabels: Record<ReportOrigin, string> = {
  driver: 'Reported by the driver',
  office_entry: 'Entered by the office',
  acceptance: 'Accepted as done',
  correction: 'Corrected by the office',
  addition: 'Added to by the driver',
  confirmation: 'Confirmed by the phone',
  retraction: 'Did not happen',
};

export const photoAbsenceLabels: Record<PhotoAbsence, string> = {
  discarded: 'Discarded by the driver',
  gone: 'No longer on the phone',
  overdue: 'Missing for over a day',
  lost: 'Missing from the server',
};

export const correctableFieldLabels: Record<CorrectableField, string> = {
  placed_number: 'placed container',
  collected_number: 'collected container',
  weight_note: 'weight',
  at: 'time',
  driver_id: 'driver',
};

/** Short enough for a row of a list. */
export const flagLabels: Record<FlagReason, string> = {
  refused: 'Report refused',
  resent: 'Report sent again',
  not_done: 'Could not be done',
  problem: 'Problem',
  added_after_retraction: 'Late addition',
  correction_kept: 'Driver disagrees',
  number_changed: 'Number changed',
  outranked: 'Place in doubt',
  container_warning: 'Container warning',
  already_here: 'Already on site',
  plan_changed: 'Plan had changed',
  day_changed: 'Done on another day',
  address_changed: 'Address changed',
  photo_missing: 'Photo missing',
  photo_reused: 'Photo reused',
  old_photo: 'Old photo',
  time_adjusted: 'Time adjusted',
};

const nameOf = (field?: CorrectableField): string => (field ? correctableFieldLabels[field] : '');

const SENTENCES: Record<FlagReason, (flag: ReportFlag) => string> = {
  refused: () => 'This report was refused, so it changed nothing.',
  resent: () => 'The server had lost this report, as after a restore, and the phone sent it again.',
  not_done: () => 'The driver could not do the job.',
  problem: () => 'The driver reported a problem.',
  added_after_retraction: () => 'The driver added to work that is recorded as not having happened.',
  correction_kept: ({ field, from, to }) =>
    `The driver gave ${to} as the ${nameOf(field)}. What the office entered${from ? `, ${from},` : ''} stands.`,
  number_changed: ({ field, from, to }) =>
    `The driver changed the ${nameOf(field)}${from ? ` from ${from}` : ''} to ${to}.`,
  outranked: ({ number, from, to }) =>
    `${number}: this job left it ${from}, but the office later recorded it ${to}.`,
  container_warning: ({ number, warning = 'unknown' }) =>
    warning === 'unknown'
      ? `${number} was not in the inventory, and has been added.`
      : `${number}: ${containerWarningLabels[warning]}.`,
  already_here: ({ number }) => `${number}: ${ALREADY_HERE}.`,
  plan_changed: () => 'The job had been planned anew meanwhile, and the new plan stands.',
  day_changed: ({ from, to }) =>
    from && to
      ? `The job was done on ${formatDay(from)}, but had been moved to ${formatDay(to)}.`
      : 'The job had been moved to another day.',
  address_changed: ({ from, to }) =>
    from && to
      ? `The phone showed ${from}. The address is now ${to}.`
      : 'The phone showed another address than the order had.',
  photo_missing: () => 'A photo did not arrive.',
  photo_reused: ({ from }) =>
    `A photo was first sent with a report from ${from ?? 'another site'}.`,
  old_photo: () => 'A photo from the gallery was taken over a day before the work.',
  time_adjusted: () => 'The reported time was impossible, so the nearest possible time is used.',
};

export function describeFlag(flag: ReportFlag): string {
  return SENTENCES[flag.reason](flag);
}

/** "at 1 Mill Lane", "in yard". */
export function describePlace({ state, site_address }: Omit<Place, 'site_id'>): string {
  if (state === 'at_customer' && site_address) return `at ${site_address}`;
  return state === 'maintenance' ? 'in maintenance' : containerStateLabels[state].toLowerCase();
}

export function describeContainerChange({ number, from, to }: ContainerChange): string {
  if (!to) return `${number} is removed from the inventory.`;
  if (!from) return `${number} is added to the inventory, ${describePlace(to)}.`;
  if (from.state === to.state && from.site_id === to.site_id) {
    return `${number} stays ${describePlace(to)}.`;
  }
  return `${number} is now ${describePlace(from)}, and will be ${describePlace(to)}.`;
}
