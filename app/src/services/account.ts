import { Account, NoAnswer, type Connection } from '@dispatch/sync';
import { device } from './device';

export const account = new Account(device);

/** For code that only runs while somebody is signed in. */
export function currentConnection(): Connection {
  const connection = account.connection.value;
  if (!connection) throw new NoAnswer();
  return connection;
}
