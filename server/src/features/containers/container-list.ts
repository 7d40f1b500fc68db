import {
  numberKey,
  searchTermsOf,
  tidyContainerNumber,
  type Container,
  type ContainerListQuery,
  type Page,
} from '@dispatch/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { textKey } from '../../services/paging';
import { readRankedPage } from '../../services/ranked-list';
import type { Scope } from '../../services/scope';
import { sourceAt, tiersOf, type Test, type Tiers } from '../../services/search';
import { standingTexts, textsOf } from '../../services/search-texts';
import { containersWithNames } from './container-views';

const COUNTED_CONTAINERS = 50_000;

const IN_NATURAL_ORDER = [sql.ref('containers.sort_key'), sql.ref('containers.number')];

export async function listContainers(
  scope: Scope,
  query: ContainerListQuery,
): Promise<Page<Container>> {
  const columns = IN_NATURAL_ORDER;
  const listed = filtered(scope, query);
  const tiers = query.q ? await containerTiers(scope, query.q) : undefined;

  const read = (test: Test, most: number) => {
    const page = listed.where(test).orderBy(sql.join(columns)).limit(sql.lit(most));
    return containersWithNames(scope.db)
      .select(sql<string>`containers.sort_key`.as('sort_key'))
      .where('containers.id', 'in', page)
      .orderBy(sql.join(columns))
      .execute();
  };
  return readRankedPage(
    scope,
    {
      tiers,
      read,
      order: {
        columns,
        types: z.array(textKey).length(columns.length),
        keyOf: ({ sort_key, number }) => [sort_key, number],
      },
      counted: { rows: listed, upTo: COUNTED_CONTAINERS },
    },
    query,
  );
}

function filtered({ db, company }: Scope, query: ContainerListQuery) {
  const { type_id, state, site_id, customer_id } = query;
  let listed = db.selectFrom('containers').select('id').where('company_id', '=', company.id);
  if (type_id) listed = listed.where('type_id', '=', type_id);
  if (state) listed = listed.where('state', '=', state);
  if (site_id) listed = listed.where('current_site_id', '=', site_id);
  if (customer_id) {
    const sites = db.selectFrom('sites').select('id').where('customer_id', '=', customer_id);
    listed = listed.where('current_site_id', 'in', sites);
  }
  return listed;
}

/** Containers by their number, or by the customer, phone or address where they stand. */
async function containerTiers(scope: Scope, typed: string): Promise<Tiers> {
  return [
    sql`containers.number = ${tidyContainerNumber(typed)}`,
    numberKey(typed) ? sql`containers.search_key = ${numberKey(typed)}` : undefined,
    ...(await tiersOf(scope, searchTermsOf(typed), [
      sourceAt('containers.id', textsOf(scope, 'containers')),
      sourceAt('containers.id', standingTexts(scope, 'standing.id')),
    ])),
  ];
}
