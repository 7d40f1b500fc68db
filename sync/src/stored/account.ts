import { z } from 'zod';
import type { RecordFormat } from './stored-record';

const signInSchema = z.object({
  /** Made on the device. It tells this sign-in from the next, also of the same user. */
  id: z.string(),
  access_token: z.string(),
  refresh_token: z.string(),
  user: z.object({
    id: z.string(),
    email: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    role: z.enum(['admin', 'staff', 'driver']),
  }),
  company: z.object({ id: z.string(), name: z.string(), time_zone: z.string() }),
  /** The server's time when this device last heard it, and the device's own time then. */
  clock_reading: z.object({ server: z.number(), device: z.number() }),
});
export type SignIn = z.infer<typeof signInSchema>;

const endingSchema = z.enum(['expired', 'deactivated']);
/** Why the server ended a sign-in. */
export type Ending = z.infer<typeof endingSchema>;

const accountRecordSchema = z.object({
  format: z.literal(2),
  /** Outlives a sign-out, so that nobody has to type it twice. */
  server_url: z.string(),
  sign_in: signInSchema.nullable(),
  ending: endingSchema.nullable(),
});
export type AccountRecord = z.infer<typeof accountRecordSchema>;

const fromFormat1 = z.looseObject({
  sign_in: z
    .looseObject({ sighting: z.unknown() })
    .transform(({ sighting, ...signIn }) => ({ ...signIn, clock_reading: sighting }))
    .nullable(),
});

export const ACCOUNT_FORMAT: RecordFormat<AccountRecord> = {
  schema: accountRecordSchema,
  upgrades: { 1: fromFormat1 },
  empty: { format: 2, server_url: '', sign_in: null, ending: null },
  replaceable: true,
};
