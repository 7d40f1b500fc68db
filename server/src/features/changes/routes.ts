import {
  CHANGES_WAIT,
  changesQuerySchema,
  changesWithIdentitySchema,
  deviceTokenSchema,
  newDeviceTokenSchema,
} from '@dispatch/domain';
import { byId, noContent, route, type Routes } from '../../http/api';
import { authenticate, identityOf } from '../accounts/sessions';
import { awaitChanges } from './changes';
import { forgetDevice, registerDevice } from './device-tokens';

export const changeRoutes: Routes = async (api) => {
  api.get(
    '/changes',
    route('signed-in', 'Wait for something to change', {
      querystring: changesQuerySchema,
      response: { 200: changesWithIdentitySchema },
    }),
    async ({ scope, query, headers }, reply) => {
      const waiting = new AbortController();
      const giveUp = (): void => waiting.abort();
      const deadline = setTimeout(giveUp, query.wait ? CHANGES_WAIT : 0);
      reply.raw.once('close', giveUp);
      try {
        const changes = await awaitChanges(scope, query.after, waiting.signal);
        if (!query.identity) return changes;
        const caller = await authenticate(scope, headers.authorization?.split(' ').at(-1) ?? '');
        return { ...changes, ...identityOf(caller) };
      } finally {
        clearTimeout(deadline);
      }
    },
  );

  api.post(
    '/device-tokens',
    route('signed-in', 'Register this device for job messages', {
      body: newDeviceTokenSchema,
      response: { 201: deviceTokenSchema },
    }),
    ({ scope, body }) => registerDevice(scope, body),
  );

  api.delete(
    '/device-tokens/:id',
    route('signed-in', 'Forget a device', { params: byId, response: noContent }),
    ({ scope, params }) => forgetDevice(scope, params.id),
  );
};
