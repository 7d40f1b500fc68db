import { isoTime, messages, MINUTE, type CompletionRequest, type Order } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectInvalid, expectRefusal, MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const send = (job: Order, action: string, body: object) =>
  yard.driver.call('POST', `/orders/${job.id}/${action}`, body);
const complete = (job: Order, fields: Partial<CompletionRequest> = {}) =>
  send(job, 'complete', yard.company.completionOf(job, fields));
const start = (job: Order, action_id: string = randomUUID()) =>
  send(job, 'start', { action_id, at: MORNING });
const photos = (count: number) =>
  Array.from({ length: count }, () => ({ id: randomUUID(), taken_at: MORNING }));
const inventory = async () => (await yard.admin.get('/containers')).items;

describe('each type of order', () => {
  test.each([
    ['delivery', ['placed_number'], 'at_customer', 'at_customer'],
    ['exchange', ['placed_number', 'collected_number'], 'at_customer', 'in_yard'],
    ['pickup', ['collected_number'], 'in_yard', 'in_yard'],
    ['empty_return', ['collected_number'], 'in_yard', 'at_customer'],
  ] as const)(
    '%s needs %j, and moves its containers',
    async (type, needed, placedState, collectedState) => {
      const { company, driver } = yard;
      const job = await company.addJob(driver, { type });
      await company.addContainer('AB-12');
      await company.addContainer('CD-34', { current_site_id: job.site_id });
      expectInvalid(
        await complete(job, { placed_number: null, collected_number: null }),
        ...needed,
      );

      const { body } = await complete(job, { placed_number: ' ab-12', collected_number: 'cd-34' });
      expect(body.order).toMatchObject({
        status: 'completed',
        completed_at: MORNING,
        needs_attention: false,
      });
      expect(await inventory()).toMatchObject(
        [placedState, collectedState].map((state) => ({
          state,
          current_site_id: state === 'at_customer' ? job.site_id : null,
        })),
      );
    },
  );

  test('an exchange needs two different containers', async () => {
    const job = await yard.company.addJob(yard.driver, { type: 'exchange' });
    expectInvalid(
      await complete(job, { placed_number: 'a', collected_number: 'A' }),
      'collected_number',
    );
  });

  test('needs 1 to 10 photos', async () => {
    const job = await yard.company.addJob(yard.driver);
    expectRefusal(await complete(job, { photos: [] }), 'invalid', {
      message: messages.photoRequired,
    });
    expectRefusal(await complete(job, { photos: photos(11) }), 'invalid', {
      message: messages.tooManyPhotos,
    });
    expect((await complete(job, { photos: photos(10) })).status).toBe(200);
  });
});

describe('where the records disagree with the driver', () => {
  test('the container moves all the same, with a warning for the office', async () => {
    const { company, driver } = yard;
    await company.addContainer('AB-12', {
      current_site_id: (await company.addSite('Elsewhere')).id,
      type_id: company.types[1]!.id,
    });
    const job = await company.addJob(driver);
    await complete(job, { placed_number: 'AB-12' });
    expect(await inventory()).toMatchObject([{ current_site_id: job.site_id }]);
    expect(await company.readOrder(job)).toMatchObject({
      needs_attention: true,
      reports: [
        { warnings: [{ number: 'AB-12', warning: 'elsewhere' }, { warning: 'other_type' }] },
      ],
    });
  });

  test('an unknown number is added once, even by two drivers at once', async () => {
    const { company } = yard;
    const drivers = [yard.driver, await company.addDriver()];
    await Promise.all(
      drivers.map(async (driver) => {
        const job = await company.addJob(driver);
        await driver.post(
          `/orders/${job.id}/complete`,
          company.completionOf(job, { placed_number: 'new-1' }),
        );
      }),
    );
    expect(await inventory()).toMatchObject([
      { number: 'NEW-1', type_id: company.type.id, state: 'at_customer' },
    ]);
    const flagged: Order[] = (await yard.admin.get('/orders?attention=true')).items;
    expect(flagged.flatMap((order) => order.attention_reasons).sort()).toEqual([
      'already_here',
      'container_warning',
    ]);
  });
});

describe('starting', () => {
  test('succeeds on a started or completed job, and logs one step', async () => {
    const job = await yard.company.addJob(yard.driver);
    expect((await start(job)).body.order.status).toBe('in_progress');
    expect((await start(job)).body.order.version).toBe(job.version + 1);
    await complete(job);
    expect((await start(job)).body.order.status).toBe('completed');
    expect((await yard.company.readOrder(job)).events.map(({ to }) => to)).toEqual([
      'scheduled',
      'assigned',
      'in_progress',
      'completed',
    ]);
  });

  test('is logged by a completion whose start never arrived', async () => {
    const job = await yard.company.addJob(yard.driver);
    yard.server.clock.advance(10 * MINUTE);
    await complete(job, { started_at: MORNING });
    expect((await yard.company.readOrder(job)).events.slice(-2)).toMatchObject([
      { from: 'assigned', to: 'in_progress', at: MORNING, by_user: yard.driver.id },
      { from: 'in_progress', to: 'completed', at: isoTime(yard.server.now()) },
    ]);
  });
});

describe('a repeated action', () => {
  test('changes nothing, whether its reply was lost or it overlaps the first', async () => {
    const { company, driver, server } = yard;
    const job = await company.addJob(driver);
    const completion = company.completionOf(job);
    server.faults.dropReply({ match: /complete/, times: 1 });
    await expect(send(job, 'complete', completion)).rejects.toThrow();
    const second = await company.addJob(driver);
    const overlapping = company.completionOf(second);

    for (const [order, body] of [
      [job, completion],
      [second, overlapping],
    ] as const) {
      const replies = await Promise.all([1, 2, 3].map(() => send(order, 'complete', body)));
      for (const reply of replies)
        expect(reply.body).toMatchObject({
          action_id: body.action_id,
          order: { status: 'completed' },
        });
      const { events, reports, photos, placed_container_id } = await company.readOrder(order);
      expect([events.length, reports.length, photos.length]).toEqual([4, 1, 1]);
      expect(
        (await yard.admin.get(`/containers/${placed_container_id}/timeline`)).items,
      ).toHaveLength(1);
    }
  });

  test('still succeeds after a reopening, with none of the order and no second completion', async () => {
    const job = await yard.company.addJob(yard.driver);
    const completion = yard.company.completionOf(job);
    await send(job, 'complete', completion);
    await yard.company.editOrder(job, { status: 'scheduled' });
    expect(await send(job, 'complete', completion)).toMatchObject({
      status: 200,
      body: { order: null },
    });
    expect((await yard.company.readOrder(job)).status).toBe('scheduled');
  });

  test('gets its first refusal, with the current order, even once it would pass', async () => {
    const { company, driver } = yard;
    const job = await company.addJob(driver);
    await company.editOrder(job, { status: 'cancelled', cancel_reason: 'No' });
    expectRefusal(await start(job, 'once'), 'cancelled');
    await company.editOrder(job, { status: 'scheduled' });
    expectRefusal(await start(job, 'once'), 'cancelled', { order: null });
    await company.editOrder(job, { driver_id: driver.id });
    expectRefusal(await start(job, 'once'), 'cancelled', { order: { status: 'assigned' } });
  });

  test('is told from an id that is reused for another order or kind, or by another driver', async () => {
    const { company, driver } = yard;
    const [first, second] = [await company.addJob(driver), await company.addJob(driver)];
    await start(first, 'shared');
    expectInvalid(await start(second, 'shared'), 'action_id');
    expectInvalid(await complete(first, { action_id: 'shared' }), 'action_id');

    const colleague = await company.addDriver();
    const theirs = await company.addJob(colleague);
    const reply = await colleague.post(`/orders/${theirs.id}/start`, {
      action_id: 'shared',
      at: MORNING,
    });
    expect(reply.order).toMatchObject({ id: theirs.id, status: 'in_progress' });
  });
});

describe("a driver's version", () => {
  test('survives a new note, date, window, stop number and their own start', async () => {
    const job = await yard.company.addJob(yard.driver);
    await yard.company.editOrder(job, {
      notes: 'New',
      date: '2030-03-14',
      window_start: '09:00',
      sequence: 4,
    });
    await start(job);
    expect((await complete(job)).status).toBe(200);
  });

  test.each(['site', 'type', 'container type', 'reopening'])(
    'is stale after a change of work: %s',
    async (change) => {
      const { admin, company, driver } = yard;
      const job = await company.addJob(driver);
      const site = await admin.post('/sites', {
        customer_id: job.customer_id,
        address: 'Next door',
      });
      if (change === 'reopening')
        await company.editOrder(job, { status: 'cancelled', cancel_reason: 'No' });
      const edits: Record<string, object> = {
        site: { site_id: site.id },
        type: { type: 'pickup' },
        'container type': { container_type_id: company.types[1]!.id },
        reopening: { status: 'scheduled', driver_id: driver.id },
      };
      const { version } = await company.editOrder(job, edits[change]!);

      const refused = await complete(job);
      expectRefusal(refused, 'stale', { message: messages.staleOrder, order: { version } });
      expect(refused.body.order).not.toHaveProperty('price_note');
      expect((await complete(refused.body.order)).status).toBe(200);
    },
  );
});
