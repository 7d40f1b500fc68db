import type { Preview, RecordRequest } from '@dispatch/domain';
import { requireRecord } from '../../services/records';
import { inWrite, type Scope, type Write } from '../../services/scope';
import { describeChanges, type TouchedContainers } from './container-changes';
import { recordWork } from './office-reports';
import { editReportedOrder } from './reopening';

/** Carries a preview out of its transaction, which throwing rolls back. */
class Rehearsed extends Error {
  constructor(readonly preview: Preview) {
    super('Only rehearsed');
  }
}

/** A preview runs the real thing, so it can't disagree with it. */
function rehearse(
  scope: Scope,
  work: (write: Write) => Promise<TouchedContainers>,
): Promise<Preview> {
  return inWrite<never>(scope, async (write) => {
    throw new Rehearsed({ containers: await describeChanges(write, await work(write)) });
  }).catch((error: unknown) => {
    if (error instanceof Rehearsed) return error.preview;
    throw error;
  });
}

/** The reason changes nothing, so it need not be typed yet. */
export function previewRecord(scope: Scope, id: string, request: RecordRequest): Promise<Preview> {
  return rehearse(scope, async (write) => {
    const order = await requireRecord(write, 'orders', id);
    return (await recordWork(write, order, { ...request, reason: 'A preview' })).touched;
  });
}

/** What reopening would do if the work did not happen. */
export function previewReopening(scope: Scope, id: string): Promise<Preview> {
  return rehearse(scope, async (write) => {
    const { version, report_id } = await requireRecord(write, 'orders', id);
    if (!report_id) return new Map();
    return editReportedOrder(write, id, { version, status: 'scheduled', work_happened: false });
  });
}
