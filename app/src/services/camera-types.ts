import { limits, type PhotoSource } from '@dispatch/domain';
import type { PhotoUpload } from '@dispatch/sync';
import type { ExifTimes } from '../utils/exif-time';

export type { PhotoSource };

/** A temporary file, as the camera or the gallery left it. */
export interface PickedPhoto {
  uri: string;
  source: PhotoSource;
  /** What the gallery calls it. */
  name?: string | null;
  /** The file's tags, where the picker has read them. */
  exif?: ExifTimes | null;
}

/** An upright, compressed copy. */
export interface Jpeg extends PhotoUpload {
  uri: string;
  source: PhotoSource;
  /** When a photo from the gallery was taken, if its file tells. */
  taken_at: string | null;
  /** Deletes the copy. */
  release(): void;
}

export interface Camera {
  /** Resolves with none if the user backs out. Pass each to `toJpeg` or `withJpeg`. */
  pick(source: PhotoSource, atMost: number): Promise<PickedPhoto[]>;
  /** What was picked while Android had ended the app. It is handed over once. */
  recover(): Promise<PickedPhoto[]>;
  /** Uses up the picked file. */
  toJpeg(picked: PickedPhoto): Promise<Jpeg>;
  /** Lends the copy to `work`, and then releases it. */
  withJpeg<Result>(picked: PickedPhoto, work: (jpeg: Jpeg) => Promise<Result>): Promise<Result>;
}

export function lending(toJpeg: Camera['toJpeg']): Camera['withJpeg'] {
  return async (picked, work) => {
    const jpeg = await toJpeg(picked);
    try {
      return await work(jpeg);
    } finally {
      jpeg.release();
    }
  };
}

export class CameraDenied extends Error {
  constructor() {
    super(
      'Photos are the proof that a job was done, so the app needs the camera. ' +
        'Allow it in the settings, or choose a photo from the gallery.',
    );
  }
}

export class PickerWontOpen extends Error {
  constructor(source: PhotoSource, cause?: unknown) {
    super(
      `The ${source} will not open. Close the app completely, and open it again. ` +
        'What you entered for a job is kept.',
      { cause },
    );
  }
}

export class UnreadablePhoto extends Error {
  constructor({ source, name }: PickedPhoto, cause: unknown) {
    const photo = (source === 'gallery' && name) || 'This photo';
    super(`${photo} can't be read. Take it again, or choose a JPEG or PNG.`, { cause });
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
