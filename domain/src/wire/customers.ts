import { z } from 'zod';
import { limits } from '../limits';
import { tidyLine } from '../text';
import { blankable, email, id, line, optionalNote, ownId, phone, searchText } from './fields';
import { countedQuerySchema, pageQuerySchema } from './lists';

export const siteSchema = z.object({
  id: z.string(),
  customer_id: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  access_notes: z.string().nullable(),
});
export type Site = z.infer<typeof siteSchema>;

export const customerSchema = z.object({
  id: z.string(),
  company_id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  archived: z.boolean(),
});
export type Customer = z.infer<typeof customerSchema>;

/** In a list, a customer comes with one address: the one that a search matched, if any did. */
export const listedCustomerSchema = customerSchema.extend({
  site_address: z.string().nullable(),
  site_count: z.number(),
});
export type ListedCustomer = z.infer<typeof listedCustomerSchema>;

export const customerDetailSchema = customerSchema.extend({
  sites: z.array(siteSchema),
  has_orders: z.boolean(),
});
export type CustomerDetail = z.infer<typeof customerDetailSchema>;

export const newSiteSchema = z.object({
  id: ownId,
  customer_id: id,
  address: line('Enter the address', limits.addressLength),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  access_notes: optionalNote,
});
export type NewSite = z.infer<typeof newSiteSchema>;

export const newCustomerSchema = z.object({
  id: ownId,
  name: line("Enter the customer's name"),
  phone,
  email: blankable(email),
  /** A site that is saved with the customer or not at all. In a change, a known id changes it. */
  site: newSiteSchema.omit({ customer_id: true }).optional(),
});
export type NewCustomer = z.infer<typeof newCustomerSchema>;

export const customerChangesSchema = newCustomerSchema
  .omit({ id: true })
  .extend({ archived: z.boolean() })
  .partial();
export type CustomerChanges = z.infer<typeof customerChangesSchema>;

export const customerQuerySchema = countedQuerySchema.extend({
  q: searchText.optional(),
  archived: z.stringbool().default(false),
});
export type CustomerQuery = z.infer<typeof customerQuerySchema>;

/** What has been typed of a new customer so far. */
export const lookAlikeQuerySchema = z
  .object({
    name: searchText,
    phone: searchText,
    email: z.string().toLowerCase().overwrite(tidyLine).max(limits.addressLength),
    address: z.string().overwrite(tidyLine).max(limits.addressLength),
  })
  .partial();
export type LookAlikeQuery = z.infer<typeof lookAlikeQuerySchema>;

export const lookAlikeSchema = listedCustomerSchema.extend({
  alike_in: z.array(lookAlikeQuerySchema.keyof()),
});
export type LookAlike = z.infer<typeof lookAlikeSchema>;

export const siteChangesSchema = newSiteSchema.omit({ id: true, customer_id: true }).partial();
export type SiteChanges = z.infer<typeof siteChangesSchema>;

export const siteQuerySchema = pageQuerySchema.extend({ customer_id: id.optional() });
export type SiteQuery = z.infer<typeof siteQuerySchema>;
