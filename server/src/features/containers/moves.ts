import { isoTime, type Whereabouts } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Row } from '../../db/schema';
import type { Scope, Write } from '../../services/scope';

interface Move extends Whereabouts {
  /** When the work was done, which may be long before it is heard of. */
  at: string;
  report_id: string | null;
}

/** On a tie, the later arrival wins. */
const isLatest = (at: string, { moved_at }: Row<'containers'>): boolean => at >= (moved_at ?? '');

/** Every move joins the timeline, but only the latest work says where the container is. */
export async function recordMove(
  { db, user, now }: Write,
  container: Row<'containers'>,
  move: Move,
): Promise<void> {
  await db
    .insertInto('container_moves')
    .values({ ...move, id: randomUUID(), container_id: container.id, by_user: user.id })
    .execute();
  if (!isLatest(move.at, container)) return;
  const { state, at } = move;
  const current_site_id = state === 'at_customer' ? move.site_id : null;
  await db
    .updateTable('containers')
    .set({ state, current_site_id, moved_at: at, updated_at: isoTime(now) })
    .where('id', '=', container.id)
    .execute();
}

/**
 * Where the records have the container at a time, so that late news is judged by its own day. They
 * do not say where it was before its first move.
 */
export async function whereaboutsAt(
  { db }: Scope,
  container: Row<'containers'>,
  at: string,
): Promise<Whereabouts | undefined> {
  if (isLatest(at, container))
    return { state: container.state, site_id: container.current_site_id };
  return db
    .selectFrom('container_moves')
    .select(['state', 'site_id'])
    .where('container_id', '=', container.id)
    .where('at', '<=', at)
    .orderBy('at', 'desc')
    .orderBy('arrival', 'desc')
    .limit(1)
    .executeTakeFirst();
}
