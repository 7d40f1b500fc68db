import { messages } from '@dispatch/domain';
import type { Page } from '@playwright/test';
import { button, dialog, field, openTab, shown, tapTwice } from './support/controls';
import {
  arrivalOf,
  completeJob,
  fillInJob,
  goOfflineWith,
  jobCard,
  notice,
  offlineBanner,
  pickFiles,
  plainJpeg,
  test,
} from './support/driver';
import { expect, signIn } from './support/fixtures';

async function signOut(page: Page, warning: string): Promise<void> {
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await expect(dialog(page)).toContainText(warning);
  await button(dialog(page), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

/** Stalls every write to the driver's outbox until it is released. */
async function holdOutbox(page: Page, { id }: { id: string }): Promise<() => Promise<void>> {
  const release = await page.evaluateHandle(
    (key) =>
      new Promise<() => void>((held) =>
        navigator.locks.request(key, () => new Promise<void>(held)),
      ),
    `driver/${id}/outbox`,
  );
  return () => release.evaluate((end) => end());
}

test('a completion for work that has changed is done anew, with its photos of the same site', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  await completeJob(cab, job, { 'Container placed': 'ab-12' }, 2);
  await company.editOrder(job, { type: 'exchange' });
  await cab.context().setOffline(false);

  const refusal = notice(cab, 'Job: now Exchange (was Delivery)');
  await button(refusal, 'Do it as now ordered').click();
  await expect(field(cab, 'Container placed')).toHaveValue('AB-12');
  await expect(button(cab, /^Open photo/).locator('img')).toHaveCount(2);
  await field(cab, 'Container collected').fill('old-7');
  await button(cab, 'Complete').click();

  const { reports, photos, collected_number } = await arrivalOf(company, job);
  expect(reports.map(({ refusal }) => refusal)).toEqual(['stale', null]);
  expect([photos.length, collected_number]).toEqual([2, 'OLD-7']);
  await expect(refusal).toHaveCount(0);
});

test('a job that is reassigned under an open form stays until the form is sent', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  const marek = await company.addDriver('Marek Mover');
  await fillInJob(cab, job);
  await expect.poll(async () => (await company.readOrder(job)).status).toBe('in_progress');
  await company.editOrder(job, { driver_id: marek.id });
  await expect(notice(cab, messages.orderReassigned)).toContainText('complete your form anyway');
  await button(cab, 'Complete').click();

  await expect(notice(cab, 'completion refused')).toContainText(messages.orderReassigned);
  await expect
    .poll(() => company.readOrder(job))
    .toMatchObject({
      driver_id: marek.id,
      reports: [{ refusal: 'reassigned', placed_number: 'AB-12' }],
      photos: [{ uploaded: true }],
    });
  await button(cab, 'Dismiss').click();
  await expect(shown(cab, 'No jobs assigned for today.')).toBeVisible();
  await expect(jobCard(cab, job)).toHaveCount(0);
});

test("on a shared phone, a driver's unsent work waits for that driver", async ({
  cab,
  company,
  driver,
}) => {
  const marek = await company.addDriver('Marek Mover');
  const [job, mareksJob] = [await company.addJob(driver), await company.addJob(marek)];
  await goOfflineWith(cab, job);
  await completeJob(cab, job);
  await signOut(cab, 'Not sent yet: 1 job and 1 photo');
  await cab.context().setOffline(false);

  await signIn(cab, marek.user.email);
  await completeJob(cab, mareksJob, { 'Container placed': 'ab-99' });
  await expect(cab.getByTestId(/^job-/)).toHaveText([/#2.*all sent/s]);
  await signOut(cab, 'The office has all your work');
  expect((await company.readOrder(job)).status).toBe('assigned');

  await signIn(cab, driver.user.email);
  expect((await arrivalOf(company, job)).reports).toMatchObject([{ by_user: driver.id }]);
});

test("two tabs both queue work, and each tab's arrives once", async ({ cab, company, driver }) => {
  const [first, second] = [await company.addJob(driver), await company.addJob(driver)];
  const otherTab = await cab.context().newPage();
  await otherTab.goto('/app/');
  await expect(jobCard(otherTab, second)).toBeVisible();
  await goOfflineWith(cab, second);

  await completeJob(cab, first, { 'Container placed': 'ab-1' }, 2);
  await completeJob(otherTab, second, { 'Container placed': 'ab-2' }, 2);
  await expect(button(cab, 'Unsent: 2 jobs and 4 photos')).toBeVisible();
  await cab.context().setOffline(false);

  for (const job of [first, second]) {
    expect(await arrivalOf(company, job)).toMatchObject({ reports: [{}], photos: [{}, {}] });
    for (const tab of [cab, otherTab]) await expect(jobCard(tab, job)).toContainText('all sent');
  }
});

test("a hotspot's page is neither a success nor a refusal", async ({
  server,
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  await completeJob(cab, job);

  for (const status of [200, 403]) {
    server.faults.clear();
    server.faults.fail({ status, type: 'text/html', body: '<h1>Welcome to the café</h1>' });
    await cab.context().setOffline(false);
    const startAnswered = () =>
      cab.waitForResponse((reply) => reply.url().endsWith('/start') && reply.status() === status);
    // The second try shows that the first answer was dealt with.
    await startAnswered();
    await startAnswered();
    await expect(offlineBanner(cab)).toBeVisible();
    await expect(jobCard(cab, job)).toContainText('pending sync');
  }

  server.faults.clear();
  expect((await arrivalOf(company, job)).photos).toHaveLength(1);
  await expect(offlineBanner(cab)).toHaveCount(0);
});

test('a photo that keeps failing is "Not uploaded" until the driver retries', async ({
  cab,
  company,
  driver,
  server,
}) => {
  const job = await company.addJob(driver);
  await cab.clock.install();
  await cab.reload();
  server.faults.fail({ match: /POST .*\/photos/ });
  await completeJob(cab, job);
  await expect(jobCard(cab, job)).toContainText('photos 0 of 1');

  await expect(async () => {
    await cab.clock.fastForward('11:00');
    await expect(jobCard(cab, job)).toContainText('Not uploaded', { timeout: 1000 });
  }).toPass();
  server.faults.clear();
  await button(cab, 'Show photo').click();
  await expect(cab.getByTestId('unsent-1')).toContainText('The upload kept failing');
  await button(cab, 'Retry upload').click();

  await expect(shown(cab, 'The office has all your work.')).toBeVisible();
  expect((await arrivalOf(company, job)).photos).toHaveLength(1);
});

test('a refused photo shows why, and is discarded only after asking', async ({
  server,
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  const body = JSON.stringify({ code: 'too_large', message: 'The photo is too large' });
  server.faults.fail({ match: /\/photos/, times: 1, status: 413, type: 'application/json', body });
  await completeJob(cab, job, { 'Container placed': 'ab-12' }, 3);
  await expect(jobCard(cab, job)).toContainText(/photos 2 of 3.*Not uploaded/);

  await button(notice(cab, 'The photo is too large'), 'Show photo').click();
  await button(cab, 'Discard photo').click();
  await button(dialog(cab), 'Cancel').click();
  await expect(cab.getByTestId('unsent-1').locator('img')).toHaveCount(1);
  await button(cab, 'Discard photo').click();
  await button(dialog(cab), 'Discard photo').click();
  await expect(cab.getByTestId('unsent-1')).toHaveCount(0);

  await button(cab, 'Back').click();
  await expect(jobCard(cab, job)).toContainText('1 photo missing');
  await expect(jobCard(cab, job)).not.toContainText('all sent');
  const { photos, needs_attention } = await company.readOrder(job);
  expect(photos.filter(({ missing }) => missing === 'discarded')).toHaveLength(1);
  expect(needs_attention).toBe(true);
});

test('a first list that cannot be read says so, and comes by itself', async ({
  server,
  company,
  cab,
}) => {
  const marek = await company.addDriver('Marek Mover');
  const job = await company.addJob(marek);
  await signOut(cab, 'Sign out?');
  server.faults.fail({ match: /workday|changes/ });
  await signIn(cab, marek.user.email);
  await expect(shown(cab, /Your jobs are not on this device yet/)).toBeVisible();

  server.faults.clear();
  await expect(jobCard(cab, job)).toBeVisible();
});

test('two taps on a slow phone tell the office once', async ({ cab, company, driver }) => {
  const job = await company.addJob(driver);
  await button(jobCard(cab, job), 'Start').click();
  await button(cab, "Can't do this job").click();
  await button(cab, 'Access blocked').click();
  const releaseStorage = await holdOutbox(cab, driver);
  await tapTwice(button(cab, 'Tell the office'));
  await releaseStorage();

  await expect(jobCard(cab, job)).toContainText('all sent');
  expect((await company.readOrder(job)).reports).toHaveLength(1);
});

test('a driver who is moved to the office still sends what was left on the phone', async ({
  server,
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  server.faults.fail({ match: /POST \/orders\/.*\/(start|complete)/ });
  await completeJob(cab, job);
  await company.admin.patch(`/users/${driver.id}`, { role: 'staff' });
  await expect(notice(cab, 'Please sign in again')).toBeVisible();

  server.faults.clear();
  await signIn(cab, driver.user.email);
  await expect(cab.getByRole('tab', { name: 'Planning' })).toBeVisible();
  await expect
    .poll(() => company.readOrder(job))
    .toMatchObject({
      reports: [{ refusal: 'reassigned', placed_number: 'AB-12' }],
      photos: [{ uploaded: true }],
    });
});

test('a first photo that is slow to prepare keeps a job that was taken away meanwhile', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await button(jobCard(cab, job), 'Start').click();
  await expect.poll(async () => (await company.readOrder(job)).status).toBe('in_progress');
  const finishDecoding = await cab.evaluateHandle(() => {
    const [decode, { promise, resolve }] = [createImageBitmap, Promise.withResolvers()];
    window.createImageBitmap = (image: any) => promise.then(() => decode(image));
    return resolve;
  });
  await pickFiles(cab, 'Gallery', [await plainJpeg()]);
  await company.editOrder(job, { driver_id: null });
  await expect(notice(cab, messages.orderReassigned)).toBeVisible();

  await finishDecoding.evaluate((resolve) => resolve(null));
  await expect(button(cab, 'Open photo 1')).toBeVisible();
});
