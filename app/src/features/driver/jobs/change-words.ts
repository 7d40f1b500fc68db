import { orderTypeLabels, type OrderType } from '@dispatch/domain';
import type { FieldChange, JobView, NewsField } from '@dispatch/sync';
import { formatDay } from '../../../utils/format';

const FIELD_LABELS: Record<NewsField, string> = {
  type: 'Job',
  customer_name: 'Customer',
  customer_phone: 'Phone',
  site_address: 'Site',
  access_notes: 'Access',
  container_type_name: 'Container',
  expected_number: 'Expected container',
  material: 'Material',
  date: 'Date',
  window_start: 'Earliest time',
  window_end: 'Latest time',
  notes: 'Notes',
};

const WORK_FIELDS = ['type', 'site_address', 'container_type_name'] as const;

function inWords(field: NewsField, value: string): string {
  if (field === 'type') return orderTypeLabels[value as OrderType];
  return field === 'date' ? formatDay(value) : value;
}

/** "Site: now 2 Mill Lane (was 1 Sample Street)" */
export function describeChange({ field, before, now }: FieldChange): string {
  const present = now ? `now ${inWords(field, now)}` : 'removed';
  return `${FIELD_LABELS[field]}: ${present}${before ? ` (was ${inWords(field, before)})` : ''}`;
}

/** "site, notes" */
export function nameChanges(changes: readonly FieldChange[]): string {
  return changes.map(({ field }) => FIELD_LABELS[field].toLowerCase()).join(', ');
}

/** How the work differs from what the driver began or did, and then any other unseen change. */
export function describeChangedWork({ job, changedFrom, news }: JobView): string {
  const work = WORK_FIELDS.map((field) => ({
    field,
    before: (changedFrom ?? job)[field],
    now: job[field],
  })).filter(({ before, now }) => before !== now);
  const others = (news?.kind === 'changed' ? news.changes : []).filter(
    ({ field }) => !WORK_FIELDS.some((name) => name === field),
  );
  const lines = [...work, ...others].map(describeChange);
  return lines.join('\n') || 'It was edited or reopened, and asks for the same work as before.';
}
