#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { backUp, restore } from './commands/backup';
import { demo } from './commands/demo';
import { OTHERS } from './commands/private-files';
import { serve } from './commands/serve';
import { printSetupLink } from './commands/setup-link';
import { readSettings } from './settings';

const USAGE = `Usage: container-dispatch <command>

  serve         Run the API and the web app
  demo          The same, with an invented company in a data folder of its own
  setup-link    Print a single-use link that sets up a further company
  backup DIR    Copy the database and photos to DIR. Safe while the server runs.
                Photos that a backup beside DIR holds already take no further space
  restore DIR   Copy a backup into an empty data folder

Settings come from the environment: HOST, PORT, PUBLIC_URL, DATA_DIR, DATABASE_URL,
SMTP_URL, MAIL_FROM, TRUST_PROXY and LOG_LEVEL.`;

// This file and its bundle stand at the same depth.
const webRoot = fileURLToPath(new URL('../../app/dist', import.meta.url));

async function run([command, folder, ...extra]: string[]): Promise<void> {
  const settings = () => readSettings(process.env);
  if (command === 'help' || command === '--help' || command === '-h') return console.log(USAGE);
  if (folder === undefined) {
    if (command === 'serve') return serve(settings(), webRoot);
    if (command === 'demo') return demo(process.env, webRoot);
    if (command === 'setup-link') return printSetupLink(settings());
  } else if (extra.length === 0 && !folder.startsWith('-')) {
    if (command === 'backup') return backUp(settings(), folder);
    if (command === 'restore') return restore(settings(), folder);
  }
  throw new Error(USAGE);
}

function explain(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(explain).join('\n');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${explain(error.cause)}` : error.message;
}

process.umask(OTHERS);
try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
