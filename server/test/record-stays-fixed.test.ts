import { messages } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { cancellation, hour, recordKeeping, USUAL } from './support/record';
import { expectInvalid, expectRefusal, MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest();
const { at, complete, container, correct, nextDoor, places, read, reopen, search, timeline } =
  recordKeeping(yard);

async function delivered(number = 'AB-12', fields = {}) {
  const job = await yard.company.addJob(yard.driver, fields);
  await complete(job, { placed_number: number });
  return job;
}

describe('a report keeps the facts of its day', () => {
  test('when the site, the customer and the type are edited, for the office and the driver', async () => {
    const { admin, company, driver } = yard;
    const job = await delivered('AB-12', { material: 'Soil' });
    await admin.patch(`/sites/${job.site_id}`, { address: 'Somewhere else' });
    await admin.patch(`/customers/${job.customer_id}`, { name: 'Taken Over' });
    await admin.patch(`/container-types/${company.type.id}`, { name: 'Renamed' });

    const place = { site_address: USUAL, customer_name: 'Example Builders' };
    const facts = { ...place, container_type_name: 'Skip 5 m³', material: 'Soil' };
    expect(await read(job)).toMatchObject({ ...facts, reports: [facts] });
    expect((await driver.get('/workday')).jobs).toMatchObject([facts]);
    expect(await timeline('AB-12')).toMatchObject([place]);
  });

  test('when its order is reopened and changed, and beside a later completion', async () => {
    const job = await delivered();
    const site = await nextDoor(job);
    at(1);
    const changes = { type: 'pickup', site_id: site.id, driver_id: yard.driver.id };
    await complete(await reopen(job, changes), { collected_number: 'CD-34' });

    expect(await timeline('AB-12')).toMatchObject([
      { order_type: 'delivery', site_address: USUAL },
    ]);
    const { reports, report_id } = await read(job);
    expect(reports).toMatchObject([
      { state: 'standing', type: 'delivery', site_address: USUAL },
      { state: 'standing', type: 'pickup', id: report_id },
    ]);
  });

  test("but shows a renumbered container's present number", async () => {
    const job = await delivered();
    await yard.admin.patch(`/containers/${(await container('AB-12')).id}`, { number: 'ZZ-1' });
    const renumbered = { placed_number: 'ZZ-1' };
    expect(await read(job)).toMatchObject({ ...renumbered, reports: [renumbered] });
  });

  test('and is found by its containers, also when reopened or refused', async () => {
    const reopened = await delivered();
    await reopen(reopened);
    const refused = await yard.company.addJob(yard.driver);
    await yard.company.editOrder(refused, cancellation);
    await complete(refused, { placed_number: 'NEW-7' });
    expect(await search('ab12')).toEqual([reopened.number]);
    expect(await search('new-7')).toEqual([refused.number]);
  });

  test('work that differs from what the phone showed is stale, whatever the version', async () => {
    const job = await yard.company.addJob(yard.driver);
    const exchange = { type: 'exchange', placed_number: 'A', collected_number: 'B' };
    expectRefusal(await complete(job, exchange), 'stale');
    expectRefusal(await complete(job, { version: job.version + 5 }), 'stale');
    expect((await read(job)).reports[0]).toMatchObject({ ...exchange, state: 'refused' });
  });
});

describe('reopening when the work did not happen', () => {
  test('takes back its moves, and keeps the report to be read', async () => {
    await yard.company.addContainer('AB-12');
    const job = await delivered();
    expect((await yard.admin.get(`/orders/${job.id}/reopen/preview`)).containers).toMatchObject([
      { number: 'AB-12', from: { site_address: USUAL }, to: { state: 'in_yard' } },
    ]);
    expect(await places()).toEqual({ 'AB-12': USUAL });

    await reopen(job, { work_happened: false, reason: 'The wrong job' });
    expect(await container('AB-12')).toMatchObject({ state: 'in_yard', on_site_since: null });
    expect(await timeline('AB-12')).toMatchObject([{ kind: 'first_entry' }]);
    expect(await read(job)).toMatchObject({
      status: 'scheduled',
      photos: [{ container_id: null }],
      reports: [
        { state: 'superseded', placed_number: 'AB-12' },
        { state: 'retracted', reason: 'The wrong job', entered_by_name: 'Ada Admin' },
      ],
    });
  });

  test('puts a container that is left without a move where the office says', async () => {
    const { id } = await yard.company.addContainer('AB-12');
    const job = await delivered();
    const tryWith = async (answer: object) =>
      yard.admin.call('PATCH', `/orders/${job.id}`, {
        version: (await read(job)).version,
        status: 'scheduled',
        work_happened: false,
        places: [{ container_id: id, state: 'at_customer', ...answer }],
      });
    expectInvalid(await tryWith({}), 'places');
    await tryWith({ site_id: (await nextDoor(job)).id });
    expect(await places()).toEqual({ 'AB-12': '2 Next Door' });
  });

  test('never undoes later work', async () => {
    const job = await delivered();
    at(1);
    await delivered('AB-12', { site: await nextDoor(job) });
    await reopen(job, { work_happened: false });
    expect(await places()).toEqual({ 'AB-12': '2 Next Door' });
  });
});

describe("a container's first entry", () => {
  test('begins its timeline, across pages too', async () => {
    const site = await yard.company.addSite();
    const { id } = await yard.company.addContainer('AB-12', { current_site_id: site.id });
    await yard.admin.patch(`/containers/${id}`, { state: 'retired' });
    await yard.admin.patch(`/sites/${site.id}`, { address: 'Somewhere else' });

    const first = await yard.admin.get(`/containers/${id}/timeline?limit=1`);
    expect(first.items).toMatchObject([{ kind: 'edit', state: 'retired' }]);
    expect(
      await yard.admin.get(`/containers/${id}/timeline?cursor=${first.next_cursor}`),
    ).toMatchObject({
      items: [{ kind: 'first_entry', site_address: USUAL, at: MORNING }],
      next_cursor: null,
    });
  });

  test.each([
    ['without a date yields to any report', undefined, USUAL, ['container_warning']],
    [
      'with a date is a move at the start of that day',
      '2030-03-13',
      '2 Next Door',
      ['outranked', 'container_warning'],
    ],
  ])('%s', async (_, on_site_since, place, reasons) => {
    const job = await yard.company.addJob(yard.driver);
    at(24);
    const current_site_id = (await nextDoor(job)).id;
    await yard.company.addContainer('AB-12', { current_site_id, on_site_since });
    await complete(job, { placed_number: 'AB-12', at: hour(1) });
    expect(await places()).toEqual({ 'AB-12': place });
    expect((await read(job)).attention_reasons).toEqual(reasons);
  });

  test('has a date only at a customer, and none in the future', async () => {
    const add = (fields: object) =>
      yard.admin.call('POST', '/containers', {
        number: 'A',
        type_id: yard.company.type.id,
        ...fields,
      });
    const current_site_id = (await yard.company.addSite()).id;
    expectInvalid(await add({ on_site_since: '2030-03-01' }), 'on_site_since');
    expectInvalid(await add({ current_site_id, on_site_since: '2030-03-13' }), 'on_site_since');
    expect((await add({ current_site_id, on_site_since: '2030-03-01' })).body).toMatchObject({
      on_site_since: '2030-02-28T23:00:00.000Z',
      has_history: false,
    });
  });
});

test('a stay begins with the delivery, outlasts an empty-and-return, and ends with the pickup', async () => {
  await delivered();
  for (const [type, since] of [
    ['empty_return', MORNING],
    ['pickup', null],
  ] as const) {
    const job = await yard.company.addJob(yard.driver, { type });
    yard.server.clock.advance(1000);
    await complete(job, { collected_number: 'AB-12' });
    expect((await container('AB-12')).on_site_since).toBe(since);
  }
});

describe('a number without its separators', () => {
  test.each(['ab12', 'AB 12', 'ab_12'])('%s is AB-12', async (typed) => {
    await yard.company.addContainer('AB-12');
    const job = await delivered(typed);
    expect(await places()).toEqual({ 'AB-12': USUAL });
    expect(await read(job)).toMatchObject({ placed_number: 'AB-12', needs_attention: false });
  });

  test('is already in use, unless the digits are separated elsewhere', async () => {
    const { admin, company } = yard;
    const { id, type_id } = await company.addContainer('1-23');
    const other = await company.addContainer('12-3');
    const inUse = { message: messages.numberInUse };
    expectRefusal(
      await admin.call('POST', '/containers', { number: '1 23', type_id }),
      'invalid',
      inUse,
    );
    expectRefusal(
      await admin.call('PATCH', `/containers/${other.id}`, { number: '123' }),
      'invalid',
      inUse,
    );
    expect((await admin.patch(`/containers/${id}`, { number: '1/23' })).number).toBe('1/23');
  });

  test("can't fill both slots of an exchange", async () => {
    await yard.company.addContainer('AB-12');
    const job = await yard.company.addJob(yard.driver, { type: 'exchange' });
    for (const [placed_number, collected_number] of [
      ['ab12', 'AB-12'],
      ['new1', 'NEW-1'],
    ]) {
      expectInvalid(await complete(job, { placed_number, collected_number }), 'collected_number');
    }
  });
});

describe('after a wrong clock was corrected', () => {
  async function deliveredInTheFuture() {
    at(2);
    const job = await delivered();
    at(0);
    return job;
  }

  test('later work moves the container, for good', async () => {
    await deliveredInTheFuture();
    const pickup = await yard.company.addJob(yard.driver, { type: 'pickup' });
    expect((await complete(pickup, { collected_number: 'AB-12' })).body.order.needs_attention).toBe(
      false,
    );
    at(5);
    expect(await places()).toEqual({ 'AB-12': 'in_yard' });
    expect(await timeline('AB-12')).toMatchObject([
      { order_type: 'pickup', at: MORNING },
      { order_type: 'delivery', at: '2030-03-12T06:59:59.999Z' },
    ]);
  });

  test('so does an edit by staff, which a correction of the weight does not undo', async () => {
    const job = await deliveredInTheFuture();
    await yard.admin.patch(`/containers/${(await container('AB-12')).id}`, {
      state: 'maintenance',
    });
    at(5);
    await correct(job, { weight_note: '2 t' });
    expect(await places()).toEqual({ 'AB-12': 'maintenance' });
  });
});
