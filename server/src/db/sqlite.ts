import { SECOND } from '@dispatch/domain';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';
import { migrate } from './migrate';
import { sqliteTypes } from './migrations/column-types';
import type { Db, Tables } from './schema';

const CACHED_STATEMENTS = 500;

/** Less than a backup waits for a lock. */
const EXCLUSIVE_FOR = 2 * SECOND;

export function isSqliteDiskFault(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && /^SQLITE_(FULL|IOERR)/.test(error.code);
}

export async function openSqlite(file: string): Promise<Db> {
  const db = new Kysely<Tables>({
    dialect: new AtomicMigrationDialect({ database: new SqliteFile(file) }),
  });
  await migrate(db, sqliteTypes);
  return db;
}

class SqliteFile implements SqliteDatabase {
  readonly #file: string;
  /** Kysely prepares every query anew, which costs more than running most of them. */
  readonly #statements = new Map<string, Sqlite.Statement>();
  #sqlite: Sqlite.Database;

  constructor(file: string) {
    this.#file = file;
    this.#sqlite = this.#connect();
  }

  get inTransaction(): boolean {
    return this.#sqlite.inTransaction;
  }

  prepare(query: string): Sqlite.Statement {
    if (!this.#sqlite.open) this.#sqlite = this.#connect();
    if (this.#statements.size >= CACHED_STATEMENTS) this.#statements.clear();
    const statement = this.#statements.get(query) ?? this.#sqlite.prepare(query);
    this.#statements.set(query, statement);
    return statement;
  }

  close(): void {
    this.#statements.clear();
    this.#sqlite.close();
  }

  /**
   * Even to read, SQLite makes a file to share with other processes, and a full disk has no room
   * for it. An exclusive connection needs none, but shuts out backups, so it is kept only briefly.
   */
  #connect(): Sqlite.Database {
    try {
      return connect(this.#file, 'NORMAL');
    } catch (error) {
      if (!isSqliteDiskFault(error)) throw error;
      const exclusive = connect(this.#file, 'EXCLUSIVE');
      const release = setInterval(() => {
        if (this.inTransaction) return;
        clearInterval(release);
        this.close();
      }, EXCLUSIVE_FOR).unref();
      return exclusive;
    }
  }
}

function connect(file: string, locking: 'NORMAL' | 'EXCLUSIVE'): Sqlite.Database {
  const sqlite = new Sqlite(file);
  try {
    sqlite.pragma(`locking_mode = ${locking}`);
    sqlite.pragma('journal_mode = WAL');
    // In WAL mode anything less than FULL can lose an acknowledged write to a power cut.
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    // In kB. The system caches the file anyway, so more would only hold it twice.
    sqlite.pragma('cache_size = -8000');
    return sqlite;
  } catch (error) {
    sqlite.close();
    throw error;
  }
}

/** SQLite can roll back a schema change, so a crash never leaves half a migration behind. */
class AtomicMigrationDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new (class extends SqliteAdapter {
      override get supportsTransactionalDdl(): boolean {
        return true;
      }
    })();
  }
}
