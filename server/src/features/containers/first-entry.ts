import { companyInstant, isoTime, type ContainerPlace } from '@dispatch/domain';
import type { Row } from '../../db/schema';
import type { Write } from '../../services/scope';
import { readSiteFacts, settleContainer, type ContainerRow } from './moves';

/** Where the office says that a container is, and the day that it has stood there since. */
export interface EnteredPlace extends ContainerPlace {
  on_site_since?: string | null;
}

export async function firstEntryRows(
  write: Write,
  entries: (EnteredPlace & { id: string })[],
): Promise<Row<'first_entries'>[]> {
  const { user, company, now } = write;
  const siteIds = entries.map(({ current_site_id }) => current_site_id);
  const factsOf = await readSiteFacts(write, siteIds);
  return entries.map(({ id, state, current_site_id, on_site_since }) => ({
    ...factsOf(current_site_id),
    container_id: id,
    state,
    site_id: current_site_id,
    since: on_site_since
      ? isoTime(companyInstant(on_site_since, '00:00', company.time_zone))
      : null,
    entered_at: isoTime(now),
    by_user: user.id,
  }));
}

/** Sets where a container's timeline begins. It is meant for one that has not moved since. */
export async function replaceFirstEntry(
  write: Write,
  container: ContainerRow,
  place: EnteredPlace,
): Promise<ContainerRow> {
  const { db } = write;
  const { id } = container;
  const rows = await firstEntryRows(write, [{ ...place, id }]);
  await db.deleteFrom('first_entries').where('container_id', '=', id).execute();
  await db.insertInto('first_entries').values(rows).execute();
  return settleContainer(write, container);
}
