import {
  namesLookAlike,
  nationalNumber,
  searchTermsOf,
  tellingWords,
  wordsOf,
  type LookAlike,
  type LookAlikeQuery,
} from '@dispatch/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '../../services/scope';
import { FOUND_TEXT, foundIn, hasTerms, selectKeys } from '../../services/search';
import { textsOf } from '../../services/search-texts';
import { selectListed } from './customer-list';

const MOST_SHOWN = 5;
const MOST_COMPARED = 200;
const MOST_WORDS = 4;
const SHORTEST_PHONE = 6;
/** A slip of the finger is seldom in a word's first letters. */
const FIRST_LETTERS = 3;

type Field = keyof LookAlikeQuery;
type Candidate = Pick<LookAlike, 'id' | 'name'>;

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

/** The customers whose keys a search finds first. */
function customersIn({ db }: Scope, found: RawBuilder<unknown>): Promise<Candidate[]> {
  const keys = sql<string>`(select found.key from ${found} limit ${sql.lit(MOST_COMPARED)})`;
  return db.selectFrom('customers').select(['id', 'name']).where('id', 'in', keys).execute();
}

const FINDERS: Record<Field, (scope: Scope, typed: string) => Promise<Candidate[]>> = {
  email: ({ db, company }, email) =>
    db
      .selectFrom('customers')
      .select(['id', 'name'])
      .where('company_id', '=', company.id)
      .where('email', '=', email)
      .limit(MOST_COMPARED)
      .execute(),

  async phone(scope, phone) {
    const number = nationalNumber(phone);
    if (number.length < SHORTEST_PHONE) return [];
    return customersIn(scope, foundIn(textsOf(scope, 'customers'), [[number]]));
  },

  async name(scope, name) {
    const words = tellingWords(name).slice(0, MOST_WORDS);
    if (words.length === 0) return [];
    const starts = words.map((word) => [...word].slice(0, FIRST_LETTERS).join(''));
    const points = [
      ...starts.map((start) => hasTerms(FOUND_TEXT, [[start]], 'start')),
      ...words.map((word) => hasTerms(FOUND_TEXT, [[word]], 'word')),
    ].map((test) => sql`cast(${test} as integer)`);
    const closest = sql`${foundIn(textsOf(scope, 'customers'), [starts], 'start')}
      order by (${sql.join(points, sql` + `)}) desc`;
    const candidates = await customersIn(scope, closest);
    const distance = (other: string): number => Math.abs(other.length - name.length);
    return candidates
      .filter((customer) => namesLookAlike(customer.name, name))
      .sort((a, b) => distance(a.name) - distance(b.name));
  },

  /** Without a house number, an address is shared by too many to mean anything. */
  async address(scope, address) {
    if (wordsOf(address).length < 2 || !/\d/.test(address)) return [];
    const sites = textsOf(scope, 'sites', 'customer_id');
    return customersIn(scope, foundIn(sites, searchTermsOf(address), 'word'));
  },
};
