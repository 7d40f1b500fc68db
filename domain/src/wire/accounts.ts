import { z } from 'zod';
import {
  blankable,
  email,
  line,
  newPassword,
  password,
  phone,
  secretToken,
  timeZone,
} from './fields';

export const roleSchema = z.enum(['admin', 'staff', 'driver'], 'Choose a role');
export type Role = z.infer<typeof roleSchema>;

export const userStatusSchema = z.enum(['invited', 'active', 'deactivated']);
export type UserStatus = z.infer<typeof userStatusSchema>;

export const userSchema = z.object({
  id: z.string(),
  company_id: z.string(),
  email: z.string(),
  /** Empty until the invitation is accepted. */
  name: z.string(),
  phone: z.string().nullable(),
  role: roleSchema,
  status: userStatusSchema,
  created_at: z.string(),
  last_seen_at: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  time_zone: z.string(),
  created_at: z.string(),
});
export type Company = z.infer<typeof companySchema>;

/** `GET /me`. The server's time lets a device with a wrong clock tell which day it is. */
export const identitySchema = z.object({
  user: userSchema,
  company: companySchema,
  server_time: z.iso.datetime(),
});
export type Identity = z.infer<typeof identitySchema>;

export const sessionSchema = identitySchema.extend({
  access_token: z.string(),
  refresh_token: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

const serverPartSchema = z.enum(['database', 'disk', 'photos']);
export type ServerPart = z.infer<typeof serverPartSchema>;

/** `GET /health`. The name tells our server from a hotspot that answers everything. */
export const healthSchema = z.object({
  service: z.literal('container-dispatch'),
  /** What is broken. Only with status 503. */
  problems: z.partialRecord(serverPartSchema, z.string()).optional(),
});
export type Health = z.infer<typeof healthSchema>;

export const personName = line('Enter a name');
const companyName = line("Enter the company's name");

/** Checks a link from a mail without using it up. */
export const tokenRequestSchema = z.object({ token: secretToken });

export const invitationPreviewSchema = z.object({
  company_name: z.string(),
  email: z.string(),
  role: roleSchema,
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

export const setupRequestSchema = tokenRequestSchema.extend({
  company_name: companyName,
  time_zone: timeZone,
  name: personName,
  email,
  password: newPassword,
});
export type SetupRequest = z.infer<typeof setupRequestSchema>;

export const loginRequestSchema = z.object({ email, password });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const acceptInviteRequestSchema = tokenRequestSchema.extend({
  name: personName,
  password: newPassword,
  phone,
});
export type AcceptInviteRequest = z.infer<typeof acceptInviteRequestSchema>;

export const magicLinkRequestSchema = z.object({ email });

/** The same for every address. `mail_enabled` is false on a server that has no SMTP setting. */
export const magicLinkReplySchema = z.object({ mail_enabled: z.boolean() });
export type MagicLinkReply = z.infer<typeof magicLinkReplySchema>;

export const magicLinkPreviewSchema = z.object({ email: z.string() });
export type MagicLinkPreview = z.infer<typeof magicLinkPreviewSchema>;

export const redeemRequestSchema = tokenRequestSchema.extend({ password: blankable(newPassword) });
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;

export const refreshRequestSchema = z.object({ refresh_token: secretToken });

export const companyChangesSchema = z.object({ name: companyName, time_zone: timeZone }).partial();
export type CompanyChanges = z.infer<typeof companyChangesSchema>;
