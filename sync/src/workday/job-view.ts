import { isWithDriver } from '@dispatch/domain';
import { weakMapMemoize } from 'reselect';
import { draftOf, isOutdated, needsChoice } from '../outbox/forms';
import { stuckPhotos } from '../outbox/outcomes';
import {
  mergeFindings,
  ownReports,
  withStandingCompletion,
  type OwnReport,
} from '../sent/own-reports';
import { isPhoto, isStep, type PendingAction, type PendingPhoto } from '../stored/actions';
import type { Basis, Job } from '../stored/job';
import type { FormKind, Forms, LocalJob, Notice, ReportForm } from '../stored/outbox';
import type { SentJob } from '../stored/sent';
import type { Decision } from '../stored/workday';
import { newsOf, type News } from './news';

/** How much of a job's work the office has. Incomplete is all that will ever come. */
export type Receipt =
  | { state: 'pending' }
  | { state: 'photos' | 'not_uploaded'; sent: number; total: number }
  | { state: 'incomplete'; missing: number }
  | { state: 'sent' };

export interface JobView {
  /** The server's last word, with the driver's own work laid over it. */
  job: Job;
  listing: Listing;
  toDo: boolean;
  /** The office has taken the job away, and the driver has not completed it. */
  withdrawn: boolean;
  /** The driver still has something of it to send, finish or read. */
  holdsWork: boolean;
  /** When the driver last tapped Start on this device. */
  startedAt: string | null;
  receipt: Receipt | null;
  unsent: readonly PendingAction[];
  stuckPhotos: PendingPhoto[];
  /** As stored. `formOf` gives one to show. */
  forms: Forms;
  /** The stored completion form. */
  form: ReportForm | null;
  /** The form that holds something that would be lost with it. */
  draft: FormKind | null;
  hasDraft: boolean;
  /** The work as the completion form has it, if the office has changed it since. */
  changedFrom: Basis | null;
  /** A completion was refused for that change: the driver did it as first ordered, or does it anew. */
  mustChoose: boolean;
  notice: Notice | null;
  news: News | null;
  reports: OwnReport[];
  /** The one that an addition goes to. */
  completion: OwnReport | null;
}

/** Unlisted is a job that the server's list lacks. Unknown is any job before the first list. */
export type Listing = 'listed' | 'unlisted' | 'unknown';

function layStepOver(job: Job, action: PendingAction): Job {
  if (action.kind === 'attempt' && !action.resent) {
    return { ...job, failed_attempt: action.payload.problem };
  }
  if (action.kind === 'start' && isWithDriver(job.status)) {
    return { ...job, status: 'in_progress', failed_attempt: null };
  }
  return job;
}

function layCompletionOver(job: Job, completion: OwnReport): Job {
  const { version: _version, date: _date, ...facts } = completion.work;
  return {
    ...job,
    ...facts,
    ...mergeFindings(completion),
    status: 'completed',
    completed_at: completion.at,
    failed_attempt: null,
    photo_count: completion.photoCount,
  };
}

/** Whether the driver's completion makes the job a finished one, whatever the server lists. */
function finishesJob(
  { key, fate, work }: OwnReport,
  job: Job,
  listing: Listing,
  { first_ordered, forms }: Partial<LocalJob>,
  decisions: Decision[],
): boolean {
  const isUndecided = !decisions.some(({ action_id }) => action_id === key);
  switch (fate) {
    case 'pending':
      return true;
    case 'applied':
    case 'retracted':
      return listing === 'listed' ? job.status === 'completed' : work.version >= job.work_version;
    case 'resent':
      if (forms?.completion) return false;
      return listing !== 'listed' || (isUndecided && isWithDriver(job.status));
    case 'unknown_order':
      return listing !== 'listed';
    case 'refused':
      return (
        isUndecided &&
        isWithDriver(job.status) &&
        first_ordered?.completion_id === key &&
        first_ordered.work_version === job.work_version
      );
  }
}

function receiptOf(
  job: Job,
  total: number,
  lostIds: string[],
  unsent: readonly PendingAction[],
): Receipt | null {
  if (unsent.some(isStep)) return { state: 'pending' };
  const photos = unsent.filter(isPhoto);
  if (photos.length > 0) {
    const state = stuckPhotos(photos).length > 0 ? 'not_uploaded' : 'photos';
    return { state, sent: total - photos.length, total };
  }
  const missing = lostIds.length;
  if (missing > 0) return { state: 'incomplete', missing };
  return job.status === 'completed' || job.failed_attempt ? { state: 'sent' } : null;
}

/** The completion that is on its way, or else the one that stands, or else the latest. */
function mainCompletion(job: Job, reports: OwnReport[]): OwnReport | null {
  const completions = reports.filter(({ kind }) => kind === 'completion');
  return (
    completions.findLast(({ fate }) => fate === 'pending') ??
    completions.find(({ key }) => key === job.completion_id) ??
    completions.at(-1) ??
    null
  );
}

const NO_FORMS: Forms = {};

/** Unchanged inputs give the same object, so that a screen redraws only the job that changed. */
export const viewOf = weakMapMemoize(
  (
    stored: Job,
    listing: Listing,
    holdsWork: boolean,
    local: LocalJob | undefined,
    sent: SentJob | undefined,
    seen: Job | null | undefined,
    decisions: Decision[],
    ...unsent: PendingAction[]
  ): JobView => {
    const own = ownReports(stored, sent?.reports ?? [], unsent, decisions);
    // A copy is older than the reports that were sent with it.
    const isCurrent = listing === 'listed' || own.length === 0;
    const reports = isCurrent ? withStandingCompletion(stored, own, unsent) : own;
    const completion = mainCompletion(stored, reports);
    const stepped = unsent.reduce(layStepOver, stored);
    const job =
      completion && finishesJob(completion, stored, listing, local ?? {}, decisions)
        ? layCompletionOver(stepped, completion)
        : stepped;
    const withdrawn = listing === 'unlisted' && job.status !== 'completed';
    const toDo = !withdrawn && isWithDriver(job.status);

    const { forms = NO_FORMS, notice = null, photo_count = 0 } = local ?? {};
    const form = forms.completion;
    const mustChoose = toDo && needsChoice(form, job);
    // The office has all that such a form holds, and discarding it would dodge the choice.
    const draft = local && !mustChoose ? draftOf(local) : null;
    const receipt = receiptOf(job, photo_count, sent?.lost_photo_ids ?? [], unsent);

    const news =
      seen === undefined ? null : newsOf(seen, listing === 'listed' ? stored : undefined);
    const isToldOtherwise = toDo ? mustChoose : notice !== null || job.status !== stepped.status;
    return {
      job,
      listing,
      toDo,
      withdrawn,
      holdsWork,
      startedAt: local?.started_at ?? null,
      receipt: completion?.fate === 'unknown_order' && receipt?.state === 'sent' ? null : receipt,
      unsent,
      stuckPhotos: stuckPhotos(unsent),
      forms,
      form: form ?? null,
      draft,
      hasDraft: draft !== null,
      changedFrom: form && isOutdated(form.basis, job) ? form.basis : null,
      mustChoose,
      notice,
      news: isToldOtherwise ? null : news,
      reports,
      completion,
    };
  },
);
