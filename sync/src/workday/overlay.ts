import { weakMapMemoize } from 'reselect';
import type { DriverRecords } from '../driver-records';
import { holdsWork } from '../outbox/forms';
import type { PendingAction } from '../stored/actions';
import type { Job } from '../stored/job';
import type { FormKind } from '../stored/outbox';
import type { OwnMove, StockGroup } from '../stored/workday';
import { viewOf, type JobView } from './job-view';
import { cachedJob, movesOf } from './workday-cache';

export interface Stock {
  groups: readonly StockGroup[];
  moves: readonly OwnMove[];
}

export interface WorkView {
  /** False until the first list has arrived on this device. */
  loaded: boolean;
  /** The server's list, and the jobs that only this phone still shows. */
  jobs: JobView[];
  stock: Stock;
  /** The job and the form that the camera or gallery is open for. */
  cameraOrderId: string | null;
  cameraForm: FormKind;
}

const stockWith = weakMapMemoize(
  (groups: StockGroup[], accepted: OwnMove[], actions: PendingAction[]): Stock => {
    const moves = [...accepted, ...actions.flatMap(movesOf)];
    return { groups, moves: [...new Map(moves.map((move) => [move.source, move])).values()] };
  },
);

export function stockOf({ cache, outbox }: DriverRecords): Stock {
  return stockWith(cache.value.stock, cache.value.moves, outbox.value.actions);
}

const actionsByOrder = weakMapMemoize((actions: PendingAction[]) => {
  const byOrder = new Map<string, PendingAction[]>();
  for (const action of actions) {
    byOrder.set(action.order_id, [...(byOrder.get(action.order_id) ?? []), action]);
  }
  return byOrder;
});

function viewOfStored(
  { cache, outbox, sent }: DriverRecords,
  job: Job,
  isListed: boolean,
): JobView {
  const { loaded, unseen, reports } = cache.value;
  const local = outbox.value.jobs[job.id];
  return viewOf(
    job,
    isListed ? 'listed' : loaded ? 'unlisted' : 'unknown',
    !!local && holdsWork(outbox.value, local),
    local,
    sent.of(job.id),
    unseen[job.id],
    reports.decisions,
    ...(actionsByOrder(outbox.value.actions).get(job.id) ?? []),
  );
}

/** The phone's own copy of a job that the server's list lacks. */
function copyOf({ cache, outbox, sent }: DriverRecords, orderId: string): Job | undefined {
  return outbox.value.jobs[orderId]?.job ?? cache.value.unseen[orderId] ?? sent.of(orderId)?.job;
}

/** One job as it is stored and as the driver sees it. */
export function findJob(
  records: DriverRecords,
  orderId: string,
): { job: Job; view: JobView } | undefined {
  const listed = cachedJob(records.cache.value, orderId);
  const job = listed ?? copyOf(records, orderId);
  return job && { job, view: viewOfStored(records, job, !!listed) };
}

/** What the driver sees. It is derived afresh each time, so a refresh can't undo work on screen. */
export function overlay(records: DriverRecords): WorkView {
  const { loaded, jobs, unseen } = records.cache.value;
  const outbox = records.outbox.value;
  const held = Object.values(outbox.jobs).filter((local) => holdsWork(outbox, local));
  const unlisted = new Set([...held, ...records.sent.all].map(({ job }) => job.id));
  for (const id of Object.keys(unseen)) unlisted.add(id);
  for (const { id } of jobs) unlisted.delete(id);
  const copies = [...unlisted].flatMap((id) => copyOf(records, id) ?? []);
  return {
    loaded,
    jobs: [
      ...jobs.map((job) => viewOfStored(records, job, true)),
      ...copies.map((job) => viewOfStored(records, job, false)),
    ],
    stock: stockOf(records),
    cameraOrderId: outbox.camera?.order_id ?? null,
    cameraForm: outbox.camera?.form ?? 'completion',
  };
}
