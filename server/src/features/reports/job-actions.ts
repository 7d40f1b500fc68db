import {
  completionErrors,
  containerMoves,
  isEmpty,
  messages,
  workChangedSince,
  type AttemptRequest,
  type CompletionRequest,
  type StartRequest,
  type Work,
} from '@dispatch/domain';
import { invalid, Refusal } from '../../services/refusal';
import { recordMove } from '../containers/moves';
import type { OrderRow } from '../orders/order-views';
import { updateOrder, type StatusStep } from '../orders/order-updates';
import { attachToContainer, photoOfAnotherOrder } from '../photos/photos';
import { refuseIfWithdrawn, type ActionWrite, type Outcome } from './actions';
import { identifyContainers } from './reported-containers';
import { draftReport, fileReport, forgiveIncompleteReports, type ReportDraft } from './reports';

/** Starting a job that is started, or already completed, succeeds and changes nothing. */
export async function startJob(write: ActionWrite, { at }: StartRequest): Promise<Outcome> {
  const refusal = refuseIfWithdrawn(write);
  if (!refusal && write.order.status === 'assigned') {
    await updateOrder(write, write.order, {
      steps: [{ to: 'in_progress', at: write.stamp(at).at }],
    });
  }
  return refusal;
}

/** "Can't do this job" moves no container and changes no status: the office decides what follows. */
export async function reportAttempt(write: ActionWrite, request: AttemptRequest): Promise<Outcome> {
  const report = await draftReport(write, 'attempt', request);
  const refusal =
    refuseIfWithdrawn(write) ?? refuseIfCompleted(write) ?? refuseForeignPhotos(request, report);
  // A drive that is blocked at the old address says nothing about the new one.
  if (!refusal && !report.elsewhere) {
    await updateOrder(write, write.order, { changes: { failed_attempt: request.problem } });
  }
  await fileReport(write, report, { refusal });
  return refusal;
}

export async function completeJob(
  write: ActionWrite,
  request: CompletionRequest,
): Promise<Outcome> {
  const report = await draftReport(write, 'completion', request);
  const refusal =
    refuseIfWithdrawn(write) ??
    refuseIfCompleted(write) ??
    refuseIfStale(write, request) ??
    refuseIfIncomplete(write, request) ??
    refuseForeignPhotos(request, report);
  // A container may really be standing on that drive, so the office gets a refused report too.
  if (refusal) await fileReport(write, report, { refusal });
  else await applyCompletion(write, request, report);
  return refusal;
}

async function applyCompletion(
  write: ActionWrite,
  request: CompletionRequest,
  report: ReportDraft,
): Promise<void> {
  const { order } = write;
  const { at, weight_note, problem } = report;
  const work = workOf(order);
  const moved = await identifyContainers(write, work, containerMoves(work, request), at);

  await forgiveIncompleteReports(write);
  await fileReport(write, report, { warnings: moved.flatMap(({ warnings }) => warnings) });
  for (const { container, state } of moved) {
    await recordMove(write, container, { state, site_id: work.site_id, at, report_id: report.id });
    await attachToContainer(write, report.photo_ids, container.id);
  }

  const steps: StatusStep[] = [{ to: 'completed', at }];
  if (order.status === 'assigned') {
    const startedAt = write.stamp(request.started_at ?? at).at;
    steps.unshift({ to: 'in_progress', at: startedAt < at ? startedAt : at });
  }
  await updateOrder(write, order, {
    steps,
    changes: {
      placed_container_id: moved.find(({ slot }) => slot === 'placed')?.container.id,
      collected_container_id: moved.find(({ slot }) => slot === 'collected')?.container.id,
      weight_note,
      problem,
      completed_at: at,
      failed_attempt: null,
    },
  });
}

function refuseIfCompleted({ order }: ActionWrite): Outcome {
  if (order.status !== 'completed') return null;
  return new Refusal('wrong_status', 'This job was already completed');
}

function refuseIfStale({ order }: ActionWrite, { version }: CompletionRequest): Outcome {
  return workChangedSince(version, order) ? new Refusal('stale', messages.staleOrder) : null;
}

function refuseIfIncomplete({ order }: ActionWrite, request: CompletionRequest): Outcome {
  const errors = completionErrors(workOf(order).type, request);
  return isEmpty(errors) ? null : invalid(errors);
}

function refuseForeignPhotos({ photos }: { photos: unknown[] }, report: ReportDraft): Outcome {
  return report.photo_ids.length < photos.length ? invalid({ photos: photoOfAnotherOrder }) : null;
}

function workOf({ number, type, site_id, container_type_id }: OrderRow): Work {
  if (type && site_id && container_type_id) return { type, site_id, container_type_id };
  throw new Error(`Order ${number} reached a driver without being scheduled`);
}
