import type { FastifyInstance } from 'fastify';
import { Refusal } from '../services/refusal';
import type { Scope } from '../services/scope';
import { ROLES_WITH_ACCESS } from './api';

/** Checks the caller before a byte of the body is read. A route that names no access does not start. */
export function guardRoutes(
  api: FastifyInstance,
  authenticate: (accessToken: string) => Promise<Scope>,
): void {
  api.decorateRequest('scope');

  api.addHook('onRoute', ({ url, config }) => {
    if (!config?.access) throw new Error(`${url} does not say who may call it`);
  });

  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    const { access = 'admin' } = request.routeOptions.config;
    if (access === 'public') return;
    const scope = await authenticate(request.headers.authorization?.replace(/^bearer /i, '') ?? '');
    if (!ROLES_WITH_ACCESS[access].some((role) => role === scope.user.role)) {
      throw new Refusal('forbidden', 'Your role does not allow this');
    }
    request.scope = scope;
  });
}
