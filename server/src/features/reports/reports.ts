import { isoTime, type CompletionRequest, type Report } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { flag } from '../../db/schema';
import { exists, findRecord, requireRecord, updateRecord } from '../../services/records';
import { notFound } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';
import { declarePhotos, photosOfReports } from '../photos/photos';
import type { ActionWrite, Outcome } from './actions';

/** What a driver sent, before it is known what becomes of it. */
export type ReportDraft = Omit<
  Report,
  'by_name' | 'refusal' | 'warnings' | 'needs_attention' | 'handled_at'
> & {
  /** The driver was sent to an address that the order no longer has. */
  elsewhere: boolean;
};

export async function draftReport(
  write: ActionWrite,
  kind: Report['kind'],
  request: Omit<CompletionRequest, 'version'>,
): Promise<ReportDraft> {
  const { order, user, now, stamp } = write;
  const { at, adjusted } = stamp(request.at);
  const photos = request.photos.map(({ id, taken_at }) => ({ id, taken_at: stamp(taken_at).at }));
  const site = order.site_id ? await findRecord(write, 'sites', order.site_id) : undefined;
  return {
    id: randomUUID(),
    action_id: request.action_id,
    order_id: order.id,
    kind,
    by_user: user.id,
    at,
    received_at: isoTime(now),
    time_adjusted: adjusted,
    site_address: request.site_address ?? null,
    elsewhere: !!request.site_address && request.site_address !== site?.address,
    placed_number: request.placed_number ?? null,
    collected_number: request.collected_number ?? null,
    weight_note: request.weight_note ?? null,
    problem: request.problem ?? null,
    photo_ids: await declarePhotos(write, order, photos),
  };
}

export async function fileReport(
  write: ActionWrite,
  { photo_ids, time_adjusted, elsewhere, ...report }: ReportDraft,
  { refusal = null, warnings = [] }: { refusal?: Outcome; warnings?: Report['warnings'] },
): Promise<void> {
  const { db, company, order } = write;
  const flagged =
    Boolean(refusal ?? report.problem) || warnings.length > 0 || time_adjusted || elsewhere;
  await db
    .insertInto('reports')
    .values({
      ...report,
      company_id: company.id,
      refusal: refusal?.reply.code,
      time_adjusted: flag(time_adjusted),
      warnings: JSON.stringify(warnings),
      flagged: flag(flagged),
    })
    .execute();
  const links = photo_ids.map((photo_id, position) => ({
    report_id: report.id,
    photo_id,
    position,
  }));
  if (links.length > 0) await db.insertInto('report_photos').values(links).execute();
  if (flagged || order.needs_attention) await refreshAttention(write, order.id);
}

/** A form that lacked something is no concern of the office once its driver has put it right. */
export async function forgiveIncompleteReports({ db, order, user }: ActionWrite): Promise<void> {
  if (!order.needs_attention) return;
  await db
    .updateTable('reports')
    .set({ flagged: 0 })
    .where('order_id', '=', order.id)
    .where('by_user', '=', user.id)
    .where('refusal', '=', 'invalid')
    .execute();
}

export async function markHandled(write: Write, id: string, handled: boolean): Promise<Report> {
  const report = await requireRecord(write, 'reports', id);
  const handled_at = handled ? (report.handled_at ?? isoTime(write.now)) : null;
  await updateRecord(write, 'reports', report, { handled_at });
  await refreshAttention(write, report.order_id);
  const updated = (await reportsOfOrder(write, report.order_id)).find((each) => each.id === id);
  if (!updated) throw notFound('report');
  return updated;
}

export async function reportsOfOrder(scope: Scope, orderId: string): Promise<Report[]> {
  const rows = await scope.db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.by_user')
    .selectAll('reports')
    .select('users.name as by_name')
    .where('order_id', '=', orderId)
    .orderBy('arrival')
    .execute();
  const reportIds = rows.map(({ id }) => id);
  const photos = await photosOfReports(scope, reportIds);
  return rows.map((row) => ({
    ...row,
    time_adjusted: row.time_adjusted === 1,
    warnings: JSON.parse(row.warnings) as Report['warnings'],
    photo_ids: photos.filter(({ report_id }) => report_id === row.id).map(({ id }) => id),
    needs_attention: row.flagged === 1 && row.handled_at === null,
  }));
}

/** Kept on the order so that the filter is an index. It is no edit, so the version stays. */
async function refreshAttention({ db }: Write, orderId: string): Promise<void> {
  const open = db
    .selectFrom('reports')
    .select('id')
    .where('order_id', '=', orderId)
    .where('flagged', '=', 1)
    .where('handled_at', 'is', null);
  const needs_attention = flag(await exists(open));
  await db.updateTable('orders').set({ needs_attention }).where('id', '=', orderId).execute();
}
