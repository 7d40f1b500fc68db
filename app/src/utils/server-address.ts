import { z } from 'zod';

const INVALID = "Enter your server's address, such as dispatch.example.com";

/** Takes a bare host name, or any pasted link to the server, and gives the server's origin. */
export const serverAddress = z
  .string(INVALID)
  .trim()
  .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: INVALID }))
  .transform((url) => new URL(url).origin)
  .refine(
    // Only a development build may talk to a server without encryption.
    (origin) => __DEV__ || origin.startsWith('https:'),
    'The address must start with https://',
  );
