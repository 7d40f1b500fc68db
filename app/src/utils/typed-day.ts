import { fields } from '@dispatch/domain';

const DAY_FIRST = /^(\d\d?)\D+(\d\d?)\D+(\d\d|\d{4})$/;
const WITHOUT_SEPARATORS = /^(\d\d)(\d\d)(\d\d|\d{4})$/;

/** The `YYYY-MM-DD` of `6/1/2027`, `06.01.27`, `06012027` or `2027-01-06`, or null if it is no day. */
export function readTypedDay(typed: string): string | null {
  const text = typed.trim();
  const [, day, month, year] = DAY_FIRST.exec(text) ?? WITHOUT_SEPARATORS.exec(text) ?? [];
  const yearFirst =
    day && month && year
      ? `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
      : text;
  return fields.day.safeParse(yearFirst).data ?? null;
}
