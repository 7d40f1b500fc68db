import { z } from 'zod';
import { reportStepSchema } from './actions';
import { jobSchema } from './job';
import type { RecordFormat } from './stored-record';

const sentReportSchema = z.object({
  step: reportStepSchema,
  refusal: z.object({ code: z.string(), reason: z.string() }).nullable(),
});
export type SentReport = z.infer<typeof sentReportSchema>;

const sentJobSchema = z.object({
  /** A copy, so that History keeps a job that is no longer the driver's. */
  job: jobSchema,
  /** Oldest first. */
  reports: z.array(sentReportSchema),
  /** Photos of which the office was told that they will not come. */
  lost_photo_ids: z.array(z.string()),
});
export type SentJob = z.infer<typeof sentJobSchema>;

const sentPageSchema = z.object({
  format: z.literal(1),
  jobs: z.record(z.string(), sentJobSchema),
});
export type SentPage = z.infer<typeof sentPageSchema>;

export const SENT_PAGE_FORMAT: RecordFormat<SentPage> = {
  schema: sentPageSchema,
  upgrades: {},
  empty: { format: 1, jobs: {} },
  replaceable: true,
};
