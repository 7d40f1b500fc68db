import { expect, test } from 'vitest';
import { hour, recordKeeping } from './support/record';
import { expectRefusal, yardForEachTest } from './support/yard';

const yard = yardForEachTest();
const { accept, at, complete, read } = recordKeeping(yard);

test('a refused form that the office has accepted does not stand again when it is resent', async () => {
  const { company, driver } = yard;
  const job = await company.addJob(driver);
  await company.editOrder(job, { driver_id: (await company.addDriver('Otto Other')).id });
  at(1);
  expectRefusal(await complete(job), 'reassigned');
  at(2);
  await accept(job, { as_well: true });
  await company.editOrder(job, { driver_id: driver.id });

  expectRefusal(await complete(job, { at: hour(1) }), 'wrong_status');
  expect((await read(job)).status).toBe('assigned');
  expect((await complete(job, { at: hour(2) })).body.order.status).toBe('completed');
});
