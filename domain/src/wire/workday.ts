import { z } from 'zod';
import { identitySchema } from './accounts';
import { containerStateSchema } from './containers';
import { orderSchema, orderTypeSchema } from './orders';

/** An order that a driver has, and which therefore has everything that scheduling needs. */
export const assignedOrderSchema = orderSchema.extend({
  type: orderTypeSchema,
  customer_name: z.string(),
  site_id: z.string(),
  site_address: z.string(),
  container_type_id: z.string(),
  container_type_name: z.string(),
  date: z.string(),
});
export type AssignedOrder = z.infer<typeof assignedOrderSchema>;

/** Besides the work itself, what a driver is told of when it changes. No price note or stop number. */
export const JOB_DETAILS = ['material', 'date', 'window_start', 'window_end', 'notes'] as const;

/** Containers that are alike but for their numbers. Grouping keeps thousands of them to a few kB. */
export const stockGroupSchema = z.object({
  type_id: z.string(),
  type_name: z.string(),
  state: containerStateSchema,
  /** Given only for the sites of this driver's unfinished jobs. */
  site_id: z.string().nullable(),
  numbers: z.array(z.string()),
});
export type StockGroup = z.infer<typeof stockGroupSchema>;

/** What the office made of a completion. Handled is a refused one that it did not accept. */
const decisionSchema = z.object({
  action_id: z.string(),
  outcome: z.enum(['accepted', 'handled', 'retracted']),
});
export type Decision = z.infer<typeof decisionSchema>;

/** What the server has of the driver's recent reports, so that a phone notices a restore. */
export const reportStatusSchema = z.object({
  /** The action ids of completions, attempts and additions. */
  known_ids: z.array(z.string()),
  /** Declared, and neither arrived nor given up. */
  awaited_photo_ids: z.array(z.string()),
  decisions: z.array(decisionSchema),
});
export type ReportStatus = z.infer<typeof reportStatusSchema>;

const workdayPartsSchema = z
  .object({
    jobs: z.array(assignedOrderSchema),
    stock: z.array(stockGroupSchema),
    reports: reportStatusSchema,
  })
  .partial();
export type WorkdayParts = z.infer<typeof workdayPartsSchema>;

export const workdayQuerySchema = z.object({
  /** Tags from an earlier reply, with commas between them. Their parts are left out if unchanged. */
  have: z.string().max(200).default(''),
  only: z.literal('stock').optional(),
});
export type WorkdayQuery = z.infer<typeof workdayQuerySchema>;

/** `GET /workday`: all that a phone needs in order to work without signal. */
export const workdaySchema = identitySchema.extend({
  ...workdayPartsSchema.shape,
  /** A fingerprint of each part that was asked for, sent or left out. */
  tags: z
    .object({ jobs: z.string(), stock: z.string(), reports: z.string() })
    .partial()
    .default({}),
});
export type Workday = z.infer<typeof workdaySchema>;
