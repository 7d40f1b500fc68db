import { messages } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { cancellation, hour, recordKeeping, USUAL } from './support/record';
import { expectInvalid, expectRefusal, MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest();
const {
  accept,
  at,
  completionOf,
  correct,
  lastReport,
  photo,
  places,
  read,
  reopen,
  send,
  timeline,
} = recordKeeping(yard);

async function delivered(meanwhile?: object) {
  await yard.company.addContainer('AB-12');
  await yard.company.addContainer('CD-34');
  const job = await yard.company.addJob(yard.driver);
  if (meanwhile) await yard.company.editOrder(job, meanwhile);
  const completion = completionOf(job, { placed_number: 'AB-12' });
  await send(job, 'complete', completion);
  at(2);
  const add = (fields: object, driver = yard.driver) =>
    send(job, 'amend', { completion_id: completion.action_id, ...fields }, driver);
  return { job, add };
}

test('a weight and a photo join the completion once, and need no attention', async () => {
  const { job, add } = await delivered();
  const addition = { action_id: 'ticket', weight_note: '2.4 t', photos: [photo()] };
  await add(addition);
  expect((await add(addition)).body).toMatchObject({ action_id: 'ticket', flags: [] });
  expect(await read(job)).toMatchObject({
    weight_note: '2.4 t',
    completed_at: MORNING,
    photo_count: 2,
    needs_attention: false,
    reports: [{ weight_note: null }, { origin: 'addition', at: MORNING, received_at: hour(2) }],
  });
  expect((await timeline('AB-12'))[0]!.photos).toHaveLength(2);
});

test("a changed number moves at the completion's time, and is flagged like a problem", async () => {
  const { job, add } = await delivered();
  await add({ placed_number: 'cd34', problem: 'Dented' });
  await add({ problem: 'And scratched' });
  expect(await places()).toEqual({ 'AB-12': 'in_yard', 'CD-34': USUAL });
  expect((await timeline('CD-34'))[0]!.at).toBe(MORNING);
  expect(await read(job)).toMatchObject({
    problem: 'Dented\nAnd scratched',
    attention_reasons: ['problem', 'number_changed'],
  });

  await yard.admin.patch(`/reports/${(await lastReport(job)).id}`, { handled: true });
  await add({ weight_note: '2 t' });
  expect((await read(job)).needs_attention).toBe(false);
});

test('what the office has corrected stays, and both are told', async () => {
  const { job, add } = await delivered();
  await correct(job, { placed_number: 'CD-34' });
  const flags = [{ reason: 'correction_kept', field: 'placed_number', from: 'CD-34', to: 'EF-56' }];
  expect((await add({ placed_number: 'EF-56', weight_note: '2 t' })).body).toMatchObject({
    flags,
    order: { placed_number: 'CD-34', weight_note: '2 t', needs_attention: true },
  });
  expect(await places()).toEqual({ 'AB-12': 'in_yard', 'CD-34': USUAL });
});

test('it is kept with a refused completion, and accepted with it', async () => {
  const { job, add } = await delivered(cancellation);
  const report_id = (await lastReport(job)).id;
  expect((await add({ weight_note: '2 t', placed_number: 'CD-34' })).status).toBe(200);
  expect(await read(job)).toMatchObject({ status: 'cancelled', weight_note: null });
  expect(await places()).toEqual({ 'AB-12': 'in_yard', 'CD-34': 'in_yard' });
  expect(await accept(job, { report_id })).toMatchObject({
    weight_note: '2 t',
    placed_number: 'CD-34',
  });
});

test.each([
  [true, 'standing', USUAL, ['number_changed']],
  [false, 'retracted', 'in_yard', ['added_after_retraction', 'number_changed']],
])(
  'after a reopening with work_happened %s, it leaves the order open',
  async (work_happened, state, place, reasons) => {
    const { job, add } = await delivered();
    await reopen(job, { work_happened });
    expect((await add({ placed_number: 'CD-34' })).body.order).toBeNull();
    expect(await read(job)).toMatchObject({
      status: 'scheduled',
      placed_number: null,
      attention_reasons: reasons,
    });
    expect((await lastReport(job)).state).toBe(state);
    expect(await places()).toEqual({ 'AB-12': 'in_yard', 'CD-34': place });
  },
);

test('a job has 10 photos in all, and only the numbers of its type', async () => {
  const { add } = await delivered();
  const photos = (length: number) => Array.from({ length }, () => photo());
  expectRefusal(await add({ photos: photos(10) }), 'invalid', { message: messages.tooManyPhotos });
  expectInvalid(await add({ collected_number: 'CD-34' }), 'collected_number');
  expect((await add({ photos: photos(9) })).body.order.photo_count).toBe(10);
});

test("it never overtakes its completion, nor touches another driver's", async () => {
  const { job: theirs, add } = await delivered();
  const other = await yard.company.addDriver();
  expectRefusal(await add({ weight_note: '9 t' }, other), 'forbidden');
  expectInvalid(await add({ weight_note: '9 t', resent: true }, other), 'completion_id');
  expect((await read(theirs)).reports).toHaveLength(1);

  const job = await yard.company.addJob(yard.driver);
  const completion = completionOf(job);
  const addition = { action_id: 'early', completion_id: completion.action_id, weight_note: '2 t' };
  expectInvalid(await send(job, 'amend', addition), 'completion_id');
  await send(job, 'complete', completion);
  expect((await send(job, 'amend', addition)).body.order.weight_note).toBe('2 t');
});
