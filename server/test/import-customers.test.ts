import { MINUTE } from '@dispatch/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { newCompany } from './support/company';
import { exported, importCall, importFile, placesOf, recordsOf } from './support/spreadsheets';
import { yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const HEAD = 'Customer,Phone,E-mail,Address,Access notes\n';
const FILE = `${HEAD}Dummy Decks,0123 456,jo@decks.example,"4 Mill Lane, Nowhere",Side gate
Dummy Decks,,,9 Far Road,
No Site Ltd,,,,`;

const run = (file: string | Buffer, query = '') => importFile(yard.admin, 'customers', file, query);
const customers = () => recordsOf(yard.admin, 'customers');
const manyRows = (count: number) =>
  HEAD + Array.from({ length: count }, (_, n) => `Firm ${n},,,${n} Long Road,`).join('\n');

test('a preview counts what an import then stores, and search finds it', async () => {
  const counts = { created: 2, updated: 0, unchanged: 0, sites: { created: 2 }, errors: [] };
  expect(await run(FILE, 'dry_run=true')).toMatchObject({ ...counts, stored: false });
  expect(await customers()).toEqual([]);

  expect(await run(FILE)).toMatchObject({ ...counts, stored: true });
  expect(await customers()).toEqual([
    'Dummy Decks|0123 456|jo@decks.example|4 Mill Lane, Nowhere|Side gate|No',
    'Dummy Decks|0123 456|jo@decks.example|9 Far Road||No',
    'No Site Ltd|||||No',
  ]);
  expect((await yard.admin.get('/customers?q=decks')).items).toHaveLength(1);
});

test('another spelling doubles nothing, and a blank cell erases nothing', async () => {
  await run(FILE);
  const before = await customers();
  const again = await run(`${HEAD} DUMMY  decks ,0123-456,,4 mill lane nowhere,`);
  expect(again).toMatchObject({ created: 0, updated: 0, unchanged: 1, changes: [] });
  expect(await customers()).toEqual(before);
});

test('changes are listed and applied', async () => {
  await run(FILE);
  const result = await run(`${HEAD}Dummy Decks,0999,,9 Far Road,Ring\nNo Site Ltd,,,1 New Way,`);
  expect(result).toMatchObject({ created: 0, updated: 2, sites: { created: 1, updated: 1 } });
  expect(result.changes).toEqual([
    { row: 2, column: 'Phone', message: 'Dummy Decks: 0123 456 → 0999' },
    { row: 2, column: 'Access notes', message: 'Dummy Decks: none → Ring' },
    { row: 3, column: 'Address', message: 'No Site Ltd: new site 1 New Way' },
  ]);
  expect((await customers()).slice(1)).toEqual([
    "Dummy Decks|'0999|jo@decks.example|9 Far Road|Ring|No",
    'No Site Ltd|||1 New Way||No',
  ]);
});

test("rows pass the forms' rules, and bad ones are left out only on request", async () => {
  const file = `${HEAD}Good,1,,,\n,2,,,\nBad Mail,,nope,,\nGood,3,,,\nNotes,,,,Ring\n${'x'.repeat(201)}`;
  const refused = await run(file);
  expect(placesOf(refused)).toEqual([
    '3 Customer',
    '4 E-mail',
    '5 Phone',
    '6 Address',
    '7 Customer',
  ]);
  expect(refused).toMatchObject({ stored: false, created: 0 });
  expect(await customers()).toEqual([]);

  expect(await run(file, 'skip_errors=true')).toMatchObject({ created: 1, errors: refused.errors });
  expect(await customers()).toEqual(['Good|1||||No']);
});

test('of two customers with one name, a row changes only the one that it fits', async () => {
  await yard.company.addSite('Jo Sample', '1 North Road');
  await yard.company.addSite('Jo Sample', '2 South Road');
  const result = await run(
    `${HEAD}Jo Sample,5,,2 South Road,\nJo Sample,,,3 West Road,`,
    'skip_errors=true',
  );
  expect(placesOf(result)).toEqual(['3 Customer']);
  expect((await customers()).sort()).toEqual([
    'Jo Sample|5||2 South Road||No',
    'Jo Sample|||1 North Road||No',
  ]);
});

test("another company's customers are not touched", async () => {
  const other = await newCompany(yard.server);
  await other.addSite('Dummy Decks', '9 Far Road');
  expect(await run(FILE)).toMatchObject({ created: 2 });
  expect(await recordsOf(other.admin, 'customers')).toEqual(['Dummy Decks|||9 Far Road||No']);
});

test('two imports at once double nothing', async () => {
  const [first, second] = await Promise.all([run(manyRows(600)), run(manyRows(600))]);
  expect(first.created + second.created).toBe(600);
  expect(await customers()).toHaveLength(600);
  expect(await yard.admin.get('/imports/customers')).toEqual({ unfinished: null });
});

test('an import that was cut short says so, and running it again finishes it', async () => {
  // A late row cannot be stored, as when the disk is full.
  const { db } = yard.server;
  await yard.admin.post('/customers', { name: 'In the way', phone: 'taken' });
  await sql`create unique index in_the_way on customers (company_id, phone) where phone = 'taken'`.execute(
    db,
  );
  const file = manyRows(600).replace('Firm 550,', 'Firm 550,taken');
  expect((await yard.admin.send(importCall('customers', file))).status).toBeGreaterThanOrEqual(500);
  yard.server.clock.advance(MINUTE);
  expect((await yard.admin.get('/imports/customers')).unfinished).toEqual({
    file_name: 'list.csv',
    total_rows: 600,
    stored_rows: 500,
    cut_short: true,
  });
  await sql`drop index in_the_way`.execute(db);
  expect(await run(file)).toMatchObject({ created: 100, unchanged: 500 });
  expect(await yard.admin.get('/imports/customers')).toEqual({ unfinished: null });
});

test.each(['csv', 'xlsx'])(
  'an export as %s is read back unchanged, here or elsewhere',
  async (format) => {
    const { admin } = yard;
    for (const name of ['=1+1', '@home_x0041_', "'=quoted", '007', 'Comma, "Quote"; Co']) {
      const { id } = await admin.post('/customers', { name, phone: '+49 30 1' });
      const site = { customer_id: id, address: '-1 Deep Road', access_notes: 'Two, "odd"\nlines' };
      await admin.post('/sites', site);
      await admin.patch(`/customers/${id}`, { archived: name === '007' });
    }
    const file = await exported(admin, `customers.${format}`);
    expect(await run(file)).toMatchObject({ created: 0, updated: 0, unchanged: 5, errors: [] });

    const other = await newCompany(yard.server);
    await importFile(other.admin, 'customers', file);
    expect(await recordsOf(other.admin, 'customers')).toEqual(await customers());
  },
);
