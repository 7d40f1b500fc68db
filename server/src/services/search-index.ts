import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Row, Tables } from '../db/schema';
import type { Scope, Write } from './scope';

// Finding text anywhere in a name, with an ordinary index that both databases have: every tail of
// a record's search key is a term, so "contains" becomes "some term begins with".

type Searchable = Row<'search_terms'>['kind'];

const TERM_LENGTH = 32;
const LAST_CHARACTER = '\u{10FFFF}';
const FEW_RECORDS = 300;

export function searchTerms(key: string): string[] {
  const characters = [...key];
  const tails = characters.map((_, start) => characters.slice(start, start + TERM_LENGTH).join(''));
  return [...new Set(tails)].filter((tail) => !tail.startsWith(' '));
}

export async function indexRecord(
  write: Write,
  kind: Searchable,
  record_id: string,
  key: string,
): Promise<void> {
  await unindexRecord(write, record_id);
  const company_id = write.company.id;
  const rows = searchTerms(key).map((term) => ({ company_id, kind, term, record_id }));
  if (rows.length > 0) await write.db.insertInto('search_terms').values(rows).execute();
}

export async function unindexRecord({ db }: Write, recordId: string): Promise<void> {
  await db.deleteFrom('search_terms').where('record_id', '=', recordId).execute();
}

/** Whether a search key contains `key`. Nothing contains an empty one. */
export function contains(column: string, key: string): Expression<SqlBool> {
  const pattern = `%${key.replace(/[%_!]/g, '!$&')}%`;
  return key ? sql`${sql.ref(column)} like ${pattern} escape '!'` : sql.lit(false);
}

/** Every record that `contains` can match, some of them more than once. */
export function candidates(
  { db, company }: Scope,
  kind: Searchable,
  key: string,
): SelectQueryBuilder<Tables, 'search_terms', { record_id: string }> {
  const start = [...key].slice(0, TERM_LENGTH).join('');
  return db
    .selectFrom('search_terms')
    .select('record_id')
    .where('company_id', '=', company.id)
    .where('kind', '=', kind)
    .where('term', '>=', start)
    .where('term', '<', start && start + LAST_CHARACTER);
}

export async function selectsAtMost(
  { db }: Scope,
  most: number,
  query: Expression<unknown>,
): Promise<boolean> {
  const { rows } =
    await sql`select 1 from ${query} as found limit 1 offset ${sql.lit(most)}`.execute(db);
  return rows.length === 0;
}

/** The test for searching a list of customers or containers. */
export async function matchesSearch(
  scope: Scope,
  kind: Searchable,
  key: string,
): Promise<Expression<SqlBool>> {
  const matches = contains(`${kind}.search_key`, key);
  const among = candidates(scope, kind, key);
  // With more, walking the list in its own order fills a page sooner than gathering them would.
  const areFew = await selectsAtMost(scope, FEW_RECORDS, among);
  return areFew ? sql`${sql.ref(`${kind}.id`)} in ${among} and ${matches}` : matches;
}
