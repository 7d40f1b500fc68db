import type { DeviceToken, NewDeviceToken } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { notFound } from '../../services/refusal';
import type { Scope } from '../../services/scope';

/** A token names a device, so on a shared phone it passes to whoever signed in last. */
export function registerDevice(
  { db, user }: Scope,
  { platform, token }: NewDeviceToken,
): Promise<DeviceToken> {
  const holder = { user_id: user.id, platform, endpoint_ref: '/changes' };
  return db
    .insertInto('device_tokens')
    .values({ ...holder, id: randomUUID(), token })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function forgetDevice({ db, user }: Scope, id: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('device_tokens')
    .where('id', '=', id)
    .where('user_id', '=', user.id)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw notFound('device');
}
