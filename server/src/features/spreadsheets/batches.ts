import { setImmediate as nextTurn } from 'node:timers/promises';

const BATCH_ROWS = 500;

/** Other requests get their turn between batches. */
export async function* inBatches<Item>(
  items: readonly Item[],
  size = BATCH_ROWS,
): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await nextTurn();
    yield items.slice(start, start + size);
  }
}

export function addTo<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
