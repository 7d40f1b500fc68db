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
  site_id: string | null;
  since: string;
  report_id: string | null;
}

const NO_HISTORY: History = { moves: [], entry: undefined };

export async function readHistories(
  { db }: Pick<Scope, 'db'>,
  containerIds: string[],
): Promise<Map<string, History>> {
  const histories = new Map(
    containerIds.map((id): [string, History] => [id, { moves: [], entry: undefined }]),
  );
  if (containerIds.length === 0) return histories;
  const moves = await db
    .selectFrom('container_moves as moves')
    .leftJoin('reports', 'reports.id', 'moves.report_id')
    .select(['container_id', 'moves.at', 'moves.state', 'moves.site_id', 'report_id', 'type'])
    .where('container_id', 'in', containerIds)
    .orderBy('container_id', 'desc')
    .orderBy('moves.at', 'desc')
    .orderBy('moves.arrival', 'desc')
    .execute();
  for (const move of moves) histories.get(move.container_id)?.moves.push(move);
  const entries = await db
    .selectFrom('first_entries')
    .selectAll()
    .where('container_id', 'in', containerIds)
    .execute();
  for (const entry of entries) {
    const history = histories.get(entry.container_id);
    if (history) history.entry = entry;
  }
  return histories;
}

export async function readHistory(scope: Pick<Scope, 'db'>, containerId: string): Promise<History> {
  return (await readHistories(scope, [containerId])).get(containerId) ?? NO_HISTORY;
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

/** The stay that a history ends in. Only being placed begins one anew. */
export function stayOf(history: History): Stay | undefined {
  const steps = stepsOf(history);
  let stay: Stay | undefined;
  for (const { state, site_id, at, type, report_id } of steps) {
    if (state !== 'at_customer' || site_id !== steps[0]?.site_id) break;
    if (placesContainer(type)) return { site_id, since: at, report_id };
    if (!stay || at < stay.since) stay = { site_id, since: at, report_id: null };
  }
  return stay;
}

/** The stay that a container was in when a report collected it. */
export function stayBefore({ moves, entry }: History, reportId: string): Stay | undefined {
  const own = moves.findLast(({ report_id }) => report_id === reportId);
  if (!own) return undefined;
  return stayOf({
    moves: moves.slice(moves.indexOf(own) + 1),
    entry: entry && (entry.since ?? entry.entered_at) <= own.at ? entry : undefined,
  });
}
