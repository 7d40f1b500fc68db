import { clockFormat, type Order } from '@dispatch/domain';

export { formatDay } from '@dispatch/domain';

const dateAndTime = clockFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

/** "6 Jan 2027, 14:05" on the company's clock. */
export function formatInstant(instant: string, timeZone: string): string {
  return dateAndTime(Date.parse(instant), timeZone);
}

export function formatWindow(order: Pick<Order, 'window_start' | 'window_end'>): string | null {
  const { window_start: start, window_end: end } = order;
  if (start && end) return `${start}–${end}`;
  if (start) return `from ${start}`;
  return end && `until ${end}`;
}

/** The parts that are there, with a dot between them. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "3 jobs", for a thing whose plural ends in s. */
export function countOf(count: number, thing: string): string {
  return `${count} ${thing}${count === 1 ? '' : 's'}`;
}
