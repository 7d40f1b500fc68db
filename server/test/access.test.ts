import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Call, Reply } from './support/client';
import { newCompany } from './support/company';
import { exampleRequests, routesOf } from './support/every-route';
import { startStandIn, type StandIn } from './support/stand-in';
import { MORNING } from './support/yard';

const CALLERS = [
  'admin',
  'staff',
  'driver',
  'another driver',
  "another company's admin",
  "another company's driver",
  'nobody',
] as const;

// One column for each caller above. Whatever a route acts on belongs to the driver's company, and
// where it can, to the driver. A foreign id is a 404 in the path, and a 422 in a form's field.
// prettier-ignore
const EXPECTED: Record<string, number[]> = {
  'GET /health':                   [200, 200, 200, 200, 200, 200, 200],
  'GET /openapi.json':             [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/setup':              [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/login':              [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/magic-link':         [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/magic-link/redeem':  [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/invitation':         [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/accept-invite':      [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/refresh':            [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/logout':             [204, 204, 204, 204, 204, 204, 204],
  'GET /photos/{id}':              [200, 200, 200, 200, 200, 200, 200],
  'GET /photos/{id}/thumbnail':    [200, 200, 200, 200, 200, 200, 200],
  'GET /me':                       [200, 200, 200, 200, 200, 200, 401],
  'GET /changes':                  [200, 200, 200, 200, 200, 200, 401],
  'POST /device-tokens':           [201, 201, 201, 201, 201, 201, 401],
  'DELETE /device-tokens/{id}':    [404, 404, 204, 404, 404, 404, 401],
  'GET /company':                  [200, 200, 403, 403, 200, 403, 401],
  'PATCH /company':                [200, 403, 403, 403, 200, 403, 401],
  'GET /users':                    [200, 200, 403, 403, 200, 403, 401],
  'POST /users':                   [201, 201, 403, 403, 201, 403, 401],
  'GET /users/{id}':               [200, 200, 200, 403, 404, 403, 401],
  'PATCH /users/{id}':             [200, 200, 200, 403, 404, 403, 401],
  'GET /invitations':              [200, 200, 403, 403, 200, 403, 401],
  'POST /invitations':             [201, 201, 403, 403, 201, 403, 401],
  'PATCH /invitations/{id}':       [200, 200, 403, 403, 404, 403, 401],
  'GET /customers':                [200, 200, 403, 403, 200, 403, 401],
  'POST /customers':               [201, 201, 403, 403, 201, 403, 401],
  'GET /customers/{id}':           [200, 200, 403, 403, 404, 403, 401],
  'PATCH /customers/{id}':         [200, 200, 403, 403, 404, 403, 401],
  'DELETE /customers/{id}':        [204, 204, 403, 403, 404, 403, 401],
  'GET /sites':                    [200, 200, 403, 403, 200, 403, 401],
  'POST /sites':                   [201, 201, 403, 403, 422, 403, 401],
  'GET /sites/{id}':               [200, 200, 403, 403, 404, 403, 401],
  'PATCH /sites/{id}':             [200, 200, 403, 403, 404, 403, 401],
  'DELETE /sites/{id}':            [204, 204, 403, 403, 404, 403, 401],
  'GET /container-types':          [200, 200, 403, 403, 200, 403, 401],
  'POST /container-types':         [201, 403, 403, 403, 201, 403, 401],
  'GET /container-types/{id}':     [200, 200, 403, 403, 404, 403, 401],
  'PATCH /container-types/{id}':   [200, 403, 403, 403, 404, 403, 401],
  'DELETE /container-types/{id}':  [204, 403, 403, 403, 404, 403, 401],
  'GET /containers':               [200, 200, 403, 403, 200, 403, 401],
  'POST /containers':              [201, 201, 403, 403, 422, 403, 401],
  'GET /containers/{id}':          [200, 200, 403, 403, 404, 403, 401],
  'GET /containers/{id}/timeline': [200, 200, 403, 403, 404, 403, 401],
  'PATCH /containers/{id}':        [200, 200, 403, 403, 404, 403, 401],
  'DELETE /containers/{id}':       [204, 204, 403, 403, 404, 403, 401],
  'GET /orders':                   [200, 200, 200, 200, 200, 200, 401],
  'POST /orders':                  [201, 201, 403, 403, 422, 403, 401],
  'GET /orders/{id}':              [200, 200, 200, 403, 404, 404, 401],
  'PATCH /orders/{id}':            [200, 200, 403, 403, 404, 403, 401],
  'DELETE /orders/{id}':           [204, 204, 403, 403, 404, 403, 401],
  'POST /orders/{id}/start':       [403, 403, 200, 403, 404, 404, 401],
  'POST /orders/{id}/complete':    [403, 403, 200, 403, 404, 404, 401],
  'POST /orders/{id}/attempt':     [403, 403, 200, 403, 404, 404, 401],
  'POST /orders/{id}/photos':      [200, 200, 200, 403, 404, 404, 401],
  'PATCH /reports/{id}':           [200, 200, 403, 403, 404, 403, 401],
  'GET /planning':                 [200, 200, 403, 403, 200, 403, 401],
  'POST /planning/stops':          [200, 200, 403, 403, 404, 403, 401],
  'GET /workday':                  [403, 403, 200, 200, 403, 200, 401],
};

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
