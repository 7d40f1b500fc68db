import sharp from 'sharp';
import { expect, test } from 'vitest';
import { firstPassOf } from '../src/services/interlaced-png';
import { noisyJpeg } from './support/photos';

const photo = sharp(await noisyJpeg(203, 101)).withMetadata({ orientation: 6 });
const kinds = {
  colour: () => photo.clone(),
  '16 bits with alpha': () => photo.clone().ensureAlpha(0.5).toColourspace('rgb16'),
  grey: () => photo.clone().toColourspace('b-w'),
  'a palette of 4': () => photo.clone().png({ colours: 4 }),
};

const pixelsOf = (png: Buffer) =>
  sharp(png, { ignoreIcc: true }).raw().toBuffer({ resolveWithObject: true });

test.each(Object.entries(kinds))('the first pass is every eighth pixel: %s', async (_, make) => {
  const png = await make().png({ progressive: true }).toBuffer();
  const small = await firstPassOf(png);
  expect(await sharp(small).metadata()).toMatchObject({ width: 26, height: 13, orientation: 6 });

  const { data, info } = await pixelsOf(png);
  const expected = data.filter((_, index) => {
    const pixel = Math.floor(index / info.channels);
    return (pixel % info.width) % 8 === 0 && Math.floor(pixel / info.width) % 8 === 0;
  });
  expect((await pixelsOf(small)).data).toEqual(expected);
  await expect(firstPassOf(png.subarray(0, -100))).rejects.toThrow();
});
