import type { PhotoFiles, Cancel } from '@dispatch/sync';
import { del, get, set } from 'idb-keyval';
import { durableStore } from './browser-store';

const photos = durableStore('photos');

export const photoFiles: PhotoFiles = {
  async keep(name, temporaryUri) {
    const picture = await fetch(temporaryUri);
    await set(name, await picture.blob(), photos);
  },
  async open(name) {
    const part = await get<Blob>(name, photos);
    return part ? { part, bytes: part.size } : null;
  },
  remove: (name) => del(name, photos),
};

export function lendPhotoUri(name: string, show: (uri: string | null) => void): Cancel {
  let stopped = false;
  const lent = get<Blob>(name, photos).then(
    (photo) => (photo ? URL.createObjectURL(photo) : null),
    () => null,
  );
  void lent.then((uri) => stopped || show(uri));
  return () => {
    stopped = true;
    void lent.then((uri) => uri && URL.revokeObjectURL(uri));
  };
}
