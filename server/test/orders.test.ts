import { addDays, DAY, messages, type Order } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { describe, expect, test } from 'vitest';
import { newCompany, uniqueJpeg } from './support/company';
import { expectInvalid, expectRefusal, MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const edit = ({ id, version }: Order, changes: object) =>
  yard.admin.call('PATCH', `/orders/${id}`, { version, ...changes });
const historyOf = async (order: Order) =>
  (await yard.company.readOrder(order)).events.map(({ from, to }) => `${from}>${to}`);
const cancellation = { status: 'cancelled', cancel_reason: 'Rained off' } as const;

async function completed(): Promise<Order> {
  const job = await yard.company.addJob(yard.driver);
  const completion = yard.company.completionOf(job, { weight_note: '2 t', problem: 'Dented' });
  return (await yard.driver.post(`/orders/${job.id}/complete`, completion)).order;
}

describe('numbers', () => {
  test('twenty orders created at once get twenty consecutive numbers', async () => {
    const orders = await Promise.all(Array.from({ length: 20 }, () => yard.company.addOrder()));
    expect(orders.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
      orders.map((_, index) => index + 1),
    );
  });

  test('are never reused, and a refused order takes none', async () => {
    const draft = await yard.admin.post('/orders', {});
    await yard.admin.delete(`/orders/${draft.id}`);
    await yard.admin.call('POST', '/orders', { status: 'scheduled' });
    expect((await yard.company.addOrder()).number).toBe(2);
  });
});

describe('scheduling', () => {
  test('a draft may lack every field, and scheduling names all that are missing', async () => {
    const draft = await yard.admin.post('/orders', {});
    expect(draft).toMatchObject({ status: 'draft', number: 1, version: 1 });
    expectInvalid(
      await edit(draft, { status: 'scheduled' }),
      'customer_id',
      'site_id',
      'type',
      'container_type_id',
      'date',
    );
  });

  test('a past date is refused and the draft is kept', async () => {
    const { company } = yard;
    const draft = await company.addOrder({ status: 'draft', date: addDays(company.today(), -1) });
    expectInvalid(await edit(draft, { status: 'scheduled' }), 'date');
    expect(await company.readOrder(draft)).toMatchObject(draft);
    expect((await edit(draft, { status: 'scheduled', date: company.today() })).body.status).toBe(
      'scheduled',
    );
  });

  test.each([
    ['Europe/Berlin', '2030-03-11T23:30:00Z', '2030-03-12'],
    ['America/Los_Angeles', '2030-03-13T06:30:00Z', '2030-03-12'],
    ['Europe/Berlin', '2030-03-31T21:30:00Z', '2030-03-31'],
  ])("today is the company's day: %s at %s", async (time_zone, now, today) => {
    await yard.admin.patch('/company', { time_zone });
    yard.server.clock.set(now);
    const order = await yard.company.addOrder({ date: today });
    expectInvalid(await edit(order, { date: addDays(today, -1) }), 'date');
  });

  test('an overdue order can still be edited and assigned', async () => {
    const order = await yard.company.addOrder();
    yard.server.clock.advance(2 * DAY);
    const { body } = await edit(order, {
      date: order.date,
      notes: 'Late',
      driver_id: yard.driver.id,
    });
    expect(body).toMatchObject({ status: 'assigned', notes: 'Late' });
  });

  test('a window ends after it starts, and is saved as given', async () => {
    const order = await yard.company.addOrder({ window_start: '8:00', window_end: '12:00' });
    expect(order).toMatchObject({ window_start: '08:00', window_end: '12:00' });
    expectInvalid(await edit(order, { window_end: '08:00' }), 'window_end');
    expectInvalid(await edit(order, { site_id: null }), 'site_id');
  });

  test("an order refers only to its own customer's site and its own company's records", async () => {
    const order = await yard.company.addOrder();
    const second = await yard.company.addSite('Second customer');
    expectInvalid(await edit(order, { site_id: second.id }), 'site_id');
    expectInvalid(await edit(order, { customer_id: second.customer_id }), 'site_id');

    const other = await newCompany(yard.server);
    const { id: site_id, customer_id } = await other.addSite();
    const foreign = {
      site_id,
      customer_id,
      container_type_id: other.type.id,
      driver_id: (await other.addDriver()).id,
    };
    expectInvalid(await edit(order, foreign), ...Object.keys(foreign));
  });
});

describe('assigning', () => {
  test('setting a driver assigns, and removing them returns the order to scheduled', async () => {
    const assigned = (await edit(await yard.company.addOrder(), { driver_id: yard.driver.id }))
      .body;
    expect(assigned).toMatchObject({ status: 'assigned', driver_name: 'Dana Driver', sequence: 1 });
    expect((await edit(assigned, { driver_id: null })).body).toMatchObject({
      status: 'scheduled',
      sequence: null,
    });
    expect(await historyOf(assigned)).toEqual([
      'draft>scheduled',
      'scheduled>assigned',
      'assigned>scheduled',
    ]);
  });

  test('a started job that changes hands logs its way back through scheduled', async () => {
    const job = await yard.company.addJob(yard.driver);
    await yard.driver.post(`/orders/${job.id}/start`, { action_id: 'a', at: MORNING });
    await yard.company.editOrder(job, { driver_id: (await yard.company.addDriver()).id });
    expect((await historyOf(job)).slice(-2)).toEqual([
      'in_progress>scheduled',
      'scheduled>assigned',
    ]);
  });

  test('takes a scheduled order and an active driver', async () => {
    const draft = await yard.company.addOrder({ status: 'draft' });
    expectInvalid(await edit(draft, { driver_id: yard.driver.id }), 'driver_id');
    await yard.admin.patch(`/users/${yard.driver.id}`, { status: 'deactivated' });
    const order = await yard.company.addOrder();
    for (const { id } of [yard.admin, yard.driver])
      expectInvalid(await edit(order, { driver_id: id }), 'driver_id');
  });
});

describe('cancelling and reopening', () => {
  test('cancelling needs a reason, which outlives a reopening', async () => {
    const job = await yard.company.addJob(yard.driver);
    expectInvalid(await edit(job, { status: 'cancelled', cancel_reason: ' ' }), 'cancel_reason');
    const cancelled = (await edit(job, cancellation)).body;
    expect(cancelled).toMatchObject({ ...cancellation, driver_id: yard.driver.id });
    expect((await edit(cancelled, { status: 'scheduled' })).body).toMatchObject({
      cancel_reason: null,
      driver_id: null,
    });
    expect((await yard.company.readOrder(job)).events.slice(-2)).toMatchObject([
      { to: 'cancelled', note: 'Rained off', by_name: 'Ada Admin' },
      { from: 'cancelled', to: 'scheduled' },
    ]);
  });

  test('a closed order is neither edited nor cancelled', async () => {
    const cancelled = await yard.company.editOrder(await yard.company.addOrder(), cancellation);
    for (const order of [await completed(), cancelled]) {
      expectRefusal(await edit(order, { notes: 'x' }), 'wrong_status', { order });
      expectRefusal(await edit(order, cancellation), 'wrong_status', { order });
    }
  });

  test('reopening clears the completion, and keeps its report, photos and containers', async () => {
    const order = await completed();
    yard.server.clock.advance(3 * DAY);
    await edit(order, { status: 'scheduled' });
    expect(await yard.company.readOrder(order)).toMatchObject({
      status: 'scheduled',
      driver_id: null,
      placed_container_id: null,
      weight_note: null,
      problem: null,
      completed_at: null,
      reports: [{ weight_note: '2 t' }],
      photos: [{ uploaded: false }],
    });
    expect((await yard.admin.get(`/containers/${order.placed_container_id}`)).state).toBe(
      'at_customer',
    );
  });
});

test('an order that is too old for a driver to see is assigned only with a new date', async () => {
  const order = await yard.company.addOrder();
  yard.server.clock.advance(31 * DAY);
  expectInvalid(await edit(order, { driver_id: yard.driver.id }), 'date');
  await edit(order, { driver_id: yard.driver.id, date: yard.company.today() });
  expect((await yard.driver.get('/workday')).jobs).toMatchObject([{ id: order.id }]);
});

describe('conflicts', () => {
  test('of two edits of one version, one wins and the other gets the reloaded order', async () => {
    const order = await yard.company.addOrder();
    const replies = await Promise.all([edit(order, { notes: 'A' }), edit(order, { notes: 'B' })]);
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expectRefusal(lost!, 'stale', { message: messages.staleOrder, order: won!.body });
    expect(lost!.body.order).toEqual(won!.body);
  });

  test("the driver's start makes an office edit stale", async () => {
    const job = await yard.company.addJob(yard.driver);
    await yard.driver.post(`/orders/${job.id}/start`, { action_id: 'a', at: MORNING });
    expectRefusal(await edit(job, { notes: 'x' }), 'stale', { order: { status: 'in_progress' } });
  });

  test('an edit that changes nothing makes no new version', async () => {
    const job = await yard.company.addJob(yard.driver);
    expect((await edit(job, { status: 'scheduled', date: job.date, notes: '' })).body).toEqual(job);
  });
});

test('only a draft can be deleted, and its photos go with it', async () => {
  const { admin, company, server } = yard;
  expectRefusal(
    await admin.call('DELETE', `/orders/${(await company.addOrder()).id}`),
    'wrong_status',
  );
  const draft = await company.addOrder({ status: 'draft' });
  await admin.upload(draft.id, randomUUID(), await uniqueJpeg());
  const files = async () =>
    (await readdir(server.photoFolder, { recursive: true })).filter((name) =>
      name.endsWith('.jpeg'),
    );
  expect(await files()).toHaveLength(1);
  await admin.delete(`/orders/${draft.id}`);
  expectRefusal(await admin.call('GET', `/orders/${draft.id}`), 'not_found');
  expect(await files()).toEqual([]);
});
