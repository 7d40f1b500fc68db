import { describeFlag, limits, type Order } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { flagOverduePhotos } from '../src/features/reports/report-photos';
import { uniqueJpeg } from './support/company';
import { hour, recordKeeping, USUAL } from './support/record';
import { expectRefusal, yardForEachTest } from './support/yard';

const yard = yardForEachTest();
const { at, attempt, complete, lastReport, nextDoor, photo, places, read, record, send, timeline } =
  recordKeeping(yard);

async function newJob() {
  const { id } = await yard.company.addContainer('AB-12');
  return { job: await yard.company.addJob(yard.driver), url: `/containers/${id}` };
}
const deliver = (job: Order, fields = {}) => complete(job, { placed_number: 'AB-12', ...fields });
const reasonsOf = async (job: Order) => (await read(job)).attention_reasons;

describe('an attempt', () => {
  test.each([
    ['with its version', {}],
    ['from an older phone', { version: undefined, site_id: undefined, type: undefined }],
  ])('%s does not mark a job that was moved to tomorrow', async (_, fields) => {
    const { job } = await newJob();
    await yard.company.editOrder(job, { date: '2030-03-13' });
    expect((await attempt(job, fields)).body).toMatchObject({
      order: { failed_attempt: null },
      flags: [{ reason: 'plan_changed' }],
    });
    expect(await reasonsOf(job)).toEqual(['not_done', 'plan_changed']);
  });

  test.each([{}, { version: undefined, site_id: undefined }])(
    'marks the job after an edit of the address, and not after a change of site',
    async (fields) => {
      const { job } = await newJob();
      await yard.admin.patch(`/sites/${job.site_id}`, { address: `${USUAL} EX1` });
      expect((await attempt(job, fields)).body).toMatchObject({
        order: { failed_attempt: 'Blocked' },
        flags: [{ reason: 'address_changed' }],
      });
      const seen = await read(job);
      await yard.company.editOrder(job, { site_id: (await nextDoor(job)).id });
      expect((await attempt(seen, fields)).body.order.failed_attempt).toBeNull();
    },
  );

  test('stops marking the job when the driver starts it again', async () => {
    const { job } = await newJob();
    at(1);
    await attempt(job);
    expect((await send(job, 'start', { at: hour(0) })).body.order.failed_attempt).toBe('Blocked');
    expect((await send(job, 'start', { at: hour(1) })).body.order.failed_attempt).toBeNull();
  });
});

describe('a completion is applied and flagged', () => {
  test('on an order that was put off meanwhile, and the driver is told, in a repeat too', async () => {
    const { job } = await newJob();
    await yard.company.editOrder(job, { date: '2030-03-26' });
    const flags = [{ reason: 'day_changed', from: '2030-03-12', to: '2030-03-26' }];
    for (let tries = 0; tries < 2; tries++) {
      expect((await deliver(job, { action_id: 'once' })).body).toMatchObject({
        flags,
        order: { status: 'completed' },
      });
    }
    expect(await reasonsOf(job)).toEqual(['day_changed']);
    expect(await yard.admin.get('/attention')).toEqual({ count: 1 });
  });

  test('but not if the driver knew the new day and address', async () => {
    const { job } = await newJob();
    await yard.company.editOrder(job, { date: '2030-03-26' });
    await yard.admin.patch(`/sites/${job.site_id}`, { address: 'Corrected' });
    expect((await deliver(await read(job))).body).toMatchObject({
      flags: [],
      order: { needs_attention: false },
    });
  });

  test('at an address that has changed, and the verdict outlasts later edits', async () => {
    const { job } = await newJob();
    await yard.admin.patch(`/sites/${job.site_id}`, { address: 'Corrected' });
    const flags = [{ reason: 'address_changed', from: USUAL, to: 'Corrected' }];
    expect((await deliver(job)).body.flags).toEqual(flags);
    await yard.admin.patch(`/sites/${job.site_id}`, { address: USUAL });
    expect((await lastReport(job)).flags).toEqual(flags);
  });

  test('with a photo of a report from another site', async () => {
    const { job } = await newJob();
    const moved = await yard.company.editOrder(job, { site_id: (await nextDoor(job)).id });
    const photos = [photo()];
    expectRefusal(await deliver(job, { photos }), 'stale');
    await deliver(moved, { photos });
    expect((await lastReport(job)).flags).toEqual([{ reason: 'photo_reused', from: USUAL }]);
  });

  test('when a later edit by staff outranks it, naming both places to the office alone', async () => {
    const { job, url } = await newJob();
    at(2);
    await yard.admin.patch(url, {
      current_site_id: (await yard.company.addSite('Rival', '9 Secret Way')).id,
    });
    expect((await deliver(job, { at: hour(1) })).body.flags).toEqual([]);
    expect(await places()).toEqual({ 'AB-12': '9 Secret Way' });
    expect((await lastReport(job)).flags.map(describeFlag)).toEqual([
      `AB-12: this job left it at ${USUAL}, but the office later recorded it at 9 Secret Way.`,
    ]);
    expect(JSON.stringify(await yard.driver.get(`/orders/${job.id}`))).not.toContain('Secret');
  });

  test('but not when that edit agrees with it', async () => {
    const { job, url } = await newJob();
    at(2);
    await yard.admin.patch(url, { current_site_id: job.site_id });
    await deliver(job, { at: hour(1) });
    expect(await reasonsOf(job)).toEqual([]);
    expect((await yard.admin.get(url)).on_site_since).toBe(hour(1));
  });

  test('when the container stands there already, in no field that an older phone reads', async () => {
    const { job, url } = await newJob();
    await yard.admin.patch(url, { current_site_id: job.site_id });
    await deliver(job);
    expect(await lastReport(job)).toMatchObject({
      flags: [{ reason: 'already_here', number: 'AB-12' }],
      warnings: [],
    });
  });
});

describe('a photo', () => {
  test.each([
    ['2015-04-10T18:12:23.000Z', ['old_photo']],
    [hour(-23), []],
    [null, []],
  ])('from the gallery says so, and that it was taken at %s', async (file_taken_at, reasons) => {
    const { job } = await newJob();
    const picked = { source: 'gallery', file_taken_at };
    await deliver(job, { photos: [photo(picked)] });
    expect(await read(job)).toMatchObject({ photos: [picked], attention_reasons: reasons });
  });

  test('that is discarded is no longer on its way, and is flagged once', async () => {
    const { job } = await newJob();
    const [stuck, sent] = [photo(), photo()];
    await deliver(job, { photos: [stuck, sent] });
    await yard.driver.upload(job.id, sent.id, await uniqueJpeg());
    for (const { id } of [stuck, sent]) await send(job, 'discard-photo', { photo_id: id });
    expect(await read(job)).toMatchObject({
      photos: [{ missing: 'discarded' }, { missing: null }],
      attention_reasons: ['photo_missing'],
    });

    await yard.admin.patch(`/reports/${(await lastReport(job)).id}`, { handled: true });
    expect((await send(job, 'discard-photo', { photo_id: stuck.id })).status).toBe(200);
    expect(await reasonsOf(job)).toEqual([]);
  });

  test('that is missing for a day is flagged, and may still come', async () => {
    const { job } = await newJob();
    const late = photo();
    await deliver(job, { photos: [late] });
    for (const [hours, missing, attention_reasons] of [
      [23, null, []],
      [24, 'overdue', ['photo_missing']],
    ] as const) {
      at(hours);
      await flagOverduePhotos(yard.server.services);
      expect(await read(job)).toMatchObject({ photos: [{ missing }], attention_reasons });
    }
    expect((await yard.driver.upload(job.id, late.id, await uniqueJpeg())).body).toMatchObject({
      uploaded: true,
      missing: null,
    });
    expect(await read(job)).toMatchObject({ needs_attention: false, reports: [{ flags: [] }] });
  });

  test('that comes late leaves the flag up for one that is still missing', async () => {
    const { job } = await newJob();
    const late = photo();
    await deliver(job, { photos: [late, photo()] });
    at(24);
    await flagOverduePhotos(yard.server.services);
    await yard.driver.upload(job.id, late.id, await uniqueJpeg());
    expect(await reasonsOf(job)).toEqual(['photo_missing']);
  });

  test("of the office shows in the timeline and can be removed, unlike a driver's", async () => {
    const { job } = await newJob();
    const [evidence, id] = [photo(), randomUUID()];
    await deliver(job, { photos: [evidence] });
    const { url } = (await yard.admin.upload(job.id, id, await uniqueJpeg())).body;
    expect((await timeline('AB-12'))[0]!.photos).toMatchObject([{ id: evidence.id }, { id }]);

    expectRefusal(await yard.admin.call('DELETE', `/photos/${evidence.id}`), 'forbidden');
    await yard.admin.delete(`/photos/${id}`);
    expect((await read(job)).photos).toMatchObject([{ id: evidence.id }]);
    expectRefusal(await yard.admin.call('GET', url), 'not_found');
  });

  test('that is the only proof of an office entry stays until there is another', async () => {
    const { job } = await newJob();
    const wrong = photo();
    await record(job, { at: hour(0), placed_number: 'AB-12', photos: [wrong] });
    expectRefusal(await yard.admin.call('DELETE', `/photos/${wrong.id}`), 'invalid');
    await record(job, { reason: 'The right ticket', photos: [photo()] });
    await yard.admin.delete(`/photos/${wrong.id}`);
    expect((await read(job)).photo_count).toBe(1);
  });
});

test("refused reports can't declare photos without end, and are kept all the same", async () => {
  const { job } = await newJob();
  await yard.company.editOrder(job, { driver_id: null });
  for (let sent = 0; sent <= limits.photosPerOrder; sent += 10) {
    await deliver(job, { photos: Array.from({ length: 10 }, () => photo()) });
  }
  const { photos, reports } = await read(job);
  expect(photos).toHaveLength(limits.photosPerOrder);
  expect(reports.at(-1)).toMatchObject({ placed_number: 'AB-12', photo_ids: [] });
});
