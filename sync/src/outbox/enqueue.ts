import { isoTime, tidyText } from '@dispatch/domain';
import type { Findings, OwnReport } from '../sent/own-reports';
import { isPhoto, isResent, isStep, type PendingAction, type ReportStep } from '../stored/actions';
import type { Basis, Job } from '../stored/job';
import type { LocalJob, Outbox, ReportForm } from '../stored/outbox';
import { holdJob, withdrawRefusalNotice } from './forms';

/** A tap that sends something. */
export interface Tap {
  id: string;
  job: Job;
  /** On the server's clock, as the phone last saw it. */
  time: number;
}

type Envelope = Pick<PendingAction, 'id' | 'order_id' | 'created_at' | 'attempts'>;

/** Stamps a tap later than every unsent one, even if the phone's clock has been set back. */
function envelopeFor(outbox: Outbox, { id, job, time }: Tap): Envelope {
  const previous = outbox.actions.findLast((action) => isStep(action) && !isResent(action));
  const stamp = previous ? Math.max(time, Date.parse(previous.created_at) + 1) : time;
  return { id, order_id: job.id, created_at: isoTime(stamp), attempts: 0 };
}

/** What all reports have. */
function reportFor(outbox: Outbox, tap: Tap, form: ReportForm) {
  const envelope = envelopeFor(outbox, tap);
  const photos = form.photos.map(({ queued: _queued, ...photo }) => photo);
  const payload = { at: envelope.created_at, photos };
  return { ...envelope, basis: form.basis, resent: false, payload };
}

function shownWork({ version, type, site_id, site_address, container_type_id }: Basis) {
  return { version, type, site_id, site_address, container_type_id };
}

/** Queues a report, and behind it those of its form's photos that are not queued yet. */
function enqueueReport(outbox: Outbox, job: Job, form: ReportForm, report: ReportStep): LocalJob {
  const { order_id, created_at } = report;
  const waiting = outbox.actions.filter(isPhoto).filter((photo) => photo.order_id === order_id);
  outbox.actions.push(report);
  for (const { queued, ...payload } of form.photos) {
    if (queued) continue;
    const envelope = { id: payload.id, order_id, created_at, attempts: 0 };
    outbox.actions.push({ ...envelope, kind: 'photo', payload, failure: null });
  }
  const local = holdJob(outbox, job);
  local.photo_count = new Set([...waiting, ...form.photos].map(({ id }) => id)).size;
  return local;
}

export function enqueueStart(outbox: Outbox, tap: Tap): void {
  const envelope = envelopeFor(outbox, tap);
  outbox.actions.push({ ...envelope, kind: 'start', payload: { at: envelope.created_at } });
  holdJob(outbox, tap.job).started_at = envelope.created_at;
}

export function enqueueCompletion(
  outbox: Outbox,
  tap: Tap,
  form: ReportForm,
  findings: Findings,
): void {
  const report = reportFor(outbox, tap, form);
  const payload = {
    ...report.payload,
    ...shownWork(form.basis),
    ...findings,
    at: form.returned?.at ?? report.created_at,
    started_at: outbox.jobs[tap.job.id]?.started_at,
  };
  const local = enqueueReport(outbox, tap.job, form, { ...report, kind: 'complete', payload });
  if (form.returned) withdrawRefusalNotice(local);
  delete local.forms.completion;
  delete local.forms.attempt;
}

/** The completion form keeps all that it holds, its photos included. */
export function enqueueAttempt(outbox: Outbox, tap: Tap, form: ReportForm): void {
  const report = reportFor(outbox, tap, form);
  const problem = tidyText(form.problem ?? '');
  const payload = { ...report.payload, ...shownWork(form.basis), problem };
  const { forms } = enqueueReport(outbox, tap.job, form, { ...report, kind: 'attempt', payload });
  for (const photo of forms.completion?.photos ?? []) photo.queued = true;
  delete forms.attempt;
}

export function enqueueAddition(
  outbox: Outbox,
  tap: Tap,
  form: ReportForm,
  findings: Findings,
  { key, work }: OwnReport,
): void {
  const report = { ...reportFor(outbox, tap, form), basis: work };
  const payload = { ...report.payload, ...findings, completion_id: key };
  const local = enqueueReport(outbox, tap.job, form, { ...report, kind: 'amend', payload });
  delete local.forms.addition;
}

/** Tells the office that a photo which it waits for will not come. */
export function enqueueLostPhoto(
  outbox: Outbox,
  tap: Tap,
  photo_id: string,
  why: 'discarded' | 'gone',
): void {
  const envelope = envelopeFor(outbox, tap);
  const payload = { at: envelope.created_at, photo_id, why };
  outbox.actions.push({ ...envelope, kind: 'discard-photo', payload });
}
