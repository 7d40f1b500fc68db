import {
  namesLookAlike,
  nationalNumber,
  searchTermsOf,
  tellingWords,
  wordsOf,
  type LookAlike,
  type LookAlikeQuery,
} from '@dispatch/domain';
import { sql } from 'kysely';
import type { Scope } from '../../services/scope';
import { anyOf, hasTerms, selectKeys } from '../../services/search';
import { selectListed } from './customer-list';

const MOST_SHOWN = 5;
const MOST_COMPARED = 200;
const MOST_WORDS = 4;
const SHORTEST_PHONE = 6;
/** A slip of the finger is seldom in a word's first letters. */
const FIRST_LETTERS = 3;

type Field = keyof LookAlikeQuery;

/** The customers, archived ones too, whom a new one may be. Those alike in most ways come first. */
export async function findLookAlikes(scope: Scope, typed: LookAlikeQuery): Promise<LookAlike[]> {
  const alike = new Map<string, Field[]>();
  for (const field of ['phone', 'email', 'name', 'address'] as const) {
    const text = typed[field];
    for (const { id } of text ? await FINDERS[field](scope, text) : []) {
      alike.set(id, [...(alike.get(id) ?? []), field]);
    }
  }
  const likeliest = [...alike].sort(([, a], [, b]) => b.length - a.length).slice(0, MOST_SHOWN);
  const customers = await selectListed(
    scope,
    sql`customers.id in ${selectKeys(likeliest.map(([id]) => id))}`,
    searchTermsOf(typed.address ?? ''),
  );
  return likeliest.flatMap(([id, alike_in]) =>
    customers.filter((each) => each.id === id).map((customer) => ({ ...customer, alike_in })),
  );
}

const customersOf = ({ db, company }: Scope) =>
  db.selectFrom('customers').select('id').where('company_id', '=', company.id).limit(MOST_COMPARED);

const FINDERS: Record<Field, (scope: Scope, typed: string) => Promise<{ id: string }[]>> = {
  email: (scope, email) => customersOf(scope).where('email', '=', email).execute(),

  async phone(scope, phone) {
    const number = nationalNumber(phone);
    if (number.length < SHORTEST_PHONE) return [];
    return customersOf(scope)
      .where(hasTerms('search_text', [[number]]))
      .execute();
  },

  async name(scope, name) {
    const words = tellingWords(name).slice(0, MOST_WORDS);
    if (words.length === 0) return [];
    const starts = words.map((word) =>
      hasTerms('search_text', [[[...word].slice(0, FIRST_LETTERS).join('')]], 'start'),
    );
    const wholes = words.map((word) => hasTerms('search_text', [[word]], 'word'));
    const points = [...starts, ...wholes].map((test) => sql`cast(${test} as integer)`);
    const closest = customersOf(scope)
      .where(anyOf(starts))
      .orderBy(sql`(${sql.join(points, sql` + `)})`, 'desc');
    const candidates = await scope.db
      .selectFrom('customers')
      .select(['id', 'name'])
      .where('id', 'in', closest)
      .execute();
    const distance = (other: string): number => Math.abs(other.length - name.length);
    return candidates
      .filter((customer) => namesLookAlike(customer.name, name))
      .sort((a, b) => distance(a.name) - distance(b.name));
  },

  /** Without a house number, an address is shared by too many to mean anything. */
  async address({ db, company }, address) {
    if (wordsOf(address).length < 2 || !/\d/.test(address)) return [];
    const sites = await db
      .selectFrom('sites')
      .select('customer_id')
      .where('company_id', '=', company.id)
      .where(hasTerms('search_text', searchTermsOf(address), 'word'))
      .limit(MOST_COMPARED)
      .execute();
    return [...new Set(sites.map(({ customer_id }) => customer_id))].map((id) => ({ id }));
  },
};
