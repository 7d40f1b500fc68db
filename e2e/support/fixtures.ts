import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { newCompany, PASSWORD, type TestCompany } from '../../server/test/support/company';
import { startStandIn, type StandIn } from '../../server/test/support/stand-in';
import { PLAIN_HOST, tablet } from './chromium';

export { expect };
export { launchOptions, phone, tablet } from './chromium';

export const builtApp =
  process.env.WEB_ROOT ?? fileURLToPath(new URL('../../app/dist', import.meta.url));

interface Fixtures {
  /** The folder that the server serves the web app from. */
  webRoot: string;
  /** The real server, new for each test, with a switch for faults. */
  server: StandIn;
  company: TestCompany;
  /** Fails the test on an uncaught error, a breach of the CSP or a request to another host. */
  watch: (context: BrowserContext) => Promise<void>;
  /** A blank page on a device of its own, watched. */
  openDevice: (options: BrowserContextOptions) => Promise<Page>;
  /** The company's admin, signed in on a tablet. */
  office: Page;
}

export const test = base.extend<Fixtures>({
  webRoot: [builtApp, { option: true }],

  async server({ webRoot }, provide) {
    const server = await startStandIn({ listen: true, webRoot });
    await provide(server);
    await server.close();
  },

  company: async ({ server }, provide) => provide(await newCompany(server)),

  async watch({ server }, provide) {
    const faults: string[] = [];
    const ownHosts = [new URL(server.url).hostname, PLAIN_HOST];
    await provide(async (context) => {
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => {
        const { protocol, hostname, href } = new URL(request.url());
        if (protocol.startsWith('http') && !ownHosts.includes(hostname)) faults.push(href);
      });
      await context.addInitScript(() =>
        addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) =>
          reportError(new Error(`${violatedDirective} blocked ${blockedURI}`)),
        ),
      );
    });
    expect(faults).toEqual([]);
  },

  async openDevice({ browser, server, watch }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      await watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async office({ openDevice, company }, provide) {
    const page = await openDevice(tablet);
    await signIn(page, company.admin.user.email);
    await provide(page);
  },
});

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/app/');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Signs in through the screen, and waits for the tabs of the user's role. */
export async function signIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await submitSignIn(page, email, password);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Waits until the app is stored for a start without signal. */
export async function appIsStored(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
}
