import { z } from 'zod';

export const containerWarningSchema = z.enum([
  'unknown',
  'elsewhere',
  'not_on_site',
  'other_type',
  'maintenance',
  'retired',
]);
export type ContainerWarning = z.infer<typeof containerWarningSchema>;

/** Why a report needs the office's attention, the weightiest first. */
export const flagReasonSchema = z.enum([
  'refused',
  'resent',
  'not_done',
  'problem',
  'added_after_retraction',
  'correction_kept',
  'number_changed',
  'outranked',
  'container_warning',
  'already_here',
  'plan_changed',
  'day_changed',
  'address_changed',
  'photo_missing',
  'photo_reused',
  'old_photo',
  'time_adjusted',
]);
export type FlagReason = z.infer<typeof flagReasonSchema>;

/** The fields of a completion that can be put right. */
export const correctableFieldSchema = z.enum([
  'placed_number',
  'collected_number',
  'weight_note',
  'at',
  'driver_id',
]);
export type CorrectableField = z.infer<typeof correctableFieldSchema>;

/** A verdict that the server reached when a report arrived. `describeFlag` puts it in words. */
export const reportFlagSchema = z.object({
  reason: flagReasonSchema,
  /** The container that it is about. */
  number: z.string().optional(),
  warning: containerWarningSchema.optional(),
  field: correctableFieldSchema.optional(),
  /** What disagrees: two places, addresses, days or values. */
  from: z.string().optional(),
  to: z.string().optional(),
});
export type ReportFlag = z.infer<typeof reportFlagSchema>;

/** `GET /attention`: how many orders need it. */
export const attentionSchema = z.object({ count: z.number() });
export type Attention = z.infer<typeof attentionSchema>;
