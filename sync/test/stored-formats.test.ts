import { SECOND } from '@dispatch/domain';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { workingDay } from './support/working-day';
import { hashOf } from './support/yard';

// What a released app stored. Never edit it: a later release must open it as it is.
const fixtureOf = (release) => join(import.meta.dirname, `fixtures/phone-${release}`);

const begin = workingDay();

/** An offline phone that holds the fixture, with the app not yet started. */
async function releasedPhone(release = '0.1.0') {
  const fixture = fixtureOf(release);
  const day = await begin({ jobs: 0 });
  const { phone, driver, yard } = day;
  phone.app.kill();
  phone.disk.clear();
  phone.goOffline();

  let text = readFileSync(join(fixture, 'storage.json'), 'utf8');
  const stored = JSON.parse(text);
  const storedDriverId = stored.account.sign_in.user.id;
  const orders = stored[`driver/${storedDriverId}/workday`].jobs.sort(
    (a, b) => a.number - b.number,
  );
  // The stored driver, site and type take the ids of this server's, so that it accepts their work.
  text = text
    .replaceAll(storedDriverId, driver.id)
    .replaceAll(orders[0].site_id, yard.sites[0].id)
    .replaceAll(orders[0].container_type_id, yard.types[0].id);
  for (const [key, value] of Object.entries(JSON.parse(text)))
    phone.disk.set(key, JSON.stringify(value));
  for (const name of readdirSync(join(fixture, 'photos'))) {
    phone.files.set(name, readFileSync(join(fixture, 'photos', name)));
  }

  /** Gives the server the stored jobs, and the phone its signal. */
  async function connect() {
    for (const { id, number } of orders) {
      await yard.addOrder({ id, container_type_id: yard.types[0].id, driver_id: driver.id });
      await yard.addContainer(`AB-${number}`);
    }
    phone.goOnline();
    await phone.signIn(driver);
    await day.pass(5 * SECOND);
  }
  return { ...day, orders, connect };
}

test("a phone's storage from release 0.1.0 opens whole, and its queue arrives", async () => {
  const { phone, yard, orders, connect } = await releasedPhone();
  const app = await phone.launch();
  expect(app.view.cameraOrderId).toBe(orders[4].id);
  expect(orders.map(({ id }) => app.job(id))).toMatchObject([
    { receipt: { state: 'not_uploaded' }, notice: { code: 'too_large' } },
    {
      notice: { code: 'stale' },
      mustChoose: true,
      form: { placed_number: 'AB-2', photos: [{ queued: true }] },
    },
    { job: { status: 'completed' }, receipt: { state: 'pending' } },
    { job: { failed_attempt: 'Drive blocked' }, receipt: { state: 'pending' } },
    {
      job: { status: 'in_progress' },
      form: { placed_number: ' ab-5', photos: [{ queued: false }] },
    },
  ]);
  const queuedPhotos = ({ id }) =>
    app
      .job(id)
      .unsent.filter(({ kind }) => kind === 'photo')
      .map((photo) => hashOf(phone.files.get(`${photo.id}.jpg`)));
  const waiting = [orders[2], orders[3]].map(queuedPhotos);
  expect(waiting.flat()).toHaveLength(3);

  await connect();
  expect(await yard.readOrder(orders[2])).toMatchObject({
    status: 'completed',
    placed_number: 'AB-3',
    weight_note: '2,4 t',
    problem: 'Lid is bent',
  });
  expect((await yard.readOrder(orders[3])).failed_attempt).toBe('Drive blocked');
  expect([await yard.photosOf(orders[2]), await yard.photosOf(orders[3])]).toEqual(waiting);
});

test("a phone's storage from release 0.2.0 opens whole, and its reports arrive", async () => {
  const { phone, yard, orders, connect, history } = await releasedPhone('0.2.0');
  const app = await phone.launch();
  expect(app.view.cameraOrderId).toBe(orders[4].id);
  expect(orders.map(({ id }) => app.job(id))).toMatchObject([
    { job: { status: 'completed', weight_note: '1,8 t' }, receipt: { state: 'pending' } },
    { mustChoose: true, form: { placed_number: 'AB-2' } },
    { job: { status: 'completed' }, receipt: { state: 'pending' } },
    { job: { failed_attempt: 'Drive blocked' }, receipt: { state: 'pending' } },
    { form: { placed_number: ' ab-5', photos: [{ queued: false }] } },
  ]);
  expect(history().map(({ placed_number }) => placed_number)).toEqual(['AB-3', 'AB-2', 'AB-1']);

  await connect();
  // This server has not seen the reports that the phone had sent, so they go again.
  expect((await yard.readOrder(orders[0])).reports.at(-1)).toMatchObject({
    resent: true,
    placed_number: 'AB-1',
    weight_note: '1,8 t',
  });
  expect(await yard.readOrder(orders[2])).toMatchObject({
    status: 'completed',
    placed_number: 'AB-3',
    weight_note: '2,4 t',
    problem: 'Lid is bent',
  });
  expect((await yard.readOrder(orders[3])).failed_attempt).toBe('Drive blocked');
  const photos = await Promise.all([0, 2, 3].map((index) => yard.photosOf(orders[index])));
  expect(photos.map(({ length }) => length)).toEqual([1, 2, 1]);
});

test('what a phone stores is read without the schemas of any reply', async () => {
  vi.resetModules();
  vi.doMock('@dispatch/domain', () => ({}));
  const { StoredRecord } = await import('../src/stored/stored-record');
  const formats = {
    account: (await import('../src/stored/account')).ACCOUNT_FORMAT,
    outbox: (await import('../src/stored/outbox')).OUTBOX_FORMAT,
    workday: (await import('../src/stored/workday')).WORKDAY_FORMAT,
  };
  vi.doUnmock('@dispatch/domain');

  const stored = JSON.parse(readFileSync(join(fixtureOf('0.1.0'), 'storage.json'), 'utf8'));
  const storage = {
    read: async (key) => JSON.stringify(stored[key]),
    exclusive: (_, work) => work(),
  };
  const open = (name) => {
    const key = Object.keys(stored).find((each) => each.endsWith(name));
    return new StoredRecord(storage, key, formats[name]).load();
  };
  expect((await open('account')).sign_in.clock_reading).toEqual(stored.account.sign_in.sighting);
  expect((await open('outbox')).actions).not.toHaveLength(0);
  expect((await open('workday')).jobs).toHaveLength(5);
});

test.each(['before', 'after'])(
  'an upgrade that is killed %s any of its writes loses nothing',
  async (moment) => {
    const { phone, orders, pass } = await releasedPhone();
    const released = new Map(phone.disk);
    const unsent = (app) => orders.map(({ id }) => app.job(id).unsent);
    const expected = unsent(await phone.launch());

    for (let lastWrite = 1, died = true; died; lastWrite++) {
      phone.apps.forEach((app) => app.kill());
      released.forEach((text, key) => phone.disk.set(key, text));
      let writes = 0;
      phone.diesAt = (kind, when) => kind === 'write' && when === moment && ++writes === lastWrite;
      const app = await phone.launch();
      void app.actions.saveForm(orders[4].id, { weight_note: '1 t' });
      await pass(SECOND);
      died = !app.alive;
      expect(died || lastWrite > 1).toBe(true);
      phone.diesAt = () => false;
      expect(unsent(await phone.restart())).toEqual(expected);
    }
  },
);
