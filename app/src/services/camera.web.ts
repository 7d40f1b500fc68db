import { parse } from 'exifr/dist/lite.umd.js';
import { timeTaken, type ExifTimes } from '../utils/exif-time';
import {
  JPEG_QUALITY,
  lending,
  sizeToSend,
  UnreadablePhoto,
  type Camera,
  type Jpeg,
  type PickedPhoto,
} from './camera-types';

// In a browser, Expo's picker drops every file if one is no image, and its resizing blocks the page.

async function encodeAtSendingSize(file: Blob): Promise<Blob> {
  const image = await createImageBitmap(file);
  try {
    const { width, height } = sizeToSend(image);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('No memory for a canvas');
    // JPEG has no transparency, and would turn it black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  } finally {
    image.close();
  }
}

/** A file without tags, or with broken ones, is still a photo. */
async function readTags(file: Blob): Promise<ExifTimes | undefined> {
  const tags = parse(await file.arrayBuffer(), { reviveValues: false }) as Promise<ExifTimes>;
  return tags.catch(() => undefined);
}

async function toJpeg(picked: PickedPhoto): Promise<Jpeg> {
  const { source } = picked;
  try {
    const file = await (await fetch(picked.uri)).blob();
    const part = await encodeAtSendingSize(file);
    const taken_at = source === 'gallery' ? timeTaken(await readTags(file)) : null;
    const uri = URL.createObjectURL(part);
    return {
      uri,
      part,
      bytes: part.size,
      source,
      taken_at,
      release: () => URL.revokeObjectURL(uri),
    };
  } catch (cause) {
    throw new UnreadablePhoto(picked, cause);
  } finally {
    URL.revokeObjectURL(picked.uri);
  }
}

export const camera: Camera = {
  pick(source) {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: source === 'gallery',
      hidden: true,
    });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    return new Promise((resolve) => {
      input.onchange = input.oncancel = () => {
        const files = [...(input.files ?? [])];
        resolve(files.map((file) => ({ uri: URL.createObjectURL(file), source, name: file.name })));
        input.remove();
      };
      // Safari forgets an input that is not in the page while the camera is open.
      document.body.appendChild(input).click();
    });
  },

  recover: async () => [],
  toJpeg,
  withJpeg: lending(toJpeg),
};
