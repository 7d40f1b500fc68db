import { chromium, type BrowserContext } from '@playwright/test';
import { button, dialog, fill, openTab, shown } from './support/controls';
import { addPhotos, containerNumbered, goOfflineWith, jobCard, test } from './support/driver';
import { appIsStored, expect, launchOptions, phone, signIn } from './support/fixtures';
import { addCustomerInline, describeDelivery, openOrder, orderRow } from './support/office';

/** Ends all of this browser's processes at once, with no chance to write anything out. */
async function kill(context: BrowserContext): Promise<void> {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  const { id } = processInfo.find(({ type }) => type === 'browser')!;
  // Playwright starts the browser as the leader of a process group of its own.
  process.kill(-id, 'SIGKILL');
  await closed;
}

test('a job completed offline outlives a killed browser, and reaches the office', async ({
  office,
  company,
  driver,
  server,
  watch,
}, testInfo) => {
  const job = { number: 1 };
  await company.addContainer('AB-12');
  await button(office, 'New order').click();
  await addCustomerInline(office, 'Example Builders', '1 Sample Street');
  await describeDelivery(office, company.type.name);
  await button(office, 'Schedule').click();
  await openTab(office, 'Planning');
  await orderRow(office.getByRole('region', { name: 'Unassigned' }), 1).click();
  await button(dialog(office), /^Dana Driver/).click();
  await expect(orderRow(office.getByRole('region', { name: 'Dana Driver' }), 1)).toBeVisible();
  await openTab(office, 'Orders');
  await openOrder(office, 1);

  async function switchPhoneOn(offline: boolean) {
    const options = { ...launchOptions(), ...phone, baseURL: server.url, offline };
    const context = await chromium.launchPersistentContext(testInfo.outputPath('phone'), options);
    await watch(context);
    return context.pages()[0];
  }

  let cab = await switchPhoneOn(false);
  try {
    await signIn(cab, driver.user.email);
    await appIsStored(cab);
    await goOfflineWith(cab, job);
    await button(cab, 'Start').click();
    await fill(cab, { 'Container placed': 'ab-12' });
    await addPhotos(cab, 2);
    await button(cab, 'Complete').click();
    await expect(jobCard(cab, job)).toContainText('pending sync');
    await kill(cab.context());

    cab = await switchPhoneOn(true);
    await cab.goto('/app/');
    await expect(jobCard(cab, job)).toContainText(/Completed.*AB-12.*pending sync/s);
    expect((await company.admin.get('/orders')).items).toMatchObject([{ status: 'assigned' }]);

    await cab.context().setOffline(false);
    await expect(jobCard(cab, job)).toContainText('all sent');
  } finally {
    await cab.context().close();
  }

  await expect(shown(office, 'Completed').first()).toBeVisible();
  await expect(button(office, /^Open photo/).locator('img')).toHaveCount(2);
  expect(await containerNumbered(company, 'AB-12')).toMatchObject({
    state: 'at_customer',
    site_address: '1 Sample Street',
  });
});
