import type { DeviceStorage } from '@dispatch/sync';
import { get, set } from 'idb-keyval';
import { durableStore } from './browser-store';

// AsyncStorage would be localStorage here, which loses its last seconds when the browser is killed.
const records = durableStore('records');
const otherTabs = new BroadcastChannel('container-dispatch-writes');

export const deviceStorage: DeviceStorage = {
  read: async (key) => (await get<string>(key, records)) ?? null,
  async write(key, value) {
    await set(key, value, records);
    otherTabs.postMessage(key);
  },
  exclusive: (name, work) => navigator.locks.request(name, work),
  onWriteElsewhere(listener) {
    const hear = ({ data }: MessageEvent<string>): void => listener(data);
    otherTabs.addEventListener('message', hear);
    return () => otherTabs.removeEventListener('message', hear);
  },
};
