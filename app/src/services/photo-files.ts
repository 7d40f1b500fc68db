import type { PhotoFiles, Cancel } from '@dispatch/sync';
import { Directory, File, Paths } from 'expo-file-system';

const folder = (): Directory => new Directory(Paths.document, 'photos');

export const photoFiles: PhotoFiles = {
  async keep(name, temporaryUri) {
    folder().create({ idempotent: true });
    await new File(temporaryUri).copy(new File(folder(), name));
  },
  async open(name) {
    const file = new File(folder(), name);
    if (!file.exists) return null;
    return { part: { uri: file.uri, name, type: 'image/jpeg' }, bytes: file.size };
  },
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};

/** Gives `show` an address that an Image can load until stopped, or null if the file is gone. */
export function lendPhotoUri(name: string, show: (uri: string | null) => void): Cancel {
  const file = new File(folder(), name);
  show(file.exists ? file.uri : null);
  return () => undefined;
}
