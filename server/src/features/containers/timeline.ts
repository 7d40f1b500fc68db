import { pageQuerySchema, type Page, type TimelineEntry } from '@dispatch/domain';
import { z } from 'zod';
import { readCursor, textKey, toPage } from '../../services/paging';
import { requireRecord } from '../../services/records';
import type { Scope } from '../../services/scope';
import { loosePhotosOfOffice, photosOfReports } from '../photos/photos';

/** Every entry brings photos for the screen to load, so a page is shorter than a list's. */
export const timelineQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(20),
});

const byWorkTime = z.tuple([textKey, z.int32()]);

type Step = Omit<TimelineEntry, 'photos'> & { arrival: number; report_id: string | null };

/** A completion's photos, and those that the office added to its order, document its containers. */
export async function readTimeline(
  scope: Scope,
  containerId: string,
  { cursor, limit }: z.infer<typeof timelineQuerySchema>,
): Promise<Page<TimelineEntry>> {
  await requireRecord(scope, 'containers', containerId);
  const steps = await readMoves(scope, containerId, limit + 1, cursor);
  if (steps.length <= limit) steps.push(...(await readFirstEntry(scope, containerId)));

  const page = toPage(steps, limit, ({ at, arrival }) => [at, arrival]);
  const idsOf = (field: 'report_id' | 'order_id'): string[] =>
    page.items.flatMap((step) => step[field] ?? []);
  const reported = await photosOfReports(scope, idsOf('report_id'));
  const loose = await loosePhotosOfOffice(scope, idsOf('order_id'));
  const items = page.items.map((step) => ({
    ...step,
    photos: [
      ...reported.filter(({ report_id }) => report_id === step.report_id),
      ...loose.filter(({ order_id }) => order_id === step.order_id),
    ],
  }));
  return { ...page, items };
}

async function readMoves(
  { db }: Scope,
  containerId: string,
  limit: number,
  cursor: string | undefined,
): Promise<Step[]> {
  let moves = db
    .selectFrom('container_moves as moves')
    .leftJoin('reports', 'reports.id', 'moves.report_id')
    .leftJoin('orders', 'orders.id', 'reports.order_id')
    .innerJoin('users', (join) =>
      join.on((eb) => eb('users.id', '=', eb.fn.coalesce('reports.by_user', 'moves.by_user'))),
    )
    .select(({ fn }) => [
      'moves.id',
      'moves.arrival',
      'moves.at',
      'moves.state',
      'moves.report_id',
      'users.name as by_name',
      fn.coalesce('reports.site_address', 'moves.site_address').as('site_address'),
      fn.coalesce('reports.customer_name', 'moves.customer_name').as('customer_name'),
      'orders.id as order_id',
      'orders.number as order_number',
      'reports.type as order_type',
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
    .limit(limit)
    .execute();
  return rows.map((move) => ({ ...move, kind: move.report_id ? 'report' : 'edit' }));
}

async function readFirstEntry({ db }: Scope, containerId: string): Promise<Step[]> {
  const entries = await db
    .selectFrom('first_entries')
    .leftJoin('users', 'users.id', 'first_entries.by_user')
    .selectAll('first_entries')
    .select('users.name')
    .where('container_id', '=', containerId)
    .execute();
  return entries.map((entry) => ({
    ...entry,
    id: containerId,
    kind: 'first_entry',
    arrival: 0,
    at: entry.since ?? entry.entered_at,
    by_name: entry.name ?? '',
    report_id: null,
    order_id: null,
    order_number: null,
    order_type: null,
  }));
}
