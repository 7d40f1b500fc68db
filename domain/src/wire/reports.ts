import { z } from 'zod';
import { limits } from '../limits';
import { messages } from '../messages';
import { errorCodeSchema } from './errors';
import {
  blankable,
  containerNumber,
  counter,
  instant,
  line,
  optionalLine,
  optionalNote,
  paragraph,
} from './fields';
import { orderSchema, orderStatusSchema } from './orders';
import { photoReferenceSchema, photoSchema } from './photos';

export const slotSchema = z.enum(['placed', 'collected']);
export type Slot = z.infer<typeof slotSchema>;

export const containerWarningSchema = z.enum([
  'unknown',
  'elsewhere',
  'not_on_site',
  'other_type',
  'maintenance',
  'retired',
]);
export type ContainerWarning = z.infer<typeof containerWarningSchema>;

export const startRequestSchema = z.object({
  action_id: z.string().regex(/^[\w.:-]{1,100}$/, 'Use up to 100 letters, digits and dashes'),
  at: instant,
});
export type StartRequest = z.infer<typeof startRequestSchema>;

const declaredPhotos = z
  .array(photoReferenceSchema)
  .max(limits.photosPerReport, messages.tooManyPhotos)
  .refine(
    (photos) => new Set(photos.map(({ id }) => id)).size === photos.length,
    'A photo is listed twice',
  )
  .default([]);

const reportRequestSchema = startRequestSchema.extend({
  photos: declaredPhotos,
  /** Where the phone sent the driver. The order may name another address by now. */
  site_address: blankable(line('Enter the address', limits.addressLength)),
});

/** What the order's type needs is checked later, so that a cancelled order says so first. */
export const completionRequestSchema = reportRequestSchema.extend({
  version: counter,
  started_at: instant.nullish(),
  placed_number: blankable(containerNumber),
  collected_number: blankable(containerNumber),
  weight_note: optionalLine,
  problem: optionalNote,
});
export type CompletionRequest = z.infer<typeof completionRequestSchema>;

export const attemptRequestSchema = reportRequestSchema.extend({
  problem: paragraph(messages.problemRequired),
});
export type AttemptRequest = z.infer<typeof attemptRequestSchema>;

export const actionReplySchema = z.object({
  action_id: z.string(),
  /** Null in the reply to a repeat, once the driver may no longer see the order. */
  order: orderSchema.nullable(),
  server_time: z.iso.datetime(),
});
export type ActionReply = z.infer<typeof actionReplySchema>;

/** A completion or an attempt as the driver sent it, whether applied or refused. */
export const reportSchema = z.object({
  id: z.string(),
  action_id: z.string(),
  order_id: z.string(),
  kind: z.enum(['completion', 'attempt']),
  by_user: z.string(),
  by_name: z.string(),
  /** Null when the report was applied. */
  refusal: errorCodeSchema.nullable(),
  at: z.string(),
  received_at: z.string(),
  /** The phone's time was minutes away from what is possible, so `at` is the nearest bound. */
  time_adjusted: z.boolean(),
  site_address: z.string().nullable(),
  placed_number: z.string().nullable(),
  collected_number: z.string().nullable(),
  weight_note: z.string().nullable(),
  problem: z.string().nullable(),
  warnings: z.array(z.object({ number: z.string(), warning: containerWarningSchema })),
  photo_ids: z.array(z.string()),
  needs_attention: z.boolean(),
  handled_at: z.string().nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const reportChangesSchema = z.object({ handled: z.boolean() });

export const statusEventSchema = z.object({
  id: z.string(),
  order_id: z.string(),
  from: orderStatusSchema,
  to: orderStatusSchema,
  by_user: z.string(),
  by_name: z.string(),
  at: z.string(),
  /** The reason for a cancellation, which outlives a reopening. */
  note: z.string().nullable(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const orderDetailSchema = orderSchema.extend({
  events: z.array(statusEventSchema),
  reports: z.array(reportSchema),
  photos: z.array(photoSchema),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;
