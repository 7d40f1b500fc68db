import {
  isEmpty,
  isoTime,
  messages,
  numberKey,
  type ContainerChanges,
  type ContainerDetail,
  type FieldErrors,
  type NewContainer,
} from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Row } from '../../db/schema';
import { addOnce, findRecord, requireRecord, updateRecord } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';
import { indexRecord, unindexRecord } from '../../services/search-index';
import { readContainer } from './container-views';
import { recordMove } from './moves';

type ContainerFields = Pick<Row<'containers'>, 'number' | 'type_id' | 'state' | 'current_site_id'>;

export function findByNumber(
  { db, company }: Scope,
  number: string,
): Promise<Row<'containers'> | undefined> {
  return db
    .selectFrom('containers')
    .selectAll()
    .where('company_id', '=', company.id)
    .where('number', '=', number)
    .executeTakeFirst();
}

/** Adding a container is not a move, so work that was done earlier and syncs later still counts. */
export async function insertContainer(
  write: Write,
  fields: ContainerFields,
  id: string = randomUUID(),
): Promise<Row<'containers'>> {
  const container = {
    ...fields,
    id,
    company_id: write.company.id,
    search_key: numberKey(fields.number),
    moved_at: null,
    updated_at: isoTime(write.now),
  };
  await write.db.insertInto('containers').values(container).execute();
  await indexRecord(write, 'containers', container.id, container.search_key);
  return container;
}

export async function addContainer(write: Write, wanted: NewContainer): Promise<ContainerDetail> {
  const fields = settle({ ...wanted, state: 'in_yard', current_site_id: null }, wanted);
  const id = await addOnce(write, 'containers', wanted.id, async (id) => {
    await check(write, fields, id);
    await insertContainer(write, fields, id);
  });
  return readContainer(write, id);
}

export async function updateContainer(
  write: Write,
  id: string,
  wanted: ContainerChanges,
): Promise<ContainerDetail> {
  const before = await requireRecord(write, 'containers', id);
  const fields = settle(before, wanted);
  await check(write, fields, id);

  const { number, type_id, state, current_site_id: site_id } = fields;
  const at = isoTime(write.now);
  const search_key = numberKey(number);
  await updateRecord(write, 'containers', before, { number, search_key, type_id, updated_at: at });
  if (search_key !== before.search_key) await indexRecord(write, 'containers', id, search_key);
  if (state !== before.state || site_id !== before.current_site_id) {
    await recordMove(write, before, { state, site_id, at, report_id: null });
  }
  return readContainer(write, id);
}

export async function deleteContainer(write: Write, id: string): Promise<void> {
  const { has_history } = await readContainer(write, id);
  if (has_history) throw new Refusal('invalid', 'A container with history can only be retired');
  await unindexRecord(write, id);
  await write.db.deleteFrom('containers').where('id', '=', id).execute();
}

/** Naming a site puts a container at that customer, and one that is anywhere else has no site. */
function settle(before: ContainerFields, wanted: ContainerChanges): ContainerFields {
  const { number, type_id, current_site_id } = { ...before, ...wanted };
  const state = wanted.state ?? (wanted.current_site_id ? 'at_customer' : before.state);
  const site = state === 'at_customer' ? (current_site_id ?? null) : null;
  return { number, type_id, state, current_site_id: site };
}

async function check(write: Write, fields: ContainerFields, ownId: string): Promise<void> {
  const { number, type_id, state, current_site_id } = fields;
  const errors: FieldErrors = {};
  const holder = await findByNumber(write, number);
  if (holder && holder.id !== ownId) errors.number = messages.numberInUse;
  if (!(await findRecord(write, 'container_types', type_id))) {
    errors.type_id = 'Choose a container type from the list';
  }
  const site = current_site_id && (await findRecord(write, 'sites', current_site_id));
  if (state === 'at_customer' && !site) errors.current_site_id = 'Choose the site where it stands';
  if (!isEmpty(errors)) throw invalid(errors);
}
