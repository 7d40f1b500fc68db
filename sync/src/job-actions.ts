import { isEmpty, isoTime, messages, type FieldErrors } from '@dispatch/domain';
import type { Device } from './device';
import type { DriverRecords } from './driver-records';
import {
  enqueueAddition,
  enqueueAttempt,
  enqueueCompletion,
  enqueueStart,
  type Tap,
} from './outbox/enqueue';
import { checkCompletionOf, checkForm, findingsOf, photoRoom } from './outbox/form-checks';
import {
  formOf,
  holdForm,
  isFilledIn,
  isOutdated,
  removeFromForms,
  takeOnChange,
  withdrawRefusalNotice,
} from './outbox/forms';
import { changeForm, changeJob, changeLocalJob, takesForm, type Held } from './outbox/job-changes';
import { discardStuckPhoto, retryPhotos } from './outbox/outcomes';
import type { Connection } from './session/connection';
import type { DeclaredPhoto } from './stored/actions';
import { basisOf } from './stored/job';
import {
  photoFileName,
  type FormEntries,
  type FormKind,
  type LocalJob,
  type ReportForm,
} from './stored/outbox';
import { NotSaved } from './stored/stored-record';
import { findJob, stockOf, type Stock } from './workday/overlay';

type Entries = Partial<FormEntries>;

/** The form that a photo is for, and where the photo came from. */
export interface PhotoOrigin extends Pick<DeclaredPhoto, 'source' | 'file_taken_at'> {
  kind?: FormKind;
}

/**
 * What a driver can do to a job. None waits for the network. Each resolves once its effect is on
 * disk, or else throws an error whose message is written for the driver. Those that send a form
 * resolve with null once it is queued, or else with all that is missing.
 */
export class JobActions {
  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
    private readonly records: DriverRecords,
    private readonly send: () => void,
  ) {}

  /** Also starts a job again that could not be done. */
  async start(orderId: string): Promise<void> {
    await changeJob(this.records, orderId, ({ outbox, local, view: { job, toDo } }) => {
      const isDue = job.status === 'assigned' || (toDo && job.failed_attempt !== null);
      if (isDue) enqueueStart(outbox, this.tap(local));
    });
    this.send();
    const isNew = this.records.cache.value.unseen[orderId] === null;
    if (isNew) this.markSeen(orderId).catch(() => undefined);
  }

  /** Saves typed entries. With none it begins the form, which records the work that the driver saw. */
  saveForm(orderId: string, entries: Entries = {}, kind: FormKind = 'completion'): Promise<void> {
    return changeForm(this.records, orderId, kind, (form, { local }) => {
      const seen = this.records.cache.value.unseen[orderId] ?? local.job;
      if (!isEmpty(entries)) local.last_edited = kind;
      else if (kind === 'attempt' && !isFilledIn(form)) form.basis = basisOf(seen);
      Object.assign(form, entries);
    });
  }

  discardForm(orderId: string, kind?: FormKind): Promise<void> {
    return changeLocalJob(this.records, orderId, (local) => {
      if (kind) delete local.forms[kind];
      else local.forms = {};
    });
  }

  /** Notes which form the camera or gallery is open for, and with null that it has closed. */
  expectPhotos(orderId: string | null, kind: FormKind = 'completion'): Promise<void> {
    if (!orderId) return this.records.changeOutbox((outbox) => (outbox.camera = null));
    return changeForm(this.records, orderId, kind, (form, { outbox }) => {
      outbox.camera = { order_id: orderId, form: kind };
      form.photo_missed = false;
    });
  }

  /** The app was ended behind the camera, and its photo could not be recovered. */
  noteMissedPhoto(): Promise<void> {
    return this.records.changeOutbox((outbox) => {
      const { camera, jobs } = outbox;
      const form = camera && jobs[camera.order_id]?.forms[camera.form];
      if (form) form.photo_missed = true;
      outbox.camera = null;
    });
  }

  /** Takes a prepared JPEG into durable storage, and only then into the form. */
  async addPhoto(
    orderId: string,
    temporaryUri: string,
    { kind = 'completion', ...origin }: PhotoOrigin = {},
  ): Promise<void> {
    const taken_at = isoTime(this.connection.now());
    const photo = { ...origin, id: this.device.newId(), taken_at, queued: false };
    const name = photoFileName(photo.id);
    try {
      await this.device.photos.keep(name, temporaryUri).catch((cause: unknown) => {
        throw new NotSaved(cause);
      });
      await changeJob(this.records, orderId, ({ local, view }) => {
        if (!takesForm(view, kind)) throw new Error('This job is already completed');
        if (photoRoom(view, kind) <= 0) throw new Error(messages.tooManyPhotos);
        const form = holdForm(local, kind);
        form.photos.push(photo);
        form.photo_missed = false;
        local.last_edited = kind;
      });
    } catch (error) {
      await Promise.allSettled([this.device.photos.remove(name)]);
      throw error;
    }
  }

  removePhoto(orderId: string, photoId: string): Promise<void> {
    return changeLocalJob(this.records, orderId, (local) => removeFromForms(local, photoId));
  }

  complete(orderId: string, entries: Entries = {}): Promise<FieldErrors | null> {
    return this.submit(orderId, 'completion', entries, (form, { outbox, local }) =>
      enqueueCompletion(
        outbox,
        this.tap(local),
        form,
        findingsOf(local.job.type, form, this.stock),
      ),
    );
  }

  /** "Can't do this job": sends the reason and the photos, and moves nothing. */
  reportAttempt(orderId: string, problem: string): Promise<FieldErrors | null> {
    return this.submit(orderId, 'attempt', { problem }, (form, { outbox, local }) =>
      enqueueAttempt(outbox, this.tap(local), form),
    );
  }

  /** "Add to this job". What is left blank stays as it is. */
  addToJob(orderId: string, entries: Entries = {}): Promise<FieldErrors | null> {
    return this.submit(orderId, 'addition', entries, (form, { outbox, local, view }) => {
      if (!view.completion) return;
      const findings = findingsOf(view.completion.work.type, form, this.stock);
      enqueueAddition(outbox, this.tap(local), form, findings, view.completion);
    });
  }

  /** "Do it as now ordered", or "I've seen the change". */
  async acceptChange(orderId: string): Promise<void> {
    await changeForm(this.records, orderId, 'completion', (_form, { local }) =>
      takeOnChange(local),
    );
    await this.markSeen(orderId);
  }

  /** "I did it as first ordered". The office gets the report, unless it has it, and decides. */
  async keepAsFirstOrdered(orderId: string, entries: Entries = {}): Promise<FieldErrors | null> {
    let errors: FieldErrors = {};
    await changeForm(this.records, orderId, 'completion', (form, { outbox, local }) => {
      const tap = this.tap(local);
      const { basis, returned } = Object.assign(form, entries);
      if (returned?.id) {
        delete local.forms.completion;
        withdrawRefusalNotice(local);
      } else {
        errors = checkCompletionOf(basis.type, form, this.stock);
        if (!isEmpty(errors)) return;
        enqueueCompletion(outbox, tap, form, findingsOf(basis.type, form, this.stock));
      }
      const { work_version } = local.job;
      local.first_ordered = { completion_id: returned?.id ?? tap.id, work_version };
    });
    return this.sendUnless(errors);
  }

  /** The driver has read the news of these jobs. */
  async markSeen(...orderIds: string[]): Promise<void> {
    await this.records.cache.change(({ unseen }) => orderIds.forEach((id) => delete unseen[id]));
  }

  async dismissNotice(orderId: string): Promise<void> {
    // The notice has said that the job is no longer to do.
    if (!findJob(this.records, orderId)?.view.toDo) await this.markSeen(orderId);
    await changeLocalJob(this.records, orderId, (local) => (local.notice = null));
  }

  /** Gives the job's "Not uploaded" photos a fresh round of attempts. */
  async retryPhotos(orderId: string): Promise<void> {
    await this.records.changeOutbox((outbox) => retryPhotos(outbox, orderId));
    this.send();
  }

  /** Deletes a "Not uploaded" photo for good, and tells the office. */
  async discardPhoto(photoId: string): Promise<void> {
    const tap = { id: this.device.newId(), time: this.connection.now() };
    await this.records.changeOutbox((outbox) => discardStuckPhoto(outbox, photoId, tap));
    this.send();
  }

  private async submit(
    orderId: string,
    kind: FormKind,
    entries: Entries,
    enqueue: (form: ReportForm, held: Held) => void,
  ): Promise<FieldErrors | null> {
    let errors: FieldErrors = {};
    await changeForm(this.records, orderId, kind, (stored, held) => {
      const { local, view } = held;
      Object.assign(stored, entries);
      // A new day or note that the driver has seen is part of the plan that they report on.
      if (!view.news && !isOutdated(stored.basis, local.job)) stored.basis = basisOf(local.job);
      const form = formOf(local, kind);
      errors = checkForm(view, kind, form, this.stock);
      if (isEmpty(errors)) enqueue(form, held);
    });
    return this.sendUnless(errors);
  }

  private sendUnless(errors: FieldErrors): FieldErrors | null {
    if (!isEmpty(errors)) return errors;
    this.send();
    return null;
  }

  private get stock(): Stock {
    return stockOf(this.records);
  }

  private tap({ job }: LocalJob): Tap {
    return { id: this.device.newId(), job, time: this.connection.now() };
  }
}
