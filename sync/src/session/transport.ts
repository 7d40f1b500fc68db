import {
  ERROR_STATUS,
  errorReplySchema,
  messages,
  SECOND,
  type ErrorReply,
} from '@dispatch/domain';
import { create, type AxiosInstance, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { Clock, Device } from '../device';

const READ_TIMEOUT = 15 * SECOND;

export interface Call<Reply = unknown> {
  url: string;
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  params?: object;
  body?: unknown;
  /** What our server's reply looks like. Left out, any JSON object will do. */
  expect?: z.ZodType<Reply>;
  timeout?: number;
  signal?: AbortSignal;
}

/** Our server answered, with its own JSON error. */
export class Refusal extends Error {
  constructor(readonly reply: ErrorReply) {
    super(reply.message);
  }

  /** False when the trouble is the sign-in or the server's load, and not the request itself. */
  get isFinal(): boolean {
    return !['unauthorized', 'deactivated', 'slow_down', 'server_error'].includes(this.reply.code);
  }
}

/** Nothing came back, or something that is not ours: a hotspot's page, a proxy's error. */
export class NoAnswer extends Error {
  constructor(cause?: unknown) {
    super(messages.noAnswer, { cause });
  }
}

function readReply<Reply>({ status, data }: AxiosResponse<unknown>, call: Call<Reply>): Reply {
  if (status >= 300) {
    const error = errorReplySchema.safeParse(data).data;
    throw error && ERROR_STATUS[error.code] === status ? new Refusal(error) : new NoAnswer();
  }
  if (call.expect) {
    const reply = call.expect.safeParse(data);
    if (!reply.success) throw new NoAnswer(reply.error);
    return reply.data;
  }
  if (status !== 204 && typeof data !== 'object') throw new NoAnswer();
  return data as Reply;
}

/** Sends one request to one server, and believes only that server's own answer. */
export class Transport {
  private readonly http: AxiosInstance;
  private readonly clock: Clock;

  constructor({ network, clock }: Device, serverUrl: string) {
    this.http = create({ baseURL: serverUrl, adapter: network, validateStatus: null });
    this.clock = clock;
  }

  async send<Reply>(call: Call<Reply>, accessToken?: string): Promise<Reply> {
    if (call.signal?.aborted) throw new NoAnswer();
    const request = new AbortController();
    const abort = (): void => request.abort();
    const stopDeadline = this.clock.after(call.timeout ?? READ_TIMEOUT, abort);
    call.signal?.addEventListener('abort', abort);
    const response = await this.http
      .request<unknown>({
        url: call.url,
        method: call.method,
        params: call.params,
        data: call.body,
        signal: request.signal,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          // The platform adds a form's boundary, and our server refuses JSON that is empty.
          'Content-Type':
            call.body instanceof FormData ? 'multipart/form-data' : 'application/json',
          ...(call.body === undefined && { 'Content-Type': false }),
        },
      })
      .catch((cause: unknown) => {
        throw new NoAnswer(cause);
      })
      .finally(() => {
        stopDeadline();
        call.signal?.removeEventListener('abort', abort);
      });
    return readReply(response, call);
  }
}
