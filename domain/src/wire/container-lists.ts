import { z } from 'zod';
import { containerStateSchema } from './containers';
import { day, id, searchText } from './fields';
import { countedQuerySchema } from './lists';

export const containerListQuerySchema = countedQuerySchema.extend({
  q: searchText.optional(),
  type_id: id.optional(),
  state: containerStateSchema.optional(),
  customer_id: id.optional(),
  site_id: id.optional(),
  sort: z.enum(['number', 'longest_on_site']).optional(),
});
export type ContainerListQuery = z.infer<typeof containerListQuerySchema>;

/** One item of `GET /container-counts`. A pair that has no container is left out. */
export const containerCountSchema = z.object({
  type_id: z.string(),
  state: containerStateSchema,
  count: z.number(),
});
export type ContainerCount = z.infer<typeof containerCountSchema>;

export const availabilityQuerySchema = z.object({
  date: day,
  /** The order that is being edited, which must not count against itself. */
  except_order_id: id.optional(),
});
export type AvailabilityQuery = z.infer<typeof availabilityQuerySchema>;

/** The containers of one type. Scheduled work counts up to and including the day. */
export const availabilitySchema = z.object({
  in_yard: z.number(),
  /** Deliveries and exchanges, which each take one from the yard. */
  booked: z.number(),
  /** Pickups and exchanges, which each bring one back. */
  due_back: z.number(),
});
export type Availability = z.infer<typeof availabilitySchema>;
