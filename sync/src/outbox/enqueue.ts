import { isoTime, tidyText, type PhotoReference } from '@dispatch/domain';
import { findingsOf } from './form-checks';
import { holdJob } from './forms';
import {
  isPhoto,
  isStep,
  type Outbox,
  type PendingAction,
  type ReportForm,
} from '../stored/outbox';
import type { Job } from '../stored/job';

/** A tap on Start, Complete or "Can't do this job". */
export interface Tap {
  id: string;
  job: Job;
  /** On the server's clock, as the phone last saw it. */
  time: number;
}

type Envelope = Pick<PendingAction, 'id' | 'order_id' | 'created_at' | 'attempts'>;

/** Stamps a tap later than every unsent one, even if the phone's clock has been set back. */
function envelopeFor(outbox: Outbox, { id, job, time }: Tap): Envelope {
  const previous = outbox.actions.findLast(isStep);
  const stamp = previous ? Math.max(time, Date.parse(previous.created_at) + 1) : time;
  return { id, order_id: job.id, created_at: isoTime(stamp), attempts: 0 };
}

function declared(form: ReportForm): PhotoReference[] {
  return form.photos.map(({ id, taken_at }) => ({ id, taken_at }));
}

/** Puts the form's photos behind its report in the queue, and ends the form. */
function handOver(outbox: Outbox, job: Job, form: ReportForm, envelope: Envelope): void {
  const waiting = outbox.actions.filter(isPhoto).filter(({ order_id }) => order_id === job.id);
  for (const { id, taken_at, queued } of form.photos) {
    if (queued) continue;
    outbox.actions.push({
      ...envelope,
      id,
      kind: 'photo',
      payload: { id, taken_at },
      failure: null,
    });
  }
  const local = holdJob(outbox, job);
  local.photo_count = new Set([...waiting, ...form.photos].map(({ id }) => id)).size;
  local.form = null;
}

export function enqueueStart(outbox: Outbox, tap: Tap): void {
  const envelope = envelopeFor(outbox, tap);
  outbox.actions.push({ ...envelope, kind: 'start', payload: { at: envelope.created_at } });
  holdJob(outbox, tap.job).started_at = envelope.created_at;
}

export function enqueueCompletion(outbox: Outbox, tap: Tap, form: ReportForm): void {
  const envelope = envelopeFor(outbox, tap);
  const local = holdJob(outbox, tap.job);
  outbox.actions.push({
    ...envelope,
    kind: 'complete',
    basis: form.basis,
    payload: {
      ...findingsOf(tap.job, form),
      at: form.first_sent_at ?? envelope.created_at,
      version: form.basis.version,
      started_at: local.started_at,
      site_address: form.basis.site_address,
      photos: declared(form),
    },
  });
  // Sending the form again answers the notice that brought it back.
  if (form.first_sent_at && local.notice?.about === 'complete') local.notice = null;
  handOver(outbox, tap.job, form, envelope);
}

export function enqueueAttempt(outbox: Outbox, tap: Tap, form: ReportForm): void {
  const envelope = envelopeFor(outbox, tap);
  const payload = {
    at: envelope.created_at,
    site_address: tap.job.site_address,
    problem: tidyText(form.problem ?? ''),
    photos: declared(form),
  };
  outbox.actions.push({ ...envelope, kind: 'attempt', payload });
  handOver(outbox, tap.job, form, envelope);
}
