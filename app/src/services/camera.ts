import { NotSaved } from '@dispatch/sync';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {
  CameraDenied,
  JPEG_QUALITY,
  sizeToSend,
  UnreadablePhoto,
  type Camera,
} from './camera-types';

function urisOf({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Measures the decoded image, which is upright. The picker's own measures may be 0 or sideways. */
async function decodeAtSendingSize(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const size = sizeToSend(original);
    original.release();
    return await context.resize(size).renderAsync();
  } catch (cause) {
    throw new UnreadablePhoto(cause);
  } finally {
    context.release();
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

function deleteTemporary(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It is in the cache folder, which the system empties by itself.
  }
}

export const camera: Camera = {
  async pick(source, atMost) {
    if (source === 'gallery') {
      const options = { allowsMultipleSelection: true, selectionLimit: atMost };
      return urisOf(await ImagePicker.launchImageLibraryAsync(options));
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new CameraDenied();
    return urisOf(await ImagePicker.launchCameraAsync());
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? urisOf(result) : [];
  },

  async withJpeg(pickedUri, work) {
    const temporaries = [pickedUri];
    try {
      const uri = await saveAsJpeg(await decodeAtSendingSize(pickedUri));
      temporaries.push(uri);
      const part = { uri, name: 'photo.jpg', type: 'image/jpeg' };
      return await work({ uri, part, bytes: new File(uri).size });
    } finally {
      temporaries.forEach(deleteTemporary);
    }
  },
};
