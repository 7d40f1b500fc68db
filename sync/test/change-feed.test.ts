import { expect, onTestFinished, test, vi } from 'vitest';
import { newCompany, PASSWORD } from '../../server/test/support/company';
import { startStandIn } from '../../server/test/support/stand-in';
import { Account, ChangeFeed, systemClock } from '../src';

// A long poll needs real sockets and real time.
test('a message that is sent while the feed is cut off arrives once it is back, and once only', async () => {
  const server = await startStandIn({ listen: true });
  onTestFinished(() => server.close());
  const company = await newCompany(server);
  const driver = await company.addDriver();
  const disk = new Map();
  const storage = {
    read: async (key) => disk.get(key) ?? null,
    write: async (key, value) => void disk.set(key, value),
    exclusive: (_name, work) => work(),
    onWriteElsewhere: () => () => undefined,
  };
  const account = new Account({ storage, clock: systemClock, newId: () => crypto.randomUUID() });
  await account.signIn(server.url, '/auth/login', { email: driver.user.email, password: PASSWORD });
  const { reachable } = account.connection.value;
  const heard = [];
  const feed = new ChangeFeed(account.connection.value, systemClock, (messages) =>
    heard.push(messages.map(({ kind }) => kind)),
  );
  const until = (check) => vi.waitFor(check, { timeout: 60_000 });

  feed.start();
  onTestFinished(() => feed.stop());
  await until(() => expect(heard).toEqual([[]]));
  const order = await company.addJob(driver);
  await until(() => expect(heard).toEqual([[], ['job_assigned']]));

  server.faults.fail({ match: /changes/ });
  feed.start();
  await until(() => expect(reachable.value).toBe(false));
  await company.editOrder(order, { status: 'cancelled', cancel_reason: 'Not needed' });
  server.faults.clear();
  await until(() => expect(heard).toEqual([[], ['job_assigned'], ['job_cancelled']]));
  expect(reachable.value).toBe(true);
});
