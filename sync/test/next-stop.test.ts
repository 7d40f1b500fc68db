import { addDays, DAY, MINUTE } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { nextStop } from '../src';
import { doJob, workingDay } from './support/working-day';

const begin = workingDay();

const nextOf = ({ agenda, yard }) => nextStop(agenda(), yard.today(), yard.timeZone)?.job.number;

test('a job started out of turn is the next stop until the driver does another', async () => {
  const day = await begin({ jobs: 3 });
  const { phone, orders, pass } = day;
  await phone.app.actions.start(orders[2].id);
  expect(nextOf(day)).toBe(3);

  await pass(MINUTE);
  await doJob(phone.app, phone, orders[0]);
  expect(nextOf(day)).toBe(2);
});

test('a job that was put off after its start waits for its turn on the new day', async () => {
  const day = await begin();
  const { phone, yard, driver, orders, refresh } = day;
  const date = addDays(yard.today(), 1);
  const first = await yard.addOrder({ driver_id: driver.id, date });
  await phone.app.actions.start(orders[0].id);
  await refresh();
  await yard.editOrder(orders[0], { date });
  day.timeline.sleep(DAY);
  await refresh();

  expect(phone.app.job(orders[0].id).job).toMatchObject({ status: 'in_progress', sequence: 2 });
  expect(nextOf(day)).toBe(first.number);
});
