import { workdayQuerySchema, workdaySchema } from '@dispatch/domain';
import { route, type Routes } from '../../http/api';
import { inSnapshot } from '../../services/scope';
import { readWorkday } from './workday';

export const workdayRoutes: Routes = async (api) => {
  api.get(
    '/workday',
    route('driver', 'Read all that a phone needs in order to work without signal', {
      querystring: workdayQuerySchema,
      response: { 200: workdaySchema },
    }),
    ({ scope, query }) => inSnapshot(scope, (snapshot) => readWorkday(snapshot, query)),
  );
};
