import { MINUTE, SECOND } from '@dispatch/domain';
import { errors, jwtVerify, SignJWT } from 'jose';

const LIFETIME = 15 * MINUTE;
const ALGORITHM = 'HS256';
const REMEMBERED_TOKENS = 1000;

export interface AccessClaims {
  /** The user's `auth_subject`. */
  sub: string;
  /** The session's id. */
  sid: string;
}

type Verified = AccessClaims & { exp: number };

export interface AccessTokens {
  issue(claims: AccessClaims, now: number): Promise<string>;
  /** Undefined for a token that is not ours, or has expired. */
  read(token: string, now: number): Promise<AccessClaims | undefined>;
}

export async function createAccessTokens(secret: Buffer): Promise<AccessTokens> {
  const key = await crypto.subtle.importKey(
    'raw',
    new Uint8Array(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // Verifying runs in the thread pool, where every request would queue behind photos being decoded.
  const verified = new Map<string, Verified>();

  return {
    issue: (claims, now) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt(new Date(now))
        .setExpirationTime(new Date(now + LIFETIME))
        .sign(key),

    async read(token, now) {
      const known = verified.get(token);
      if (known && now < known.exp * SECOND) return known;
      try {
        const options = { algorithms: [ALGORITHM], currentDate: new Date(now) };
        const { payload } = await jwtVerify<Verified>(token, key, options);
        if (verified.size >= REMEMBERED_TOKENS) verified.clear();
        verified.set(token, payload);
        return payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
