import { containerKeys } from '@dispatch/domain';
import { sql } from 'kysely';
import { requireRecord } from './records';
import type { Write } from './scope';

export async function indexRecord(
  write: Write,
  kind: 'containers',
  id: string,
  _key: string,
): Promise<void> {
  const { search_text, sort_key } = containerKeys((await requireRecord(write, kind, id)).number);
  await sql`update containers set search_text = ${search_text}, sort_key = ${sort_key} where id = ${id}`.execute(
    write.db,
  );
}

export async function unindexRecord(_write: Write, _id: string): Promise<void> {}
