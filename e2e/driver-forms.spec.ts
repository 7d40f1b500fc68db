import { addDays } from '@dispatch/domain';
import { button, dialog, field, fill, openTab, shown, tapTwice } from './support/controls';
import {
  addPhotos,
  arrivalOf,
  completeJob,
  fillInJob,
  jobCard,
  notice,
  pickFiles,
  plainJpeg,
  test,
} from './support/driver';
import { appIsStored, expect, phone, signIn } from './support/fixtures';

test('a second tap on Start picks no container', async ({ cab, company, driver }) => {
  for (const number of [1, 2, 3, 4, 5, 6]) await company.addContainer(`YD-${number}`);
  await company.addJob(driver);
  await tapTwice(button(cab, 'Start'));

  await addPhotos(cab);
  await expect(field(cab, 'Container placed')).toHaveValue('');
});

test('a reason that was never sent is no problem of the completion', async ({
  cab,
  company,
  driver,
}) => {
  await company.addContainer('AB-12');
  const job = await company.addJob(driver);
  await fillInJob(cab, job);
  await button(cab, "Can't do this job").click();
  await button(cab, 'Access blocked').click();
  await button(cab, 'Back').click();
  await button(cab, 'Complete').click();

  expect(await arrivalOf(company, job)).toMatchObject({ problem: null, needs_attention: false });
  await expect(jobCard(cab, job)).toContainText('all sent');
});

test('what was typed outlives the problem switch and a "Can\'t do"', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  const entries = { 'Container placed': 'ab-12', 'Weight note (optional)': '2 t' };
  await fillInJob(cab, job, entries);
  const problem = cab.getByRole('switch', { name: 'Report a problem' });
  await problem.click();
  await fill(cab, { 'What is the problem?': 'Cracked kerb' });
  await problem.click();
  await problem.click();
  await expect(field(cab, 'What is the problem?')).toHaveValue('Cracked kerb');

  await button(cab, "Can't do this job").click();
  await button(cab, 'Access blocked').click();
  await button(cab, 'Tell the office').click();
  await expect(jobCard(cab, job)).toContainText("Couldn't do");
  await button(cab, 'Start again').click();
  for (const [name, typed] of Object.entries(entries)) {
    await expect(field(cab, name)).toHaveValue(typed);
  }
  await button(cab, 'Back').click();
  await expect(jobCard(cab, job)).toContainText('In progress');

  await button(cab, 'Continue').click();
  await button(cab, 'Complete').click();
  expect(await arrivalOf(company, job)).toMatchObject({
    weight_note: '2 t',
    problem: 'Cracked kerb',
  });
});

test('a half-filled "Can\'t do" reopens as itself, and is no trap', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await button(cab, /^Delivery #1/).click();
  await button(cab, "Can't do this job").click();
  await button(cab, 'Overloaded').click();
  await button(cab, 'Back').click();
  await button(cab, 'Back').click();

  await button(jobCard(cab, job), 'Continue').click();
  await expect(field(cab, 'What is the problem?')).toHaveValue('Overloaded');
  await button(cab, 'Do the job after all').click();
  await fill(cab, { 'Container placed': 'ab-12' });
  await addPhotos(cab);
  await button(cab, 'Complete').click();
  expect(await arrivalOf(company, job)).toMatchObject({ problem: null, reports: [{}] });
});

test('a container that another driver has just placed is warned of, right under the field', async ({
  cab,
  company,
  driver,
}) => {
  for (const number of [1, 10, 11, 12, 13, 14, 15]) await company.addContainer(`YD-${number}`);
  const job = await company.addJob(driver);
  await expect(jobCard(cab, job)).toBeVisible();
  const marek = await company.addDriver('Marek Mover');
  const site = await company.addSite('Other Builders', '2 Mill Lane');
  const other = await company.addJob(marek, { site });
  await marek.post(
    `/orders/${other.id}/complete`,
    company.completionOf(other, { placed_number: 'YD-1' }),
  );

  await button(cab, 'Start').click();
  await fill(cab, { 'Container placed': 'yd-1' });
  const warning = notice(cab, 'YD-1: recorded at another site');
  await expect(warning).toBeInViewport({ ratio: 1 });
  const tops = [field(cab, 'Container placed'), warning, button(cab, 'YD-10')];
  const heights = await Promise.all(tops.map(async (part) => (await part.boundingBox())!.y));
  expect(heights).toEqual([...heights].sort((a, b) => a - b));
});

test('delivering a container that stands there already warns, and is flagged', async ({
  cab,
  company,
  driver,
}) => {
  const site = await company.addSite();
  await company.addContainer('AB-12', { state: 'at_customer', current_site_id: site.id });
  const job = await company.addJob(driver, { site });
  await fillInJob(cab, job);
  await expect(notice(cab, 'AB-12: ')).toContainText(/already/);
  await button(cab, 'Complete').click();

  expect(await arrivalOf(company, job)).toMatchObject({ needs_attention: true });
});

test('"ab12" is AB-12, and a likely slip takes one more tap', async ({ cab, company, driver }) => {
  await company.addContainer('AB-12');
  const job = await company.addJob(driver);
  await fillInJob(cab, job, { 'Container placed': 'ab12' });
  await expect(shown(cab, /^AB-12 · .* · In yard$/)).toBeVisible();

  await fill(cab, { 'Container placed': 'ab-13' });
  await button(cab, 'Complete').click();
  await expect(notice(cab, 'AB-13 is not in the inventory')).toBeInViewport();
  await button(cab, 'Use AB-13 anyway').click();
  await button(cab, 'Complete').click();
  expect(await arrivalOf(company, job)).toMatchObject({ placed_number: 'AB-13', reports: [{}] });
});

test('the footer tells what is missing from what is wrong', async ({ cab, company, driver }) => {
  await company.addJob(driver, { type: 'exchange' });
  await button(cab, 'Start').click();
  await fill(cab, { 'Container placed': 'ab-12', 'Container collected': 'AB-12' });
  await button(cab, 'Complete').click();
  await expect(shown(cab, 'Still needed: photo')).toBeVisible();
  await expect(shown(cab, 'Check: collected number')).toBeVisible();

  await fill(cab, { 'Container placed': 'A'.repeat(21), 'Container collected': '' });
  await expect(shown(cab, 'Still needed: collected number, photo')).toBeVisible();
  await expect(shown(cab, 'Check: placed number')).toBeVisible();
});

test('photos that are not added are counted, and the limit is said only while it holds', async ({
  cab,
  company,
  driver,
}) => {
  await company.addJob(driver);
  await button(cab, 'Start').click();
  await pickFiles(cab, 'Gallery', Array(3).fill(Buffer.from('not a picture')));
  await expect(notice(cab, '3 photos not added')).toContainText(/0\.jpg.*1\.jpg.*2\.jpg/s);

  await pickFiles(cab, 'Gallery', Array(11).fill(await plainJpeg()));
  const limit = notice(cab, 'at most 10 photos');
  await expect(limit).toContainText('1 photo not added');
  await button(cab, 'Open photo 10').click();
  await button(dialog(cab), 'Remove').click();
  await expect(limit).toHaveCount(0);
});

test('after a reload behind the camera, the form says that the photo did not arrive', async ({
  cab,
  company,
  driver,
}) => {
  await company.addJob(driver);
  await button(cab, 'Start').click();
  await fill(cab, { 'Container placed': 'ab-12' });
  await Promise.all([cab.waitForEvent('filechooser'), button(cab, 'Camera').click()]);
  // The lock is granted once the writes before it have ended.
  await cab.evaluate((key) => navigator.locks.request(key, () => {}), `driver/${driver.id}/outbox`);
  await cab.reload();

  const missed = notice(cab, 'The photo did not arrive');
  await expect(missed).toBeInViewport();
  await expect(field(cab, 'Container placed')).toHaveValue('ab-12');
  await addPhotos(cab);
  await expect(missed).toHaveCount(0);
});

test('uploads that hang start again when the signal returns', async ({
  server,
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  server.faults.delay(600_000, { match: /POST .*\/photos/, times: 2 });
  let uploads = 0;
  cab.on('request', (request) => request.url().endsWith('/photos') && uploads++);
  await completeJob(cab, job, undefined, 2);
  await expect.poll(() => uploads).toBe(2);

  // The link changes under the uploads, which a browser leaves hanging.
  await cab.evaluate(() => dispatchEvent(new Event('online')));
  await expect(jobCard(cab, job)).toContainText('all sent');
});

test('a job of a later day starts only after a question', async ({ cab, company, driver }) => {
  const job = await company.addJob(driver, { date: addDays(company.today(), 1) });
  await jobCard(cab, job).click();
  await button(cab, 'Start').click();
  await expect(dialog(cab)).toContainText('Delivery #1 is planned for');
  await button(dialog(cab), 'Cancel').click();
  await expect(dialog(cab)).toBeHidden();
  expect((await company.readOrder(job)).status).toBe('assigned');

  await button(cab, 'Start').click();
  await button(dialog(cab), 'Start today').click();
  await expect(field(cab, 'Container placed')).toBeVisible();
  await expect.poll(async () => (await company.readOrder(job)).status).toBe('in_progress');
});

test('saving Profile on a second phone keeps the number from the first', async ({
  cab,
  driver,
  openDevice,
}) => {
  const second = await openDevice(phone);
  await signIn(second, driver.user.email);
  await openTab(second, 'Profile');
  await fill(second, { Name: 'Dana Hauler' });

  await openTab(cab, 'Profile');
  await fill(cab, { Phone: '01632 960123' });
  await button(cab, 'Save').click();
  await expect(shown(cab, 'Profile saved')).toBeVisible();
  await button(second, 'Save').click();

  await expect(field(second, 'Phone')).toHaveValue('01632 960123');
  await expect(button(second, 'Save')).toHaveCount(0);
  expect((await driver.get('/me')).user).toMatchObject({
    name: 'Dana Hauler',
    phone: '01632 960123',
  });
});

test("a driver's notifications leave the tray with that driver", async ({
  company,
  driver,
  openDevice,
}) => {
  const cab = await openDevice({ ...phone, permissions: ['notifications'] });
  const listening = cab.waitForRequest(/changes\?after=\d+$/);
  await signIn(cab, driver.user.email);
  await appIsStored(cab);
  await listening;
  await company.addJob(driver);
  const inTray = () =>
    cab.evaluate(
      async () => (await (await navigator.serviceWorker.ready).getNotifications()).length,
    );
  await expect.poll(inTray).toBe(1);

  await openTab(cab, 'Profile');
  await button(cab, 'Sign out').click();
  await button(dialog(cab), 'Sign out').click();
  await expect.poll(inTray).toBe(0);
});
