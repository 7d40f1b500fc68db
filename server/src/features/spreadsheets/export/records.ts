import {
  companyDay,
  containerStateLabels,
  importFieldLabels as headings,
  type ContainerState,
} from '@dispatch/domain';
import type { Flag } from '../../../db/tables/columns';
import type { Scope } from '../../../services/scope';
import { readInOrder, yesOrNo, type Listing } from './listing';

// Both listings are in the form that the import reads back unchanged.

interface CustomerSite {
  id: string;
  name: string;
  phone: string | null;
  email: string | null;
  archived: Flag;
  address: string | null;
  access_notes: string | null;
}

/** A row for each site, and one for a customer who has none. */
export async function customerListing({ db, company }: Scope): Promise<Listing<CustomerSite>> {
  const customers = db.selectFrom('customers').where('customers.company_id', '=', company.id);
  const sorted = await customers.select('id').orderBy('search_key').orderBy('id').execute();
  return {
    title: 'Customers',
    columns: [
      { heading: headings.customer, width: 32, value: ({ name }) => name },
      { heading: headings.phone, width: 20, value: ({ phone }) => phone },
      { heading: headings.email, width: 30, value: ({ email }) => email },
      { heading: headings.address, width: 44, value: ({ address }) => address },
      { heading: headings.access_notes, width: 44, value: ({ access_notes }) => access_notes },
      { heading: headings.archived, width: 10, value: ({ archived }) => yesOrNo(archived) },
    ],
    batches: readInOrder(sorted, (ids) =>
      db
        .selectFrom('customers')
        .leftJoin('sites', 'sites.customer_id', 'customers.id')
        .select(['customers.id', 'name', 'phone', 'email', 'archived', 'address', 'access_notes'])
        .where('customers.id', 'in', ids)
        .orderBy('address')
        .execute(),
    ),
  };
}

interface PlacedContainer {
  id: string;
  number: string;
  state: ContainerState;
  on_site_since: string | null;
  type_name: string;
  customer_name: string | null;
  address: string | null;
}

export async function containerListing({ db, company }: Scope): Promise<Listing<PlacedContainer>> {
  const containers = await db
    .selectFrom('containers')
    .select('id')
    .where('company_id', '=', company.id)
    .orderBy('sort_key')
    .orderBy('number')
    .execute();
  return {
    title: 'Containers',
    columns: [
      { heading: headings.number, width: 14, value: ({ number }) => number },
      { heading: headings.type, width: 20, value: ({ type_name }) => type_name },
      { heading: headings.state, width: 14, value: ({ state }) => containerStateLabels[state] },
      { heading: headings.customer, width: 32, value: ({ customer_name }) => customer_name },
      { heading: headings.address, width: 44, value: ({ address }) => address },
      {
        heading: headings.on_site_since,
        width: 14,
        type: 'day',
        value: ({ on_site_since: since }) =>
          since && companyDay(Date.parse(since), company.time_zone),
      },
    ],
    batches: readInOrder(containers, (ids) =>
      db
        .selectFrom('containers')
        .innerJoin('container_types', 'container_types.id', 'containers.type_id')
        .leftJoin('sites', 'sites.id', 'containers.current_site_id')
        .leftJoin('customers', 'customers.id', 'sites.customer_id')
        .select(['containers.id', 'number', 'state', 'on_site_since', 'address'])
        .select(['container_types.name as type_name', 'customers.name as customer_name'])
        .where('containers.id', 'in', ids)
        .execute(),
    ),
  };
}
