import { DAY, type JobMessage } from '@dispatch/domain';
import { describe, expect, test, vi } from 'vitest';
import { tidyDatabase } from '../src/db/housekeeping';
import type { Client } from './support/client';
import { newCompany } from './support/company';
import { expectRefusal, MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest({ listen: true });

const revisionOf = async (client: Client): Promise<number> =>
  (await client.get('/changes')).revision;
const heardBy = async (client: Client) =>
  (await client.get('/changes?after=0')).messages.map(({ kind }: JobMessage) => kind);

/** Resolves once the server is holding the request that `ask` makes. */
async function held<Answer>(ask: () => Promise<Answer>) {
  const wait = vi.spyOn(yard.server.services.changeFeed, 'wait');
  const answer = ask();
  await vi.waitUntil(() => wait.mock.calls.length > 0, 30_000);
  const released = wait.mock.results[0]!.value;
  wait.mockRestore();
  return { answer, released };
}

describe('a driver hears', () => {
  test('of each thing that the office does to their job', async () => {
    const { admin, company, driver } = yard;
    const colleague = await company.addDriver();
    const job = await company.addJob(driver);
    await company.editOrder(job, { notes: 'New' });
    await admin.patch(`/sites/${job.site_id}`, { access_notes: 'Gate code 1' });
    await admin.patch(`/customers/${job.customer_id}`, { phone: '1' });
    await company.editOrder(job, { driver_id: colleague.id });
    await company.editOrder(job, { status: 'cancelled', cancel_reason: 'No' });
    await company.editOrder(job, { status: 'scheduled', driver_id: colleague.id });

    expect(await heardBy(driver)).toEqual([
      'job_assigned',
      ...Array(3).fill('job_changed'),
      'job_removed',
    ]);
    expect(await heardBy(colleague)).toEqual(['job_assigned', 'job_cancelled', 'job_assigned']);
  });

  test("nothing of their own work, of refused edits or of other people's jobs", async () => {
    const { admin, company, driver } = yard;
    const job = await company.addJob(driver);
    const before = await revisionOf(driver);
    await admin.call('PATCH', `/orders/${job.id}`, { version: job.version, date: '2001-01-01' });
    await driver.post(`/orders/${job.id}/start`, { action_id: 'a', at: MORNING });
    await driver.post(`/orders/${job.id}/complete`, company.completionOf(job));
    await admin.patch(`/sites/${job.site_id}`, { address: 'Renamed' });
    await company.addJob(await company.addDriver());
    expect(await revisionOf(driver)).toBe(before);
  });

  test('nothing of a price note, and a new stop number only makes the phone read again', async () => {
    const { company, driver } = yard;
    const job = await company.addJob(driver);
    const before = await revisionOf(driver);
    await company.editOrder(job, { price_note: 'Cash' });
    expect(await revisionOf(driver)).toBe(before);

    await company.editOrder(job, { sequence: 5 });
    expect(await revisionOf(driver)).toBeGreaterThan(before);
    expect(await heardBy(driver)).toEqual(['job_assigned']);
  });

  test('by waiting, through writes that do not concern them', async () => {
    const { answer } = await held(() => yard.driver.get('/changes?after=0'));
    await yard.company.addOrder();
    const job = await yard.company.addJob(yard.driver);
    expect((await answer).messages).toEqual([
      { kind: 'job_assigned', order_id: job.id, order_number: 2 },
    ]);
  });

  test('no messages from more than 30 days ago', async () => {
    await yard.company.addJob(yard.driver);
    yard.server.clock.advance(31 * DAY);
    await yard.company.editOrder(await yard.company.addJob(yard.driver), { notes: 'New' });
    await tidyDatabase(yard.server.db, yard.server.now());
    expect(await heardBy(yard.driver)).toEqual(['job_assigned', 'job_changed']);
  });
});

describe('the office', () => {
  test("is woken by a driver's work, and not by another company's", async () => {
    const { admin, company, driver } = yard;
    const job = await company.addJob(driver);
    const before = await revisionOf(admin);
    const { answer } = await held(() => admin.get(`/changes?after=${before}`));
    await (await newCompany(yard.server)).addOrder();
    await driver.post(`/orders/${job.id}/complete`, company.completionOf(job));
    expect(await answer).toEqual({ revision: before + 1, messages: [] });
  });

  test('is answered at once when it is ahead, as it is after a restore', async () => {
    const { revision } = await yard.admin.get(`/changes?after=${Number.MAX_SAFE_INTEGER}`);
    expect(revision).toBe(await revisionOf(yard.admin));
  });
});

test('a wait ends when its caller hangs up', async () => {
  const hangUp = new AbortController();
  const headers = { authorization: `Bearer ${yard.driver.session.access_token}` };
  const { answer, released } = await held(() =>
    fetch(`${yard.server.url}/changes?after=0`, { headers, signal: hangUp.signal }).catch(
      () => 'hung up',
    ),
  );
  const ended = vi.fn();
  released.then(ended);
  hangUp.abort();
  expect(await answer).toBe('hung up');
  await vi.waitUntil(() => ended.mock.calls.length > 0, 15_000);
});

test('a device is registered once, and passes to whoever signs in on it', async () => {
  const { company, driver } = yard;
  const device = { platform: 'web', token: 'shared-phone' };
  const first = await driver.post('/device-tokens', device);
  expect(await driver.post('/device-tokens', device)).toEqual(first);
  const colleague = await company.addDriver();
  expect(await colleague.post('/device-tokens', device)).toEqual({
    ...first,
    user_id: colleague.id,
  });
  expectRefusal(await driver.call('DELETE', `/device-tokens/${first.id}`), 'not_found');
  await colleague.delete(`/device-tokens/${first.id}`);
});
