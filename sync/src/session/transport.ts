import {
  ERROR_HEADER,
  ERROR_STATUS,
  errorCodeSchema,
  errorReplySchema,
  messages,
  SECOND,
} from '@dispatch/domain';
import { create, type AxiosInstance, type AxiosResponse } from 'axios';
import { z } from 'zod';
import type { Clock, Device } from '../device';
import { parseKnownParts } from './known-parts';

const READ_TIMEOUT = 15 * SECOND;

export interface Call<Reply = unknown> {
  url: string;
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  params?: object;
  body?: unknown;
  /** What our server's reply looks like. Left out, any JSON object will do. */
  expect?: z.ZodType<Reply>;
  /** The reply is a file of this media type, and the call resolves with its bytes. */
  download?: string;
  timeout?: number;
  signal?: AbortSignal;
}

/** A newer server may refuse with a code that this release does not know. */
const refusalReplySchema = errorReplySchema.extend({
  code: errorCodeSchema.or(z.string().transform(() => 'unknown' as const)),
});
export type RefusalReply = z.infer<typeof refusalReplySchema>;

const TRY_AGAIN_STATUSES = [401, 408, 429];

/** Our server answered, with its own JSON error. */
export class Refusal extends Error {
  /** False when the trouble is the sign-in or the server's load, and not the request itself. */
  readonly isFinal: boolean;

  constructor(
    readonly reply: RefusalReply,
    status: number = ERROR_STATUS.invalid,
  ) {
    super(reply.message);
    this.isFinal =
      status < 500 && !TRY_AGAIN_STATUSES.includes(status) && reply.code !== 'deactivated';
  }
}

/** Nothing came back, or something that is not ours: a hotspot's page, a proxy's error. */
export class NoAnswer extends Error {
  constructor(cause?: unknown) {
    super(messages.noAnswer, { cause });
  }
}

function errorOf({ status, data, headers }: AxiosResponse<unknown>): Refusal | NoAnswer {
  const reply = parseKnownParts(refusalReplySchema, data).data;
  if (!reply) return new NoAnswer();
  const isOurs =
    reply.code === 'unknown' ? !!headers[ERROR_HEADER] : ERROR_STATUS[reply.code] === status;
  return isOurs ? new Refusal(reply, status) : new NoAnswer();
}

/** An error is JSON, even where bytes were asked for. */
function readDownload(response: AxiosResponse<unknown>, mediaType: string): Uint8Array {
  const bytes = new Uint8Array(response.data as ArrayBuffer);
  if (response.status === 200 && String(response.headers['content-type']).startsWith(mediaType)) {
    return bytes;
  }
  let data: unknown;
  try {
    data = JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new NoAnswer(cause);
  }
  throw errorOf({ ...response, data });
}

function readReply<Reply>(response: AxiosResponse<unknown>, call: Call<Reply>): Reply {
  const { status, data } = response;
  if (call.download) return readDownload(response, call.download) as Reply;
  if (status >= 300) throw errorOf(response);
  if (call.expect) {
    const reply = parseKnownParts(call.expect, data);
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
    const cancelDeadline = this.clock.after(call.timeout ?? READ_TIMEOUT, abort);
    call.signal?.addEventListener('abort', abort);
    const response = await this.http
      .request<unknown>({
        url: call.url,
        method: call.method,
        params: call.params,
        data: call.body,
        responseType: call.download ? 'arraybuffer' : undefined,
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
        cancelDeadline();
        call.signal?.removeEventListener('abort', abort);
      });
    return readReply(response, call);
  }
}
