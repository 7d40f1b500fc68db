import { randomUUID } from 'node:crypto';
import { jsonCall, succeeded, uploadCall } from '../client';
import { uniqueJpeg } from '../company';

// prettier-ignore
export const statuses = {
  'GET /photos/{id}':              [200, 200, 200, 200, 200, 200, 200],
  'GET /photos/{id}/thumbnail':    [200, 200, 200, 200, 200, 200, 200],
  'POST /orders/{id}/photos':      [200, 200, 200, 403, 404, 404, 401],
};

export async function addExamples({ driver, job, at, examples }) {
  const photo = succeeded(await driver.upload(job.id, randomUUID(), await uniqueJpeg()));
  examples['POST /orders/{id}/photos'] = {
    call: uploadCall(job.id, { id: randomUUID(), taken_at: at }, await uniqueJpeg()),
  };
  examples['GET /photos/{id}'] = { call: jsonCall('GET', photo.url) };
  examples['GET /photos/{id}/thumbnail'] = { call: jsonCall('GET', photo.thumbnail_url) };
}
