import { DAY, HOUR, isoTime, MINUTE, type NewOrder, type Order, type Site } from '@dispatch/domain';
import excel from 'exceljs';
import { expect, test } from 'vitest';
import { newCompany } from './support/company';
import { cancellation, hour, recordKeeping } from './support/record';
import { csvRows, exported } from './support/spreadsheets';
import { expectInvalid, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const { accept, at, attempt, correct, lastReport, record, reopen, send } = recordKeeping(yard);

const MARCH = 'from=2030-03-01&to=2030-03-31';
const work = async (query = MARCH) => csvRows(await exported(yard.admin, `work.csv?${query}`));
const now = () => isoTime(yard.server.now());

async function complete(order: Partial<NewOrder> & { site?: Site } = {}, report = {}) {
  const { company, driver } = yard;
  const job = await company.addJob(driver, order);
  await driver.post(`/orders/${job.id}/complete`, company.completionOf(job, report));
  return job;
}

test('a job is one row, with the facts of its day and its days on site', async () => {
  const site = await yard.company.addSite('Dummy Decks', '4 Mill Lane');
  await complete({ site }, { placed_number: 'AB-1' });
  yard.server.clock.advance(2 * DAY);
  await complete({ site, type: 'empty_return' }, { collected_number: 'AB-1' });
  yard.server.clock.advance(3 * DAY);
  await complete(
    { site, type: 'exchange', material: 'Rubble', price_note: '180 net' },
    { placed_number: 'AB-2', collected_number: 'AB-1', weight_note: '2.4 t', problem: 'Overfull' },
  );
  await yard.admin.patch(`/sites/${site.id}`, { address: 'Renamed Road' });

  const rows = await work();
  expect(rows.map((row) => row['Days on site'])).toEqual(['', '', '5']);
  expect(rows[2]).toEqual({
    Order: '3',
    Time: '2030-03-17 08:00',
    Result: 'Completed',
    Status: 'Done',
    Customer: 'Dummy Decks',
    Address: '4 Mill Lane',
    Type: 'Exchange',
    'Container type': 'Skip 5 m³',
    Placed: 'AB-2',
    Collected: 'AB-1',
    Material: 'Rubble',
    Weight: '2.4 t',
    'Days on site': '5',
    'Price note': '180 net',
    Driver: 'Dana Driver',
    Problem: 'Overfull',
    Corrected: 'No',
    'Entered by office': 'No',
    'Needs attention': 'Yes',
    'Job ID': expect.any(String),
    'Last changed': now(),
  });
});

test('days on site count from "standing since", and never from another site', async () => {
  const site = await yard.company.addSite();
  const place = { current_site_id: site.id, on_site_since: '2030-03-02' };
  await yard.company.addContainer('HERE', place);
  await yard.company.addContainer('AWAY', place);
  await complete({ site, type: 'pickup' }, { collected_number: 'HERE' });
  await complete({ type: 'pickup' }, { collected_number: 'AWAY' });
  expect((await work()).map((row) => row['Days on site'])).toEqual(['10', '']);
});

test("a month ends at the company's midnight, and holds only the company's work", async () => {
  yard.server.clock.set('2030-03-31T21:59:00Z');
  await complete();
  yard.server.clock.set('2030-03-31T22:00:00Z');
  await complete();
  expect(await work()).toMatchObject([{ Time: '2030-03-31 23:59' }]);
  expect(await work('from=2030-04-01&to=2030-04-01')).toMatchObject([{ Time: '2030-04-01 00:00' }]);
  const other = await newCompany(yard.server);
  expect(csvRows(await exported(other.admin, `work.csv?${MARCH}`))).toEqual([]);
});

test('a wasted trip and a refused report are marked, and accepting one keeps its id', async () => {
  const { company, driver } = yard;
  const job = await company.addJob(driver);
  await driver.post(`/orders/${job.id}/attempt`, { action_id: 'a', at: now(), problem: 'Blocked' });
  await company.editOrder(job, { status: 'cancelled', cancel_reason: 'Too late' });
  await driver.call('POST', `/orders/${job.id}/complete`, company.completionOf(job));
  const before = await work();
  expect(before).toMatchObject([
    { Result: 'Wasted trip', Status: 'Done', Problem: 'Blocked' },
    { Result: 'Completed', Status: 'Refused, not settled', 'Needs attention': 'Yes' },
  ]);

  await record(job, { report_id: (await company.readOrder(job)).reports.at(-1)!.id });
  expect(await work()).toMatchObject([{}, { Status: 'Done', 'Job ID': before[1]!['Job ID'] }]);
});

test('a wasted trip to an order that was cancelled meanwhile counts once it is handled', async () => {
  const job = await yard.company.addJob(yard.driver);
  await yard.company.editOrder(job, cancellation);
  await attempt(job);
  await send(job, 'complete', yard.company.completionOf(job));
  expect((await work()).map((row) => row.Status)).toEqual(Array(2).fill('Refused, not settled'));

  for (const { id } of (await yard.company.readOrder(job)).reports) {
    await yard.admin.patch(`/reports/${id}`, { handled: true });
  }
  expect(await work()).toMatchObject([{ Result: 'Wasted trip', Status: 'Done' }]);
});

test('"changed since" gives what was entered, corrected or voided after an export', async () => {
  const [corrected, voided, repriced] = [await complete(), await complete(), await complete()];
  await complete();
  const late = await yard.company.addJob(yard.driver);
  const lateReport = yard.company.completionOf(late);
  const ids = (await work()).map((row) => row['Job ID']);
  yard.server.clock.advance(HOUR);
  const query = `changed_since=${now()}`;
  expect(await work(query)).toEqual([]);

  await record(corrected, { reason: 'Ticket came', weight_note: '3 t' });
  await yard.company.editOrder(voided, { status: 'scheduled', work_happened: false });
  await yard.company.editOrder(repriced, { price_note: '90' });
  await yard.driver.post(`/orders/${late.id}/complete`, lateReport);
  expect((await work(query)).sort((a, b) => Number(a.Order) - Number(b.Order))).toMatchObject([
    { 'Job ID': ids[0], Status: 'Done', Corrected: 'Yes', Weight: '3 t' },
    { 'Job ID': ids[1], Status: 'Void' },
    { 'Job ID': ids[2], 'Price note': '90' },
    { Order: '5', Time: '2030-03-12 08:00' },
  ]);
  expect((await work()).map((row) => row['Job ID'])).not.toContain(ids[1]);
  expect(await work('changed_since=2030-03-13')).toEqual([]);
});

/** Replaces rows by Job ID, as the manual says. What is billed must then be what a new export says. */
async function openBooks(): Promise<() => Promise<Record<string, string>[]>> {
  const byId = (rows: Record<string, string>[]) => rows.map((row) => [row['Job ID'], row] as const);
  const isDone = (row: Record<string, string>) => row.Status === 'Done';
  const books = new Map(byId(await work()));
  yard.server.clock.advance(MINUTE);
  return async () => {
    for (const [id, row] of byId(await work(`changed_since=${now()}`))) books.set(id, row);
    const billed = [...books.values()].filter(isDone);
    expect(new Set(billed)).toEqual(new Set((await work()).filter(isDone)));
    yard.server.clock.advance(MINUTE);
    return billed;
  };
}

test('books that follow "changed since" bill each job once', async () => {
  const { company } = yard;
  const [added, twice, undone] = [await complete(), await complete(), await complete()];
  const cancelled = await company.addJob(yard.driver);
  await company.editOrder(cancelled, cancellation);
  const reportAgain = async (order: Order, placed_number: string) =>
    send(
      order,
      'complete',
      company.completionOf(await company.readOrder(order), { placed_number }),
    );
  await reportAgain(cancelled, 'LATE');
  const catchUp = await openBooks();
  const billed = async () => (await catchUp()).map((row) => row.Placed).sort();

  const completion_id = (await lastReport(added)).action_id;
  await send(added, 'amend', { completion_id, weight_note: '2 t' });
  expect(await catchUp()).toMatchObject([{ Weight: '2 t' }, {}, {}]);
  await accept(cancelled);
  expect(await billed()).toEqual(['LATE', 'P-1', 'P-2', 'P-3']);
  await reopen(undone, { work_happened: false });
  await reopen(twice);
  expect(await billed()).toEqual(['LATE', 'P-1', 'P-2']);
  await company.editOrder(twice, { driver_id: yard.driver.id });
  await reportAgain(twice, 'AGAIN');
  expect(await billed()).toEqual(['AGAIN', 'LATE', 'P-1', 'P-2']);
  await reportAgain(added, 'INSTEAD');
  await accept(added);
  expect(await billed()).toEqual(['AGAIN', 'INSTEAD', 'LATE', 'P-2']);
  await reportAgain(added, 'TOO');
  await accept(added, { as_well: true });
  expect(await billed()).toEqual(['AGAIN', 'INSTEAD', 'LATE', 'P-2', 'TOO']);
});

test('a collection has changed when its days on site or its number have', async () => {
  const delivery = await yard.company.addJob(yard.driver);
  const unsent = yard.company.completionOf(delivery, { placed_number: 'AB-1' });
  at(5 * 24);
  await complete({ type: 'pickup' }, { collected_number: 'AB-1' });
  const catchUp = await openBooks();
  const pickup = async () => (await catchUp())[0];

  await send(delivery, 'complete', unsent);
  expect(await pickup()).toMatchObject({ 'Days on site': '5' });
  const { placed_container_id } = await correct(delivery, { at: hour(2 * 24) });
  expect(await pickup()).toMatchObject({ 'Days on site': '3' });
  await reopen(delivery, { work_happened: false });
  expect(await pickup()).toMatchObject({ 'Days on site': '' });
  await yard.admin.patch(`/containers/${placed_container_id}`, { number: 'AB-2' });
  expect(await pickup()).toMatchObject({ Collected: 'AB-2' });
});

test('a container that is delivered and collected in one minute stood for 0 days', async () => {
  await complete({}, { placed_number: 'AB-1' });
  await complete({ type: 'pickup' }, { collected_number: 'AB-1' });
  expect((await work()).map((row) => row['Days on site'])).toEqual(['', '0']);
});

test("a month's changes include a job that was corrected into the next", async () => {
  const job = await complete();
  yard.server.clock.set('2030-04-02T10:00:00Z');
  await complete();
  await correct(job, { at: '2030-04-01T10:00:00Z' });
  expect(await work(`${MARCH}&changed_since=2030-04-02`)).toMatchObject([
    { Time: '2030-04-01 12:00', Corrected: 'Yes' },
  ]);
});

test('work that is sent again after a restore keeps its id, and still counts', async () => {
  const job = await yard.company.addJob(yard.driver);
  await attempt(job, { action_id: 'trip' });
  const [billed] = await work();
  await yard.server.db.deleteFrom('reports').where('order_id', '=', job.id).execute();
  await yard.server.db.deleteFrom('action_outcomes').where('order_id', '=', job.id).execute();

  await attempt(job, { action_id: 'trip', resent: true });
  expect(await work()).toMatchObject([{ Status: 'Refused, not settled' }]);
  await yard.admin.patch(`/reports/${(await lastReport(job)).id}`, { handled: true });
  expect(await work()).toMatchObject([{ 'Job ID': billed!['Job ID'], Status: 'Done' }]);
});

test("users' text stays text, while times and counts are what they are", async () => {
  const site = await yard.company.addSite('=1+1', '@home');
  await complete(
    { site, material: '+x', price_note: '-10%' },
    { placed_number: '007', problem: 'a;=1 & <b> 🚧' },
  );
  expect(String(await exported(yard.admin, `work.csv?${MARCH}`))).toContain('"a;=1 & <b> 🚧"');
  expect(await work()).toMatchObject([
    {
      Customer: "'=1+1",
      Address: "'@home",
      Material: "'+x",
      'Price note': "'-10%",
      Placed: "'007",
    },
  ]);

  const file = await exported(yard.admin, `work.xlsx?${MARCH}`);
  const workbook = await new excel.Workbook().xlsx.load(new Uint8Array(file).buffer);
  expect(workbook.worksheets[0]!.getRow(2).values).toEqual(
    expect.arrayContaining([
      1,
      new Date('2030-03-12T08:00Z'),
      '=1+1',
      '@home',
      '+x',
      '-10%',
      '007',
      'a;=1 & <b> 🚧',
    ]),
  );
});

test.each([
  ['', ['from', 'to']],
  ['from=2030-03-02&to=2030-03-01', ['to']],
  ['changed_since=yesterday', ['changed_since']],
])('the period "%s" is refused', async (query, fields) => {
  expectInvalid(await yard.admin.call('GET', `/exports/work.csv?${query}`), ...fields);
});

test('the widest period is no trouble', async () => {
  await complete();
  expect(await work('from=0000-01-01&to=9999-12-31')).toHaveLength(1);
});
