import { z } from 'zod';
import { limits } from '../limits';
import { messages } from '../messages';
import { containerStateSchema } from './containers';
import {
  blankable,
  containerNumber,
  counter,
  id,
  instant,
  line,
  optionalLine,
  optionalNote,
  paragraph,
} from './fields';
import { reportFlagSchema } from './flags';
import { orderChangesSchema, orderSchema, orderTypeSchema } from './orders';
import { declaredPhotoSchema, photoAbsenceSchema } from './photos';

const actionId = z
  .string('Send an id')
  .regex(/^[\w.:-]{1,100}$/, 'Use up to 100 letters, digits and dashes');

const photos = z
  .array(declaredPhotoSchema)
  .max(limits.photosPerReport, messages.tooManyPhotos)
  .refine(
    (declared) => new Set(declared.map(({ id }) => id)).size === declared.length,
    'A photo is listed twice',
  )
  .default([]);

const work = {
  site_id: blankable(id),
  type: orderTypeSchema.nullish(),
  container_type_id: blankable(id),
};

const findings = {
  placed_number: blankable(containerNumber),
  collected_number: blankable(containerNumber),
  weight_note: optionalLine,
};

export const startRequestSchema = z.object({ action_id: actionId, at: instant });
export type StartRequest = z.infer<typeof startRequestSchema>;

const driverReportSchema = startRequestSchema.extend({
  photos,
  /** The phone has sent this before, and the server has forgotten it or the assignment. */
  resent: z.boolean().optional(),
});

/** The work as the phone showed it. The order may say something else by now. */
const asShown = {
  ...work,
  site_address: blankable(line('Enter the address', limits.addressLength)),
};

/** What the order's type needs is checked later, so that a cancelled order says so first. */
export const completionRequestSchema = driverReportSchema.extend({
  ...asShown,
  ...findings,
  version: counter,
  started_at: instant.nullish(),
  problem: optionalNote,
});
export type CompletionRequest = z.infer<typeof completionRequestSchema>;

export const attemptRequestSchema = driverReportSchema.extend({
  ...asShown,
  version: counter.optional(),
  problem: paragraph(messages.problemRequired),
});
export type AttemptRequest = z.infer<typeof attemptRequestSchema>;

/** What a driver adds to their own completion. A blank field changes nothing. */
export const additionRequestSchema = driverReportSchema.extend({
  ...findings,
  completion_id: actionId,
  problem: optionalNote,
});
export type AdditionRequest = z.infer<typeof additionRequestSchema>;

export const discardRequestSchema = startRequestSchema.extend({
  photo_id: id,
  why: photoAbsenceSchema.extract(['discarded', 'gone']).default('discarded'),
});
export type DiscardRequest = z.infer<typeof discardRequestSchema>;

export const actionReplySchema = z.object({
  action_id: z.string(),
  /** Null if the driver may not see the order. */
  order: orderSchema.nullable(),
  server_time: z.iso.datetime(),
  /** What the driver should know about a report that was taken all the same. */
  flags: z.array(reportFlagSchema),
});
export type ActionReply = z.infer<typeof actionReplySchema>;

/** Where a container stands that is left without a move. */
const placeAnswerSchema = z.object({
  container_id: id,
  state: containerStateSchema,
  site_id: blankable(id),
});
export type PlaceAnswer = z.infer<typeof placeAnswerSchema>;

const officeNotes = { reason: optionalNote, places: z.array(placeAnswerSchema).max(4).optional() };

/** Accepts the refused completion `report_id`. Without it, completes the order or corrects it. */
export const recordRequestSchema = z.object({
  ...work,
  ...findings,
  ...officeNotes,
  action_id: actionId,
  version: counter,
  report_id: blankable(id),
  as_well: z.boolean().optional(),
  driver_id: blankable(id),
  at: blankable(instant),
  photos,
});
export type RecordRequest = z.infer<typeof recordRequestSchema>;

export const recordReplySchema = z.object({
  action_id: z.string(),
  /** After `as_well`, the new order. */
  order: orderSchema,
});
export type RecordReply = z.infer<typeof recordReplySchema>;

/** `PATCH /orders/:id`. Reopening a completed order says whether its work happened. */
export const orderEditSchema = orderChangesSchema.extend({
  ...officeNotes,
  work_happened: z.boolean().optional(),
});
export type OrderEdit = z.infer<typeof orderEditSchema>;

export const reportChangesSchema = z.object({ handled: z.boolean() });
