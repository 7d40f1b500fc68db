import type { Role, UserStatus } from './wire/accounts';
import type { ContainerState } from './wire/containers';
import type { OrderStatus, OrderType } from './wire/orders';
import type { ContainerWarning } from './wire/flags';

export const orderTypeLabels: Record<OrderType, string> = {
  delivery: 'Delivery',
  exchange: 'Exchange',
  pickup: 'Pickup',
  empty_return: 'Empty and return',
};

export const orderStatusLabels: Record<OrderStatus, string> = {
  draft: 'Draft',
  scheduled: 'Scheduled',
  assigned: 'Assigned',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export const containerStateLabels: Record<ContainerState, string> = {
  in_yard: 'In yard',
  at_customer: 'At customer',
  in_transit: 'In transit',
  maintenance: 'Maintenance',
  retired: 'Retired',
};

export const roleLabels: Record<Role, string> = {
  admin: 'Admin',
  staff: 'Staff',
  driver: 'Driver',
};

export const userStatusLabels: Record<UserStatus, string> = {
  invited: 'Invited',
  active: 'Active',
  deactivated: 'Deactivated',
};

/** Each follows a container number: "AB-12: recorded at another site". */
export const containerWarningLabels: Record<ContainerWarning, string> = {
  unknown: 'not in the inventory',
  elsewhere: 'recorded at another site',
  not_on_site: 'not recorded at this site',
  other_type: 'not the ordered container type',
  maintenance: 'recorded as in maintenance',
  retired: 'recorded as retired',
};

/** The same, for a container that is placed where the records have it standing. */
export const ALREADY_HERE = 'recorded as already standing at this site';
