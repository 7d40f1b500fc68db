import { isWithDriver } from '@dispatch/domain';
import type { Basis, FormEntries, LocalJob, Outbox, ReportForm } from '../stored/outbox';
import type { Job } from '../stored/job';

const BLANK_ENTRIES: FormEntries = {
  placed_number: '',
  collected_number: '',
  weight_note: '',
  problem: null,
};

export function basisOf(job: Job): Basis {
  const { version, type, site_id, site_address, container_type_id, container_type_name } = job;
  return { version, type, site_id, site_address, container_type_id, container_type_name };
}

/** The outbox's entry for a job, added if there is none yet. */
export function holdJob(outbox: Outbox, job: Job): LocalJob {
  const local = outbox.jobs[job.id] ?? {
    job,
    started_at: null,
    form: null,
    notice: null,
    photo_count: 0,
  };
  local.job = job;
  return (outbox.jobs[job.id] = local);
}

export function blankForm(job: Job): ReportForm {
  return { ...BLANK_ENTRIES, basis: basisOf(job), photos: [], first_sent_at: null };
}

export function holdForm(outbox: Outbox, job: Job): ReportForm {
  return (holdJob(outbox, job).form ??= blankForm(job));
}

export function isFilledIn(form: ReportForm | null): form is ReportForm {
  if (!form) return false;
  const { placed_number, collected_number, weight_note, problem, photos } = form;
  return (
    photos.length > 0 ||
    [placed_number, collected_number, weight_note, problem].some((text) => text?.trim())
  );
}

/** Whether the driver still has something of this job to send, finish or read. */
export function holdsWork(outbox: Outbox, { job, form, notice }: LocalJob): boolean {
  return (
    isFilledIn(form) ||
    notice !== null ||
    outbox.camera_order_id === job.id ||
    outbox.actions.some(({ order_id }) => order_id === job.id)
  );
}

/** Forgets the jobs that hold no work and are no longer the driver's to do. */
export function releaseFinishedJobs(outbox: Outbox, listed: readonly Job[]): void {
  const open = new Set(listed.filter(({ status }) => isWithDriver(status)).map(({ id }) => id));
  for (const [orderId, local] of Object.entries(outbox.jobs)) {
    if (!open.has(orderId) && !holdsWork(outbox, local)) delete outbox.jobs[orderId];
  }
}
