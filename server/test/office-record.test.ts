import { acceptanceDoubts, messages, type Order } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { uniqueJpeg } from './support/company';
import { cancellation, hour, recordKeeping, USUAL } from './support/record';
import { expectInvalid, expectRefusal, yardForEachTest } from './support/yard';

const yard = yardForEachTest();
const {
  accept,
  at,
  complete,
  completionOf,
  container,
  correct,
  lastReport,
  nextDoor,
  photo,
  places,
  preview,
  read,
  record,
  send,
  timeline,
  tryRecord,
} = recordKeeping(yard);

/** The office makes this change, and the driver, who has not heard of it, delivers AB-12. */
async function refusedAfter(change: (job: Order) => Promise<object> | object, fields = {}) {
  await yard.company.addContainer('AB-12');
  const job = await yard.company.addJob(yard.driver);
  await yard.company.editOrder(job, await change(job));
  at(1);
  const completion = completionOf(job, { placed_number: 'AB-12', ...fields });
  expect((await send(job, 'complete', completion)).status).toBeGreaterThan(400);
  at(2);
  return { job, completion };
}
const toNextDoor = async (job: Order) => ({ site_id: (await nextDoor(job)).id });
const doubtsOf = async (job: Order) => acceptanceDoubts(await read(job), await lastReport(job));

describe('accepting a refused completion', () => {
  test('applies it as the driver did it, at their time and with their photo', async () => {
    const { job, completion } = await refusedAfter(() => cancellation);
    expect(await doubtsOf(job)).toEqual([]);
    expect(await preview(job, { report_id: (await lastReport(job)).id })).toMatchObject([
      { number: 'AB-12', from: { state: 'in_yard' }, to: { site_address: USUAL } },
    ]);
    expect((await read(job)).status).toBe('cancelled');

    expect(await accept(job)).toMatchObject({
      status: 'completed',
      completed_at: hour(1),
      cancel_reason: null,
      completion_id: completion.action_id,
      needs_attention: false,
    });
    expect(await timeline('AB-12')).toMatchObject([
      { at: hour(1), by_name: 'Dana Driver', photos: [{ id: completion.photos[0]!.id }] },
      { kind: 'first_entry' },
    ]);
    const [refused, accepted] = (await read(job)).reports;
    expect(refused).toMatchObject({ refusal: 'cancelled', superseded_by: accepted!.id });
    expect(accepted).toMatchObject({ original_id: refused!.id, entered_by_name: 'Ada Admin' });
    expectRefusal(await tryRecord(job, { report_id: refused!.id }), 'wrong_status');
  });

  test('books the container at the site that the driver was sent to', async () => {
    const { job } = await refusedAfter(toNextDoor);
    expect(await doubtsOf(job)).toEqual(['work_changed']);
    expect(await accept(job)).toMatchObject({ site_id: job.site_id, site_address: USUAL });
    expect(await places()).toEqual({ 'AB-12': USUAL });
  });

  test('"instead" withdraws the job from its present driver', async () => {
    const other = await yard.company.addDriver('Otto Other');
    const { job } = await refusedAfter(() => ({ driver_id: other.id }));
    const { revision } = await other.get('/changes');
    expect(await accept(job)).toMatchObject({ driver_name: 'Dana Driver', status: 'completed' });
    expect((await other.get(`/changes?after=${revision}`)).messages).toMatchObject([
      { kind: 'job_removed' },
    ]);
    expect((await other.get('/workday')).jobs).toEqual([]);
  });

  test.each([
    ['"instead" supersedes the completion', false, 'in_yard', 'retracted'],
    ['"as well" leaves the order alone', true, '2 Next Door', 'standing'],
  ])('%s', async (_, as_well, otherPlace, otherState) => {
    const { job } = await refusedAfter(toNextDoor);
    const report_id = (await lastReport(job)).id;
    await yard.company.addContainer('CD-34');
    await complete(await read(job), { placed_number: 'CD-34' });

    const order = await record(job, { report_id, as_well });
    expect(order).toMatchObject({
      status: 'completed',
      placed_number: 'AB-12',
      site_address: USUAL,
    });
    expect(order.id !== job.id).toBe(as_well);
    expect(await places()).toEqual({ 'AB-12': USUAL, 'CD-34': otherPlace });
    const { reports, needs_attention } = await read(job);
    expect(reports.findLast((each) => each.placed_number === 'CD-34')!.state).toBe(otherState);
    expect(needs_attention).toBe(false);
  });

  test('"as well" is safe to repeat, and the new order gets the photo and later additions', async () => {
    const { job, completion } = await refusedAfter(toNextDoor);
    const { version, reports } = await read(job);
    const body = { action_id: randomUUID(), version, report_id: reports[0]!.id, as_well: true };
    const { order } = await yard.admin.post(`/orders/${job.id}/record`, body);
    expect((await yard.admin.post(`/orders/${job.id}/record`, body)).order.id).toBe(order.id);

    await yard.driver.upload(job.id, completion.photos[0]!.id, await uniqueJpeg());
    await send(job, 'amend', { completion_id: completion.action_id, weight_note: '2 t' });
    expect(await read(order)).toMatchObject({
      number: job.number + 1,
      date: job.date,
      weight_note: '2 t',
      photos: [{ uploaded: true }],
    });
    expect(await read(job)).toMatchObject({
      version,
      status: 'assigned',
      reports: [{ continued_in: { id: order.id, number: order.number } }],
    });
  });

  test("leaves the driver's problem for the office to handle", async () => {
    const { job } = await refusedAfter(() => cancellation, { problem: 'Cracked kerb' });
    expect((await accept(job)).attention_reasons).toEqual(['problem']);
  });

  test('needs what an older phone did not say', async () => {
    const unsaid = { site_id: null, type: null, container_type_id: null };
    const { job } = await refusedAfter(toNextDoor, unsaid);
    const report_id = (await lastReport(job)).id;
    expectInvalid(await tryRecord(job, { report_id }), 'type', 'container_type_id');
    await accept(job, { type: 'delivery', container_type_id: job.container_type_id });
    expect(await places()).toEqual({ 'AB-12': USUAL });
  });

  test('is stale on any change, and takes no report of another order', async () => {
    const { job } = await refusedAfter(() => cancellation);
    const report_id = (await lastReport(job)).id;
    expectRefusal(await tryRecord(job, { report_id, version: job.version }), 'stale');
    expectInvalid(await tryRecord(await yard.company.addOrder(), { report_id }), 'report_id');
  });
});

describe('recording a job as done', () => {
  async function recorded(fields = {}) {
    await yard.company.addContainer('AB-12');
    const job = await yard.company.addJob(yard.driver);
    at(3);
    await record(job, { at: hour(2), placed_number: 'ab12', photos: [photo()], ...fields });
    return job;
  }

  test('needs the driver, a time that has passed, the numbers and a photo', async () => {
    const order = await yard.company.addOrder();
    expectInvalid(await tryRecord(order, {}), 'driver_id', 'at', 'placed_number', 'photos');
    const entry = { driver_id: yard.admin.id, at: hour(1), placed_number: 'A', photos: [photo()] };
    expectInvalid(await tryRecord(order, entry), 'driver_id', 'at');
    expect(await read(order)).toMatchObject({ ...order, reports: [], photos: [] });
  });

  test("completes it as the office's entry, for a deactivated driver too", async () => {
    const { admin, company, driver } = yard;
    const job = await company.addJob(driver);
    await admin.patch(`/users/${driver.id}`, { status: 'deactivated' });
    at(3);
    const ticket = photo();
    await record(job, {
      driver_id: driver.id,
      at: hour(2),
      placed_number: 'AB-12',
      photos: [ticket],
    });
    await admin.upload(job.id, ticket.id, await uniqueJpeg());

    expect(await read(job)).toMatchObject({
      status: 'completed',
      completed_at: hour(2),
      driver_id: driver.id,
      reports: [{ origin: 'office_entry', by_office: true, by_name: 'Dana Driver' }],
      photos: [{ uploaded: true, by_office: true }],
    });
    expect(await places()).toEqual({ 'AB-12': USUAL });
  });

  test.each([
    [undefined, '3 t', []],
    ['3 t', '3 t', []],
    ['2 t', '2 t', [{ reason: 'correction_kept', from: '2 t', to: '3 t' }]],
  ])(
    'the same numbers from the phone supply the rest, with the weight %s',
    async (entered, kept, disputed) => {
      const job = await recorded({ weight_note: entered });
      const sent = { at: hour(1), placed_number: 'AB-12', weight_note: '3 t', problem: 'Dented' };
      expect((await complete(job, sent)).body.order).toMatchObject({
        completed_at: hour(1),
        weight_note: kept,
        problem: 'Dented',
        photo_count: 2,
      });
      expect(await lastReport(job)).toMatchObject({
        origin: 'confirmation',
        flags: [{ reason: 'problem' }, ...disputed],
      });
      expect(await timeline('AB-12')).toMatchObject([{ at: hour(1) }, { kind: 'first_entry' }]);
      expectRefusal(await complete(job, sent), 'wrong_status');
    },
  );

  test('other numbers from the phone are refused, and wait to be accepted', async () => {
    const job = await recorded();
    expectRefusal(await complete(job, { placed_number: 'CD-34' }), 'wrong_status');
    expect(await doubtsOf(job)).toEqual(['completed']);
    await accept(job);
    expect(await places()).toEqual({ 'AB-12': 'in_yard', 'CD-34': USUAL });
  });
});

describe('correcting a completed order', () => {
  async function done(fields: object, order = {}) {
    const job = await yard.company.addJob(yard.driver, order);
    await complete(job, fields);
    return job;
  }

  test('a container that only the mistake created disappears, and the photo follows', async () => {
    const { id } = await yard.company.addContainer('S5-012');
    const job = await done({ placed_number: 'S5-O12' });
    expect(await preview(job, { placed_number: 's5012' })).toMatchObject([
      { number: 'S5-O12', to: null },
      { number: 'S5-012', to: { site_address: USUAL } },
    ]);
    await correct(job, { placed_number: 's5012' });

    expect(await places()).toEqual({ 'S5-012': USUAL });
    expect(await read(job)).toMatchObject({
      placed_number: 'S5-012',
      needs_attention: false,
      photos: [{ container_id: id }],
      reports: [
        { state: 'superseded', placed_number: 'S5-O12' },
        { state: 'standing', corrected: ['placed_number'], reason: 'A slip' },
      ],
    });
    expect((await timeline('S5-012'))[0]!.photos).toHaveLength(1);
  });

  test('never undoes later work of either container', async () => {
    const job = await done({ placed_number: 'AB-12' });
    at(1);
    await done({ placed_number: 'AB-12' }, { site: await nextDoor(job) });
    await done({ collected_number: 'CD-34' }, { type: 'pickup' });
    await correct(job, { placed_number: 'CD-34' });
    expect(await places()).toEqual({ 'AB-12': '2 Next Door', 'CD-34': 'in_yard' });
  });

  test('swaps the numbers of an exchange', async () => {
    const job = await done({ placed_number: 'A', collected_number: 'B' }, { type: 'exchange' });
    await correct(job, { placed_number: 'B', collected_number: 'A' });
    expect(await places()).toEqual({ A: 'in_yard', B: USUAL });
    expect(await timeline('A')).toHaveLength(1);
  });

  test('a new time puts the moves in their real order', async () => {
    const delivery = await yard.company.addJob(yard.driver);
    at(2);
    await done({ collected_number: 'AB-12' }, { type: 'pickup' });
    at(3);
    await complete(delivery, { placed_number: 'AB-12' });
    expect(await correct(delivery, { at: hour(1) })).toMatchObject({ completed_at: hour(1) });
    expect(await container('AB-12')).toMatchObject({ state: 'in_yard', on_site_since: null });
  });

  test('needs a reason, and keeps to the rules of a completion', async () => {
    const job = await done({ placed_number: 'AB-12' });
    expectInvalid(await tryRecord(job, { weight_note: '2 t' }), 'reason');
    const wrong = { reason: 'x', placed_number: null, collected_number: 'B', type: 'pickup' };
    expectInvalid(await tryRecord(job, wrong), 'placed_number', 'collected_number', 'type');
    const photos = Array.from({ length: 10 }, () => photo());
    expectRefusal(await tryRecord(job, { reason: 'x', photos }), 'invalid', {
      message: messages.tooManyPhotos,
    });
    await correct(job, { placed_number: 'ab12' });
    expect((await read(job)).reports).toHaveLength(1);
  });

  test("the driver sees the result, but not the office's reason or the price note", async () => {
    const job = await done({ placed_number: 'AB-12' });
    await correct(job, { weight_note: '2.4 t', reason: 'Secret reason' });
    await yard.company.editOrder(job, { price_note: 'Secret price' });
    expect(await read(job)).toMatchObject({ status: 'completed', price_note: 'Secret price' });
    const seen = await yard.driver.get(`/orders/${job.id}`);
    expect(seen.weight_note).toBe('2.4 t');
    expect(JSON.stringify(seen)).not.toMatch(/Secret|proof_url/);

    const { version } = await read(job);
    const edit = { version, price_note: 'New', notes: 'New' };
    expectRefusal(await yard.admin.call('PATCH', `/orders/${job.id}`, edit), 'wrong_status');
  });
});
