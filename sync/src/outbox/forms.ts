import { isWithDriver, workChangedSince, workDiffers } from '@dispatch/domain';
import { basisOf, type Basis, type Job } from '../stored/job';
import type { FormEntries, FormKind, Forms, LocalJob, Outbox, ReportForm } from '../stored/outbox';
import type { SentJob } from '../stored/sent';
import type { ReportStatus } from '../stored/workday';

const BLANK_ENTRIES: FormEntries = {
  placed_number: '',
  collected_number: '',
  weight_note: '',
  problem: null,
  problem_set_aside: '',
};

export function blankForm(basis: Basis): ReportForm {
  return { ...BLANK_ENTRIES, basis, photos: [], photo_missed: false, returned: null };
}

export function entriesOf(form: FormEntries): FormEntries {
  const { placed_number, collected_number, weight_note, problem, problem_set_aside } = form;
  return { placed_number, collected_number, weight_note, problem, problem_set_aside };
}

/** Switches "Report a problem" without losing its text. */
export function switchProblem(form: FormEntries, isOn: boolean): Partial<FormEntries> {
  const text = form.problem ?? form.problem_set_aside;
  return { problem: isOn ? text : null, problem_set_aside: isOn ? '' : text };
}

/** A form as it is shown and sent. An attempt also has the photos taken for the completion. */
export function formOf({ job, forms }: { job: Job; forms: Forms }, kind: FormKind): ReportForm {
  const form = forms[kind] ?? blankForm(basisOf(job));
  if (kind !== 'attempt' || !forms.completion) return form;
  const taken = forms.completion.photos.filter(({ queued }) => !queued);
  return { ...form, photos: [...taken, ...form.photos] };
}

/** The outbox's entry for a job, added if there is none yet. */
export function holdJob(outbox: Outbox, job: Job): LocalJob {
  const local = outbox.jobs[job.id] ?? {
    job,
    started_at: null,
    forms: {},
    last_edited: 'completion',
    notice: null,
    photo_count: 0,
    first_ordered: null,
  };
  local.job = job;
  return (outbox.jobs[job.id] = local);
}

export function holdForm(local: LocalJob, kind: FormKind): ReportForm {
  return (local.forms[kind] ??= blankForm(basisOf(local.job)));
}

export function isFilledIn(form: ReportForm | undefined): boolean {
  if (!form) return false;
  const { placed_number, collected_number, weight_note, problem, photos } = form;
  return (
    photos.some(({ queued }) => !queued) ||
    [placed_number, collected_number, weight_note, problem].some((text) => text?.trim())
  );
}

/** The half-filled form to go back to. */
export function draftOf({ forms, last_edited }: LocalJob): FormKind | null {
  const kinds = [last_edited, 'completion', 'attempt', 'addition'] as const;
  return kinds.find((kind) => isFilledIn(forms[kind])) ?? null;
}

/** The order asks for other work than the driver saw, or was reopened and asks for it again. */
function isOtherWork(basis: Basis, job: Job): boolean {
  return workChangedSince(basis.version, job) || workDiffers(basis, job);
}

/** The job is no longer what the driver saw, if only in the text of its address. */
export function isOutdated(basis: Basis, job: Job): boolean {
  return isOtherWork(basis, job) || basis.site_address !== job.site_address;
}

/** The form came back from a refusal, and is not about the work that is now ordered. */
export function needsChoice(form: ReportForm | undefined, job: Job): boolean {
  return !!form?.returned && isOtherWork(form.basis, job);
}

/** What a form keeps for the work as now ordered. Another trip needs its own proof. */
function asNowOrdered(form: ReportForm, job: Job): ReportForm {
  const blank = blankForm(basisOf(job));
  // The container that was meant for the first site is the one that goes to the other.
  if (form.basis.site_id !== job.site_id) return { ...blank, placed_number: form.placed_number };
  if (!needsChoice(form, job)) return { ...form, basis: blank.basis };
  const isSameTrip = workDiffers(form.basis, job);
  return isSameTrip ? { ...form, basis: blank.basis, returned: null } : blank;
}

/** Makes the job's forms ones for the job as it is now ordered. */
export function takeOnChange(local: LocalJob): void {
  const { job, forms } = local;
  if (needsChoice(forms.completion, job)) withdrawRefusalNotice(local);
  forms.completion &&= asNowOrdered(forms.completion, job);
  forms.attempt &&= asNowOrdered(forms.attempt, job);
}

/** For when the driver has acted on the refusal of a completion. */
export function withdrawRefusalNotice(local: LocalJob): void {
  if (local.notice?.about === 'complete') local.notice = null;
}

export function removeFromForms({ forms }: LocalJob, photoId: string): void {
  for (const form of Object.values(forms)) {
    form.photos = form.photos.filter(({ id }) => id !== photoId);
  }
}

/** Whether the driver still has something of this job to send, finish or read. */
export function holdsWork(outbox: Outbox, local: LocalJob): boolean {
  const { id } = local.job;
  return (
    draftOf(local) !== null ||
    local.notice !== null ||
    outbox.camera?.order_id === id ||
    outbox.actions.some(({ order_id }) => order_id === id)
  );
}

/** A refusal's notice and form have nothing left to say once the office has accepted the report. */
export function closeAcceptedRefusals(
  outbox: Outbox,
  sent: readonly SentJob[],
  { decisions }: ReportStatus,
): void {
  const isAccepted = (id: string | null | undefined): boolean =>
    decisions.some(({ action_id, outcome }) => action_id === id && outcome !== 'handled');
  for (const { job, reports } of sent) {
    const local = outbox.jobs[job.id];
    if (!local) continue;
    if (isAccepted(local.forms.completion?.returned?.id)) delete local.forms.completion;
    const refused = reports.findLast(({ step, refusal }) => step.kind === 'complete' && refusal);
    if (isAccepted(refused?.step.id)) withdrawRefusalNotice(local);
  }
}

/** Forgets the jobs that hold no work and are no longer the driver's to do. */
export function releaseFinishedJobs(outbox: Outbox, listed: readonly Job[]): void {
  const open = new Set(listed.filter(({ status }) => isWithDriver(status)).map(({ id }) => id));
  for (const [orderId, local] of Object.entries(outbox.jobs)) {
    if (!open.has(orderId) && !holdsWork(outbox, local)) delete outbox.jobs[orderId];
  }
}
