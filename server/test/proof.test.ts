import { DAY, isoTime, MINUTE, type NewOrder, type Site } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { jsonCall } from './support/client';
import { uniqueJpeg } from './support/company';
import { expectRefusal, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const open = (url: string) => yard.server.send(jsonCall('GET', url));
const linkOf = async (order: { id: string }) => (await yard.company.readOrder(order)).proof_url!;
const pageOf = async (order: { id: string }) => (await open(await linkOf(order))).bytes.toString();
const textOf = async (order: { id: string }) =>
  (await pageOf(order)).replace(/<(style|script)>.*?<\/\1>|<.*?>/gs, ' ').replace(/\s+/g, ' ');

async function complete(order: Partial<NewOrder> & { site?: Site } = {}, report = {}) {
  const { company, driver } = yard;
  const job = await company.addJob(driver, order);
  const completion = company.completionOf(job, report);
  await driver.post(`/orders/${job.id}/complete`, completion);
  return { ...job, photoId: completion.photos[0]!.id };
}

test('the proof of a collection shows the work, its photos and the delivery, but no price', async () => {
  const site = await yard.company.addSite('Dummy Decks', '4 Mill Lane');
  const delivery = await complete({ site }, { placed_number: 'AB-1' });
  await yard.driver.upload(delivery.id, delivery.photoId, await uniqueJpeg());
  const started_at = isoTime(yard.server.now() + DAY);
  const pickup = await yard.company.addJob(yard.driver, {
    site,
    type: 'pickup',
    price_note: 'Secret',
  });
  yard.server.clock.advance(DAY + 20 * MINUTE);
  const report = { collected_number: 'AB-1', weight_note: '2 t', started_at };
  const completion = yard.company.completionOf(pickup, report);
  await yard.driver.post(`/orders/${pickup.id}/complete`, completion);
  expect(await textOf(pickup)).toContain('Photo not received 13 Mar 2030, 08:20');
  await yard.driver.upload(pickup.id, completion.photos[0]!.id, await uniqueJpeg());
  await yard.admin.patch(`/sites/${site.id}`, { address: 'Renamed Road' });

  const text = await textOf(pickup);
  for (const words of [
    'Example Skips Proof of work, order 2',
    'Customer Dummy Decks Address 4 Mill Lane Work Pickup',
    'Started 13 Mar 2030, 08:00 Completed 13 Mar 2030, 08:20 Driver Dana Driver Collected AB-1 Weight 2 t',
    'Delivery of AB-1 Order 1 Delivered 12 Mar 2030, 08:00',
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toMatch(/Secret|office/);
  const images = [...(await pageOf(pickup)).matchAll(/<img src="(.*?)"/g)];
  expect(images).toHaveLength(1);
  expect((await open(images[0]![1]!.replace('&#38;', '&'))).status).toBe(200);
});

test("a container that was delivered to somebody else brings none of that customer's data", async () => {
  await complete({ site: await yard.company.addSite('Other Firm') }, { placed_number: 'AB-1' });
  yard.server.clock.advance(DAY);
  const pickup = await complete({ type: 'pickup' }, { collected_number: 'AB-1' });
  expect(await textOf(pickup)).not.toMatch(/Other Firm|Deliver/);
});

test('it says that the office entered and corrected the record, but not why', async () => {
  const job = await yard.company.addJob(yard.driver);
  const record = async (fields: object) => {
    const { version } = await yard.company.readOrder(job);
    await yard.admin.post(`/orders/${job.id}/record`, {
      ...fields,
      version,
      action_id: randomUUID(),
    });
  };
  const { at, photos } = yard.company.completionOf(job);
  await record({ at, photos, placed_number: 'AB-1', reason: 'Private' });
  await record({ weight_note: '3 t', reason: 'Private' });
  const text = await textOf(job);
  expect(text).toContain('The office entered this record. The office corrected the weight.');
  expect(text).not.toContain('Private');
});

test("users' text stays text", async () => {
  const site = await yard.company.addSite('<b>Bold</b> & Sons');
  expect(await pageOf(await complete({ site }))).toContain(
    '&#60;b&#62;Bold&#60;/b&#62; &#38; Sons',
  );
});

test('only the office gets the link, which opens one completed order for a while', async () => {
  const [first, second] = [await complete(), await complete()];
  expect(await yard.driver.get(`/orders/${first.id}`)).not.toHaveProperty('proof_url');
  const link = await linkOf(first);
  expectRefusal(await open(link.replace(first.id, second.id)), 'forbidden');

  await yard.company.editOrder(first, { status: 'scheduled' });
  expect(await linkOf(first)).toBeUndefined();
  expectRefusal(await open(link), 'not_found');
  yard.server.clock.advance(DAY);
  expectRefusal(await open(link), 'expired');
});
