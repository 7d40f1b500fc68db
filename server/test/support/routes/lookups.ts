// prettier-ignore
export const statuses = {
  'GET /customer-look-alikes':              [200, 200, 403, 403, 200, 403, 401],
  'GET /container-counts':                  [200, 200, 403, 403, 200, 403, 401],
  'GET /container-types/{id}/availability': [200, 200, 403, 403, 404, 403, 401],
};

export async function addExamples({ company, add }) {
  add('GET /customer-look-alikes', undefined, '', '?name=Example&phone=1&email=a&address=1');
  add('GET /container-counts');
  add(
    'GET /container-types/{id}/availability',
    undefined,
    company.type.id,
    `?date=${company.today()}`,
  );
}
