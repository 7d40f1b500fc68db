import { isoTime, SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { adviseOnNumber } from '../src';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();

const partsOf = ({ reply }) => ['jobs', 'stock', 'reports'].filter((part) => part in reply);

test('what the office did while the app was closed stays marked until it is seen', async () => {
  const { phone, yard, driver, orders, refresh, agenda } = await begin({ jobs: 5 });
  expect(phone.app.view.jobs.filter(({ news }) => news)).toEqual([]);
  phone.app.kill();
  const [moved, cancelled, removed, recorded, priced] = orders;
  await yard.moveOrder(moved, yard.sites[1]);
  await yard.editOrder(cancelled, { status: 'cancelled', cancel_reason: 'Rain' });
  await yard.editOrder(removed, { driver_id: null });
  const at = isoTime(yard.server.now());
  const photos = [{ id: crypto.randomUUID(), taken_at: at }];
  await yard.record(recorded, { at, photos, placed_number: 'AB-4', reason: 'Rung in' });
  await yard.editOrder(priced, { price_note: 'Cash', sequence: 9 });
  const all = [...orders, await yard.addOrder({ driver_id: driver.id })];
  await phone.launch();
  await refresh();
  await phone.restart();
  await refresh();

  const change = { field: 'site_address', before: moved.site_address, now: '2 Invented Lane' };
  expect(all.map(({ id }) => phone.app.job(id).news)).toEqual([
    { kind: 'changed', changes: [change] },
    { kind: 'cancelled' },
    { kind: 'removed' },
    { kind: 'recorded' },
    null,
    { kind: 'new' },
  ]);
  expect(agenda().withdrawn).toHaveLength(2);

  for (const { id } of all) await phone.app.actions.markSeen(id);
  await phone.restart();
  await refresh();
  expect(phone.app.view.jobs.filter(({ news }) => news)).toEqual([]);
  expect(phone.app.job(removed.id)).toBeUndefined();
});

test('changes add up from what was last seen, and one that is taken back is no news', async () => {
  const { phone, yard, driver, orders, refresh } = await begin();
  const [order] = orders;
  const brief = await yard.addOrder({ driver_id: driver.id });
  for (const changes of [{ notes: 'Ring' }, { notes: 'Knock', material: 'Soil' }]) {
    await yard.editOrder(order, changes);
    await refresh();
  }
  await yard.editOrder(order, { material: null });
  await yard.editOrder(brief, { driver_id: null });
  await refresh();
  expect(phone.app.view.jobs.map(({ news }) => news)).toEqual([
    { kind: 'changed', changes: [{ field: 'notes', before: null, now: 'Knock' }] },
  ]);
});

test("a change that comes with the reply to a start is news, and the driver's own work is not", async () => {
  const { phone, yard, orders, pass, refresh } = await begin();
  const [order] = orders;
  await yard.editOrder(order, { notes: 'Mind the dog' });
  await phone.app.actions.start(order.id);
  await pass(SECOND);
  expect(phone.app.job(order.id).news).toMatchObject({ changes: [{ now: 'Mind the dog' }] });
  await doJob(phone.app, phone, order);
  await refresh();
  expect(phone.app.job(order.id).news).toBeNull();
});

test('only the parts of the workday that changed are downloaded', async () => {
  const { phone, yard, orders, refresh } = await begin();
  const read = async () => {
    await refresh();
    return partsOf(phone.link.requests('workday').at(-1));
  };
  await phone.restart();
  expect(await read()).toEqual([]);
  await yard.addContainer('CD-1');
  expect(await read()).toEqual(['stock']);
  await yard.editOrder(orders[0], { notes: 'Ring' });
  expect(await read()).toEqual(['jobs']);
  expect(phone.app.view.stock.groups).toMatchObject([{ numbers: ['AB-1', 'CD-1'] }]);
});

test("the stock alone is read for a form, and shows another driver's delivery", async () => {
  const { phone, yard, orders, pass } = await begin();
  const colleague = await yard.addDriver();
  const other = await yard.addOrder({ driver_id: colleague.id, site: yard.sites[1] });
  const completion = yard.completionOf(other, { placed_number: 'AB-1' });
  await colleague.post(`/orders/${other.id}/complete`, completion);
  await phone.app.actions.start(orders[0].id);
  phone.app.sync.refreshStock();
  await pass(SECOND);

  expect(partsOf(phone.link.requests('workday').at(-1))).toEqual(['stock']);
  const { warnings } = adviseOnNumber(phone.app.view.stock, orders[0], 'placed', 'AB-1');
  expect(warnings).toEqual(['elsewhere']);
});
