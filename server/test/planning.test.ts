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
