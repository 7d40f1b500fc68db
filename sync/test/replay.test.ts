import { HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { UnreadableRecord } from '../src';
import { fates } from './support/link';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();
const broken = fates.json(500, { code: 'server_error', message: 'Something went wrong' });
const gaps = (requests) =>
  requests.slice(1).map(({ sentAt }, index) => sentAt - requests[index].sentAt);

describe('order', () => {
  test('starts and completions go first, oldest first, and photos follow', async () => {
    const { phone, orders, pass } = await begin({ jobs: 2 });
    phone.goOffline();
    for (const order of orders.toReversed()) await doJob(phone.app, phone, order);
    await pass(SECOND);
    phone.link.log = [];
    phone.goOnline();
    await pass(2 * SECOND);

    const sent = phone.link.log.filter(({ orderId }) => orderId);
    expect(
      sent.map(({ kind, orderId }) => `${kind} ${orders.findIndex(({ id }) => id === orderId)}`),
    ).toEqual(['start 1', 'complete 1', 'start 0', 'complete 0', 'photos 1', 'photos 0']);
  });

  test.each([
    ['a server error', broken],
    ["a firewall's page", fates.page(403)],
    ['no answer', fates.swallowed],
  ])('a completion that always gets %s is passed over, and still retried', async (_, fate) => {
    const { phone, yard, orders, pass } = await begin({ jobs: 2 });
    phone.link.weather = ({ kind, orderId }) =>
      kind === 'complete' && orderId === orders[0].id ? fate : fates.normal;
    await doJob(phone.app, phone, orders[0]);
    const photos = await doJob(phone.app, phone, orders[1]);
    await pass(MINUTE);
    await yard.expectCompletedOnce(orders[1]);
    expect(await yard.photosOf(orders[1])).toEqual(photos);

    phone.link.weather = () => fates.normal;
    await pass(15 * SECOND);
    await yard.expectCompletedOnce(orders[0]);
  });

  test('a start that keeps failing is overtaken by its completion, which logs both steps', async () => {
    const { phone, yard, orders, pass } = await begin();
    phone.link.weather = ({ kind }) => (kind === 'start' ? broken : fates.normal);
    await doJob(phone.app, phone, orders[0]);
    await pass(MINUTE);
    await yard.expectCompletedOnce(orders[0]);
    expect(phone.app.job(orders[0].id)).toMatchObject({ unsent: [], notice: null });
  });
});

describe('retries', () => {
  test('a step is tried at least every 15 s on a link that swallows everything', async () => {
    const { phone, orders, pass } = await begin();
    phone.link.weather = () => fates.swallowed;
    await phone.app.actions.start(orders[0].id);
    await pass(10 * MINUTE);
    expect(phone.link.requests('start').length).toBeGreaterThanOrEqual(40);
    expect(Math.max(...gaps(phone.link.requests('start')))).toBeLessThanOrEqual(15 * SECOND);
  });

  test('a reconnect does not wait for a request that hangs on the old link', async () => {
    const { phone, yard, orders, pass } = await begin();
    phone.link.weather = () => fates.swallowed;
    await doJob(phone.app, phone, orders[0]);
    await pass(SECOND);
    phone.goOnline();
    await pass(SECOND);
    await yard.expectCompletedOnce(orders[0]);
  });

  test('uploads that stall start again at a reconnect, and spend no attempt', async () => {
    const { phone, yard, orders, pass } = await begin();
    phone.link.weather = ({ photoId }) => (photoId ? fates.swallowed : fates.normal);
    const photos = await doJob(phone.app, phone, orders[0], { photos: 3 });
    await pass(10 * SECOND);
    phone.goOnline();
    await pass(0);
    expect(phone.app.job(orders[0].id).unsent.map(({ attempts }) => attempts)).toEqual([0, 0, 0]);
    await pass(SECOND);
    expect(await yard.photosOf(orders[0])).toEqual(photos);
  });

  test('a photo is retried after 5 s, 30 s, 2 min and 10 min, and then only by hand', async () => {
    const { phone, yard, orders, pass } = await begin();
    phone.link.weather = ({ photoId }) => (photoId ? broken : fates.normal);
    const photos = await doJob(phone.app, phone, orders[0]);
    await pass(HOUR);
    expect(gaps(phone.link.requests('photos')).map((gap) => Math.round(gap / SECOND))).toEqual([
      5, 30, 120, 600,
    ]);

    phone.goOnline();
    await phone.restart();
    await pass(MINUTE);
    expect(phone.app.job(orders[0].id).receipt).toEqual({
      state: 'not_uploaded',
      sent: 0,
      total: 1,
    });
    await phone.app.actions.retryPhotos(orders[0].id);
    await pass(SECOND);
    expect(await yard.photosOf(orders[0])).toEqual(photos);
    expect(phone.app.job(orders[0].id)).toMatchObject({ receipt: { state: 'sent' }, notice: null });
  });

  test('a photo spends no attempt, and no bytes, while the server cannot be reached', async () => {
    const { phone, orders, pass } = await begin();
    phone.link.weather = () =>
      phone.link.requests('photos').length > 0 ? fates.offline : fates.normal;
    await doJob(phone.app, phone, orders[0]);
    await pass(20 * MINUTE);
    expect(phone.link.requests('photos')).toHaveLength(1);
    expect(phone.app.job(orders[0].id).unsent).toMatchObject([{ attempts: 0, failure: null }]);
  });

  test.each([
    ['429', fates.json(429, { code: 'slow_down', message: 'Slow down' })],
    ['408', fates.page(408)],
    [
      "another action's id",
      fates.json(200, { action_id: 'other', order: null, server_time: '2027-01-01T00:00:00Z' }),
    ],
  ])('an answer with %s keeps the action', async (_, fate) => {
    const { phone, orders, pass } = await begin();
    phone.link.weather = ({ kind }) => (kind === 'start' ? fate : fates.normal);
    await phone.app.actions.start(orders[0].id);
    await pass(MINUTE);
    expect(phone.app.job(orders[0].id)).toMatchObject({
      unsent: [{ kind: 'start' }],
      notice: null,
    });
  });

  test('a flush ends once all that can go has gone', async () => {
    const { phone, orders, timeline } = await begin();
    phone.goOffline();
    await doJob(phone.app, phone, orders[0], { photos: 3 });
    expect(await timeline.settle(phone.app.sync.flush().then(() => 'gave up'))).toBe('gave up');
    phone.link.weather = () => fates.normal;
    await timeline.settle(phone.app.sync.flush());
    expect(phone.app.job(orders[0].id).unsent).toEqual([]);
  });
});

describe('late replies', () => {
  test('a list that was read before a completion does not undo it', async () => {
    const { phone, orders, pass } = await begin();
    phone.link.weather = ({ kind }) =>
      kind === 'workday' ? fates.slow(50, 10 * SECOND) : fates.normal;
    void phone.app.sync.refresh();
    await pass(SECOND);
    await doJob(phone.app, phone, orders[0]);
    const shown = new Set();
    phone.app.sync.view.onChange(() => shown.add(phone.app.job(orders[0].id).job.status));
    await pass(MINUTE);
    expect([...shown]).toEqual(['completed']);
  });

  test('a reply that is read after the app was suspended does not set the clock back', async () => {
    const { phone, pass, timeline } = await begin();
    phone.link.weather = () => fates.slow(50, 5 * SECOND);
    void phone.app.sync.refresh();
    await pass(SECOND);
    timeline.sleep(HOUR);
    await pass(0);
    expect(Math.abs(phone.app.account.connection.value.now() - timeline.now)).toBeLessThan(SECOND);
  });
});

describe('sign-in', () => {
  test('a lost refresh reply signs nobody out', async () => {
    const { phone, yard, orders, pass, timeline } = await begin();
    timeline.sleep(2 * HOUR);
    phone.link.weather = ({ kind }) =>
      kind === 'refresh' && phone.link.requests(kind).length <= 3 ? fates.lostReply : fates.normal;
    await doJob(phone.app, phone, orders[0]);
    await pass(MINUTE);
    await yard.expectCompletedOnce(orders[0]);
  });

  test('a refused refresh keeps everything and asks for sign-in', async () => {
    const { phone, yard, driver, orders, pass } = await begin();
    const { refresh_token } = phone.app.account.record.value.sign_in;
    await yard.admin.post('/auth/logout', { refresh_token });
    await pass(2 * HOUR);
    await doJob(phone.app, phone, orders[0]);
    await pass(MINUTE);
    expect(phone.app.account.record.value).toMatchObject({ sign_in: null, ending: 'expired' });

    await phone.signIn(driver);
    await yard.expectCompletedOnce(orders[0]);
  });

  test('deactivation signs out and keeps everything, and the office gets the report afterwards', async () => {
    const { phone, yard, driver, orders, pass } = await begin();
    phone.goOffline();
    const photos = await doJob(phone.app, phone, orders[0]);
    await yard.admin.patch(`/users/${driver.id}`, { status: 'deactivated' });
    phone.goOnline();
    await pass(MINUTE);
    expect(phone.app.account.record.value).toMatchObject({ sign_in: null, ending: 'deactivated' });

    await yard.admin.patch(`/users/${driver.id}`, { status: 'active' });
    await phone.signIn(driver);
    expect((await yard.readOrder(orders[0])).reports).toMatchObject([{ refusal: 'reassigned' }]);
    expect(await yard.photosOf(orders[0])).toEqual(photos);
  });
});

describe('a queue that cannot be read', () => {
  test.each([
    ['cut short', (text) => text.slice(0, -20)],
    ['from a later release', (text) => text.replace('"format":2', '"format":99')],
  ])('is never overwritten when it is %s', async (_, damage) => {
    const { phone, yard, driver, orders, pass } = await begin({ jobs: 2 });
    phone.goOffline();
    await doJob(phone.app, phone, orders[0]);
    const key = `driver/${driver.id}/outbox`;
    const damaged = damage(phone.disk.get(key));
    phone.disk.set(key, damaged);
    phone.link.weather = () => fates.normal;
    const app = await phone.restart();
    await pass(MINUTE);

    expect(app.sync.trouble.value).toMatchObject({ unreadable: true });
    await expect(app.actions.start(orders[1].id)).rejects.toThrow(UnreadableRecord);
    expect(phone.disk.get(key)).toBe(damaged);

    await app.sync.setUnreadableWorkAside();
    await doJob(app, phone, orders[1]);
    await pass(SECOND);
    await yard.expectCompletedOnce(orders[1]);
    expect([...phone.disk.values()]).toContain(damaged);
    expect(phone.files.size).toBe(1);
  });
});
