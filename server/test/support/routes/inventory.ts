import { uniqueEmail } from '../company';

// prettier-ignore
export const statuses = {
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
  'GET /containers':               [200, 200, 403, 403, 200, 403, 401],
  'POST /containers':              [201, 201, 403, 403, 422, 403, 401],
  'GET /containers/{id}':          [200, 200, 403, 403, 404, 403, 401],
  'GET /containers/{id}/timeline': [200, 200, 403, 403, 404, 403, 401],
  'PATCH /containers/{id}':        [200, 200, 403, 403, 404, 403, 401],
  'DELETE /containers/{id}':       [204, 204, 403, 403, 404, 403, 401],
};

export async function addExamples({ company, add, addRecord }) {
  const site = await company.addSite('Unused');
  const container = await company.addContainer('AB-12');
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
  addRecord('/containers', container.id, {
    number: 'NEW',
    type_id: company.type.id,
    state: 'in_yard',
    current_site_id: null,
  });
  add('GET /containers/{id}/timeline', undefined, container.id);
}
