import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';
import { migrate } from './migrate';
import { sqliteTypes } from './migrations/column-types';
import type { Db, Tables } from './schema';

const CACHED_STATEMENTS = 500;

export async function openSqlite(file: string): Promise<Db> {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  // In WAL mode anything less than FULL can lose an acknowledged write to a power cut.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // In kB. The system caches the file anyway, so more would only hold it twice.
  sqlite.pragma('cache_size = -8000');
  const db = new Kysely<Tables>({
    dialect: new AtomicMigrationDialect({ database: withStatementCache(sqlite) }),
  });
  await migrate(db, sqliteTypes);
  return db;
}

/** Kysely prepares every query anew, which costs more than running most of them. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    prepare(query) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(query) ?? sqlite.prepare(query);
      statements.set(query, statement);
      return statement;
    },
    get inTransaction() {
      return sqlite.inTransaction;
    },
    close: () => sqlite.close(),
  };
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
