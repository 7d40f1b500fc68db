import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/**
 * Stands between the server and its database. A silent connection passes nothing on, not even
 * that one side has closed it, as when a cable is pulled or a firewall forgets it.
 */
export async function relayTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const [port, host] = [Number(url.port || 5432), url.hostname];
  const sockets: Socket[] = [];
  let trigger: { query: RegExp; fire(): void } | undefined;
  let allSilent = false;

  const relay = createServer({ allowHalfOpen: true }, (server) => {
    const database = connect({ port, host, allowHalfOpen: true });
    let silent = false;
    const passes = () => !(silent ||= allSilent);
    for (const [from, to] of [
      [server, database],
      [database, server],
    ] as const) {
      sockets.push(from);
      from.on('data', (bytes) => passes() && to.write(bytes));
      from.on('end', () => passes() && to.end());
      from.on('error', () => passes() && to.destroy());
    }
    server.on('data', (bytes) => {
      if (!trigger?.query.test(bytes.toString())) return;
      silent = true;
      trigger.fire();
      trigger = undefined;
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  return {
    url: url.href,
    /** The next such query reaches the database, and its connection then goes silent. */
    silenceAfter: (query: RegExp) => new Promise<void>((fire) => (trigger = { query, fire })),
    /** Connections that were used meanwhile stay silent for good. */
    silenceAll: (silent = true) => void (allSilent = silent),
  };
}
