import { isoTime, type OrderType, type Whereabouts } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Row } from '../../db/schema';
import { updateRecord } from '../../services/records';
import type { Scope, Write } from '../../services/scope';
import { placesContainer, readHistory, stayOf, stepsOf } from './stays';

export type ContainerRow = Row<'containers'>;

interface Move extends Whereabouts {
  /** When the work was done, which may be long before it is heard of. */
  at: string;
  /** The report that made the move and the type of its order, or null for a change by staff. */
  report: { id: string; type: OrderType } | null;
}

type SiteFacts = Pick<Row<'container_moves'>, 'site_address' | 'customer_name'>;

/** No step of the container's history is later than this. */
function lastStepAt({ moved_at, on_site_since }: ContainerRow): string {
  return moved_at ?? on_site_since ?? '';
}

/** What these sites are called today, to be kept with a record of them. */
export async function readSiteFacts(
  { db }: Scope,
  siteIds: (string | null)[],
): Promise<(siteId: string | null) => SiteFacts> {
  const ids = [...new Set(siteIds)].filter((id) => id !== null);
  const sites = db
    .selectFrom('sites')
    .innerJoin('customers', 'customers.id', 'sites.customer_id')
    .select(['sites.id', 'address as site_address', 'name as customer_name'])
    .where('sites.id', 'in', ids);
  const found = ids.length > 0 ? await sites.execute() : [];
  const byId = new Map<string | null, SiteFacts>(found.map(({ id, ...facts }) => [id, facts]));
  return (siteId) => byId.get(siteId) ?? { site_address: null, customer_name: null };
}

/** Every move joins the timeline, but only the latest work says where the container is. */
export async function recordMove(
  write: Write,
  container: ContainerRow,
  { report, ...move }: Move,
): Promise<ContainerRow> {
  const { db, user, now } = write;
  if (lastStepAt(container) > isoTime(now)) await retimeFutureSteps(write, container, move.at);
  if (move.at < lastStepAt(container)) await noteChangedStay(write, container, move.at);
  const site = report ? {} : (await readSiteFacts(write, [move.site_id]))(move.site_id);
  await db
    .insertInto('container_moves')
    .values({
      ...move,
      ...site,
      id: randomUUID(),
      container_id: container.id,
      report_id: report?.id,
      by_user: user.id,
    })
    .execute();

  // Most work is the latest, and begins or ends a stay, so the earlier history does not matter.
  const { state, site_id, at } = move;
  const isOnSite = state === 'at_customer';
  if (at < lastStepAt(container) || (isOnSite && !placesContainer(report?.type ?? null))) {
    return settleContainer(write, container);
  }
  return savePlace(write, container, { state, site_id }, at, isOnSite ? at : null);
}

export async function takeBackMove(
  write: Write,
  container: ContainerRow,
  { arrival, at }: Row<'container_moves'>,
): Promise<void> {
  await write.db.deleteFrom('container_moves').where('arrival', '=', arrival).execute();
  await noteChangedStay(write, container, at);
  await settleContainer(write, container);
}

/** A change in the past alters the days on site of the next collection, which may be billed. */
async function noteChangedStay(
  { db, now }: Write,
  { id }: ContainerRow,
  at: string,
): Promise<void> {
  const collection = db
    .selectFrom('container_moves')
    .select('report_id')
    .where('container_id', '=', id)
    .where('at', '>=', at)
    .where('state', '<>', 'at_customer')
    .orderBy('at')
    .orderBy('arrival')
    .limit(1);
  await db
    .updateTable('reports')
    .set({ changed_at: isoTime(now) })
    .where('id', 'in', collection)
    .execute();
}

/** Reports show a container's present number. */
export async function noteChangedNumber({ db, now }: Write, { id }: ContainerRow): Promise<void> {
  const reports = db
    .selectFrom('container_moves')
    .select('report_id')
    .where('container_id', '=', id);
  await db
    .updateTable('reports')
    .set({ changed_at: isoTime(now) })
    .where('id', 'in', reports)
    .execute();
}

/** After a wrong clock was corrected, a step in the future would outrank all real work. */
async function retimeFutureSteps(
  { db, now }: Write,
  { id }: ContainerRow,
  before: string,
): Promise<void> {
  const future = await db
    .selectFrom('container_moves')
    .select('arrival')
    .where('container_id', '=', id)
    .where('at', '>', isoTime(now))
    .orderBy('at', 'desc')
    .orderBy('arrival', 'desc')
    .execute();
  const earlierBy = (steps: number): string => isoTime(Date.parse(before) - steps);
  for (const [index, { arrival }] of future.entries()) {
    await db
      .updateTable('container_moves')
      .set({ at: earlierBy(index + 1) })
      .where('arrival', '=', arrival)
      .execute();
  }
  await db
    .updateTable('first_entries')
    .set({ since: earlierBy(future.length + 1) })
    .where('container_id', '=', id)
    .where('since', '>', isoTime(now))
    .execute();
}

/** Puts a container where its history leaves it. With no history at all, it stays where it is. */
export async function settleContainer(
  write: Write,
  container: ContainerRow,
): Promise<ContainerRow> {
  const history = await readHistory(write, container.id);
  const [latest] = stepsOf(history);
  if (!latest) return savePlace(write, container, whereaboutsOf(container), null, null);
  const movedAt = history.moves.length > 0 ? latest.at : null;
  const since = stayOf(history)?.since ?? null;
  return savePlace(write, container, latest, movedAt, since);
}

function savePlace(
  write: Write,
  container: ContainerRow,
  { state, site_id }: Whereabouts,
  moved_at: string | null,
  on_site_since: string | null,
): Promise<ContainerRow> {
  return updateRecord(write, 'containers', container, {
    state,
    current_site_id: state === 'at_customer' ? site_id : null,
    moved_at,
    on_site_since,
    updated_at: isoTime(write.now),
  });
}

export function whereaboutsOf({ state, current_site_id }: ContainerRow): Whereabouts {
  return { state, site_id: current_site_id };
}

/**
 * Where the records have the container at a time, so that late news is judged by its own day. A
 * step in the future counts, since the next move will put it in the past.
 */
export async function whereaboutsAt(
  scope: Scope,
  container: ContainerRow,
  time: string,
): Promise<Whereabouts | undefined> {
  if (time >= lastStepAt(container)) return whereaboutsOf(container);
  const steps = stepsOf(await readHistory(scope, container.id));
  return steps.find(({ at }) => at <= time || at > isoTime(scope.now));
}

/** The last place that staff gave the container after a time. */
export async function handEditAfter(
  scope: Scope,
  container: ContainerRow,
  time: string,
): Promise<Whereabouts | undefined> {
  if (time >= lastStepAt(container)) return undefined;
  const { moves, entry } = await readHistory(scope, container.id);
  const steps = stepsOf({ moves, entry: entry?.since ? entry : undefined });
  return steps.find(({ at, report_id }) => !report_id && at > time && at <= isoTime(scope.now));
}
