import { MINUTE, SECOND } from '@dispatch/domain';
import type { RefusalReply } from '../session/transport';
import {
  isPhoto,
  type Notice,
  type Outbox,
  type PendingAction,
  type PendingPhoto,
  type PendingStep,
} from '../stored/outbox';

/** The wait after each failed upload. After one more failure the photo is "Not uploaded". */
export const PHOTO_RETRY_DELAYS = [5 * SECOND, 30 * SECOND, 2 * MINUTE, 10 * MINUTE];

/** A job has one notice, and it tells of the weightiest thing that went wrong. */
const NOTICE_WEIGHT: Record<Notice['about'], number> = {
  start: 0,
  photo: 1,
  attempt: 2,
  complete: 3,
};

function notify(outbox: Outbox, orderId: string, notice: Notice): void {
  const local = outbox.jobs[orderId];
  if (local && NOTICE_WEIGHT[notice.about] >= NOTICE_WEIGHT[local.notice?.about ?? 'start']) {
    local.notice = notice;
  }
}

function find<Action extends PendingAction>(outbox: Outbox, action: Action): Action | undefined {
  return outbox.actions.find((queued): queued is Action => queued.id === action.id);
}

/** Takes an answered action off the queue. False if another tab has dealt with it already. */
function end(outbox: Outbox, action: PendingAction): boolean {
  const position = outbox.actions.findIndex(({ id }) => id === action.id);
  if (position < 0) return false;
  // A completion carries its own start, so a start that it overtook has nothing left to say.
  const overtaken = ({ kind, order_id }: PendingAction, index: number): boolean =>
    action.kind === 'complete' &&
    kind === 'start' &&
    order_id === action.order_id &&
    index < position;
  outbox.actions = outbox.actions.filter(
    (queued, index) => index !== position && !overtaken(queued, index),
  );
  return true;
}

export function acceptAction(outbox: Outbox, action: PendingAction): void {
  const local = outbox.jobs[action.order_id];
  if (!end(outbox, action) || !local) return;
  if (action.kind === 'complete' && local.notice?.about === 'start') local.notice = null;
}

/** Ends a refused step and tells the driver. Its photos stay queued, for the office's report. */
export function refuseStep(
  outbox: Outbox,
  step: PendingStep,
  reply: RefusalReply,
  stillToDo: boolean,
): void {
  const local = outbox.jobs[step.order_id];
  if (!end(outbox, step) || !local) return;
  const reason = reply.fields ? Object.values(reply.fields).join('. ') : reply.message;
  notify(outbox, step.order_id, { about: step.kind, code: reply.code, reason });
  if (step.kind !== 'complete' || !stillToDo) return;
  const { placed_number, collected_number, weight_note, problem, photos, at } = step.payload;
  local.form = {
    basis: step.basis,
    placed_number: placed_number ?? '',
    collected_number: collected_number ?? '',
    weight_note: weight_note ?? '',
    problem: problem ?? null,
    photos: photos.map((photo) => ({ ...photo, queued: true })),
    first_sent_at: at,
  };
}

/** Marks a photo "Not uploaded". Its file stays until the driver retries or discards it. */
export function stopPhoto(
  outbox: Outbox,
  photo: PendingPhoto,
  code: string | null,
  reason: string,
): void {
  const queued = find(outbox, photo);
  if (!queued) return;
  queued.failure = reason;
  notify(outbox, photo.order_id, { about: 'photo', code, reason });
}

export function countFailure(outbox: Outbox, action: PendingAction): void {
  const queued = find(outbox, action);
  // Two tabs that fail at the same attempt count it once.
  if (queued?.attempts !== action.attempts) return;
  queued.attempts += 1;
  if (isPhoto(queued) && queued.attempts > PHOTO_RETRY_DELAYS.length) {
    stopPhoto(outbox, queued, null, 'The upload kept failing');
  }
}

/** A notice about photos goes once none of the job's photos is stopped. */
function withdrawPhotoNotice(outbox: Outbox, orderId: string): void {
  const local = outbox.jobs[orderId];
  const stopped = outbox.actions
    .filter(isPhoto)
    .some(({ order_id, failure }) => order_id === orderId && failure);
  if (local?.notice?.about === 'photo' && !stopped) local.notice = null;
}

export function retryPhotos(outbox: Outbox, orderId: string): void {
  for (const photo of outbox.actions.filter(isPhoto)) {
    if (photo.order_id === orderId && photo.failure)
      Object.assign(photo, { attempts: 0, failure: null });
  }
  withdrawPhotoNotice(outbox, orderId);
}

export function discardStoppedPhoto(outbox: Outbox, photoId: string): void {
  const photo = outbox.actions.filter(isPhoto).find(({ id, failure }) => id === photoId && failure);
  const local = photo && outbox.jobs[photo.order_id];
  if (!photo || !local) return;
  end(outbox, photo);
  local.photo_count -= 1;
  if (local.form) local.form.photos = local.form.photos.filter(({ id }) => id !== photoId);
  withdrawPhotoNotice(outbox, photo.order_id);
}
