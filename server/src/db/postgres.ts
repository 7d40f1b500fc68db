import { SECOND } from '@dispatch/domain';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { Socket } from 'node:net';
import pg from 'pg';
import { migrate } from './migrate';
import { postgresTypes } from './migrations/column-types';
import type { Db, Tables } from './schema';

const CONNECT_TIMEOUT = 10 * SECOND;

/** With these PostgreSQL frees the locks of a connection that has gone silent. */
const TIMEOUTS = {
  lock_timeout: 10 * SECOND,
  idle_in_transaction_session_timeout: 15 * SECOND,
  statement_timeout: 20 * SECOND,
};

/** Our side's limit. Any answer, if only a timeout, comes sooner over a connection that works. */
const LONGEST_SILENCE = 25 * SECOND;

/** A migration takes as long as it takes, and other processes wait for it. */
const MIGRATION_TIMEOUTS = { idle_in_transaction_session_timeout: 60 * SECOND };

/** Lost connections, the timeouts above, and a database that is stopping, starting or too busy. */
const UNRESPONSIVE_CODES =
  /^(08...|25P03|53300|55P03|57014|57P0.|ECONN(REFUSED|RESET)|E(HOST|NET)UNREACH|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN)$/;

/** The driver gives its own errors no code. */
const UNRESPONSIVE_MESSAGES =
  /^Connection terminated|^timeout (exceeded|expired)|not queryable|connection has been discarded/;

export function isPostgresUnresponsive({ code = '', message }: NodeJS.ErrnoException): boolean {
  return UNRESPONSIVE_CODES.test(code) || UNRESPONSIVE_MESSAGES.test(message);
}

export async function openPostgres(connectionString: string): Promise<Db> {
  const migrating = connect({ connectionString }, MIGRATION_TIMEOUTS);
  try {
    const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(
      migrating,
    );
    await migrate(migrating, postgresTypes, rows[0]?.name);
  } finally {
    await migrating.destroy();
  }
  return connect({ connectionString, stream: impatientSocket }, TIMEOUTS);
}

function connect(config: pg.PoolConfig, timeouts: Record<string, number>): Db {
  const settings = Object.entries(timeouts).map(([name, ms]) => `set ${name} = ${ms}`);
  const pool = new pg.Pool({
    ...config,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool does wait for it
    async onConnect(client) {
      // A lost connection fails its query and is replaced. Without listeners it would end the process.
      client.on('error', () => undefined);
      // Set by a query, since PgBouncer refuses them as parameters of the connection.
      await client.query(settings.join(';'));
    },
  });
  pool.on('error', () => undefined);
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** The driver's own query timeout would hand a silent connection back to the pool. */
function impatientSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(LONGEST_SILENCE, () => socket.destroy());
}
