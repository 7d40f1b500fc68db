import type { Role } from './wire/accounts';

/** Staff manage drivers. Only an admin manages staff and admins. */
export function mayManage(manager: Role, member: Role): boolean {
  return manager === 'admin' || (manager === 'staff' && member === 'driver');
}

export function mayChangeRoles(manager: Role): boolean {
  return manager === 'admin';
}
