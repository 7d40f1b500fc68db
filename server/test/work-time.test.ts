import { HOUR, isoTime, MINUTE, type Order } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import type { Client } from './support/client';
import { MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const hour = (count: number) => isoTime(Date.parse(MORNING) + count * HOUR);

const complete = (driver: Client, job: Order, at: string, fields = {}) =>
  driver.post(
    `/orders/${job.id}/complete`,
    yard.company.completionOf(job, {
      at,
      placed_number: 'AB-12',
      collected_number: 'AB-12',
      ...fields,
    }),
  );

describe('a container follows the time of the work', () => {
  async function pickupAndDelivery() {
    const { company, driver } = yard;
    const pickup = await company.addJob(driver, { type: 'pickup' });
    const delivery = await company.addJob(driver, {
      site: await company.addSite('Second', '2 Other Road'),
    });
    const { id } = await company.addContainer('AB-12', { current_site_id: pickup.site_id });
    yard.server.clock.set(hour(5));
    return { pickup, delivery, url: `/containers/${id}` };
  }

  test('collected at nine without signal, placed at eleven, synced at noon', async () => {
    const { pickup, delivery, url } = await pickupAndDelivery();
    await complete(yard.driver, delivery, hour(3));
    await complete(yard.driver, pickup, hour(1));
    expect(await yard.admin.get(url)).toMatchObject({
      state: 'at_customer',
      current_site_id: delivery.site_id,
    });
    expect((await yard.admin.get(`${url}/timeline`)).items).toMatchObject([
      { at: hour(3), state: 'at_customer', order_id: delivery.id, site_address: '2 Other Road' },
      { at: hour(1), state: 'in_yard', order_id: pickup.id, site_address: pickup.site_address },
      { kind: 'first_entry', state: 'at_customer' },
    ]);
  });

  test('a tie goes to the later arrival', async () => {
    const { pickup, delivery, url } = await pickupAndDelivery();
    await complete(yard.driver, delivery, hour(1));
    await complete(yard.driver, pickup, hour(1));
    expect((await yard.admin.get(url)).state).toBe('in_yard');
  });

  test('a change of state by staff outranks earlier work', async () => {
    const { pickup, url } = await pickupAndDelivery();
    await yard.admin.patch(url, { state: 'maintenance' });
    await complete(yard.driver, pickup, hour(1));
    expect((await yard.admin.get(url)).state).toBe('maintenance');
  });

  test('adding or renaming a container does not', async () => {
    const job = await yard.company.addJob(yard.driver);
    yard.server.clock.set(hour(5));
    const { id } = await yard.company.addContainer('AB12');
    await yard.admin.patch(`/containers/${id}`, { number: 'AB-12', state: 'in_yard' });
    await complete(yard.driver, job, hour(1));
    expect((await yard.admin.get(`/containers/${id}`)).current_site_id).toBe(job.site_id);
  });

  test('late work is judged by where the container was at its time', async () => {
    const { pickup, delivery, url } = await pickupAndDelivery();
    await complete(yard.driver, pickup, hour(1));
    await yard.admin.patch(url, { state: 'retired' });
    await complete(yard.driver, delivery, hour(2));
    expect((await yard.company.readOrder(delivery)).reports).toMatchObject([{ warnings: [] }]);
  });
});

describe("a phone's stamp", () => {
  test.each([
    ['within bounds is kept, in UTC', '2030-03-12T10:00:00+01:00', hour(2), false],
    ['a day ahead becomes the arrival', hour(29), hour(5), true],
    ['from 1970 becomes the first assignment', '1970-01-01T00:00:00Z', MORNING, true],
    ['a minute ahead is corrected quietly', isoTime(Date.parse(hour(5)) + MINUTE), hour(5), false],
  ])('%s', async (_, claimed, held, time_adjusted) => {
    const { company, driver, server } = yard;
    await company.addContainer('AB-12');
    const job = await company.addJob(driver);
    server.clock.set(hour(4));
    await company.editOrder(job, { driver_id: null });
    await company.editOrder(job, { driver_id: driver.id });
    server.clock.set(hour(5));
    await complete(driver, job, claimed, { started_at: hour(40) });

    const order = await company.readOrder(job);
    expect(order).toMatchObject({
      completed_at: held,
      needs_attention: time_adjusted,
      reports: [{ at: held, received_at: hour(5), time_adjusted }],
    });
    expect(order.events.slice(-2)).toMatchObject([{ at: held }, { at: held }]);
  });
});

test("late news of a container's first move raises no warning about where it went next", async () => {
  const { company, driver, server } = yard;
  const pickup = await company.addJob(driver, { type: 'pickup' });
  const delivery = await company.addJob(driver, { site: await company.addSite() });
  await company.addContainer('AB-12', { current_site_id: pickup.site_id });
  const collected = company.completionOf(pickup, { collected_number: 'AB-12' });
  server.clock.advance(HOUR);
  await driver.post(
    `/orders/${delivery.id}/complete`,
    company.completionOf(delivery, { placed_number: 'AB-12' }),
  );

  await driver.post(`/orders/${pickup.id}/complete`, collected);
  expect((await company.readOrder(pickup)).reports).toMatchObject([{ warnings: [] }]);
});
