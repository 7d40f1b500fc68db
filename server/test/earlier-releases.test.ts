import { companyDay, type OrderDetail } from '@dispatch/domain';
import { cp, readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { Client, jsonCall, succeeded } from './support/client';
import { PASSWORD } from './support/company';
import { scratchFolder, serveForTest } from './support/scratch-install';

// Each folder was last written at the migration that it is named for. Never change one: add another.
const fixtures = fileURLToPath(new URL('fixtures/', import.meta.url));

async function open(name: string) {
  const DATA_DIR = await scratchFolder();
  await cp(fixtures + name, DATA_DIR, { recursive: true });
  const server = await serveForTest({ DATA_DIR });
  const signIn = async (email: string) =>
    new Client(
      server,
      succeeded(await server.send(jsonCall('POST', '/auth/login', { email, password: PASSWORD }))),
    );
  return { admin: await signIn('admin@example.com'), driver: await signIn('driver@example.com') };
}

test('a folder from 0.2.0 keeps its additions, corrections and first entries', async () => {
  const { admin } = await open('data-migration-6');
  const [order] = (await admin.get('/orders?status=completed')).items;
  expect((await admin.get(`/orders/${order.id}`)).reports).toMatchObject([
    { origin: 'driver', state: 'superseded' },
    { origin: 'addition', state: 'superseded', weight_note: '24 t' },
    { origin: 'correction', state: 'standing', weight_note: '2.4 t', reason: 'The ticket says so' },
  ]);
  const [{ on_site_since }] = (await admin.get('/containers?q=old7')).items;
  expect(companyDay(Date.parse(on_site_since), admin.session.company.time_zone)).toBe('2026-11-02');
});

test.each(await readdir(fixtures))(
  '%s opens, with its people, records and photos',
  async (name) => {
    const { admin, driver } = await open(name);
    const { items } = await admin.get('/orders?q=muller');
    expect(items).toMatchObject([
      { number: 3, status: 'assigned' },
      { number: 1, status: 'completed', placed_number: 'AB-12' },
      { number: 2, status: 'cancelled', needs_attention: true },
    ]);
    const { id, photos, placed_container_id } = await admin.get<OrderDetail>(
      `/orders/${items[1].id}`,
    );
    expect(photos).toMatchObject([{ uploaded: true }, { uploaded: false }]);
    const { bytes } = await admin.call('GET', photos[0]!.url!);
    expect((await sharp(bytes).metadata()).width).toBe(64);
    expect((await admin.get(`/containers/${placed_container_id}/timeline`)).items).toMatchObject([
      { order_number: 1 },
    ]);

    // A phone that was in the middle of a sync carries on where it was.
    await driver.post(`/orders/${id}/complete`, {
      action_id: 'first-completion',
      version: 1,
      at: photos[0]!.taken_at,
    });
    expect((await driver.upload(id, photos[1]!.id, bytes)).body.uploaded).toBe(true);
    expect((await admin.post('/orders', {})).number).toBe(5);
  },
);
