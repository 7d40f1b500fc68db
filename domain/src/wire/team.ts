import { z } from 'zod';
import { personName, roleSchema } from './accounts';
import { email, phone } from './fields';

/** The link works while it is `sending`, `sent` or `unsent`, which tell how its mail fared. */
const invitationStateSchema = z.enum([
  'sending',
  'sent',
  'unsent',
  'accepted',
  'expired',
  'voided',
]);
export type InvitationState = z.infer<typeof invitationStateSchema>;

export const invitationSchema = z.object({
  id: z.string(),
  company_id: z.string(),
  user_id: z.string(),
  email: z.string(),
  role: roleSchema,
  expires_at: z.string(),
  accepted_at: z.string().nullable(),
  invited_by: z.string(),
  state: invitationStateSchema,
  /** Why the mail has not gone. */
  mail_error: z.string().nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

/** Only a hash of the link's token is kept, so this reply is the one chance to copy the link. */
export const sentInvitationSchema = invitationSchema.extend({
  link: z.string(),
  mail_sent: z.boolean(),
});
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

/** Inviting an address again replaces its earlier link. One that has had an account is refused. */
export const newInvitationSchema = z.object({ email, role: roleSchema.default('driver') });
export type NewInvitation = z.infer<typeof newInvitationSchema>;

/** `POST /users` invites too: nobody but its owner chooses an account's password. */
export const newUserSchema = newInvitationSchema.extend({ name: personName.optional(), phone });
export type NewUser = z.infer<typeof newUserSchema>;

export const userChangesSchema = z
  .object({ name: personName, phone, role: roleSchema, status: z.enum(['active', 'deactivated']) })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;
