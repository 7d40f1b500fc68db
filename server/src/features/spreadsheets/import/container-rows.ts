import {
  containerStateLabels,
  fieldErrorsOf,
  newContainerSchema,
  numberKey,
  searchKey,
  type ContainerState,
  type ContainerType,
  type FieldErrors,
} from '@dispatch/domain';
import { z } from 'zod';
import type { TableRow } from '../reading/rows';
import type { KnownCustomer } from './known-customers';
import { addressKey, addressOf, nameKey } from './same-text';

/** Beside each state's own label. */
const USUAL_STATES: Record<ContainerState, string[]> = {
  in_yard: ['Yard', 'In the yard', 'Depot', 'Available', 'In stock'],
  at_customer: ['Customer', 'On site', 'On hire', 'Out', 'Delivered'],
  in_transit: ['Transit', 'On truck'],
  maintenance: ['In maintenance', 'Repair', 'In repair', 'Workshop'],
  retired: ['Scrapped', 'Sold'],
};

const statesByKey = new Map(
  (Object.keys(USUAL_STATES) as ContainerState[]).flatMap((state) =>
    [containerStateLabels[state], ...USUAL_STATES[state]].map((word) => [numberKey(word), state]),
  ),
);

const numberSchema = z.object({ number: newContainerSchema.shape.number });

/** What a row says of a container. What it leaves blank is left out. */
export interface ContainerRow {
  row: number;
  number?: string;
  /** Several, where names repeat. */
  typeIds?: string[];
  state?: ContainerState;
  siteIds?: string[];
  on_site_since?: string;
  errors: FieldErrors;
}

export function containerRowReader(
  types: ContainerType[],
  customers: Map<string, KnownCustomer[]>,
): (row: TableRow) => ContainerRow {
  const typeKeys = types.map(({ id, name }) => ({ id, key: typeKey(name) }));
  const typeNames = types.map(({ name }) => name).join(', ');
  const stateNames = Object.values(containerStateLabels).join(', ');

  return (cells) => {
    const row = withPlaceAsState(cells);
    const parsed = numberSchema.safeParse(row);
    const errors = fieldErrorsOf(parsed.error?.issues ?? []);

    const wantedType = row.type && typeKey(row.type);
    const typeIds = row.type
      ? typeKeys.filter(({ key }) => key === wantedType).map(({ id }) => id)
      : undefined;
    if (typeIds?.length === 0) {
      errors.type = `There is no type “${row.type}”. Use one of ${typeNames}, or have it added in Settings.`;
    }

    const state = row.state ? statesByKey.get(numberKey(row.state)) : undefined;
    if (row.state && !state) errors.state = `“${row.state}” is no state. Use one of ${stateNames}.`;

    const siteIds = sitesNamed(row, customers, errors);
    if (siteIds && state && state !== 'at_customer') {
      errors.state = `It can't be both “${row.state}” and at ${row.customer}`;
    }
    const { on_site_since } = row;
    return { row: row.row, ...parsed.data, typeIds, state, siteIds, on_site_since, errors };
  };
}

/** Many lists have one column for the place, which says "Yard" where it has no address. */
function withPlaceAsState(row: TableRow): TableRow {
  if (row.customer || !row.address || !statesByKey.has(numberKey(row.address))) return row;
  return { ...row, state: row.state ?? row.address, address: undefined };
}

/** "SKIP 7,5 M3" is "Skip 7.5 m³". */
function typeKey(name: string): string {
  return searchKey(name)
    .replace(/[\s\p{Pd}]/gu, '')
    .replaceAll(',', '.');
}

/** A customer with one site needs no address. */
function sitesNamed(
  row: TableRow,
  customers: Map<string, KnownCustomer[]>,
  errors: FieldErrors,
): string[] | undefined {
  const address = addressOf(row);
  if (!row.customer) {
    if (address) errors.customer = `Enter the customer whose site “${address}” is`;
    return undefined;
  }
  const namesakes = customers.get(nameKey(row.customer));
  if (!namesakes) {
    errors.customer = `There is no customer “${row.customer}”. Import or add the customers first.`;
    return undefined;
  }
  const sites = namesakes.flatMap(({ sites }) =>
    address ? (sites.get(addressKey(address)) ?? []) : [...sites.values()].flat(),
  );
  if (sites.length > 0) return sites.map(({ id }) => id);
  errors.address = `${row.customer} has no site${address ? ` “${address}”` : ''}. Import or add it first.`;
  return undefined;
}
