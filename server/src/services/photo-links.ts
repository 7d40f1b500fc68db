import { HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { Refusal } from './refusal';

const LIFETIME = HOUR;

/** Links made within one step are identical, so a browser that re-reads an order reuses its cache. */
const EXPIRY_STEP = 30 * MINUTE;

/** A link that lacks its pass, or has a mangled one, is refused like any other that is not genuine. */
export const passSchema = z.object({
  expires: z.coerce.number<number>().catch(0),
  signature: z.string().catch(''),
});
export type Pass = z.infer<typeof passSchema>;

/** An image or a page opens without a token, so its link carries its own short-lived permission. */
export class PhotoLinks {
  readonly #key: Buffer;

  constructor(key: Buffer) {
    this.#key = key;
  }

  linksTo(photoId: string, now: number): { url: string; thumbnail_url: string } {
    const pass = this.passFor(photoId, now);
    return {
      url: `/photos/${photoId}?${pass}`,
      thumbnail_url: `/photos/${photoId}/thumbnail?${pass}`,
    };
  }

  /** The query string that opens this subject and no other. */
  passFor(subject: string, now: number): string {
    const expires = Math.ceil((now + LIFETIME) / EXPIRY_STEP) * EXPIRY_STEP;
    return `expires=${expires}&signature=${this.#sign(subject, expires)}`;
  }

  /** Returns the seconds that the pass has left. */
  requirePass(subject: string, { expires, signature }: Pass, now: number): number {
    const expected = Buffer.from(this.#sign(subject, expires));
    const given = Buffer.from(signature);
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
      throw new Refusal('forbidden', 'This link is not valid');
    }
    const secondsLeft = Math.floor((expires - now) / SECOND);
    if (secondsLeft <= 0) throw new Refusal('expired', 'This link has expired. Reload the order.');
    return secondsLeft;
  }

  #sign(subject: string, expires: number): string {
    return createHmac('sha256', this.#key).update(`${subject} ${expires}`).digest('base64url');
  }
}
