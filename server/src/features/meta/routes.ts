import { healthSchema } from '@dispatch/domain';
import { z } from 'zod';
import { route, type Routes } from '../../http/api';

export const metaRoutes: Routes = async (api) => {
  api.get(
    '/health',
    route('public', 'Check that the server answers', { response: { 200: healthSchema } }),
    async () => ({ service: 'container-dispatch' as const }),
  );

  api.get(
    '/openapi.json',
    route('public', 'Read this description', { response: { 200: z.unknown() } }),
    async () => api.swagger(),
  );
};
