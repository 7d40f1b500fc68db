import type { DeviceStorage } from '@dispatch/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

const locks = new Map<string, Mutex>();

export const deviceStorage: DeviceStorage = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  exclusive(name, work) {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(work);
  },
  // A phone runs one copy of the app, background tasks included.
  onWriteElsewhere: () => () => undefined,
};
