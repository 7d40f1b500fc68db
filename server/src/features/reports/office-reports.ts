import {
  correctableFieldSchema,
  isAcceptable,
  isoTime,
  standingTwin,
  type CorrectableField,
  type FieldErrors,
  type RecordReply,
  type RecordRequest,
} from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { invalid } from '../../services/refusal';
import type { Write } from '../../services/scope';
import { insertBlankDraft } from '../orders/order-edits';
import { conflict, readOrder, type OrderRow } from '../orders/order-views';
import { performOnce } from './actions';
import { applyReports, retractionOf, type Filing } from './apply-reports';
import type { TouchedContainers } from './container-changes';
import { withOfficeFields } from './office-fields';
import { blankContent, readFacts } from './report-content';
import { columnOf, readLatestReport, readReport, type ReportContent } from './report-log';
import { accountsOfTrip } from './same-trip';

/** Accepts a completion that does not count, completes an order for its driver, or corrects a completed one. */
export async function recordOnce(
  write: Write,
  order_id: string,
  request: RecordRequest,
): Promise<RecordReply> {
  const { action_id } = request;
  const outcome = await performOnce(write, { kind: 'record', order_id, action_id }, (_, order) =>
    recordWork(write, order, request),
  );
  return { action_id, order: await readOrder(write, outcome.order_id ?? order_id) };
}

export async function recordWork(
  write: Write,
  order: OrderRow,
  request: RecordRequest,
): Promise<{ order_id: string; touched: TouchedContainers }> {
  if (request.version !== order.version) throw await conflict(write, order.id, 'stale');
  const filings = await filingsFor(write, order, request);
  const touched = await applyReports(write, filings, request.places);
  return { order_id: (filings.at(-1)?.order ?? order).id, touched };
}

function filingsFor(write: Write, order: OrderRow, request: RecordRequest): Promise<Filing[]> {
  if (request.report_id) return acceptance(write, order, request.report_id, request);
  if (request.as_well) throw invalid({ report_id: 'Name the report to accept' });
  if (order.report_id) return correction(write, order, order.report_id, request);
  return officeEntry(write, order, request);
}

async function acceptance(
  write: Write,
  order: OrderRow,
  reportId: string,
  request: RecordRequest,
): Promise<Filing[]> {
  const named = await readReport(write, reportId);
  if (named.order_id !== order.id)
    throw invalid({ report_id: "Choose one of this order's reports" });
  const previous = await readLatestReport(write, reportId);
  if (!isAcceptable(previous)) {
    const message =
      previous.kind === 'attempt' ? 'This job was not done' : 'This report already counts as done';
    throw await conflict(write, order.id, 'wrong_status', message);
  }

  const asDone: ReportContent = {
    ...(await withChosenWork(write, previous, request)),
    state: 'standing',
    refusal: null,
  };
  const { content, flags } = await withOfficeFields(write, order, asDone, request);
  const replacedId = request.as_well ? null : order.report_id;
  const counted = (await accountsOfTrip(write, order, content)).filter(
    ({ id }) => id !== replacedId,
  );
  if (standingTwin(counted, content)) {
    throw await conflict(
      write,
      order.id,
      'wrong_status',
      'The driver sent this report twice, and it already counts as done',
    );
  }
  const accepted = {
    ...causeOf(request),
    origin: 'acceptance' as const,
    content: { ...content, corrected: correctedIn(content, asDone, request) },
    previous,
    flags,
  };
  if (request.as_well) return [{ ...accepted, order: await insertBlankDraft(write, randomUUID()) }];
  const replaced = replacedId ? [await readReport(write, replacedId)] : [];
  return [
    ...replaced.map((report) => retractionOf(order, report, request)),
    { ...accepted, order },
  ];
}

/** The office chooses the site and types that a report lacks. */
async function withChosenWork(
  write: Write,
  report: ReportContent,
  request: RecordRequest,
): Promise<ReportContent> {
  const [site_id = null, container_type_id = null] = [request.site_id, request.container_type_id];
  const chosen = await readFacts(write, { site_id, container_type_id, type: request.type ?? null });
  const site = report.site_id ? report : chosen;
  const containerType = report.container_type_id ? report : chosen;
  return {
    ...report,
    type: report.type ?? chosen.type,
    site_id: site.site_id,
    site_address: site.site_address,
    customer_id: site.customer_id,
    customer_name: site.customer_name,
    container_type_id: containerType.container_type_id,
    container_type_name: containerType.container_type_name,
  };
}

async function officeEntry(
  write: Write,
  order: OrderRow,
  request: RecordRequest,
): Promise<Filing[]> {
  const missing: FieldErrors = {};
  if (!request.driver_id && !order.driver_id) missing.driver_id = 'Choose the driver who did it';
  if (!request.at) missing.at = 'Enter when it was done';
  const blank = blankContent(await readFacts(write, order), {
    kind: 'completion',
    by_user: order.driver_id ?? '',
    at: isoTime(write.now),
    material: order.material,
  });
  const entered = await withOfficeFields(
    write,
    order,
    { ...blank, by_office: true },
    request,
    missing,
  );
  return [{ ...causeOf(request), ...entered, order, origin: 'office_entry' }];
}

/** A correction that changes nothing leaves no report. */
async function correction(
  write: Write,
  order: OrderRow,
  reportId: string,
  request: RecordRequest,
): Promise<Filing[]> {
  const previous = await readReport(write, reportId);
  const missing: FieldErrors = request.reason ? {} : { reason: 'Give a reason for the correction' };
  const { content, flags } = await withOfficeFields(write, order, previous, request, missing);
  const addsPhotos = content.photo_ids.length > previous.photo_ids.length;
  if (changedIn(content, previous, request).length === 0 && !addsPhotos) return [];
  const corrected = correctedIn(content, previous, request);
  return [
    {
      ...causeOf(request),
      order,
      origin: 'correction',
      content: { ...content, corrected },
      previous,
      flags,
    },
  ];
}

function causeOf({ action_id, reason }: RecordRequest): Pick<Filing, 'action_id' | 'reason'> {
  return { action_id, reason };
}

function changedIn(
  after: ReportContent,
  before: ReportContent,
  request: RecordRequest,
): CorrectableField[] {
  return correctableFieldSchema.options.filter(
    (field) => request[field] !== undefined && after[columnOf(field)] !== before[columnOf(field)],
  );
}

function correctedIn(
  after: ReportContent,
  before: ReportContent,
  request: RecordRequest,
): CorrectableField[] {
  return [...new Set([...before.corrected, ...changedIn(after, before, request)])];
}
