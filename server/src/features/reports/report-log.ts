import { isoTime, type CorrectableField, type Report, type ReportFlag } from '@dispatch/domain';
import { flag } from '../../db/schema';
import { notFound } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';

const PLAIN_CONTENT = [
  'kind',
  'state',
  'refusal',
  'completion_id',
  'by_user',
  'at',
  'customer_id',
  'customer_name',
  'site_id',
  'site_address',
  'type',
  'container_type_id',
  'container_type_name',
  'material',
  'placed_container_id',
  'placed_number',
  'collected_container_id',
  'collected_number',
  'weight_note',
  'problem',
] as const;

export type LoggedReport = Report & { completion_id: string | null };

type PlainContent = Pick<LoggedReport, (typeof PLAIN_CONTENT)[number]>;

/** What a report says. One that supersedes another starts from a copy of this. */
export type ReportContent = PlainContent &
  Pick<Report, 'resent' | 'by_office' | 'corrected' | 'photo_ids'>;

export function columnOf(field: CorrectableField): keyof ReportContent {
  return field === 'driver_id' ? 'by_user' : field;
}

type Entry = Pick<Report, 'id' | 'order_id' | 'action_id' | 'origin' | 'reason' | 'flags'>;

/** Adds a report to the log, in place of `previous`. */
export async function appendReport(
  { db, user, company, now }: Write,
  entry: Entry,
  content: ReportContent,
  previous: LoggedReport | undefined,
): Promise<void> {
  const plain = Object.fromEntries(PLAIN_CONTENT.map((field) => [field, content[field]]));
  await db
    .insertInto('reports')
    .values({
      ...(plain as PlainContent),
      ...entry,
      original_id: previous?.original_id ?? entry.id,
      company_id: company.id,
      entered_by: user.id,
      received_at: isoTime(now),
      changed_at: isoTime(now),
      resent: flag(content.resent),
      by_office: flag(content.by_office),
      corrected: JSON.stringify(content.corrected),
      flags: JSON.stringify(entry.flags),
      flagged: flag(entry.flags.length > 0),
    })
    .execute();
  const links = content.photo_ids.map((photo_id, position) => ({
    report_id: entry.id,
    photo_id,
    position,
  }));
  if (links.length > 0) await db.insertInto('report_photos').values(links).execute();
  if (!previous) return;
  await db
    .updateTable('reports')
    .set({ state: 'superseded', superseded_by: entry.id, flagged: 0 })
    .where('id', '=', previous.id)
    .execute();
}

type LogReader = Pick<Scope, 'db' | 'company'>;

export function reportsOfOrder(scope: Scope, orderId: string): Promise<LoggedReport[]> {
  return selectReports(scope, 'order_id', orderId);
}

export async function readReport(scope: LogReader, id: string): Promise<LoggedReport> {
  const [report] = await selectReports(scope, 'id', id);
  if (!report) throw notFound('report');
  return report;
}

/** The last word on the work that this report is about. */
export async function readLatestReport(scope: Scope, id: string): Promise<LoggedReport> {
  const report = await readReport(scope, id);
  return report.superseded_by ? readLatestReport(scope, report.superseded_by) : report;
}

async function selectReports(
  { db, company }: LogReader,
  field: 'id' | 'order_id',
  id: string,
): Promise<LoggedReport[]> {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('users as driver', 'driver.id', 'reports.by_user')
    .innerJoin('users as author', 'author.id', 'reports.entered_by')
    .leftJoin('containers as placed', 'placed.id', 'reports.placed_container_id')
    .leftJoin('containers as collected', 'collected.id', 'reports.collected_container_id')
    .leftJoin('reports as next', 'next.id', 'reports.superseded_by')
    .leftJoin('orders as next_order', 'next_order.id', 'next.order_id')
    .selectAll('reports')
    .select([
      'driver.name as by_name',
      'author.name as entered_by_name',
      'placed.id as placed_id',
      'placed.number as placed_now',
      'collected.id as collected_id',
      'collected.number as collected_now',
      'next_order.id as next_order_id',
      'next_order.number as next_order_number',
    ])
    .where(`reports.${field}`, '=', id)
    .orderBy('reports.arrival')
    .execute();
  // Tested here, so that neither database is tempted by an index on the company.
  const ours = rows.filter(({ company_id }) => company_id === company.id);
  if (ours.length === 0) return [];
  const links = await db
    .selectFrom('report_photos')
    .selectAll()
    .where(
      'report_id',
      'in',
      ours.map((row) => row.id),
    )
    .orderBy('position')
    .execute();
  return ours.map(({ next_order_id: nextId, next_order_number: number, ...row }) => {
    const flags = JSON.parse(row.flags) as ReportFlag[];
    return {
      ...row,
      placed_container_id: row.placed_id,
      placed_number: row.placed_now ?? row.placed_number,
      collected_container_id: row.collected_id,
      collected_number: row.collected_now ?? row.collected_number,
      continued_in: nextId && number && nextId !== row.order_id ? { id: nextId, number } : null,
      resent: row.resent === 1,
      by_office: row.by_office === 1,
      corrected: JSON.parse(row.corrected) as CorrectableField[],
      photo_ids: links.filter((link) => link.report_id === row.id).map((link) => link.photo_id),
      flags,
      warnings: flags.flatMap(({ number, warning }) =>
        number && warning ? [{ number, warning }] : [],
      ),
      time_adjusted: flags.some(({ reason }) => reason === 'time_adjusted'),
      needs_attention: row.flagged === 1 && row.handled_at === null,
    };
  });
}
