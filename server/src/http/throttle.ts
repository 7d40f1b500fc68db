import { MINUTE } from '@dispatch/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../services/refusal';

export const THROTTLE_WINDOW = 15 * MINUTE;

export interface Allowance<Request> {
  /** Requests in one window. */
  max: number;
  /** Whose allowance it is. By default, the network address's. */
  key?: (request: Request) => string;
}

export interface Throttle<Request> {
  /** Counts a request, or refuses it. */
  count(request: Request, reply: FastifyReply): Promise<void>;
  /** Takes back a request that turned out to be honest. */
  forgive(request: Request): Promise<void>;
}

/**
 * List allowances from the narrowest to the widest. A request that one refuses never reaches the
 * next, so one stuck phone cannot use up what its whole yard shares.
 */
export function throttle<Request extends FastifyRequest>(
  app: FastifyInstance,
  allowances: Allowance<Request>[],
): Throttle<Request> {
  const limiters = allowances.map(({ max, key }) =>
    app.createRateLimit({
      max,
      ...(key && { keyGenerator: (request) => key(request as Request) }),
    }),
  );
  return {
    async count(request, reply) {
      for (const limiter of limiters) {
        const usage = await limiter(request);
        if (usage.isAllowed || !usage.isExceeded) continue;
        void reply.header('retry-after', usage.ttlInSeconds);
        const minutes = Math.ceil(usage.ttl / MINUTE);
        throw new Refusal('slow_down', `Too many tries. Wait ${minutes} min and try again.`);
      }
    },
    async forgive(request) {
      for (const limiter of limiters) await limiter(request, { refund: true });
    },
  };
}
