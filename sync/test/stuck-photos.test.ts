import { SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { fates } from './support/link';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();

const tooLarge = fates.json(413, { code: 'too_large', message: 'The photo is too large' });
const stopUploads = ({ photoId }) => (photoId ? tooLarge : fates.normal);

test('discarding a photo tells the office, also from offline, and the job is never all sent', async () => {
  const { phone, yard, orders, pass, refresh, agenda } = await begin();
  const [order] = orders;
  phone.link.weather = stopUploads;
  await doJob(phone.app, phone, order);
  await pass(SECOND);
  phone.goOffline();
  await phone.app.actions.discardPhoto(phone.app.job(order.id).stuckPhotos[0].id);
  expect(phone.app.job(order.id)).toMatchObject({ receipt: { state: 'pending' }, notice: null });
  expect(phone.files.size).toBe(0);

  phone.goOnline();
  await phone.restart();
  await refresh();
  expect(await yard.readOrder(order)).toMatchObject({
    attention_reasons: ['photo_missing'],
    photos: [{ missing: 'discarded' }],
  });
  expect(agenda()).toMatchObject({
    today: [{ receipt: { state: 'incomplete', missing: 1 } }],
    done: [],
  });
});

test('a photo whose file is gone is not awaited by the office', async () => {
  const { phone, yard, orders, pass } = await begin();
  phone.goOffline();
  await doJob(phone.app, phone, orders[0]);
  phone.files.clear();
  phone.goOnline();
  await pass(2 * SECOND);
  expect((await yard.readOrder(orders[0])).photos).toMatchObject([{ missing: 'gone' }]);
});

test('a refusal and a stuck photo are both said', async () => {
  const { phone, yard, orders, pass } = await begin();
  const [order] = orders;
  await yard.editOrder(order, { status: 'cancelled', cancel_reason: 'Rain' });
  phone.link.weather = stopUploads;
  await doJob(phone.app, phone, order);
  await pass(2 * SECOND);
  const stuckPhotos = [{ failure: 'The photo is too large' }];
  expect(phone.app.job(order.id)).toMatchObject({ notice: { code: 'cancelled' }, stuckPhotos });
  await phone.app.actions.dismissNotice(order.id);
  expect(phone.app.job(order.id)).toMatchObject({ holdsWork: true, stuckPhotos });
});
