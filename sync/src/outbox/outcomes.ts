import { MINUTE, SECOND } from '@dispatch/domain';
import { mergeFindings } from '../sent/own-reports';
import {
  isAdditionTo,
  isPhoto,
  type CompletionStep,
  type PendingAction,
  type PendingPhoto,
  type PendingStep,
} from '../stored/actions';
import type { LocalJob, Notice, Outbox, ReportForm } from '../stored/outbox';
import { enqueueLostPhoto, type Tap } from './enqueue';
import { blankForm, removeFromForms } from './forms';

/** The wait after each failed upload. After one more failure the photo is "Not uploaded". */
export const PHOTO_RETRY_DELAYS = [5 * SECOND, 30 * SECOND, 2 * MINUTE, 10 * MINUTE];

/** A job has one notice, and it tells of the weightiest thing that happened. */
const NOTICE_WEIGHT: Record<Notice['about'], number> = {
  start: 0,
  photo: 1,
  remark: 2,
  attempt: 3,
  amend: 3,
  complete: 4,
};

function notify(local: LocalJob, notice: Notice): void {
  if (NOTICE_WEIGHT[notice.about] >= NOTICE_WEIGHT[local.notice?.about ?? 'start']) {
    local.notice = notice;
  }
}

export function findQueued<Action extends PendingAction>(
  outbox: Outbox,
  action: Action,
): Action | undefined {
  return outbox.actions.find((queued): queued is Action => queued.id === action.id);
}

/** Takes an answered action off the queue. Undefined if another tab has dealt with it already. */
export function endAction(outbox: Outbox, action: PendingAction): LocalJob | undefined {
  const position = outbox.actions.findIndex(({ id }) => id === action.id);
  if (position < 0) return undefined;
  // A completion carries its own start, so a start that it overtook has nothing left to say.
  const overtaken = ({ kind, order_id }: PendingAction, index: number): boolean =>
    action.kind === 'complete' &&
    kind === 'start' &&
    order_id === action.order_id &&
    index < position;
  outbox.actions = outbox.actions.filter(
    (queued, index) => index !== position && !overtaken(queued, index),
  );
  return outbox.jobs[action.order_id];
}

/** `remarks` are what the server wants the driver to know about work that it took. */
export function acceptStep(outbox: Outbox, step: PendingStep, remarks: string[]): void {
  const local = endAction(outbox, step);
  if (!local) return;
  const isOutdone = local.notice?.about === 'start' || remarks.length > 0;
  if (step.kind === 'complete' && isOutdone) local.notice = null;
  if (remarks.length > 0)
    notify(local, { about: 'remark', code: null, reason: remarks.join('\n') });
}

/** The form of a refused completion, with what was added to it while it waited. */
function returnedForm(outbox: Outbox, step: CompletionStep): ReportForm {
  const additions = outbox.actions.filter((action) => isAdditionTo(step.id, action));
  const payloads = [step, ...additions].map(({ payload }) => payload);
  const { placed_number, collected_number, weight_note, problem } = mergeFindings(...payloads);
  return {
    ...blankForm(step.basis),
    placed_number: placed_number ?? '',
    collected_number: collected_number ?? '',
    weight_note: weight_note ?? '',
    problem,
    photos: payloads.flatMap(({ photos }) => photos.map((photo) => ({ ...photo, queued: true }))),
    returned: { id: step.id, at: step.payload.at },
  };
}

/** Ends a refused step and tells the driver. Its photos stay queued, for the office's report. */
export function refuseStep(
  outbox: Outbox,
  step: PendingStep,
  refusal: { code: string; reason: string },
  stillToDo: boolean,
): void {
  const local = endAction(outbox, step);
  if (!local || step.kind === 'discard-photo') return;
  const isFirstOrdered = local.first_ordered?.completion_id === step.id;
  if (isFirstOrdered && refusal.code === 'stale') return;
  notify(local, { about: step.kind, ...refusal });
  if (step.kind === 'complete' && stillToDo && !step.resent && !isFirstOrdered) {
    local.forms.completion = returnedForm(outbox, step);
  }
}

/** Marks a photo "Not uploaded". Its file stays until the driver retries or discards it. */
export function stopPhoto(
  outbox: Outbox,
  photo: PendingPhoto,
  code: string | null,
  reason: string,
): void {
  const queued = findQueued(outbox, photo);
  const local = outbox.jobs[photo.order_id];
  if (!queued || !local) return;
  queued.failure = reason;
  notify(local, { about: 'photo', code, reason });
}

export function countFailure(outbox: Outbox, action: PendingAction): void {
  const queued = findQueued(outbox, action);
  // Two tabs that fail at the same attempt count it once.
  if (queued?.attempts !== action.attempts) return;
  queued.attempts += 1;
  if (isPhoto(queued) && queued.attempts > PHOTO_RETRY_DELAYS.length) {
    stopPhoto(outbox, queued, null, 'The upload kept failing');
  }
}

export function stuckPhotos(actions: readonly PendingAction[]): PendingPhoto[] {
  return actions.filter(isPhoto).filter(({ failure }) => failure);
}

/** A notice about photos goes once none of the job's photos is stuck. */
export function withdrawPhotoNotice(outbox: Outbox, orderId: string): void {
  const local = outbox.jobs[orderId];
  const isStuck = stuckPhotos(outbox.actions).some(({ order_id }) => order_id === orderId);
  if (local?.notice?.about === 'photo' && !isStuck) local.notice = null;
}

export function retryPhotos(outbox: Outbox, orderId: string): void {
  for (const photo of stuckPhotos(outbox.actions)) {
    if (photo.order_id === orderId) Object.assign(photo, { attempts: 0, failure: null });
  }
  withdrawPhotoNotice(outbox, orderId);
}

export function discardStuckPhoto(outbox: Outbox, photoId: string, tap: Omit<Tap, 'job'>): void {
  const photo = stuckPhotos(outbox.actions).find(({ id }) => id === photoId);
  const local = photo && endAction(outbox, photo);
  if (!local) return;
  local.photo_count -= 1;
  removeFromForms(local, photoId);
  withdrawPhotoNotice(outbox, local.job.id);
  enqueueLostPhoto(outbox, { ...tap, job: local.job }, photoId, 'discarded');
}
