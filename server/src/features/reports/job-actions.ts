import {
  companyDay,
  isEmpty,
  isWithDriver,
  messages,
  SLOTS_OF,
  workChangedSince,
  workDiffers,
  type AttemptRequest,
  type CompletionRequest,
  type FieldErrors,
  type ReportFlag,
  type StartRequest,
} from '@dispatch/domain';
import { exists } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';
import { holdStamp } from '../../services/stamps';
import { updateOrder } from '../orders/order-updates';
import { reassigned, requireAssignment, type OrderRow } from '../orders/order-views';
import type { Outcome } from './actions';
import { applyReports, type Filing } from './apply-reports';
import { findingErrors } from './report-content';
import { readReport, type LoggedReport, type ReportContent } from './report-log';
import { accountsOfTrip, forgiveRefusedForms } from './same-trip';
import { readSentReport, type SentReport } from './sent-report';

type Check = Refusal | null;

/** Starting a job that is started, or already completed, succeeds. It ends "could not be done". */
export async function startJob(
  write: Write,
  order: OrderRow,
  request: StartRequest,
): Promise<Outcome> {
  const { at } = holdStamp(request.at, await requireAssignment(write, order.id), write.now);
  const refusal = refuseIfWithdrawn(write, order);
  if (refusal || !isWithDriver(order.status)) return { refusal: refusal?.reply };

  const laterAttempts = write.db
    .selectFrom('reports')
    .select('id')
    .where('order_id', '=', order.id)
    .where('kind', '=', 'attempt')
    .where('at', '>', at);
  const triesAgain = order.failed_attempt !== null && !(await exists(laterAttempts));
  if (order.status === 'assigned' || triesAgain) {
    await updateOrder(write, order, {
      steps: order.status === 'assigned' ? [{ to: 'in_progress', at }] : [],
      changes: triesAgain ? { failed_attempt: null } : {},
    });
  }
  return {};
}

/** "Can't do this job" moves no container and changes no status: the office decides what follows. */
export async function reportAttempt(
  write: Write,
  order: OrderRow,
  request: AttemptRequest,
): Promise<Outcome> {
  const sent = await readSentReport(write, order, 'attempt', request);
  const filing = filingOf(order, request, sent);
  if (request.resent) return keepResent(write, filing);
  const refusal =
    refuseIfWithdrawn(write, order) ?? refuseIfCompleted(order) ?? refuseFor(sent.errors);
  if (refusal) return keepRefused(write, filing, refusal);

  // A drive that was blocked today says nothing about tomorrow, or about another site.
  const hasNewPlan = planChangedSince(write, order, request, sent.content);
  if (!hasNewPlan)
    await updateOrder(write, order, { changes: { failed_attempt: request.problem } });
  const noted: ReportFlag[] = hasNewPlan ? [{ reason: 'plan_changed' }] : addressFlags(sent);
  await applyReports(write, [{ ...filing, flags: [...sent.flags, ...noted] }]);
  return { flags: noted };
}

export async function completeJob(
  write: Write,
  order: OrderRow,
  request: CompletionRequest,
): Promise<Outcome> {
  const sent = await readSentReport(write, order, 'completion', request);
  const filing = filingOf(order, request, sent);
  if (request.resent) return keepResent(write, filing);
  const entry = await matchingOfficeEntry(write, order, sent.content);
  const refusal =
    refuseIfWithdrawn(write, order) ??
    (entry ? null : refuseIfCompleted(order)) ??
    refuseIfStale(order, request) ??
    (await refuseIfAccepted(write, order, sent.content)) ??
    refuseFor({ ...(order.type && findingErrors(order.type, sent.content)), ...sent.errors });
  if (refusal) return keepRefused(write, filing, refusal);

  const applied = { ...filing, ...(entry && confirming(entry, sent.content)) };
  const noted = [
    ...dayFlags(write, order, request, sent.content),
    ...addressFlags(sent),
    ...weightFlags(applied.content, sent.content),
  ];
  await forgiveRefusedForms(write, order, sent.content);
  await applyReports(write, [{ ...applied, flags: [...sent.flags, ...noted] }]);
  return { flags: noted };
}

function filingOf(order: OrderRow, { action_id }: StartRequest, sent: SentReport): Filing {
  const { content, flags, startedAt } = sent;
  return { order, action_id, origin: 'driver', content, flags, started_at: startedAt };
}

/** A container may really be standing on that drive, so the office gets a refused report too. */
async function keepRefused(write: Write, filing: Filing, { reply }: Refusal): Promise<Outcome> {
  await keepUnapplied(write, filing, { refusal: reply.code }, { reason: 'refused' });
  return { refusal: reply };
}

/** The order may have had another life since, which the server has lost too, so the office decides. */
async function keepResent(write: Write, filing: Filing): Promise<Outcome> {
  await keepUnapplied(write, filing, { refusal: 'stale', resent: true }, { reason: 'resent' });
  return { order_id: null };
}

async function keepUnapplied(
  write: Write,
  { content, flags = [], ...filing }: Filing,
  cause: Partial<ReportContent>,
  flag: ReportFlag,
): Promise<void> {
  await applyReports(write, [
    { ...filing, content: { ...content, ...cause, state: 'refused' }, flags: [flag, ...flags] },
  ]);
}

/** The office's entry of this very job, if the phone has yet to confirm it. */
async function matchingOfficeEntry(
  scope: Scope,
  { report_id }: OrderRow,
  sent: ReportContent,
): Promise<LoggedReport | undefined> {
  const entry = report_id ? await readReport(scope, report_id) : undefined;
  if (!entry?.type || entry.completion_id || workDiffers(sent, entry)) return undefined;
  const hasSameNumbers = SLOTS_OF[entry.type].every(
    (slot) => sent[`${slot}_number`] === entry[`${slot}_number`],
  );
  return hasSameNumbers ? entry : undefined;
}

/** The phone supplies the time, its photos, its problem and a missing weight. */
function confirming(entry: LoggedReport, sent: ReportContent): Partial<Filing> {
  const content = {
    ...entry,
    completion_id: sent.completion_id,
    at: entry.corrected.includes('at') ? entry.at : sent.at,
    weight_note: entry.corrected.includes('weight_note')
      ? entry.weight_note
      : (entry.weight_note ?? sent.weight_note),
    problem: sent.problem,
    photo_ids: [...new Set([...sent.photo_ids, ...entry.photo_ids])],
  };
  return { origin: 'confirmation', previous: entry, content };
}

const dayOf = ({ company }: Scope, { at }: ReportContent): string =>
  companyDay(Date.parse(at), company.time_zone);

/** Without a version, a later day is the only sign that the job was put off. */
function planChangedSince(
  scope: Scope,
  order: OrderRow,
  request: AttemptRequest,
  content: ReportContent,
): boolean {
  const { version } = request;
  if (workDiffers(request, order) || workDiffers(content, order)) return true;
  if (version === undefined) return (order.date ?? '') > dayOf(scope, content);
  return version < order.plan_version || workChangedSince(version, order);
}

function dayFlags(
  scope: Scope,
  { date, date_version }: OrderRow,
  { version }: CompletionRequest,
  content: ReportContent,
): ReportFlag[] {
  const day = dayOf(scope, content);
  const wasMoved = date !== null && date !== day && version < date_version;
  return wasMoved ? [{ reason: 'day_changed', from: day, to: date }] : [];
}

function addressFlags({
  content: { site_address: from },
  presentAddress: to,
}: SentReport): ReportFlag[] {
  return from && to && from !== to ? [{ reason: 'address_changed', from, to }] : [];
}

/** The office's weight stands, and the flag is all that keeps the driver's. */
function weightFlags(
  { weight_note: from }: ReportContent,
  { weight_note: to }: ReportContent,
): ReportFlag[] {
  if (!to || to === from) return [];
  return [{ reason: 'correction_kept', field: 'weight_note', from: from ?? undefined, to }];
}

/** The refusals that come before any look at what the driver sent. */
function refuseIfWithdrawn({ user }: Scope, order: OrderRow): Check {
  if (order.driver_id !== user.id) return reassigned();
  return order.status === 'cancelled' ? new Refusal('cancelled', messages.orderCancelled) : null;
}

function refuseIfCompleted({ status }: OrderRow): Check {
  if (status !== 'completed') return null;
  return new Refusal('wrong_status', 'This job was already completed');
}

function refuseIfStale(order: OrderRow, request: CompletionRequest): Check {
  const isStale = workChangedSince(request.version, order) || workDiffers(request, order);
  return isStale ? new Refusal('stale', messages.staleOrder) : null;
}

/** One trip must not stand twice. */
async function refuseIfAccepted(
  scope: Scope,
  order: OrderRow,
  sent: ReportContent,
): Promise<Check> {
  const accounts = await accountsOfTrip(scope, order, sent);
  return accounts.some(({ state, wasRefused }) => wasRefused && state === 'standing')
    ? new Refusal('wrong_status', 'The office has accepted this report already')
    : null;
}

function refuseFor(errors: FieldErrors): Check {
  return isEmpty(errors) ? null : invalid(errors);
}
