import { messages, type Order } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { uniqueJpeg } from './support/company';
import { expectInvalid, expectRefusal, MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const complete = (job: Order, fields = {}) =>
  yard.driver.call('POST', `/orders/${job.id}/complete`, yard.company.completionOf(job, fields));
const attempt = (job: Order, fields = {}) =>
  yard.driver.call('POST', `/orders/${job.id}/attempt`, {
    action_id: randomUUID(),
    at: MORNING,
    problem: 'Blocked',
    ...fields,
  });
const needingAttention = async () =>
  (await yard.admin.get('/orders?attention=true')).items.map(({ id }: Order) => id);
const cancellation = { status: 'cancelled', cancel_reason: 'Not needed' } as const;

describe('a refused completion', () => {
  test.each([
    ['cancelled', cancellation],
    ['stale', { type: 'pickup' }],
    ['reassigned', { driver_id: null }],
  ] as const)(
    '%s: changes nothing, but reaches the office with its photo',
    async (code, change) => {
      const { company, driver } = yard;
      const container = await company.addContainer('AB-12');
      const job = await company.addJob(driver);
      const changed = await company.editOrder(job, change);
      const completion = company.completionOf(job, { placed_number: 'AB-12', weight_note: '3 t' });
      const photoId = completion.photos[0]!.id;

      expectRefusal(await complete(job, completion), code);
      expectRefusal(await complete(job, completion), code);
      expect((await driver.upload(job.id, photoId, await uniqueJpeg())).status).toBe(200);
      expect(await company.readOrder(job)).toMatchObject({
        ...changed,
        needs_attention: true,
        attention_reasons: ['refused'],
        reports: [
          {
            refusal: code,
            placed_number: 'AB-12',
            weight_note: '3 t',
            photo_ids: [photoId],
            by_name: 'Dana Driver',
          },
        ],
        photos: [{ id: photoId, uploaded: true, container_id: null }],
      });
      expect(await yard.admin.get(`/containers/${container.id}`)).toEqual(container);
    },
  );

  test('is checked for access, then cancelled, then stale, then its fields', async () => {
    const { company, driver } = yard;
    const job = await company.addJob(driver);
    const empty = { placed_number: null, photos: [] };
    expectInvalid(await complete(job, empty), 'placed_number', 'photos');
    await company.editOrder(job, { type: 'exchange' });
    expectRefusal(await complete(job, empty), 'stale');
    await company.editOrder(job, cancellation);
    expectRefusal(await complete(job, empty), 'cancelled', { message: messages.orderCancelled });
    await company.editOrder(job, { status: 'scheduled' });
    await company.editOrder(job, cancellation);
    expect((await complete(job, empty)).body).toEqual({
      code: 'reassigned',
      message: messages.orderReassigned,
    });
  });

  test('of a completed job is kept beside the one that counts', async () => {
    const job = await yard.company.addJob(yard.driver);
    await complete(job, { placed_number: 'FIRST' });
    expectRefusal(await complete(job, { placed_number: 'SECOND' }), 'wrong_status', {
      order: { placed_number: 'FIRST' },
    });
    expect((await yard.company.readOrder(job)).reports).toMatchObject([
      { refusal: null },
      { refusal: 'wrong_status' },
    ]);
  });

  test('by a driver who never had the order leaves no trace', async () => {
    const job = await yard.company.addJob(await yard.company.addDriver());
    expectRefusal(await complete(job), 'forbidden');
    expectRefusal(await attempt(job), 'forbidden');
    expect(await yard.company.readOrder(job)).toMatchObject({ ...job, reports: [], photos: [] });
  });
});

test('a job that was taken away and given back is completed as it stands', async () => {
  const job = await yard.company.addJob(yard.driver);
  await yard.company.editOrder(job, { driver_id: null });
  await yard.company.editOrder(job, { driver_id: yard.driver.id });
  expect((await complete(job)).body.order.status).toBe('completed');
});

test('a completion that races a cancellation ends as exactly one of the two', async () => {
  const { admin, company, driver } = yard;
  for (let round = 0; round < 10; round++) {
    const job = await company.addJob(driver);
    const [done, cancelled] = await Promise.all([
      complete(job),
      admin.call('PATCH', `/orders/${job.id}`, { version: job.version, ...cancellation }),
    ]);
    expect([done.status, cancelled.status].sort()).toEqual([200, 409]);
    expect(await company.readOrder(job)).toMatchObject(
      done.status === 200
        ? { status: 'completed', reports: [{ refusal: null }] }
        : { status: 'cancelled', placed_number: null, reports: [{ refusal: 'cancelled' }] },
    );
  }
});

describe("a job that can't be done", () => {
  test('needs a reason, keeps its status, and waits for the office', async () => {
    const job = await yard.company.addJob(yard.driver);
    expectInvalid(await attempt(job, { problem: ' ' }), 'problem');
    expect((await attempt(job)).body.order).toMatchObject({
      status: 'assigned',
      failed_attempt: 'Blocked',
    });
    expect((await yard.company.readOrder(job)).reports).toMatchObject([
      { kind: 'attempt', refusal: null, needs_attention: true },
    ]);
  });

  test('stops being marked once it is moved, given away or completed', async () => {
    const { company, driver } = yard;
    const job = await company.addJob(driver);
    await attempt(job);
    expect((await company.editOrder(job, { notes: 'Ring first' })).failed_attempt).toBe('Blocked');
    expect((await company.editOrder(job, { date: '2030-03-13' })).failed_attempt).toBeNull();
    await attempt(job);
    expect((await company.editOrder(job, { driver_id: null })).failed_attempt).toBeNull();
    await company.editOrder(job, { driver_id: driver.id });
    await attempt(job);
    expect((await complete(job)).body.order.failed_attempt).toBeNull();
  });

  test('is refused, and kept, on a cancelled order', async () => {
    const job = await yard.company.addJob(yard.driver);
    await yard.company.editOrder(job, cancellation);
    expectRefusal(await attempt(job), 'cancelled');
    expect(await yard.company.readOrder(job)).toMatchObject({
      failed_attempt: null,
      reports: [{ refusal: 'cancelled' }],
    });
  });
});

describe('needs attention', () => {
  test('until every flagged report is handled, which is no edit of the order', async () => {
    const { admin, company, driver } = yard;
    await company.addContainer('AB-12');
    const job = await company.addJob(driver);
    await attempt(job);
    await complete(job, { placed_number: 'AB-12', problem: 'Cracked kerb' });
    const { reports, version } = await company.readOrder(job);
    const mark = (index: number, handled: boolean) =>
      admin.patch(`/reports/${reports[index]!.id}`, { handled });

    expect(await mark(0, true)).toMatchObject({ needs_attention: false, handled_at: MORNING });
    expect(await needingAttention()).toEqual([job.id]);
    await mark(1, true);
    expect(await needingAttention()).toEqual([]);
    await mark(1, false);
    expect(await company.readOrder(job)).toMatchObject({ needs_attention: true, version });
  });

  test('for an incomplete form, only until its driver puts it right', async () => {
    await yard.company.addContainer('AB-12');
    const job = await yard.company.addJob(yard.driver);
    await complete(job, { placed_number: null });
    expect(await needingAttention()).toEqual([job.id]);
    await complete(job, { placed_number: 'AB-12' });
    expect(await needingAttention()).toEqual([]);
    expect((await yard.company.readOrder(job)).reports).toMatchObject([
      { refusal: 'invalid' },
      { refusal: null },
    ]);
  });
});
