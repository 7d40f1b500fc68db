import type { Order } from '@dispatch/domain';
import { useCallback, useState } from 'react';

export interface Selection {
  /** Null while a tap opens an order instead of selecting it. */
  ids: ReadonlySet<string> | null;
  /** Selects these orders, or if all of them are selected, none of them. */
  toggle: (orders: Order[]) => void;
  /** Selects nothing, ready for more. */
  clear: () => void;
  end: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<Selection['ids']>(null);
  const toggle = useCallback(
    (orders: Order[]) =>
      setIds((before) => {
        const after = new Set(before);
        const change = orders.every(({ id }) => after.has(id)) ? 'delete' : 'add';
        for (const { id } of orders) after[change](id);
        return after;
      }),
    [],
  );
  return { ids, toggle, clear: () => setIds(new Set()), end: () => setIds(null) };
}
