import { DAY, limits, messages, SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { adviseOnNumber, agendaOf, countUnsent, historyOf } from '../src';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();
const numbers = ({ suggestions }) => suggestions.map(({ number }) => number);

test('Complete names all that is missing, and keeps what was typed', async () => {
  const { phone, orders } = await begin({ type: 'exchange' });
  const typed = { placed_number: 'x'.repeat(21), weight_note: '2,4 t', problem: '' };
  expect(await phone.app.actions.complete(orders[0].id, typed)).toEqual({
    placed_number: 'Use at most 20 characters',
    collected_number: 'Enter the number of the container you collected',
    photos: messages.photoRequired,
    problem: messages.problemRequired,
  });
  expect((await phone.restart()).job(orders[0].id)).toMatchObject({ form: typed, unsent: [] });
});

test('a second tap or a late keystroke queues nothing more', async () => {
  const { phone, orders } = await begin();
  const [{ id }] = orders;
  const { actions } = phone.app;
  phone.goOffline();
  await doJob(phone.app, phone, orders[0], { submit: false });
  await Promise.all([
    actions.start(id),
    actions.complete(id),
    actions.complete(id),
    actions.saveForm(id, { weight_note: 'late' }),
  ]);
  expect(phone.app.job(id)).toMatchObject({
    form: null,
    unsent: [{ kind: 'start' }, { kind: 'complete' }, { kind: 'photo' }],
  });
  expect(countUnsent(phone.app.view.jobs)).toEqual({ jobs: 1, photos: 1 });
});

test('an eleventh photo is refused, and a removed one leaves no file', async () => {
  const { phone, orders } = await begin();
  const [{ id }] = orders;
  await doJob(phone.app, phone, orders[0], { photos: limits.photosPerReport, submit: false });
  await expect(
    phone.app.actions.addPhoto(id, phone.shoot(Buffer.from('one more'))),
  ).rejects.toThrow(messages.tooManyPhotos);
  await phone.app.actions.removePhoto(id, phone.app.job(id).form.photos[0].id);
  expect(phone.files.size).toBe(limits.photosPerReport - 1);
});

test('typing part of a number finds it, and an unknown one shows near matches', async () => {
  const { phone, yard, orders, timeline } = await begin();
  for (const number of ['AB-12', 'AB-112', 'CD-120']) await yard.addContainer(number);
  await timeline.settle(phone.app.sync.refresh());
  const advise = (typed) => adviseOnNumber(phone.app.view.stock, orders[0], 'placed', typed);

  expect(numbers(advise('12'))).toEqual(['AB-12', 'AB-112', 'CD-120']);
  for (const typed of ['ab12', 'AB 12', 'ab_12']) expect(advise(typed).match.number).toBe('AB-12');
  expect(advise(' ab-12')).toMatchObject({
    match: { number: 'AB-12' },
    warnings: [],
    suggestions: [],
  });
  expect(advise('CD-210')).toMatchObject({
    match: undefined,
    warnings: ['unknown'],
    suggestions: [{ number: 'CD-120' }],
  });
});

test("suggestions count the driver's own work, unsent or just sent", async () => {
  const { phone, orders, pass } = await begin({ jobs: 2 });
  const suggested = (slot) => numbers(adviseOnNumber(phone.app.view.stock, orders[1], slot, ''));
  expect([suggested('placed'), suggested('collected')]).toEqual([['AB-1', 'AB-2'], []]);

  await doJob(phone.app, phone, orders[0]);
  expect([suggested('placed'), suggested('collected')]).toEqual([['AB-2'], ['AB-1']]);
  await pass(SECOND);
  expect(phone.app.job(orders[0].id).unsent).toEqual([]);
  expect([suggested('placed'), suggested('collected')]).toEqual([['AB-2'], ['AB-1']]);
});

test('an unfinished job becomes overdue, and a completed one history for 30 days', async () => {
  const { phone, yard, orders, timeline } = await begin({ jobs: 2 });
  await doJob(phone.app, phone, orders[0]);
  await timeline.pass(SECOND);
  phone.goOffline();
  const today = () => phone.app.account.connection.value.today();

  timeline.sleep(DAY);
  expect(agendaOf(phone.app.view.jobs, today(), yard.timeZone)).toMatchObject({
    overdue: [{ job: { id: orders[1].id } }],
    today: [],
  });
  timeline.sleep(29 * DAY);
  expect(historyOf(phone.app.view.jobs, today(), yard.timeZone)).toHaveLength(1);
  timeline.sleep(DAY);
  expect(historyOf(phone.app.view.jobs, today(), yard.timeZone)).toEqual([]);
});
