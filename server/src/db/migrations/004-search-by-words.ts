import { containerKeys } from '@dispatch/domain';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import { customerKeys, siteKeys } from '../customer-keys';
import { isSqlite } from '../is-sqlite';
import type { MigrationSteps } from './steps';

export const searchByWords: MigrationSteps = ({ text }) => [
  `drop table search_terms`,
  `alter table customers add column search_text ${text} not null default ''`,
  `alter table sites add column search_text ${text} not null default ''`,
  `alter table containers add column search_text ${text} not null default ''`,
  `alter table containers add column sort_key ${text} not null default ''`,
  fillKeys,
  addPieceIndexes,
  // A search that no index of pieces narrows reads these from end to end, and nothing of the tables.
  `create index customers_by_text on customers (company_id, search_text, id)`,
  `create index sites_by_text on sites (company_id, search_text, id, customer_id)`,
  `create index containers_by_text on containers (company_id, search_text, id)`,
  `create index customers_by_email on customers (company_id, email) where email is not null`,
  `create index containers_in_list on containers (company_id, sort_key, number)`,
  `drop index containers_by_state`,
  `create index containers_by_state on containers (company_id, state, sort_key, number)`,
  `create index containers_at_site on containers (current_site_id, company_id)`,
  `drop index orders_by_site`,
  `create index orders_by_site on orders (site_id, company_id, list_key)`,
  `drop index orders_by_driver`,
  `create index orders_by_driver on orders (company_id, driver_id, list_key, type)`,
];

/** A copy of the search texts that SQLite indexes by every three characters. */
async function addPieceIndexes(db: Kysely<unknown>): Promise<void> {
  if (!isSqlite(db)) return;
  const keysOf = { customers: ['company_id', 'id'], sites: ['company_id', 'id', 'customer_id'] };
  for (const [table, keys] of Object.entries(keysOf)) {
    const index = `${table}_by_pieces`;
    const columns = [...keys, 'search_text'];
    const add = `insert into ${index} values (${columns.map((name) => `new.${name}`).join()});`;
    const remove = `delete from ${index} where id = old.id
      and search_text match '"' || replace(old.search_text, '"', '""') || '"';`;
    const statements = [
      `create virtual table ${index} using fts5(${keys.map((name) => `${name} unindexed`).join()},
        search_text, tokenize = 'trigram case_sensitive 1', columnsize = 0)`,
      `insert into ${index} select ${columns.join()} from ${table}`,
      `create trigger ${index}_insert after insert on ${table} begin ${add} end`,
      `create trigger ${index}_delete after delete on ${table} begin ${remove} end`,
      `create trigger ${index}_update after update on ${table}
        when ${columns.map((name) => `old.${name} <> new.${name}`).join(' or ')}
        begin ${remove} ${add} end`,
    ];
    for (const statement of statements) await sql.raw(statement).execute(db);
  }
}

interface Caller {
  name: string;
  phone: string | null;
}

async function fillKeys(db: Kysely<unknown>): Promise<void> {
  async function fill<Row>(
    table: string,
    select: RawBuilder<Row & { id: string }>,
    keysOf: (row: Row) => object,
  ): Promise<void> {
    for (const row of (await select.execute(db)).rows) {
      const values = Object.entries(keysOf(row)).map(
        ([column, value]) => sql`${sql.ref(column)} = ${value}`,
      );
      await sql`update ${sql.table(table)} set ${sql.join(values)} where id = ${row.id}`.execute(
        db,
      );
    }
  }

  await fill<Caller>('customers', sql`select id, name, phone from customers`, customerKeys);
  await fill<Caller & { address: string }>(
    'sites',
    sql`select sites.id, address, name, phone from sites join customers on customers.id = customer_id`,
    (site) => siteKeys(site, site.address),
  );
  await fill<{ number: string }>('containers', sql`select id, number from containers`, (row) =>
    containerKeys(row.number),
  );
}
