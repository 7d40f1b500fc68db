import { HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { backUp } from './support/backup';
import { fates } from './support/link';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();

/** A day whose server is backed up now, and restored later. */
async function backedUp(options) {
  const day = await begin(options);
  return { ...day, order: day.orders[0], restore: await backUp(day.yard.server.db) };
}

/** Resolves with a list of each time that the phone shows the job as to do. */
function timesToDo(phone, order) {
  const times = [];
  phone.app.sync.view.onChange(
    () => phone.app.job(order.id)?.toDo && times.push(phone.timeline.now),
  );
  return times;
}

test('sent work goes again under its ids, and the job never returns as to do', async () => {
  const { phone, yard, order, restore, pass, refresh, history } = await backedUp();
  await doJob(phone.app, phone, order);
  await phone.app.actions.addToJob(order.id, { weight_note: '2 t' });
  await pass(HOUR);
  const sent = (await yard.readOrder(order)).reports.map(({ action_id, at }) => ({
    action_id,
    at,
  }));
  const returns = timesToDo(phone, order);
  await restore();
  await refresh();
  await refresh();

  const { status, reports, photos } = await yard.readOrder(order);
  expect({ status, reports, photos }).toMatchObject({
    status: 'assigned',
    reports: sent,
    photos: [{ missing: 'gone' }],
  });
  expect(phone.link.requests('complete')).toHaveLength(2);
  expect(phone.app.job(order.id)).toMatchObject({
    notice: null,
    news: null,
    receipt: { state: 'incomplete' },
    completion: { fate: 'resent' },
  });

  await yard.record(order, { report_id: reports.at(-1).id });
  await refresh();
  expect(history()).toMatchObject([{ fate: 'applied', placed_number: 'AB-1', weight_note: '2 t' }]);
  expect(returns).toEqual([]);
});

test('killed at each write and request of the resend: the report arrives once', async () => {
  let deaths = 0;
  for (let died = true; died; deaths += 1) {
    const { phone, yard, order, restore, pass, refresh } = await backedUp();
    await doJob(phone.app, phone, order);
    await pass(SECOND);
    await restore();
    let moments = 0;
    phone.diesAt = () => moments++ === deaths;
    void phone.app.sync.refresh();
    await pass(5 * SECOND);
    died = !phone.app;
    phone.diesAt = () => false;
    expect((await phone.restart()).job(order.id).toDo).toBe(false);
    await refresh();
    expect(await yard.readOrder(order)).toMatchObject({
      reports: [{ resent: true }],
      photos: [{ missing: 'gone' }],
    });
  }
  expect(deaths).toBeGreaterThan(10);
});

test('a job stays done whose refused report the office had accepted', async () => {
  const { phone, yard, order, restore, pass, refresh } = await backedUp();
  await yard.moveOrder(order, yard.sites[1]);
  phone.goOffline();
  await doJob(phone.app, phone, order);
  phone.goOnline();
  await pass(2 * SECOND);
  await yard.record(order, { report_id: (await yard.readOrder(order)).reports[0].id });
  await refresh();
  const returns = timesToDo(phone, order);
  await restore();
  await refresh();
  expect((await yard.readOrder(order)).reports).toMatchObject([{ resent: true }]);
  expect(returns).toEqual([]);
});

test('a photo that the backup lacks goes again if a form still holds its file', async () => {
  const { phone, yard, orders, pass, refresh } = await begin();
  const [order] = orders;
  phone.link.weather = ({ photoId }) => (photoId ? fates.swallowed : fates.normal);
  const photos = await doJob(phone.app, phone, order, { submit: false });
  await phone.app.actions.reportAttempt(order.id, 'Overloaded');
  await pass(SECOND);
  const restore = await backUp(yard.server.db);
  phone.goOnline();
  await pass(SECOND);
  await restore();
  await refresh();
  expect(await yard.photosOf(order)).toEqual(photos);
});

test('a second restore is noticed too', async () => {
  const { phone, yard, order, restore, pass, refresh } = await backedUp();
  await doJob(phone.app, phone, order);
  await pass(SECOND);
  for (let restores = 0; restores < 2; restores += 1) {
    await restore();
    await refresh();
    expect((await yard.readOrder(order)).reports).toMatchObject([{ resent: true }]);
  }
});

test('a queued report whose assignment is forgotten is kept, with its photos', async () => {
  const day = await begin();
  const { phone, yard, driver, refresh, pass } = day;
  const order = await yard.addOrder();
  const restore = await backUp(yard.server.db);
  await yard.editOrder(order, { driver_id: driver.id });
  await refresh();
  phone.goOffline();
  const photos = await doJob(phone.app, phone, order);
  await restore();
  phone.goOnline();
  await pass(5 * SECOND);

  expect(await yard.readOrder(order)).toMatchObject({
    status: 'scheduled',
    reports: [{ resent: true, state: 'refused', placed_number: 'AB-2' }],
  });
  expect(await yard.photosOf(order)).toEqual(photos);
  expect(phone.app.job(order.id)).toMatchObject({ notice: null, receipt: { state: 'sent' } });
});

test('a queued addition sends its forgotten completion ahead', async () => {
  const { phone, yard, order, restore, pass } = await backedUp();
  await doJob(phone.app, phone, order);
  await pass(SECOND);
  await restore();
  await phone.app.actions.addToJob(order.id, { weight_note: '2 t' });
  await pass(5 * SECOND);
  expect((await yard.readOrder(order)).reports).toMatchObject([
    { placed_number: 'AB-1', weight_note: null },
    { placed_number: 'AB-1', weight_note: '2 t' },
  ]);
  expect(phone.app.job(order.id)).toMatchObject({ toDo: false, notice: null });
});

test('photos that were still on their way arrive, and none is called gone', async () => {
  const { phone, yard, order, restore, pass } = await backedUp();
  phone.link.weather = ({ photoId }) => (photoId ? fates.swallowed : fates.normal);
  const photos = await doJob(phone.app, phone, order, { photos: 3 });
  await pass(SECOND);
  await restore();
  phone.goOnline();
  await pass(MINUTE);
  expect(await yard.photosOf(order)).toEqual(photos);
  expect(phone.app.job(order.id).receipt).toEqual({ state: 'sent' });
});

test('an exchange is not taken for the delivery that it was before', async () => {
  const { phone, yard, order, restore, pass, refresh } = await backedUp();
  await yard.editOrder(order, { type: 'exchange' });
  await refresh();
  phone.goOffline();
  await doJob(phone.app, phone, order, { submit: false });
  await phone.app.actions.complete(order.id, { collected_number: 'OLD-1' });
  await restore();
  await yard.editOrder(order, { notes: 'Brings the version level' });
  phone.goOnline();
  await pass(5 * SECOND);
  expect((await yard.readOrder(order)).reports).toMatchObject([
    { refusal: 'stale', type: 'exchange', collected_number: 'OLD-1' },
  ]);
});

test.each([
  ['sent', true],
  ['queued', false],
])(
  '%s work on an order that is forgotten stays readable, and the driver is told',
  async (_, isSent) => {
    const { phone, yard, driver, restore, pass, refresh, history } = await backedUp();
    const order = await yard.addOrder({ driver_id: driver.id });
    await refresh();
    phone.link.weather = ({ photoId }) => (photoId || !isSent ? fates.swallowed : fates.normal);
    await doJob(phone.app, phone, order, { submit: false });
    await phone.app.actions.complete(order.id, { problem: 'Lid is bent' });
    await phone.app.actions.addToJob(order.id, { weight_note: '2 t' });
    await pass(SECOND);
    await restore();
    phone.goOnline();
    await pass(5 * SECOND);
    const requests = phone.link.requests('complete').length;
    await phone.restart();
    await refresh();

    expect(phone.link.requests('complete')).toHaveLength(requests);
    const { notice, stuckPhotos, toDo } = phone.app.job(order.id);
    expect([notice.code, toDo, phone.files.size]).toEqual(['not_found', false, 1]);
    expect(history()).toMatchObject([
      { fate: 'unknown_order', placed_number: 'AB-2', problem: 'Lid is bent', weight_note: '2 t' },
    ]);

    await phone.app.actions.discardPhoto(stuckPhotos[0].id);
    await pass(SECOND);
    expect([phone.app.job(order.id).unsent, phone.files.size]).toEqual([[], 0]);
  },
);

test('a completion shows as done although the restore took the order back to a lower version', async () => {
  const { phone, yard, order, restore, pass, refresh } = await backedUp();
  for (const notes of ['One', 'Two', 'Three']) await yard.editOrder(order, { notes });
  phone.goOffline();
  await doJob(phone.app, phone, order, { submit: false });
  phone.goOnline();
  await refresh();
  await restore();
  await phone.app.actions.complete(order.id);
  const returns = timesToDo(phone, order);
  await pass(SECOND);
  expect((await yard.readOrder(order)).status).toBe('completed');
  expect(returns).toEqual([]);
});
