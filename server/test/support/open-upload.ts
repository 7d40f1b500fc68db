import { isoTime } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { uploadCall, type Client } from './client';

/** An upload whose bytes go only when the caller says so. */
export function openUpload(origin: string, sender: Client, orderId: string, photo: Buffer) {
  const fields = { id: randomUUID(), taken_at: isoTime(Date.now()) };
  const { url, headers, payload } = uploadCall(orderId, fields, photo);
  const body = payload as Buffer;
  const authorization = `Bearer ${sender.session.access_token}`;
  const upload = request(origin + url, {
    method: 'POST',
    headers: { ...headers, authorization, 'content-length': body.length },
    agent: false,
  });
  let sent = 0;
  return {
    /** Sends up to this share of the whole. */
    sendUpTo(share: number): Promise<unknown> {
      const next = body.subarray(sent, (sent = Math.floor(body.length * share)));
      return new Promise((resolve) => upload.write(next, resolve));
    },
    ended: new Promise<number | 'closed'>((resolve) => {
      upload.on('response', (reply) => resolve(reply.resume().statusCode ?? 0));
      upload.on('error', () => resolve('closed'));
    }),
  };
}
