/** The refusals after which the server keeps the report for the office. */
const KEPT_FOR_OFFICE = ['cancelled', 'reassigned', 'stale', 'wrong_status'];

/** Whether the server has a report that it answered in this way. */
export function isKeptForOffice(refusal: { code: string | null } | null): boolean {
  return refusal === null || KEPT_FOR_OFFICE.some((code) => code === refusal.code);
}
