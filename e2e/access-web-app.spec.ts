import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import type { Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { button, shown } from './support/controls';
import { arrivalOf, completeJob, jobCard, test as base } from './support/driver';
import { appIsStored, builtApp, expect } from './support/fixtures';
import { openOrder, orderRow } from './support/office';

// A copy of the build, which a test may replace with a newer one.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
  async webRoot({}, provide) {
    const folder = await mkdtemp(join(tmpdir(), 'dispatch-web-'));
    await cp(builtApp, folder, { recursive: true });
    await provide(folder);
    await rm(folder, { recursive: true });
  },
});

/** A page with another title, and a worker that lists it under another revision. */
async function releaseNewVersion(webRoot: string) {
  for (const [name, old, replacement] of [
    ['index.html', /<title>.*<\/title>/, '<title>Next version</title>'],
    ['sw.js', /(?<="index\.html",revision:")\w+/, 'next'],
  ] as const) {
    const file = join(webRoot, name);
    await writeFile(file, (await readFile(file, 'utf8')).replace(old, replacement));
    await Promise.all([rm(`${file}.br`), rm(`${file}.gz`)]);
  }
}

test('a new web version replaces the old one, and keeps the sign-in and unsent work', async ({
  cab,
  driver,
  company,
  server,
  webRoot,
}) => {
  const job = await company.addJob(driver);
  server.faults.fail({ match: /POST \/orders/ });
  await completeJob(cab, job);

  await releaseNewVersion(webRoot);
  // The app comes back to the front, and is busy with the server while the new version takes over.
  await cab.evaluate(() => {
    const askAgain = () =>
      fetch('/health?checks=false').then((reply) => reply.text().then(askAgain));
    void navigator.serviceWorker.ready.then((worker) => (worker.onupdatefound = askAgain));
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await button(cab, 'Restart').click();
  await expect(cab).toHaveTitle('Next version');
  await expect(jobCard(cab, job)).toContainText('pending sync');

  server.faults.clear();
  expect((await arrivalOf(company, job)).photos).toHaveLength(1);
});

test('the first load is at most 1 MB, the copy for offline starts included', async ({
  server,
  openDevice,
}) => {
  const sockets: Socket[] = [];
  server.app.server.on('connection', (socket) => sockets.push(socket));
  const page = await openDevice({});
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await appIsStored(page);
  const bytes = sockets.reduce((sum, { bytesWritten }) => sum + bytesWritten, 0);
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(1_000_000);
});

test('a reload keeps the screen, the way back and the chosen theme', async ({
  office,
  company,
}) => {
  await company.addOrder();
  await office.getByRole('switch', { name: 'Dark mode' }).click();
  await openOrder(office, 1);
  await office.reload();
  await expect(shown(office, 'Example Builders')).toBeVisible();
  await button(office, 'Back').click();
  await expect(orderRow(office, 1)).toBeVisible();
  await expect(office.getByRole('switch', { name: 'Dark mode' })).toBeChecked();
});

test("the browser's Back asks before it drops a half-typed order", async ({ office }) => {
  await button(office, 'New order').click();
  await office.getByRole('textbox', { name: 'Material' }).fill('Rubble');
  await office.evaluate(() => history.back());
  await button(office, 'Keep editing').click();
  await expect(office.getByRole('textbox', { name: 'Material' })).toHaveValue('Rubble');
  await button(office, 'Save draft').click();
  await expect(orderRow(office, 1)).toBeVisible();
});

test('a long list keeps its place behind an order', async ({ office, company }) => {
  for (let count = 0; count < 40; count++) await company.addOrder();
  await office.reload();
  await orderRow(office, 10).scrollIntoViewIfNeeded();
  await openOrder(office, 10);
  await button(office, 'Back').click();
  await expect(orderRow(office, 10)).toBeInViewport();
});

test("a driver who opens the office's addresses lands on Today", async ({ cab }) => {
  for (const path of ['/app/team', '/app/orders/new', '/app/no/such/screen']) {
    await cab.goto(path);
    await expect(shown(cab, 'No jobs assigned for today.')).toBeVisible();
  }
});
