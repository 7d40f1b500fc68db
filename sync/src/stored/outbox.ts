import { z } from 'zod';
import { declaredPhotoIds, isPhoto, isResent, pendingActionSchema, photoSchema } from './actions';
import { basisSchema, jobSchema } from './job';
import { fromFormat1 } from './outbox-format-1';
import type { RecordFormat } from './stored-record';

/** As typed. A problem of null is a problem flag that is off. */
const entriesSchema = z.object({
  placed_number: z.string(),
  collected_number: z.string(),
  weight_note: z.string(),
  problem: z.string().nullable(),
  /** The problem's text while its flag is off. */
  problem_set_aside: z.string(),
});
export type FormEntries = z.infer<typeof entriesSchema>;

const formSchema = entriesSchema.extend({
  basis: basisSchema,
  /** A photo is queued already if it went with an attempt or a refused completion. */
  photos: z.array(photoSchema.extend({ queued: z.boolean() })),
  /** The app was ended while the camera was open for this form, and no photo came. */
  photo_missed: z.boolean(),
  /** The refused completion that this form came back from. Format 1 did not keep its id. */
  returned: z.object({ id: z.string().nullable(), at: z.string() }).nullable(),
});
export type ReportForm = z.infer<typeof formSchema>;

const formKindSchema = z.enum(['completion', 'attempt', 'addition']);
export type FormKind = z.infer<typeof formKindSchema>;

const formsSchema = z.partialRecord(formKindSchema, formSchema);
export type Forms = z.infer<typeof formsSchema>;

const noticeSchema = z.object({
  /** What was turned down. A remark is about work that was applied. */
  about: z.enum(['start', 'complete', 'attempt', 'amend', 'photo', 'remark']),
  /** The server's error code, if there was one. */
  code: z.string().nullable(),
  reason: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

const localJobSchema = z.object({
  /** A copy, so that unsent work can be shown after the office has taken the job away. */
  job: jobSchema,
  started_at: z.string().nullable(),
  forms: formsSchema,
  last_edited: formKindSchema,
  notice: noticeSchema.nullable(),
  /** How many photos the receipt counts towards. */
  photo_count: z.number(),
  /** "I did it as first ordered": the completion, and the order's work that it answers. */
  first_ordered: z.object({ completion_id: z.string(), work_version: z.number() }).nullable(),
});
export type LocalJob = z.infer<typeof localJobSchema>;

/**
 * All of one driver's work that exists only on this device. It is one record, so that a form
 * turns into a report and its photos, or back again, in a single write.
 */
const outboxSchema = z.object({
  format: z.literal(2),
  /** Oldest first. The position orders them, since a phone's clock can't be trusted to. */
  actions: z.array(pendingActionSchema),
  jobs: z.record(z.string(), localJobSchema),
  /** The form that the camera was opened for, in case the app is ended meanwhile. */
  camera: z.object({ order_id: z.string(), form: formKindSchema }).nullable(),
});
export type Outbox = z.infer<typeof outboxSchema>;

export const OUTBOX_FORMAT: RecordFormat<Outbox> = {
  schema: outboxSchema,
  upgrades: { 1: fromFormat1 },
  empty: { format: 2, actions: [], jobs: {}, camera: null },
  replaceable: false,
};

export function photoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** The photos whose files must stay: not yet uploaded, in a form, or in one that may come back. */
export function photosInUse({ actions, jobs }: Outbox): Set<string> {
  const forms = Object.values(jobs).flatMap((local) => Object.values(local.forms));
  const shownOrWaiting = [...forms.flatMap(({ photos }) => photos), ...actions.filter(isPhoto)];
  const mayComeBack = actions.filter((action) => !isResent(action));
  return new Set([...shownOrWaiting.map(({ id }) => id), ...declaredPhotoIds(mayComeBack)]);
}
