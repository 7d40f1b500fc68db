import { HOUR, type OrderType } from '@dispatch/domain';
import { newCompany } from '../server/test/support/company';
import { button, field, fill, openTab, shown, tapTwice } from './support/controls';
import {
  addPhotos,
  arrivalOf,
  completeJob,
  containerNumbered,
  fillInJob,
  goOfflineWith,
  jobCard,
  notice,
  test,
} from './support/driver';
import { expect, phone, signIn } from './support/fixtures';
import { openOrder } from './support/office';

const WORK: [OrderType, string[], { 'NEW-1': string; 'OLD-1': string }][] = [
  ['delivery', ['NEW-1'], { 'NEW-1': 'at_customer', 'OLD-1': 'at_customer' }],
  ['exchange', ['NEW-1', 'OLD-1'], { 'NEW-1': 'at_customer', 'OLD-1': 'in_yard' }],
  ['pickup', ['OLD-1'], { 'NEW-1': 'in_yard', 'OLD-1': 'in_yard' }],
  ['empty_return', ['OLD-1'], { 'NEW-1': 'in_yard', 'OLD-1': 'at_customer' }],
];

for (const [type, numbers, states] of WORK) {
  test(`${type}: the suggested containers end up where the work left them`, async ({
    cab,
    company,
    driver,
  }) => {
    const site = await company.addSite();
    await company.addContainer('NEW-1');
    await company.addContainer('OLD-1', { state: 'at_customer', current_site_id: site.id });
    const job = await company.addJob(driver, { type, site });

    await button(cab, 'Start').click();
    await expect(button(cab, /^(NEW|OLD)-1$/)).toHaveText(numbers);
    for (const number of numbers) await button(cab, number).click();
    await addPhotos(cab);
    await button(cab, 'Complete').click();

    expect(await arrivalOf(company, job)).toMatchObject({ needs_attention: false });
    for (const [number, state] of Object.entries(states)) {
      expect(await containerNumbered(company, number)).toMatchObject({ state });
    }
  });
}

test("Today has overdue jobs first, and moves on at the company's midnight", async ({
  server,
  openDevice,
}) => {
  server.clock.set('2031-03-10T22:00:00Z');
  const company = await newCompany(server);
  const driver = await company.addDriver();
  await company.addJob(driver, { date: '2031-03-11' });
  await company.addJob(driver, { sequence: 2 });
  await company.addJob(driver, { sequence: 1 });
  const cab = await openDevice({ ...phone, timezoneId: 'America/Los_Angeles' });
  await cab.clock.install();
  await signIn(cab, driver.user.email);
  const cards = cab.getByTestId(/^job-/);
  await expect(cards).toHaveText([/#3/, /#2/, /#1/]);
  await expect(cab.getByRole('heading')).toHaveText(['Today', 'Tue 11 Mar 2031']);

  await goOfflineWith(cab, { number: 1 });
  await cab.clock.fastForward(2 * HOUR);
  await expect(cab.getByRole('heading')).toHaveText(['Today', 'Overdue', 'Today']);
  await expect(cards).toHaveText([/#3.*Due Mon 10 Mar/, /#2.*Due Mon 10 Mar/, /#1/]);
});

test("the detail shows the office's text as text, and hands the address to maps", async ({
  cab,
  company,
  driver,
}) => {
  const site = await company.addSite('<b>Example</b> & Sons', '3 Mill Lane & Yard #2');
  await company.admin.patch(`/sites/${site.id}`, { access_notes: 'Gate code <4411>' });
  await company.addContainer('OLD-1', { state: 'at_customer', current_site_id: site.id });
  await company.addJob(driver, { type: 'pickup', site, notes: 'Ring first', price_note: '€ 999' });
  await button(cab, /^Pickup #1/).click();

  for (const text of ['<b>Example</b> & Sons', 'Gate code <4411>', 'Ring first', 'OLD-1']) {
    await expect(shown(cab, text)).toBeVisible();
  }
  await expect(cab.locator('body')).not.toContainText('999');
  await cab.evaluate(() => (window.open = (link) => ((document.title = String(link)), null)));
  await button(cab, 'Open in maps').click();
  await expect(cab).toHaveTitle(/\?q=3%20Mill%20Lane%20%26%20Yard%20%232$/);
});

test('the form outlives a reload without signal', async ({ cab, company, driver }) => {
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  const entries = { 'Container placed': 'ab-12', 'Weight note (optional)': '2,4 t' };
  await fillInJob(cab, job, entries, 2);

  await cab.reload();
  await expect(field(cab, 'Container placed')).toHaveValue('ab-12');
  await expect(field(cab, 'Weight note (optional)')).toHaveValue('2,4 t');
  await expect(button(cab, /^Open photo/).locator('img')).toHaveCount(2);
  await button(cab, 'Back').click();
  await expect(jobCard(cab, job)).toContainText('form not sent');
});

test('fast typing loses no key', async ({ cab, company, driver }) => {
  const job = await company.addJob(driver);
  const problem = 'The gate post was already cracked when I arrived, see the photo.';
  await fillInJob(cab, job);
  await cab.getByRole('switch', { name: 'Report a problem' }).click();
  await field(cab, 'What is the problem?').pressSequentially(problem);
  await tapTwice(button(cab, 'Complete'));

  expect(await arrivalOf(company, job)).toMatchObject({ problem, reports: [{}] });
});

test('"Can\'t do this job" moves nothing, and needs the office\'s attention', async ({
  cab,
  office,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await button(cab, /^Delivery #1/).click();
  await button(cab, "Can't do this job").click();
  await button(cab, 'Tell the office').click();
  await expect(shown(cab, 'Say what the problem is')).toBeVisible();
  await button(cab, 'Access blocked').click();
  await addPhotos(cab);
  await button(cab, 'Tell the office').click();
  await expect(jobCard(cab, job)).toContainText(/Couldn't do.*all sent/);

  await office.getByRole('checkbox', { name: 'Needs attention (1)' }).click();
  await openOrder(office, 1);
  await expect(shown(office, /Access blocked/).first()).toBeVisible();
  await expect(button(office, 'Open photo 1')).toBeVisible();
  expect(await company.readOrder(job)).toMatchObject({ status: 'assigned', placed_number: null });
});

test('History is readable without signal', async ({ cab, company, driver }) => {
  const job = await company.addJob(driver);
  await completeJob(cab, job, { 'Container placed': 'ab-12', 'Weight note (optional)': '3 t' });
  await expect(jobCard(cab, job)).toContainText('all sent');
  await goOfflineWith(cab, job);

  await cab.goto('/app/history');
  await expect(jobCard(cab, job)).toContainText('Placed AB-12');
  await jobCard(cab, job).click();
  await expect(shown(cab, '3 t')).toBeVisible();
});

test('Profile saves a name and phone, and keeps what it could not save', async ({
  cab,
  driver,
}) => {
  await openTab(cab, 'Profile');
  await fill(cab, { Name: ' ', Phone: '01632 960123' });
  await button(cab, 'Save').click();
  await expect(shown(cab, 'Enter a name')).toBeVisible();

  await fill(cab, { Name: ' Dana  Hauler ' });
  await cab.context().setOffline(true);
  await button(cab, 'Save').click();
  await expect(notice(cab, "Can't reach the server")).toBeVisible();
  await cab.context().setOffline(false);
  await button(cab, 'Save').click();

  await expect(cab.getByRole('heading', { name: 'Dana Hauler' })).toBeVisible();
  expect((await driver.get('/me')).user).toMatchObject({ phone: '01632 960123' });
});
