import {
  compareStops,
  isClosed,
  stopsTooLate,
  type DayPlan,
  type Order,
  type User,
} from '@dispatch/domain';

export const SORT_LABELS = { window: 'By window', address: 'By address' };
export type UnassignedSort = keyof typeof SORT_LABELS;

/** A driver's orders, or without a driver the unassigned ones. */
export interface Column {
  key: string;
  title: string;
  driver?: User;
  data: Order[];
  tooLate: Order[];
}

const NO_WINDOW = '24:00';
const naturally = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

const SORT_KEYS: Record<UnassignedSort, (order: Order) => string> = {
  window: ({ window_start, window_end }) =>
    `${window_start ?? window_end ?? NO_WINDOW} ${window_end}`,
  // The street comes before the house number, so that neighbours stand together.
  address: ({ site_address }) => (site_address ?? '').replace(/^(\d\S*)\s+([^,]*)/, '$2 $1'),
};

/** A driver's stops of the day. An overdue job stands ahead of them, and is none of them. */
export function roundOf(plan: DayPlan, driverId: string): Order[] {
  return plan.orders
    .filter(({ driver_id, date }) => driver_id === driverId && date === plan.date)
    .sort(compareStops);
}

export function isMovable({ status }: Order): boolean {
  return !isClosed(status);
}

/** The unassigned orders, if there are any, and then each driver's. */
export function columnsOf(plan: DayPlan, sort: UnassignedSort): Column[] {
  const ordersOf = (driverId: string | null): Order[] =>
    plan.orders.filter(({ driver_id }) => driver_id === driverId).sort(compareStops);
  const keyOf = SORT_KEYS[sort];
  const unassigned = ordersOf(null).sort((a, b) => naturally.compare(keyOf(a), keyOf(b)));
  const drivers = plan.drivers.map((driver) => ({
    key: driver.id,
    title: driver.name,
    driver,
    data: ordersOf(driver.id),
    tooLate: stopsTooLate(roundOf(plan, driver.id)).filter(isMovable),
  }));
  if (unassigned.length === 0) return drivers;
  return [{ key: 'unassigned', title: 'Unassigned', data: unassigned, tooLate: [] }, ...drivers];
}
