import { z } from 'zod';
import {
  blankable,
  counter,
  day,
  id,
  optionalLine,
  optionalNote,
  ownId,
  timeOfDay,
} from './fields';
import { flagReasonSchema } from './flags';

export const orderTypeSchema = z.enum(
  ['delivery', 'exchange', 'pickup', 'empty_return'],
  'Choose an order type',
);
export type OrderType = z.infer<typeof orderTypeSchema>;

/** In the order in which a list groups them. */
export const orderStatusSchema = z.enum([
  'draft',
  'scheduled',
  'assigned',
  'in_progress',
  'completed',
  'cancelled',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

const text = z.string().nullable();

/** An order with the names of what it refers to, so that a list needs no further calls. */
export const orderSchema = z.object({
  id: z.string(),
  company_id: z.string(),
  number: z.number(),
  version: z.number(),
  /** The version at which the work last changed, or the order was last reopened. */
  work_version: z.number(),
  status: orderStatusSchema,
  type: orderTypeSchema.nullable(),
  customer_id: text,
  customer_name: text,
  customer_phone: text,
  site_id: text,
  site_address: text,
  access_notes: text,
  container_type_id: text,
  container_type_name: text,
  /** The container that the driver should find at the site. */
  expected_container_id: text,
  expected_number: text,
  material: text,
  date: text,
  window_start: text,
  window_end: text,
  notes: text,
  /** Never sent to a driver. */
  price_note: text.optional(),
  driver_id: text,
  driver_name: text,
  sequence: z.number().nullable(),
  cancel_reason: text,
  placed_container_id: text,
  placed_number: text,
  collected_container_id: text,
  collected_number: text,
  weight_note: text,
  problem: text,
  completed_at: text,
  /** The report that a completed order shows, and the `action_id` of the driver's completion. */
  report_id: text,
  completion_id: text,
  /** How many photos that report has. */
  photo_count: z.number(),
  /** Why the driver could not do the job, until it is completed, moved or given to someone else. */
  failed_attempt: text,
  needs_attention: z.boolean(),
  /** Why it needs attention. Never sent to a driver. */
  attention_reasons: z.array(flagReasonSchema).optional(),
});
export type Order = z.infer<typeof orderSchema>;

export const orderFieldsSchema = z.object({
  customer_id: blankable(id),
  site_id: blankable(id),
  type: orderTypeSchema.nullish(),
  container_type_id: blankable(id),
  expected_container_id: blankable(id),
  material: optionalLine,
  date: blankable(day),
  window_start: blankable(timeOfDay),
  window_end: blankable(timeOfDay),
  notes: optionalNote,
  price_note: optionalNote,
});
export type OrderFields = z.infer<typeof orderFieldsSchema>;

const assignment = { driver_id: blankable(id), sequence: counter.nullish() };

export const newOrderSchema = orderFieldsSchema.extend({
  ...assignment,
  id: ownId,
  status: z.enum(['draft', 'scheduled']).default('draft'),
});
export type NewOrder = z.infer<typeof newOrderSchema>;

export const orderChangesSchema = orderFieldsSchema.extend({
  ...assignment,
  version: counter,
  status: z.enum(['scheduled', 'cancelled']).optional(),
  cancel_reason: optionalNote,
});
export type OrderChanges = z.infer<typeof orderChangesSchema>;
