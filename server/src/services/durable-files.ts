import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Once this resolves the whole file survives a power cut. Until then it does not exist. */
export async function writeDurably(file: string, bytes: Buffer): Promise<void> {
  const unfinished = `${file}.${randomUUID()}.part`;
  await makeFolder(dirname(file));
  try {
    await writeFile(unfinished, bytes, { flush: true });
    await moveDurably(unfinished, file);
  } catch (error) {
    await rm(unfinished, { force: true });
    throw error;
  }
}

/** For a file whose bytes have been flushed. */
export async function moveDurably(from: string, to: string): Promise<void> {
  await makeFolder(dirname(to));
  await rename(from, to);
  await flush(dirname(to));
}

async function makeFolder(folder: string): Promise<void> {
  const created = await mkdir(folder, { recursive: true });
  if (created) await flush(dirname(created));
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
