import { MINUTE } from '@dispatch/domain';
import { errors, jwtVerify, SignJWT } from 'jose';

const LIFETIME = 15 * MINUTE;
const ALGORITHM = 'HS256';

export interface AccessClaims {
  /** The user's `auth_subject`. */
  sub: string;
  /** The session's id. */
  sid: string;
}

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
  return {
    issue: (claims, now) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt(new Date(now))
        .setExpirationTime(new Date(now + LIFETIME))
        .sign(key),

    async read(token, now) {
      try {
        const options = { algorithms: [ALGORITHM], currentDate: new Date(now) };
        return (await jwtVerify<AccessClaims>(token, key, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
