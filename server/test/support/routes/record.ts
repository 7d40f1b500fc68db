import { randomUUID } from 'node:crypto';
import { succeeded } from '../client';
import { uniqueJpeg } from '../company';

// prettier-ignore
export const statuses = {
  'POST /orders/{id}/amend':          [403, 403, 200, 403, 404, 404, 401],
  'POST /orders/{id}/discard-photo':  [403, 403, 200, 403, 404, 404, 401],
  'POST /orders/{id}/record':         [200, 200, 403, 403, 404, 403, 401],
  'POST /orders/{id}/record/preview': [200, 200, 403, 403, 404, 403, 401],
  'GET /orders/{id}/reopen/preview':  [200, 200, 403, 403, 404, 403, 401],
  'GET /attention':                   [200, 200, 403, 403, 200, 403, 401],
  'DELETE /photos/{id}':              [204, 204, 403, 403, 404, 403, 401],
};

export async function addExamples({ company, driver, at, add }) {
  const job = await company.addJob(driver);
  const completion = company.completionOf(job);
  const { order } = await driver.post(`/orders/${job.id}/complete`, completion);
  const photo = succeeded(await company.admin.upload(job.id, randomUUID(), await uniqueJpeg()));
  const findings = { at, placed_number: 'PUT-RIGHT', weight_note: '2 t' };
  const correction = { ...findings, action_id: 'record', version: order.version, reason: 'Typo' };
  add(
    'POST /orders/{id}/amend',
    { ...findings, action_id: 'amend', completion_id: completion.action_id, problem: 'Dented' },
    job.id,
  );
  add(
    'POST /orders/{id}/discard-photo',
    { action_id: 'discard', at, photo_id: completion.photos[0].id, why: 'discarded' },
    job.id,
  );
  add('POST /orders/{id}/record', correction, job.id);
  add('POST /orders/{id}/record/preview', correction, job.id);
  add('GET /orders/{id}/reopen/preview', undefined, job.id);
  add('GET /attention');
  add('DELETE /photos/{id}', undefined, photo.id);
}
