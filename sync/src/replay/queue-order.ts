import {
  declaredPhotoIds,
  isPhoto,
  isReport,
  isStep,
  type PendingAction,
  type PendingPhoto,
  type PendingStep,
} from '../stored/actions';

/** After this many failures a step no longer holds back the later steps of its job. */
const FAILURES_BEFORE_OVERTAKING = 3;

/** The oldest step that has not failed in this round and is next in line for its job. */
export function nextStep(
  actions: readonly PendingAction[],
  failed: ReadonlySet<string>,
): PendingStep | undefined {
  const heldBack = new Set<string>();
  const withWaitingReport = new Set<string>();
  for (const step of actions.filter(isStep)) {
    // An addition means nothing before its completion, and an older one would overwrite it.
    const wouldOvertake = step.kind === 'amend' && withWaitingReport.has(step.order_id);
    if (heldBack.has(step.order_id) || wouldOvertake) continue;
    if (!failed.has(step.id)) return step;
    if (isReport(step)) withWaitingReport.add(step.order_id);
    if (step.attempts < FAILURES_BEFORE_OVERTAKING) heldBack.add(step.order_id);
  }
  return undefined;
}

/** Oldest first. A photo waits until the report that declares it has been answered. */
export function photosToSend(actions: readonly PendingAction[]): PendingPhoto[] {
  const undeclared = new Set(declaredPhotoIds(actions));
  return actions.filter(isPhoto).filter(({ id, failure }) => !failure && !undeclared.has(id));
}
