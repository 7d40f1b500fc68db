import { WORK_FIELDS, type Order, type OrderFields } from '@dispatch/domain';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

/** What the user has to agree to before these changes are saved, if anything. */
export function questionBefore(order: Order, changes: Partial<OrderFields>): Question | undefined {
  if (order.status === 'cancelled') {
    return {
      title: `Reopen order #${order.number}?`,
      message: `It was cancelled: ${order.cancel_reason}\n\nSaving puts it back under Scheduled, without a driver.`,
      confirmLabel: 'Reopen and save',
    };
  }
  if (order.status !== 'in_progress') return undefined;

  const changesWork = WORK_FIELDS.some((field) => field in changes);
  if (!changesWork && !('date' in changes)) return undefined;
  const consequence = changesWork
    ? 'If they finish it as first ordered, their report is refused and waits for you under Needs attention.'
    : 'If they finish it today all the same, it counts as done and shows under Needs attention.';
  return {
    title: `${order.driver_name} has started this job`,
    message: `Without signal they will not hear of this change. ${consequence}`,
    confirmLabel: 'Change the job',
  };
}
