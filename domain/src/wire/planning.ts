import { z } from 'zod';
import { limits } from '../limits';
import { userSchema } from './accounts';
import { blankable, counter, day, id } from './fields';
import { orderSchema } from './orders';

export const planQuerySchema = z.object({ date: day });

/**
 * `GET /planning`: the day's orders and, from today on, the unfinished ones that are overdue. The
 * drivers are the active ones, and anyone else who has one of these orders.
 */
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

/** `POST /planning/moves` gives orders to a driver, a day or both. A driver of null unassigns. */
export const planMovesSchema = z
  .object({
    orders: z
      .array(z.object({ id, version: counter }))
      .min(1, 'Choose an order')
      .max(limits.stopsPerDay, `Move at most ${limits.stopsPerDay} orders at once`),
    driver_id: blankable(id),
    date: day.optional(),
  })
  .refine(({ driver_id, date }) => driver_id !== undefined || date !== undefined, {
    path: ['driver_id'],
    error: 'Choose a driver or a day',
  });
export type PlanMoves = z.infer<typeof planMovesSchema>;
