import { z } from 'zod';
import { basisSchema } from './job';

const optionalText = z.string().nullish();

export const photoSchema = z.object({
  id: z.string(),
  taken_at: z.string(),
  source: z.enum(['camera', 'gallery']).optional(),
  /** When a gallery photo was taken, if its file tells. */
  file_taken_at: optionalText,
});
export type DeclaredPhoto = z.infer<typeof photoSchema>;

const pendingSchema = z.object({
  id: z.string(),
  order_id: z.string(),
  created_at: z.string(),
  /** Failures while the server was otherwise answering. */
  attempts: z.number(),
});

const pendingReportSchema = pendingSchema.extend({
  basis: basisSchema,
  /** The server had forgotten the report, or the driver's assignment, as it does after a restore. */
  resent: z.boolean(),
});

const payloadSchema = z.object({ at: z.string() });
const reportPayloadSchema = payloadSchema.extend({ photos: z.array(photoSchema) });

const findingsSchema = z.object({
  placed_number: optionalText,
  collected_number: optionalText,
  weight_note: optionalText,
  problem: optionalText,
});

/** What format 1 queued lacks these, and is sent as it is. */
const shownWorkSchema = basisSchema
  .pick({ version: true, type: true, site_id: true, container_type_id: true })
  .partial()
  .extend({ site_address: optionalText });

/** A kind is the last part of its request's path, and a payload is its body. */
export const reportStepSchema = z.discriminatedUnion('kind', [
  pendingReportSchema.extend({
    kind: z.literal('complete'),
    payload: reportPayloadSchema.extend({
      ...shownWorkSchema.shape,
      ...findingsSchema.shape,
      started_at: optionalText,
    }),
  }),
  pendingReportSchema.extend({
    kind: z.literal('attempt'),
    payload: reportPayloadSchema.extend({ ...shownWorkSchema.shape, problem: z.string() }),
  }),
  pendingReportSchema.extend({
    kind: z.literal('amend'),
    payload: reportPayloadSchema.extend({ ...findingsSchema.shape, completion_id: z.string() }),
  }),
]);
/** A completion, an attempt or an addition. */
export type ReportStep = z.infer<typeof reportStepSchema>;
export type CompletionStep = Extract<ReportStep, { kind: 'complete' }>;
export type AdditionStep = Extract<ReportStep, { kind: 'amend' }>;

export const pendingActionSchema = z.discriminatedUnion('kind', [
  ...reportStepSchema.options,
  pendingSchema.extend({ kind: z.literal('start'), payload: payloadSchema }),
  pendingSchema.extend({
    kind: z.literal('discard-photo'),
    payload: payloadSchema.extend({ photo_id: z.string(), why: z.enum(['discarded', 'gone']) }),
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
/** Anything but a photo: small, and sent ahead of any photo. */
export type PendingStep = Exclude<PendingAction, PendingPhoto>;

export function isPhoto(action: PendingAction): action is PendingPhoto {
  return action.kind === 'photo';
}

export function isStep(action: PendingAction): action is PendingStep {
  return !isPhoto(action);
}

export function isReport(action: PendingAction): action is ReportStep {
  return 'basis' in action;
}

export function isResent(action: PendingAction): boolean {
  return isReport(action) && action.resent;
}

export function isAdditionTo(completionId: string, action: PendingAction): action is AdditionStep {
  return action.kind === 'amend' && action.payload.completion_id === completionId;
}

/** The photos that these reports list. */
export function declaredPhotoIds(actions: readonly PendingAction[]): string[] {
  return actions.filter(isReport).flatMap(({ payload }) => payload.photos.map(({ id }) => id));
}

/** The photos of which these steps tell the office that they will not come. */
export function givenUpPhotoIds(actions: readonly PendingAction[]): string[] {
  return actions.flatMap(({ kind, payload }) => (kind === 'discard-photo' ? payload.photo_id : []));
}
