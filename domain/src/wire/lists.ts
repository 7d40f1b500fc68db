import { z } from 'zod';
import { limits } from '../limits';

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
  /** On a first page that was asked to count. A long list says only how many it has at least. */
  total?: ListTotal;
}

const listTotalSchema = z.object({ count: z.number(), is_exact: z.boolean() });
export type ListTotal = z.infer<typeof listTotalSchema>;

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(item),
    next_cursor: z.string().nullable(),
    total: listTotalSchema.optional(),
  });
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(limits.maxPageSize).default(limits.pageSize),
});

export const countedQuerySchema = pageQuerySchema.extend({ count: z.stringbool().optional() });
export type CountedQuery = z.infer<typeof countedQuerySchema>;
