import { z } from 'zod';
import { containerStateSchema } from './containers';
import { errorCodeSchema } from './errors';
import { containerWarningSchema, correctableFieldSchema, reportFlagSchema } from './flags';
import { orderSchema, orderStatusSchema, orderTypeSchema } from './orders';
import { photoSchema } from './photos';

const text = z.string().nullable();

export const slotSchema = z.enum(['placed', 'collected']);
export type Slot = z.infer<typeof slotSchema>;

/** A confirmation is the phone's own word on a job that the office had entered. */
export const reportOriginSchema = z.enum([
  'driver',
  'office_entry',
  'acceptance',
  'correction',
  'addition',
  'confirmation',
  'retraction',
]);
export type ReportOrigin = z.infer<typeof reportOriginSchema>;

/** Retracted work did not happen. Of the reports with one `original_id`, all but one are superseded. */
export const reportStateSchema = z.enum(['standing', 'refused', 'retracted', 'superseded']);
export type ReportState = z.infer<typeof reportStateSchema>;

/** One whole account of a job or a wasted trip, with the facts of its day. */
export const reportSchema = z.object({
  id: z.string(),
  /** The first report of this work, which all that put it right go back to. */
  original_id: z.string(),
  action_id: z.string(),
  order_id: z.string(),
  kind: z.enum(['completion', 'attempt']),
  origin: reportOriginSchema,
  state: reportStateSchema,
  superseded_by: text,
  /** The order that this report became when it was accepted "as well". */
  continued_in: z.object({ id: z.string(), number: z.number() }).nullable(),
  /** Null unless the report was refused. */
  refusal: errorCodeSchema.nullable(),
  resent: z.boolean(),
  /** Who did the work. */
  by_user: z.string(),
  by_name: z.string(),
  entered_by: z.string(),
  entered_by_name: z.string(),
  /** The office's reason. Never sent to a driver. */
  reason: text,
  /** The first account of this work was the office's. */
  by_office: z.boolean(),
  /** What the office has corrected, in this report or one before it. */
  corrected: z.array(correctableFieldSchema),
  at: z.string(),
  received_at: z.string(),
  /** The phone's time was minutes away from what is possible, so `at` is the nearest bound. */
  time_adjusted: z.boolean(),
  /** These are null where a phone did not say what it showed, and the order has changed since. */
  customer_id: text,
  customer_name: text,
  site_id: text,
  site_address: text,
  type: orderTypeSchema.nullable(),
  container_type_id: text,
  container_type_name: text,
  material: text,
  placed_container_id: text,
  placed_number: text,
  collected_container_id: text,
  collected_number: text,
  weight_note: text,
  problem: text,
  photo_ids: z.array(z.string()),
  flags: z.array(reportFlagSchema),
  /** The container warnings among the flags. */
  warnings: z.array(z.object({ number: z.string(), warning: containerWarningSchema })),
  needs_attention: z.boolean(),
  handled_at: text,
});
export type Report = z.infer<typeof reportSchema>;

export const placeSchema = z.object({
  state: containerStateSchema,
  site_id: text,
  site_address: text,
});
export type Place = z.infer<typeof placeSchema>;

export const containerChangeSchema = z.object({
  container_id: z.string(),
  number: z.string(),
  /** Null for a number that is new to the inventory. */
  from: placeSchema.nullable(),
  /** Null for a container that disappears, since only the mistake had created it. */
  to: placeSchema.nullable(),
  /** No move remains, so `to` is only likely, and the office should say where it stands. */
  is_uncertain: z.boolean(),
});
export type ContainerChange = z.infer<typeof containerChangeSchema>;

/** What recording or reopening would do to the inventory. */
export const previewSchema = z.object({ containers: z.array(containerChangeSchema) });
export type Preview = z.infer<typeof previewSchema>;

export const statusEventSchema = z.object({
  id: z.string(),
  order_id: z.string(),
  from: orderStatusSchema,
  to: orderStatusSchema,
  by_user: z.string(),
  by_name: z.string(),
  at: z.string(),
  /** The reason for a cancellation, which outlives a reopening. */
  note: text,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const orderDetailSchema = orderSchema.extend({
  events: z.array(statusEventSchema),
  reports: z.array(reportSchema),
  photos: z.array(photoSchema),
  /** A signed path to the page that proves a completed order. Never sent to a driver. */
  proof_url: z.string().optional(),
});
export type OrderDetail = z.infer<typeof orderDetailSchema>;
