import { SECOND } from '@dispatch/domain';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { CameraDenied, PickerWontOpen, type PhotoSource, type PickedPhoto } from './camera-types';

const LONGEST_OPENING = 3 * SECOND;

/** When the picker that has yet to answer was opened. */
let openSince: number | null = null;

export function deleteTemporary(file: File): void {
  try {
    file.delete();
  } catch {
    // It is in the cache folder, which the system empties by itself.
  }
}

/** Android's camera writes straight into this folder, also after the app has been ended. */
function pickerFiles(): File[] {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

/** Takes a photo out of the picker's folder, which so holds only what never reached the app. */
async function collect(photo: PickedPhoto): Promise<PickedPhoto> {
  const file = new File(photo.uri);
  await file.move(Paths.cache);
  return { ...photo, uri: file.uri };
}

function collectAll(
  { assets }: ImagePicker.ImagePickerResult,
  source: PhotoSource,
): Promise<PickedPhoto[]> {
  return Promise.all(
    (assets ?? []).map(({ uri, fileName, exif }) => collect({ uri, source, name: fileName, exif })),
  );
}

function launch(source: PhotoSource, atMost: number): Promise<ImagePicker.ImagePickerResult> {
  const options = { allowsMultipleSelection: true, selectionLimit: atMost, exif: true };
  const opening =
    source === 'camera'
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync(options);
  return opening.catch((cause: unknown) => {
    throw new PickerWontOpen(source, cause);
  });
}

export async function pick(source: PhotoSource, atMost: number): Promise<PickedPhoto[]> {
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new CameraDenied();
  }
  const earlier = openSince;
  if (earlier === null) pickerFiles().forEach(deleteTemporary);
  openSince ??= Date.now();
  const result = await launch(source, atMost).finally(() => earlier ?? (openSince = null));
  // Once Android has destroyed the screen behind a picker, that picker never answers, and the module
  // takes every later one as cancelled.
  const isStuck = result.canceled && earlier !== null && Date.now() - earlier > LONGEST_OPENING;
  if (isStuck) throw new PickerWontOpen(source);
  return collectAll(result, source);
}

/** The module keeps a result only if Android destroyed the screen in good order, not if it killed it. */
export async function recover(): Promise<PickedPhoto[]> {
  const shots = pickerFiles().filter(({ size }) => size > 0);
  const pending = await ImagePicker.getPendingResultAsync().catch(() => null);
  if (shots.length === 0 && pending && 'assets' in pending) return collectAll(pending, 'gallery');
  const photos = await Promise.all(shots.map(({ uri }) => collect({ uri, source: 'camera' })));
  pickerFiles().forEach(deleteTemporary);
  return photos;
}
