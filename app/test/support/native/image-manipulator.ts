// Does with sharp what expo-image-manipulator does natively: decodes upright, resizes, and saves
// to the cache folder.
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const SaveFormat = { JPEG: 'jpeg' };

/** Native objects that hold a decoded image. */
export const unreleased = new Set<object>();

function held<Value extends object>(value: Value) {
  unreleased.add(value);
  return Object.assign(value, { release: () => unreleased.delete(value) });
}

function manipulate(uri: string) {
  let size: { width: number; height: number } | undefined;
  const context = held({
    resize(wanted: typeof size) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const upright = sharp(Buffer.from(await new File(uri).bytes())).autoOrient();
      const { data, info } = await upright
        .resize({ ...size, fit: 'fill' })
        .raw()
        .toBuffer({ resolveWithObject: true });
      const { width, height, channels } = info;
      return held({
        width,
        height,
        async saveAsync({ format, compress }) {
          const file = new File(Paths.cache, `${randomUUID()}.jpg`);
          const image = sharp(data, { raw: { width, height, channels } });
          file.write(await image.toFormat(format, { quality: compress * 100 }).toBuffer());
          return { uri: file.uri, width, height };
        },
      });
    },
  });
  return context;
}

export const ImageManipulator = { manipulate };
