import type { SearchTerm } from '@dispatch/domain';
import { sql } from 'kysely';
import { isSqlite } from '../db/is-sqlite';
import type { Scope } from './scope';
import { anyOf, hasTerms, type Pieces, type Texts } from './search';

type Searchable = 'customers' | 'sites' | 'containers';

/** The company's search texts of one table, each under one of its columns. */
export function textsOf({ db, company }: Scope, table: Searchable, key = 'id'): Texts {
  const hasPieceIndex = table !== 'containers' && isSqlite(db);
  return (pieces) => {
    const match = hasPieceIndex && matchOf(pieces);
    const narrowed = match
      ? sql`${sql.table(`${table}_by_pieces`)} where search_text match ${match} and`
      : sql`${sql.table(table)} where`;
    return sql`(select ${sql.ref(key)} as key, search_text from ${narrowed} company_id = ${company.id})`;
  };
}

/** A query for SQLite's index of pieces, which cannot find fewer than three characters. */
function matchOf(pieces: Pieces): string {
  return pieces
    .filter((choices) => choices.every((piece) => [...piece].length >= 3))
    .map(
      (choices) => `(${choices.map((piece) => `"${piece.replaceAll('"', '""')}"`).join(' OR ')})`,
    )
    .join(' AND ');
}

/**
 * The text of each container at a customer, together with its site's. With `numberHasOneOf`, only
 * of those whose number adds something to a search of the sites.
 */
export function standingTexts(
  { company }: Scope,
  key: 'standing.id' | 'site.customer_id',
  numberHasOneOf?: SearchTerm[],
): Texts {
  const adds = numberHasOneOf?.map((term) => hasTerms('standing.search_text', [term]));
  return () => sql`(select ${sql.ref(key)} as key, standing.search_text || site.search_text as search_text
    from containers as standing join sites as site on site.id = standing.current_site_id
    where standing.company_id = ${company.id} and ${adds ? anyOf(adds) : sql.lit(true)})`;
}
