import { createStore, type UseStore } from 'idb-keyval';

/** An IndexedDB store whose writes resolve once they are on disk, which is not the default. */
export function durableStore(name: string): UseStore {
  const withStore = createStore(`container-dispatch-${name}`, name);
  return (mode, work) =>
    withStore('readonly', (store) => {
      if (mode === 'readonly') return work(store);
      // Left to end by themselves, each transaction would wait for another turn of a busy page.
      store.transaction.commit();
      const durable = store.transaction.db.transaction(name, mode, { durability: 'strict' });
      const written = work(durable.objectStore(name));
      durable.commit();
      return written;
    });
}
