import type { PhotoFiles, Cancel } from '@dispatch/sync';
import { del, get, set } from 'idb-keyval';
import { durableStore } from './browser-store';

const photos = durableStore('photos');

/** Photos are stored as bytes, since a private WebKit session stores no Blob. 0.1.0 stored Blobs. */
async function read(name: string): Promise<Blob | undefined> {
  const stored = await get<ArrayBuffer | Blob>(name, photos);
  return stored && new Blob([stored], { type: 'image/jpeg' });
}

export const photoFiles: PhotoFiles = {
  async keep(name, temporaryUri) {
    const picture = await fetch(temporaryUri);
    await set(name, await picture.arrayBuffer(), photos);
  },
  async open(name) {
    const part = await read(name);
    return part ? { part, bytes: part.size } : null;
  },
  remove: (name) => del(name, photos),
};

export function lendPhotoUri(name: string, show: (uri: string | null) => void): Cancel {
  let stopped = false;
  const lent = read(name).then(
    (photo) => (photo ? URL.createObjectURL(photo) : null),
    () => null,
  );
  void lent.then((uri) => stopped || show(uri));
  return () => {
    stopped = true;
    void lent.then((uri) => uri && URL.revokeObjectURL(uri));
  };
}
