import { expect, test } from 'vitest';
import { cancellation, recordKeeping } from './support/record';
import { yardForEachTest } from './support/yard';

const yard = yardForEachTest();
const { accept, at, complete, container, correct, lastReport, places } = recordKeeping(yard);

/** A delivery is reported while the server's clock is hours ahead. The clock is then put right. */
async function deliveredInTheFuture(placed_number: string, change = {}) {
  await yard.company.addContainer('AB-12');
  const job = await yard.company.addJob(yard.driver);
  await yard.company.editOrder(job, change);
  at(5);
  await complete(job, { placed_number });
  at(1);
  return job;
}

async function collect() {
  const pickup = await yard.company.addJob(yard.driver, { type: 'pickup' });
  await complete(pickup, { collected_number: 'AB-12' });
}

const sendToWorkshop = async () =>
  yard.admin.patch(`/containers/${(await container('AB-12')).id}`, { state: 'maintenance' });

test.each([
  ['in_yard', collect],
  ['maintenance', sendToWorkshop],
])('correcting its number does not undo a later move to %s', async (place, moveOn) => {
  const job = await deliveredInTheFuture('A8-12');
  await moveOn();
  at(2);
  await correct(job, { placed_number: 'AB-12' });
  expect(await places()).toEqual({ 'AB-12': place });
});

test('accepting it does not undo later work, and flags its time', async () => {
  const job = await deliveredInTheFuture('AB-12', cancellation);
  await collect();
  at(2);
  await accept(job);
  expect(await places()).toEqual({ 'AB-12': 'in_yard' });
  expect(await lastReport(job)).toMatchObject({ time_adjusted: true, needs_attention: true });
});
