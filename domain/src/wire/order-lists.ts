import { z } from 'zod';
import { day, id, searchText } from './fields';
import { countedQuerySchema } from './lists';
import { orderStatusSchema, orderTypeSchema } from './orders';

export const orderListQuerySchema = countedQuerySchema.extend({
  status: orderStatusSchema.optional(),
  /** Neither completed nor cancelled. */
  open: z.stringbool().optional(),
  date: day.optional(),
  driver_id: id.optional(),
  customer_id: id.optional(),
  site_id: id.optional(),
  type: orderTypeSchema.optional(),
  attention: z.stringbool().optional(),
  q: searchText.optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;
