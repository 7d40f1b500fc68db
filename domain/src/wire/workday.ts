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

/** `GET /workday`: all that a phone needs in order to work without signal. */
export const workdaySchema = identitySchema.extend({
  jobs: z.array(assignedOrderSchema),
  stock: z.array(stockGroupSchema),
});
export type Workday = z.infer<typeof workdaySchema>;
