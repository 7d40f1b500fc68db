import type { AxiosAdapter } from 'axios';

/** Ends a subscription or a timer. */
export type Cancel = () => void;

export interface DeviceStorage {
  read(key: string): Promise<string | null>;
  /** Replaces the value whole or not at all, and resolves once it is on disk. */
  write(key: string, value: string): Promise<void>;
  /** Runs work while nothing else on the device, another browser tab included, holds this name. */
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Tells of another browser tab's writes. */
  onWriteElsewhere(listener: (key: string) => void): Cancel;
}

export interface PhotoUpload {
  /** What the platform's FormData takes as a file. */
  part: Blob | { uri: string; name: string; type: string };
  bytes: number;
}

/** Durable photo files, by name: an app update may move the folder that holds them. */
export interface PhotoFiles {
  keep(name: string, temporaryUri: string): Promise<void>;
  /** Null when the file is gone. */
  open(name: string): Promise<PhotoUpload | null>;
  remove(name: string): Promise<void>;
}

export interface Clock {
  now(): number;
  after(delay: number, callback: () => void): Cancel;
}

/** All that this package needs from the outside, so that one queue runs in the app and in Node. */
export interface Device {
  storage: DeviceStorage;
  photos: PhotoFiles;
  clock: Clock;
  newId(): string;
  /** Left out, axios uses the platform's own. */
  network?: AxiosAdapter;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delay, callback) {
    const timer = setTimeout(callback, delay);
    return () => clearTimeout(timer);
  },
};
