import {
  companyDay,
  containerStateLabels,
  findNumber,
  IN_YARD,
  isEmpty,
  isoTime,
  messages,
  numberKey,
  numbersMatch,
  placeErrors,
  settlePlace,
  type ContainerType,
  type FieldErrors,
} from '@dispatch/domain';
import { updateRecord } from '../../../services/records';
import { today, type Scope } from '../../../services/scope';
import { listContainerTypes } from '../../containers/container-types';
import { insertContainers, type EnteredContainer } from '../../containers/containers';
import { replaceFirstEntry } from '../../containers/first-entry';
import { addTo, inBatches } from '../batches';
import type { TableRow } from '../reading/rows';
import { containerRowReader, type ContainerRow } from './container-rows';
import { knownContainers, type KnownContainer } from './known-containers';
import { knownCustomers } from './known-customers';
import { emptyPlan, neighbouringIds, notesOf, type ReadyPlan } from './plan';

/** A row is a container, known by number. It sets the first entry, and never undoes a move. */
export async function planContainers(scope: Scope, rows: TableRow[]): Promise<ReadyPlan> {
  const types = await listContainerTypes(scope);
  const read = containerRowReader(types, await knownCustomers(scope, rows));
  const known = await knownContainers(scope, rows);
  const identify = identifier(known);
  const plan = emptyPlan();
  const added: EnteredContainer[] = [];
  const replaced: [KnownContainer, EnteredContainer][] = [];
  const newId = neighbouringIds();
  const day = today(scope);

  for await (const batch of inBatches(rows)) {
    for (const row of batch) {
      const given = read(row);
      const { container, ...numberError } = identify(given);
      const entry = entryOf(scope, given, container);
      const errors = { ...numberError, ...given.errors };
      if (isEmpty(errors)) Object.assign(errors, entryErrors(given, entry, day));

      if (!isEmpty(errors)) plan.errors.push(...notesOf(row.row, errors));
      else if (!container) {
        const id = newId();
        added.push({ ...entry, id });
        plan.outcomes.set(id, 'created');
      } else {
        const notes = notesOf(row.row, differences(scope, types, container, entry, row));
        const isApplied = notes.length > 0 && container.moved_at === null;
        plan[isApplied ? 'changes' : 'differences'].push(...notes);
        plan.outcomes.set(container.id, isApplied ? 'updated' : 'unchanged');
        if (isApplied) replaced.push([container, entry]);
      }
    }
  }
  return {
    ...plan,
    async store(write) {
      await insertContainers(write, added);
      for (const [container, entry] of replaced) {
        const { type_id } = entry;
        await updateRecord(write, 'containers', container, {
          type_id,
          updated_at: isoTime(write.now),
        });
        await replaceFirstEntry(write, container, entry);
      }
    },
  };
}

/** Finds each row's container, if it exists, and lets no two rows mean the same one. */
function identifier(
  known: Map<string, KnownContainer[]>,
): (given: ContainerRow) => { container?: KnownContainer; number?: string } {
  const earlier = new Map<string, { row: number; number: string; id?: string }[]>();
  return ({ row, number }) => {
    if (!number) return {};
    const key = numberKey(number);
    const alike = (known.get(key) ?? []).filter((other) => numbersMatch(other.number, number));
    const stored = findNumber(
      number,
      alike.map((other) => other.number),
    );
    const container = alike.find((other) => other.number === stored);
    if (!container && alike.length > 0) return { number: messages.numberInUse };

    const id = container?.id;
    const twin = earlier
      .get(key)
      ?.find((other) => other.id === id && numbersMatch(other.number, number));
    if (twin) return { number: `${messages.numberInUse} in row ${twin.row} (${twin.number})` };
    addTo(earlier, key, { row, number, id });
    return { container };
  };
}

/** The present one if the row can mean it, or else the only one that it can mean. */
function choose(ids: string[] | undefined, present?: string | null): string | undefined {
  if (present && (!ids || ids.includes(present))) return present;
  return ids?.length === 1 ? ids[0] : undefined;
}

/** The container as the row would have it. A blank cell leaves what is there. */
function entryOf(scope: Scope, given: ContainerRow, container?: KnownContainer): EnteredContainer {
  const before = container ?? IN_YARD;
  const state = given.state ?? (given.siteIds && 'at_customer');
  const current_site_id = given.siteIds && (choose(given.siteIds, before.current_site_id) ?? null);
  const place = settlePlace(before, { state, current_site_id });
  const site = place.current_site_id;
  const stays = site !== null && site === container?.current_site_id;
  const keepsDay =
    stays &&
    (!given.on_site_since || given.on_site_since === dayOf(scope, container.on_site_since));
  return {
    number: container?.number ?? given.number ?? '',
    type_id: choose(given.typeIds, container?.type_id) ?? '',
    ...place,
    on_site_since: keepsDay
      ? dayOf(scope, container.entered_since)
      : ((site && given.on_site_since) ?? null),
  };
}

function entryErrors(given: ContainerRow, entry: EnteredContainer, day: string): FieldErrors {
  const { current_site_id: address, ...errors } = placeErrors(entry, day);
  if (address) {
    errors.address = given.siteIds
      ? 'The customer has several such sites. Enter the address of the one where it stands.'
      : 'Enter the customer and the address where it stands';
  }
  if (!entry.type_id) {
    errors.type = given.typeIds ? 'Two types have this name. Rename one first.' : 'Enter the type';
  }
  return errors;
}

/** Where the row says something else than the records, by field. */
function differences(
  scope: Scope,
  types: ContainerType[],
  container: KnownContainer,
  entry: EnteredContainer,
  row: TableRow,
): FieldErrors {
  const found: FieldErrors = {};
  const note = (field: string, ours?: string | null, theirs?: string | null): void => {
    found[field] = `${container.number} has ${ours} here, and ${theirs} in the file`;
  };
  const typeName = (typeId: string) => types.find(({ id }) => id === typeId)?.name;
  const place = container.address ?? containerStateLabels[container.state];
  const since = dayOf(scope, container.on_site_since);

  if (entry.type_id !== container.type_id) {
    note('type', typeName(container.type_id), typeName(entry.type_id));
  }
  if (entry.current_site_id && entry.current_site_id !== container.current_site_id) {
    note('address', `“${place}”`, `“${row.address ?? row.customer}”`);
  } else if (entry.state !== container.state) {
    note('state', `“${place}”`, `“${containerStateLabels[entry.state]}”`);
  } else if (entry.current_site_id && row.on_site_since && row.on_site_since !== since) {
    note('on_site_since', since, row.on_site_since);
  }
  return found;
}

function dayOf({ company }: Scope, time: string | null): string | null {
  return time && companyDay(Date.parse(time), company.time_zone);
}
