import {
  changedFields,
  historyStart,
  isClosed,
  isEmpty,
  limits,
  messages,
  pastDateErrors,
  scheduleErrors,
  WORK_FIELDS,
  type FieldErrors,
  type OrderChanges,
} from '@dispatch/domain';
import { findRecord } from '../../services/records';
import { invalid } from '../../services/refusal';
import { today, type Write } from '../../services/scope';
import type { OrderRow } from './order-views';
import type { OrderUpdate, StatusStep } from './order-updates';

export type Edit = Omit<OrderChanges, 'version'>;

const CLEARED_BY_REOPENING = {
  driver_id: null,
  sequence: null,
  cancel_reason: null,
  placed_container_id: null,
  collected_container_id: null,
  weight_note: null,
  problem: null,
  completed_at: null,
  report_id: null,
  failed_attempt: null,
};

/** Works out all that follows from an edit by the office, or refuses it with every error at once. */
export async function planEdit(
  write: Write,
  order: OrderRow,
  edit: Edit,
): Promise<Required<OrderUpdate>> {
  const { status, cancel_reason, sequence, ...fields } = edit;
  const reopens = isClosed(order.status);
  const before = reopens ? { ...order, ...CLEARED_BY_REOPENING } : order;
  const changed = changedFields(before, fields);
  const after = { ...before, ...changed };
  const isAtAnotherSite = 'site_id' in changed && edit.expected_container_id === undefined;
  if (after.type === 'delivery' || isAtAnotherSite) after.expected_container_id = null;
  // An order outlives the archiving of its customer, but a draft is not an order yet.
  const isFirstScheduled =
    status === 'scheduled' &&
    (order.status === 'draft' || (reopens && !isEmpty(scheduleErrors(order))));
  const checked = isFirstScheduled ? { ...changed, customer_id: after.customer_id } : changed;

  const errors = {
    ...ruleErrors(write, order, after, edit),
    ...(await referenceErrors(write, after, checked)),
  };
  if (!isEmpty(errors)) throw invalid(errors);

  const changesWork = reopens || WORK_FIELDS.some((field) => field in changed);
  const changesRound = 'driver_id' in changed || 'date' in changed;
  if (changesWork) after.work_version = order.version + 1;
  if (changesRound) after.plan_version = order.version + 1;
  if ('date' in changed) after.date_version = order.version + 1;
  if (changesWork || changesRound) after.failed_attempt = null;
  if (changesRound) after.sequence = await nextStop(write, after);
  if (after.driver_id && sequence !== undefined) after.sequence = sequence;
  if (status === 'cancelled') after.cancel_reason = cancel_reason ?? null;
  return { changes: changedFields(order, after), steps: statusSteps(before, after, edit) };
}

/** A job that changes hands goes back through scheduled, even if it had been started. */
function statusSteps(before: OrderRow, after: OrderRow, { status }: Edit): StatusStep[] {
  const steps: StatusStep[] = [];
  const isOffTheBoard = before.status === 'draft' || isClosed(before.status);
  if (status === 'scheduled' && isOffTheBoard) steps.push({ to: 'scheduled' });
  if (after.driver_id !== before.driver_id) {
    if (before.driver_id) steps.push({ to: 'scheduled' });
    if (after.driver_id) steps.push({ to: 'assigned' });
  }
  if (status === 'cancelled') steps.push({ to: 'cancelled', note: after.cancel_reason });
  return steps;
}

function ruleErrors(write: Write, order: OrderRow, after: OrderRow, edit: Edit): FieldErrors {
  const errors: FieldErrors = {};
  if (edit.status === 'cancelled' && !edit.cancel_reason) {
    errors.cancel_reason = messages.cancelReasonRequired;
  }
  const isDraft = order.status === 'draft';
  if (isDraft && edit.status !== 'scheduled') {
    if (after.driver_id) errors.driver_id = 'Schedule the order before assigning it';
    return errors;
  }
  const isHandedOut = after.driver_id && after.driver_id !== order.driver_id;
  if (isHandedOut && after.date && after.date < historyStart(today(write))) {
    errors.date = `Drivers do not see orders older than ${limits.historyDays} days. Change the date first.`;
  }
  const setsDate = isDraft || after.date !== order.date;
  return {
    ...errors,
    ...scheduleErrors(after),
    ...(setsDate && pastDateErrors(after.date, today(write))),
  };
}

async function referenceErrors(
  write: Write,
  after: OrderRow,
  changed: Partial<OrderRow>,
): Promise<FieldErrors> {
  const errors: FieldErrors = {};
  if (changed.customer_id) {
    const customer = await findRecord(write, 'customers', changed.customer_id);
    if (!customer) errors.customer_id = 'Choose a customer from the list';
    else if (customer.archived) errors.customer_id = 'This customer is archived';
  }
  if (after.site_id && ('site_id' in changed || 'customer_id' in changed)) {
    const site = await findRecord(write, 'sites', after.site_id);
    if (site?.customer_id !== after.customer_id) {
      errors.site_id = "Choose one of this customer's sites";
    }
  }
  if (changed.container_type_id) {
    const type = await findRecord(write, 'container_types', changed.container_type_id);
    if (!type) errors.container_type_id = 'Choose a container type from the list';
  }
  if (changed.expected_container_id) {
    const container = await findRecord(write, 'containers', changed.expected_container_id);
    if (!container) errors.expected_container_id = 'Choose a container from the list';
  }
  if (changed.driver_id) {
    const user = await findRecord(write, 'users', changed.driver_id);
    if (user?.role !== 'driver' || user.status !== 'active') {
      errors.driver_id = 'Choose an active driver';
    }
  }
  return errors;
}

/** A job joins the end of its driver's day. */
async function nextStop({ db }: Write, order: OrderRow): Promise<number | null> {
  if (!order.driver_id) return null;
  const { last } = await db
    .selectFrom('orders')
    .select((eb) => eb.fn.max('sequence').as('last'))
    .where('company_id', '=', order.company_id)
    .where('driver_id', '=', order.driver_id)
    .where('date', '=', order.date)
    .where('status', '!=', 'cancelled')
    .executeTakeFirstOrThrow();
  return Math.min((last ?? 0) + 1, limits.stopsPerDay);
}
