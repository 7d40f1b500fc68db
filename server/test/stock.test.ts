import { addDays } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { newCompany } from './support/company';
import { everyPage } from './support/pages';
import { yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const numbers = async (query = '') =>
  (await everyPage(yard.admin, `/containers?limit=2&${query}`)).map(({ number }) => number);

test('containers are in natural order, also across pages', async () => {
  const sorted = [
    '1-23',
    '2',
    '10',
    '12-3',
    '130',
    'A-2',
    'A10',
    'A-010B',
    'S7-2',
    'S7-010',
    'S10-1',
  ];
  for (const number of [...sorted].reverse()) await yard.company.addContainer(number);
  expect(await numbers()).toEqual(sorted);
  expect(await numbers('state=in_yard')).toEqual(sorted);
});

test('containers are listed by where they stand, and by how long', async () => {
  const { admin, company } = yard;
  const site = await company.addSite();
  const second = await admin.post('/sites', { customer_id: site.customer_id, address: 'Second' });
  const stand = (number: string, { id }: { id: string }, days: number) =>
    company.addContainer(number, {
      current_site_id: id,
      on_site_since: addDays(company.today(), -days),
    });
  await company.addContainer('1');
  await stand('2', site, 3);
  await stand('3', second, 20);
  await stand('10', await company.addSite('Other', 'Elsewhere'), 15);
  await stand('4', site, 15);

  expect(await numbers('sort=longest_on_site')).toEqual(['3', '4', '10', '2', '1']);
  expect(await numbers('sort=longest_on_site&q=builders')).toEqual(['3', '4', '2']);
  expect(await numbers(`customer_id=${site.customer_id}`)).toEqual(['2', '3', '4']);
  expect(await numbers(`site_id=${site.id}&sort=longest_on_site`)).toEqual(['4', '2']);
  const stranger = (await newCompany(yard.server)).admin;
  expect((await stranger.get(`/containers?site_id=${site.id}`)).items).toEqual([]);
});

test('containers are counted by type and state', async () => {
  const { admin, company } = yard;
  const [small, large] = company.types.map(({ id }) => id);
  await company.addContainer('1');
  await company.addContainer('2');
  await company.addContainer('3', { state: 'maintenance' });
  await company.addContainer('4', { type_id: large });
  await (await newCompany(yard.server)).addContainer('5');
  const { items } = await admin.get('/container-counts');
  expect(items).toHaveLength(3);
  expect(items).toEqual(
    expect.arrayContaining([
      { type_id: small, state: 'in_yard', count: 2 },
      { type_id: small, state: 'maintenance', count: 1 },
      { type_id: large, state: 'in_yard', count: 1 },
    ]),
  );
});

test('availability counts the scheduled work up to a day', async () => {
  const { admin, company, driver } = yard;
  const [small, large] = company.types.map(({ id }) => id);
  const [today, tomorrow, later] = [0, 1, 2].map((days) => addDays(company.today(), days));
  const site = await company.addSite();
  for (const number of ['1', '2', '3']) await company.addContainer(number);
  await company.addContainer('4', { state: 'maintenance' });
  const standing = await company.addContainer('5', { type_id: large, current_site_id: site.id });

  const edited = await company.addJob(driver);
  await company.addOrder({ type: 'pickup', date: tomorrow });
  await company.addOrder({
    type: 'exchange',
    date: tomorrow,
    site,
    expected_container_id: standing.id,
  });
  await company.addOrder({ type: 'empty_return' });
  await company.addOrder({ date: later });
  await company.addOrder({ status: 'draft' });
  await company.editOrder(await company.addOrder(), { status: 'cancelled', cancel_reason: 'No' });

  const of = (type: string, query: string) =>
    admin.get(`/container-types/${type}/availability?date=${query}`);
  expect(await of(small, today)).toEqual({ in_yard: 3, booked: 1, due_back: 0 });
  expect(await of(small, tomorrow)).toEqual({ in_yard: 3, booked: 2, due_back: 1 });
  expect(await of(large, tomorrow)).toEqual({ in_yard: 0, booked: 0, due_back: 1 });
  expect(await of(small, `${today}&except_order_id=${edited.id}`)).toMatchObject({ booked: 0 });
});

test('a list says how many it holds when it is asked', async () => {
  const { admin, company } = yard;
  for (const number of ['1', '2', '3']) {
    await company.addContainer(number);
    await company.addOrder({ site: await company.addSite() });
  }
  for (const list of ['/containers', '/orders', '/customers']) {
    expect((await admin.get(`${list}?limit=2&count=true`)).total).toEqual({
      count: 3,
      is_exact: true,
    });
    expect(await admin.get(`${list}?limit=2`)).not.toHaveProperty('total');
  }
  const { total } = await admin.get('/orders?limit=2&count=true&q=builders');
  expect(total).toEqual({ count: 2, is_exact: false });
});

test("a site's open orders are told from its closed ones", async () => {
  const { admin, company } = yard;
  const site = await company.addSite('Another');
  await company.addOrder();
  await company.addOrder({ site, status: 'draft' });
  await company.editOrder(await company.addOrder({ site }), {
    status: 'cancelled',
    cancel_reason: 'No',
  });
  const at = async (open: boolean) =>
    (await admin.get(`/orders?site_id=${site.id}&open=${open}`)).items;
  expect([await at(true), await at(false)]).toMatchObject([[{ number: 2 }], [{ number: 3 }]]);
});
