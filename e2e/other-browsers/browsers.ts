import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import puppeteer from 'puppeteer-core';

/** The little that the tests need of a browser. Clicks and keys are real input. */
export interface RemoteBrowser {
  open(url: string): Promise<unknown>;
  reload(): Promise<unknown>;
  run<Result>(script: (input: any) => Result, input?: unknown): Promise<Awaited<Result>>;
  click(x: number, y: number): Promise<unknown>;
  type(text: string): Promise<unknown>;
  close(): Promise<unknown>;
}

const WINDOW = { width: 500, height: 900 };

export async function startFirefox(): Promise<RemoteBrowser> {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: process.env.FIREFOX_PATH ?? '/usr/bin/firefox-esr',
    defaultViewport: WINDOW,
    timeout: 120_000,
  });
  const page = await browser.newPage();
  page.setDefaultTimeout(120_000);
  return {
    open: (url) => page.goto(url),
    reload: () => page.reload(),
    run: (script, input) => page.evaluate(script, input),
    click: (x, y) => page.mouse.click(x, y),
    type: (text) => page.keyboard.type(text),
    close: () => browser.close(),
  };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** WebKitGTK over WebDriver. It needs a display, and its session is a private one. */
export async function startWebKit(): Promise<RemoteBrowser> {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], { stdio: 'ignore' });
  await once(driver, 'spawn');

  async function call(method: string, path: string, body?: object) {
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }

  async function startSession(): Promise<string> {
    await expect(() => call('GET', '/status')).toPass({ timeout: 60_000 });
    return (await call('POST', '/session', { capabilities: {} })).sessionId;
  }

  const session = await startSession().catch((error) => {
    driver.kill();
    throw error;
  });
  const send = (path: string, body = {}) => call('POST', `/session/${session}/${path}`, body);
  const act = (type: string, actions: object[]) =>
    send('actions', { actions: [{ id: type, type, actions }] });
  return {
    open: (url) => send('url', { url }),
    reload: () => send('refresh'),
    run: (script, input = null) =>
      send('execute/sync', { script: `return (${script})(arguments[0])`, args: [input] }),
    click: (x, y) =>
      act('pointer', [
        { type: 'pointerMove', x, y },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ]),
    type: (text) =>
      act(
        'key',
        [...text].flatMap((value) => [
          { type: 'keyDown', value },
          { type: 'keyUp', value },
        ]),
      ),
    close: () => call('DELETE', `/session/${session}`).finally(() => driver.kill()),
  };
}
