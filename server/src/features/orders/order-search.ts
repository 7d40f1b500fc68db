import { orderNumberIn, searchTermsOf, type SearchTerm } from '@dispatch/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Scope } from '../../services/scope';
import {
  anyOf,
  hasTerms,
  selectKeys,
  sourceAt,
  tiersOf,
  type Source,
  type Test,
  type Texts,
  type Tiers,
} from '../../services/search';
import { textsOf } from '../../services/search-texts';
import { inStatuses } from './list-key';
import { orderWhere as where } from './order-views';

/** A container has many more orders than a site has, so fewer of them are gathered. */
const FEW_CONTAINERS = 250;

const OWN_CONTAINERS = [
  'orders.placed_container_id',
  'orders.collected_container_id',
  'orders.expected_container_id',
];

/** Orders by their number, their containers, their customer's name or phone, or their address. */
export async function orderTiers(scope: Scope, typed: string): Promise<Tiers> {
  const named = orderNumberIn(typed);
  const hasNumber = named && where('orders.number', '=', named.number);
  if (named?.isAll) return [hasNumber];
  const terms = searchTermsOf(typed);
  const sources = [
    byContainer(scope),
    byColumn('orders.id', unknownNumbers(scope)),
    byColumn('orders.customer_id', textsOf(scope, 'customers')),
    byColumn('orders.site_id', textsOf(scope, 'sites')),
  ];
  return [
    hasNumber,
    ...(await tiersOf(scope, terms, sources)),
    await containerAtPlace(scope, terms),
  ];
}

/** Every index of the list ends in the list key, so gathered keys suit whichever filter is set. */
const among = (listKeys: RawBuilder<unknown>[]): Test =>
  sql`orders.list_key in (${sql.join(listKeys, sql` union all `)})`;

/** The cross join keeps SQLite from turning the join around. */
const listKeysWith = (column: string, keys: Expression<unknown>): RawBuilder<unknown> =>
  sql`select list_key from ${keys} as found cross join orders where ${sql.ref(column)} = found.key`;

function byColumn(column: string, texts: Texts): Source {
  return { ...sourceAt(column, texts), gather: (keys) => among([listKeysWith(column, keys)]) };
}

/** An open order that names no container may collect any of its type that stands at its site. */
const mayCollect: Test = sql`orders.site_id = standing.current_site_id
  and orders.company_id = standing.company_id and ${inStatuses('draft', 'in_progress')}
  and orders.type <> 'delivery' and orders.container_type_id = standing.type_id
  and orders.expected_container_id is null`;

/** A refused report may name a number that never became a container. */
const unknownNumbers =
  ({ company }: Scope): Texts =>
  () =>
    sql`(select order_id as key, ' ' || search_key || ' ' as search_text from reported_numbers
    where container_id is null and company_id = ${company.id})`;

function byContainer(scope: Scope): Source {
  return {
    texts: textsOf(scope, 'containers'),
    few: FEW_CONTAINERS,
    gather: (keys) =>
      among([
        ...OWN_CONTAINERS.map((column) => listKeysWith(column, keys)),
        sql`select list_key from ${keys} as found cross join containers as standing cross join orders
          where standing.id = found.key and ${mayCollect}`,
        sql`select list_key from ${keys} as found cross join reported_numbers as reported cross join orders
          where reported.container_id = found.key and orders.id = reported.order_id`,
      ]),
    check: (matches) =>
      anyOf([
        ...OWN_CONTAINERS.map(matches),
        sql`exists (select 1 from containers as standing
          where ${mayCollect} and ${matches('standing.id')})`,
        sql`exists (select 1 from reported_numbers as reported
          where reported.order_id = orders.id and ${matches('reported.container_id')})`,
      ]),
  };
}

/** "miller s7-002": one word is a container's whole number, and the others say where it went. */
async function containerAtPlace(scope: Scope, terms: SearchTerm[]): Promise<Test | undefined> {
  if (terms.length < 2) return undefined;
  const container = await scope.db
    .selectFrom('containers')
    .select(['id', 'search_key'])
    .where('company_id', '=', scope.company.id)
    .where('search_key', 'in', terms.flat())
    .orderBy('search_key', 'desc')
    .executeTakeFirst();
  if (!container) return undefined;
  const others = terms.filter((term) => !term.includes(container.search_key));
  return sql`(${byContainer(scope).gather(selectKeys([container.id]))} and exists (
    select 1 from sites where sites.id = orders.site_id and ${hasTerms('sites.search_text', others)}))`;
}
