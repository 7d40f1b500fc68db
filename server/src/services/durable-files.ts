import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Once this resolves the whole file survives a power cut. Until then it does not exist. */
export async function writeDurably(file: string, bytes: Buffer): Promise<void> {
  const folder = dirname(file);
  const newFolder = await mkdir(folder, { recursive: true });
  if (newFolder) await flush(dirname(newFolder));
  const unfinished = `${file}.${randomUUID()}.part`;
  try {
    await writeFile(unfinished, bytes, { flush: true });
    await rename(unfinished, file);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw error;
  }
  await flush(folder);
}

export async function flush(path: string): Promise<void> {
  // Windows cannot flush a folder, and its file system journals a rename by itself.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
