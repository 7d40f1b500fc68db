import { isoTime } from '@dispatch/domain';
import type { Row } from '../../db/schema';
import type { Scope } from '../../services/scope';
import type { LoggedReport } from './report-log';

/** The superseded report, if it gave the same time, and the moves that it had made. */
export interface EarlierReport {
  report: LoggedReport;
  moves: Row<'container_moves'>[];
}

/**
 * When a report's move of a container counts as made. A wrong clock may have put the report in the
 * future. Its move then goes where it would stand had it been stored when the work was first reported.
 */
export async function moveTime(
  scope: Scope,
  containerId: string,
  reportedAt: string,
  earlier: EarlierReport | undefined,
): Promise<string> {
  const now = isoTime(scope.now);
  const bounds = [reportedAt, now, ...(earlier?.moves ?? []).map(({ at }) => at)];
  const next = earlier && reportedAt > now && (await nextMoveHeardOf(scope, containerId, earlier));
  if (next) bounds.push(isoTime(Date.parse(next.at) - 1));
  return bounds.sort()[0] ?? now;
}

function nextMoveHeardOf(
  { db }: Scope,
  containerId: string,
  { report, moves }: EarlierReport,
): Promise<{ at: string } | undefined> {
  const firstHeard = db
    .selectFrom('reports')
    .select('arrival')
    .where('id', '=', report.original_id);
  return db
    .selectFrom('container_moves as move')
    .leftJoin('reports', 'reports.id', 'move.report_id')
    .leftJoin('reports as original', 'original.id', 'reports.original_id')
    .select('move.at')
    .where('move.container_id', '=', containerId)
    .where((eb) =>
      eb.or([
        eb('original.arrival', '>', firstHeard),
        ...moves.map(({ arrival }) =>
          eb('move.report_id', 'is', null).and('move.arrival', '>', arrival),
        ),
      ]),
    )
    .orderBy('move.arrival')
    .executeTakeFirst();
}
