import { NotSaved } from '@dispatch/sync';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { timeTaken } from '../utils/exif-time';
import {
  JPEG_QUALITY,
  lending,
  sizeToSend,
  UnreadablePhoto,
  type Camera,
  type Jpeg,
  type PickedPhoto,
} from './camera-types';
import { deleteTemporary, pick, recover } from './system-picker';

/** Measures the decoded image, which is upright. The picker's own measures may be 0 or sideways. */
async function decodeAtSendingSize(picked: PickedPhoto): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(picked.uri);
  try {
    const original = await context.renderAsync();
    const size = sizeToSend(original);
    original.release();
    return await context.resize(size).renderAsync();
  } catch (cause) {
    throw new UnreadablePhoto(picked, cause);
  } finally {
    context.release();
    deleteTemporary(new File(picked.uri));
  }
}

async function saveAsJpeg(image: ImageRef): Promise<string> {
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } catch (cause) {
    throw new NotSaved(cause);
  } finally {
    image.release();
  }
}

async function toJpeg(picked: PickedPhoto): Promise<Jpeg> {
  const uri = await saveAsJpeg(await decodeAtSendingSize(picked));
  const file = new File(uri);
  return {
    uri,
    part: { uri, name: 'photo.jpg', type: 'image/jpeg' },
    bytes: file.size,
    source: picked.source,
    taken_at: timeTaken(picked.exif),
    release: () => deleteTemporary(file),
  };
}

export const camera: Camera = { pick, recover, toJpeg, withJpeg: lending(toJpeg) };
