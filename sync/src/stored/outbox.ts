import { z } from 'zod';
import { jobSchema, jobTypeSchema } from './job';
import type { RecordFormat } from './stored-record';

/** The work as the driver saw it when they began the form. */
const basisSchema = z.object({
  version: z.number(),
  type: jobTypeSchema,
  site_id: z.string(),
  site_address: z.string(),
  container_type_id: z.string(),
  container_type_name: z.string(),
});
export type Basis = z.infer<typeof basisSchema>;

const photoSchema = z.object({ id: z.string(), taken_at: z.string() });

/** As typed. A problem of null is a problem flag that is off. */
const entriesSchema = z.object({
  placed_number: z.string(),
  collected_number: z.string(),
  weight_note: z.string(),
  problem: z.string().nullable(),
});
export type FormEntries = z.infer<typeof entriesSchema>;

const formSchema = entriesSchema.extend({
  basis: basisSchema,
  /** A photo is queued already when its form came back from a refusal. */
  photos: z.array(photoSchema.extend({ queued: z.boolean() })),
  /** When Complete was first tapped, on a form that came back. */
  first_sent_at: z.string().nullable(),
});
export type ReportForm = z.infer<typeof formSchema>;

const pendingSchema = z.object({
  id: z.string(),
  order_id: z.string(),
  created_at: z.string(),
  /** Failures while the server was otherwise answering. */
  attempts: z.number(),
});

const optionalText = z.string().nullish();

const pendingActionSchema = z.discriminatedUnion('kind', [
  pendingSchema.extend({ kind: z.literal('start'), payload: z.object({ at: z.string() }) }),
  pendingSchema.extend({
    kind: z.literal('complete'),
    basis: basisSchema,
    payload: z.object({
      at: z.string(),
      version: z.number(),
      started_at: optionalText,
      site_address: optionalText,
      placed_number: optionalText,
      collected_number: optionalText,
      weight_note: optionalText,
      problem: optionalText,
      photos: z.array(photoSchema),
    }),
  }),
  pendingSchema.extend({
    kind: z.literal('attempt'),
    payload: z.object({
      at: z.string(),
      site_address: optionalText,
      problem: z.string(),
      photos: z.array(photoSchema),
    }),
  }),
  pendingSchema.extend({
    kind: z.literal('photo'),
    payload: photoSchema,
    /** Why the photo is "Not uploaded" and waits for the driver. */
    failure: z.string().nullable(),
  }),
]);
export type PendingAction = z.infer<typeof pendingActionSchema>;
export type PendingPhoto = Extract<PendingAction, { kind: 'photo' }>;
/** A start, a completion or an attempt: small, and sent ahead of any photo. */
export type PendingStep = Exclude<PendingAction, PendingPhoto>;

const noticeSchema = z.object({
  about: z.enum(['start', 'complete', 'attempt', 'photo']),
  /** The server's error code, or null when the trouble was on the phone. */
  code: z.string().nullable(),
  reason: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

const localJobSchema = z.object({
  /** A copy, so that unsent work can be shown after the office has taken the job away. */
  job: jobSchema,
  started_at: z.string().nullable(),
  form: formSchema.nullable(),
  notice: noticeSchema.nullable(),
  /** How many photos the receipt counts towards. */
  photo_count: z.number(),
});
export type LocalJob = z.infer<typeof localJobSchema>;

/**
 * All of one driver's work that exists only on this device. It is one record, so that a form
 * turns into a completion and its photos, or back again, in a single write.
 */
const outboxSchema = z.object({
  format: z.literal(1),
  /** Oldest first. The position orders them, since a phone's clock can't be trusted to. */
  actions: z.array(pendingActionSchema),
  jobs: z.record(z.string(), localJobSchema),
  /** The job that the camera was opened for, in case Android ends the app meanwhile. */
  camera_order_id: z.string().nullable(),
});
export type Outbox = z.infer<typeof outboxSchema>;

export const OUTBOX_FORMAT: RecordFormat<Outbox> = {
  schema: outboxSchema,
  upgrades: {},
  empty: { format: 1, actions: [], jobs: {}, camera_order_id: null },
  replaceable: false,
};

export function isPhoto(action: PendingAction): action is PendingPhoto {
  return action.kind === 'photo';
}

export function isStep(action: PendingAction): action is PendingStep {
  return !isPhoto(action);
}

export function photoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** The photos that the queued completions and attempts list. */
export function declaredPhotoIds(actions: readonly PendingAction[]): string[] {
  return actions.flatMap(({ payload }) =>
    'photos' in payload ? payload.photos.map(({ id }) => id) : [],
  );
}

/** The photos whose files must stay: not yet uploaded, in a form, or in one that may come back. */
export function photosInUse({ actions, jobs }: Outbox): Set<string> {
  const inForms = Object.values(jobs).flatMap(({ form }) => form?.photos ?? []);
  const shownOrWaiting = [...inForms, ...actions.filter(isPhoto)].map(({ id }) => id);
  return new Set([...shownOrWaiting, ...declaredPhotoIds(actions)]);
}
