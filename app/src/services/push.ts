import {
  deviceTokenSchema,
  type DeviceToken,
  type JobMessage,
  type NewDeviceToken,
} from '@dispatch/domain';
import { ChangeFeed, type Connection, type Cancel } from '@dispatch/sync';
import { Platform } from 'react-native';
import { device } from './device';
import { onNetworkHint } from './network';

/** Where a push vendor would plug in. */
export interface PushService {
  /** Stores this device's token through the server. Safe to repeat. */
  register(userId: string): Promise<DeviceToken>;
  unregister(): Promise<void>;
  /** Hands over each batch of messages. An empty one says that some may have been missed. */
  onMessage(handler: (batch: JobMessage[]) => void): Cancel;
}

/** The half of a PushService that keeps a DeviceToken on the server, wherever tokens come from. */
export function tokenRegistry(
  connection: Connection,
  tokenFor: (userId: string) => Promise<string>,
): Omit<PushService, 'onMessage'> {
  let registration: Promise<DeviceToken> | null = null;

  async function store(userId: string): Promise<DeviceToken> {
    const platform = Platform.OS as NewDeviceToken['platform'];
    const body: NewDeviceToken = { platform, token: await tokenFor(userId) };
    return connection.call({
      method: 'POST',
      url: '/device-tokens',
      body,
      expect: deviceTokenSchema,
    });
  }

  return {
    register: (userId) =>
      (registration ??= store(userId).catch((error: unknown) => {
        registration = null;
        throw error;
      })),
    async unregister() {
      const ending = registration;
      registration = null;
      if (!ending) return;
      await connection.call({ method: 'DELETE', url: `/device-tokens/${(await ending).id}` });
    },
  };
}

/** With no vendor to issue a token, the device makes one up and keeps it. */
async function ownToken(): Promise<string> {
  const key = 'device-token';
  const stored = await device.storage.read(key);
  if (stored) return stored;
  const token = device.newId();
  await device.storage.write(key, token);
  return token;
}

/** Messages from our own server, which reach the app for as long as it is running. */
export function serverPush(connection: Connection): PushService {
  const handlers = new Set<(batch: JobMessage[]) => void>();
  const feed = new ChangeFeed(connection, device.clock, (batch) =>
    handlers.forEach((handler) => handler(batch)),
  );
  let cancelHints: Cancel | undefined;
  return {
    ...tokenRegistry(connection, ownToken),
    onMessage(handler) {
      if (handlers.size === 0) {
        cancelHints = onNetworkHint(() => feed.start());
        feed.start();
      }
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
        if (handlers.size > 0) return;
        cancelHints?.();
        feed.stop();
      };
    },
  };
}
