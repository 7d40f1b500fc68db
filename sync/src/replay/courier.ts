import {
  actionReplySchema,
  describeFlag,
  isWithDriver,
  SECOND,
  type ActionReply,
} from '@dispatch/domain';
import type { Device } from '../device';
import type { DriverRecords } from '../driver-records';
import { enqueueLostPhoto } from '../outbox/enqueue';
import {
  acceptStep,
  countFailure,
  endAction,
  findQueued,
  refuseStep,
  stopPhoto,
} from '../outbox/outcomes';
import { enqueueAgain } from '../sent/catch-up';
import { isKeptForOffice } from '../sent/kept-refusals';
import type { Connection } from '../session/connection';
import { photoUploadCall } from '../session/photo-upload';
import { Refusal, type Call, type RefusalReply } from '../session/transport';
import {
  isReport,
  isResent,
  type PendingAction,
  type PendingPhoto,
  type PendingStep,
  type ReportStep,
} from '../stored/actions';
import type { Job } from '../stored/job';
import { photoFileName } from '../stored/outbox';
import type { SentReport } from '../stored/sent';
import { cachedJob, movesOf, takeInOrder } from '../workday/workday-cache';

/**
 * Unexpected is an answer that calls for a fresh workday. Failed is this action's own trouble.
 * Unreachable is the link's, and costs the action nothing.
 */
export type Delivery = 'ended' | 'unexpected' | 'failed' | 'unreachable';

// Together they keep tries at most 15 s apart on a link that swallows requests.
const STEP_TIMEOUT = 12 * SECOND;
const STEP_CHECK_TIMEOUT = 3 * SECOND;

const LOST_ORDER: readonly RefusalReply['code'][] = ['reassigned', 'forbidden', 'not_found'];

function finalRefusal(error: unknown): RefusalReply | null {
  return error instanceof Refusal && error.isFinal ? error.reply : null;
}

/** The server does not know the assignment, or the completion that an addition names. */
function hasForgotten({ code, fields }: RefusalReply): boolean {
  return code === 'forbidden' || !!fields?.completion_id;
}

/**
 * Carries one action to the server and records what came of it. Throws only if storage does.
 *
 * The queue is written last. After a crash before that the step is sent again, which is harmless;
 * the other way round, a completed job would show as open, or be missing from History.
 */
export class Courier {
  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
    private readonly records: DriverRecords,
  ) {}

  async sendStep(step: PendingStep, signal: AbortSignal): Promise<Delivery> {
    const asSent = cachedJob(this.records.cache.value, step.order_id);
    let reply;
    try {
      reply = await this.connection.call({
        method: 'POST',
        url: `/orders/${step.order_id}/${step.kind}`,
        body: { action_id: step.id, ...step.payload, ...(isResent(step) && { resent: true }) },
        expect: actionReplySchema.refine(({ action_id }) => action_id === step.id),
        timeout: STEP_TIMEOUT,
        signal,
      });
    } catch (error) {
      const refusal = finalRefusal(error);
      if (!refusal) return this.classifyFailure(step, { timeout: STEP_CHECK_TIMEOUT, signal });
      return isReport(step) && !step.resent && hasForgotten(refusal)
        ? this.markResent(step)
        : this.takeInRefusal(step, asSent, refusal);
    }
    return this.takeInReply(step, asSent, reply);
  }

  async sendPhoto(photo: PendingPhoto, signal: AbortSignal): Promise<Delivery> {
    try {
      const file = await this.device.photos.open(photoFileName(photo.id));
      if (!file) return this.reportGone(photo);
      await this.connection.call({
        ...photoUploadCall(photo.order_id, photo.payload, file),
        signal,
      });
    } catch (error) {
      const refusal = finalRefusal(error);
      if (!refusal) return this.classifyFailure(photo, { signal });
      const { code, message } = refusal;
      await this.records.changeOutbox((outbox) => stopPhoto(outbox, photo, code, message));
      return 'ended';
    }
    await this.records.changeOutbox((outbox) => endAction(outbox, photo));
    return 'ended';
  }

  private async takeInReply(
    step: PendingStep,
    asSent: Job | undefined,
    { order, flags }: ActionReply,
  ): Promise<Delivery> {
    const remarks = flags.map(describeFlag);
    const isFirstResend = isResent(step) && !this.sentReport(step.order_id, step.id)?.step.resent;
    // The answer to a resent report says nothing of its order.
    if (order || !isResent(step)) {
      await this.records.cache.change((cache) => {
        takeInOrder(cache, asSent, order);
        cache.moves.push(...movesOf(step));
        if (step.kind === 'complete' && order?.completed_at) delete cache.unseen[step.order_id];
      });
    }
    await this.file(step, null);
    await this.records.changeOutbox((outbox) => acceptStep(outbox, step, remarks));
    return isFirstResend ? 'unexpected' : 'ended';
  }

  private async takeInRefusal(
    step: PendingStep,
    asSent: Job | undefined,
    reply: RefusalReply,
  ): Promise<Delivery> {
    const { cache } = this.records;
    const reason = reply.fields ? Object.values(reply.fields).join('. ') : reply.message;
    const refusal = { code: reply.code, reason };
    const order = LOST_ORDER.includes(reply.code) ? (reply.order ?? null) : reply.order;
    if (order !== undefined) await cache.change((draft) => takeInOrder(draft, asSent, order));
    await this.file(step, refusal);
    // The driver has no need to hear of these, and a fresh workday could only queue them again.
    if (step.kind === 'discard-photo' || (isResent(step) && isKeptForOffice(refusal))) {
      await this.records.changeOutbox((outbox) => endAction(outbox, step));
      return 'ended';
    }
    // A job that was taken away and given back may not be in the list again yet.
    const job = cachedJob(cache.value, step.order_id) ?? order;
    const stillToDo = !!job && isWithDriver(job.status);
    await this.records.changeOutbox((outbox) => refuseStep(outbox, step, refusal, stillToDo));
    return 'unexpected';
  }

  private async markResent(step: ReportStep): Promise<Delivery> {
    const completion =
      step.kind === 'amend' && this.sentReport(step.order_id, step.payload.completion_id);
    await this.records.changeOutbox((outbox) => {
      const queued = findQueued(outbox, step);
      if (!queued) return;
      if (completion) enqueueAgain(outbox, completion.step);
      queued.resent = true;
    });
    return 'unexpected';
  }

  private sentReport(orderId: string, id: string): SentReport | undefined {
    return this.records.sent.of(orderId)?.reports.find(({ step }) => step.id === id);
  }

  /** Keeps what History and the receipt need of an answered step. */
  private async file(step: PendingStep, refusal: SentReport['refusal']): Promise<void> {
    const { outbox, sent } = this.records;
    const job = outbox.value.jobs[step.order_id]?.job;
    if (!job) return;
    if (isReport(step)) await sent.file(job, step, refusal);
    if (step.kind === 'discard-photo') await sent.fileLostPhoto(job, step.payload.photo_id);
  }

  private async reportGone(photo: PendingPhoto): Promise<Delivery> {
    const tap = { id: this.device.newId(), time: this.connection.now() };
    await this.records.changeOutbox((outbox) => {
      const job = outbox.jobs[photo.order_id]?.job;
      stopPhoto(outbox, photo, null, 'The photo is no longer on this phone');
      if (job) enqueueLostPhoto(outbox, { ...tap, job }, photo.id, 'gone');
    });
    return 'ended';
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
