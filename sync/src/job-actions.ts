import { isEmpty, isoTime, limits, messages, type FieldErrors } from '@dispatch/domain';
import type { Device } from './device';
import type { DriverRecords } from './driver-records';
import { enqueueAttempt, enqueueCompletion, enqueueStart, type Tap } from './outbox/enqueue';
import { checkAttempt, checkCompletion } from './outbox/form-checks';
import { basisOf, holdForm } from './outbox/forms';
import {
  photoFileName,
  type FormEntries,
  type LocalJob,
  type Outbox,
  type ReportForm,
} from './stored/outbox';
import { discardStoppedPhoto, retryPhotos } from './outbox/outcomes';
import type { Connection } from './session/connection';
import { NotSaved } from './stored/stored-record';
import { withUnsentWork } from './workday/overlay';
import { cachedJob } from './workday/workday-cache';
import type { Job } from './stored/job';

/**
 * What a driver can do to a job. None waits for the network. Each resolves once its effect is on
 * disk, or else throws an error whose message is written for the driver.
 */
export class JobActions {
  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
    private readonly records: DriverRecords,
    private readonly send: () => void,
  ) {}

  async start(orderId: string): Promise<void> {
    await this.changeJob(orderId, (outbox, job) => {
      if (withUnsentWork(job, outbox.actions).status === 'assigned')
        enqueueStart(outbox, this.tap(job));
    });
    this.send();
  }

  /** Saves typed entries. With none it begins the form, which records the work that the driver saw. */
  saveForm(orderId: string, entries: Partial<FormEntries> = {}): Promise<void> {
    return this.changeForm(orderId, (form) => Object.assign(form, entries));
  }

  /** The driver has seen how the office changed the work under the form. */
  acceptChange(orderId: string): Promise<void> {
    return this.changeForm(orderId, (form, job) => (form.basis = basisOf(job)));
  }

  discardForm(orderId: string): Promise<void> {
    return this.changeLocalJob(orderId, (local) => (local.form = null));
  }

  /** Notes which job the camera or gallery is open for, and with null that it has closed. */
  expectPhotos(orderId: string | null): Promise<void> {
    return this.records.changeOutbox((outbox) => {
      if (orderId) holdForm(outbox, this.jobIn(outbox, orderId));
      outbox.camera_order_id = orderId;
    });
  }

  /** Takes a prepared JPEG into durable storage, and only then into the form. */
  async addPhoto(orderId: string, temporaryUri: string): Promise<void> {
    const photo = {
      id: this.device.newId(),
      taken_at: isoTime(this.connection.now()),
      queued: false,
    };
    const name = photoFileName(photo.id);
    try {
      await this.device.photos.keep(name, temporaryUri).catch((cause: unknown) => {
        throw new NotSaved(cause);
      });
      await this.changeJob(orderId, (outbox, job) => {
        if (this.isCompleted(outbox, job)) throw new Error('This job is already completed');
        const { photos } = holdForm(outbox, job);
        if (photos.length >= limits.photosPerReport) throw new Error(messages.tooManyPhotos);
        photos.push(photo);
      });
    } catch (error) {
      await Promise.allSettled([this.device.photos.remove(name)]);
      throw error;
    }
  }

  removePhoto(orderId: string, photoId: string): Promise<void> {
    return this.changeForm(
      orderId,
      (form) => (form.photos = form.photos.filter(({ id }) => id !== photoId)),
    );
  }

  /** Resolves with null once the completion is queued, or else with all that is missing. */
  complete(orderId: string, entries: Partial<FormEntries> = {}): Promise<FieldErrors | null> {
    return this.submit(orderId, entries, checkCompletion, enqueueCompletion);
  }

  /** "Can't do this job": sends the form's problem and photos, and moves nothing. */
  reportAttempt(orderId: string, problem: string): Promise<FieldErrors | null> {
    return this.submit(orderId, { problem }, (_job, form) => checkAttempt(form), enqueueAttempt);
  }

  dismissNotice(orderId: string): Promise<void> {
    return this.changeLocalJob(orderId, (local) => (local.notice = null));
  }

  /** Gives the job's "Not uploaded" photos a fresh round of attempts. */
  async retryPhotos(orderId: string): Promise<void> {
    await this.records.changeOutbox((outbox) => retryPhotos(outbox, orderId));
    this.send();
  }

  /** Deletes a "Not uploaded" photo for good. */
  discardPhoto(photoId: string): Promise<void> {
    return this.records.changeOutbox((outbox) => discardStoppedPhoto(outbox, photoId));
  }

  private async submit(
    orderId: string,
    entries: Partial<FormEntries>,
    check: (job: Job, form: ReportForm) => FieldErrors,
    enqueue: (outbox: Outbox, tap: Tap, form: ReportForm) => void,
  ): Promise<FieldErrors | null> {
    let errors: FieldErrors = {};
    await this.changeForm(orderId, (form, job, outbox) => {
      errors = check(job, Object.assign(form, entries));
      if (isEmpty(errors)) enqueue(outbox, this.tap(job), form);
    });
    if (!isEmpty(errors)) return errors;
    this.send();
    return null;
  }

  private tap(job: Job): Tap {
    return { id: this.device.newId(), job, time: this.connection.now() };
  }

  /** A form that is still being filled in can be sent, even if another device completed the job. */
  private isCompleted(outbox: Outbox, job: Job): boolean {
    return !outbox.jobs[job.id]?.form && withUnsentWork(job, outbox.actions).status === 'completed';
  }

  private jobIn(outbox: Outbox, orderId: string): Job {
    const job = cachedJob(this.records.cache.value, orderId) ?? outbox.jobs[orderId]?.job;
    if (!job) throw new Error(messages.orderReassigned);
    return job;
  }

  private changeJob(orderId: string, recipe: (outbox: Outbox, job: Job) => void): Promise<void> {
    return this.records.changeOutbox((outbox) => recipe(outbox, this.jobIn(outbox, orderId)));
  }

  /** Does nothing once the job is completed, which makes a second tap or a late keystroke harmless. */
  private changeForm(
    orderId: string,
    recipe: (form: ReportForm, job: Job, outbox: Outbox) => void,
  ): Promise<void> {
    return this.changeJob(orderId, (outbox, job) => {
      if (!this.isCompleted(outbox, job)) recipe(holdForm(outbox, job), job, outbox);
    });
  }

  private changeLocalJob(orderId: string, recipe: (local: LocalJob) => void): Promise<void> {
    return this.records.changeOutbox((outbox) => {
      const local = outbox.jobs[orderId];
      if (local) recipe(local);
    });
  }
}
