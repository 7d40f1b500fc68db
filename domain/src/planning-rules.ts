import type { User } from './wire/accounts';
import type { Order } from './wire/orders';

export function takesJobs({ role, status }: Pick<User, 'role' | 'status'>): boolean {
  return role === 'driver' && status === 'active';
}

export interface DriverProgress {
  done: number;
  total: number;
  /** When the latest of them was completed. */
  lastAt: string | null;
}

/** How far a driver is through these orders, which are one day's. */
export function driverProgress(
  orders: readonly Pick<Order, 'driver_id' | 'completed_at'>[],
  driverId: string,
): DriverProgress {
  const own = orders.filter(({ driver_id }) => driver_id === driverId);
  const times = own.flatMap(({ completed_at }) => completed_at ?? []).sort();
  return { done: times.length, total: own.length, lastAt: times.at(-1) ?? null };
}

/** The stops whose window is over by the time that the window of a stop ahead of them begins. */
export function stopsTooLate<Stop extends Pick<Order, 'window_start' | 'window_end'>>(
  round: readonly Stop[],
): Stop[] {
  return round.filter(({ window_end: end }, place) =>
    round.slice(0, place).some(({ window_start: start }) => start && end && end <= start),
  );
}
