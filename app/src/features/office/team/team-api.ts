import {
  sentInvitationSchema,
  userSchema,
  type NewInvitation,
  type Page,
  type Role,
  type SentInvitation,
  type User,
  type UserChanges,
} from '@dispatch/domain';
import { api } from '../../../services/api';
import { paged, saveCall, type Cursor, type Saving } from '../common/calls';
import { useLiveList, type LiveList } from '../common/use-live';

const teamApi = api.injectEndpoints({
  endpoints: (build) => ({
    users: build.infiniteQuery<Page<User>, Role | undefined, Cursor>(
      paged(userSchema, (role) => ({ url: '/users', params: { role } })),
    ),
    changeUser: build.mutation<User, Required<Saving<UserChanges>>>({ query: saveCall('users') }),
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

export const { useChangeUserMutation, useInviteMutation } = teamApi;

export function useTeam(role?: Role): LiveList<User> {
  return useLiveList(teamApi.useUsersInfiniteQuery(role));
}

/** Deactivated drivers are left in where old orders are searched, and left out for new work. */
export function useDrivers(which: 'active' | 'past and present'): LiveList<User> {
  const drivers = useTeam('driver');
  const wanted = (user: User): boolean =>
    which === 'active' ? user.status === 'active' : !!user.name;
  return { ...drivers, data: drivers.data?.filter(wanted) };
}
