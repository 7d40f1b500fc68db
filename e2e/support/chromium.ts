import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
    );
  const found = (chosen ? [chosen] : onPath).find((path) => existsSync(path));
  if (!found) throw new Error('This needs Chromium. Put it on PATH, or set CHROMIUM_PATH to it.');
  return found;
}

/** A name for this machine that a browser does not treat as localhost. */
export const PLAIN_HOST = 'yard.test';

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      `--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`,
    ],
  };
}

const inBerlin = { locale: 'en-GB', timezoneId: 'Europe/Berlin' };

export const tablet: BrowserContextOptions = {
  ...inBerlin,
  viewport: { width: 1180, height: 820 },
};

export const phone: BrowserContextOptions = {
  ...inBerlin,
  viewport: { width: 360, height: 740 },
  hasTouch: true,
  isMobile: true,
};
