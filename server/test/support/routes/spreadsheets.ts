import { jsonCall } from '../client';
import { importCall } from '../spreadsheets';

// prettier-ignore
export const statuses = {
  'POST /imports/customers':       [200, 200, 403, 403, 200, 403, 401],
  'POST /imports/containers':      [200, 200, 403, 403, 200, 403, 401],
  'GET /imports/customers':        [200, 200, 403, 403, 200, 403, 401],
  'GET /imports/containers':       [200, 200, 403, 403, 200, 403, 401],
  'GET /exports/work.csv':         [200, 200, 403, 403, 200, 403, 401],
  'GET /exports/work.xlsx':        [200, 200, 403, 403, 200, 403, 401],
  'GET /exports/customers.csv':    [200, 200, 403, 403, 200, 403, 401],
  'GET /exports/customers.xlsx':   [200, 200, 403, 403, 200, 403, 401],
  'GET /exports/containers.csv':   [200, 200, 403, 403, 200, 403, 401],
  'GET /exports/containers.xlsx':  [200, 200, 403, 403, 200, 403, 401],
  'GET /orders/{id}/proof':        [200, 200, 200, 200, 200, 200, 200],
};

export async function addExamples({ company, driver, examples, add }) {
  const files = {
    customers: 'Customer,Address\nInvented Joinery,2 Made-up Lane',
    containers: 'Number,Type,On site since\nIM-1,Skip 7 m³,2020-01-31',
  };
  for (const kind of ['customers', 'containers'] as const) {
    examples[`POST /imports/${kind}`] = { call: importCall(kind, files[kind]) };
    add(`GET /imports/${kind}`);
  }
  for (const format of ['csv', 'xlsx']) {
    add(`GET /exports/work.${format}`, undefined, '', '?changed_since=2020-01-01');
    add(`GET /exports/customers.${format}`);
    add(`GET /exports/containers.${format}`);
  }
  const done = await company.addJob(driver);
  await driver.post(`/orders/${done.id}/complete`, company.completionOf(done));
  const { proof_url } = await company.readOrder(done);
  examples['GET /orders/{id}/proof'] = { call: jsonCall('GET', proof_url) };
}
