import { addDays, standingTwin, type Order } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { cancellation, hour, recordKeeping, USUAL } from './support/record';
import { expectInvalid, expectRefusal, yardForEachTest } from './support/yard';

const yard = yardForEachTest();
const {
  accept,
  at,
  complete,
  correct,
  lastReport,
  nextDoor,
  photo,
  places,
  read,
  record,
  reopen,
  send,
  timeline,
  tryRecord,
} = recordKeeping(yard);

const newJob = (fields = {}) => yard.company.addJob(yard.driver, fields);
const reasonsOf = async (job: Order) => (await read(job)).attention_reasons;
const add = (job: Order, fields: object) =>
  send(job, 'amend', { completion_id: 'done', ...fields });

describe('a correction settles only the flags that it answers', () => {
  test('one wrong number of two', async () => {
    await yard.company.addContainer('S5-012');
    const job = await newJob({ type: 'exchange' });
    await complete(job, { placed_number: 'S5-O12', collected_number: 'S5-O13' });
    await correct(job, { placed_number: 'S5-012' });
    expect(await lastReport(job)).toMatchObject({
      needs_attention: true,
      flags: [{ number: 'S5-O13', warning: 'unknown' }],
    });
  });

  test('a weight, a time, a number and a photo, each in turn', async () => {
    for (const number of ['AB-12', 'CD-34']) await yard.company.addContainer(number);
    const job = await newJob();
    await yard.company.editOrder(job, { date: addDays(job.date!, 1) });
    const photos = [photo({ gone: true })];
    await complete(job, { action_id: 'done', placed_number: 'AB-12', photos });
    await add(job, { placed_number: 'CD-34' });
    at(25);
    for (const [fields, left] of [
      [{ weight_note: '2 t' }, ['number_changed', 'day_changed', 'photo_missing']],
      [{ at: hour(24) }, ['number_changed', 'photo_missing']],
      [{ placed_number: 'AB-12' }, ['photo_missing']],
      [{ photos: [photo()] }, []],
    ] as const) {
      expect((await correct(job, fields)).attention_reasons).toEqual(left);
    }
  });

  test('and brings back none that was handled', async () => {
    await yard.company.addContainer('AB-12', { type_id: yard.company.types[1]!.id });
    const job = await newJob();
    at(2);
    await complete(job, { placed_number: 'AB-12' });
    await yard.admin.patch(`/reports/${(await lastReport(job)).id}`, { handled: true });
    expect((await correct(job, { at: hour(1) })).needs_attention).toBe(false);
  });
});

test('swapped numbers are judged in their new slots', async () => {
  const job = await newJob({ type: 'exchange' });
  await yard.company.addContainer('EMPTY');
  await yard.company.addContainer('FULL', { current_site_id: job.site_id });
  const right = { placed_number: 'EMPTY', collected_number: 'FULL' };
  await complete(job, right);
  await correct(job, { placed_number: 'FULL', collected_number: 'EMPTY' });
  expect(await reasonsOf(job)).toEqual(['container_warning', 'already_here']);
  await correct(job, right);
  expect(await reasonsOf(job)).toEqual([]);
});

test('"instead" does not warn of a place that it has just taken back', async () => {
  const job = await newJob();
  const moved = await yard.company.editOrder(job, { site_id: (await nextDoor(job)).id });
  await record(moved, { at: hour(0), placed_number: 'NEW-1', photos: [photo()] });
  await complete(job, { placed_number: 'NEW-1' });
  const { reports } = await read(job);
  expect(standingTwin(reports, reports[1]!)).toBe(reports[0]);
  expect((await accept(job)).attention_reasons).toEqual([]);
  expect(await places()).toEqual({ 'NEW-1': USUAL });
});

test('work that was accepted, corrected and taken back by mistake can be accepted again', async () => {
  for (const number of ['AB-12', 'CD-34']) await yard.company.addContainer(number);
  const job = await newJob();
  await yard.company.editOrder(job, cancellation);
  at(1);
  await complete(job, { action_id: 'done', placed_number: 'AB-12' });
  at(2);
  await accept(job);
  await correct(job, { placed_number: 'CD-34' });
  await reopen(job, { work_happened: false });
  expect(await places()).toEqual({ 'AB-12': 'in_yard', 'CD-34': 'in_yard' });

  await add(job, { placed_number: 'AB-12', weight_note: '2 t' });
  expect(await reasonsOf(job)).toEqual(['added_after_retraction', 'correction_kept']);
  expect(await accept(job)).toMatchObject({
    status: 'completed',
    completed_at: hour(1),
    driver_id: yard.driver.id,
    weight_note: '2 t',
    needs_attention: false,
  });
  expect(await places()).toEqual({ 'AB-12': 'in_yard', 'CD-34': USUAL });
  expect(await timeline('CD-34')).toMatchObject([{ at: hour(1), photos: [{}] }, {}]);
});

test('an "instead" that should have been "as well" is put right in one step', async () => {
  const other = await yard.company.addDriver('Otto Other');
  const job = await newJob();
  const handedOver = await yard.company.editOrder(job, { driver_id: other.id });
  await complete(handedOver, { placed_number: 'CD-34' }, other);
  await complete(job, { placed_number: 'AB-12' });
  await accept(job);

  const takenBack = (await read(job)).reports.find(({ state }) => state === 'retracted')!;
  const second = await record(job, { report_id: takenBack.id, as_well: true });
  expect(second).toMatchObject({ driver_id: other.id, status: 'completed', photo_count: 1 });
  expect(await places()).toEqual({ 'AB-12': USUAL, 'CD-34': USUAL });
});

test.each([false, true])('two dispatchers accept at once, as well %s: one job', async (as_well) => {
  const job = await newJob();
  await yard.company.editOrder(job, cancellation);
  await complete(job, { placed_number: 'AB-12' });
  const { version, reports } = await read(job);
  const replies = await Promise.all(
    [yard.admin, await yard.company.addStaff()].map((dispatcher) =>
      dispatcher.call('POST', `/orders/${job.id}/record`, {
        action_id: randomUUID(),
        version,
        report_id: reports[0]!.id,
        as_well,
      }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await timeline('AB-12')).toHaveLength(1);
});

describe('a refused form that is sent again and applied', () => {
  async function sentTwice(first: object) {
    await yard.company.addContainer('AB-12');
    const job = await newJob();
    await yard.company.editOrder(job, { driver_id: null });
    const form = { at: hour(0), placed_number: 'AB-12' };
    await complete(job, { ...form, ...first });
    const report_id = (await lastReport(job)).id;
    at(1);
    await complete(await yard.company.editOrder(job, { driver_id: yard.driver.id }), form);
    return { job, report_id };
  }

  test('needs no attention, and cannot be made to count twice', async () => {
    const { job, report_id } = await sentTwice({});
    expect(await reasonsOf(job)).toEqual([]);
    expectRefusal(await tryRecord(job, { report_id, as_well: true }), 'wrong_status');
    await reopen(job);
    expectRefusal(await tryRecord(job, { report_id }), 'wrong_status');
  });

  test('still needs it if the first said more', async () => {
    const { job } = await sentTwice({ problem: 'Cracked kerb' });
    expect(await reasonsOf(job)).toEqual(['refused', 'problem']);
  });
});

test('a photo that is added after "as well" shows on the new order alone', async () => {
  const job = await newJob();
  await yard.company.editOrder(job, { site_id: (await nextDoor(job)).id });
  await complete(job, { action_id: 'done' });
  const second = await accept(job, { as_well: true });
  const ticket = photo();
  await add(job, { photos: [ticket] });
  const idsOn = async (order: Order) => (await read(order)).photos.map(({ id }) => id);
  expect(await idsOn(second)).toContain(ticket.id);
  expect(await idsOn(job)).not.toContain(ticket.id);
});

test('an exchange that names no type is not accepted as a delivery', async () => {
  const job = await newJob({ type: 'exchange' });
  await yard.company.editOrder(job, { type: 'delivery' });
  await complete(job, { type: null, placed_number: 'AB-12', collected_number: 'CD-34' });
  const report_id = (await lastReport(job)).id;
  expectInvalid(await tryRecord(job, { report_id, type: 'delivery' }), 'type');
  await accept(job, { type: 'exchange' });
  expect(await places()).toEqual({ 'AB-12': USUAL, 'CD-34': 'in_yard' });
});

test('a container type that only a report names is not deleted', async () => {
  const job = await newJob();
  await yard.company.editOrder(job, { container_type_id: yard.company.types[1]!.id });
  await complete(job);
  const url = `/container-types/${job.container_type_id}`;
  expectRefusal(await yard.admin.call('DELETE', url), 'invalid');
});

test("a driver whose report is accepted instead sees nothing of the other's, nor any reason", async () => {
  const other = await yard.company.addDriver('Otto Other');
  const { id, customer_id } = await yard.company.addSite('Secret Ltd', '9 Secret Street');
  const job = await newJob({ price_note: 'Secret price' });
  const changed = { customer_id, site_id: id, driver_id: other.id };
  await complete(await yard.company.editOrder(job, changed), { problem: 'Secret dent' }, other);
  await complete(job, { placed_number: 'AB-12' });
  await accept(job, { reason: 'Secret reason' });
  const seen = [await yard.driver.get(`/orders/${job.id}`), await yard.driver.get('/workday')];
  expect(seen[0]).toMatchObject({ status: 'completed', photos: [{}] });
  expect(JSON.stringify(seen)).not.toMatch(/Secret/);
});
