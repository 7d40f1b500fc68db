import { limits } from '@dispatch/domain';
import sharp, { type Sharp } from 'sharp';
import { invalid, Refusal } from './refusal';

// Each photo is decoded once, so a cache would only hold memory. Requests supply the parallelism.
sharp.cache(false);
sharp.concurrency(1);

const THUMBNAIL_EDGE = 400;

/** Checked before decoding, so that an upload never reaches the decoder of any other format. */
const SIGNATURES = { jpeg: /^\xff\xd8\xff/, png: /^\x89PNG\r\n/, webp: /^RIFF.{4}WEBP/s };

export type ImageFormat = keyof typeof SIGNATURES;

const open = (image: Buffer | string): Sharp =>
  sharp(image, { failOn: 'error', limitInputPixels: false });

/** The format of an image that decodes to its last row. Anything else is refused. */
export async function checkWholeImage(bytes: Buffer): Promise<ImageFormat> {
  const head = bytes.toString('latin1', 0, 12);
  const format = (Object.keys(SIGNATURES) as ImageFormat[]).find((f) => SIGNATURES[f].test(head));
  if (!format) {
    throw invalid({ file: 'Send a JPEG, PNG or WebP image. Convert HEIC photos to JPEG first.' });
  }
  const damaged = (): never => {
    throw invalid({ file: 'The image is damaged or incomplete' });
  };
  const { width, height } = await open(bytes).metadata().catch(damaged);
  if (width * height > limits.photoPixels) {
    const megapixels = limits.photoPixels / 1e6;
    throw new Refusal('too_large', `A photo can have at most ${megapixels} megapixels`);
  }
  // Shrinking lets the decoder skip most of its work while it still reads every byte.
  await open(bytes).resize(16, 16, { fit: 'fill' }).raw().toBuffer().catch(damaged);
  return format;
}

export function drawThumbnail(file: string): Promise<Buffer> {
  return open(file)
    .autoOrient()
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 70 })
    .toBuffer();
}
