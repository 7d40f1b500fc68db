import { z } from 'zod';
import { blankable, containerNumber, day, decimal, id, line, ownId } from './fields';
import { orderTypeSchema } from './orders';
import { photoSchema } from './photos';

export const containerTypeSchema = z.object({
  id: z.string(),
  company_id: z.string(),
  name: z.string(),
  volume_m3: z.number(),
});
export type ContainerType = z.infer<typeof containerTypeSchema>;

export const newContainerTypeSchema = z.object({
  id: ownId,
  name: line('Enter a name'),
  volume_m3: decimal('Enter a volume such as 7.5').pipe(
    z
      .number()
      .positive('The volume must be more than 0')
      .max(9999.9, 'The volume must be below 10,000')
      .multipleOf(0.1, 'Use at most one decimal place'),
  ),
});
export type NewContainerType = z.infer<typeof newContainerTypeSchema>;

export const containerTypeChangesSchema = newContainerTypeSchema.omit({ id: true }).partial();
export type ContainerTypeChanges = z.infer<typeof containerTypeChangesSchema>;

export const containerStateSchema = z.enum([
  'in_yard',
  'at_customer',
  'in_transit',
  'maintenance',
  'retired',
]);
export type ContainerState = z.infer<typeof containerStateSchema>;

export const containerSchema = z.object({
  id: z.string(),
  company_id: z.string(),
  number: z.string(),
  type_id: z.string(),
  type_name: z.string(),
  state: containerStateSchema,
  current_site_id: z.string().nullable(),
  site_address: z.string().nullable(),
  customer_id: z.string().nullable(),
  customer_name: z.string().nullable(),
  /** When it came to the customer where it stands. Emptying and returning it does not count. */
  on_site_since: z.string().nullable(),
  updated_at: z.string(),
});
export type Container = z.infer<typeof containerSchema>;

export const containerDetailSchema = containerSchema.extend({ has_history: z.boolean() });
export type ContainerDetail = z.infer<typeof containerDetailSchema>;

/** One move in `GET /containers/:id/timeline`, newest work first. A change by staff has no order. */
export const timelineEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(['report', 'edit', 'first_entry']),
  at: z.string(),
  state: containerStateSchema,
  site_address: z.string().nullable(),
  customer_name: z.string().nullable(),
  /** Empty if it is not known who first entered the container. */
  by_name: z.string(),
  order_id: z.string().nullable(),
  order_number: z.number().nullable(),
  order_type: orderTypeSchema.nullable(),
  photos: z.array(photoSchema),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const newContainerSchema = z.object({
  id: ownId,
  number: containerNumber,
  type_id: id,
  state: containerStateSchema.optional(),
  current_site_id: blankable(id),
  on_site_since: blankable(day),
});
export type NewContainer = z.infer<typeof newContainerSchema>;

export const containerChangesSchema = newContainerSchema
  .omit({ id: true, on_site_since: true })
  .partial();
export type ContainerChanges = z.infer<typeof containerChangesSchema>;
