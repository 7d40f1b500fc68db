import type { PlaceAnswer, ReportFlag, ReportOrigin } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Write } from '../../services/scope';
import { nudgeDriver } from '../orders/job-messages';
import { saveEdit } from '../orders/order-edits';
import type { OrderRow } from '../orders/order-views';
import { refreshAttention, withoutRepeats } from './attention';
import { completionUpdate } from './completed-order';
import { placeUnmovedContainers, type TouchedContainers } from './container-changes';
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
  const plan = await planMoves(write, filing.content, previous, touched);
  const content = { ...filing.content };
  if (plan.work) {
    content.placed_container_id = content.collected_container_id = null;
    for (const { slot, container } of plan.moves) content[`${slot}_container_id`] = container.id;
  }
  const flags = withoutRepeats([...stillOpen(filing), ...(filing.flags ?? []), ...plan.flags]);

  const entry = { id, order_id: order.id, action_id, origin, reason, flags };
  await appendReport(write, entry, content, previous);
  await makeMoves(write, plan, { id, photo_ids: content.photo_ids }, previous);

  // Work from before a reopening stands for good, but its order no longer shows it.
  const isEarlierWork = previous?.state === 'standing' && previous.id !== order.report_id;
  const isShown = plan.work !== undefined && !isEarlierWork;
  if (isShown) {
    await saveEdit(write, order, completionUpdate(write, order, id, content, filing.started_at));
  }
  for (const orderId of new Set([order.id, previous?.order_id ?? order.id])) {
    if (flags.length > 0 || previous || order.needs_attention)
      await refreshAttention(write, orderId);
    if (previous || !isShown) await refreshReportedNumbers(write, orderId);
  }
  if (BY_OFFICE.includes(origin)) await nudgeDriver(write, content.by_user);
}

/**
 * The flags that pass from the superseded report to the new one. When the office puts a report
 * right, that answers all of them but the driver's problem.
 */
function stillOpen({ previous, origin, content }: Filing): ReportFlag[] {
  if (!previous?.needs_attention) return [];
  if (BY_OFFICE.includes(origin))
    return previous.flags.filter(({ reason }) => reason === 'problem');
  const numbers = [content.placed_number, content.collected_number];
  return previous.flags.filter(({ number }) => !number || numbers.includes(number));
}
