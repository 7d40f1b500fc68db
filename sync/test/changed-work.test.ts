import { addDays, HOUR, SECOND } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { uniqueJpeg } from '../../server/test/support/photos';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();

/** The driver delivers at the old site, offline, after the office has changed it. */
async function deliveredAtOldSite() {
  const day = await begin();
  const { phone, yard } = day;
  const [order] = day.orders;
  phone.goOffline();
  await yard.moveOrder(order, yard.sites[1]);
  await doJob(phone.app, phone, order);
  day.timeline.sleep(HOUR);
  phone.goOnline();
  await day.pass(5 * SECOND);
  const [refused] = (await yard.readOrder(order)).reports;
  return { ...day, order, refused };
}

describe('after a refusal for a changed site', () => {
  test('the form cannot be completed until the driver has chosen', async () => {
    const { phone, order } = await deliveredAtOldSite();
    await phone.app.actions.dismissNotice(order.id);
    expect(phone.app.job(order.id)).toMatchObject({
      mustChoose: true,
      hasDraft: false,
      changedFrom: { site_id: order.site_id },
    });
    expect(await phone.app.actions.complete(order.id)).toHaveProperty('work');
  });

  test('"as now ordered" starts without photos, and outranks an earlier hand edit', async () => {
    const { phone, yard, order, pass } = await deliveredAtOldSite();
    const { actions } = phone.app;
    const { id } = await yard.container('AB-1');
    await yard.admin.patch(`/containers/${id}`, {
      state: 'at_customer',
      current_site_id: order.site_id,
    });
    await actions.acceptChange(order.id);
    expect(phone.app.job(order.id)).toMatchObject({
      notice: null,
      news: null,
      form: { photos: [] },
    });

    await pass(HOUR);
    await actions.addPhoto(order.id, phone.shoot(await uniqueJpeg()));
    expect(await actions.complete(order.id)).toBeNull();
    await pass(SECOND);
    expect((await yard.container('AB-1')).current_site_id).toBe(yard.sites[1].id);
  });

  test('"as first ordered" ends the matter on the phone, and the office accepts it', async () => {
    const { phone, yard, order, refused, refresh, agenda, history } = await deliveredAtOldSite();
    await phone.app.actions.keepAsFirstOrdered(order.id);
    await phone.restart();
    await refresh();
    expect(agenda()).toMatchObject({
      done: [],
      today: [{ toDo: false, notice: null, job: { site_address: order.site_address } }],
    });
    expect(history()).toMatchObject([{ fate: 'refused', placed_number: 'AB-1' }]);
    expect([phone.link.requests('complete').length, phone.files.size]).toEqual([1, 0]);

    await yard.record(order, { report_id: refused.id });
    await refresh();
    expect(history()).toMatchObject([{ fate: 'applied', refusal: null }]);
    expect(agenda().done).toHaveLength(1);
    expect((await yard.container('AB-1')).current_site_id).toBe(order.site_id);
  });

  test.each([
    [
      'accepts it as well',
      ({ yard, order, refused }) => yard.record(order, { report_id: refused.id, as_well: true }),
    ],
    [
      'marks it handled',
      ({ yard, refused }) => yard.admin.patch(`/reports/${refused.id}`, { handled: true }),
    ],
    ['changes the work again', ({ yard, order }) => yard.moveOrder(order, yard.sites[2])],
  ])('the job is to do again if the office then %s', async (_, decide) => {
    const day = await deliveredAtOldSite();
    await day.phone.app.actions.keepAsFirstOrdered(day.order.id);
    await decide(day);
    await day.refresh();
    expect(day.phone.app.job(day.order.id)).toMatchObject({ toDo: true, form: null });
    expect(day.history()).toHaveLength(1);
  });

  test('there is nothing to choose once the office has accepted the report', async () => {
    const { phone, yard, order, refused, refresh } = await deliveredAtOldSite();
    await yard.record(order, { report_id: refused.id });
    await refresh();
    expect(phone.app.job(order.id)).toMatchObject({
      job: { status: 'completed' },
      holdsWork: false,
      news: null,
    });
    expect(phone.files.size).toBe(0);
  });
});

describe('after a refusal for an order that was reopened with the same work', () => {
  async function deliveredBeforeReopening() {
    const day = await begin();
    const { phone, yard, driver } = day;
    const [order] = day.orders;
    phone.goOffline();
    await doJob(phone.app, phone, order);
    await yard.editOrder(order, { status: 'cancelled', cancel_reason: 'Rang off' });
    await yard.editOrder(order, { status: 'scheduled' });
    await yard.editOrder(order, { driver_id: driver.id });
    day.timeline.sleep(HOUR);
    phone.goOnline();
    await day.pass(5 * SECOND);
    const [refused] = (await yard.readOrder(order)).reports;
    return { ...day, order, refused };
  }

  test('the first trip cannot be sent again as the second', async () => {
    const { phone, order, refused, refresh } = await deliveredBeforeReopening();
    expect(refused.refusal).toBe('stale');
    expect(phone.app.job(order.id).mustChoose).toBe(true);
    expect(await phone.app.actions.complete(order.id)).toHaveProperty('work');

    await phone.app.actions.keepAsFirstOrdered(order.id);
    await refresh();
    expect(phone.app.job(order.id)).toMatchObject({ toDo: false, notice: null, form: null });
    expect(phone.link.requests('complete')).toHaveLength(1);
  });

  test('"as now ordered" is a new trip, with its own time, number and photos', async () => {
    const { phone, yard, order, refused, pass } = await deliveredBeforeReopening();
    await phone.app.actions.acceptChange(order.id);
    expect(phone.app.job(order.id).form).toMatchObject({ photos: [], placed_number: '' });

    await doJob(phone.app, phone, order);
    await pass(2 * SECOND);
    const { status, completed_at, reports } = await yard.readOrder(order);
    expect(status).toBe('completed');
    expect(Date.parse(completed_at) - Date.parse(refused.at)).toBeGreaterThanOrEqual(HOUR);
    expect(new Set(reports.flatMap(({ photo_ids }) => photo_ids)).size).toBe(2);
    expect(reports.map(({ photo_ids }) => photo_ids.length)).toEqual([1, 1]);
  });
});

test('a form whose site changes while it is open can be sent as first ordered', async () => {
  const { phone, yard, orders, refresh, pass } = await begin();
  const [order] = orders;
  const photos = await doJob(phone.app, phone, order, { submit: false });
  await yard.moveOrder(order, yard.sites[1]);
  await refresh();
  expect(await phone.app.actions.keepAsFirstOrdered(order.id)).toBeNull();
  await pass(2 * SECOND);

  expect((await yard.readOrder(order)).reports).toMatchObject([
    { refusal: 'stale', site_id: order.site_id },
  ]);
  expect(await yard.photosOf(order)).toEqual(photos);
  expect(phone.app.job(order.id)).toMatchObject({ toDo: false, notice: null, form: null });
});

test('open forms take nothing that was seen at the first site to the other', async () => {
  const { phone, yard, orders, refresh, pass } = await begin({ type: 'exchange' });
  const [order] = orders;
  const { actions } = phone.app;
  await doJob(phone.app, phone, order, { submit: false });
  await actions.saveForm(order.id, { collected_number: 'OLD-1', problem: 'Kerb is cracked' });
  await actions.saveForm(order.id, { problem: 'Access blocked' }, 'attempt');
  await yard.moveOrder(order, yard.sites[1]);
  await refresh();
  await actions.acceptChange(order.id);
  expect(phone.app.job(order.id).forms).toMatchObject({
    completion: { placed_number: ' ab-1', collected_number: '', problem: null, photos: [] },
    attempt: { problem: null },
  });

  await actions.reportAttempt(order.id, 'Nobody on site');
  await pass(SECOND);
  expect(await yard.readOrder(order)).toMatchObject({
    failed_attempt: 'Nobody on site',
    reports: [{ site_id: yard.sites[1].id, photo_ids: [] }],
  });
});

test('an address that the driver has acknowledged is no change', async () => {
  const { phone, yard, orders, refresh, pass } = await begin();
  const [order] = orders;
  await doJob(phone.app, phone, order, { submit: false });
  await yard.admin.patch(`/sites/${order.site_id}`, { address: '1a Sample Street' });
  await refresh();
  expect(await phone.app.actions.complete(order.id)).toHaveProperty('work');

  await phone.app.actions.acceptChange(order.id);
  await phone.app.actions.complete(order.id);
  await pass(SECOND);
  expect(await yard.readOrder(order)).toMatchObject({
    status: 'completed',
    needs_attention: false,
  });
  expect(phone.app.job(order.id).notice).toBeNull();
});

test('a job that was put off meanwhile counts, and office and driver are told', async () => {
  const { phone, yard, orders, pass } = await begin();
  const [order] = orders;
  phone.goOffline();
  await yard.editOrder(order, { date: addDays(order.date, 14) });
  await doJob(phone.app, phone, order);
  phone.goOnline();
  await pass(2 * SECOND);
  expect(await yard.readOrder(order)).toMatchObject({
    status: 'completed',
    attention_reasons: ['day_changed'],
  });
  expect(phone.app.job(order.id)).toMatchObject({ notice: { about: 'remark' }, news: null });
});
