import { actionReplySchema, isWithDriver, SECOND } from '@dispatch/domain';
import type { PhotoFiles } from '../device';
import type { DriverRecords } from '../driver-records';
import {
  photoFileName,
  type PendingAction,
  type PendingPhoto,
  type PendingStep,
} from '../stored/outbox';
import { acceptAction, countFailure, refuseStep, stopPhoto } from '../outbox/outcomes';
import type { Connection } from '../session/connection';
import { photoUploadCall } from '../session/photo-upload';
import { Refusal, type Call, type RefusalReply } from '../session/transport';
import { cachedJob, movesOf, takeInOrder } from '../workday/workday-cache';

/** Failed is this action's own trouble. Unreachable is the link's, and costs the action nothing. */
export type Delivery = 'accepted' | 'refused' | 'failed' | 'unreachable';

// Together they keep tries at most 15 s apart on a link that swallows requests.
const STEP_TIMEOUT = 12 * SECOND;
const STEP_CHECK_TIMEOUT = 3 * SECOND;

const LOST_ORDER: readonly RefusalReply['code'][] = ['reassigned', 'forbidden', 'not_found'];

function finalRefusal(error: unknown): RefusalReply | null {
  return error instanceof Refusal && error.isFinal ? error.reply : null;
}

/** Carries one action to the server and records what came of it. Throws only if storage does. */
export class Courier {
  constructor(
    private readonly connection: Connection,
    private readonly records: DriverRecords,
    private readonly photos: PhotoFiles,
  ) {}

  /**
   * The cache is written before the queue. After a crash between the two the step is sent again,
   * which is harmless; the other way round, a completed job would show as open.
   */
  async sendStep(step: PendingStep, signal: AbortSignal): Promise<Delivery> {
    const { cache } = this.records;
    const asSent = cachedJob(cache.value, step.order_id);
    let reply;
    try {
      reply = await this.connection.call({
        method: 'POST',
        url: `/orders/${step.order_id}/${step.kind}`,
        body: { action_id: step.id, ...step.payload },
        expect: actionReplySchema.refine(({ action_id }) => action_id === step.id),
        timeout: STEP_TIMEOUT,
        signal,
      });
    } catch (error) {
      const refusal = finalRefusal(error);
      if (!refusal) return this.classifyFailure(step, { timeout: STEP_CHECK_TIMEOUT, signal });
      const order = LOST_ORDER.includes(refusal.code) ? (refusal.order ?? null) : refusal.order;
      if (order !== undefined) await cache.change((draft) => takeInOrder(draft, asSent, order));
      // A job that was taken away and given back may not be in the list again yet.
      const job = cachedJob(cache.value, step.order_id) ?? order;
      const stillToDo = !!job && isWithDriver(job.status);
      await this.records.changeOutbox((outbox) => refuseStep(outbox, step, refusal, stillToDo));
      return 'refused';
    }
    const { order } = reply;
    await cache.change((draft) => {
      takeInOrder(draft, asSent, order);
      draft.moves.push(...movesOf(step));
    });
    await this.records.changeOutbox((outbox) => acceptAction(outbox, step));
    return 'accepted';
  }

  async sendPhoto(photo: PendingPhoto, signal: AbortSignal): Promise<Delivery> {
    try {
      const file = await this.photos.open(photoFileName(photo.id));
      if (!file) return this.stop(photo, null, 'The photo is no longer on this phone');
      await this.connection.call({
        ...photoUploadCall(photo.order_id, photo.payload, file),
        signal,
      });
    } catch (error) {
      const refusal = finalRefusal(error);
      return refusal
        ? this.stop(photo, refusal.code, refusal.message)
        : this.classifyFailure(photo, { signal });
    }
    await this.records.changeOutbox((outbox) => acceptAction(outbox, photo));
    return 'accepted';
  }

  private async stop(photo: PendingPhoto, code: string | null, reason: string): Promise<Delivery> {
    await this.records.changeOutbox((outbox) => stopPhoto(outbox, photo, code, reason));
    return 'refused';
  }

  /** A failure counts against the action only if the server answers something else right after. */
  private async classifyFailure(
    action: PendingAction,
    limits: Pick<Call, 'timeout' | 'signal'>,
  ): Promise<Delivery> {
    if (!(await this.connection.checkIn(limits))) return 'unreachable';
    await this.records.changeOutbox((outbox) => countFailure(outbox, action));
    return 'failed';
  }
}
