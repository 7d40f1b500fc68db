import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectInvalid, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

test('two container types cannot share a name, however it is spaced or cased', async () => {
  const { admin, company } = yard;
  const other = `/container-types/${company.types[1]!.id}`;
  for (const name of ['Skip 5 m³', ' skip 5m3']) {
    expectInvalid(await admin.call('POST', '/container-types', { name, volume_m3: 6 }), 'name');
    expectInvalid(await admin.call('PATCH', other, { name }), 'name');
  }
  expect((await admin.patch(other, { name: 'SKIP 7 m³' })).name).toBe('SKIP 7 m³');
  const added = { id: randomUUID(), name: 'Skip 5.5 m³', volume_m3: 5.5 };
  await admin.post('/container-types', added);
  expect(await admin.post('/container-types', added)).toMatchObject(added);
});

test('a pair that is stored already can still be edited', async () => {
  const [{ name }, { id }] = yard.company.types;
  await yard.server.db.updateTable('container_types').set({ name }).where('id', '=', id).execute();
  const changes = { name, volume_m3: 6 };
  expect(await yard.admin.patch(`/container-types/${id}`, changes)).toMatchObject(changes);
});
