import { SqliteIntrospector, type Kysely } from 'kysely';

export function isSqlite({ introspection }: Pick<Kysely<unknown>, 'introspection'>): boolean {
  return introspection instanceof SqliteIntrospector;
}
