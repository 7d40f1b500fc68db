import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmod, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { uniqueJpeg } from './support/photos';
import { runCommand, startAfter } from './support/process';
import { runningYard } from './support/running-yard';
import { scratchFolder } from './support/scratch-install';

async function openFolder(): Promise<string> {
  const folder = await scratchFolder();
  await chmod(folder, 0o755);
  return folder;
}

async function openToOthers(folder: string): Promise<string[]> {
  const names = ['.', ...(await readdir(folder, { recursive: true }))];
  const modes = await Promise.all(names.map(async (name) => (await stat(join(folder, name))).mode));
  return names.filter((_, index) => modes[index]! & 0o077);
}

test('data, backups and restored data are private, in folders that were made beforehand', async () => {
  const [DATA_DIR, backup, restored] = [await openFolder(), await openFolder(), await openFolder()];
  const { driver, job, restart } = await runningYard({ DATA_DIR }, startAfter('umask 0'));
  const photo = await driver.upload(job.id, randomUUID(), await uniqueJpeg());
  await driver.call('GET', photo.body.thumbnail_url);
  expect((await runCommand(['backup', backup], { DATA_DIR })).code).toBe(0);
  expect((await runCommand(['restore', backup], { DATA_DIR: restored })).code).toBe(0);
  for (const folder of [DATA_DIR, backup, restored]) expect(await openToOthers(folder)).toEqual([]);

  // As an earlier version left it.
  execFileSync('chmod', ['-R', 'go+rX', DATA_DIR]);
  await restart();
  expect(await openToOthers(DATA_DIR)).toEqual([]);
});

test('a backup closes those that an earlier version left open beside it', async () => {
  const { driver, job, settings } = await runningYard({ DATA_DIR: await scratchFolder() });
  await driver.upload(job.id, randomUUID(), await uniqueJpeg());
  const backups = await scratchFolder();
  await runCommand(['backup', join(backups, 'monday')], settings);
  execFileSync('chmod', ['-R', 'go+rX', backups]);
  await runCommand(['backup', join(backups, 'tuesday')], settings);
  expect(await openToOthers(backups)).toEqual(['.', 'monday']);
});

test('of a folder that holds other things too, only our part is closed', async () => {
  const DATA_DIR = await openFolder();
  await writeFile(join(DATA_DIR, 'notes.txt'), '');
  await chmod(join(DATA_DIR, 'notes.txt'), 0o644);
  await runningYard({ DATA_DIR });
  expect(await openToOthers(DATA_DIR)).toEqual(['.', 'notes.txt']);
});
