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
const ownMoveSchema = alikeSchema.extend({
  number: z.string(),
  /** Names the completion and its slot, so that a corrected number replaces the mistaken one. */
  source: z.string(),
});
export type OwnMove = z.infer<typeof ownMoveSchema>;

/** What the office made of a completion that was refused, or that it took back. */
const decisionSchema = z.object({
  action_id: z.string(),
  outcome: z.enum(['accepted', 'handled', 'retracted']),
});
export type Decision = z.infer<typeof decisionSchema>;

/** What the server has of this driver's reports. */
const reportStatusSchema = z.object({
  known_ids: z.array(z.string()),
  awaited_photo_ids: z.array(z.string()),
  decisions: z.array(decisionSchema),
});
export type ReportStatus = z.infer<typeof reportStatusSchema>;

/** The server's last word, kept for working without signal. */
const workdayCacheSchema = z.object({
  format: z.literal(2),
  /** Counts the answers taken in, so that a list which was overtaken on its way can be told. */
  answers: z.number(),
  loaded: z.boolean(),
  jobs: z.array(jobSchema),
  stock: z.array(stockGroupSchema),
  /** Accepted since the stock was read. */
  moves: z.array(ownMoveSchema),
  reports: reportStatusSchema,
  /** The server's tag of each part that is still as it was read. */
  tags: z.partialRecord(z.enum(['jobs', 'stock', 'reports']), z.string()),
  /** Each job that has news, as the driver last saw it. Null for a new one. */
  unseen: z.record(z.string(), jobSchema.nullable()),
});
export type WorkdayCache = z.infer<typeof workdayCacheSchema>;

const NEW_IN_FORMAT_2 = {
  reports: { known_ids: [], awaited_photo_ids: [], decisions: [] },
  tags: {},
  unseen: {},
};

const fromFormat1 = z
  .looseObject({ moves: z.array(z.looseObject({ number: z.string() })) })
  .transform((cache) => ({
    ...cache,
    ...NEW_IN_FORMAT_2,
    moves: cache.moves.map((move) => ({ ...move, source: move.number })),
  }));

export const WORKDAY_FORMAT: RecordFormat<WorkdayCache> = {
  schema: workdayCacheSchema,
  upgrades: { 1: fromFormat1 },
  empty: {
    format: 2,
    answers: 0,
    loaded: false,
    jobs: [],
    stock: [],
    moves: [],
    ...NEW_IN_FORMAT_2,
  },
  replaceable: true,
};
