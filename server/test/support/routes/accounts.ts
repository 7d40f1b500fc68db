import { PASSWORD, tokenOf, uniqueEmail } from '../company';

// prettier-ignore
export const statuses = {
  'GET /health':                   [200, 200, 200, 200, 200, 200, 200],
  'GET /openapi.json':             [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/setup':              [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/setup/check':        [204, 204, 204, 204, 204, 204, 204],
  'POST /auth/login':              [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/magic-link':         [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/magic-link/check':   [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/magic-link/redeem':  [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/invitation':         [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/accept-invite':      [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/refresh':            [200, 200, 200, 200, 200, 200, 200],
  'POST /auth/logout':             [204, 204, 204, 204, 204, 204, 204],
  'GET /me':                       [200, 200, 200, 200, 200, 200, 401],
  'GET /company':                  [200, 200, 403, 403, 200, 403, 401],
  'PATCH /company':                [200, 403, 403, 403, 200, 403, 401],
  'GET /users':                    [200, 200, 403, 403, 200, 403, 401],
  'POST /users':                   [201, 201, 403, 403, 201, 403, 401],
  'GET /users/{id}':               [200, 200, 200, 403, 404, 403, 401],
  'PATCH /users/{id}':             [200, 200, 200, 403, 404, 403, 401],
  'GET /invitations':              [200, 200, 403, 403, 200, 403, 401],
  'POST /invitations':             [201, 201, 403, 403, 201, 403, 401],
  'PATCH /invitations/{id}':       [200, 200, 403, 403, 404, 403, 401],
  'DELETE /invitations/{id}':      [204, 204, 403, 403, 404, 403, 401],
  'GET /container-types':          [200, 200, 403, 403, 200, 403, 401],
  'POST /container-types':         [201, 403, 403, 403, 201, 403, 401],
  'GET /container-types/{id}':     [200, 200, 403, 403, 404, 403, 401],
  'PATCH /container-types/{id}':   [200, 403, 403, 403, 404, 403, 401],
  'DELETE /container-types/{id}':  [204, 403, 403, 403, 404, 403, 401],
};

export async function addExamples({ server, company, driver, add, addRecord }) {
  const { admin } = company;
  const invitation = await admin.post('/invitations', { email: uniqueEmail() });
  await admin.post('/auth/magic-link', { email: driver.user.email });
  await server.settled();
  const magic = tokenOf(/http\S+/.exec(server.mails.at(-1)!.text)![0]);
  const person = { name: 'New', password: PASSWORD, phone: '1' };
  const { refresh_token } = driver.session;
  const setup = { token: tokenOf(await server.setupLink()), company_name: 'New', time_zone: 'UTC' };
  for (const path of ['health', 'openapi.json', 'me', 'company', 'users', 'invitations']) {
    add(`GET /${path}`);
  }
  add('POST /auth/setup/check', { token: setup.token });
  add('POST /auth/magic-link/check', { token: magic });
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
  add('DELETE /invitations/{id}', undefined, invitation.id);
  addRecord('/container-types', company.types[1].id, { name: 'New', volume_m3: 3 });
}
