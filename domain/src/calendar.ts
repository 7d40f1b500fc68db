import { limits } from './limits';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/**
 * Formats instants on a company's clock. A phone with old zone data may lack the company's zone. It
 * then uses its own, which is nearly always the same.
 */
export function clockFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (instant: number, timeZone: string) => string {
  // Building a formatter costs far more than using one.
  const formats = new Map<string, Intl.DateTimeFormat>();
  return (instant, timeZone) => {
    const format =
      formats.get(timeZone) ??
      new Intl.DateTimeFormat(locale, isTimeZone(timeZone) ? { ...options, timeZone } : options);
    formats.set(timeZone, format);
    return format.format(instant);
  };
}

const monthDayYear = clockFormat('en-US', { year: 'numeric', month: '2-digit', day: '2-digit' });

/** The `YYYY-MM-DD` that a company in this time zone has at this instant. */
export function companyDay(instant: number, timeZone: string): string {
  const [month, day, year] = monthDayYear(instant, timeZone).split('/');
  return `${year}-${month}-${day}`;
}

/** The `HH:MM` that a company in this time zone has at this instant. */
export const companyTimeOfDay = clockFormat('en-GB', {
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/**
 * When the company's clock shows this `HH:MM` on this day. Where the clocks go back, it is the first
 * of the two. Where they skip it, it is that far past the change.
 */
export function companyInstant(day: string, timeOfDay: string, timeZone: string): number {
  const shownAt = (instant: number): number =>
    Date.parse(`${companyDay(instant, timeZone)}T${companyTimeOfDay(instant, timeZone)}Z`);
  const wanted = Date.parse(`${day}T${timeOfDay}Z`);
  const byOffsetAt = (instant: number): number => wanted - (shownAt(instant) - instant);
  const [before, after] = [byOffsetAt(wanted - DAY), byOffsetAt(wanted + DAY)];
  return shownAt(before) !== wanted && shownAt(after) === wanted ? after : before;
}

const dayInWords = clockFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** "Wed 6 Jan 2027". A day has no time zone, so the device's own must not shift it. */
export function formatDay(day: string): string {
  return dayInWords(Date.parse(day), 'UTC').replace(',', '');
}

export function addDays(day: string, count: number): string {
  return isoTime(Date.parse(day) + count * DAY).slice(0, 10);
}

/** The first day whose orders a driver may still see. */
export function historyStart(today: string): string {
  return addDays(today, -limits.historyDays);
}

export function isoTime(instant: number): string {
  return new Date(instant).toISOString();
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
