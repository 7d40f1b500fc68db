import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface Relay {
  url: string;
  setSignal(on: boolean): void;
  close(): void;
}

/** A link to a local server that can be cut, for browsers that have no offline switch. */
export async function startRelay(serverUrl: string): Promise<Relay> {
  const sockets = new Set<Socket>();
  let hasSignal = true;

  const relay = createServer((browser) => {
    if (!hasSignal) return void browser.destroy();
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const [from, to] of [
      [browser, server],
      [server, browser],
    ]) {
      sockets.add(from);
      from
        .on('error', () => to.destroy())
        .on('close', () => sockets.delete(from))
        .pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function setSignal(on: boolean): void {
    hasSignal = on;
    if (!on) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    setSignal,
    close() {
      setSignal(false);
      relay.close();
    },
  };
}
