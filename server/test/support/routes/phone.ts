import { randomUUID } from 'node:crypto';

// prettier-ignore
export const statuses = {
  'GET /changes':                  [200, 200, 200, 200, 200, 200, 401],
  'POST /device-tokens':           [201, 201, 201, 201, 201, 201, 401],
  'DELETE /device-tokens/{id}':    [404, 404, 204, 404, 404, 404, 401],
  'GET /workday':                  [403, 403, 200, 200, 403, 200, 401],
};

export async function addExamples({ driver, add }) {
  const device = await driver.post('/device-tokens', { platform: 'ios', token: randomUUID() });
  add('GET /workday');
  add('GET /changes');
  add('POST /device-tokens', { platform: 'web', token: randomUUID() });
  add('DELETE /device-tokens/{id}', undefined, device.id);
}
