import { isoTime } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { jsonCall, succeeded, uploadCall, type Call, type Client, type Method } from './client';
import { newCompany, PASSWORD, tokenOf, uniqueEmail, uniqueJpeg } from './company';
import type { StandIn } from './stand-in';

export interface Example {
  body?: object;
  call: Call;
}

/** A company in which every route has something to act on, and a good request for each route. */
export async function exampleRequests(server: StandIn) {
  const company = await newCompany(server);
  const { admin } = company;
  const driver: Client = await company.addDriver();
  const at = isoTime(server.now());
  const job = await company.addJob(driver);
  const draft = await admin.post('/orders', {});
  const site = await company.addSite('Unused');
  const container = await company.addContainer('AB-12');
  const type = company.types[1]!;
  const invitation = await admin.post('/invitations', { email: uniqueEmail() });
  const device = await driver.post('/device-tokens', { platform: 'ios', token: randomUUID() });
  const photo = succeeded(await driver.upload(job.id, randomUUID(), await uniqueJpeg()));
  await driver.post(`/orders/${job.id}/attempt`, { action_id: 'first', at, problem: 'Blocked' });
  const { version, reports } = await company.readOrder(job);
  await admin.post('/auth/magic-link', { email: driver.user.email });
  await server.settled();
  const magic = tokenOf(/http\S+/.exec(server.mails.at(-1)!.text)![0]);

  const examples: Record<string, Example> = {};
  function add(route: string, body?: object, id = '', query = '') {
    const [method, path] = route.split(' ') as [Method, string];
    examples[route] = { body, call: jsonCall(method, path.replace('{id}', id) + query, body) };
  }
  function addRecord(list: string, id: string, fields: object) {
    add(`GET ${list}`);
    add(`POST ${list}`, fields);
    add(`GET ${list}/{id}`, undefined, id);
    add(`PATCH ${list}/{id}`, fields, id);
    add(`DELETE ${list}/{id}`, undefined, id);
  }

  const person = { name: 'New', password: PASSWORD, phone: '1' };
  const { refresh_token } = driver.session;
  const setup = { token: tokenOf(await server.setupLink()), company_name: 'New', time_zone: 'UTC' };
  for (const path of [
    'health',
    'openapi.json',
    'me',
    'company',
    'users',
    'invitations',
    'orders',
    'workday',
    'changes',
  ]) {
    add(`GET /${path}`);
  }
  add('POST /auth/setup', { ...setup, ...person, email: uniqueEmail() });
  add('POST /auth/login', { email: driver.user.email, password: PASSWORD });
  add('POST /auth/magic-link', { email: driver.user.email });
  add('POST /auth/magic-link/redeem', { token: magic, password: PASSWORD });
  add('POST /auth/refresh', { refresh_token });
  add('POST /auth/logout', { refresh_token });
  add('POST /auth/invitation', { token: tokenOf(invitation.link) });
  add('POST /auth/accept-invite', { token: tokenOf(invitation.link), ...person });
  add('PATCH /company', { name: 'Renamed', time_zone: 'Europe/Berlin' });
  add('POST /users', { email: uniqueEmail(), role: 'driver', name: 'New', phone: '1' });
  add('GET /users/{id}', undefined, driver.id);
  add(
    'PATCH /users/{id}',
    { name: 'Renamed', phone: '1', role: 'driver', status: 'active' },
    driver.id,
  );
  add('POST /invitations', { email: uniqueEmail(), role: 'driver' });
  add('PATCH /invitations/{id}', undefined, invitation.id);
  addRecord('/customers', site.customer_id, {
    name: 'New',
    phone: '1',
    email: uniqueEmail(),
    archived: false,
  });
  addRecord('/sites', site.id, {
    customer_id: site.customer_id,
    address: 'New',
    lat: 1,
    lng: 2,
    access_notes: 'Gate',
  });
  addRecord('/container-types', type.id, { name: 'New', volume_m3: 3 });
  addRecord('/containers', container.id, {
    number: 'NEW',
    type_id: company.type.id,
    state: 'in_yard',
    current_site_id: null,
  });
  add('GET /containers/{id}/timeline', undefined, container.id);

  const { customer_id, site_id, container_type_id, date, driver_id } = job;
  const order = {
    customer_id,
    site_id,
    container_type_id,
    date,
    driver_id,
    status: 'scheduled',
    type: 'pickup',
  };
  const details = {
    material: 'Soil',
    window_start: '08:00',
    window_end: '09:00',
    notes: 'New',
    price_note: '1',
    sequence: 1,
  };
  add('POST /orders', { ...order, ...details });
  add('GET /orders/{id}', undefined, job.id);
  add('PATCH /orders/{id}', { ...order, ...details, version }, job.id);
  add('DELETE /orders/{id}', undefined, draft.id);
  add('GET /planning', undefined, '', `?date=${date}`);
  add('POST /planning/stops', { driver_id, order_ids: [job.id] });
  add('POST /orders/{id}/start', { action_id: 'start', at }, job.id);
  add(
    'POST /orders/{id}/complete',
    company.completionOf(job, { started_at: at, weight_note: '1 t', problem: 'None' }),
    job.id,
  );
  add(
    'POST /orders/{id}/attempt',
    { action_id: 'attempt', at, problem: 'Blocked', photos: [] },
    job.id,
  );
  add('PATCH /reports/{id}', { handled: true }, reports[0]!.id);
  add('POST /device-tokens', { platform: 'web', token: randomUUID() });
  add('DELETE /device-tokens/{id}', undefined, device.id);
  examples['POST /orders/{id}/photos'] = {
    call: uploadCall(job.id, { id: randomUUID(), taken_at: at }, await uniqueJpeg()),
  };
  examples['GET /photos/{id}'] = { call: jsonCall('GET', photo.url) };
  examples['GET /photos/{id}/thumbnail'] = { call: jsonCall('GET', photo.thumbnail_url) };
  return { company, driver, examples };
}

/** As "METHOD /path", from the server's own OpenAPI document. */
export async function routesOf(server: StandIn): Promise<string[]> {
  const { paths } = succeeded(await server.send(jsonCall('GET', '/openapi.json')));
  return Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
}
