import { SECOND } from '@dispatch/domain';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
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

/** Exists while the gallery is open, since the files that it leaves look like the camera's. */
const galleryMark = (): File => new File(Paths.cache, 'gallery-open');

function clearLeftovers(): void {
  [...pickerFiles(), galleryMark()].forEach(deleteTemporary);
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
  return opening.catch((cause: { code?: string }) => {
    // Before Android 10, the module itself asks for storage as well.
    if (cause.code === 'ERR_USER_REJECTED_PERMISSIONS') throw new CameraDenied();
    throw new PickerWontOpen(source, cause);
  });
}

/**
 * Once Android has destroyed the screen behind a picker, that picker never answers, and the module
 * takes every later one as cancelled. On iOS a later one takes its place.
 */
export async function pick(source: PhotoSource, atMost: number): Promise<PickedPhoto[]> {
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new CameraDenied();
  }
  if (openSince === null) clearLeftovers();
  else if (Platform.OS === 'android') {
    if (Date.now() - openSince > LONGEST_OPENING) throw new PickerWontOpen(source);
    return [];
  }
  if (source === 'gallery') galleryMark().write('');
  openSince = Date.now();
  try {
    return await collectAll(await launch(source, atMost), source);
  } finally {
    openSince = null;
    deleteTemporary(galleryMark());
  }
}

/** The module keeps a result only if Android destroyed the screen in good order, not if it killed it. */
export async function recover(): Promise<PickedPhoto[]> {
  const source = galleryMark().exists ? 'gallery' : 'camera';
  const left = pickerFiles().filter(({ size }) => size > 0);
  const pending = await ImagePicker.getPendingResultAsync().catch(() => null);
  const photos =
    pending && 'assets' in pending
      ? await collectAll(pending, source)
      : await Promise.all(left.map(({ uri }) => collect({ uri, source })));
  clearLeftovers();
  return photos;
}
