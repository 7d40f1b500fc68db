import { ERROR_HEADER, HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { ChangeFeed } from '../src';
import { fates } from './support/link';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();

test('a message of an unknown kind is skipped, and the others arrive', async () => {
  const { phone, timeline, pass } = await begin();
  const known = { kind: 'job_assigned', order_id: 'known', order_number: 2 };
  const messages = [{ kind: 'job_weighed', order_id: 'other', order_number: 1 }, known];
  const answers = [fates.json(200, { revision: 7, messages })];
  phone.link.weather = ({ kind }) =>
    kind === 'changes' ? (answers.pop() ?? fates.swallowed) : fates.normal;
  const heard = [];
  const feed = new ChangeFeed(phone.app.account.connection.value, timeline, (batch) =>
    heard.push(batch),
  );
  feed.start();
  await pass(SECOND);
  feed.stop();
  expect(heard).toEqual([[known]]);
});

test('a job, a container or an own status of an unknown kind holds up nothing else', async () => {
  const { phone, yard, driver, orders, timeline, pass } = await begin({ jobs: 2 });
  const added = await yard.addOrder({ driver_id: driver.id });
  const later = fates.reworded(({ jobs, stock, user, ...reply }) => ({
    ...reply,
    user: user && { ...user, status: 'on_leave' },
    jobs: jobs?.map((job) => (job.id === orders[0].id ? { ...job, type: 'relocation' } : job)),
    stock: stock && [...stock, { ...stock[0], state: 'sold', numbers: ['ZZ-1'] }],
  }));
  phone.link.weather = () => later;
  // The token expires, so its renewal has to be read too.
  await pass(2 * HOUR);
  expect(await timeline.settle(phone.app.sync.refresh())).toBe(true);
  const toDo = phone.app.view.jobs.filter((view) => view.toDo);
  expect(toDo.map(({ job }) => job.id).sort()).toEqual([orders[1].id, added.id].sort());
  expect(phone.app.view.stock.groups.flatMap(({ numbers }) => numbers)).toEqual(['AB-1', 'AB-2']);
});

const LOCKED = { code: 'month_locked', message: 'This month has been billed' };

test('a refusal with an unknown code keeps the work, sends its photos and shows its message', async () => {
  const { phone, orders, pass } = await begin();
  const refusal = fates.json(409, LOCKED, { [ERROR_HEADER]: LOCKED.code });
  phone.link.weather = ({ kind }) => (kind === 'complete' ? refusal : fates.normal);
  await doJob(phone.app, phone, orders[0]);
  await pass(10 * MINUTE);

  expect(phone.link.requests('complete')).toHaveLength(1);
  expect(phone.link.requests('photos')).toMatchObject([{ reply: { uploaded: true } }]);
  expect(phone.app.job(orders[0].id)).toMatchObject({
    notice: { reason: LOCKED.message },
    form: { placed_number: 'AB-1' },
  });
});

test("the same error from a proxy is no refusal, and our server's errors are marked", async () => {
  const { phone, yard, orders, pass } = await begin();
  phone.link.weather = ({ kind }) => (kind === 'complete' ? fates.json(409, LOCKED) : fates.normal);
  await doJob(phone.app, phone, orders[0]);
  await pass(MINUTE);
  expect(phone.app.job(orders[0].id)).toMatchObject({
    receipt: { state: 'pending' },
    notice: null,
  });

  await yard.editOrder(orders[0], { status: 'cancelled', cancel_reason: 'Rain' });
  const renamed = fates.reworded((reply) => ({ ...reply, code: 'called_off' }));
  phone.link.weather = ({ kind }) => (kind === 'complete' ? renamed : fates.normal);
  await pass(MINUTE);
  expect(phone.app.job(orders[0].id).notice.reason).toBe('This order was cancelled by the office');
});
