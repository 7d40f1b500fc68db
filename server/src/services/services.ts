import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../db/schema';
import type { AccessTokens } from './access-tokens';
import type { BackgroundWork } from './background-work';
import type { ChangeFeed } from './change-feed';
import type { HealthCheck } from './health';
import type { Mailer } from './mailer';
import type { Passwords } from './passwords';
import type { PhotoFiles } from './photo-files';
import type { PhotoLinks } from './photo-links';
import type { RateLimits } from './rate-limits';

/** Milliseconds since 1970. The server reads the time from nowhere else. */
export type Clock = () => number;

/** All that a feature may use of the world outside it. */
export interface Services {
  db: Db;
  clock: Clock;
  log: FastifyBaseLogger;
  mailer: Mailer;
  passwords: Passwords;
  rateLimits: RateLimits;
  accessTokens: AccessTokens;
  photoFiles: PhotoFiles;
  photoLinks: PhotoLinks;
  changeFeed: ChangeFeed;
  health: HealthCheck;
  background: BackgroundWork;
  /** Where users reach this server. Never taken from a request, whose Host header anyone can set. */
  publicUrl: () => string;
}
