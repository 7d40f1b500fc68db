import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freshDatabase, postgresUrl } from './postgres';
import { startProcess, type ServerProcess } from './process';

/** Has nothing beside it, since a backup looks at its neighbours. */
export async function scratchFolder(): Promise<string> {
  const parent = await mkdtemp(join(tmpdir(), 'dispatch-data-'));
  onTestFinished(() => rm(parent, { recursive: true, force: true }));
  const folder = join(parent, 'scratch');
  await mkdir(folder, { mode: 0o700 });
  return folder;
}

/** The settings of an empty install, on PostgreSQL when the tests run on it. */
export async function scratchInstall(): Promise<{ DATA_DIR: string; DATABASE_URL?: string }> {
  const database = postgresUrl ? await freshDatabase(postgresUrl) : undefined;
  onTestFinished(() => database?.drop());
  return { DATA_DIR: await scratchFolder(), DATABASE_URL: database?.url };
}

/** The shipped server in a process of its own, which ends with the test. */
export async function serveForTest(
  settings: Record<string, string | undefined>,
  start = startProcess,
): Promise<ServerProcess> {
  const server = await start(settings);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
