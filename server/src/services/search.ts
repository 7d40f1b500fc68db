import type { SearchTerm } from '@dispatch/domain';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Scope } from './scope';

// A search reads through the search texts of customers, sites and containers, which takes a few
// milliseconds. It then yields tiers: tests on a list's rows, of which the first is the best match.

export type Test = Expression<SqlBool>;

/** A tier that matches nothing keeps its place, since a cursor names its tier by position. */
export type Tiers = (Test | undefined)[];

/** How a term can stand in a search text, best first. */
const FITS = {
  word: (term: string) => `% ${term} %`,
  start: (term: string) => `% ${term}%`,
  part: (term: string) => `%${term}%`,
};
type Fit = keyof typeof FITS;
const BEST_FIRST: Fit[] = ['word', 'start', 'part'];

export const anyOf = (tests: Test[]): Test =>
  tests.length > 0 ? sql`(${sql.join(tests, sql` or `)})` : sql.lit(false);

/** Whether a search text has all the terms. Nothing has all of no terms. */
export function hasTerms(column: string, terms: SearchTerm[], fit: Fit = 'part'): Test {
  function has(spelling: string): Test {
    // Nearly every text has a given letter somewhere, so beside other terms it is an initial.
    const isInitial = fit === 'part' && spelling.length === 1 && terms.length > 1;
    const pattern = FITS[isInitial ? 'start' : fit](spelling.replace(/[%_!]/g, '!$&'));
    return sql`${sql.ref(column)} like ${pattern} escape '!'`;
  }
  const tests = terms.map((spellings) => anyOf(spellings.map(has)));
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql.lit(false);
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
  /** Selects `key` and `search_text`. */
  texts: Expression<unknown>;
  /** The rows that go with these keys, reached through an index. For a few keys. */
  gather: (keys: Expression<unknown>) => Test;
  /** Whether one row goes with a key that matches. For so many that rows are soon met. */
  check: (matches: (column: string) => Test) => Test;
  /** The most keys that are gathered. */
  few: number;
}

/** A source whose key stands in a column of the list. */
export function sourceAt(column: string, texts: Expression<unknown>): Source {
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

async function tiersOfSource({ db }: Scope, terms: SearchTerm[], source: Source): Promise<Tiers> {
  const { texts, few } = source;
  const text = 'found.search_text';
  const { rows } = await sql<{ key: string; rank: number }>`
    select found.key, ${rankOf(text, terms)} as rank from ${texts} as found
    where ${hasTerms(text, terms)} order by rank limit ${sql.lit(few + 1)}`.execute(db);
  const firstCrowded = rows[few]?.rank ?? Infinity;

  return BEST_FIRST.map((fit, rank) => {
    if (rank >= firstCrowded) {
      return source.check(
        (column) => sql`exists (select 1 from ${texts} as found
          where found.key = ${sql.ref(column)} and ${hasTerms(text, terms, fit)})`,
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
