import { numberKey, slotSchema } from '@dispatch/domain';
import type { Write } from '../../services/scope';

/** Lets a search find an order by the containers of completions that it does not show. */
export async function refreshReportedNumbers(
  { db, company }: Write,
  order_id: string,
): Promise<void> {
  const reports = await db
    .selectFrom('reports')
    .innerJoin('orders', 'orders.id', 'reports.order_id')
    .selectAll('reports')
    .select('orders.report_id as shown_id')
    .where('order_id', '=', order_id)
    .where('state', '<>', 'superseded')
    .execute();
  const rows = reports
    .filter(({ id, shown_id }) => id !== shown_id)
    .flatMap((report) =>
      slotSchema.options.flatMap((slot) => {
        const number = report[`${slot}_number`];
        const container_id = report[`${slot}_container_id`];
        if (!number) return [];
        return [{ company_id: company.id, order_id, container_id, search_key: numberKey(number) }];
      }),
    );
  await db.deleteFrom('reported_numbers').where('order_id', '=', order_id).execute();
  if (rows.length > 0) await db.insertInto('reported_numbers').values(rows).execute();
}
