import { healthSchema, isEmpty } from '@dispatch/domain';
import { z } from 'zod';
import { route, type Routes } from '../../http/api';

export const metaRoutes: Routes = async (api, { services }) => {
  api.get(
    '/health',
    route('public', 'Check that the server can do its work', {
      querystring: z.object({
        checks: z.stringbool().default(true).describe('False asks only whether it answers'),
      }),
      response: { 200: healthSchema, 503: healthSchema },
    }),
    async ({ query }, reply) => {
      const service = 'container-dispatch';
      const problems = query.checks ? await services.health.problems() : {};
      return isEmpty(problems)
        ? reply.send({ service })
        : reply.code(503).send({ service, problems });
    },
  );

  api.get(
    '/openapi.json',
    route('public', 'Read this description', { response: { 200: z.unknown() } }),
    async () => api.swagger(),
  );
};
