import { pageQuerySchema, type Page, type TimelineEntry } from '@dispatch/domain';
import { z } from 'zod';
import { readCursor, textKey, toPage } from '../../services/paging';
import { requireRecord } from '../../services/records';
import type { Scope } from '../../services/scope';
import { photosOfReports } from '../photos/photos';

/** Every entry brings photos for the screen to load, so a page is shorter than a list's. */
export const timelineQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(20),
});

const byWorkTime = z.tuple([textKey, z.int32()]);

/** A completion's photos document every container that it moved. */
export async function readTimeline(
  scope: Scope,
  containerId: string,
  { cursor, limit }: z.infer<typeof timelineQuerySchema>,
): Promise<Page<TimelineEntry>> {
  await requireRecord(scope, 'containers', containerId);
  let moves = scope.db
    .selectFrom('container_moves as moves')
    .innerJoin('users', 'users.id', 'moves.by_user')
    .leftJoin('reports', 'reports.id', 'moves.report_id')
    .leftJoin('orders', 'orders.id', 'reports.order_id')
    .leftJoin('sites', 'sites.id', 'moves.site_id')
    .leftJoin('customers', 'customers.id', 'sites.customer_id')
    .selectAll('moves')
    .select([
      'users.name as by_name',
      'sites.address as site_address',
      'customers.name as customer_name',
      'orders.id as order_id',
      'orders.number as order_number',
      'orders.type as order_type',
    ])
    .where('moves.container_id', '=', containerId);
  if (cursor) {
    const last = readCursor(cursor, byWorkTime);
    moves = moves.where((eb) =>
      eb(eb.refTuple('moves.at', 'moves.arrival'), '<', eb.tuple(...last)),
    );
  }
  const rows = await moves
    .orderBy('moves.at', 'desc')
    .orderBy('moves.arrival', 'desc')
    .limit(limit + 1)
    .execute();

  const page = toPage(rows, limit, ({ at, arrival }) => [at, arrival]);
  const reportIds = page.items.flatMap(({ report_id }) => report_id ?? []);
  const photos = await photosOfReports(scope, reportIds);
  const items = page.items.map((move) => ({
    ...move,
    photos: photos.filter(({ report_id }) => report_id === move.report_id),
  }));
  return { ...page, items };
}
