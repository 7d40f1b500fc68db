import { limits } from '@dispatch/domain';
import type { PhotoUpload } from '@dispatch/sync';

export type PhotoSource = 'camera' | 'gallery';

/** Valid only inside the `withJpeg` call that made it. */
export interface Jpeg extends PhotoUpload {
  uri: string;
}

export interface Camera {
  /** Resolves with temporary URIs, and with none if the user backs out. Pass each to `withJpeg`. */
  pick(source: PhotoSource, atMost: number): Promise<string[]>;
  /** What was picked while Android had ended the app. It is handed over once. */
  recover(): Promise<string[]>;
  /** Lends an upright, compressed copy to `work`, then deletes it along with the picked file. */
  withJpeg<Result>(pickedUri: string, work: (jpeg: Jpeg) => Promise<Result>): Promise<Result>;
}

export class CameraDenied extends Error {
  constructor() {
    super(
      'Photos are the proof that a job was done, so the app needs the camera. ' +
        'Allow it in the settings, or choose a photo from the gallery.',
    );
  }
}

export class UnreadablePhoto extends Error {
  constructor(cause: unknown) {
    super("This photo can't be read. Take it again, or choose a JPEG or PNG.", { cause });
  }
}

/** Leaves a phone's photo at about 300 KB, with a container's number still sharp. */
export const JPEG_QUALITY = 0.6;

interface Size {
  width: number;
  height: number;
}

/** The size that a photo is sent at. A small one is never enlarged. */
export function sizeToSend({ width, height }: Size): Size {
  const scale = Math.min(1, limits.photoLongEdge / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
