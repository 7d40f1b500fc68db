import { z } from 'zod';
import { id, instant } from './fields';

export const photoSchema = z.object({
  id: z.string(),
  order_id: z.string(),
  container_id: z.string().nullable(),
  taken_at: z.string(),
  uploaded: z.boolean(),
  by_user: z.string(),
  /** Signed paths on the server, which expire. Null until the bytes have arrived. */
  url: z.string().nullable(),
  thumbnail_url: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

/** How a report declares a photo, and the fields that precede the file in its upload. */
export const photoReferenceSchema = z.object({ id, taken_at: instant });
export type PhotoReference = z.infer<typeof photoReferenceSchema>;
