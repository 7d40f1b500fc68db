import { isEmpty, type FieldErrors } from '@dispatch/domain';
import type { Scope, Write } from '../../../services/scope';
import { insertCustomers, updateCustomer } from '../../customers/customers';
import { insertSites, updateSite } from '../../customers/sites';
import { addTo, inBatches } from '../batches';
import type { TableRow } from '../reading/rows';
import { readCustomerRow, type CustomerRow } from './customer-rows';
import { knownCustomers, type KnownCustomer, type KnownSite } from './known-customers';
import { count, emptyPlan, neighbouringIds, notesOf, type Outcome, type ReadyPlan } from './plan';
import { addressKey, nameKey, phoneKey } from './same-text';

const DETAILS = ['phone', 'email', 'archived', 'access_notes'] as const;
type Detail = (typeof DETAILS)[number];
type Details = Partial<Pick<CustomerRow, Detail>>;

/** A sum under the list, or a line drawn across it. */
const NO_NAME = /^((grand |sub-?)?totals?|sum|summe|gesamt):?$|^[^\p{L}\p{N}]+$/iu;

/** A row is a customer, known by name, and one of their sites, known by address. */
export async function planCustomers(scope: Scope, rows: TableRow[]): Promise<ReadyPlan> {
  const planning = new CustomerPlanning(await knownCustomers(scope, rows));
  for await (const batch of inBatches(rows)) {
    for (const row of batch) {
      const { entry, errors } = readCustomerRow(row);
      planning.plan.errors.push(...notesOf(row.row, entry ? planning.add(entry) : errors));
    }
  }
  return { ...planning.plan, store: (write) => planning.store(write) };
}

/** Works the rows into the customers in memory, so that each row sees what those above it did. */
class CustomerPlanning {
  readonly plan = emptyPlan();
  readonly #newId = neighbouringIds();
  readonly #customers = new Set<KnownCustomer>();
  readonly #sites = new Map<KnownSite, KnownCustomer>();
  /** The row that first gave each detail of each record. */
  readonly #givenIn = new Map<object, Partial<Record<Detail, number>>>();

  constructor(private readonly byName: Map<string, KnownCustomer[]>) {}

  /** A row with errors changes nothing. */
  add(entry: CustomerRow): FieldErrors {
    const namesakes = this.byName.get(nameKey(entry.customer)) ?? [];
    const known = chooseCustomer(namesakes, entry);
    if (!known && namesakes.length > 0) {
      return {
        customer: `${namesakes.length} customers have this name. Rename one of them first.`,
      };
    }
    if (!known && NO_NAME.test(entry.customer)) {
      return { customer: `“${entry.customer}” does not look like a customer's name` };
    }
    const knownSite = known && chooseSite(known, entry);
    const conflicts = this.#conflicts(entry, known, knownSite);
    if (!isEmpty(conflicts)) return conflicts;

    const customer = known ?? this.#addCustomer(entry.customer);
    const site =
      knownSite ?? (entry.address ? this.#addSite(customer, entry.address, entry) : null);
    const { phone, email, archived, access_notes } = entry;
    const changed = this.#fill(customer, customer, { phone, email, archived }, entry.row);
    const notesChanged = !!site && this.#fill(customer, site, { access_notes }, entry.row);
    this.#customers.add(customer);
    count(this.plan.outcomes, customer.id, changed || notesChanged ? 'updated' : 'unchanged');
    if (site) {
      this.#sites.set(site, customer);
      count(this.plan.siteOutcomes, site.id, notesChanged ? 'updated' : 'unchanged');
    }
    return {};
  }

  async store(write: Write): Promise<void> {
    const { outcomes, siteOutcomes } = this.plan;
    const customers = (outcome: Outcome) =>
      [...this.#customers]
        .filter(({ id }) => outcomes.get(id) === outcome)
        .map(({ sites, ...customer }) => customer);
    const sites = (outcome: Outcome) =>
      [...this.#sites]
        .filter(([{ id }]) => siteOutcomes.get(id) === outcome)
        .map(([site, customer]) => ({ ...site, customer }));

    await insertCustomers(write, customers('created'));
    await insertSites(write, sites('created'));
    for (const { id, ...changes } of customers('updated')) await updateCustomer(write, id, changes);
    for (const { id, access_notes } of sites('updated')) {
      await updateSite(write, id, { access_notes });
    }
  }

  #conflicts(entry: CustomerRow, customer?: KnownCustomer, site?: KnownSite): FieldErrors {
    const errors: FieldErrors = {};
    for (const detail of differingDetails({ ...customer, ...site }, entry)) {
      const record = detail === 'access_notes' ? site : customer;
      const row = record && this.#givenIn.get(record)?.[detail];
      if (!row) continue;
      errors[detail] =
        `Row ${row} says something else for ${entry.customer}. Make the two agree or, if they are two customers, make their names differ.`;
    }
    return errors;
  }

  #addCustomer(name: string): KnownCustomer {
    const blank = { phone: null, email: null, archived: false, sites: new Map() };
    const customer = { ...blank, id: this.#newId(), name };
    addTo(this.byName, nameKey(name), customer);
    count(this.plan.outcomes, customer.id, 'created');
    return customer;
  }

  #addSite(customer: KnownCustomer, address: string, { row }: CustomerRow): KnownSite {
    const site = { id: this.#newId(), customer_id: customer.id, address, access_notes: null };
    addTo(customer.sites, addressKey(address), site);
    count(this.plan.siteOutcomes, site.id, 'created');
    count(this.plan.outcomes, customer.id, 'updated');
    this.#noteChange(customer, row, 'address', `new site ${address}`);
    return site;
  }

  /** Sets the details that are given, and says whether any of them is news. */
  #fill(customer: KnownCustomer, record: Details, details: Details, row: number): boolean {
    const differing = differingDetails(record, details);
    for (const detail of differing) {
      const change = `${shown(record[detail])} → ${shown(details[detail])}`;
      this.#noteChange(customer, row, detail, change);
      Object.assign(record, { [detail]: details[detail] });
    }
    const givenIn = this.#givenIn.get(record) ?? {};
    for (const detail of DETAILS) if (isGiven(details[detail])) givenIn[detail] ??= row;
    this.#givenIn.set(record, givenIn);
    return differing.length > 0;
  }

  #noteChange(customer: KnownCustomer, row: number, field: Detail | 'address', what: string): void {
    if (this.plan.outcomes.get(customer.id) === 'created') return;
    this.plan.changes.push({ row, field, message: `${customer.name}: ${what}` });
  }
}

const isGiven = (value: Details[Detail]): boolean => value !== undefined && value !== null;

function shown(value: Details[Detail]): string {
  if (typeof value === 'boolean') return value ? 'archived' : 'not archived';
  return value ?? 'none';
}

/** A blank cell differs from nothing, and neither does another spelling. */
function differingDetails(record: Details, given: Details): Detail[] {
  return DETAILS.filter((detail) => {
    if (!isGiven(given[detail])) return false;
    const key = detail === 'phone' ? phoneKey : nameKey;
    return key(String(given[detail])) !== key(String(record[detail] ?? ''));
  });
}

function chooseSite(customer: KnownCustomer, entry: CustomerRow): KnownSite | undefined {
  const sites = (entry.address && customer.sites.get(addressKey(entry.address))) || [];
  const { access_notes } = entry;
  return sites.find((site) => differingDetails(site, { access_notes }).length === 0) ?? sites[0];
}

/** Among customers of one name, the one that the row agrees with, or the only one that it fits. */
function chooseCustomer(namesakes: KnownCustomer[], entry: CustomerRow): KnownCustomer | undefined {
  if (namesakes.length <= 1) return namesakes[0];
  const agreeing = namesakes.find((customer) => {
    const site = chooseSite(customer, entry);
    const differing = differingDetails({ ...customer, ...site }, entry);
    return (site || !entry.address) && differing.length === 0;
  });
  const fitting = namesakes.filter((customer) => {
    const differing = differingDetails(customer, entry);
    const shares = (detail: Detail) => isGiven(entry[detail]) && !differing.includes(detail);
    return chooseSite(customer, entry) || shares('phone') || shares('email');
  });
  return agreeing ?? (fitting.length === 1 ? fitting[0] : undefined);
}
