/** A closed page sends nothing, but the browser can be asked not to evict what waits. */
export async function protectUnsentWork(): Promise<void> {
  await navigator.storage.persist();
}
