import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { fetchFrom, type Server } from './client';

/** The bundle that ships. `npm test` and `npm run bench` build it first. */
const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

type Environment = Record<string, string | undefined>;

export interface ServerProcess extends Server {
  url: string;
  pid: number;
  /** All that it has printed, on either stream. */
  output(): string;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Nothing is inherited, so a developer's own DATABASE_URL or SMTP_URL is never reached. */
const isolated = (settings: Environment) => ({ PATH: process.env.PATH, PORT: '0', ...settings });

export function runCommand(
  args: string[],
  settings: Environment,
): Promise<{ code: number; stdout: string; stderr: string }> {
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      [CLI, ...args],
      { env: isolated(settings) },
      (error, stdout, stderr) => resolve({ code: Number(error?.code ?? 0), stdout, stderr }),
    ),
  );
}

/** Runs a program that prints "Listening on …": by default, the product's `serve`. */
export async function startProcess(
  settings: Environment,
  args: string[] = [CLI, 'serve'],
  program = process.execPath,
): Promise<ServerProcess> {
  const child = spawn(program, args, { env: isolated(settings) });
  const exited = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const collect = (chunk: Buffer) => {
      output += chunk.toString();
      const address = /Listening on (\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    void exited.then(() => reject(new Error(`The server did not start:\n${output}`)));
  });
  return {
    url,
    pid: child.pid!,
    output: () => output,
    send: fetchFrom(url),
    now: Date.now,
    setupLink: async () => (await runCommand(['setup-link'], settings)).stdout.trim(),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** Starts `serve` after a line of shell, such as a `ulimit` that binds this process alone. */
export const startAfter = (shell: string) => (settings: Environment) =>
  startProcess(settings, ['-c', `${shell}; exec "$@"`, 'sh', process.execPath, CLI, 'serve'], 'sh');

/** A figure from Linux's status of a process, in bytes: `VmHWM` is its peak memory. */
export async function memoryOf(pid: number, figure: 'VmHWM' | 'VmRSS' | 'VmData'): Promise<number> {
  const status = await readFile(`/proc/${pid}/status`, 'utf8');
  return Number(new RegExp(`${figure}:\\s+(\\d+)`).exec(status)?.[1]) * 1024;
}

export const startDemo = (settings: Environment) => startProcess(settings, [CLI, 'demo']);
