import { sql, type Expression, type SqlBool } from 'kysely';
import type { Row } from '../db/schema';
import type { Scope, Write } from './scope';

// Finding text anywhere in a name, with an ordinary index that both databases have: every tail of
// a record's search key is a term, so "contains" becomes "some term begins with".

type Searchable = Row<'search_terms'>['kind'];

const TERM_LENGTH = 32;
const LAST_CHARACTER = '\u{10FFFF}';

/** Past this many matches, walking a list in its own order fills a page sooner than sorting them. */
const FEW = 100;

export interface Search {
  /** The matching records, when they are few. */
  ids: string[] | null;
  /** Tests a column that refers to a record of the searched kind. */
  matches: (column: string) => Expression<SqlBool>;
}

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

/** Finds the records whose search key contains `key`. An empty key finds none. */
export async function search(scope: Scope, kind: Searchable, key: string): Promise<Search> {
  const containsKey = sql<SqlBool>`found.search_key like ${likeAnywhere(key)} escape '!'`;
  const start = [...key].slice(0, TERM_LENGTH).join('');
  const hits = await scope.db
    .selectFrom('search_terms')
    .select('record_id')
    .where('company_id', '=', scope.company.id)
    .where('kind', '=', kind)
    .where('term', '>=', start)
    .where('term', '<=', start + LAST_CHARACTER)
    .where((eb) => eb.lit(key !== ''))
    .where((eb) => (start === key ? eb.lit(true) : recordWhere(kind, 'record_id', containsKey)))
    .orderBy('term')
    .limit(sql.lit(FEW + 1))
    .execute();

  if (hits.length > FEW) {
    return { ids: null, matches: (column) => recordWhere(kind, column, containsKey) };
  }
  const ids = hits.map(({ record_id }) => record_id);
  const matches: Search['matches'] = (column) =>
    ids.length > 0 ? sql`${sql.ref(column)} in (${sql.join(ids)})` : sql.lit(false);
  return { ids, matches };
}

function recordWhere(
  kind: Searchable,
  column: string,
  test: Expression<SqlBool>,
): Expression<SqlBool> {
  return sql`(select ${test} from ${sql.table(kind)} as found where found.id = ${sql.ref(column)})`;
}

function likeAnywhere(text: string): string {
  return `%${text.replace(/[%_!]/g, '!$&')}%`;
}
