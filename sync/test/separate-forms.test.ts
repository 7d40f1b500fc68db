import { addDays, isoTime, SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { uniqueJpeg } from '../../server/test/support/photos';
import { adviseOnNumber, formOf, switchProblem } from '../src';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();

test('a reason and a photo picked under "Can\'t do" are no part of the completion', async () => {
  const { phone, yard, orders, pass } = await begin();
  const [order] = orders;
  const { actions } = phone.app;
  const photos = await doJob(phone.app, phone, order, { submit: false });
  await actions.saveForm(order.id, { problem: 'Access blocked' }, 'attempt');
  await actions.addPhoto(order.id, phone.shoot(await uniqueJpeg()), { kind: 'attempt' });
  await actions.complete(order.id);
  await pass(SECOND);

  expect(await yard.readOrder(order)).toMatchObject({ problem: null, needs_attention: false });
  expect(await yard.photosOf(order)).toEqual(photos);
  expect(phone.app.job(order.id)).toMatchObject({ hasDraft: false, receipt: { state: 'sent' } });
  expect(phone.files.size).toBe(0);
});

test('sending "Can\'t do" keeps all that the completion form holds', async () => {
  const { phone, yard, orders, pass } = await begin();
  const [order] = orders;
  const photos = await doJob(phone.app, phone, order, { submit: false });
  await phone.app.actions.saveForm(order.id, { weight_note: '2 t', problem: 'Lid is bent' });
  await phone.app.actions.reportAttempt(order.id, 'Overloaded');
  await pass(SECOND);

  const app = await phone.restart();
  expect(phone.files.size).toBe(1);
  expect(await app.actions.complete(order.id)).toBeNull();
  await pass(SECOND);
  expect((await yard.readOrder(order)).reports).toMatchObject([
    { kind: 'attempt', problem: 'Overloaded', placed_number: null },
    { kind: 'completion', problem: 'Lid is bent', placed_number: 'AB-1', weight_note: '2 t' },
  ]);
  expect(await yard.photosOf(order)).toEqual(photos);
  expect(phone.link.requests('photos')).toHaveLength(1);
});

test('the form that was last filled in is the one to go back to', async () => {
  const { phone, orders } = await begin();
  const [{ id }] = orders;
  await phone.app.actions.saveForm(id, { placed_number: 'AB-1' });
  await phone.app.actions.saveForm(id, {}, 'attempt');
  expect(phone.app.job(id).draft).toBe('completion');
  await phone.app.actions.saveForm(id, { problem: 'Nobody' }, 'attempt');
  await phone.app.actions.saveForm(id);
  expect((await phone.restart()).job(id).draft).toBe('attempt');
});

test('a problem that is switched off is not sent, and is back when it is switched on', async () => {
  const { phone, yard, orders, pass } = await begin();
  const [{ id }] = orders;
  const turn = (isOn) =>
    phone.app.actions.saveForm(id, switchProblem(formOf(phone.app.job(id), 'completion'), isOn));
  await doJob(phone.app, phone, orders[0], { submit: false });
  await phone.app.actions.saveForm(id, { problem: 'Lid is bent' });
  await turn(false);
  await phone.restart();
  await turn(true);
  expect(phone.app.job(id).form.problem).toBe('Lid is bent');

  await turn(false);
  await phone.app.actions.complete(id);
  await pass(SECOND);
  expect(await yard.readOrder(orders[0])).toMatchObject({ status: 'completed', problem: null });
});

test.each([
  ['before', false],
  ['after', true],
])('a job given up %s its start no longer says so once it is started', async (_, wasStarted) => {
  const { phone, yard, orders, pass } = await begin();
  const [{ id }] = orders;
  if (wasStarted) await phone.app.actions.start(id);
  await phone.app.actions.reportAttempt(id, 'Nobody on site');
  await pass(10 * SECOND);
  await phone.app.actions.start(id);
  const started = { status: 'in_progress', failed_attempt: null };
  expect(phone.app.job(id).job).toMatchObject(started);
  await pass(SECOND);
  expect(phone.app.job(id).job).toMatchObject(started);
  expect(await yard.readOrder(orders[0])).toMatchObject(started);
});

test('an offline "Can\'t do" does not mark the day that the job was moved to', async () => {
  const { phone, yard, orders, pass } = await begin();
  const [order] = orders;
  phone.goOffline();
  await phone.app.actions.reportAttempt(order.id, 'Access blocked');
  await yard.editOrder(order, { date: addDays(order.date, 1) });
  phone.goOnline();
  await pass(2 * SECOND);
  expect(await yard.readOrder(order)).toMatchObject({
    failed_attempt: null,
    needs_attention: true,
  });
  expect(phone.app.job(order.id)).toMatchObject({
    job: { failed_attempt: null },
    notice: { about: 'remark' },
  });
});

test.each([
  ['has not seen', null],
  ['has seen', 'Access blocked'],
])('"Can\'t do" after a new site that the driver %s marks it as %s', async (_, mark) => {
  const { phone, yard, orders, refresh } = await begin();
  const [order] = orders;
  const { actions } = phone.app;
  await yard.moveOrder(order, yard.sites[1]);
  await refresh();
  if (mark) await actions.markSeen(order.id);
  await actions.saveForm(order.id, {}, 'attempt');
  await actions.reportAttempt(order.id, 'Access blocked');
  await refresh();
  expect(await yard.readOrder(order)).toMatchObject({
    failed_attempt: mark,
    needs_attention: true,
    reports: [{ site_id: yard.sites[mark ? 1 : 0].id }],
  });
});

test('a photo that never came from the camera is missed in its own form, until the next pick', async () => {
  const { phone, orders } = await begin();
  const [{ id }] = orders;
  await phone.app.actions.expectPhotos(id, 'attempt');
  const app = await phone.restart();
  expect(app.view).toMatchObject({ cameraOrderId: id, cameraForm: 'attempt' });

  await app.actions.noteMissedPhoto();
  const missed = () =>
    ['completion', 'attempt'].map((kind) => formOf(app.job(id), kind).photo_missed);
  expect([app.view.cameraOrderId, ...missed()]).toEqual([null, false, true]);
  await app.actions.expectPhotos(id, 'attempt');
  expect(missed()).toEqual([false, false]);
});

test('the office learns where a photo came from, and is warned of an old one', async () => {
  const { phone, yard, orders, pass } = await begin();
  const [order] = orders;
  const origins = [
    { source: 'camera' },
    { source: 'gallery', file_taken_at: isoTime(Date.parse('2015-04-10T12:00Z')) },
  ];
  for (const origin of origins) {
    await phone.app.actions.addPhoto(order.id, phone.shoot(await uniqueJpeg()), origin);
  }
  await phone.app.actions.complete(order.id, { placed_number: 'AB-1' });
  await pass(SECOND);
  expect(await yard.readOrder(order)).toMatchObject({
    photos: origins,
    attention_reasons: ['old_photo'],
  });
});

test('a number is sent as it is stored, and is one container however it is typed', async () => {
  const { phone, orders, pass } = await begin({ type: 'exchange' });
  const [order] = orders;
  await doJob(phone.app, phone, order, { submit: false });
  const complete = (collected_number) =>
    phone.app.actions.complete(order.id, { placed_number: 'ab1', collected_number });
  expect(await complete('AB 1')).toHaveProperty('collected_number');
  expect(
    await phone.app.actions.complete(order.id, { placed_number: 'N-7', collected_number: 'n7' }),
  ).toHaveProperty('collected_number');
  expect(await complete('zz-9')).toBeNull();
  expect(phone.app.job(order.id).job.placed_number).toBe('AB-1');
  await pass(SECOND);

  const advise = (typed) => adviseOnNumber(phone.app.view.stock, order, 'placed', typed);
  expect(advise('zz9')).toMatchObject({ match: { number: 'ZZ-9' }, isAlreadyHere: false });
  expect(advise('ab_1')).toMatchObject({ match: { number: 'AB-1' }, isAlreadyHere: true });
});

test('the container that the office names is suggested first', async () => {
  const { phone, yard, orders, refresh } = await begin({ type: 'pickup' });
  const [order] = orders;
  const atSite = { state: 'at_customer', current_site_id: order.site_id };
  await yard.addContainer('C-1', atSite);
  const named = await yard.addContainer('C-2', atSite);
  await yard.editOrder(order, { expected_container_id: named.id });
  await refresh();
  const { job } = phone.app.job(order.id);
  expect(adviseOnNumber(phone.app.view.stock, job, 'collected', '').suggestions).toMatchObject([
    { number: 'C-2' },
    { number: 'C-1' },
  ]);
});
