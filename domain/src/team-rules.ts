import type { Role } from './wire/accounts';

/** Staff manage drivers. Only an admin manages staff and admins. */
export function mayManage(manager: Role, member: Role): boolean {
  return manager === 'admin' || (manager === 'staff' && member === 'driver');
}

export function mayChangeRoles(manager: Role): boolean {
  return manager === 'admin';
}

const RANKS: Record<Role, number> = { driver: 0, staff: 1, admin: 2 };

export function isPromotion(from: Role, to: Role): boolean {
  return RANKS[to] > RANKS[from];
}
