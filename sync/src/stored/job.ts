import { z } from 'zod';

const optionalText = z.string().nullable();

const jobTypeSchema = z.enum(['delivery', 'exchange', 'pickup', 'empty_return']);

/** What a phone keeps of an order. Format 1 lacks the fields that have a default. */
export const jobSchema = z.object({
  id: z.string(),
  number: z.number(),
  version: z.number(),
  work_version: z.number(),
  status: z.enum(['draft', 'scheduled', 'assigned', 'in_progress', 'completed', 'cancelled']),
  type: jobTypeSchema,
  customer_name: z.string(),
  customer_phone: optionalText,
  site_id: z.string(),
  site_address: z.string(),
  access_notes: optionalText,
  container_type_id: z.string(),
  container_type_name: z.string(),
  material: optionalText,
  date: z.string(),
  window_start: optionalText,
  window_end: optionalText,
  notes: optionalText,
  sequence: z.number().nullable(),
  cancel_reason: optionalText,
  placed_number: optionalText,
  collected_number: optionalText,
  weight_note: optionalText,
  problem: optionalText,
  completed_at: optionalText,
  failed_attempt: optionalText,
  expected_number: optionalText.default(null),
  /** The action id of the driver's completion that stands. Null for an entry by the office. */
  completion_id: optionalText.default(null),
  photo_count: z.number().default(0),
});
export type Job = z.infer<typeof jobSchema>;

/** The work as the driver saw it. */
export const basisSchema = jobSchema.pick({
  version: true,
  type: true,
  customer_name: true,
  site_id: true,
  site_address: true,
  container_type_id: true,
  container_type_name: true,
  material: true,
  date: true,
});
export type Basis = z.infer<typeof basisSchema>;

export function basisOf(job: Job): Basis {
  return basisSchema.parse(job);
}
