import type { OrderType, Whereabouts } from '@dispatch/domain';
import type { Row } from '../../db/schema';
import type { Scope } from '../../services/scope';

/** A move that stands, or the first entry, with the type of the order that made it. */
export interface HistoryStep extends Whereabouts {
  at: string;
  report_id: string | null;
  type: OrderType | null;
}

export type FirstEntry = Pick<Row<'first_entries'>, 'state' | 'site_id' | 'since' | 'entered_at'>;

export interface History {
  /** Newest work first. On a tie, the later arrival is the newer. */
  moves: HistoryStep[];
  entry: FirstEntry | undefined;
}

/** A container's time at one customer, and the report that began it, if one did. */
export interface Stay {
  since: string;
  report_id: string | null;
}

export async function readHistory({ db }: Scope, containerId: string): Promise<History> {
  const moves = await db
    .selectFrom('container_moves as moves')
    .leftJoin('reports', 'reports.id', 'moves.report_id')
    .select(['moves.at', 'moves.state', 'moves.site_id', 'report_id', 'type'])
    .where('container_id', '=', containerId)
    .orderBy('moves.at', 'desc')
    .orderBy('moves.arrival', 'desc')
    .execute();
  const entry = await db
    .selectFrom('first_entries')
    .selectAll()
    .where('container_id', '=', containerId)
    .executeTakeFirst();
  return { moves, entry };
}

/** Newest first. An entry with a date takes its turn among the moves; one without yields to all. */
export function stepsOf({ moves, entry }: History): HistoryStep[] {
  if (!entry) return moves;
  const { state, site_id, since, entered_at } = entry;
  const later = moves.filter(({ at }) => at >= (since ?? ''));
  const step = { state, site_id, at: since ?? entered_at, report_id: null, type: null };
  return [...later, step, ...moves.slice(later.length)];
}

export function placesContainer(type: OrderType | null): boolean {
  return type === 'delivery' || type === 'exchange';
}

/** The stay that these moves, newest first, end in. Only being placed begins one anew. */
export function stayOf(moves: HistoryStep[], entry: FirstEntry | undefined): Stay | undefined {
  const steps = stepsOf({ moves, entry });
  let stay: Stay | undefined;
  for (const { state, site_id, at, type, report_id } of steps) {
    if (state !== 'at_customer' || site_id !== steps[0]?.site_id) break;
    if (placesContainer(type)) return { since: at, report_id };
    if (!stay || at < stay.since) stay = { since: at, report_id: null };
  }
  return stay;
}

/** The stay that a container was in just before a time, as when it was collected. */
export async function stayBefore(
  scope: Scope,
  containerId: string,
  time: string,
): Promise<Stay | undefined> {
  const { moves, entry } = await readHistory(scope, containerId);
  const earlier = moves.filter(({ at }) => at < time);
  return stayOf(earlier, entry && (entry.since ?? entry.entered_at) <= time ? entry : undefined);
}
