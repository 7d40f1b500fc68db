import { HOUR, MINUTE } from '@dispatch/domain';
import { createHmac, timingSafeEqual } from 'node:crypto';

const LIFETIME = HOUR;

/** Links made within one step are identical, so a browser that re-reads an order reuses its cache. */
const EXPIRY_STEP = 30 * MINUTE;

export interface PhotoPass {
  expires: number;
  signature: string;
}

/** An image element sends no token, so a photo's link carries its own short-lived permission. */
export class PhotoLinks {
  readonly #key: Buffer;

  constructor(key: Buffer) {
    this.#key = key;
  }

  linksTo(photoId: string, now: number): { url: string; thumbnail_url: string } {
    const expires = Math.ceil((now + LIFETIME) / EXPIRY_STEP) * EXPIRY_STEP;
    const pass = `expires=${expires}&signature=${this.#sign(photoId, expires)}`;
    return {
      url: `/photos/${photoId}?${pass}`,
      thumbnail_url: `/photos/${photoId}/thumbnail?${pass}`,
    };
  }

  isGenuine(photoId: string, { expires, signature }: PhotoPass): boolean {
    const expected = Buffer.from(this.#sign(photoId, expires));
    const given = Buffer.from(signature);
    return given.length === expected.length && timingSafeEqual(given, expected);
  }

  #sign(photoId: string, expires: number): string {
    return createHmac('sha256', this.#key).update(`${photoId} ${expires}`).digest('base64url');
  }
}
