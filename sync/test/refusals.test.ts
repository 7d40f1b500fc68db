import { HOUR, messages, SECOND } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { agendaOf } from '../src';
import { fates } from './support/link';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();

/** The driver completes a job offline while the office does something else to it. */
async function completeDespite(officeChanges) {
  const day = await begin();
  const [order] = day.orders;
  day.phone.goOffline();
  for (const changes of await officeChanges(day)) await day.yard.editOrder(order, changes);
  const photos = await doJob(day.phone.app, day.phone, order, { photos: 2 });
  day.timeline.sleep(HOUR);
  day.phone.goOnline();
  await day.pass(5 * SECOND);
  return { ...day, order, photos };
}

test.each([
  ['cancelled', 'cancelled', async () => [{ status: 'cancelled', cancel_reason: 'Not needed' }]],
  ['reassigned', 'assigned', async ({ yard }) => [{ driver_id: (await yard.addDriver()).id }]],
])(
  '%s meanwhile: one notice that stays, and the office gets the report with its photos',
  async (code, status, changes) => {
    const { phone, yard, order, photos } = await completeDespite(changes);
    expect(await yard.readOrder(order)).toMatchObject({
      status,
      needs_attention: true,
      reports: [{ refusal: code, placed_number: `AB-${order.number}` }],
    });
    expect(await yard.photosOf(order)).toEqual(photos);
    expect(await yard.container(`AB-${order.number}`)).toMatchObject({ state: 'in_yard' });

    const app = await phone.restart();
    const today = app.account.connection.value.today();
    expect(agendaOf(app.view.jobs, today, yard.timeZone).withdrawn).toMatchObject([
      { notice: { about: 'complete', code }, form: null },
    ]);
    await app.actions.dismissNotice(order.id);
    expect(agendaOf(app.view.jobs, today, yard.timeZone).withdrawn).toEqual([]);
  },
);

test('the work changed meanwhile: the form comes back filled, and is stamped anew', async () => {
  const { phone, yard, order, photos, pass } = await completeDespite(async () => [
    { type: 'exchange' },
  ]);
  const { actions } = phone.app;
  expect(phone.app.job(order.id)).toMatchObject({
    job: { status: 'in_progress', type: 'exchange' },
    notice: { code: 'stale', reason: messages.staleOrder },
    form: { placed_number: `AB-${order.number}`, photos: [{}, {}] },
    changedFrom: { type: 'delivery' },
    mustChoose: true,
  });
  expect(phone.files.size).toBe(2);
  expect(Object.keys(await actions.complete(order.id))).toEqual(['work', 'collected_number']);

  await actions.acceptChange(order.id);
  expect(await actions.complete(order.id, { collected_number: 'old-1' })).toBeNull();
  await pass(SECOND);
  const { status, completed_at, reports } = await yard.readOrder(order);
  expect(status).toBe('completed');
  expect(Date.parse(completed_at) - Date.parse(reports[0].at)).toBeGreaterThan(HOUR);
  expect(await yard.photosOf(order)).toEqual(photos);
  expect(phone.link.requests('photos')).toHaveLength(2);
  expect(phone.app.job(order.id)).toMatchObject({
    notice: null,
    form: null,
    receipt: { state: 'sent' },
  });
  expect(phone.files.size).toBe(0);
});

test('the site changed meanwhile: the office learns where the driver was', async () => {
  const { yard, order } = await completeDespite(async ({ yard }) => {
    const site = await yard.addSite('Example Roofing', '9 Other Road');
    return [{ customer_id: site.customer_id, site_id: site.id }];
  });
  expect(await yard.readOrder(order)).toMatchObject({
    site_address: '9 Other Road',
    reports: [{ refusal: 'stale', site_address: order.site_address }],
  });
});

test("the site's address was edited meanwhile: the completion counts, and office and driver are told", async () => {
  const { phone, yard, order } = await completeDespite(async ({ yard, orders }) => {
    await yard.admin.patch(`/sites/${orders[0].site_id}`, { address: '9 Other Road' });
    return [];
  });
  expect(await yard.readOrder(order)).toMatchObject({
    status: 'completed',
    needs_attention: true,
    reports: [{ refusal: null, site_address: order.site_address }],
  });
  expect(phone.app.job(order.id).notice).toMatchObject({
    about: 'remark',
    reason: expect.stringContaining('9 Other Road'),
  });
});

test('a blocked drive at the old site does not mark the job at the new one', async () => {
  const {
    phone,
    yard,
    orders: [order],
    pass,
  } = await begin();
  phone.goOffline();
  await phone.app.actions.reportAttempt(order.id, 'Access blocked');
  const { id, customer_id } = yard.sites[1];
  await yard.editOrder(order, { site_id: id, customer_id });
  phone.goOnline();
  await pass(5 * SECOND);
  expect(await yard.readOrder(order)).toMatchObject({
    failed_attempt: null,
    needs_attention: true,
    reports: [{ problem: 'Access blocked', site_address: order.site_address }],
  });
});

test('moved to the office meanwhile: the report is kept, and goes at the next sign-in', async () => {
  const { phone, yard, driver, order, photos } = await completeDespite(async ({ yard, driver }) => {
    await yard.admin.patch(`/users/${driver.id}`, { role: 'staff' });
    return [];
  });
  await phone.signIn(driver);
  expect(await yard.readOrder(order)).toMatchObject({
    needs_attention: true,
    reports: [{ refusal: 'reassigned', placed_number: `AB-${order.number}` }],
  });
  expect(await yard.photosOf(order)).toEqual(photos);
  expect(phone.app.account.connection.value.user.role).toBe('staff');
});

describe('a job that was taken away and given back gets its form back', () => {
  async function expectFormBack({ phone, orders: [order], pass }) {
    phone.goOnline();
    await pass(10 * SECOND);
    expect(phone.app.job(order.id)).toMatchObject({
      withdrawn: false,
      form: { placed_number: `AB-${order.number}`, photos: [{}] },
    });
    expect(phone.files.size).toBe(1);
  }

  test('when the phone had already dropped it from its list', async () => {
    const day = await begin();
    const { phone, yard, driver } = day;
    const [order] = day.orders;
    await doJob(phone.app, phone, order, { submit: false });
    await yard.editOrder(order, { driver_id: null });
    void phone.app.sync.refresh();
    await day.pass(SECOND);
    phone.goOffline();
    await phone.app.actions.complete(order.id);
    await yard.editOrder(order, { driver_id: driver.id, container_type_id: yard.types[1].id });
    await expectFormBack(day);
  });

  test('when the first refusal was lost on its way, and it goes again with its first time', async () => {
    const day = await begin();
    const { phone, yard, driver } = day;
    const [order] = day.orders;
    phone.goOffline();
    await doJob(phone.app, phone, order);
    await yard.editOrder(order, { driver_id: null });
    phone.link.weather = ({ kind }) => (kind === 'complete' ? fates.lostReply : fates.normal);
    await day.pass(4 * SECOND);
    expect((await yard.readOrder(order)).reports).toHaveLength(1);
    phone.goOffline();
    await yard.editOrder(order, { driver_id: driver.id });
    await expectFormBack(day);

    await phone.app.actions.complete(order.id);
    await day.pass(SECOND);
    const { completed_at, reports } = await yard.readOrder(order);
    expect(reports.map(({ at }) => at)).toEqual([completed_at, completed_at]);
  });
});

test('a form that comes back a second time still has its photos', async () => {
  const { phone, yard, order, pass } = await completeDespite(async () => [{ type: 'exchange' }]);
  await phone.app.actions.acceptChange(order.id);
  await yard.editOrder(order, { type: 'pickup' });
  await phone.app.actions.complete(order.id, { collected_number: 'old-1' });
  await pass(SECOND);
  expect(phone.app.job(order.id).form.photos).toHaveLength(2);
  expect(phone.files.size).toBe(2);
});

test.each([
  [
    'a new note, window and stop number',
    async () => [{ notes: 'Mind the dog', window_start: '08:00', sequence: 4 }],
  ],
  [
    'taking the job away and giving it back',
    async ({ driver }) => [{ driver_id: null }, { driver_id: driver.id }],
  ],
])('%s refuses nothing', async (_, changes) => {
  const { phone, yard, order } = await completeDespite(changes);
  expect((await yard.readOrder(order)).status).toBe('completed');
  expect(phone.app.job(order.id).notice).toBeNull();
});

test('a saved form outlives its job, and can still be sent or discarded', async () => {
  const { phone, yard, orders, pass, timeline } = await begin({ jobs: 2 });
  for (const order of orders) await doJob(phone.app, phone, order, { submit: false });
  await pass(SECOND);
  for (const order of orders) await yard.editOrder(order, { driver_id: null });
  await timeline.settle(phone.app.sync.refresh());
  const app = await phone.restart();
  expect(app.view.jobs).toMatchObject(orders.map(() => ({ withdrawn: true, hasDraft: true })));

  await app.actions.complete(orders[0].id);
  await app.actions.discardForm(orders[1].id);
  await app.actions.markSeen(orders[1].id);
  await pass(SECOND);
  expect((await yard.readOrder(orders[0])).reports).toMatchObject([{ refusal: 'reassigned' }]);
  expect(app.view.jobs.map(({ job }) => job.id)).toEqual([orders[0].id]);
  expect(phone.files.size).toBe(0);
});

test('a refresh that changes the work under an open form holds Complete until the driver has seen it', async () => {
  const { phone, yard, orders, pass, timeline } = await begin();
  const [order] = orders;
  await doJob(phone.app, phone, order, { submit: false });
  await pass(SECOND);
  await yard.editOrder(order, {
    site_id: yard.sites[1].id,
    customer_id: yard.sites[1].customer_id,
  });
  await timeline.settle(phone.app.sync.refresh());
  expect(phone.app.job(order.id).changedFrom).toMatchObject({
    site_address: yard.sites[0].address,
  });
  expect(await phone.app.actions.complete(order.id)).toHaveProperty('work');

  await phone.app.actions.acceptChange(order.id);
  const ofNewSite = await doJob(phone.app, phone, order);
  await pass(SECOND);
  await yard.expectCompletedOnce(order);
  expect(await yard.photosOf(order)).toEqual(ofNewSite);
});

test('"Can\'t do this job" travels like a completion and changes nothing', async () => {
  const { phone, yard, orders, pass } = await begin();
  const [order] = orders;
  phone.goOffline();
  const photos = await doJob(phone.app, phone, order, { submit: false });
  expect(await phone.app.actions.reportAttempt(order.id, '  ')).toEqual({
    problem: messages.problemRequired,
  });
  await phone.app.actions.reportAttempt(order.id, 'Drive blocked');
  phone.goOnline();
  await pass(2 * SECOND);

  expect(await yard.readOrder(order)).toMatchObject({
    status: 'in_progress',
    needs_attention: true,
    reports: [{ kind: 'attempt', problem: 'Drive blocked', refusal: null }],
  });
  expect(await yard.photosOf(order)).toEqual(photos);
  expect(phone.app.job(order.id)).toMatchObject({
    job: { failed_attempt: 'Drive blocked' },
    receipt: { state: 'sent' },
  });
});
