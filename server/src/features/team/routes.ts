import {
  acceptInviteRequestSchema,
  invitationPreviewSchema,
  invitationSchema,
  newInvitationSchema,
  newUserSchema,
  pageOf,
  roleSchema,
  sentInvitationSchema,
  sessionSchema,
  tokenRequestSchema,
  userChangesSchema,
  userSchema,
} from '@dispatch/domain';
import { z } from 'zod';
import { byId, noContent, route, type Routes } from '../../http/api';
import { wholeList } from '../../services/paging';
import { inWrite } from '../../services/scope';
import { acceptInvitation, requireOpenInvitation } from './accepting';
import { invite, listInvitations, removeInvitation, resendInvitation } from './invitations';
import { listUsers, readUser, updateUser } from './users';

export const teamRoutes: Routes = async (api, { services }) => {
  api.get(
    '/users',
    route('office', 'List the team, invited people included', {
      querystring: z.object({ role: roleSchema.optional() }),
      response: { 200: pageOf(userSchema) },
    }),
    async ({ scope, query }) => wholeList(await listUsers(scope, query.role)),
  );

  api.post(
    '/users',
    route('office', 'Add a user, who gets an invitation', {
      body: newUserSchema,
      response: { 201: userSchema.extend({ invitation: sentInvitationSchema }) },
    }),
    async ({ scope, body }) => {
      const { user, invitation } = await invite(scope, body);
      return { ...user, invitation };
    },
  );

  api.get(
    '/users/:id',
    route('signed-in', 'Read a user. A driver can read only themselves', {
      params: byId,
      response: { 200: userSchema },
    }),
    ({ scope, params }) => readUser(scope, params.id),
  );

  api.patch(
    '/users/:id',
    route('signed-in', 'Change a user. Anyone can change their own name and phone', {
      params: byId,
      body: userChangesSchema,
      response: { 200: userSchema },
    }),
    ({ scope, params, body }) => inWrite(scope, (write) => updateUser(write, params.id, body)),
  );

  api.get(
    '/invitations',
    route('office', 'List invitations', { response: { 200: pageOf(invitationSchema) } }),
    async ({ scope }) => wholeList(await listInvitations(scope)),
  );

  api.post(
    '/invitations',
    route('office', 'Invite an address, or invite it again', {
      body: newInvitationSchema,
      response: { 201: sentInvitationSchema },
    }),
    async ({ scope, body }) => (await invite(scope, body)).invitation,
  );

  api.patch(
    '/invitations/:id',
    route('office', 'Resend an invitation with a new link', {
      params: byId,
      response: { 200: sentInvitationSchema },
    }),
    ({ scope, params }) => resendInvitation(scope, params.id),
  );

  api.delete(
    '/invitations/:id',
    route('office', 'Remove an invitation that was never accepted, with its invited user', {
      params: byId,
      response: noContent,
    }),
    ({ scope, params }) => inWrite(scope, (write) => removeInvitation(write, params.id)),
  );

  api.post(
    '/auth/invitation',
    route('public', 'Show an invitation without using it up', {
      body: tokenRequestSchema,
      response: { 200: invitationPreviewSchema },
    }),
    ({ body }) => requireOpenInvitation(services, body.token),
  );

  api.post(
    '/auth/accept-invite',
    route('public', 'Accept an invitation and sign in', {
      body: acceptInviteRequestSchema,
      response: { 200: sessionSchema },
    }),
    ({ body }) => acceptInvitation(services, body),
  );
};
