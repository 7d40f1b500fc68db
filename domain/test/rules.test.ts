import { describe, expect, test } from 'vitest';
import {
  addDays,
  canMove,
  companyDay,
  compareStops,
  completionErrors,
  containerMoves,
  containerWarnings,
  orderStatusSchema,
  pastDateErrors,
  scheduleErrors,
} from '../src';

const work = (type) => ({ type, site_id: 'here', container_type_id: 'skip' });

describe("the company's day", () => {
  test.each([
    ['2027-03-09T23:30:00Z', 'Europe/Berlin', '2027-03-10'],
    ['2027-03-10T07:30:00Z', 'America/Los_Angeles', '2027-03-09'],
    ['2027-03-28T21:59:00Z', 'Europe/Berlin', '2027-03-28'],
    ['2027-03-28T22:00:00Z', 'Europe/Berlin', '2027-03-29'],
  ])('at %s in %s is %s', (instant, zone, day) => {
    expect(companyDay(Date.parse(instant), zone)).toBe(day);
  });

  test('days add up across a clock change and a leap day', () => {
    expect(addDays('2027-03-27', 2)).toBe('2027-03-29');
    expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  });

  test('today is never past', () => {
    expect(pastDateErrors('2027-03-10', '2027-03-10')).toEqual({});
    expect(pastDateErrors('2027-03-09', '2027-03-10')).toHaveProperty('date');
  });
});

describe('orders', () => {
  test('any order but a completed one can be cancelled', () => {
    const cancellable = orderStatusSchema.options.filter((status) => canMove(status, 'cancelled'));
    expect(cancellable).toEqual(['draft', 'scheduled', 'assigned', 'in_progress']);
  });

  test('scheduling names every missing field and a backward window at once', () => {
    const errors = scheduleErrors({ window_start: '12:00', window_end: '12:00' });
    expect(Object.keys(errors)).toEqual([
      'customer_id',
      'site_id',
      'type',
      'container_type_id',
      'date',
      'window_end',
    ]);
  });

  test('stops go by day, then stop number, with unnumbered ones last', () => {
    const stops = [
      { number: 1, date: '2027-03-11', sequence: 1 },
      { number: 2, date: '2027-03-10', sequence: null },
      { number: 3, date: '2027-03-10', sequence: 10 },
      { number: 4, date: '2027-03-10', sequence: 2 },
    ];
    expect(stops.sort(compareStops).map(({ number }) => number)).toEqual([4, 3, 2, 1]);
  });
});

describe('completions', () => {
  test.each([
    ['delivery', ['placed_number', 'photos']],
    ['exchange', ['placed_number', 'collected_number', 'photos']],
    ['pickup', ['collected_number', 'photos']],
    ['empty_return', ['collected_number', 'photos']],
  ])('an empty %s lacks %j', (type, fields) => {
    expect(Object.keys(completionErrors(type, { photos: [] }))).toEqual(fields);
  });

  test('one number in both slots of an exchange is an error', () => {
    const errors = completionErrors('exchange', {
      placed_number: 'A',
      collected_number: 'A',
      photos: [1],
    });
    expect(Object.keys(errors)).toEqual(['collected_number']);
  });

  test.each([
    ['delivery', ['P at_customer here']],
    ['exchange', ['P at_customer here', 'C in_yard null']],
    ['pickup', ['C in_yard null']],
    ['empty_return', ['C at_customer here']],
  ])('a %s leaves %j', (type, expected) => {
    const moves = containerMoves(work(type), { placed_number: 'P', collected_number: 'C' });
    expect(moves.map(({ number, state, site_id }) => `${number} ${state} ${site_id}`)).toEqual(
      expected,
    );
  });

  test.each([
    ['placed', undefined, ['unknown']],
    ['placed', { state: 'in_yard', type_id: 'skip' }, []],
    ['placed', { state: 'at_customer', site_id: 'there', type_id: 'skip' }, ['elsewhere']],
    ['placed', { state: 'retired', type_id: 'roll-off' }, ['retired', 'other_type']],
    ['collected', { state: 'at_customer', site_id: 'here', type_id: 'skip' }, []],
    ['collected', { state: 'in_yard', type_id: 'skip' }, ['not_on_site']],
  ])('%s %j warns of %j', (slot, container, warnings) => {
    expect(containerWarnings(work('exchange'), slot, container)).toEqual(warnings);
  });
});
