import { DAY, workdaySchema, type Order } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { brotliDecompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { uniqueJpeg } from './support/company';
import { expectRefusal, MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const listed = async (query = '') =>
  (await yard.driver.get(`/orders?${query}`)).items.map(({ id }: Order) => id);

test('a driver sees their own orders, cancelled ones included, and no filter widens that', async () => {
  const { company, driver } = yard;
  const colleague = await company.addDriver();
  const [own, cancelled, lost] = [
    await company.addJob(driver),
    await company.addJob(driver),
    await company.addJob(driver),
  ];
  const [theirs, unassigned] = [await company.addJob(colleague), await company.addOrder()];
  await company.editOrder(cancelled, { status: 'cancelled', cancel_reason: 'No' });
  await company.editOrder(lost, { driver_id: colleague.id });

  expect(await listed()).toEqual([own.id, cancelled.id]);
  expect(await listed('q=example')).toEqual([own.id, cancelled.id]);
  expect(await listed(`driver_id=${colleague.id}`)).toEqual([]);
  for (const { id } of [theirs, unassigned])
    expectRefusal(await driver.call('GET', `/orders/${id}`), 'forbidden');
  expectRefusal(await driver.call('GET', `/orders/${lost.id}`), 'reassigned');
});

test('an order leaves their sight after 30 days, but work that syncs later still counts', async () => {
  const { company, driver, server } = yard;
  const job = await company.addJob(driver);
  const completion = company.completionOf(job);
  server.clock.advance(30 * DAY);
  expect(await listed()).toEqual([job.id]);
  server.clock.advance(DAY);
  expect(await listed()).toEqual([]);
  expectRefusal(await driver.call('GET', `/orders/${job.id}`), 'forbidden');
  expect((await driver.post(`/orders/${job.id}/complete`, completion)).order).toBeNull();
  expect((await company.readOrder(job)).completed_at).toBe(MORNING);
});

test("the price note, and other people's reports and photos, never reach a driver", async () => {
  const { admin, company, driver } = yard;
  const colleague = await company.addDriver();
  const job = await company.addJob(colleague, { price_note: 'secret price' });
  await colleague.post(`/orders/${job.id}/attempt`, {
    action_id: 'a',
    at: MORNING,
    problem: 'secret reason',
  });
  await admin.upload(job.id, randomUUID(), await uniqueJpeg());
  await company.editOrder(job, { driver_id: driver.id });

  const detail = await driver.get(`/orders/${job.id}`);
  const replies = [
    detail,
    await driver.get('/orders'),
    await driver.get('/workday'),
    await driver.post(`/orders/${job.id}/complete`, company.completionOf(job)),
  ];
  expect(JSON.stringify(replies)).not.toMatch(/price_note|secret/);
  expect(detail).toMatchObject({ reports: [], photos: [] });
  expect((await company.readOrder(job)).price_note).toBe('secret price');
});

test('the workday has every job in one compressed reply', async () => {
  const { company, driver } = yard;
  await Promise.all(Array.from({ length: 60 }, () => company.addJob(driver)));
  const { headers, rawPayload } = await yard.server.app.inject({
    url: '/workday',
    headers: {
      authorization: `Bearer ${driver.session.access_token}`,
      'accept-encoding': 'gzip, br',
    },
  });
  expect(headers['content-encoding']).toBe('br');
  const workday = workdaySchema.parse(JSON.parse(brotliDecompressSync(rawPayload).toString()));
  expect(workday).toMatchObject({ user: { id: driver.id }, server_time: MORNING });
  expect(workday.jobs).toHaveLength(60);
  expect(workday.jobs.map(({ id }) => id)).toEqual(await listed());
});

test("the workday's stock names the sites of the driver's unfinished jobs, and no other", async () => {
  const { company, driver } = yard;
  const job = await company.addJob(driver);
  await company.addContainer('YARD-2');
  await company.addContainer('YARD-1');
  await company.addContainer('HERE', { current_site_id: job.site_id });
  await company.addContainer('AWAY', { current_site_id: (await company.addSite('Private')).id });
  const stock = async () =>
    (await driver.get('/workday')).stock
      .map((group: any) => `${group.state} ${group.site_id} ${group.numbers}`)
      .sort();

  expect(await stock()).toEqual([
    `at_customer ${job.site_id} HERE`,
    'at_customer null AWAY',
    'in_yard null YARD-1,YARD-2',
  ]);
  await company.editOrder(job, { status: 'cancelled', cancel_reason: 'No' });
  expect(await stock()).toEqual(['at_customer null AWAY,HERE', 'in_yard null YARD-1,YARD-2']);
});
