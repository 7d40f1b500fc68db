import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { customerKeys, siteKeys } from '../src/db/customer-keys';
import { insertRows } from '../src/db/insert-rows';
import { newCompany } from './support/company';
import { everyPage } from './support/pages';
import { yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const searching =
  (list: string, field: string) =>
  async (text: string, filter = '') =>
    (await everyPage(yard.admin, `${list}?limit=2&q=${encodeURIComponent(text)}${filter}`)).map(
      (item) => item[field],
    );
const orders = searching('/orders', 'number');
const customers = searching('/customers', 'name');
const containers = searching('/containers', 'number');

/** A customer with a container at their site, and an open pickup that does not name it. */
async function addCaller(name: string, phone: string, address: string, number: string) {
  const { admin, company } = yard;
  const { id } = await admin.post('/customers', { name, phone });
  const site = await admin.post('/sites', { customer_id: id, address });
  const container = await company.addContainer(number, { current_site_id: site.id });
  return { site, container, order: await company.addOrder({ site, type: 'pickup' }) };
}

const everywhere = async (text: string) =>
  [await orders(text), await customers(text), await containers(text)].flat();

describe('every list finds a caller', () => {
  test('by words in any order, a street or a container', async () => {
    await addCaller('O’Brien & Müller', '', 'Karl-Marx-Straße 12, 10115 Berlin', 'S7-002');
    await addCaller('Brian Miller', '', '12 Mill Lane', 'S7-003');
    const other = await newCompany(yard.server);
    await other.addOrder({ site: await other.addSite("O'Brien Müller", 'Karl-Marx-Straße 12') });
    for (const text of [
      "muller o'brien",
      'O’BRIEN',
      'obrien',
      'o brien',
      'mueller',
      'marx karl',
      'Karl-Marx-Str.',
      '12 10115 berlin',
      'berlin, müller',
      's7-002',
      'S7 002',
      's7002',
      's7–002',
      'müller s7-002',
    ]) {
      expect(await everywhere(text), text).toEqual([1, 'O’Brien & Müller', 'S7-002']);
    }
    expect(await everywhere('miller berlin')).toEqual([]);
    expect(await everywhere('miller s7-002')).toEqual([]);
  });

  const SPELLINGS = [
    '+49 171 234 5678',
    '0171 2345678',
    '(0171) 234-5678',
    '0171/23 45 678',
    '0049 171 2345678',
    '+49 (0)171 2345678',
    '(+49) 171.234.5678',
    '491712345678',
  ];

  test.each(SPELLINGS)('stored as %s, by their phone however it is written', async (stored) => {
    await addCaller('Caller', stored, 'Mill Lane', 'A-1');
    await addCaller('Other', '0172 2345678', 'Mill Lane', 'B-1');
    const pasted = '\u202a+49\u00a0171\u00a02345678\u202c';
    for (const text of [...SPELLINGS, pasted, '0171 23', '+49 171', 'mill 0171 2345678']) {
      expect(await everywhere(text), text).toEqual([1, 'Caller', 'A-1']);
    }
  });

  test('after their phone, name or address has changed', async () => {
    const { site } = await addCaller('Before', '01632 960001', 'Old Road', 'A-1');
    const changes = { name: 'After', phone: '01632 960002' };
    await yard.admin.patch(`/customers/${site.customer_id}`, changes);
    expect(await everywhere('old after +44 1632 960002')).toEqual([1, 'After', 'A-1']);
    await yard.admin.patch(`/sites/${site.id}`, { address: 'New Road' });
    expect(await everywhere('new after')).toEqual([1, 'After', 'A-1']);
    for (const text of ['before', 'old', '960001']) expect(await everywhere(text)).toEqual([]);
  });
});

describe('the best match comes first', () => {
  test('a whole part of a number, before its beginning, before its middle', async () => {
    for (const number of ['S7-002', 'A-0021', 'R20-020']) {
      await addCaller(`Has ${number[0]}`, '', 'Mill Lane', number);
    }
    expect(await containers('002')).toEqual(['S7-002', 'A-0021', 'R20-020']);
    expect(await customers('002')).toEqual(['Has S', 'Has A', 'Has R']);
    expect(await orders('002')).toEqual([1, 2, 3]);
    expect(await orders('s 002')).toEqual([1]);
  });

  test('a name, before a street, and each record once', async () => {
    await addCaller('Berg', '', 'Berg Road', 'A');
    await addCaller('Anna Berg', '', 'High Street', 'B');
    await addCaller('Abel', '', 'Berg Road', 'C');
    await addCaller('Bergmann', '', 'High Street', 'D');
    await addCaller('Amberg', '', 'High Street', 'E');
    expect(await customers('berg')).toEqual(['Berg', 'Anna Berg', 'Abel', 'Bergmann', 'Amberg']);
    expect(await orders('berg')).toEqual([2, 1, 3, 4, 5]);
  });

  test('an order number, which is all that #4 finds', async () => {
    for (const name of 'ABCDE') await addCaller(name, '', '4 Mill Lane', name);
    expect(await orders('4')).toEqual([4, 5, 3, 2, 1]);
    for (const text of ['#4', '# 4']) expect(await orders(text)).toEqual([4]);
  });

  test('also among more matches than can be gathered', async () => {
    await addCaller('Zed Berg', '', 'High Street', 'Z');
    const company_id = yard.admin.user.company_id;
    const crowd = Array.from({ length: 1100 }, (_, index) => {
      const customer = { id: randomUUID(), company_id, name: `Bergmann ${index}` };
      return { ...customer, ...customerKeys(customer), archived: 0 as const };
    });
    const sites = crowd.map((customer) => {
      const address = 'Quarry Road';
      const keys = siteKeys(customer, address);
      return { id: randomUUID(), company_id, customer_id: customer.id, address, ...keys };
    });
    await insertRows(yard.server.db, 'customers', crowd);
    await insertRows(yard.server.db, 'sites', sites);
    await yard.company.addOrder({ site: sites[1099] });
    await addCaller('Amberg', '', 'High Street', 'A');

    const names = (await everyPage(yard.admin, '/customers?q=berg&limit=200')).map((c) => c.name);
    expect([names.length, names[0], names.at(-1)]).toEqual([1102, 'Zed Berg', 'Amberg']);
    expect(await orders('berg')).toEqual([1, 2, 3]);
    expect(await orders('quarry')).toEqual([2]);
    expect(await everyPage(yard.admin, '/customers?q=quarry&limit=200')).toHaveLength(1100);
  });
});

test.each(['Ash OR Elm', 'NEAR(ash) *elm^', 'Ash "Elm', 'Ash\0elm', '🌳🌳 木', '\uFFFDash\uFFFF'])(
  'the name %j is plain text to a search, and is gone once it is changed',
  async (name) => {
    const { id } = await yard.admin.post('/customers', { name });
    await yard.admin.post('/customers', { name: 'Elm' });
    expect(await customers(name)).toHaveLength(1);
    await yard.admin.patch(`/customers/${id}`, { name: 'Oak' });
    expect(await customers(name)).toEqual([]);
  },
);

test('a customer is listed with the address that was searched for', async () => {
  const { customer_id } = await yard.company.addSite('Two Sites', 'Abbey Road');
  await yard.admin.post('/sites', { customer_id, address: 'Zoo Lane' });
  const listed = async (q: string) => (await yard.admin.get(`/customers?q=${q}`)).items;
  expect(await listed('')).toMatchObject([{ site_address: 'Abbey Road', site_count: 2 }]);
  expect(await listed('zoo')).toMatchObject([{ site_address: 'Zoo Lane' }]);
});

test('a name and an address of the greatest length, in letters that unfold, are stored', async () => {
  const text = (length: number) =>
    Array.from({ length }, (_, index) =>
      index % 4 ? String.fromCharCode(0xac00 + index * 19) : '㍿',
    ).join('');
  await yard.company.addSite(text(200), text(500));
  expect(await customers(text(12))).toEqual([text(200)]);
});

describe.each([
  ['few', 0],
  ['many', 260],
])('among %s containers, an order is found', (_, others) => {
  async function addOthers() {
    for (let count = 0; count < others; count++) await yard.company.addContainer(`X${count}-77`);
  }

  test('by the container that it expects, and not by another at its site', async () => {
    await addOthers();
    const { site, container, order } = await addCaller('Caller', '', 'Mill Lane', 'AB-77');
    await yard.company.addContainer('CD-88', { current_site_id: site.id });
    await yard.company.addOrder({ site });
    expect([await orders('77'), await orders('88')]).toEqual([[1], [1]]);
    await yard.company.editOrder(order, { expected_container_id: container.id });
    expect([await orders('77'), await orders('88')]).toEqual([[1], []]);
  });

  test('by its reports, reopened and refused ones too', async () => {
    await addOthers();
    const { company, driver } = yard;
    const complete = (job, placed_number) =>
      driver.call(
        'POST',
        `/orders/${job.id}/complete`,
        company.completionOf(job, { placed_number }),
      );
    const reopened = await company.addJob(driver);
    await complete(reopened, 'AB-77');
    await company.editOrder(reopened, { status: 'scheduled' });
    await company.addContainer('CD-77');
    for (const number of ['CD-77', 'NEW-77']) {
      const job = await company.addJob(driver);
      await company.editOrder(job, { status: 'cancelled', cancel_reason: 'Not needed' });
      expect((await complete(job, number)).status).toBe(409);
    }
    expect(await orders('77')).toEqual([1, 2, 3]);
    expect([await orders('ab-77'), await orders('cd77'), await orders('new-77')]).toEqual([
      [1],
      [2],
      [3],
    ]);
    expect(await orders('77', '&status=scheduled')).toEqual([1]);
  });
});
