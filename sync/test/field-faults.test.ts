import { DAY, HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { agendaOf, NotSaved } from '../src';
import { fates } from './support/link';
import { doJob, workingDay } from './support/working-day';

// Faults that field apps have shipped. Those that need a camera, a file system or a browser are
// tested with the app.
const begin = workingDay();

test('killed with a completion and two photos queued: pending after the restart, and both arrive', async () => {
  const { phone, yard, orders, pass } = await begin();
  phone.goOffline();
  const photos = await doJob(phone.app, phone, orders[0], { photos: 2 });
  await phone.restart();
  expect(phone.app.job(orders[0].id)).toMatchObject({
    job: { status: 'completed' },
    receipt: { state: 'pending' },
  });

  phone.goOnline();
  await pass(2 * SECOND);
  expect(await yard.photosOf(orders[0])).toEqual(photos);
  expect(phone.app.job(orders[0].id).receipt).toEqual({ state: 'sent' });
  expect(phone.files.size).toBe(0);
});

test('killed at each storage write and each request of a sync in turn: the same final state', async () => {
  let deaths = 0;
  for (let died = true; died; deaths += 1) {
    const { phone, yard, orders, pass } = await begin();
    phone.goOffline();
    const photos = await doJob(phone.app, phone, orders[0], { photos: 2 });
    let moments = 0;
    phone.diesAt = () => moments++ === deaths;
    phone.goOnline();
    await pass(5 * SECOND);
    died = !phone.app;
    phone.diesAt = () => false;
    await phone.restart();
    expect(phone.app.job(orders[0].id).job.status).toBe('completed');

    await pass(5 * SECOND);
    await yard.expectCompletedOnce(orders[0]);
    expect(await yard.photosOf(orders[0])).toEqual(photos);
    expect(phone.app.job(orders[0].id)).toMatchObject({ receipt: { state: 'sent' }, notice: null });
  }
  expect(deaths).toBeGreaterThan(20);
});

test.each(['before', 'after'])(
  'killed %s the write of Complete: the form as it was, or the whole completion',
  async (moment) => {
    const { phone, orders, pass } = await begin();
    const [{ id }] = orders;
    phone.goOffline();
    await doJob(phone.app, phone, orders[0], { photos: 2, submit: false });
    phone.diesAt = (kind, when) => kind === 'write' && when === moment;
    void phone.app.actions.complete(id);
    await pass(0);
    phone.diesAt = () => false;
    const { form, unsent } = (await phone.restart()).job(id);

    expect({ formPhotos: form?.photos.length, kinds: unsent.map(({ kind }) => kind) }).toEqual(
      moment === 'before'
        ? { formPhotos: 2, kinds: ['start'] }
        : { formPhotos: undefined, kinds: ['start', 'complete', 'photo', 'photo'] },
    );
    expect(phone.files.size).toBe(2);
  },
);

test('the system empties the cache folder: all photos arrive', async () => {
  const { phone, yard, orders, pass } = await begin();
  phone.goOffline();
  const photos = await doJob(phone.app, phone, orders[0], { photos: 2 });
  phone.cacheFolder.clear();
  phone.goOnline();
  await pass(2 * SECOND);
  expect(await yard.photosOf(orders[0])).toEqual(photos);
});

test('a stored photo is gone: the driver is told, and everything else syncs', async () => {
  const { phone, yard, orders, pass } = await begin();
  phone.goOffline();
  const [, second] = await doJob(phone.app, phone, orders[0], { photos: 2 });
  phone.files.delete([...phone.files.keys()][0]);
  phone.goOnline();
  await pass(2 * SECOND);

  await yard.expectCompletedOnce(orders[0]);
  expect(await yard.photosOf(orders[0])).toEqual([second]);
  expect(phone.app.job(orders[0].id)).toMatchObject({
    receipt: { state: 'not_uploaded', sent: 1, total: 2 },
    notice: { about: 'photo', reason: 'The photo is no longer on this phone' },
  });
});

test('killed while the camera is open: the form is intact and the job is remembered', async () => {
  const { phone, orders } = await begin({ jobs: 2 });
  await phone.app.actions.saveForm(orders[1].id, { placed_number: 'ab-1' });
  await phone.app.actions.expectPhotos(orders[1].id);
  const app = await phone.restart();
  expect(app.view.cameraOrderId).toBe(orders[1].id);
  expect(app.job(orders[1].id).form.placed_number).toBe('ab-1');
});

test('the disk is full: an error on the spot, and nothing claims to be saved', async () => {
  const { phone, yard, orders, pass } = await begin({ jobs: 2 });
  const [first, second] = orders;
  await doJob(phone.app, phone, first, { submit: false });
  await pass(SECOND);
  phone.diskFull = true;
  const { actions } = phone.app;

  await expect(actions.addPhoto(first.id, phone.shoot(Buffer.from('more')))).rejects.toThrow(
    NotSaved,
  );
  await expect(actions.complete(first.id)).rejects.toThrow(NotSaved);
  await expect(actions.start(second.id)).rejects.toThrow(NotSaved);
  await pass(MINUTE);
  expect(phone.app.job(first.id)).toMatchObject({
    job: { status: 'in_progress' },
    form: { photos: [{}] },
  });
  expect(phone.app.job(second.id).job.status).toBe('assigned');
  expect(phone.link.requests('complete')).toEqual([]);

  phone.diskFull = false;
  await actions.complete(first.id);
  await pass(SECOND);
  await yard.expectCompletedOnce(first);
});

test('three jobs completed offline: each order has exactly its own photos', async () => {
  const { phone, yard, orders, pass } = await begin({ jobs: 3 });
  phone.goOffline();
  const taken = [];
  for (const [index, order] of orders.entries())
    taken.push(await doJob(phone.app, phone, order, { photos: index + 1 }));
  phone.goOnline();
  await pass(5 * SECOND);
  expect(await Promise.all(orders.map((order) => yard.photosOf(order)))).toEqual(taken);
});

test('the replies to a start, a completion and a photo are lost: one of each, and no conflict', async () => {
  const { phone, yard, orders, pass } = await begin();
  phone.link.weather = ({ kind, orderId }) =>
    orderId && phone.link.requests(kind).length === 1 ? fates.lostReply : fates.normal;
  const photos = await doJob(phone.app, phone, orders[0]);
  await pass(MINUTE);

  expect(['start', 'complete', 'photos'].map((kind) => phone.link.requests(kind).length)).toEqual([
    2, 2, 2,
  ]);
  await yard.expectCompletedOnce(orders[0]);
  expect(await yard.photosOf(orders[0])).toEqual(photos);
  expect(phone.app.job(orders[0].id)).toMatchObject({ receipt: { state: 'sent' }, notice: null });
});

test('ten hours offline and a cold start: Today opens, then one refresh and everything arrives', async () => {
  const { phone, yard, orders, pass, timeline } = await begin({ jobs: 2 });
  phone.goOffline();
  const photos = await doJob(phone.app, phone, orders[0]);
  timeline.sleep(10 * HOUR);
  const app = await phone.restart();
  expect(
    agendaOf(app.view.jobs, app.account.connection.value.today(), yard.timeZone).today,
  ).toHaveLength(2);

  phone.goOnline();
  await pass(2 * SECOND);
  expect(phone.link.requests('refresh')).toHaveLength(1);
  await yard.expectCompletedOnce(orders[0]);
  expect(await yard.photosOf(orders[0])).toEqual(photos);
});

test("a job is completed while another's photos upload slowly: the completion goes at once", async () => {
  const { phone, yard, orders, pass } = await begin({ jobs: 2 });
  phone.link.weather = ({ photoId }) => (photoId ? fates.slow(MINUTE) : fates.normal);
  await doJob(phone.app, phone, orders[0], { photos: 3 });
  await pass(5 * SECOND);
  await doJob(phone.app, phone, orders[1]);
  await pass(SECOND);

  await yard.expectCompletedOnce(orders[1]);
  expect(phone.app.job(orders[0].id).receipt).toEqual({ state: 'photos', sent: 0, total: 3 });
});

test('one photo is always answered with 413: attempts stop, the reason shows, the file stays', async () => {
  const { phone, yard, orders, pass } = await begin({ jobs: 2 });
  const tooLarge = fates.json(413, { code: 'too_large', message: 'The photo is too large' });
  phone.link.weather = ({ photoId, orderId }) =>
    photoId && orderId === orders[0].id ? tooLarge : fates.normal;
  await doJob(phone.app, phone, orders[0]);
  const others = await doJob(phone.app, phone, orders[1]);
  await pass(HOUR);

  expect(
    phone.link.requests('photos').filter(({ orderId }) => orderId === orders[0].id),
  ).toHaveLength(1);
  expect(phone.app.job(orders[0].id)).toMatchObject({
    receipt: { state: 'not_uploaded' },
    unsent: [{ failure: 'The photo is too large' }],
  });
  expect(phone.files.size).toBe(1);
  expect(await yard.photosOf(orders[1])).toEqual(others);
});

test('a list read returns while a completion is still queued: the job stays completed and pending', async () => {
  const { phone, orders, timeline } = await begin();
  phone.link.weather = ({ kind }) => (kind === 'complete' ? fates.offline : fates.normal);
  await doJob(phone.app, phone, orders[0]);
  expect(await timeline.settle(phone.app.sync.refresh())).toBe(true);
  expect(phone.app.job(orders[0].id)).toMatchObject({
    job: { status: 'completed' },
    receipt: { state: 'pending' },
  });
});

test('one upload is never answered and another takes a steady 60 s: both arrive', async () => {
  const { phone, yard, orders, pass } = await begin();
  const uploads = () => phone.link.requests('photos');
  phone.link.weather = ({ photoId }) =>
    photoId && [fates.swallowed, fates.slow(MINUTE)][uploads().length - 1];
  const photos = await doJob(phone.app, phone, orders[0], { photos: 2 });
  await pass(3 * MINUTE);

  const [swallowed, slow] = uploads().map(({ photoId }) => photoId);
  expect(uploads().map(({ photoId }) => photoId)).toEqual([swallowed, slow, swallowed]);
  expect(await yard.photosOf(orders[0])).toEqual(photos);
});

test('the system never says that the network is back: the work syncs all the same', async () => {
  const { phone, yard, orders, pass } = await begin();
  phone.goOffline();
  await doJob(phone.app, phone, orders[0]);
  await pass(10 * MINUTE);
  phone.link.weather = () => fates.normal;
  await pass(3 * SECOND);
  await yard.expectCompletedOnce(orders[0]);
});

test('the system says online while the server is down: the banner, and nothing lost', async () => {
  const { phone, orders, pass } = await begin();
  phone.link.weather = () => fates.page(502);
  await doJob(phone.app, phone, orders[0]);
  void phone.app.sync.reconnect();
  await pass(MINUTE);
  expect(phone.app.account.connection.value.reachable.value).toBe(false);
  expect(phone.app.job(orders[0].id).unsent.map(({ attempts }) => attempts)).toEqual([0, 0, 0]);
});

test('a hotspot answers everything: neither success nor refusal, and photos and sign-in are kept', async () => {
  const { phone, yard, orders, pass, timeline } = await begin();
  phone.goOffline();
  const photos = await doJob(phone.app, phone, orders[0]);
  const strangers = [
    fates.page(200),
    fates.page(403),
    fates.page(401),
    fates.json(200, { ok: true }),
    fates.json(403, { code: 403, message: 'Pay first' }),
  ];
  for (const answer of strangers) {
    phone.link.weather = () => answer;
    expect(await timeline.settle(phone.app.sync.reconnect())).toBe(false);
    await pass(MINUTE);
    expect(phone.app.job(orders[0].id)).toMatchObject({
      receipt: { state: 'pending' },
      notice: null,
    });
  }
  phone.goOnline();
  await pass(2 * SECOND);
  expect(await yard.photosOf(orders[0])).toEqual(photos);
});

test('driver A signs out with unsent work and B signs in: it waits for A', async () => {
  const { phone, yard, driver, orders, pass } = await begin();
  phone.goOffline();
  const photos = await doJob(phone.app, phone, orders[0]);
  await phone.app.account.signOut();
  phone.goOnline();
  await phone.signIn(await yard.addDriver());
  await pass(MINUTE);
  expect(phone.app.view.jobs).toEqual([]);
  expect((await yard.readOrder(orders[0])).status).toBe('assigned');

  await phone.app.account.signOut();
  await phone.signIn(driver);
  await yard.expectCompletedOnce(orders[0]);
  expect(await yard.photosOf(orders[0])).toEqual(photos);
});

test("two tabs both queue work: both tabs' work arrives, once", async () => {
  const { phone, yard, orders, pass } = await begin({ jobs: 2 });
  const tabs = [phone.app, await phone.launch()];
  phone.goOffline();
  const taken = await Promise.all(
    tabs.map((tab, index) => doJob(tab, phone, orders[index], { photos: 2 })),
  );
  await pass(SECOND);
  expect(tabs.map((tab) => tab.view.jobs.flatMap(({ unsent }) => unsent).length)).toEqual([8, 8]);

  phone.goOnline();
  await pass(5 * SECOND);
  for (const [index, order] of orders.entries()) {
    await yard.expectCompletedOnce(order);
    expect(await yard.photosOf(order)).toEqual(taken[index]);
  }
  expect(phone.link.requests('photos')).toHaveLength(4);
});

test.each([
  ['a day ahead', () => DAY],
  ['at 1970', (now) => -now],
])(
  "the phone's clock is %s: sign-in works, order is kept, the office sees the true time",
  async (_, clockError) => {
    const { phone, yard, orders, pass, timeline } = await begin({ jobs: 2, clockError });
    phone.goOffline();
    const tapped = [];
    for (const order of orders) {
      timeline.sleep(HOUR);
      tapped.push(timeline.now);
      await doJob(phone.app, phone, order);
    }
    timeline.sleep(HOUR);
    phone.goOnline();
    await pass(5 * SECOND);

    for (const [index, order] of orders.entries()) {
      const { completed_at, reports } = await yard.readOrder(order);
      expect(Math.abs(Date.parse(completed_at) - tapped[index])).toBeLessThan(SECOND);
      expect(reports[0].time_adjusted).toBe(false);
    }
  },
);
