import type { Company, Photo, Report } from '@dispatch/domain';
import { Refusal } from '../../services/refusal';
import type { Scope } from '../../services/scope';
import { readHistory, stayBefore } from '../containers/stays';
import { photosOfReports } from '../photos/photos';
import { readReport } from '../reports/report-log';

/** A signed link stands in for the user. */
type Reader = Pick<Scope, 'db' | 'company' | 'photoFiles' | 'photoLinks' | 'now'>;

export type Completion = Report & { order_number: number };

export interface Proof {
  company: Company;
  work: Completion;
  started_at: string | undefined;
  photos: Photo[];
  /** The job that brought the collected container to this site. */
  delivery: Completion | undefined;
}

export async function readProof(visitor: Omit<Reader, 'company'>, orderId: string): Promise<Proof> {
  const order = await visitor.db
    .selectFrom('orders')
    .innerJoin('companies', 'companies.id', 'orders.company_id')
    .selectAll('companies')
    .select('report_id')
    .where('orders.id', '=', orderId)
    .executeTakeFirst();
  if (!order?.report_id) throw new Refusal('not_found', 'This order is no longer completed');
  const { report_id, ...company } = order;
  const reader = { ...visitor, company };
  const work = await readCompletion(reader, report_id);
  return {
    company,
    work,
    started_at: await readStart(reader, work),
    photos: await photosOfReports(reader, [work.id]),
    delivery: await readDelivery(reader, work),
  };
}

async function readCompletion(reader: Reader, reportId: string): Promise<Completion> {
  const report = await readReport(reader, reportId);
  const { number } = await reader.db
    .selectFrom('orders')
    .select('number')
    .where('id', '=', report.order_id)
    .executeTakeFirstOrThrow();
  return { ...report, order_number: number };
}

/** Only a start that led straight to this completion, and not one from an earlier try. */
async function readStart({ db }: Reader, work: Completion): Promise<string | undefined> {
  const [completed, started] = await db
    .selectFrom('status_events')
    .select(['to_status', 'by_user', 'at'])
    .where('order_id', '=', work.order_id)
    .orderBy('arrival', 'desc')
    .limit(2)
    .execute();
  const isOwn = [completed, started].every((event) => event?.by_user === work.by_user);
  return isOwn && started?.to_status === 'in_progress' && started.at < work.at
    ? started.at
    : undefined;
}

async function readDelivery(reader: Reader, work: Completion): Promise<Completion | undefined> {
  if (!work.collected_container_id) return undefined;
  const stay = stayBefore(await readHistory(reader, work.collected_container_id), work.id);
  // A container that the records had elsewhere was last delivered to somebody else.
  if (!stay?.report_id || stay.site_id !== work.site_id) return undefined;
  return readCompletion(reader, stay.report_id);
}
