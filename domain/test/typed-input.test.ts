import { expect, test } from 'vitest';
import { fields, newContainerTypeSchema, numberKey, searchKey } from '../src';

const volume = newContainerTypeSchema.shape.volume_m3;
const schemas = { ...fields, volume };

test.each([
  ['containerNumber', ' ab-12 ', 'AB-12'],
  ['containerNumber', 'ab–12\u200b', 'AB-12'],
  ['containerNumber', 'ａｂ\u00a0 １２', 'AB 12'],
  ['email', ' Yard.Office@Example.COM ', 'yard.office@example.com'],
  ['email', 'büro@müller.example', 'büro@müller.example'],
  ['timeOfDay', '8:00', '08:00'],
  ['timeOfDay', ' 14.30', '14:30'],
  ['volume', '7,5', 7.5],
  ['volume', ' 0.3 ', 0.3],
  ['volume', 10, 10],
  ['optionalNote', '  ', null],
  ['optionalNote', 'Gate\r\ncode\u0000 12 ', 'Gate\ncode 12'],
  ['optionalLine', 'Mu\u0308ll  \t👷‍♀️', 'Müll 👷‍♀️'],
  ['password', ' cafe\u0301 ', ' café '],
])('%s %j becomes %j', (field, typed, stored) => {
  expect(schemas[field].parse(typed)).toBe(stored);
});

test.each([
  ['containerNumber', '   ', 'Enter a container number'],
  ['containerNumber', 'X'.repeat(21), 'Use at most 20 characters'],
  ['email', 'a@example.com\nBcc: b@example.com', 'Enter a valid e-mail address'],
  ['day', '2027-02-30', 'Enter a date as YYYY-MM-DD'],
  ['timeOfDay', '24:00', 'Enter a time as HH:MM'],
  ['volume', '1.000,5', 'Enter a volume such as 7.5'],
  ['volume', '7,55', 'Use at most one decimal place'],
  ['timeZone', 'Berlin', 'Choose a time zone such as Europe/Berlin'],
])('%s %j is refused with "%s"', (field, typed, message) => {
  expect(schemas[field].safeParse(typed).error.issues[0].message).toBe(message);
});

test('searches ignore letter case and accents, and numbers their separators', () => {
  expect(searchKey('müller straße')).toBe(searchKey('MÜLLER  STRASSE'));
  expect(searchKey('muller')).toBe(searchKey('Mu\u0308ller'));
  expect(numberKey('ab 12')).toBe(numberKey('AB-12'));
});
