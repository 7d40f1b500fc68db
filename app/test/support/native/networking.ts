// Stands in for the native half of React Native's networking. Everything above it is real: axios,
// React Native's XMLHttpRequest and FormData, and the server at the other end.
import { File } from 'expo-file-system';
import { EventEmitter } from 'node:events';
import { request, type ClientRequest } from 'node:http';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';

const BOUNDARY = 'native-boundary';
const events = new EventEmitter().setMaxListeners(0);
const underWay = new Map<number, ClientRequest>();

export const radio = {
  on: true,
  /** Each request as the native layer was handed it. */
  sent: [] as { method: string; url: string; headers: Record<string, string>; body: any }[],
  isWaitingFor: (path: string) => [...underWay.values()].some((it) => it.path === path),
};

/** As on a phone, a part is a string or the address of a file, which is read only now. */
function multipart(parts: any[]): Buffer {
  const chunks = parts.flatMap(({ headers, string, uri }) => {
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    const content = uri ? new File(uri).bytesSync() : string;
    return [`--${BOUNDARY}\r\n${lines.join('')}\r\n`, content, '\r\n'];
  });
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

function sendRequest(method, _name, url, headers, data, wanted, _updates, _timeout, created) {
  const body = convertRequestBody(data) ?? {};
  const id = radio.sent.push({ method, url, headers, body });
  const finish = (error?: string) => {
    if (underWay.delete(id)) events.emit('didCompleteNetworkResponse', [id, error, false]);
  };
  created(id);
  const outgoing = request(url, { method, headers, agent: false }, async (reply) => {
    const bytes = Buffer.concat(await reply.toArray().catch(() => []));
    const text = bytes.toString(wanted === 'base64' ? 'base64' : 'utf8');
    events.emit('didReceiveNetworkResponse', [id, reply.statusCode, reply.headers, url]);
    events.emit('didReceiveNetworkData', [id, text]);
    finish();
  }).on('error', (error) => finish(error.message));
  underWay.set(id, outgoing);
  if (!radio.on) return void outgoing.destroy(new Error('The phone has no signal'));
  // Android keeps a type that it was given, and fails on any but a multipart one.
  if (body.formData) {
    const type = headers['content-type'] ?? 'multipart/form-data';
    outgoing.setHeader('content-type', `${type}; boundary=${BOUNDARY}`);
  }
  outgoing.end(body.formData ? multipart(body.formData) : body.string);
}

export default {
  sendRequest,
  abortRequest: (id: number) => underWay.get(id)?.destroy(),
  addListener(name: string, listener: (details: unknown[]) => void) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
