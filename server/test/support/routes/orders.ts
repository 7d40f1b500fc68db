// prettier-ignore
export const statuses = {
  'GET /orders':                   [200, 200, 200, 200, 200, 200, 401],
  'POST /orders':                  [201, 201, 403, 403, 422, 403, 401],
  'GET /orders/{id}':              [200, 200, 200, 403, 404, 404, 401],
  'PATCH /orders/{id}':            [200, 200, 403, 403, 404, 403, 401],
  'DELETE /orders/{id}':           [204, 204, 403, 403, 404, 403, 401],
  'POST /orders/{id}/start':       [403, 403, 200, 403, 404, 404, 401],
  'POST /orders/{id}/complete':    [403, 403, 200, 403, 404, 404, 401],
  'POST /orders/{id}/attempt':     [403, 403, 200, 403, 404, 404, 401],
  'PATCH /reports/{id}':           [200, 200, 403, 403, 404, 403, 401],
};

export async function addExamples({ company, driver, job, at, add }) {
  const draft = await company.admin.post('/orders', {});
  await driver.post(`/orders/${job.id}/attempt`, { action_id: 'first', at, problem: 'Blocked' });
  const { version, reports } = await company.readOrder(job);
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
  add('GET /orders');
  add('POST /orders', { ...order, ...details });
  add('GET /orders/{id}', undefined, job.id);
  add('PATCH /orders/{id}', { ...order, ...details, version }, job.id);
  add('DELETE /orders/{id}', undefined, draft.id);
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
}
