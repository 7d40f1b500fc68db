import {
  isEmpty,
  limits,
  messages,
  type AdditionRequest,
  type FieldErrors,
  type ReportFlag,
} from '@dispatch/domain';
import { requireRecord } from '../../services/records';
import { invalid } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';
import { requireAssignment, type OrderRow } from '../orders/order-views';
import type { Outcome } from './actions';
import { applyReports } from './apply-reports';
import { findingErrors, spareNumberErrors, withNumbers, withPhotos } from './report-content';
import { readLatestReport, type LoggedReport, type ReportContent } from './report-log';
import { heldPhotos } from './sent-report';

const FINDINGS = ['placed_number', 'collected_number', 'weight_note'] as const;

/** A driver adds to their own completion. It shares that completion's time, and its fate. */
export async function addToCompletion(
  write: Write,
  order: OrderRow,
  request: AdditionRequest,
): Promise<Outcome> {
  const previous = await requireOwnCompletion(write, order, request);
  const found = await withFindings(write, previous, request);
  const photos = heldPhotos(request.photos, 0, write.now);
  const { content, ...pictured } = await withPhotos(write, order, found.content, photos, 'driver');
  const errors = { ...(await newErrors(write, previous, content, request)), ...pictured.errors };
  if (!isEmpty(errors)) throw invalid(errors);

  const flags = [...found.flags, ...pictured.flags];
  if (previous.state === 'retracted') flags.push({ reason: 'added_after_retraction' });
  await applyReports(write, [
    {
      // An accepted report may have become an order of its own.
      order: await requireRecord(write, 'orders', previous.order_id),
      action_id: request.action_id,
      origin: 'addition',
      content,
      previous,
      flags,
    },
  ]);
  return { flags, order_id: request.resent ? null : undefined };
}

async function requireOwnCompletion(
  scope: Scope,
  order: OrderRow,
  { completion_id, resent }: AdditionRequest,
): Promise<LoggedReport> {
  const reports = await scope.db
    .selectFrom('reports')
    .select(['id', 'by_user', 'completion_id'])
    .where('order_id', '=', order.id)
    .execute();
  const own = reports.find(
    (report) => report.completion_id === completion_id && report.by_user === scope.user.id,
  );
  if (own) return readLatestReport(scope, own.id);
  if (!resent) await requireAssignment(scope, order.id);
  throw invalid({ completion_id: 'Send the completion first' });
}

/** What the office has corrected stays, and the office hears that the driver says otherwise. */
async function withFindings(
  scope: Scope,
  previous: LoggedReport,
  request: AdditionRequest,
): Promise<{ content: ReportContent; flags: ReportFlag[] }> {
  const before = await withNumbers(scope, previous, {});
  const offered = await withNumbers(scope, before, {
    placed_number: request.placed_number ?? undefined,
    collected_number: request.collected_number ?? undefined,
  });
  offered.weight_note = request.weight_note ?? before.weight_note;

  const content = { ...before };
  const flags: ReportFlag[] = [];
  for (const field of FINDINGS) {
    const [from, to] = [before[field] ?? undefined, offered[field] ?? undefined];
    if (from === to) continue;
    if (previous.corrected.includes(field))
      flags.push({ reason: 'correction_kept', field, from, to });
    else {
      content[field] = offered[field];
      if (field !== 'weight_note') flags.push({ reason: 'number_changed', field, from, to });
    }
  }
  if (request.problem && request.problem !== before.problem) {
    content.problem = before.problem ? `${before.problem}\n${request.problem}` : request.problem;
    flags.push({ reason: 'problem' });
  }
  return { content: await withNumbers(scope, content, {}), flags };
}

/** What a refused completion lacked already is not held against its addition. */
async function newErrors(
  { db }: Scope,
  previous: LoggedReport,
  content: ReportContent,
  request: AdditionRequest,
): Promise<FieldErrors> {
  const errors: FieldErrors = {};
  const { type, photo_ids } = content;
  if (type) {
    const known = findingErrors(type, previous);
    for (const [field, message] of Object.entries(findingErrors(type, content))) {
      if (field !== 'photos' && message !== known[field]) errors[field] = message;
    }
    Object.assign(errors, spareNumberErrors(type, request));
  }
  if (photo_ids.length > Math.max(limits.photosPerReport, previous.photo_ids.length)) {
    const photos = await db.selectFrom('photos').selectAll().where('id', 'in', photo_ids).execute();
    const counted = photos.filter(
      ({ by_office, missing, storage_path }) => !by_office && (storage_path ?? !missing),
    );
    if (counted.length > limits.photosPerReport) errors.photos = messages.tooManyPhotos;
  }
  return errors;
}
