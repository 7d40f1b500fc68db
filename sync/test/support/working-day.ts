import { SECOND } from '@dispatch/domain';
import { afterAll, beforeAll, expect } from 'vitest';
import { uniqueJpeg } from '../../../server/test/support/photos';
import { agendaOf, historyOf } from '../../src';
import { Phone } from './phone';
import { hashOf, startWorld } from './yard';

/** Gives each test a new company whose driver is signed in on a phone, with jobs and a container for each. */
export function workingDay() {
  let world;
  beforeAll(async () => void (world = await startWorld()));
  afterAll(() => world.close());

  return async ({ jobs = 1, type = 'delivery', clockError = (_now) => 0 } = {}) => {
    const { yard, timeline } = await world.newYard();
    const driver = await yard.addDriver();
    const orders = [];
    while (orders.length < jobs) {
      orders.push(await yard.addOrder({ type, driver_id: driver.id }));
      await yard.addContainer(`AB-${orders.length}`);
    }
    const phone = new Phone(world.app, timeline);
    phone.clockError = clockError(timeline.now);
    await phone.launch();
    await phone.signIn(driver);
    yard.expectCompletedOnce = (order) => expectCompletedOnce(yard, order);
    const today = () => phone.app.account.connection.value.today();
    return {
      yard,
      driver,
      orders,
      phone,
      timeline,
      pass: (duration) => timeline.pass(duration),
      /** Reads the workday, and lets the phone send whatever that calls for. */
      refresh: async () => {
        await timeline.settle(phone.app.sync.refresh());
        await timeline.pass(5 * SECOND);
      },
      agenda: () => agendaOf(phone.app.view.jobs, today(), yard.timeZone),
      history: () =>
        historyOf(phone.app.view.jobs, today(), yard.timeZone).map(({ report }) => report),
    };
  };
}

async function expectCompletedOnce(yard, order) {
  const { events, reports, site_id } = await yard.readOrder(order);
  expect(events.map(({ to }) => to)).toEqual(['scheduled', 'assigned', 'in_progress', 'completed']);
  expect(reports).toMatchObject([{ refusal: null }]);
  const container = await yard.container(`AB-${order.number}`);
  expect(container).toMatchObject({ state: 'at_customer', current_site_id: site_id });
  const { items } = await yard.admin.get(`/containers/${container.id}/timeline`);
  expect(items.filter(({ order_id }) => order_id)).toHaveLength(1);
}

/** Starts a delivery, fills in its form and completes it. Resolves with the hashes of its photos. */
export async function doJob({ actions }, phone, order, { photos = 1, submit = true } = {}) {
  const taken = await Promise.all(Array.from({ length: photos }, uniqueJpeg));
  await actions.start(order.id);
  await actions.saveForm(order.id, { placed_number: ` ab-${order.number}` });
  for (const bytes of taken) await actions.addPhoto(order.id, phone.shoot(bytes));
  if (submit) expect(await actions.complete(order.id)).toBeNull();
  return taken.map(hashOf);
}
