import { limits } from './limits';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Building a formatter costs far more than using one.
const dayFormats = new Map<string, Intl.DateTimeFormat>();

function dayFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    dayFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormats.set(timeZone, format);
  return format;
}

/** The `YYYY-MM-DD` that a company in this time zone has at this instant. */
export function companyDay(instant: number, timeZone: string): string {
  const [month, day, year] = dayFormat(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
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
