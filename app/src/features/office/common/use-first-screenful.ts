import { useDeferredValue } from 'react';

/** The first items at once, and all of them as soon as those are on screen. */
export function useFirstScreenful<Item>(items: Item[], count: number): Item[] {
  const isOnScreen = useDeferredValue(true, false);
  return isOnScreen ? items : items.slice(0, count);
}
