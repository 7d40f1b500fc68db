import { workChangedSince } from '@dispatch/domain';
import { weakMapMemoize } from 'reselect';
import { holdsWork, isFilledIn } from '../outbox/forms';
import {
  isPhoto,
  isStep,
  type Basis,
  type LocalJob,
  type Notice,
  type Outbox,
  type PendingAction,
  type ReportForm,
} from '../stored/outbox';
import { movesOf } from './workday-cache';
import type { Job } from '../stored/job';
import type { OwnMove, StockGroup, WorkdayCache } from '../stored/workday';

/** How much of a job's work the office has. */
export type Receipt =
  | { state: 'pending' }
  | { state: 'photos' | 'not_uploaded'; sent: number; total: number }
  | { state: 'sent' };

export interface JobView {
  /** The server's last word, with the driver's unsent work laid over it. */
  job: Job;
  /** The office has taken the job away. It stays while it holds work or a notice. */
  withdrawn: boolean;
  /** The driver still has something of it to send, finish or read. */
  holdsWork: boolean;
  receipt: Receipt | null;
  unsent: readonly PendingAction[];
  form: ReportForm | null;
  /** The form holds something that would be lost with it. */
  hasDraft: boolean;
  /** What the work was when the form was begun, if the office has changed it since. */
  changedFrom: Basis | null;
  notice: Notice | null;
}

export interface Stock {
  groups: readonly StockGroup[];
  moves: readonly OwnMove[];
}

export interface WorkView {
  /** False until the first list has arrived on this device. */
  loaded: boolean;
  jobs: JobView[];
  stock: Stock;
  cameraOrderId: string | null;
}

function layOver(job: Job, action: PendingAction): Job {
  switch (action.kind) {
    case 'start':
      return job.status === 'assigned' ? { ...job, status: 'in_progress' } : job;
    case 'attempt':
      return { ...job, failed_attempt: action.payload.problem };
    case 'complete': {
      const {
        placed_number = null,
        collected_number = null,
        weight_note = null,
        problem = null,
        at,
      } = action.payload;
      const findings = { placed_number, collected_number, weight_note, problem };
      return { ...job, ...findings, status: 'completed', completed_at: at, failed_attempt: null };
    }
    case 'photo':
      return job;
  }
}

export function withUnsentWork(job: Job, actions: readonly PendingAction[]): Job {
  return actions.filter(({ order_id }) => order_id === job.id).reduce(layOver, job);
}

function receiptOf(job: Job, total: number, unsent: readonly PendingAction[]): Receipt | null {
  if (unsent.some(isStep)) return { state: 'pending' };
  const photos = unsent.filter(isPhoto);
  if (photos.length > 0) {
    const state = photos.some(({ failure }) => failure) ? 'not_uploaded' : 'photos';
    return { state, sent: total - photos.length, total };
  }
  return job.status === 'completed' || job.failed_attempt ? { state: 'sent' } : null;
}

/** Unchanged inputs give the same object, so that a screen redraws only the job that changed. */
const viewOf = weakMapMemoize(
  (
    job: Job,
    withdrawn: boolean,
    holdsWork: boolean,
    local: LocalJob | undefined,
    ...unsent: PendingAction[]
  ): JobView => {
    const form = local?.form ?? null;
    return {
      job: withUnsentWork(job, unsent),
      withdrawn,
      holdsWork,
      receipt: receiptOf(job, local?.photo_count ?? 0, unsent),
      unsent,
      form,
      hasDraft: isFilledIn(form),
      changedFrom: form && workChangedSince(form.basis.version, job) ? form.basis : null,
      notice: local?.notice ?? null,
    };
  },
);

const stockOf = weakMapMemoize(
  (groups: StockGroup[], accepted: OwnMove[], actions: PendingAction[]): Stock => ({
    groups,
    moves: [...accepted, ...actions.filter(isStep).flatMap(movesOf)],
  }),
);

/** What the driver sees. It is derived afresh each time, so a refresh can't undo work on screen. */
export function overlay(cache: WorkdayCache, outbox: Outbox): WorkView {
  const unsent = new Map<string, PendingAction[]>();
  for (const action of outbox.actions) {
    unsent.set(action.order_id, [...(unsent.get(action.order_id) ?? []), action]);
  }
  const view = (job: Job, withdrawn: boolean): JobView => {
    const local = outbox.jobs[job.id];
    const isHeld = !!local && holdsWork(outbox, local);
    return viewOf(job, withdrawn, isHeld, local, ...(unsent.get(job.id) ?? []));
  };
  const listed = new Set(cache.jobs.map(({ id }) => id));
  const held = Object.values(outbox.jobs).filter(
    (local) => !listed.has(local.job.id) && holdsWork(outbox, local),
  );
  return {
    loaded: cache.loaded,
    jobs: [
      ...cache.jobs.map((job) => view(job, false)),
      ...held.map(({ job }) => view(job, cache.loaded)),
    ],
    stock: stockOf(cache.stock, cache.moves, outbox.actions),
    cameraOrderId: outbox.camera_order_id,
  };
}
