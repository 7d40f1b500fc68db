import { z } from 'zod';
import { jobSchema } from './job';
import type { RecordFormat } from './stored-record';

/** What some containers have in common. */
const alikeSchema = z.object({
  type_id: z.string(),
  type_name: z.string(),
  state: z.enum(['in_yard', 'at_customer', 'in_transit', 'maintenance', 'retired']),
  site_id: z.string().nullable(),
});

const stockGroupSchema = alikeSchema.extend({ numbers: z.array(z.string()) });
export type StockGroup = z.infer<typeof stockGroupSchema>;

/** Where the driver's own completion left a container, and the type it has if it is new. */
const ownMoveSchema = alikeSchema.extend({ number: z.string() });
export type OwnMove = z.infer<typeof ownMoveSchema>;

/** The server's last word, kept for working without signal. */
const workdayCacheSchema = z.object({
  format: z.literal(1),
  /** Counts the answers taken in, so that a list which was overtaken on its way can be told. */
  answers: z.number(),
  loaded: z.boolean(),
  jobs: z.array(jobSchema),
  stock: z.array(stockGroupSchema),
  /** Accepted since the stock was read. */
  moves: z.array(ownMoveSchema),
});
export type WorkdayCache = z.infer<typeof workdayCacheSchema>;

export const WORKDAY_FORMAT: RecordFormat<WorkdayCache> = {
  schema: workdayCacheSchema,
  upgrades: {},
  empty: { format: 1, answers: 0, loaded: false, jobs: [], stock: [], moves: [] },
  replaceable: true,
};
