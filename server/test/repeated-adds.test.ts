import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { newCompany, type TestCompany } from './support/company';
import { expectInvalid, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const NEW_RECORDS: Record<string, (company: TestCompany) => Promise<object> | object> = {
  '/orders': () => ({ material: 'Rubble' }),
  '/customers': () => ({ name: 'Example Roofing' }),
  '/sites': async (company) => ({
    customer_id: (await company.addSite()).customer_id,
    address: '2 Sample Street',
  }),
  '/containers': (company) => ({ number: 'AB-12', type_id: company.type.id }),
  '/container-types': () => ({ name: 'Skip 8 m³', volume_m3: 8 }),
};

describe.each(Object.entries(NEW_RECORDS))('POST %s with an id of its own', (list, fieldsFor) => {
  test('adds one record, however often it is sent', async () => {
    const body = { ...(await fieldsFor(yard.company)), id: randomUUID() };
    const before = (await yard.admin.get(list)).items.length;

    const replies = await Promise.all([1, 2, 3].map(() => yard.admin.post(list, body)));
    expect(replies[0]).toMatchObject(body);
    expect(replies).toEqual([replies[0], replies[0], replies[0]]);
    expect((await yard.admin.get(list)).items).toHaveLength(before + 1);
  });

  test("neither reads nor replaces another company's record", async () => {
    const other = await newCompany(yard.server);
    const theirs = await other.admin.post(list, await fieldsFor(other));

    const body = { ...(await fieldsFor(yard.company)), id: theirs.id };
    expectInvalid(await yard.admin.call('POST', list, body), 'id');
    expect(await other.admin.get(`${list}/${theirs.id}`)).toMatchObject(theirs);
  });
});

test('a late repeat does not undo an edit, and uses up no order number', async () => {
  const body = { id: randomUUID(), material: 'Rubble' };
  const { version } = await yard.admin.post('/orders', body);
  await yard.admin.patch(`/orders/${body.id}`, { version, material: 'Timber' });

  expect(await yard.admin.post('/orders', body)).toMatchObject({ number: 1, material: 'Timber' });
  expect(await yard.admin.post('/orders', {})).toMatchObject({ number: 2 });
});
