import { chmodSync, existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The permissions of a file's group and of everyone else. */
export const OTHERS = 0o077;

/** A folder is closed after its contents, so one that is closed already needs no second look. */
export function makePrivate(path: string): void {
  const stats = existsSync(path) ? statSync(path) : undefined;
  if (!stats || (stats.mode & OTHERS) === 0) return;
  if (stats.isDirectory()) {
    for (const name of readdirSync(path)) makePrivate(join(path, name));
  }
  shutOutOthers(path);
}

export function shutOutOthers(path: string): void {
  try {
    chmodSync(path, statSync(path).mode & ~OTHERS);
  } catch (error) {
    // A volume may belong to another user, or have no permissions to change.
    const { code = '' } = error as NodeJS.ErrnoException;
    if (!['EPERM', 'EROFS', 'ENOTSUP'].includes(code)) throw error;
  }
}
