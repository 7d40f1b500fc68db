import type { FieldErrors } from './wire/errors';
import type { Order, OrderStatus } from './wire/orders';

const NEXT_STATUSES: Record<OrderStatus, readonly OrderStatus[]> = {
  draft: ['scheduled', 'cancelled'],
  scheduled: ['assigned', 'cancelled'],
  assigned: ['scheduled', 'in_progress', 'cancelled'],
  in_progress: ['scheduled', 'completed', 'cancelled'],
  completed: ['scheduled'],
  cancelled: ['scheduled'],
};

export function canMove(from: OrderStatus, to: OrderStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

/** A driver has the order and has yet to complete it. */
export function isWithDriver(status: OrderStatus): boolean {
  return status === 'assigned' || status === 'in_progress';
}

/** A closed order is edited only after reopening. */
export function isClosed(status: OrderStatus): boolean {
  return status === 'completed' || status === 'cancelled';
}

/** Planned for an earlier day, and not yet done. */
export function isOverdue(
  { status, date }: Pick<Order, 'status' | 'date'>,
  today: string,
): boolean {
  return status !== 'draft' && !isClosed(status) && date !== null && date < today;
}

/** Editing one of these changes what the driver has to do; a note, date or stop number does not. */
export const WORK_FIELDS = ['site_id', 'type', 'container_type_id'] as const;

type WorkFields = Pick<Order, (typeof WORK_FIELDS)[number]>;

/** A version that the order has not reached comes from before a restore, so nothing is known of it. */
export function workChangedSince(
  version: number,
  order: Pick<Order, 'version' | 'work_version'>,
): boolean {
  return version < order.work_version || version > order.version;
}

/** Whether the work that a driver was shown, as far as it is known, is not the order's. */
export function workDiffers(shown: Partial<WorkFields>, order: WorkFields): boolean {
  return WORK_FIELDS.some((field) => shown[field] && shown[field] !== order[field]);
}

export const NEEDED_TO_SCHEDULE = {
  customer_id: 'Choose a customer',
  site_id: 'Choose a site',
  type: 'Choose an order type',
  container_type_id: 'Choose a container type',
  date: 'Choose a date',
} as const;

export type Schedule = Pick<Order, keyof typeof NEEDED_TO_SCHEDULE | 'window_start' | 'window_end'>;

/** What any order past its draft must have. */
export function scheduleErrors(order: Schedule): FieldErrors {
  const errors: FieldErrors = {};
  for (const [field, message] of Object.entries(NEEDED_TO_SCHEDULE)) {
    if (!order[field as keyof Schedule]) errors[field] = message;
  }
  if (order.window_start && order.window_end && order.window_end <= order.window_start) {
    errors.window_end = 'The window must end after it starts';
  }
  return errors;
}

/** Applies when scheduling or changing the date, so that an overdue order can still be edited. */
export function pastDateErrors(date: string | null, today: string): FieldErrors {
  return date && date < today ? { date: "The date can't be in the past" } : {};
}

/** Stop order: by day, then stop number, with unnumbered stops last. */
export function compareStops(
  a: Pick<Order, 'date' | 'sequence' | 'number'>,
  b: Pick<Order, 'date' | 'sequence' | 'number'>,
): number {
  const last = Number.MAX_SAFE_INTEGER;
  if (a.date !== b.date) return (a.date ?? '') < (b.date ?? '') ? -1 : 1;
  return (a.sequence ?? last) - (b.sequence ?? last) || a.number - b.number;
}
