import {
  searchKey,
  type ContainerType,
  type ContainerTypeChanges,
  type NewContainerType,
} from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/schema';
import { addOnce, exists, requireRecord, updateRecord } from '../../services/records';
import { invalid, Refusal } from '../../services/refusal';
import type { Scope, Write } from '../../services/scope';

const COMMON_TYPES: NewContainerType[] = [
  { name: 'Skip 5 m³', volume_m3: 5 },
  { name: 'Skip 7 m³', volume_m3: 7 },
  { name: 'Skip 10 m³', volume_m3: 10 },
  { name: 'Roll-off 20 m³', volume_m3: 20 },
  { name: 'Roll-off 36 m³', volume_m3: 36 },
];

/** What a new company starts with, so that its first order can be scheduled. */
export async function addCommonTypes(db: Db, company_id: string): Promise<void> {
  const types = COMMON_TYPES.map((type) => ({ ...type, id: randomUUID(), company_id }));
  await db.insertInto('container_types').values(types).execute();
}

export function listContainerTypes({ db, company }: Scope): Promise<ContainerType[]> {
  return db
    .selectFrom('container_types')
    .selectAll()
    .where('company_id', '=', company.id)
    .orderBy('volume_m3')
    .orderBy('name')
    .execute();
}

export async function addContainerType(
  write: Write,
  wanted: NewContainerType,
): Promise<ContainerType> {
  const { db, company } = write;
  const id = await addOnce(write, 'container_types', wanted.id, async (id) => {
    await requireFreeName(write, wanted.name);
    await db
      .insertInto('container_types')
      .values({ ...wanted, id, company_id: company.id })
      .execute();
  });
  return requireRecord(write, 'container_types', id);
}

export async function updateContainerType(
  write: Write,
  id: string,
  changes: ContainerTypeChanges,
): Promise<ContainerType> {
  const type = await requireRecord(write, 'container_types', id);
  if (changes.name && nameKey(changes.name) !== nameKey(type.name)) {
    await requireFreeName(write, changes.name);
  }
  return updateRecord(write, 'container_types', type, changes);
}

/** "Skip 5 m³" and "skip 5m3" are one name. */
const nameKey = (name: string): string => searchKey(name).replaceAll(' ', '');

async function requireFreeName(write: Write, name: string): Promise<void> {
  const holder = (await listContainerTypes(write)).find(
    (type) => nameKey(type.name) === nameKey(name),
  );
  if (holder) throw invalid({ name: `There is already a type named ${holder.name}` });
}

export async function deleteContainerType(write: Write, id: string): Promise<void> {
  const { db } = write;
  await requireRecord(write, 'container_types', id);
  const inUse =
    (await exists(db.selectFrom('containers').select('id').where('type_id', '=', id))) ||
    (await exists(db.selectFrom('orders').select('id').where('container_type_id', '=', id))) ||
    (await exists(db.selectFrom('reports').select('id').where('container_type_id', '=', id)));
  if (inUse) {
    throw new Refusal('invalid', "Containers or orders use this type, so it can't be deleted");
  }
  await db.deleteFrom('container_types').where('id', '=', id).execute();
}
