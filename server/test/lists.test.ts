import { addDays, type Order } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { listKey } from '../src/features/orders/list-key';
import { newCompany } from './support/company';
import { everyPage } from './support/pages';
import { expectInvalid, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const numbers = async (query: string) =>
  (await everyPage(yard.admin, `/orders?limit=2&${query}`)).map(({ number }: Order) => number);
const found = (text: string) => numbers(`q=${encodeURIComponent(text)}`);
const customers = async (text: string) =>
  (await everyPage(yard.admin, `/customers?limit=2&q=${encodeURIComponent(text)}`)).map(
    ({ name }) => name,
  );

test('orders are grouped by status, newest first, and filters combine', async () => {
  const { company, driver } = yard;
  const tomorrow = addDays(company.today(), 1);
  const site = await company.addSite('Another');
  await company.editOrder(await company.addOrder(), { status: 'cancelled', cancel_reason: 'No' });
  await company.addJob(driver, { type: 'pickup' });
  await company.addOrder({ date: tomorrow });
  await company.addOrder({ status: 'draft' });
  await company.addOrder({ type: 'pickup', site });
  await company.addJob(driver, { date: tomorrow });

  expect(await numbers('')).toEqual([4, 5, 3, 6, 2, 1]);
  expect(await numbers('status=scheduled')).toEqual([5, 3]);
  expect(await numbers(`date=${tomorrow}`)).toEqual([3, 6]);
  expect(await numbers('type=pickup')).toEqual([5, 2]);
  expect(await numbers(`customer_id=${site.customer_id}`)).toEqual([5]);
  expect(await numbers(`driver_id=${driver.id}&type=delivery`)).toEqual([6]);
});

test('a new order does not shift the next page', async () => {
  for (let count = 0; count < 3; count++) await yard.company.addOrder();
  const { next_cursor } = await yard.admin.get('/orders?limit=2');
  await yard.company.addOrder();
  expect((await yard.admin.get(`/orders?cursor=${next_cursor}`)).items).toMatchObject([
    { number: 1 },
  ]);
});

test('a cursor that the server did not give is refused', async () => {
  const cursors = ['nonsense', Buffer.from('[1e30]').toString('base64url')];
  for (const list of ['/orders', '/customers', '/sites', '/containers']) {
    for (const cursor of cursors)
      expectInvalid(await yard.admin.call('GET', `${list}?cursor=${cursor}`), 'cursor');
  }
});

test('customers, sites and containers page without gaps, also among namesakes', async () => {
  for (const [index, name] of ['zed', 'Same', 'Same', 'Same', 'Ärger'].entries()) {
    await yard.company.addSite(name);
    await yard.company.addContainer(`C-${5 - index}`);
  }
  expect(await customers('')).toEqual(['Ärger', 'Same', 'Same', 'Same', 'zed']);
  expect(new Set((await everyPage(yard.admin, '/sites?limit=2')).map(({ id }) => id)).size).toBe(5);
  expect((await everyPage(yard.admin, '/containers?limit=2')).map(({ number }) => number)).toEqual([
    'C-1',
    'C-2',
    'C-3',
    'C-4',
    'C-5',
  ]);
});

describe('search', () => {
  const orderFor = async (name: string) =>
    yard.company.addOrder({ site: await yard.company.addSite(name) });

  test('finds a customer by any part of the name, in any case, with or without accents', async () => {
    await orderFor('MÜLLER Straßenbau');
    await orderFor('Miller');
    await (await newCompany(yard.server)).addSite('Müller of another company');
    for (const text of ['müller', ' MULLER ', 'mu\u0308ller', 'ller  strassen', 'bau']) {
      expect(await found(text)).toEqual([1]);
      expect(await customers(text)).toEqual(['MÜLLER Straßenbau']);
    }
  });

  test('finds an order by its number and by either of its containers', async () => {
    const { company, driver } = yard;
    const job = await company.addJob(driver, { type: 'exchange' });
    await company.addOrder();
    await driver.post(
      `/orders/${job.id}/complete`,
      company.completionOf(job, { placed_number: 'AB-77', collected_number: 'CD-88' }),
    );
    for (const text of ['ab-77', 'ab77', '88', '#1']) expect(await found(text)).toEqual([1]);
    expect(await found('2')).toEqual([2]);
    expect(await found('-')).toEqual([]);
    expect(await found('99999999999')).toEqual([]);
    expect((await yard.admin.get('/containers?q=b7')).items).toMatchObject([{ number: 'AB-77' }]);
  });

  test('follows a renaming', async () => {
    const { customer_id } = await orderFor('Before');
    await yard.admin.patch(`/customers/${customer_id}`, { name: 'After' });
    expect([await found('before'), await found('after')]).toEqual([[], [1]]);
    const { id } = await yard.company.addContainer('OLD-1');
    await yard.admin.patch(`/containers/${id}`, { number: 'NEW-1' });
    expect((await yard.admin.get('/containers?q=old')).items).toEqual([]);
    expect((await yard.admin.get('/containers?q=new')).items).toHaveLength(1);
  });

  test('tells apart long names that differ only at the end', async () => {
    const start = 'Amalgamated Northern Building and Roofing';
    await orderFor(`${start} East`);
    await orderFor(`${start} West`);
    expect(await found(`${start} w`)).toEqual([2]);
    expect(await customers(`${start} ea`)).toEqual([`${start} East`]);
  });

  test.each([
    '100%',
    'a_b',
    'wow!',
    'back\\slash',
    `O'Neil "Big"`,
    '<b>bold</b>',
    "'; drop table orders; --",
    '🚛',
  ])('treats %s as text', async (name) => {
    await orderFor(name);
    await orderFor('100 axb wow');
    expect(await found(name)).toEqual([1]);
    expect(await customers(name)).toEqual([name]);
  });

  test('gives the same answers when thousands match', async () => {
    const { company_id, customer_id } = await orderFor('Busy Builders');
    await orderFor('Quiet');
    for (let first = 3; first < 5003; first += 1000) {
      const drafts = Array.from({ length: 1000 }, (_, index) => {
        const number = first + index;
        const list_key = listKey('draft', number);
        return {
          id: randomUUID(),
          company_id,
          customer_id,
          number,
          list_key,
          status: 'draft' as const,
          version: 1,
          work_version: 1,
        };
      });
      await yard.server.db.insertInto('orders').values(drafts).execute();
    }
    for (const namesakes of [0, 60]) {
      for (let count = 0; count < namesakes; count++)
        await yard.admin.post('/customers', { name: 'Busy' });
      const page = await yard.admin.get('/orders?q=busy&limit=2');
      const next = await yard.admin.get(`/orders?q=busy&limit=2&cursor=${page.next_cursor}`);
      expect([...page.items, ...next.items].map(({ number }) => number)).toEqual([
        5002, 5001, 5000, 4999,
      ]);
      expect(await numbers('q=busy&status=scheduled')).toEqual([1]);
      expect(await found('quiet')).toEqual([2]);
    }
  });
});
