import { beforeEach, expect, test } from 'vitest';
import type { Site } from '@dispatch/domain';
import {
  csvRows,
  exported,
  importCall,
  importFile,
  placesOf,
  recordsOf,
  workbookOf,
} from './support/spreadsheets';
import { expectInvalid, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const HEAD = 'Number,Type,State,Customer,Address,On site since\n';
const atDecks = (number: string, since: string) =>
  `${number},Skip 7 m³,,Dummy Decks,4 Mill Lane,"${since}"\n`;

const run = (file: string | Buffer, query = '') =>
  importFile(yard.admin, 'containers', file, query);
const containers = () => recordsOf(yard.admin, 'containers');

let site: Site;
beforeEach(async () => {
  site = await yard.company.addSite('Dummy Decks', '4 Mill Lane');
});

test('containers are stored with where they stand and since when, once', async () => {
  const file = `${HEAD}ab-10,SKIP 7M3,on hire,DUMMY DECKS,,2030-01-31\n007,skip 5 m³,Repair\nAB-2,Skip 5 m³`;
  expect(await run(file)).toMatchObject({ created: 3, errors: [] });
  expect(await run(file.replace('ab-10', 'AB 10'))).toMatchObject({ created: 0, unchanged: 3 });
  expect(await containers()).toEqual([
    "'007|Skip 5 m³|Maintenance|||",
    'AB-2|Skip 5 m³|In yard|||',
    'AB-10|Skip 7 m³|At customer|Dummy Decks|4 Mill Lane|2030-01-31',
  ]);
  expect((await yard.admin.get('/containers?q=ab10')).items).toMatchObject([
    { current_site_id: site.id, on_site_since: '2030-01-30T23:00:00.000Z' },
  ]);
});

test('one column may hold both the addresses and "Yard"', async () => {
  const rows = 'A,Skip 7 m³,,Yard\nB,Skip 7 m³,,workshop\nC,Skip 7 m³,Dummy Decks,4 Mill Lane';
  await run(`Skip,Size,Client,Location\n${rows}`);
  expect((await containers()).map((line) => line.split('|')[2])).toEqual([
    'In yard',
    'Maintenance',
    'At customer',
  ]);
});

test('each error names its row and column', async () => {
  const rows = [
    'AB-1,Skip 7 m³',
    ',Skip 7 m³',
    'ab 1,Skip 7 m³',
    'AB-2,Bucket',
    'AB-3,,',
    'AB-4,Skip 7 m³,At customer',
    'AB-5,Skip 7 m³,Lost',
    'AB-6,Skip 7 m³,,Nobody,4 Mill Lane',
    'AB-7,Skip 7 m³,,Dummy Decks,5 Mill Lane',
    'AB-8,Skip 7 m³,In yard,Dummy Decks,4 Mill Lane',
    ...['2031-01-01', '2030-02-30', '47514', '29-11-23'].map((day, n) =>
      atDecks(`D-${n}`, day).trim(),
    ),
  ];
  expect(placesOf(await run(HEAD + rows.join('\n')))).toEqual([
    ...['3 Number', '4 Number', '5 Type', '6 Type', '7 Address', '8 State', '9 Customer'],
    ...['10 Address', '11 State', ...[12, 13, 14, 15].map((row) => `${row} On site since`)],
  ]);
  expect(await containers()).toEqual([]);
});

test.each([
  '2029/11/23',
  '20291123',
  '23.11.2029',
  '23/11/29',
  '11/23/2029 3:04 PM',
  '23 Nov 2029',
  '23-Nov-29',
  'Friday, November 23rd, 2029',
  '2029-11-23 00:00:00',
  '2029-11-22T23:30:00Z',
])('%s is the 23rd of November', async (since) => {
  await run(HEAD + atDecks('A', since));
  expect(await containers()).toEqual([expect.stringMatching(/\|2029-11-23$/)]);
});

test("a workbook's dates are read as dates", async () => {
  const row = ['A', 'Skip 7 m³', null, 'Dummy Decks', null, new Date('2029-03-04')];
  await run(await workbookOf({ Skips: [HEAD.trim().split(','), row] }));
  expect(await containers()).toEqual([expect.stringMatching(/\|2029-03-04$/)]);
});

test('whether the day or the month comes first is asked, unless the column proves it', async () => {
  const unclear = HEAD + atDecks('A', '03/04/2029');
  const mixed = unclear + atDecks('B', '13/04/2029') + atDecks('C', '04/13/2029');
  for (const file of [unclear, mixed]) {
    expectInvalid(await yard.admin.send(importCall('containers', file)), 'date_order');
  }
  await run(unclear, 'date_order=month_first');
  expect((await containers())[0]).toContain('2029-03-04');
  await run(unclear + atDecks('B', '13/04/2029'));
  expect((await containers())[0]).toContain('2029-04-03');
});

test('a blank cell erases nothing, and a first entry can be put right', async () => {
  await run(HEAD + atDecks('A', '2030-01-31'));
  expect(await run(`${HEAD}A,Skip 10 m³`)).toMatchObject({ updated: 1 });
  expect(await containers()).toEqual([
    'A|Skip 10 m³|At customer|Dummy Decks|4 Mill Lane|2030-01-31',
  ]);
  expect(await run(`${HEAD}A,,In yard`)).toMatchObject({ updated: 1 });
  expect(await containers()).toEqual(['A|Skip 10 m³|In yard|||']);
});

test('for a container that has moved, the difference is listed and nothing is applied', async () => {
  const { company, driver } = yard;
  await run(HEAD + atDecks('A', '2030-01-31'));
  const pickup = await company.addJob(driver, { type: 'pickup', site });
  const completion = company.completionOf(pickup, { collected_number: 'A' });
  await driver.post(`/orders/${pickup.id}/complete`, completion);

  const result = await run(HEAD + atDecks('A', '2030-01-31').replace('Skip 7', 'Skip 5'));
  expect(result).toMatchObject({ updated: 0, unchanged: 1, errors: [] });
  expect(result.differences.map(({ message }) => message)).toEqual([
    'A has Skip 7 m³ here, and Skip 5 m³ in the file',
    'A has “In yard” here, and “4 Mill Lane” in the file',
  ]);
  expect(await containers()).toEqual(['A|Skip 7 m³|In yard|||']);
});

test('a CSV export that was saved as a workbook is read without its marks', async () => {
  const odd = await yard.company.addSite('=1+1', '12/3');
  await yard.company.addContainer('DEC-12', { current_site_id: odd.id });
  const [row = {}] = csvRows(await exported(yard.admin, 'containers.csv'));
  expect(row.Number).toBe("'DEC-12");
  const file = await workbookOf({ Saved: [Object.keys(row), Object.values(row)] });
  expect(await run(file)).toMatchObject({ unchanged: 1, errors: [] });
});

test.each(['csv', 'xlsx'])('an export as %s is read back unchanged', async (format) => {
  const { company, driver } = yard;
  await company.addSite('Dummy Decks', '4 Mill Lane');
  await company.addContainer('007', { current_site_id: site.id, on_site_since: '2030-01-02' });
  await company.addContainer('1-23', { current_site_id: site.id });
  await company.addContainer('1E5', { state: 'retired' });
  const delivery = await company.addJob(driver, { site });
  await driver.post(`/orders/${delivery.id}/complete`, company.completionOf(delivery));

  const file = await exported(yard.admin, `containers.${format}`);
  expect(await run(file)).toMatchObject({ unchanged: 4, errors: [], changes: [], differences: [] });
});
