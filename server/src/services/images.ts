import { limits } from '@dispatch/domain';
import fastq from 'fastq';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { firstPassOf } from './interlaced-png';
import { invalid, Refusal } from './refusal';

// Each photo is decoded once, so a cache would only hold memory. Requests supply the parallelism.
sharp.cache(false);
sharp.concurrency(1);

/** Checked before decoding, so that an upload never reaches the decoder of any other format. */
const SIGNATURES = { jpeg: /^\xff\xd8\xff/, png: /^\x89PNG\r\n/, webp: /^RIFF.{4}WEBP/s };

export type ImageFormat = keyof typeof SIGNATURES;

/** The decoders tell their own trouble from a bad image only by its wording. */
const SERVERS_TROUBLE = /memory|allocat|thread|unable to open|file is missing|(system|unix) error/i;

/** The pixels of any photo that the app sends fit in this. */
const LIGHT_BYTES = 4 * limits.photoLongEdge ** 2;

/** From here on, an eighth of an image is still larger than its thumbnail. */
const VAST_BYTES = 8 * LIGHT_BYTES;

// A heavy image can take 400 MB and seconds, so those go one by one, and hold up only each other.
// Node has four threads for all decoding, files and passwords.
const run = (decode: () => Promise<Buffer>): Promise<Buffer> => decode();
const lanes = { light: fastq.promise(run, 3), heavy: fastq.promise(run, 1) };

const open = (image: string | Buffer): Sharp =>
  sharp(image, { failOn: 'error', limitInputPixels: false });

/** The format of an image that decodes to its last row. Anything else is refused. */
export async function checkWholeImage(file: string): Promise<ImageFormat> {
  const head = (await buffer(createReadStream(file, { end: 11 }))).toString('latin1');
  const format = (Object.keys(SIGNATURES) as ImageFormat[]).find((f) => SIGNATURES[f].test(head));
  if (!format) {
    throw invalid({ file: 'Send a JPEG, PNG or WebP image. Convert HEIC photos to JPEG first.' });
  }
  // Shrinking lets the decoder skip most of its work while it still reads every byte.
  await shrink(file, 16, (image) => image.raw()).catch((error: Error) => {
    const isServersTrouble = 'syscall' in error || SERVERS_TROUBLE.test(error.message);
    if (error instanceof Refusal || isServersTrouble) throw error;
    throw invalid({ file: 'The image is damaged or incomplete' });
  });
  return format;
}

/** An upright copy whose longer side is at most `edge`. */
export function drawJpeg(file: string, edge: number): Promise<Buffer> {
  return shrink(file, edge, (image) =>
    image.autoOrient().flatten({ background: 'white' }).jpeg({ quality: 70 }),
  );
}

async function shrink(
  file: string,
  edge: number,
  finish: (image: Sharp) => Sharp,
): Promise<Buffer> {
  const metadata = await open(file).metadata();
  requireSizeInLimits(metadata);
  const { format, isProgressive } = metadata;
  const held = bytesToHold(metadata);
  return lanes[held <= LIGHT_BYTES ? 'light' : 'heavy'].push(async () => {
    const isVastPng = format === 'png' && isProgressive && held > VAST_BYTES;
    const image = open(isVastPng ? await firstPassOf(await readFile(file)) : file);
    return finish(image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true })).toBuffer();
  });
}

function requireSizeInLimits({ width, height }: Metadata): void {
  const { photoPixels, photoSidePixels } = limits;
  if (width * height <= photoPixels && Math.max(width, height) <= photoSidePixels) return;
  const most = `${photoPixels / 1e6} megapixels, and ${photoSidePixels} pixels on a side`;
  throw new Refusal('too_large', `A photo can have at most ${most}`);
}

/** A plain JPEG is decoded a few rows at a time. Any other image may have to be held whole. */
function bytesToHold({ format, isProgressive, width, height, channels, depth }: Metadata): number {
  if (format === 'jpeg' && !isProgressive) return 0;
  return width * height * channels * (depth === 'uchar' ? 1 : 2);
}
