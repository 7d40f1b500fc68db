import { linkSync, mkdirSync, statSync, type Stats } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { flush, writeDurably } from '../services/durable-files';

export interface PhotoCounts {
  copied: number;
  /** With an earlier backup. */
  shared: number;
}

const statsOf = (file: string): Stats | undefined => statSync(file, { throwIfNoEntry: false });

/**
 * A photo's name is unique and its file never changes, so one that an earlier backup holds becomes
 * a hard link to it. That takes no space, and stays whole when the earlier backup is deleted.
 */
export async function copyPhotos(
  storagePaths: string[],
  from: string,
  to: string,
  earlierBackups: string[],
): Promise<PhotoCounts & { missing: string[] }> {
  const result = { copied: 0, shared: 0, missing: [] as string[] };
  const months = new Set(storagePaths.map((path) => join(to, dirname(path))));
  for (const month of months) mkdirSync(month, { recursive: true });

  for (const path of new Set(storagePaths)) {
    const [source, target] = [join(from, path), join(to, path)];
    const original = statsOf(source);
    if (!original) result.missing.push(source);
    if (earlierBackups.some((backup) => share(join(backup, path), target, original))) {
      result.shared += 1;
    } else if (original) {
      await writeDurably(target, await readFile(source));
      result.copied += 1;
    }
  }
  for (const month of months) await flush(month);
  return result;
}

/** A photo that the server has lost is still carried on from the last backup. */
function share(earlier: string, target: string, original: Stats | undefined): boolean {
  const copy = statsOf(earlier);
  if (!copy) return false;
  // The data folder itself may stand beside the backups, and a link to its file would be no copy.
  const isOriginal = copy.ino === original?.ino && copy.dev === original.dev;
  if (isOriginal || (original && copy.size !== original.size)) return false;
  try {
    linkSync(earlier, target);
    return true;
  } catch {
    // Not every file system has hard links.
    return false;
  }
}
