import { z } from 'zod';
import { SECOND } from '../calendar';
import { identitySchema } from './accounts';
import { line } from './fields';

/** How long `GET /changes` waits for something to happen: less than a proxy's usual timeout. */
export const CHANGES_WAIT = 25 * SECOND;

export const jobMessageSchema = z.object({
  kind: z.enum(['job_assigned', 'job_changed', 'job_cancelled', 'job_removed']),
  order_id: z.string(),
  order_number: z.number(),
});
export type JobMessage = z.infer<typeof jobMessageSchema>;

export const changesQuerySchema = z.object({
  after: z.coerce.number<number>().int().nonnegative().optional(),
  /** False answers at once, which tells a client that is back in signal that it is. */
  wait: z.stringbool().default(true),
  /** Also answer what `GET /me` would, as the change may be to the caller or their company. */
  identity: z.stringbool().default(false),
});

/**
 * Answered as soon as the caller's revision differs from `after`, and at once without `after`. The
 * office's revision moves with any write in the company, a driver's only with a message for them.
 */
export const changesSchema = z.object({
  revision: z.number(),
  messages: z.array(jobMessageSchema),
});
export type Changes = z.infer<typeof changesSchema>;

export const changesWithIdentitySchema = changesSchema.extend(identitySchema.partial().shape);

const platformSchema = z.enum(['ios', 'android', 'web']);

export const newDeviceTokenSchema = z.object({
  platform: platformSchema,
  token: line('Send a token'),
});
export type NewDeviceToken = z.infer<typeof newDeviceTokenSchema>;

export const deviceTokenSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  platform: platformSchema,
  token: z.string(),
  /** Where this device's messages come from. */
  endpoint_ref: z.string(),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
