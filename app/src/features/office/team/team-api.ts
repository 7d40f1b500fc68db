import {
  invitationSchema,
  sentInvitationSchema,
  userSchema,
  type Invitation,
  type NewInvitation,
  type Role,
  type SentInvitation,
  type User,
  type UserChanges,
} from '@dispatch/domain';
import { api } from '../../../services/api';
import { deleteCall, saveCall, type Saving } from '../common/calls';
import { pagedList, usePagedList } from '../common/paged-list';
import type { LiveList } from '../common/use-live';

const teamApi = api.injectEndpoints({
  endpoints: (build) => ({
    users: build.query(
      pagedList(userSchema, (role: Role | undefined) => ({ url: '/users', params: { role } })),
    ),
    changeUser: build.mutation<Pick<User, 'id' | 'name' | 'phone'>, Saving<UserChanges>>({
      query: saveCall('users'),
    }),
    invitations: build.query(pagedList(invitationSchema, () => ({ url: '/invitations' }))),
    removeInvitation: build.mutation<unknown, string>({ query: deleteCall('invitations') }),
    invite: build.mutation<SentInvitation, NewInvitation>({
      query: (body) => ({
        method: 'POST',
        url: '/invitations',
        body,
        expect: sentInvitationSchema,
      }),
    }),
  }),
});

export const { useChangeUserMutation, useInviteMutation, useRemoveInvitationMutation } = teamApi;

export function useTeam(role?: Role): LiveList<User> {
  return usePagedList(teamApi.endpoints.users, role);
}

/** Finds a user's invitation, unless they have accepted it. */
export function useInvitationOf(): (user: User) => Invitation | undefined {
  const { data } = usePagedList(teamApi.endpoints.invitations, undefined);
  return ({ id }) => data?.find(({ user_id, state }) => user_id === id && state !== 'accepted');
}

/** Deactivated drivers are left in where old orders are searched, and left out for new work. */
export function useDrivers(which: 'active' | 'past and present'): LiveList<User> {
  const drivers = useTeam('driver');
  const wanted = (user: User): boolean =>
    which === 'active' ? user.status === 'active' : !!user.name;
  return { ...drivers, data: drivers.data?.filter(wanted) };
}
