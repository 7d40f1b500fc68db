import { expect, test } from 'vitest';
import { findNumber, numberKey, numbersMatch } from '../src';

test.each([
  ['ab12', 'AB-12', true],
  ['AB 12', 'AB-12', true],
  ['ab_12', 'AB–12', true],
  ['s5012', 'S5-012', true],
  ['S 5 012', 'S5-012', true],
  ['12-3', '1-23', false],
  ['123', '1-23', true],
  ['S5-O12', 'S5-012', false],
  ['Ö-1', 'O-1', false],
  ['007', '7', false],
  ['--', '++', false],
])('%s and %s match: %s', (a, b, matches) => {
  expect([numbersMatch(a, b), numbersMatch(b, a)]).toEqual([matches, matches]);
  if (matches) expect(numberKey(a)).toBe(numberKey(b));
});

test('a typed number is itself, or else the only one that it matches', () => {
  const stored = ['AB-12', 'AB12', '1-23', '12-3', 'CD-34'];
  const typed = ['ab12', 'ab-12', 'ab 12', '123', '1 23', 'cd34', 'cd3'];
  expect(typed.map((number) => findNumber(number, stored))).toEqual([
    'AB12',
    'AB-12',
    undefined,
    undefined,
    '1-23',
    'CD-34',
    undefined,
  ]);
});
