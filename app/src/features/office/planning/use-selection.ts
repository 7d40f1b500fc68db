import type { Order } from '@dispatch/domain';
import { useCallback, useState } from 'react';

export interface Selection {
  /** By id, as they were when selected. Null while a tap opens an order instead of selecting it. */
  seen: ReadonlyMap<string, Order> | null;
  /** Selects these orders, or if all of them are selected, none of them. */
  toggle: (orders: Order[]) => void;
  /** Selects nothing, ready for more. */
  clear: () => void;
  end: () => void;
}

export function useSelection(): Selection {
  const [seen, setSeen] = useState<Selection['seen']>(null);
  const toggle = useCallback(
    (orders: Order[]) =>
      setSeen((before) => {
        const after = new Map(before);
        const areSelected = orders.every(({ id }) => after.has(id));
        for (const order of orders) {
          if (areSelected) after.delete(order.id);
          else after.set(order.id, order);
        }
        return after;
      }),
    [],
  );
  return { seen, toggle, clear: () => setSeen(new Map()), end: () => setSeen(null) };
}
