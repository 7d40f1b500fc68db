// prettier-ignore
export const statuses = {
  'GET /planning':                 [200, 200, 403, 403, 200, 403, 401],
  'POST /planning/stops':          [200, 200, 403, 403, 404, 403, 401],
  'POST /planning/moves':          [200, 200, 403, 403, 404, 403, 401],
};

export async function addExamples({ company, driver, add }) {
  const { id, date, version } = await company.addJob(driver);
  add('GET /planning', undefined, '', `?date=${date}`);
  add('POST /planning/moves', { orders: [{ id, version }], driver_id: null, date });
  add('POST /planning/stops', { driver_id: driver.id, order_ids: [id] });
}
