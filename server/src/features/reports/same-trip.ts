import { isoTime, workDiffers } from '@dispatch/domain';
import type { Scope, Write } from '../../services/scope';
import type { OrderRow } from '../orders/order-views';
import { readLatestReport, type LoggedReport, type ReportContent } from './report-log';

const FINDINGS = ['placed_number', 'collected_number', 'weight_note', 'problem'] as const;

/**
 * The last word on each completion that this driver sent for this work at this very time. A refused
 * form keeps its time when it is sent again, so one trip can have several.
 */
export async function accountsOfTrip(
  scope: Scope,
  order: OrderRow,
  trip: ReportContent,
): Promise<(LoggedReport & { wasRefused: boolean })[]> {
  const sent = await scope.db
    .selectFrom('reports')
    .select(['id', 'by_user', 'at', 'refusal'])
    .where((eb) => eb.and({ order_id: order.id, kind: 'completion', origin: 'driver' }))
    .execute();
  const accounts = [];
  for (const { id, by_user, at, refusal } of sent) {
    if (by_user !== trip.by_user || at !== trip.at) continue;
    const latest = await readLatestReport(scope, id);
    if (!workDiffers(trip, latest)) accounts.push({ ...latest, wasRefused: refusal !== null });
  }
  return accounts;
}

/**
 * Once a completion counts, the office need not look at the same form as it was refused before: one
 * that lacked something, or that says nothing more.
 */
export async function forgiveRefusedForms(
  write: Write,
  order: OrderRow,
  counting: ReportContent,
): Promise<void> {
  if (!order.needs_attention) return;
  const repeats = (await accountsOfTrip(write, order, counting)).filter(
    (account) =>
      account.state === 'refused' &&
      FINDINGS.every((field) => !account[field] || account[field] === counting[field]),
  );
  await write.db
    .updateTable('reports')
    .set({ flagged: 0, changed_at: isoTime(write.now) })
    .where((eb) => eb.and({ order_id: order.id, by_user: counting.by_user }))
    .where((eb) =>
      eb.or([eb('refusal', '=', 'invalid'), ...repeats.map(({ id }) => eb('id', '=', id))]),
    )
    .execute();
}
