import {
  reportOriginLabels,
  type PlaceAnswer,
  type ReportFlag,
  type ReportOrigin,
} from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Write } from '../../services/scope';
import { nudgeDriver } from '../orders/job-messages';
import { saveEdit } from '../orders/order-edits';
import type { OrderRow } from '../orders/order-views';
import { refreshAttention } from './attention';
import { completionUpdate } from './completed-order';
import { placeUnmovedContainers, type TouchedContainers } from './container-changes';
import { openFlags } from './open-flags';
import { appendReport, type LoggedReport, type ReportContent } from './report-log';
import { makeMoves, planMoves } from './report-moves';
import { refreshReportedNumbers } from './reported-numbers';

/** A report that has been checked, and is ready to join the log. */
export interface Filing {
  order: OrderRow;
  action_id: string;
  origin: ReportOrigin;
  content: ReportContent;
  /** The report that it supersedes. */
  previous?: LoggedReport;
  /** The verdicts so far. Those about containers are added here. */
  flags?: ReportFlag[];
  reason?: string | null;
  /** When the driver began, if the order has not heard of it. */
  started_at?: string;
}

const BY_OFFICE: readonly ReportOrigin[] = [
  'office_entry',
  'acceptance',
  'correction',
  'retraction',
];

/**
 * The one way into the record, whoever reports. Each report joins the log, and the containers, the
 * photos and the order are brought into line with what stands afterwards.
 */
export async function applyReports(
  write: Write,
  filings: Filing[],
  places: PlaceAnswer[] = [],
): Promise<TouchedContainers> {
  const touched: TouchedContainers = new Map();
  for (const filing of filings) await applyReport(write, filing, touched);
  await placeUnmovedContainers(write, touched, places);
  return touched;
}

/** The report that says that the work of a standing completion did not happen. */
export function retractionOf(
  order: OrderRow,
  previous: LoggedReport,
  cause: Pick<Filing, 'action_id' | 'reason'>,
): Filing {
  const { action_id, reason } = cause;
  const content = { ...previous, state: 'retracted' as const };
  return { order, action_id, reason, origin: 'retraction', content, previous };
}

async function applyReport(
  write: Write,
  filing: Filing,
  touched: TouchedContainers,
): Promise<void> {
  const { order, previous, action_id, origin, reason = null } = filing;
  const id = randomUUID();
  const isByOffice = BY_OFFICE.includes(origin);
  const plan = await planMoves(write, filing.content, previous, touched);
  const content = { ...filing.content };
  if (plan.work) {
    content.placed_container_id = content.collected_container_id = null;
    for (const { slot, container } of plan.moves) content[`${slot}_container_id`] = container.id;
  }
  const flags = openFlags(filing, plan);

  const entry = { id, order_id: order.id, action_id, origin, reason, flags };
  await appendReport(write, entry, content, previous);
  await makeMoves(write, plan, { id, photo_ids: content.photo_ids }, previous);

  // Work from before a reopening stands for good, but its order no longer shows it.
  const isEarlierWork = previous?.state === 'standing' && previous.id !== order.report_id;
  const isShown = plan.work !== undefined && !isEarlierWork;
  if (isShown) {
    const { changes, steps } = completionUpdate(write, order, id, content, filing.started_at);
    // Without it, the history would say that a dispatcher drove the job.
    const note = isByOffice ? reportOriginLabels[origin] : null;
    await saveEdit(write, order, { changes, steps: steps.map((step) => ({ ...step, note })) });
  }
  for (const orderId of new Set([order.id, previous?.order_id ?? order.id])) {
    if (flags.length > 0 || previous || order.needs_attention)
      await refreshAttention(write, orderId);
    if (previous || !isShown) await refreshReportedNumbers(write, orderId);
  }
  if (isByOffice) await nudgeDriver(write, content.by_user);
}
