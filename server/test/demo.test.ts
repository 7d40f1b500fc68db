import { DAY } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { Client, jsonCall, succeeded } from './support/client';
import { startDemo } from './support/process';
import { scratchFolder, serveForTest } from './support/scratch-install';

test('the demo has a correction, an added weight and a container that has stood too long', async () => {
  const server = await serveForTest({ DATA_DIR: await scratchFolder() }, startDemo);
  const credentials = { email: 'office@example.com', password: 'demo-password' };
  const session = succeeded(await server.send(jsonCall('POST', '/auth/login', credentials)));
  const office = new Client(server, session);

  const { items } = await office.get('/orders?status=completed');
  const orders = await Promise.all(items.map(({ id }) => office.get(`/orders/${id}`)));
  const reports = orders.flatMap((order) => order.reports);
  expect(reports.filter(({ origin }) => origin === 'correction')).toMatchObject([
    { state: 'standing', placed_number: expect.stringMatching(/^(SK|RO)-\d+$/) },
  ]);
  expect(reports).toContainEqual(
    expect.objectContaining({ origin: 'addition', weight_note: expect.stringMatching(/ t$/) }),
  );
  const [longest] = (await office.get('/containers?sort=longest_on_site')).items;
  expect(Date.now() - Date.parse(longest.on_site_since)).toBeGreaterThan(40 * DAY);
});
