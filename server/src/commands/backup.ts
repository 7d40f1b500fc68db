import Sqlite from 'better-sqlite3';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { flush, moveDurably } from '../services/durable-files';
import { PhotoFiles } from '../services/photo-files';
import type { Settings } from '../settings';
import { dataPaths, makeDataFolder } from './install';
import { copyPhotos, type PhotoCounts } from './photo-copies';
import { makePrivate } from './private-files';

/** More than one, since the latest may be another install's, or lack a photo. */
const BACKUPS_TO_SHARE_WITH = 7;

/** Safe while the server runs. */
export async function backUp(settings: Settings, folder: string): Promise<void> {
  const earlier = backupsBeside(folder);
  // 0.1.0 left its backups open to others, and the keys in them still work.
  for (const path of earlier.flatMap((backup) => Object.values(dataPaths(backup)))) {
    makePrivate(path);
  }
  const latest = earlier.slice(0, BACKUPS_TO_SHARE_WITH);
  const { copied, shared } = await copyInstall(sqliteFolder(settings), folder, latest);
  console.log(`Backed up the database and ${copied + shared} photos (${copied} new) to ${folder}`);
}

export async function restore(settings: Settings, folder: string): Promise<void> {
  const { copied } = await copyInstall(folder, sqliteFolder(settings), []);
  console.log(`Restored the database and ${copied} photos to ${settings.DATA_DIR}`);
}

/** This user's finished ones, the latest first. */
function backupsBeside(folder: string): string[] {
  const parent = dirname(resolve(folder));
  return (existsSync(parent) ? readdirSync(parent) : [])
    .map((name) => join(parent, name))
    .filter((backup) => existsSync(dataPaths(backup).database))
    .map((backup) => ({ backup, ...statSync(dataPaths(backup).database) }))
    .filter(({ uid }) => uid === (process.getuid?.() ?? uid))
    .sort((one, other) => other.mtimeMs - one.mtimeMs)
    .map(({ backup }) => backup);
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
async function copyInstall(
  fromFolder: string,
  toFolder: string,
  earlierBackups: string[],
): Promise<PhotoCounts> {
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

  const earlier = earlierBackups.map((backup) => dataPaths(backup).photos);
  const { missing, ...counts } = await copyPhotos(photos, from.photos, to.photos, earlier);
  await new PhotoFiles(to.photos).mark();
  await flush(snapshot);
  await moveDurably(snapshot, to.database);
  if (missing.length > 0) {
    throw new Error(`All else was copied, but these photos are missing:\n${missing.join('\n')}`);
  }
  return counts;
}

function withSqlite<Result>(file: string, work: (sqlite: Sqlite.Database) => Result): Result {
  const sqlite = new Sqlite(file, { readonly: true });
  try {
    return work(sqlite);
  } finally {
    sqlite.close();
  }
}
