import { DAY, SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();

test('History goes by the day of the work, and forgets it after 30 days', async () => {
  const { phone, driver, orders, timeline, refresh, history } = await begin();
  const later = async (days) => {
    timeline.sleep(days * DAY);
    await phone.signIn(driver);
    await refresh();
  };
  await later(29);
  phone.goOffline();
  timeline.sleep(2 * DAY);
  await doJob(phone.app, phone, orders[0]);
  phone.goOnline();
  await refresh();
  expect(history()).toMatchObject([{ placed_number: 'AB-1', fate: 'applied' }]);

  await later(30);
  expect(history()).toHaveLength(1);
  await later(2);
  expect(history()).toEqual([]);
  expect([...phone.disk.values()].join()).not.toContain(orders[0].id);
  expect(phone.link.requests('complete').filter(({ status }) => status)).toHaveLength(1);
});

test('a job that is reopened, changed and given to another keeps the facts of its day', async () => {
  const { phone, yard, orders, pass, refresh, history } = await begin();
  const [order] = orders;
  await doJob(phone.app, phone, order, { photos: 2 });
  await pass(SECOND);
  await phone.app.actions.addToJob(order.id, { weight_note: '2 t' });
  await pass(SECOND);
  await yard.editOrder(order, { status: 'scheduled' });
  await yard.editOrder(order, { type: 'pickup', driver_id: (await yard.addDriver()).id });
  await yard.admin.patch(`/sites/${order.site_id}`, { address: '7 New Street' });
  await phone.restart();
  await refresh();

  expect(history()).toMatchObject([
    {
      work: { type: 'delivery', site_address: order.site_address },
      weight_note: '2 t',
      photoCount: 2,
    },
  ]);
  expect(phone.app.job(order.id)).toMatchObject({ job: { status: 'completed' }, toDo: false });
});

test('a report that the office accepts as a further order is one job, and shares its fate', async () => {
  const { phone, yard, orders, refresh, agenda, history } = await begin();
  const [order] = orders;
  phone.goOffline();
  await doJob(phone.app, phone, order);
  await yard.editOrder(order, { driver_id: (await yard.addDriver()).id });
  phone.goOnline();
  await refresh();
  const [refused] = (await yard.readOrder(order)).reports;
  const further = await yard.record(order, { report_id: refused.id, as_well: true });
  await refresh();

  expect(agenda()).toMatchObject({ today: [], withdrawn: [], done: [{ notice: null }] });
  expect(history()).toMatchObject([{ fate: 'applied' }]);

  await yard.editOrder(further, { status: 'scheduled', work_happened: false });
  await refresh();
  expect(history()).toMatchObject([{ fate: 'retracted', refusal: null }]);
});

test('a job that is reopened for the same driver is to do, and in History once for each time', async () => {
  const { phone, yard, driver, orders, pass, refresh, history } = await begin();
  const [order] = orders;
  await doJob(phone.app, phone, order);
  await pass(SECOND);
  await yard.editOrder(order, { status: 'scheduled', driver_id: driver.id });
  await refresh();
  expect(phone.app.job(order.id)).toMatchObject({ toDo: true, news: { kind: 'new' } });
  await doJob(phone.app, phone, order);
  await pass(SECOND);
  expect(history()).toMatchObject([{ fate: 'applied' }, { fate: 'applied' }]);
});

test('work that the office takes back no longer counts, until it is accepted again', async () => {
  const { phone, yard, orders, pass, refresh, history, agenda } = await begin();
  const [order] = orders;
  await doJob(phone.app, phone, order);
  await pass(SECOND);
  await phone.app.actions.addToJob(order.id, { weight_note: '2 t' });
  await pass(SECOND);
  await yard.editOrder(order, { status: 'scheduled', work_happened: false });
  await refresh();
  await phone.restart();
  expect(history()).toMatchObject([{ fate: 'retracted', weight_note: '2 t' }]);
  expect(Object.values(agenda()).flat()).toEqual([]);

  const { reports } = await yard.readOrder(order);
  await yard.record(order, { report_id: reports.find(({ state }) => state === 'retracted').id });
  await refresh();
  expect(history()).toMatchObject([{ fate: 'applied', weight_note: '2 t' }]);
});

test('what was refused can still be read after its notice is dismissed', async () => {
  const { phone, yard, orders, pass, refresh, history, agenda } = await begin({ jobs: 2 });
  for (const order of orders) await yard.editOrder(order, { driver_id: null });
  phone.goOffline();
  await doJob(phone.app, phone, orders[0]);
  await pass(SECOND);
  await phone.app.actions.reportAttempt(orders[1].id, 'Nobody on site');
  phone.goOnline();
  await pass(2 * SECOND);
  for (const { id } of orders) await phone.app.actions.dismissNotice(id);
  await refresh();

  expect(Object.values(agenda()).flat()).toEqual([]);
  expect(history()).toMatchObject([
    { kind: 'attempt', fate: 'refused', problem: 'Nobody on site' },
    { kind: 'completion', fate: 'refused', placed_number: 'AB-1' },
  ]);
});

test('a job folds away once it is all sent, and leaves nothing in the outbox', async () => {
  const { phone, driver, orders, refresh, agenda } = await begin();
  phone.goOffline();
  await doJob(phone.app, phone, orders[0]);
  expect(agenda()).toMatchObject({ today: [{}], done: [] });
  phone.goOnline();
  await refresh();
  await refresh();
  expect(agenda()).toMatchObject({ today: [], done: [{ job: { photo_count: 1 } }] });
  expect(phone.disk.get(`driver/${driver.id}/outbox`)).not.toContain(orders[0].id);
});
