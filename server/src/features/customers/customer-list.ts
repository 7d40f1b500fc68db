import {
  searchTermsOf,
  type CustomerQuery,
  type ListedCustomer,
  type Page,
  type SearchTerm,
} from '@dispatch/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { customerKeys } from '../../db/customer-keys';
import { flag, type Row } from '../../db/schema';
import { textKey } from '../../services/paging';
import { readRankedPage } from '../../services/ranked-list';
import type { Scope } from '../../services/scope';
import { rankOf, sourceAt, tiersOf, type Test, type Tiers } from '../../services/search';
import { standingTexts, textsOf } from '../../services/search-texts';

const COUNTED_CUSTOMERS = 50_000;

type Listed = ListedCustomer & Pick<Row<'customers'>, 'search_key'>;

export async function listCustomers(
  scope: Scope,
  query: CustomerQuery,
): Promise<Page<ListedCustomer>> {
  const { q = '', archived } = query;
  const listed = scope.db
    .selectFrom('customers')
    .select('id')
    .where('company_id', '=', scope.company.id)
    .where('archived', '=', flag(archived));
  const read = (test: Test, most: number): Promise<Listed[]> => {
    const page = listed.where(test).orderBy('search_key').orderBy('id').limit(sql.lit(most));
    return selectListed(scope, sql`customers.id in ${page}`, searchTermsOf(q));
  };
  return readRankedPage(
    scope,
    {
      tiers: q ? await customerTiers(scope, q) : undefined,
      read,
      order: {
        columns: [sql.ref('search_key'), sql.ref('id')],
        types: z.tuple([textKey, textKey]),
        keyOf: ({ search_key, id }): [string, string] => [search_key, id],
      },
      counted: { rows: listed, upTo: COUNTED_CUSTOMERS },
    },
    query,
  );
}

/** By name, each with the address that fits the terms best. The test must keep to the company. */
export async function selectListed(
  { db }: Scope,
  test: Test,
  terms: SearchTerm[],
): Promise<Listed[]> {
  const theirSites = sql`sites where sites.customer_id = customers.id`;
  const rows = await db
    .selectFrom('customers')
    .selectAll()
    .select([
      sql<string | null>`(select address from ${theirSites}
        order by ${rankOf('sites.search_text', terms)}, address limit 1)`.as('site_address'),
      sql<number>`(select cast(count(*) as integer) from ${theirSites})`.as('site_count'),
    ])
    .where(test)
    .orderBy('search_key')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}

/** Customers by name or phone, by a container that stands with them, or by an address. */
async function customerTiers(scope: Scope, typed: string): Promise<Tiers> {
  const terms = searchTermsOf(typed);
  const sources = [
    textsOf(scope, 'customers'),
    standingTexts(scope, 'site.customer_id', terms),
    textsOf(scope, 'sites', 'customer_id'),
  ].map((texts) => sourceAt('customers.id', texts));
  return [
    sql`customers.search_key = ${customerKeys({ name: typed }).search_key}`,
    ...(await tiersOf(scope, terms, sources)),
  ];
}
