import { z } from 'zod';
import { limits } from '../limits';
import { userSchema } from './accounts';
import { day, id } from './fields';
import { orderSchema } from './orders';

export const planQuerySchema = z.object({ date: day });

/** `GET /planning`: the day's orders and, from today on, the unfinished ones that are overdue. */
export const dayPlanSchema = z.object({
  date: z.string(),
  drivers: z.array(userSchema),
  orders: z.array(orderSchema),
});
export type DayPlan = z.infer<typeof dayPlanSchema>;

/** `POST /planning/stops` numbers these orders of one driver from 1. */
export const stopOrderSchema = z.object({
  driver_id: id,
  order_ids: z.array(id).min(1).max(limits.stopsPerDay),
});
export type StopOrder = z.infer<typeof stopOrderSchema>;
