import { companySchema, userSchema } from '@dispatch/domain';
import { z } from 'zod';

/** The server's clock as this device last saw it. */
const sightingSchema = z.object({ server: z.number(), device: z.number() });

const signInSchema = z.object({
  /** Made on the device. It tells this sign-in from the next, also of the same user. */
  id: z.string(),
  access_token: z.string(),
  refresh_token: z.string(),
  user: userSchema,
  company: companySchema,
  sighting: sightingSchema,
});
export type SignIn = z.infer<typeof signInSchema>;

const endingSchema = z.enum(['expired', 'deactivated']);
/** Why the server ended a sign-in. */
export type Ending = z.infer<typeof endingSchema>;

export const accountRecordSchema = z.object({
  format: z.literal(1),
  /** Outlives a sign-out, so that nobody has to type it twice. */
  server_url: z.string(),
  sign_in: signInSchema.nullable(),
  ending: endingSchema.nullable(),
});
export type AccountRecord = z.infer<typeof accountRecordSchema>;
