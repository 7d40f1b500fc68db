import type { SearchTerm } from '@dispatch/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from './scope';
import { anyOf, hasTerms } from './search';

type Searchable = 'customers' | 'sites' | 'containers';

/** The company's search texts of one table, each under one of its columns. */
export function textsOf({ company }: Scope, table: Searchable, key = 'id'): RawBuilder<unknown> {
  return sql`(select ${sql.ref(key)} as key, search_text from ${sql.table(table)}
    where company_id = ${company.id})`;
}

/**
 * The text of each container at a customer, together with its site's. With `numberHasOneOf`, only
 * of those whose number adds something to a search of the sites.
 */
export function standingTexts(
  { company }: Scope,
  key: 'standing.id' | 'site.customer_id',
  numberHasOneOf?: SearchTerm[],
): RawBuilder<unknown> {
  const adds = numberHasOneOf?.map((term) => hasTerms('standing.search_text', [term]));
  return sql`(select ${sql.ref(key)} as key, standing.search_text || site.search_text as search_text
    from containers as standing join sites as site on site.id = standing.current_site_id
    where standing.company_id = ${company.id} and ${adds ? anyOf(adds) : sql.lit(true)})`;
}
