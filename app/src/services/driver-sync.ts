import { DriverSync, type Connection } from '@dispatch/sync';
import { account } from './account';
import { device } from './device';

const opened = new WeakMap<Connection, Promise<DriverSync>>();

/** The one queue of a sign-in, which the screens and the background task share until it ends. */
export function openDriverSync(connection: Connection): Promise<DriverSync> {
  const opening = opened.get(connection) ?? open(connection);
  opened.set(connection, opening);
  return opening;
}

async function open(connection: Connection): Promise<DriverSync> {
  const sync = new DriverSync(device, connection);
  const stopWatching = account.connection.onChange(() => {
    stopWatching();
    sync.close();
  });
  await sync.open();
  return sync;
}
