import { messages, type DayPlan, type Order, type PlanMoves } from '@dispatch/domain';
import { useState } from 'react';
import { failureOf } from '../../../services/failure';
import { newsOf } from '../orders/order-words';
import { isMovable } from './columns';
import { useMoveOrdersMutation } from './planning-api';

export type Target = Omit<PlanMoves, 'orders'>;

interface Mover {
  /** As the user last saw them. One that turns out to be closed is dropped. */
  orders: Order[];
  move: (target: Target) => Promise<unknown>;
}

/** The message must leave room for the drivers. */
const MOST_TOLD = 2;

/** Moves orders at the versions that were seen. A conflict is told once, and the next try goes on. */
export function useMove(plan: DayPlan, seen: Order[]): Mover {
  const [orders, setOrders] = useState(seen);
  const [moveOrders] = useMoveOrdersMutation();

  function explainConflict(error: unknown): never {
    const { code, order: refused } = failureOf(error);
    if (code !== 'stale' || !refused) throw error;
    const latestOf = (order: Order): Order =>
      [refused, ...plan.orders].find(
        ({ id, version }) => id === order.id && version > order.version,
      ) ?? order;
    setOrders(orders.map(latestOf).filter(isMovable));

    const changed = orders.filter((order) => latestOf(order) !== order);
    const lines = changed
      .slice(0, MOST_TOLD)
      .map((order) => [`#${order.number}`, ...newsOf(order, latestOf(order))].join(' · '));
    const others = changed.slice(MOST_TOLD).map(({ number }) => `#${number}`);
    if (others.length > 0) lines.push(`Also changed: ${others.join(', ')}`);
    throw new Error([messages.staleOrder, ...lines].join('\n'));
  }

  return {
    orders,
    move: (target) =>
      moveOrders({ ...target, orders: orders.map(({ id, version }) => ({ id, version })) })
        .unwrap()
        .catch(explainConflict),
  };
}
