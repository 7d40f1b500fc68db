import type { Container, Order, OrderDetail } from '@dispatch/domain';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { expect, test } from 'vitest';
import { dataPaths } from '../../src/commands/install';
import { postgresTypes, sqliteTypes } from '../../src/db/migrations/column-types';
import { Client, jsonCall, succeeded } from '../support/client';
import { PASSWORD } from '../support/company';
import { createFirstRelease } from '../support/first-release';
import { scratchInstall, serveForTest } from '../support/scratch-install';
import { expectInvalid } from '../support/yard';
// What a server of 0.1.0 stored for one morning's work. Never change it.
import rows from './rows-0.1.0.json';

/** The present server, on SQLite or PostgreSQL, started on those rows. */
async function upgraded() {
  const install = await scratchInstall();
  const { DATA_DIR, DATABASE_URL: connectionString } = install;
  const dialect = connectionString
    ? new PostgresDialect({ pool: new pg.Pool({ connectionString }) })
    : new SqliteDialect({ database: new Sqlite(dataPaths(DATA_DIR).database) });
  const db = new Kysely<any>({ dialect });
  await createFirstRelease(db, connectionString ? postgresTypes : sqliteTypes);
  for (const [table, values] of Object.entries(rows)) {
    await db.insertInto(table).values(values).execute();
  }
  await db.destroy();

  const server = await serveForTest(install);
  const login = jsonCall('POST', '/auth/login', { email: 'admin@example.com', password: PASSWORD });
  const admin = new Client(server, succeeded(await server.send(login)));
  const url = (number: number) => `/orders/${rows.orders[number - 1]!.id}`;
  const read = (number: number) => admin.get<OrderDetail>(url(number));
  return {
    admin,
    read,
    record: async (number: number, fields: object) =>
      admin.call('POST', `${url(number)}/record`, {
        action_id: `record-${number}`,
        version: (await read(number)).version,
        ...fields,
      }),
    containers: async (): Promise<Record<string, Container>> =>
      Object.fromEntries(
        (await admin.get('/containers')).items.map((each: Container) => [each.number, each]),
      ),
  };
}

const atMill = { site_address: '1 Mill Lane', customer_name: 'Example Builders' };

test('old reports take their facts from what is stored, and keep them', async () => {
  const { admin, read, containers } = await upgraded();
  const delivery = await read(1);
  await admin.patch(`/sites/${delivery.site_id}`, { address: 'Renamed' });

  expect(await read(1)).toMatchObject({
    ...atMill,
    report_id: delivery.reports[0]!.id,
    completion_id: delivery.reports[0]!.action_id,
    photo_count: 1,
    reports: [{ ...atMill, state: 'standing', type: 'delivery', material: 'Rubble' }],
    photos: [{ by_office: false }, { by_office: true }],
  });
  const stock = await containers();
  expect(await read(3)).toMatchObject({
    type: 'pickup',
    report_id: null,
    reports: [
      {
        ...atMill,
        state: 'standing',
        type: 'exchange',
        container_type_name: 'Skip 5 m³',
        placed_container_id: stock['CD-34']!.id,
        collected_container_id: stock['EF-56']!.id,
      },
    ],
  });
  expect((await read(7)).reports).toMatchObject([{ kind: 'attempt', state: 'standing' }]);

  const flagged: Order[] = (await admin.get('/orders?attention=true')).items;
  const reasons = Object.fromEntries(flagged.map((each) => [each.number, each.attention_reasons]));
  expect(reasons).toEqual({
    2: ['problem'],
    4: ['refused'],
    5: ['refused'],
    6: ['container_warning'],
    7: ['not_done'],
  });
  expect((await read(6)).reports[0]!.warnings).toEqual([{ number: 'S5-O12', warning: 'unknown' }]);
  for (const [q, number] of Object.entries({ 'ef-56': 3, new7: 4 })) {
    expect((await admin.get(`/orders?q=${q}`)).items).toMatchObject([{ number }]);
  }
});

test('old containers know since when they stand, and where those that never moved began', async () => {
  const { admin, read, containers } = await upgraded();
  const stock = await containers();
  const timeline = async (number: string) =>
    (await admin.get(`/containers/${stock[number]!.id}/timeline`)).items;

  expect(stock['AB-12']!.on_site_since).toBe((await read(1)).completed_at);
  expect(stock['EF-56']!.on_site_since).toBeNull();
  expect(stock['GH-78']!.on_site_since).toBe('2026-03-10T07:00:00.000Z');
  expect(await timeline('GH-78')).toMatchObject([
    { kind: 'first_entry', site_address: '2 Quay Road' },
  ]);
  expect(await timeline('JK-90')).toMatchObject([
    { kind: 'edit', site_address: '2 Quay Road', at: stock['JK-90']!.on_site_since },
  ]);
});

test('old mistakes and refusals can be put right', async () => {
  const { read, record, containers } = await upgraded();
  succeeded(await record(6, { reason: 'Letter O for zero', placed_number: 'S5-012' }));
  succeeded(await record(4, { report_id: (await read(4)).reports[0]!.id }));

  // The work of this order has changed since, so only the address tells what the driver was sent to.
  const { reports, container_type_id } = await read(5);
  const report_id = reports[0]!.id;
  expectInvalid(await record(5, { report_id }), 'type', 'container_type_id');
  succeeded(await record(5, { report_id, type: 'delivery', container_type_id }));

  const stock = await containers();
  expect(stock).not.toHaveProperty('S5-O12');
  expect(stock).toMatchObject({
    'S5-012': { site_address: '2 Quay Road' },
    'NEW-7': atMill,
    AB12: atMill,
  });
});

test('where an old container was before its first move is not known, so the office is asked', async () => {
  const { admin, read, record, containers } = await upgraded();
  const { id, version } = await read(2);
  await admin.patch(`/orders/${id}`, { version, status: 'scheduled', work_happened: false });
  const container_id = (await containers())['AB-12']!.id;
  expect(await admin.get(`/orders/${(await read(1)).id}/reopen/preview`)).toMatchObject({
    containers: [{ container_id, to: { state: 'in_yard' }, is_uncertain: true }],
  });

  const places = [{ container_id, state: 'maintenance' }];
  succeeded(await record(1, { reason: 'Wrong skip', placed_number: 'S5-012', places }));
  expect((await containers())['AB-12']).toMatchObject({ state: 'maintenance' });
});
