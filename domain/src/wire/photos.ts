import { z } from 'zod';
import { id, instant } from './fields';

export const photoSourceSchema = z.enum(['camera', 'gallery']);
export type PhotoSource = z.infer<typeof photoSourceSchema>;

/** Discarded by the driver, gone from the phone, awaited for a day, or lost from the server's disk. */
export const photoAbsenceSchema = z.enum(['discarded', 'gone', 'overdue', 'lost']);
export type PhotoAbsence = z.infer<typeof photoAbsenceSchema>;

export const photoSchema = z.object({
  id: z.string(),
  order_id: z.string(),
  container_id: z.string().nullable(),
  /** When it was taken with the app's camera, or picked from the gallery. */
  taken_at: z.string(),
  source: photoSourceSchema.nullable(),
  /** When a picture from the gallery was taken, if its file tells. */
  file_taken_at: z.string().nullable(),
  uploaded: z.boolean(),
  /** Null for a photo that has arrived or is on its way. */
  missing: photoAbsenceSchema.nullable(),
  by_user: z.string(),
  by_office: z.boolean(),
  /** Signed paths on the server, which expire. Null until the bytes have arrived. */
  url: z.string().nullable(),
  thumbnail_url: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;

/** The fields that precede the file in a photo's upload. */
export const photoReferenceSchema = z.object({
  id,
  taken_at: instant,
  source: photoSourceSchema.nullish(),
  file_taken_at: instant.nullish(),
});
export type PhotoReference = z.infer<typeof photoReferenceSchema>;

/** How a report names a photo ahead of its bytes. Those of one that is `gone` will never come. */
export const declaredPhotoSchema = photoReferenceSchema.extend({ gone: z.boolean().optional() });
export type DeclaredPhoto = z.infer<typeof declaredPhotoSchema>;
