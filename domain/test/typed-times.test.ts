import { expect, test } from 'vitest';
import { fields } from '../src';

test.each([
  ['8', '08:00'],
  ['14', '14:00'],
  ['0', '00:00'],
  ['0800', '08:00'],
  ['830', '08:30'],
  ['8.30', '08:30'],
  ['8,30', '08:30'],
  [' 8 30 ', '08:30'],
  ['14h15', '14:15'],
  ['８：３０', '08:30'],
  ['2pm', '14:00'],
  ['12.15 AM', '00:15'],
  ['12 pm', '12:00'],
])('the time %j is %s', (typed, stored) => {
  expect(fields.timeOfDay.parse(typed)).toBe(stored);
});

test.each(['8.5', '83', '860', '2400', '13pm', '08000', '8-12', 'noon'])(
  'the time %j is refused, not guessed',
  (typed) => {
    expect(fields.timeOfDay.safeParse(typed).error.issues[0].message).toBe('Enter a time as HH:MM');
  },
);
