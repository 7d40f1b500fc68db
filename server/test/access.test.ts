import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Call, Reply } from './support/client';
import { newCompany } from './support/company';
import { exampleRequests, routesOf, STATUS_BY_CALLER as EXPECTED } from './support/every-route';
import { startStandIn, type StandIn } from './support/stand-in';
import { MORNING } from './support/yard';

// The columns of each table in support/routes. Whatever a route acts on belongs to the driver's
// company, and where it can, to the driver. A foreign id is a 404 in the path, and a 422 in a field.
const CALLERS = [
  'admin',
  'staff',
  'driver',
  'another driver',
  "another company's admin",
  "another company's driver",
  'nobody',
] as const;

let server: StandIn;
beforeAll(async () => {
  server = await startStandIn({ now: MORNING });
});
afterAll(() => server.close());

test('the table has every route of the server', async () => {
  expect(Object.keys(EXPECTED).sort()).toEqual((await routesOf(server)).sort());
});

test.each(Object.keys(EXPECTED))('%s', async (route) => {
  const other = await newCompany(server);
  const statuses: number[] = [];
  let scene = await exampleRequests(server);

  for (const caller of CALLERS) {
    const { company, driver, examples } = scene;
    const client: { send(call: Call): Promise<Reply> } = await {
      admin: () => company.admin,
      staff: () => company.addStaff(),
      driver: () => driver,
      'another driver': () => company.addDriver(),
      "another company's admin": () => other.admin,
      "another company's driver": () => other.addDriver(),
      nobody: () => server,
    }[caller]();
    const { call } = examples[route]!;
    const { status, bytes } = await client.send(call);
    statuses.push(status);

    if (caller.startsWith('another company') && !route.includes('/auth/')) {
      for (const id of [driver.user.company_id, driver.id])
        expect(bytes.toString()).not.toContain(id);
    }
    if (status < 300 && call.method !== 'GET') scene = await exampleRequests(server);
  }
  expect(statuses).toEqual(EXPECTED[route]);
});
