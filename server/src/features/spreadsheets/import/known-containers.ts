import { numberKey, tidyContainerNumber } from '@dispatch/domain';
import type { Row } from '../../../db/schema';
import type { Scope } from '../../../services/scope';
import { addTo, inBatches } from '../batches';
import type { TableRow } from '../reading/rows';

export interface KnownContainer extends Row<'containers'> {
  address: string | null;
  /** The "standing since" of its first entry, if one was given. */
  entered_since: string | null;
}

/** The containers that these rows may mean, by `numberKey`. */
export async function knownContainers(
  { db, company }: Scope,
  rows: TableRow[],
): Promise<Map<string, KnownContainer[]>> {
  const byKey = new Map<string, KnownContainer[]>();
  const keys = new Set(rows.map(({ number = '' }) => numberKey(tidyContainerNumber(number))));
  for await (const batch of inBatches([...keys])) {
    const containers = await db
      .selectFrom('containers')
      .leftJoin('sites', 'sites.id', 'containers.current_site_id')
      .leftJoin('first_entries', 'first_entries.container_id', 'containers.id')
      .selectAll('containers')
      .select(['sites.address', 'first_entries.since as entered_since'])
      .where('containers.company_id', '=', company.id)
      .where('containers.search_key', 'in', batch)
      .execute();
    for (const container of containers) addTo(byKey, container.search_key, container);
  }
  return byKey;
}
