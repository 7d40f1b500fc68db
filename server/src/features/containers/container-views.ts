import type { Container, ContainerDetail } from '@dispatch/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Row, Tables } from '../../db/schema';
import { notFound } from '../../services/refusal';
import type { Scope } from '../../services/scope';

/** The caller narrows these to one company. */
export function containersWithNames(
  db: Db,
): SelectQueryBuilder<Tables, 'containers', Container & Row<'containers'>> {
  return db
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
    ]);
}

export async function readContainer({ db, company }: Scope, id: string): Promise<ContainerDetail> {
  const row = await containersWithNames(db)
    .where('containers.id', '=', id)
    .where('containers.company_id', '=', company.id)
    .executeTakeFirst();
  if (!row) throw notFound('container');
  return { ...row, has_history: row.moved_at !== null };
}
