import { HOUR, messages, MINUTE, SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { uniqueJpeg } from '../../server/test/support/photos';
import { adviseOnNumber } from '../src';
import { fates } from './support/link';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();

const addPhoto = async (phone, order) =>
  phone.app.actions.addPhoto(order.id, phone.shoot(await uniqueJpeg()), { kind: 'addition' });

test('a weight and a photo are added without signal, and follow their completion', async () => {
  const { phone, yard, orders, pass, history } = await begin();
  const [order] = orders;
  phone.goOffline();
  await doJob(phone.app, phone, order);
  await pass(HOUR);
  await addPhoto(phone, order);
  expect(await phone.app.actions.addToJob(order.id, { weight_note: ' 2,4 t' })).toBeNull();
  const added = { placed_number: 'AB-1', weight_note: '2,4 t' };
  expect((await phone.restart()).job(order.id).job).toMatchObject({ ...added, photo_count: 2 });

  phone.goOnline();
  await pass(2 * SECOND);
  expect(await yard.readOrder(order)).toMatchObject({ ...added, needs_attention: false });
  expect(await yard.photosOf(order)).toHaveLength(2);
  expect(history()).toMatchObject([{ ...added, photoCount: 2, fate: 'applied' }]);
  expect(phone.app.job(order.id).receipt).toEqual({ state: 'sent' });
});

test('an addition never overtakes a completion that keeps failing', async () => {
  const { phone, yard, orders, pass } = await begin();
  phone.link.weather = ({ kind }) => (kind === 'complete' ? fates.page(500) : fates.normal);
  await doJob(phone.app, phone, orders[0]);
  await phone.app.actions.addToJob(orders[0].id, { weight_note: '1 t' });
  await pass(MINUTE);
  expect(phone.link.requests('amend')).toEqual([]);
  phone.goOnline();
  await pass(SECOND);
  expect((await yard.readOrder(orders[0])).weight_note).toBe('1 t');
});

test('a corrected number frees the mistaken container, on the phone and at the office', async () => {
  const { phone, yard, orders, pass } = await begin({ jobs: 2 });
  await doJob(phone.app, phone, orders[0]);
  await pass(SECOND);
  phone.goOffline();
  await phone.app.actions.addToJob(orders[0].id, { placed_number: 'ab2' });
  expect(adviseOnNumber(phone.app.view.stock, orders[1], 'placed', '').suggestions).toMatchObject([
    { number: 'AB-1' },
  ]);

  phone.goOnline();
  await pass(SECOND);
  expect((await yard.container('AB-1')).state).toBe('in_yard');
  expect((await yard.container('AB-2')).state).toBe('at_customer');
});

test('an empty addition, a second tap and an eleventh photo send nothing', async () => {
  const { phone, orders } = await begin();
  const [order] = orders;
  const { actions } = phone.app;
  phone.goOffline();
  await doJob(phone.app, phone, order, { photos: 9 });
  expect(await actions.addToJob(order.id)).toHaveProperty('addition');
  await addPhoto(phone, order);
  await expect(addPhoto(phone, order)).rejects.toThrow(messages.tooManyPhotos);
  await Promise.all([actions.addToJob(order.id), actions.addToJob(order.id)]);
  expect(phone.app.job(order.id).unsent.filter(({ kind }) => kind === 'amend')).toHaveLength(1);
});

test('an addition to a refused completion is kept with it, and comes back in its form', async () => {
  const { phone, yard, orders, pass, history } = await begin();
  const [order] = orders;
  phone.goOffline();
  await yard.editOrder(order, { type: 'exchange' });
  await doJob(phone.app, phone, order);
  await phone.app.actions.addToJob(order.id, { weight_note: '3 t' });
  phone.goOnline();
  await pass(2 * SECOND);

  const entered = { placed_number: 'AB-1', weight_note: '3 t' };
  expect((await yard.readOrder(order)).reports.at(-1)).toMatchObject({
    ...entered,
    state: 'refused',
  });
  expect(history()).toMatchObject([{ ...entered, fate: 'refused' }]);
  expect(phone.app.job(order.id)).toMatchObject({ form: entered, mustChoose: true });
});

test("the office's correction stands, and the driver is told", async () => {
  const { phone, yard, orders, pass } = await begin();
  const [order] = orders;
  await doJob(phone.app, phone, order);
  await pass(SECOND);
  await yard.record(order, { weight_note: '5 t', reason: 'From the ticket' });
  await phone.app.actions.addToJob(order.id, { weight_note: '4 t' });
  await pass(SECOND);
  expect(phone.app.job(order.id)).toMatchObject({
    completion: { weight_note: '5 t' },
    notice: { about: 'remark' },
  });
});

test('a job that was completed on another phone can be added to', async () => {
  const { phone, yard, driver, orders, refresh, pass, history } = await begin();
  const [order] = orders;
  await driver.post(`/orders/${order.id}/complete`, yard.completionOf(order));
  await refresh();
  expect(await phone.app.actions.addToJob(order.id, { problem: 'Dented' })).toBeNull();
  await pass(SECOND);
  expect((await yard.readOrder(order)).problem).toBe('Dented');
  expect(history()).toMatchObject([{ problem: 'Dented', photoCount: 1 }]);
});
