import { DAY } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { uniqueJpeg } from './support/company';
import { hour, recordKeeping, USUAL } from './support/record';
import { expectRefusal, yardForEachTest } from './support/yard';

// A server that was restored from a backup is one that has never heard of the later work.

const yard = yardForEachTest();
const { accept, at, attempt, complete, completionOf, lastReport, photo, places, read, send } =
  recordKeeping(yard);

test('a resent report waits for the office, at its own time, and reveals nothing', async () => {
  const { company, driver } = yard;
  at(5);
  const order = await company.addOrder();
  const [gone, kept] = [photo({ gone: true }), photo()];
  const exchange = { type: 'exchange', placed_number: 'AB-12', collected_number: 'CD-34' };
  const completion = completionOf(order, {
    ...exchange,
    version: 4,
    at: hour(1),
    photos: [gone, kept],
  });

  expectRefusal(await send(order, 'complete', completion), 'forbidden');
  for (let tries = 0; tries < 2; tries++) {
    expect((await send(order, 'complete', { ...completion, resent: true })).body).toEqual({
      action_id: completion.action_id,
      order: null,
      server_time: hour(5),
      flags: [],
    });
  }
  expect((await driver.upload(order.id, kept.id, await uniqueJpeg())).status).toBe(200);
  expectRefusal(await driver.upload(order.id, randomUUID(), await uniqueJpeg()), 'reassigned');
  expectRefusal(await driver.call('GET', `/orders/${order.id}`), 'forbidden');
  await send(order, 'amend', {
    completion_id: completion.action_id,
    weight_note: '2 t',
    resent: true,
  });

  expect(await places()).toEqual({});
  expect(await read(order)).toMatchObject({
    status: 'scheduled',
    attention_reasons: ['resent', 'photo_missing'],
    photos: [{ missing: 'gone' }, { uploaded: true }],
  });
  expect(await accept(order)).toMatchObject({
    ...exchange,
    status: 'completed',
    completed_at: hour(1),
    weight_note: '2 t',
    driver_id: driver.id,
  });
  expect(await places()).toEqual({ 'AB-12': USUAL, 'CD-34': 'in_yard' });
});

test("it is not applied even to the driver's own open job", async () => {
  const job = await yard.company.addJob(yard.driver);
  expect((await complete(job, { resent: true })).body.order).toBeNull();
  await attempt(job, { resent: true });
  expect(await read(job)).toMatchObject({
    status: 'assigned',
    failed_attempt: null,
    reports: [
      { state: 'refused', resent: true },
      { state: 'refused', resent: true },
    ],
  });
});

test('a report that the server has after all changes nothing', async () => {
  const job = await yard.company.addJob(yard.driver);
  const completion = completionOf(job);
  await send(job, 'complete', completion);
  expect((await send(job, 'complete', { ...completion, resent: true })).status).toBe(200);
  expect((await read(job)).reports).toMatchObject([{ state: 'standing', resent: false }]);
});

test('an order that the server has lost is not found, and a site that it has lost is asked for', async () => {
  const job = await yard.company.addJob(yard.driver);
  expectRefusal(await complete({ ...job, id: randomUUID() }, { resent: true }), 'not_found');

  await complete(job, { resent: true, site_id: randomUUID(), site_address: '5 Lost Lane' });
  expect(await lastReport(job)).toMatchObject({ site_id: null, site_address: '5 Lost Lane' });
  await expect(accept(job)).rejects.toThrow('Choose a site');
  const site = await yard.company.addSite('New Customer', '5 Lost Lane');
  expect(await accept(job, { site_id: site.id })).toMatchObject({ customer_name: 'New Customer' });
});

test('a draft that a phone has reported on is not deleted', async () => {
  const job = await yard.company.addJob(yard.driver);
  const draft = await yard.admin.post('/orders', {});
  await complete({ ...job, id: draft.id }, { resent: true });
  expectRefusal(await yard.admin.call('DELETE', `/orders/${draft.id}`), 'wrong_status');
  expect(await accept(draft)).toMatchObject({ status: 'completed', date: job.date });
});

test('a job that was planned 31 days ago and is done today stays in view of its driver', async () => {
  const job = await yard.company.addJob(yard.driver);
  yard.server.clock.advance(31 * DAY);
  expect((await complete(job)).body.order).toMatchObject({ status: 'completed' });
  expect((await yard.driver.get('/workday')).jobs).toMatchObject([{ id: job.id }]);
  yard.server.clock.advance(31 * DAY);
  expect((await yard.driver.get('/workday')).jobs).toEqual([]);
});
