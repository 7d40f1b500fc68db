import { messages } from '@dispatch/domain';
import type { DriverRecords } from '../driver-records';
import type { FormKind, LocalJob, Outbox, ReportForm } from '../stored/outbox';
import type { JobView } from '../workday/job-view';
import { findJob } from '../workday/overlay';
import { holdForm, holdJob } from './forms';

/** A job while the outbox is being changed. The view is from before the change. */
export interface Held {
  outbox: Outbox;
  local: LocalJob;
  view: JobView;
}

/** A form that is still being filled in can be sent, even if another device completed the job. */
export function takesForm({ job, forms, completion }: JobView, kind: FormKind): boolean {
  if (kind === 'addition') return !!completion?.canAdd;
  return job.status !== 'completed' || kind in forms;
}

export function changeJob(
  records: DriverRecords,
  orderId: string,
  recipe: (held: Held) => void,
): Promise<void> {
  return records.changeOutbox((outbox) => {
    const found = findJob(records, orderId);
    if (!found) throw new Error(messages.orderReassigned);
    recipe({ outbox, local: holdJob(outbox, found.job), view: found.view });
  });
}

/** Does nothing once the job is completed, which makes a second tap or a late keystroke harmless. */
export function changeForm(
  records: DriverRecords,
  orderId: string,
  kind: FormKind,
  recipe: (form: ReportForm, held: Held) => void,
): Promise<void> {
  return changeJob(records, orderId, (held) => {
    if (takesForm(held.view, kind)) recipe(holdForm(held.local, kind), held);
  });
}

export function changeLocalJob(
  records: DriverRecords,
  orderId: string,
  recipe: (local: LocalJob) => void,
): Promise<void> {
  return records.changeOutbox((outbox) => {
    const local = outbox.jobs[orderId];
    if (local) recipe(local);
  });
}
