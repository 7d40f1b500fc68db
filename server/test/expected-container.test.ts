import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { recordKeeping } from './support/record';
import { expectInvalid, yardForEachTest } from './support/yard';

const yard = yardForEachTest();
const { nextDoor, read } = recordKeeping(yard);

async function pickup() {
  const { id } = await yard.company.addContainer('AB-12');
  return yard.company.addJob(yard.driver, { type: 'pickup', expected_container_id: id });
}

test("the driver is told which container to expect, which must be one of the company's", async () => {
  const job = await pickup();
  expect((await yard.driver.get(`/orders/${job.id}`)).expected_number).toBe('AB-12');
  const edit = { version: job.version, expected_container_id: randomUUID() };
  expectInvalid(await yard.admin.call('PATCH', `/orders/${job.id}`, edit), 'expected_container_id');
});

test.each(['a delivery', 'another site', 'a deleted container'])(
  'none is expected after %s',
  async (change) => {
    const job = await pickup();
    if (change === 'a delivery') await yard.company.editOrder(job, { type: 'delivery' });
    else if (change === 'another site')
      await yard.company.editOrder(job, { site_id: (await nextDoor(job)).id });
    else await yard.admin.delete(`/containers/${job.expected_container_id}`);
    expect(await read(job)).toMatchObject({ expected_container_id: null, expected_number: null });
  },
);

test('a draft is not scheduled for a customer who has been archived since', async () => {
  const draft = await yard.company.addOrder({ status: 'draft' });
  await yard.admin.patch(`/customers/${draft.customer_id}`, { archived: true });
  const edit = { version: draft.version, status: 'scheduled' };
  expectInvalid(await yard.admin.call('PATCH', `/orders/${draft.id}`, edit), 'customer_id');
});
