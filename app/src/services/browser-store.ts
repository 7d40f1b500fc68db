import { createStore, type UseStore } from 'idb-keyval';

/** An IndexedDB store whose writes resolve once they are on disk, which is not the default. */
export function durableStore(name: string): UseStore {
  const withStore = createStore(`container-dispatch-${name}`, name);
  return (mode, work) =>
    withStore('readonly', ({ transaction: { db } }) =>
      work(db.transaction(name, mode, { durability: 'strict' }).objectStore(name)),
    );
}
