import { limits, searchKey, type Customer, type Site } from '@dispatch/domain';
import { customerKeys } from '../../../db/customer-keys';
import type { Scope } from '../../../services/scope';
import { addTo, inBatches } from '../batches';
import type { TableRow } from '../reading/rows';
import { addressKey, nameKey, plainPunctuation } from './same-text';

export type KnownSite = Pick<Site, 'id' | 'customer_id' | 'address' | 'access_notes'>;

export interface KnownCustomer extends Omit<Customer, 'company_id'> {
  /** By `addressKey`. */
  sites: Map<string, KnownSite[]>;
}

/** The customers that these rows name, by `nameKey`. Several may have one name. */
export async function knownCustomers(
  scope: Scope,
  rows: TableRow[],
): Promise<Map<string, KnownCustomer[]>> {
  const byName = new Map<string, KnownCustomer[]>();
  const seen = new Set<string>();
  const names = new Set(rows.flatMap(({ customer }) => (customer ? spellings(customer) : [])));
  for await (const batch of inBatches([...names])) {
    const found = new Map<string, KnownCustomer>();
    for (const { id, name, phone, email, archived } of await customersNamed(scope, batch)) {
      if (seen.has(id)) continue;
      const customer = { id, name, phone, email, archived: archived === 1, sites: new Map() };
      seen.add(id);
      found.set(id, customer);
      addTo(byName, nameKey(name), customer);
    }
    for (const site of await sitesOf(scope, [...found.keys()])) {
      const customer = found.get(site.customer_id);
      if (customer) addTo(customer.sites, addressKey(site.address), site);
    }
  }
  return byName;
}

function spellings(name: string): string[] {
  const plain = plainPunctuation(name);
  return [name, plain, plain.replaceAll("'", '’')];
}

function customersNamed({ db, company }: Scope, names: string[]) {
  // Only a very long key is stored in another form, which is slow to work out.
  const keys = names.map((name) => {
    const key = searchKey(name);
    return key.length > limits.nameLength ? customerKeys({ name }).search_key : key;
  });
  return (
    db
      .selectFrom('customers')
      .select(['id', 'name', 'phone', 'email', 'archived'])
      .where('company_id', '=', company.id)
      // Naming both values lets the index of names be used.
      .where('archived', 'in', [0, 1])
      .where('search_key', 'in', keys)
      .execute()
  );
}

async function sitesOf({ db }: Scope, customerIds: string[]): Promise<KnownSite[]> {
  if (customerIds.length === 0) return [];
  return db
    .selectFrom('sites')
    .select(['id', 'customer_id', 'address', 'access_notes'])
    .where('customer_id', 'in', customerIds)
    .execute();
}
