import {
  numberKey,
  type Container,
  type ContainerDetail,
  type ContainerQuery,
  type Page,
} from '@dispatch/domain';
import { z } from 'zod';
import { readCursor, textKey, toPage } from '../../services/paging';
import { notFound } from '../../services/refusal';
import type { Scope } from '../../services/scope';
import { matchesSearch } from '../../services/search-index';

const containersWithNames = ({ db, company }: Scope) =>
  db
    .selectFrom('containers')
    .innerJoin('container_types', 'container_types.id', 'containers.type_id')
    .leftJoin('sites', 'sites.id', 'containers.current_site_id')
    .leftJoin('customers', 'customers.id', 'sites.customer_id')
    .selectAll('containers')
    .select([
      'container_types.name as type_name',
      'sites.address as site_address',
      'sites.customer_id',
      'customers.name as customer_name',
    ])
    .where('containers.company_id', '=', company.id);

export async function listContainers(
  scope: Scope,
  { q, type_id, state, cursor, limit }: ContainerQuery,
): Promise<Page<Container>> {
  let containers = containersWithNames(scope);
  if (type_id) containers = containers.where('type_id', '=', type_id);
  if (state) containers = containers.where('state', '=', state);
  if (q) containers = containers.where(await matchesSearch(scope, 'containers', numberKey(q)));
  if (cursor)
    containers = containers.where('number', '>', readCursor(cursor, z.tuple([textKey]))[0]);
  const rows = await containers
    .orderBy('number')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ number }) => [number]);
}

export async function readContainer(scope: Scope, id: string): Promise<ContainerDetail> {
  const row = await containersWithNames(scope).where('containers.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('container');
  return { ...row, has_history: row.moved_at !== null };
}
