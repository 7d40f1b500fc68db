import { isWithDriver, type AssignedOrder, type StockGroup, type Workday } from '@dispatch/domain';
import { sql } from 'kysely';
import type { Scope } from '../../services/scope';
import { identityOf } from '../accounts/sessions';
import { listOrders } from '../orders/order-list';

export async function readWorkday(scope: Scope): Promise<Workday> {
  // An order reaches a driver only once it is scheduled, and the reply's schema holds us to that.
  const jobs = (await listOrders(scope, {})).items as AssignedOrder[];
  const ownSites = jobs.filter(({ status }) => isWithDriver(status)).map(({ site_id }) => site_id);
  return { ...identityOf(scope), jobs, stock: await readStock(scope, ownSites) };
}

/** A driver learns which containers stand at their own sites, and of the rest only that they are out. */
async function readStock({ db, company }: Scope, ownSites: string[]): Promise<StockGroup[]> {
  const containers = db
    .selectFrom('containers')
    .select(['number', 'type_id', 'state'])
    .select((eb) =>
      eb
        .case()
        .when(ownSites.length > 0 ? eb('current_site_id', 'in', ownSites) : eb.lit(false))
        .then(eb.ref('current_site_id'))
        .end()
        .as('site_id'),
    )
    .where('company_id', '=', company.id);
  // A number is one line of text, so a line break can separate them.
  const groups = await db
    .selectFrom(containers.as('stock'))
    .innerJoin('container_types', 'container_types.id', 'stock.type_id')
    .select(['type_id', 'name as type_name', 'state', 'site_id'])
    .select(sql<string>`string_agg(number, '\n')`.as('numbers'))
    .groupBy(['type_id', 'name', 'state', 'site_id'])
    .execute();
  return groups.map((group) => ({ ...group, numbers: group.numbers.split('\n').sort() }));
}
