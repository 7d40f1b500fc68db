import {
  flagReasonSchema,
  isoTime,
  type Attention,
  type FlagReason,
  type Report,
  type ReportFlag,
} from '@dispatch/domain';
import { sql } from 'kysely';
import { flag } from '../../db/schema';
import type { Scope, Write } from '../../services/scope';
import { nudgeDriver } from '../orders/job-messages';
import { withoutRepeats } from './open-flags';
import { readReport } from './report-log';

export async function countAttention({ db, company }: Scope): Promise<Attention> {
  const { count } = await db
    .selectFrom('orders')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('company_id', '=', company.id)
    .where('needs_attention', '=', sql.lit(1))
    .executeTakeFirstOrThrow();
  return { count: Number(count) };
}

/** Flags a report for something that came to light after it arrived. */
export async function raiseFlag(write: Write, report: Report, raised: ReportFlag): Promise<void> {
  const flags = JSON.stringify(withoutRepeats([...report.flags, raised]));
  await write.db
    .updateTable('reports')
    .set({ flags, flagged: 1, handled_at: null, changed_at: isoTime(write.now) })
    .where('id', '=', report.id)
    .execute();
  await refreshAttention(write, report.order_id);
}

/** Takes down a flag that has turned out to be untrue. */
export async function lowerFlag(write: Write, report: Report, lowered: FlagReason): Promise<void> {
  const left = report.flags.filter(({ reason }) => reason !== lowered);
  if (left.length === report.flags.length) return;
  await write.db
    .updateTable('reports')
    .set({
      flags: JSON.stringify(left),
      changed_at: isoTime(write.now),
      ...(left.length === 0 && { flagged: 0, handled_at: null }),
    })
    .where('id', '=', report.id)
    .execute();
  await refreshAttention(write, report.order_id);
}

export async function markHandled(write: Write, id: string, handled: boolean): Promise<Report> {
  const report = await readReport(write, id);
  const now = isoTime(write.now);
  if (handled !== (report.handled_at !== null)) {
    await write.db
      .updateTable('reports')
      .set({ handled_at: handled ? now : null, changed_at: now })
      .where('id', '=', id)
      .execute();
    await refreshAttention(write, report.order_id);
    if (report.state === 'refused') await nudgeDriver(write, report.by_user);
  }
  return readReport(write, id);
}

/** Kept on the order so that the filter is an index. It is no edit, so the version stays. */
export async function refreshAttention({ db }: Write, orderId: string): Promise<void> {
  const open = await db
    .selectFrom('reports')
    .select('flags')
    .where('order_id', '=', orderId)
    .where('flagged', '=', 1)
    .where('handled_at', 'is', null)
    .execute();
  const flags = open.flatMap((report) => JSON.parse(report.flags) as ReportFlag[]);
  const reasons = flagReasonSchema.options.filter((reason) =>
    flags.some((each) => each.reason === reason),
  );
  await db
    .updateTable('orders')
    .set({
      needs_attention: flag(open.length > 0),
      attention_reasons: open.length > 0 ? JSON.stringify(reasons) : null,
    })
    .where('id', '=', orderId)
    .execute();
}
