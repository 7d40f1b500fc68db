import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

let plain: Promise<Buffer> | undefined;

/** The same picture with a random comment in it, so that no two have the same bytes. */
export function withUniqueComment(jpeg: Buffer): Buffer {
  const comment = Buffer.from(randomUUID());
  const marker = Buffer.from([0xff, 0xfe, 0, comment.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), marker, comment, jpeg.subarray(2)]);
}

/** A small, whole JPEG that differs from every other. */
export async function uniqueJpeg(): Promise<Buffer> {
  plain ??= sharp({ create: { width: 64, height: 48, channels: 3, background: '#e8a317' } })
    .jpeg()
    .toBuffer();
  return withUniqueComment(await plain);
}

/** Noise does not compress, so this JPEG is about as heavy as a photo of its size can be. */
export function noisyJpeg(width: number, height: number): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'black', noise } })
    .jpeg()
    .toBuffer();
}
