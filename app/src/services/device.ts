import { systemClock, type Device } from '@dispatch/sync';
import { randomUUID } from 'expo-crypto';
import { deviceStorage } from './device-storage';
import { photoFiles } from './photo-files';

export const device: Device = {
  storage: deviceStorage,
  photos: photoFiles,
  clock: systemClock,
  newId: randomUUID,
};
