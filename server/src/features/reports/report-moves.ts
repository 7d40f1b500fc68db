import {
  containerMoves,
  containerWarnings,
  describePlace,
  standsHereAlready,
  type ContainerMove,
  type ReportFlag,
  type Whereabouts,
  type Work,
} from '@dispatch/domain';
import type { Row } from '../../db/schema';
import { requireRecord } from '../../services/records';
import type { Scope, Write } from '../../services/scope';
import { insertReportedContainer } from '../containers/containers';
import {
  handEditAfter,
  readSiteFacts,
  recordMove,
  takeBackMove,
  whereaboutsAt,
  whereaboutsOf,
  type ContainerRow,
} from '../containers/moves';
import { readHistory } from '../containers/stays';
import { attachToContainer } from '../photos/photos';
import type { TouchedContainers } from './container-changes';
import { moveTime } from './move-time';
import { workOf } from './report-content';
import type { LoggedReport, ReportContent } from './report-log';

interface PlannedMove extends ContainerMove {
  container: ContainerRow;
  at: string;
  /** The superseded report made the very same move. It stays, with its time and its turn. */
  isKept: boolean;
}

export interface MovePlan {
  work: Work | undefined;
  moves: PlannedMove[];
  flags: ReportFlag[];
}

/**
 * Takes back the moves of `previous` that the new report does not make, and judges those that it
 * adds. Someone saw the container, so a number that the inventory lacks is added to it and flagged.
 */
export async function planMoves(
  write: Write,
  content: ReportContent,
  previous: LoggedReport | undefined,
  touched: TouchedContainers,
): Promise<MovePlan> {
  const stands = content.kind === 'completion' && content.state === 'standing';
  const work = stands ? workOf(content) : undefined;
  const wanted = work ? containerMoves(work, content) : [];
  const old = previous?.state === 'standing' ? await movesOf(write, previous.id) : [];
  const isSame = (stored: Row<'container_moves'>, { slot, state }: ContainerMove): boolean =>
    previous?.at === content.at &&
    stored.container_id === content[`${slot}_container_id`] &&
    stored.state === state;
  for (const stored of old) {
    if (!wanted.some((move) => isSame(stored, move))) await takeBack(write, stored, touched);
  }

  const earlier = previous?.at === content.at ? { report: previous, moves: old } : undefined;
  const plan: MovePlan = { work, moves: [], flags: [] };
  if (!work) return plan;
  for (const move of wanted) {
    const id = content[`${move.slot}_container_id`];
    const known = id ? await requireRecord(write, 'containers', id) : undefined;
    const { number } = move;
    const container =
      known ?? (await insertReportedContainer(write, { number, type_id: work.container_type_id }));
    const isKept = old.some((stored) => isSame(stored, move));
    const at = await moveTime(write, container.id, content.at, earlier);
    plan.moves.push({ ...move, container, at, isKept });
    if (isKept) continue;
    if (Date.parse(content.at) > write.now) plan.flags.push({ reason: 'time_adjusted' });
    if (!touched.has(container.id)) {
      touched.set(container.id, { number, from: known ? whereaboutsOf(known) : null });
    }
    plan.flags.push(
      ...(await warningsFor(write, work, move, known, at)),
      ...(await outrankedFlags(write, move, container, at)),
    );
  }
  return plan;
}

/** Stores a plan's moves under the report that makes them. The photos follow the number. */
export async function makeMoves(
  write: Write,
  { work, moves }: MovePlan,
  report: Pick<LoggedReport, 'id' | 'photo_ids'>,
  previous: LoggedReport | undefined,
): Promise<void> {
  const wasStanding = previous?.state === 'standing';
  if (wasStanding) {
    await write.db
      .updateTable('container_moves')
      .set({ report_id: report.id })
      .where('report_id', '=', previous.id)
      .execute();
  }
  if (work || wasStanding) {
    await attachToContainer(write, report.photo_ids, moves[0]?.container.id ?? null);
  }
  if (!work) return;
  const { site_id, type } = work;
  for (const { container, state, at, isKept } of moves) {
    if (isKept) continue;
    await recordMove(write, container, { state, site_id, at, report: { id: report.id, type } });
  }
}

function movesOf({ db }: Scope, reportId: string): Promise<Row<'container_moves'>[]> {
  return db.selectFrom('container_moves').selectAll().where('report_id', '=', reportId).execute();
}

async function takeBack(
  write: Write,
  move: Row<'container_moves'>,
  touched: TouchedContainers,
): Promise<void> {
  const container = await requireRecord(write, 'containers', move.container_id);
  const likely: Whereabouts =
    move.state === 'at_customer'
      ? { state: 'in_yard', site_id: null }
      : { state: 'at_customer', site_id: move.site_id };
  touched.set(container.id, { number: container.number, from: whereaboutsOf(container), likely });
  await takeBackMove(write, container, move);
}

async function warningsFor(
  scope: Scope,
  work: Work,
  { slot, number }: ContainerMove,
  container: ContainerRow | undefined,
  at: string,
): Promise<ReportFlag[]> {
  const traced = container && (await hasHistory(scope, container)) ? container : undefined;
  const onRecord = traced && (await whereaboutsAt(scope, traced, at));
  // Before its history begins it was as reported, unless the office has it at another customer.
  const enteredAt = traced && !traced.moved_at ? traced.current_site_id : null;
  const assumed = { state: 'at_customer', site_id: enteredAt ?? work.site_id } as const;
  const judged = container && { ...(onRecord ?? assumed), type_id: container.type_id };
  const flags = containerWarnings(work, slot, judged).map((warning): ReportFlag => ({
    reason: 'container_warning',
    number,
    warning,
  }));
  if (standsHereAlready(work, slot, onRecord)) flags.push({ reason: 'already_here', number });
  return flags;
}

/** Without one, a container's stored place is only that of a move that was just taken back. */
async function hasHistory(scope: Scope, { id, moved_at }: ContainerRow): Promise<boolean> {
  return moved_at !== null || (await readHistory(scope, id)).entry !== undefined;
}

async function outrankedFlags(
  scope: Scope,
  move: ContainerMove,
  container: ContainerRow,
  at: string,
): Promise<ReportFlag[]> {
  const edit = await handEditAfter(scope, container, at);
  if (!edit || (edit.state === move.state && edit.site_id === move.site_id)) return [];
  const factsOf = await readSiteFacts(scope, [move.site_id, edit.site_id]);
  const [from, to] = [move, edit].map(({ state, site_id }) =>
    describePlace({ state, ...factsOf(site_id) }),
  );
  return [{ reason: 'outranked', number: move.number, from, to }];
}
