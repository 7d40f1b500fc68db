import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const postgresUrl = process.env.TEST_DATABASE_URL;

export interface PostgresSchema {
  url: string;
  drop(): Promise<void>;
}

/** An empty schema in the test database, and a URL that sees nothing else. */
export async function freshSchema(databaseUrl: string): Promise<PostgresSchema> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`create schema ${name}`);
  const options = `options=${encodeURIComponent(`-c search_path=${name}`)}`;
  return {
    url: `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}${options}`,
    drop: () => run(`drop schema ${name} cascade`),
  };
}
