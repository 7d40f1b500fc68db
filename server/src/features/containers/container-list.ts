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
import { anyOf, sourceAt, tiersOf, type Test, type Tiers } from '../../services/search';
import { standingTexts, textsOf } from '../../services/search-texts';
import { containersWithNames } from './container-views';

const COUNTED_CONTAINERS = 50_000;

/** Containers that stand nowhere come after all that do. */
const NEVER = '9999';
const NATURAL_ORDER = [sql.ref('containers.sort_key'), sql.ref('containers.number')];
const LONGEST_FIRST = [
  sql`coalesce(containers.on_site_since, ${sql.lit(NEVER)})`,
  ...NATURAL_ORDER,
];

export async function listContainers(
  scope: Scope,
  query: ContainerListQuery,
): Promise<Page<Container>> {
  const isByStay = query.sort === 'longest_on_site';
  const columns = isByStay ? LONGEST_FIRST : NATURAL_ORDER;
  const listed = filtered(scope, query);
  const found = query.q ? await containerTiers(scope, query.q) : undefined;

  const read = (test: Test, most: number) => {
    const page = listed.where(test).orderBy(sql.join(columns)).limit(sql.lit(most));
    return containersWithNames(scope.db)
      .where('containers.id', 'in', page)
      .orderBy(sql.join(columns))
      .execute();
  };
  return readRankedPage(
    scope,
    {
      // An order that was asked for outranks how well a container matches.
      tiers: found && query.sort ? [anyOf(found.filter((tier) => tier !== undefined))] : found,
      read,
      order: {
        columns,
        types: z.array(textKey).length(columns.length),
        keyOf: ({ on_site_since, sort_key, number }) =>
          isByStay ? [on_site_since ?? NEVER, sort_key, number] : [sort_key, number],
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
