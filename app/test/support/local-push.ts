import type { JobMessage } from '@dispatch/domain';
import type { Connection } from '@dispatch/sync';
import { tokenRegistry, type PushService } from '../../src/services/push';

/** The PushService for tests: a fake token, and messages on demand. */
export function localPush(connection: Connection) {
  const handlers = new Set<(batch: JobMessage[]) => void>();
  const push: PushService = {
    ...tokenRegistry(connection, async (userId) => `fake-token-${userId}`),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
  return { ...push, trigger: (...batch: JobMessage[]) => handlers.forEach((hear) => hear(batch)) };
}
