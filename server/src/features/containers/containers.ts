import {
  containerKeys,
  findNumber,
  IN_YARD,
  isEmpty,
  isoTime,
  messages,
  numberKey,
  numbersMatch,
  placeErrors,
  settlePlace,
  type ContainerChanges,
  type ContainerDetail,
  type FieldErrors,
  type NewContainer,
} from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { insertRows } from '../../db/insert-rows';
import { addOnce, findRecord, requireRecord, updateRecord } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import { today, type Scope, type Write } from '../../services/scope';
import { readContainer } from './container-views';
import { firstEntryRows, type EnteredPlace } from './first-entry';
import { noteChangedNumber, recordMove, type ContainerRow } from './moves';

type Identity = Pick<ContainerRow, 'number' | 'type_id'>;

export type EnteredContainer = Identity & EnteredPlace & { id?: string };

/** The containers whose numbers match this one, however they are spelled. */
async function findMatching({ db, company }: Scope, number: string): Promise<ContainerRow[]> {
  const alike = await db
    .selectFrom('containers')
    .selectAll()
    .where('company_id', '=', company.id)
    .where('search_key', '=', numberKey(number))
    .execute();
  return alike.filter((container) => numbersMatch(container.number, number));
}

/** The container that a typed number means. */
export async function findByNumber(scope: Scope, typed: string): Promise<ContainerRow | undefined> {
  const matching = await findMatching(scope, typed);
  const meant = findNumber(
    typed,
    matching.map(({ number }) => number),
  );
  return matching.find(({ number }) => number === meant);
}

function newRow({ company, now }: Write, { number, type_id }: Identity, id: string): ContainerRow {
  return {
    ...IN_YARD,
    id,
    company_id: company.id,
    number,
    ...containerKeys(number),
    type_id,
    moved_at: null,
    on_site_since: null,
    added_by_report: 0,
    updated_at: isoTime(now),
  };
}

/** Adds containers that have been checked, each with its first entry. */
export async function insertContainers(write: Write, entered: EnteredContainer[]): Promise<void> {
  const containers = entered.map((each) => ({ ...each, id: each.id ?? randomUUID() }));
  const entries = await firstEntryRows(write, containers);
  const since = new Map(entries.map((each) => [each.container_id, each.since ?? each.entered_at]));
  const rows = containers.map(({ id, state, current_site_id, ...identity }) => ({
    ...newRow(write, identity, id),
    state,
    current_site_id,
    on_site_since: (current_site_id && since.get(id)) ?? null,
  }));
  await insertRows(write.db, 'containers', rows);
  await insertRows(write.db, 'first_entries', entries);
}

/** A number that a report brings has no first entry: its history begins with that report's move. */
export async function insertReportedContainer(
  write: Write,
  identity: Identity,
): Promise<ContainerRow> {
  const container = { ...newRow(write, identity, randomUUID()), added_by_report: 1 as const };
  await write.db.insertInto('containers').values(container).execute();
  return container;
}

export async function addContainer(write: Write, wanted: NewContainer): Promise<ContainerDetail> {
  const container = { ...wanted, ...settlePlace(IN_YARD, wanted) };
  const id = await addOnce(write, 'containers', wanted.id, async (id) => {
    await check(write, container);
    await insertContainers(write, [{ ...container, id }]);
  });
  return readContainer(write, id);
}

export async function updateContainer(
  write: Write,
  id: string,
  wanted: ContainerChanges,
): Promise<ContainerDetail> {
  const before = await requireRecord(write, 'containers', id);
  const { number, type_id } = { ...before, ...wanted };
  const place = settlePlace(before, wanted);
  await check(write, { number, type_id, ...place }, before);

  const edited = await updateRecord(write, 'containers', before, {
    number,
    ...containerKeys(number),
    type_id,
    added_by_report: 0,
    updated_at: isoTime(write.now),
  });
  if (number !== before.number) await noteChangedNumber(write, edited);
  await moveByHand(write, edited, place);
  return readContainer(write, id);
}

/** A change of place by staff is a move at the time that it is made. */
export async function moveByHand(
  write: Write,
  container: ContainerRow,
  { state, current_site_id: site_id }: EnteredPlace,
): Promise<void> {
  if (state === container.state && site_id === container.current_site_id) return;
  await recordMove(write, container, { state, site_id, at: isoTime(write.now), report: null });
}

export async function deleteContainer(write: Write, id: string): Promise<void> {
  const { db } = write;
  const { moved_at } = await requireRecord(write, 'containers', id);
  if (moved_at) throw new Refusal('invalid', 'A container with history can only be retired');
  await db
    .updateTable('orders')
    .set({ expected_container_id: null })
    .where('expected_container_id', '=', id)
    .execute();
  for (const table of ['photos', 'reported_numbers'] as const) {
    await db
      .updateTable(table)
      .set({ container_id: null })
      .where('container_id', '=', id)
      .execute();
  }
  await db.deleteFrom('first_entries').where('container_id', '=', id).execute();
  await db.deleteFrom('containers').where('id', '=', id).execute();
}

export async function enteredPlaceErrors(scope: Scope, place: EnteredPlace): Promise<FieldErrors> {
  const site = place.current_site_id && (await findRecord(scope, 'sites', place.current_site_id));
  return placeErrors({ ...place, current_site_id: site ? site.id : null }, today(scope));
}

/** Two stored numbers may match from before the rule, so only a number that is new is checked. */
async function check(write: Write, wanted: EnteredContainer, before?: ContainerRow): Promise<void> {
  const errors: FieldErrors = {};
  if (wanted.number !== before?.number) {
    const holders = await findMatching(write, wanted.number);
    if (holders.some(({ id }) => id !== before?.id)) errors.number = messages.numberInUse;
  }
  if (!(await findRecord(write, 'container_types', wanted.type_id))) {
    errors.type_id = 'Choose a container type from the list';
  }
  Object.assign(errors, await enteredPlaceErrors(write, wanted));
  if (!isEmpty(errors)) throw invalid(errors);
}
