import type { PhotoFiles } from '@dispatch/sync';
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
