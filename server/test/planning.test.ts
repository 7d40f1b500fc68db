import { addDays, DAY, type Order } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { expectInvalid, expectRefusal, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const planned = async (date: string) =>
  (await yard.admin.get(`/planning?date=${date}`)).orders.map(({ id }: Order) => id);

test('a plan shows the day and, from today on, what is overdue', async () => {
  const { company, driver } = yard;
  const [done, overdue] = [await company.addJob(driver), await company.addJob(driver)];
  await driver.post(`/orders/${done.id}/complete`, company.completionOf(done));
  yard.server.clock.advance(2 * DAY);
  const [unassigned, assigned] = [await company.addOrder(), await company.addJob(driver)];
  await company.addOrder({ status: 'draft' });
  await company.editOrder(await company.addOrder(), { status: 'cancelled', cancel_reason: 'No' });

  expect(await planned(company.today())).toEqual([overdue.id, assigned.id, unassigned.id]);
  expect(await planned(addDays(company.today(), -1))).toEqual([]);
  expect(await planned(done.date!)).toEqual([done.id, overdue.id]);
  expect((await yard.admin.get(`/planning?date=${done.date}`)).drivers).toMatchObject([
    { id: driver.id },
  ]);
});

test('a job joins the end of its day, and stops are reordered all or nothing', async () => {
  const { admin, company, driver } = yard;
  const [first, second] = [await company.addJob(driver), await company.addJob(driver)];
  const reorder = (...jobs: Order[]) =>
    admin.call('POST', '/planning/stops', {
      driver_id: driver.id,
      order_ids: jobs.map(({ id }) => id),
    });
  expect([first.sequence, second.sequence]).toEqual([1, 2]);

  expectRefusal(await reorder(second, first, await company.addOrder()), 'stale');
  expectInvalid(await reorder(second, second), 'order_ids');
  expect((await planned(company.today())).slice(0, 2)).toEqual([first.id, second.id]);
  await reorder(second, first);
  expect((await planned(company.today())).slice(0, 2)).toEqual([second.id, first.id]);
});

const move = (orders: Order[], target: object) =>
  yard.admin.call('POST', '/planning/moves', {
    orders: orders.map(({ id, version }) => ({ id, version })),
    ...target,
  });

const roundOf = async ({ id }, date = yard.company.today()) =>
  (await yard.admin.get(`/planning?date=${date}`)).orders
    .filter((order) => order.driver_id === id && order.date === date)
    .map(({ number, sequence }) => [sequence, number]);

async function addJobs(driver, count: number) {
  const jobs: Order[] = [];
  while (jobs.length < count) jobs.push(await yard.company.addJob(driver));
  return jobs;
}

test("a sick driver's day moves at once, in its order and as one piece of news", async () => {
  const { company, driver } = yard;
  const other = await company.addDriver('Other Driver');
  const [own] = await addJobs(other, 1);
  const [first, second, third] = await addJobs(driver, 3);
  const { revision } = await other.get('/changes');

  const moved = await move([third, first, second], { driver_id: other.id });
  expect(moved.body.items.map(({ id }) => id)).toEqual([third.id, first.id, second.id]);
  const round = [own, third, first, second].map(({ number }, index) => [index + 1, number]);
  expect(await roundOf(other)).toEqual(round);
  expect(await other.get(`/changes?after=${revision}`)).toMatchObject({ messages: { length: 3 } });

  // The reply was lost.
  expect((await move([third, first, second], { driver_id: other.id })).status).toBe(200);
  expect(await roundOf(other)).toEqual(round);
});

test("a stop that is moved to its own driver goes last, and the driver's phone learns of it", async () => {
  const { driver } = yard;
  const [first, second] = await addJobs(driver, 2);
  const { revision } = await driver.get('/changes');
  await move([first], { driver_id: driver.id });

  expect(await roundOf(driver)).toEqual([
    [1, second.number],
    [2, first.number],
  ]);
  expect((await driver.get('/changes')).revision).toBeGreaterThan(revision);
});

test('all orders move or none does', async () => {
  const { company, driver } = yard;
  const [first, second, done] = await addJobs(driver, 3);
  const tomorrow = addDays(company.today(), 1);
  await company.editOrder(second, { notes: 'Gate code 12' });
  const { order: completed } = await driver.post(
    `/orders/${done.id}/complete`,
    company.completionOf(done),
  );

  expectRefusal(await move([first, second], { date: tomorrow }), 'stale');
  expectRefusal(await move([first, completed], { date: tomorrow }), 'wrong_status');
  expectInvalid(await move([first], { date: addDays(company.today(), -1) }), 'date');
  expectInvalid(await move([first, first], { date: tomorrow }), 'orders');
  expectInvalid(await move([first], {}), 'driver_id');
  expect(await roundOf(driver)).toHaveLength(3);

  await move([first], { date: tomorrow });
  expect(await roundOf(driver, tomorrow)).toEqual([[1, first.number]]);
});

test('the stops close up when one is moved, unassigned or cancelled, and only that one is news', async () => {
  const { company, driver } = yard;
  const [moved, unassigned, cancelled, ...left] = await addJobs(driver, 5);
  const { revision } = await driver.get('/changes');
  await company.editOrder(moved, { date: addDays(company.today(), 1) });
  await move([await company.readOrder(unassigned)], { driver_id: null });
  await company.editOrder(cancelled, { status: 'cancelled', cancel_reason: 'Rain' });
  const added = await company.addJob(driver);

  expect(await roundOf(driver)).toEqual(
    [...left, added].map(({ number }, index) => [index + 1, number]),
  );
  const { messages } = await driver.get(`/changes?after=${revision}`);
  expect(messages.map(({ order_id }) => order_id)).toEqual(
    [moved, unassigned, cancelled, added].map(({ id }) => id),
  );
  expect((await company.readOrder(left[0])).version).toBe(left[0].version);
});

test("a deactivated driver's completed jobs stay on their day's plan", async () => {
  const { admin, company, driver } = yard;
  const [done] = await addJobs(driver, 2);
  await driver.post(`/orders/${done.id}/complete`, company.completionOf(done));
  await admin.patch(`/users/${driver.id}`, { status: 'deactivated' });

  const driversOn = async (date) => (await admin.get(`/planning?date=${date}`)).drivers;
  expect(await driversOn(company.today())).toMatchObject([{ id: driver.id }]);
  expect(await roundOf(driver)).toEqual([[1, done.number]]);
  expect(await driversOn(addDays(company.today(), 1))).toEqual([]);
});
