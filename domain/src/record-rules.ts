import { DAY } from './calendar';
import { workDiffers } from './order-rules';
import type { FlagReason, ReportFlag } from './wire/flags';
import type { Order } from './wire/orders';
import type { PhotoReference } from './wire/photos';
import type { Report } from './wire/reports';

/** The office can accept this report as done. Taking one back may have been a mistake too. */
export function isAcceptable({ kind, state }: Pick<Report, 'kind' | 'state'>): boolean {
  return kind === 'completion' && (state === 'refused' || state === 'retracted');
}

export type AcceptanceDoubt = 'completed' | 'work_changed' | 'driver_changed';

/** Why two jobs may have happened. With any doubt, the office says "instead" or "as well". */
export function acceptanceDoubts(order: Order, report: Report): AcceptanceDoubt[] {
  const doubts: AcceptanceDoubt[] = [];
  const wasStale = report.refusal === 'stale' && !report.resent;
  const lacksWork = !report.site_id || !report.type || !report.container_type_id;
  if (order.status === 'completed') doubts.push('completed');
  if (workDiffers(report, order) || (wasStale && lacksWork)) doubts.push('work_changed');
  if (order.driver_id !== report.by_user) doubts.push('driver_changed');
  return doubts;
}

/** A completion that counts and has the same numbers, so it may tell of the very same trip. */
export function standingTwin(
  reports: Report[],
  report: Pick<Report, 'placed_number' | 'collected_number'>,
): Report | undefined {
  return reports.find(
    (other) =>
      other.state === 'standing' &&
      other.kind === 'completion' &&
      other.placed_number === report.placed_number &&
      other.collected_number === report.collected_number,
  );
}

const TOLD_TO_DRIVERS: readonly FlagReason[] = [
  'day_changed',
  'address_changed',
  'plan_changed',
  'correction_kept',
];

/** The other flags are the office's business, and may name other customers' sites. */
export function isToldToDriver({ reason }: ReportFlag): boolean {
  return TOLD_TO_DRIVERS.includes(reason);
}

/** A picture that was taken over a day before the work can't show it. */
export function isOldPhoto(
  { file_taken_at }: Pick<PhotoReference, 'file_taken_at'>,
  workedAt: string,
): boolean {
  return !!file_taken_at && Date.parse(workedAt) - Date.parse(file_taken_at) > DAY;
}
