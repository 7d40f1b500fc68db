import { messages } from '@dispatch/domain';
import { button, dialog, fill, openTab, shown } from './support/controls';
import {
  arrivalOf,
  completeJob,
  containerNumbered,
  goOfflineWith,
  jobCard,
  notice,
  test,
} from './support/driver';
import { appIsStored, expect, phone, signIn } from './support/fixtures';
import { openOrder, orderRow } from './support/office';

test('check 5, assign order: the phone is notified and lists the job', async ({
  office,
  company,
  driver,
  openDevice,
}) => {
  const order = await company.addOrder();
  const cab = await openDevice({ ...phone, permissions: ['notifications'] });
  const listening = cab.waitForRequest(/changes\?after=\d+$/);
  await signIn(cab, driver.user.email);
  await appIsStored(cab);
  await listening;
  await expect(shown(cab, 'No jobs assigned for today.')).toBeVisible();

  await openTab(office, 'Planning');
  await orderRow(office, 1).click();
  await button(dialog(office), /^Dana Driver/).click();

  await expect(orderRow(office.getByRole('region', { name: 'Dana Driver' }), 1)).toBeVisible();
  await expect(jobCard(cab, order)).toContainText('1 Sample Street');
  const notifications = () =>
    cab.evaluate(async () => {
      const worker = await navigator.serviceWorker.ready;
      return (await worker.getNotifications()).map(({ body }) => body);
    });
  await expect.poll(notifications).toEqual(['Job #1 was assigned to you']);

  // No test can tap the system's tray, and only a real tap may move the focus.
  const focused = await cab
    .context()
    .serviceWorkers()[0]!
    .evaluate(async () => {
      const worker = self as any;
      const [notification] = await worker.registration.getNotifications();
      return new Promise((resolve) => {
        worker.WindowClient.prototype.focus = function () {
          resolve(this.url);
        };
        const tap = new worker.NotificationEvent('notificationclick', { notification });
        worker.dispatchEvent(Object.assign(tap, { waitUntil() {} }));
      });
    });
  expect(focused).toContain('/app/');
  await expect.poll(notifications).toEqual([]);
});

test('check 6, photo required: Complete is blocked without one', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await button(cab, 'Start').click();
  await fill(cab, { 'Container placed': 'AB-12' });
  await button(cab, 'Complete').click();

  await expect(shown(cab, 'Add at least one photo')).toBeInViewport();
  await expect.poll(async () => (await company.readOrder(job)).status).toBe('in_progress');
});

test('check 7, complete a delivery: "ab-12" and two photos reach the office', async ({
  cab,
  office,
  company,
  driver,
}) => {
  await company.addContainer('AB-12');
  const job = await company.addJob(driver);
  await completeJob(cab, job, { 'Container placed': 'ab-12' }, 2);

  expect(await arrivalOf(company, job)).toMatchObject({ placed_number: 'AB-12' });
  expect(await containerNumbered(company, 'AB-12')).toMatchObject({
    state: 'at_customer',
    current_site_id: job.site_id,
  });
  await openOrder(office, 1);
  const photos = button(office, /^Open photo/).locator('img');
  const loaded = (images: HTMLImageElement[]) => images.map((image) => image.naturalWidth > 0);
  await expect.poll(() => photos.evaluateAll(loaded)).toEqual([true, true]);
});

test('check 8, offline completion: pending sync, then completed in the office', async ({
  cab,
  office,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  await completeJob(cab, job);
  await expect(jobCard(cab, job)).toContainText('pending sync');
  await expect(orderRow(office, 1)).toContainText('Assigned');

  await cab.context().setOffline(false);
  await expect(orderRow(office, 1)).toContainText('Completed', { timeout: 60_000 });
  await expect(jobCard(cab, job)).toContainText('all sent');
});

test('check 10, cancelled meanwhile: the completion is refused and the driver is told', async ({
  cab,
  company,
  driver,
}) => {
  await company.addContainer('AB-12');
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  await company.editOrder(job, { status: 'cancelled', cancel_reason: 'Customer rang' });
  await completeJob(cab, job);
  await cab.context().setOffline(false);

  const refusal = notice(cab, 'completion refused');
  await expect(refusal).toContainText(messages.orderCancelled);
  await expect(jobCard(cab, job)).toContainText('Cancelled');
  await expect
    .poll(() => company.readOrder(job))
    .toMatchObject({
      status: 'cancelled',
      reports: [{ refusal: 'cancelled', placed_number: 'AB-12' }],
      photos: [{ uploaded: true }],
    });
  expect(await containerNumbered(company, 'AB-12')).toMatchObject({ state: 'in_yard' });

  await cab.reload();
  await button(refusal, 'Dismiss').click();
  await expect(refusal).toHaveCount(0);
});

test("check 11, driver isolation: another driver's order is denied", async ({
  cab,
  company,
  driver,
}) => {
  const foreign = await company.addJob(await company.addDriver('Marek Mover'));
  expect((await driver.call('GET', `/orders/${foreign.id}`)).status).toBe(403);

  for (const screen of ['', '/complete', '/cannot-do']) {
    await cab.goto(`/app/jobs/${foreign.id}${screen}`);
    await expect(shown(cab, 'This job is not assigned to you.')).toBeVisible();
    await expect(cab.locator('body')).not.toContainText('Sample Street');
  }
});

test('a driver who types an office address lands on Today', async ({ cab, company }) => {
  const order = await company.addOrder();
  for (const path of ['orders', `orders/${order.id}`, 'planning', 'team', 'settings']) {
    await cab.goto(`/app/${path}`);
    await expect(shown(cab, 'No jobs assigned for today.')).toBeVisible();
    await expect(cab.getByRole('tab')).toHaveText([/Today/, /History/, /Profile/]);
  }
});
