import type { SearchTerm } from '@dispatch/domain';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Scope } from './scope';

// A search reads the search texts of customers, sites and containers. It then yields tiers: tests
// on a list's rows, of which the first is the best match.

export type Test = Expression<SqlBool>;

/** A tier that matches nothing keeps its place, since a cursor names its tier by position. */
export type Tiers = (Test | undefined)[];

/** How a term can stand in a search text, best first. */
const FITS = {
  word: (term: string) => ` ${term} `,
  start: (term: string) => ` ${term}`,
  part: (term: string) => term,
};
type Fit = keyof typeof FITS;
const BEST_FIRST: Fit[] = ['word', 'start', 'part'];

export const anyOf = (tests: Test[]): Test =>
  tests.length > 0 ? sql`(${sql.join(tests, sql` or `)})` : sql.lit(false);

/** Stretches of text, of which a match contains one from each list. */
export type Pieces = string[][];

export function piecesOf(terms: SearchTerm[], fit: Fit = 'part'): Pieces {
  return terms.map((spellings) => {
    const pieces = spellings.map((spelling) => {
      // Nearly every text has a given letter somewhere, so beside other terms it is an initial.
      const isInitial = fit === 'part' && spelling.length === 1 && terms.length > 1;
      return FITS[isInitial ? 'start' : fit](spelling);
    });
    // One that contains another finds nothing more.
    return pieces.filter((one) => !pieces.some((other) => other !== one && one.includes(other)));
  });
}

/** Whether a search text has all the terms. Nothing has all of no terms. */
export function hasTerms(column: string, terms: SearchTerm[], fit?: Fit): Test {
  const has = (piece: string): Test =>
    sql`${sql.ref(column)} like ${`%${piece.replace(/[%_!]/g, '!$&')}%`} escape '!'`;
  const tests = piecesOf(terms, fit).map((choices) => anyOf(choices.map(has)));
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql.lit(false);
}

/** Selects `key` and `search_text`. It may leave out the texts that lack the pieces. */
export type Texts = (pieces: Pieces) => Expression<unknown>;

export const FOUND_TEXT = 'found.search_text';

/** What follows `from`, to read as `found` the texts that have the terms. */
export function foundIn(texts: Texts, terms: SearchTerm[], fit?: Fit): RawBuilder<unknown> {
  return sql`${texts(piecesOf(terms, fit))} as found where ${hasTerms(FOUND_TEXT, terms, fit)}`;
}

/** The best fit of the terms, from 0. A text that lacks one comes last. */
export function rankOf(column: string, terms: SearchTerm[]): RawBuilder<number> {
  const cases = BEST_FIRST.map(
    (fit, rank) => sql`when ${hasTerms(column, terms, fit)} then ${sql.lit(rank)}`,
  );
  return sql`case ${sql.join(cases, sql` `)} else ${sql.lit(BEST_FIRST.length)} end`;
}

/** Records that a list is searched by, such as the sites of its orders. */
export interface Source {
  texts: Texts;
  /** The rows that go with these keys, reached through an index. For a few keys. */
  gather: (keys: Expression<unknown>) => Test;
  /** Whether one row goes with a key that matches. For so many that rows are soon met. */
  check: (matches: (column: string) => Test) => Test;
  /** The most keys that are gathered. */
  few: number;
}

/** A source whose key stands in a column of the list. */
export function sourceAt(column: string, texts: Texts): Source {
  return {
    texts,
    gather: (keys) => sql`${sql.ref(column)} in ${keys}`,
    check: (matches) => matches(column),
    few: 1000,
  };
}

/** Whole words come before beginnings and parts, and within each the sources keep their order. */
export async function tiersOf(
  scope: Scope,
  terms: SearchTerm[],
  sources: Source[],
): Promise<Tiers> {
  const bySource = await Promise.all(sources.map((source) => tiersOfSource(scope, terms, source)));
  return BEST_FIRST.flatMap((_, rank) => bySource.map((tiers) => tiers[rank]));
}

/**
 * The keys of the loosest fit that few enough texts have, and the first rank that too many have.
 * Reading a crowded fit stops early, so the texts are read through at most once.
 */
async function readFewKeys(
  { db }: Scope,
  terms: SearchTerm[],
  { texts, few }: Source,
): Promise<{ rows: { key: string; rank: number }[]; firstCrowded: number }> {
  for (const [rank, fit] of [...BEST_FIRST.entries()].reverse()) {
    const { rows } = await sql<{ key: string; rank: number }>`
      select found.key, ${rankOf(FOUND_TEXT, terms)} as rank
      from ${foundIn(texts, terms, fit)} limit ${sql.lit(few + 1)}`.execute(db);
    if (rows.length <= few) return { rows, firstCrowded: rank + 1 };
  }
  return { rows: [], firstCrowded: 0 };
}

async function tiersOfSource(scope: Scope, terms: SearchTerm[], source: Source): Promise<Tiers> {
  const { rows, firstCrowded } = await readFewKeys(scope, terms, source);
  return BEST_FIRST.map((fit, rank) => {
    if (rank >= firstCrowded) {
      return source.check(
        (column) => sql`exists (select 1 from ${source.texts([])} as found
          where found.key = ${sql.ref(column)} and ${hasTerms(FOUND_TEXT, terms, fit)})`,
      );
    }
    const keys = rows.filter((row) => row.rank === rank).map(({ key }) => key);
    return keys.length > 0 ? source.gather(selectKeys(keys)) : undefined;
  });
}

/** One parameter however many keys there are, in the one form that both databases read. */
export function selectKeys(keys: string[]): RawBuilder<string> {
  const asObject = JSON.stringify(Object.fromEntries(keys.map((key) => [key, 0])));
  return sql`(select key from json_each(${asObject}))`;
}
