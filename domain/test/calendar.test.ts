import { expect, test } from 'vitest';
import { companyDay, companyInstant, companyTimeOfDay, isoTime } from '../src';

test.each([
  ['in winter', '2027-01-06', '08:30', 'Europe/Berlin', '2027-01-06T07:30'],
  ['at midnight', '2027-07-01', '00:00', 'Europe/Berlin', '2027-06-30T22:00'],
  ['just after the clocks go forward', '2027-03-28', '03:00', 'Europe/Berlin', '2027-03-28T01:00'],
  ['at a time that comes twice', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30'],
  ['half an hour off', '2027-01-06', '23:59', 'America/St_Johns', '2027-01-07T03:29'],
  ['beyond the date line', '2027-01-06', '00:10', 'Pacific/Kiritimati', '2027-01-05T10:10'],
])("the company's clock is read both ways %s", (_name, day, time, zone, utc) => {
  const instant = companyInstant(day, time, zone);
  expect(isoTime(instant)).toBe(`${utc}:00.000Z`);
  expect([companyDay(instant, zone), companyTimeOfDay(instant, zone)]).toEqual([day, time]);
});

test('a midnight that the clocks skip still falls on its day', () => {
  const instant = companyInstant('2024-09-08', '00:00', 'America/Santiago');
  expect(isoTime(instant)).toBe('2024-09-08T04:00:00.000Z');
});

test("a zone that this device lacks is read as the device's own", () => {
  const lateEvening = new Date(2027, 0, 6, 23, 45).getTime();
  expect(companyDay(lateEvening, 'Europe/Newtown')).toBe('2027-01-06');
  expect(companyTimeOfDay(lateEvening, 'Europe/Newtown')).toBe('23:45');
});
