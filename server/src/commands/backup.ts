import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { readFile, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { flush, writeDurably } from '../services/durable-files';
import type { Settings } from '../settings';
import { dataPaths, makeDataFolder } from './install';

/** Safe while the server runs. */
export async function backUp(settings: Settings, folder: string): Promise<void> {
  const photos = await copyInstall(sqliteFolder(settings), folder);
  console.log(`Backed up the database and ${photos} photos to ${folder}`);
}

export async function restore(settings: Settings, folder: string): Promise<void> {
  const photos = await copyInstall(folder, sqliteFolder(settings));
  console.log(`Restored the database and ${photos} photos to ${settings.DATA_DIR}`);
}

function sqliteFolder({ DATABASE_URL, DATA_DIR }: Settings): string {
  if (!DATABASE_URL) return DATA_DIR;
  const { photos } = dataPaths(DATA_DIR);
  throw new Error(`This install uses PostgreSQL. Use pg_dump or pg_restore, and copy ${photos}.`);
}

/**
 * Takes a snapshot of the database, then the photos that it names, which never change once named.
 * The database gets its real name last, so a copy that was cut short is never taken for a whole one.
 */
async function copyInstall(fromFolder: string, toFolder: string): Promise<number> {
  const [from, to] = [dataPaths(fromFolder), dataPaths(toFolder)];
  if (!existsSync(from.database)) throw new Error(`There is no database in ${fromFolder}`);
  if (existsSync(to.database) || existsSync(`${to.database}-wal`)) {
    throw new Error(
      `${toFolder} already holds a database. Use a new folder, or move that one away.`,
    );
  }
  await makeDataFolder(toFolder);
  const snapshot = `${to.database}.part`;
  await rm(snapshot, { force: true });
  withSqlite(from.database, (sqlite) => sqlite.prepare('vacuum into ?').run(snapshot));
  const photos = withSqlite(snapshot, (sqlite) =>
    sqlite
      .prepare<[], string>('select storage_path from photos where storage_path is not null')
      .pluck()
      .all(),
  );

  const missing: string[] = [];
  for (const photo of photos) {
    const file = join(from.photos, photo);
    if (existsSync(file)) await writeDurably(join(to.photos, photo), await readFile(file));
    else missing.push(file);
  }
  await flush(snapshot);
  await rename(snapshot, to.database);
  await flush(dirname(to.database));
  if (missing.length > 0) {
    throw new Error(`All was copied but these photos, which are missing:\n${missing.join('\n')}`);
  }
  return photos.length;
}

function withSqlite<Result>(file: string, work: (sqlite: Sqlite.Database) => Result): Result {
  const sqlite = new Sqlite(file, { readonly: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}
