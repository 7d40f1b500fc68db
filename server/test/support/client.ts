import { isoTime, type Session, type User } from '@dispatch/domain';
import type { FastifyInstance, InjectOptions } from 'fastify';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface Call {
  method: Method;
  url: string;
  headers?: Record<string, string>;
  payload?: string | Buffer;
}

export interface Reply<Body = any> {
  status: number;
  headers: Record<string, unknown>;
  /** The parsed JSON, if it was JSON. */
  body: Body;
  bytes: Buffer;
}

/** A server that tests can talk to, in this process or another. */
export interface Server {
  send(call: Call): Promise<Reply>;
  now(): number;
  setupLink(): Promise<string>;
}

function toReply(status: number, headers: Record<string, unknown>, bytes: Buffer): Reply {
  const isJson = String(headers['content-type']).includes('json') && bytes.length > 0;
  return { status, headers, bytes, body: isJson ? JSON.parse(bytes.toString()) : undefined };
}

export function injectInto(app: FastifyInstance): Server['send'] {
  return async (call) => {
    const { statusCode, headers, rawPayload } = await app.inject(call as InjectOptions);
    return toReply(statusCode, headers, rawPayload);
  };
}

export function fetchFrom(origin: string): Server['send'] {
  return async ({ method, url, headers, payload }) => {
    const reply = await fetch(origin + url, { method, headers, body: payload as BodyInit });
    const bytes = Buffer.from(await reply.arrayBuffer());
    return toReply(reply.status, Object.fromEntries(reply.headers), bytes);
  };
}

export function jsonCall(method: Method, url: string, body?: unknown): Call {
  if (body === undefined) return { method, url };
  const headers = { 'content-type': 'application/json' };
  return { method, url, headers, payload: JSON.stringify(body) };
}

export function uploadCall(orderId: string, fields: Record<string, string>, file?: Buffer): Call {
  const boundary = 'boundary-of-the-test-form';
  const head = (disposition: string) =>
    `--${boundary}\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n`;
  const parts = [
    ...Object.entries(fields).map(([name, value]) => `${head(`name="${name}"`)}${value}\r\n`),
    ...(file ? [head('name="file"; filename="photo.jpg"'), file, '\r\n'] : []),
    `--${boundary}--\r\n`,
  ];
  return {
    method: 'POST',
    url: `/orders/${orderId}/photos`,
    headers: { 'content-type': `multipart/form-data; boundary=${boundary}` },
    payload: Buffer.concat(parts.map((part) => Buffer.from(part))),
  };
}

/** The body of a reply that had to succeed. */
export function succeeded<Body = any>({ status, body, bytes }: Reply): Body {
  if (status >= 300) throw new Error(`Expected success, but got ${status} ${bytes}`);
  return body;
}

/**
 * Someone signed in. `send` and `call` give the reply whatever it is; the other methods give its
 * body and throw on a refusal. An expired access token is refreshed, as the app would.
 */
export class Client {
  constructor(
    readonly server: Server,
    public session: Session,
  ) {}

  get user(): User {
    return this.session.user;
  }

  get id(): string {
    return this.session.user.id;
  }

  async send(call: Call): Promise<Reply> {
    const signed = () => {
      const authorization = `Bearer ${this.session.access_token}`;
      return this.server.send({ ...call, headers: { ...call.headers, authorization } });
    };
    const reply = await signed();
    if (reply.status !== 401) return reply;
    const { refresh_token } = this.session;
    const refreshed = await this.server.send(jsonCall('POST', '/auth/refresh', { refresh_token }));
    if (refreshed.status !== 200) return refreshed;
    this.session = refreshed.body;
    return signed();
  }

  call(method: Method, url: string, body?: unknown): Promise<Reply> {
    return this.send(jsonCall(method, url, body));
  }

  upload(orderId: string, id: string, file: Buffer): Promise<Reply> {
    return this.send(uploadCall(orderId, { id, taken_at: isoTime(this.server.now()) }, file));
  }

  async get<Body = any>(url: string): Promise<Body> {
    return succeeded(await this.call('GET', url));
  }

  async post<Body = any>(url: string, body?: unknown): Promise<Body> {
    return succeeded(await this.call('POST', url, body));
  }

  async patch<Body = any>(url: string, body?: unknown): Promise<Body> {
    return succeeded(await this.call('PATCH', url, body));
  }

  async delete(url: string): Promise<void> {
    succeeded(await this.call('DELETE', url));
  }
}
