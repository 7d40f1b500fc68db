import { z } from 'zod';

const optionalText = z.string().nullable();

export const jobTypeSchema = z.enum(['delivery', 'exchange', 'pickup', 'empty_return']);

/** What a phone keeps of an order. */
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
});
export type Job = z.infer<typeof jobSchema>;
