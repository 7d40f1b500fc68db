import { readTypedDay } from '../src/utils/typed-day';

test.each(['6/1/2027', '06.01.27', ' 6 1 2027 ', '6-1-27', '06012027', '060127', '2027-01-06'])(
  '%j is 6 January 2027',
  (typed) => expect(readTypedDay(typed)).toBe('2027-01-06'),
);

test.each(['6', '6/1', '6/1/202', '30/02/2027', '1/13/2027', 'soon'])('%j is no day', (typed) =>
  expect(readTypedDay(typed)).toBeNull(),
);
