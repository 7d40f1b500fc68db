import {
  changedFields,
  isoTime,
  isPromotion,
  mayChangeRoles,
  mayManage,
  type Role,
  type User,
  type UserChanges,
  type UserStatus,
} from '@dispatch/domain';
import type { Row } from '../../db/schema';
import { exists, requireRecord, updateRecord } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';
import { requireFreeAddress } from '../accounts/accounts';
import { closeAllSessions } from '../accounts/sessions';
import { releaseJobsOf } from '../orders/order-edits';

export function requireAuthorityOver({ user }: Scope, role: Role): void {
  if (mayManage(user.role, role)) return;
  const who =
    role === 'driver' ? 'the office can manage drivers' : 'an admin can manage the office';
  throw new Refusal('forbidden', `Only ${who}`);
}

export function listUsers({ db, company }: Scope, role?: Role): Promise<User[]> {
  const users = db.selectFrom('users').selectAll().where('company_id', '=', company.id);
  return (role ? users.where('role', '=', role) : users).orderBy('name').orderBy('email').execute();
}

export async function readUser(scope: Scope, id: string): Promise<Row<'users'>> {
  if (scope.user.role === 'driver' && id !== scope.user.id) {
    throw new Refusal('forbidden', 'A driver can see only their own account');
  }
  return requireRecord(scope, 'users', id);
}

export async function updateUser(write: Write, id: string, wanted: UserChanges): Promise<User> {
  const user = await readUser(write, id);
  const changes = changedFields(user, { ...wanted, status: statusFor(user, wanted.status) });
  if (user.id !== write.user.id || changes.status) requireAuthorityOver(write, user.role);
  if (changes.role && !mayChangeRoles(write.user.role)) {
    throw new Refusal('forbidden', 'Only an admin can change roles');
  }
  if (changes.status === 'active') await requireFreeAddress(write.db, user.email);

  const leavesPost = changes.role !== undefined || changes.status === 'deactivated';
  if (leavesPost && user.role === 'admin' && !(await hasOtherAdmin(write, user.id))) {
    const message = 'The last admin must stay. Make someone else an admin first.';
    throw invalid({ [changes.role ? 'role' : 'status']: message });
  }
  if (leavesPost && user.role === 'driver') await releaseJobsOf(write, user.id);
  const promoted = changes.role !== undefined && isPromotion(user.role, changes.role);
  if (promoted) await voidInvitations(write, { user_id: user.id });
  else if (leavesPost) await voidInvitations(write, { invited_by: user.id });
  // A deactivated user's sessions are kept until now only so that their devices can be told why.
  const returns = user.status === 'deactivated' && changes.status !== undefined;
  if (promoted || returns) await closeAllSessions(write.db, user.id);
  return updateRecord(write, 'users', user, changes);
}

/** Whoever invites has seen the link, so it must never open more than they may now hand out. */
async function voidInvitations(
  { db, now }: Write,
  whose: { user_id: string } | { invited_by: string },
): Promise<void> {
  await db
    .updateTable('invitations')
    .set({ state: 'voided', expires_at: isoTime(now) })
    .where((eb) => eb.and(whose))
    .where('accepted_at', 'is', null)
    .execute();
}

/** An account can lack a password, since 0.1.0 wiped it when it invited a former user again. */
export function hasHadAccount({ password_hash, last_seen_at }: Row<'users'>): boolean {
  return password_hash !== null || last_seen_at !== null;
}

/** Reactivating someone who never accepted their invitation makes them invited again. */
function statusFor(user: Row<'users'>, wanted: UserChanges['status']): UserStatus | undefined {
  return wanted === 'active' && !hasHadAccount(user) ? 'invited' : wanted;
}

function hasOtherAdmin({ db, company }: Write, userId: string): Promise<boolean> {
  return exists(
    db
      .selectFrom('users')
      .select('id')
      .where('company_id', '=', company.id)
      .where('role', '=', 'admin')
      .where('status', '=', 'active')
      .where('id', '!=', userId),
  );
}
