import { addDays, type Order } from '@dispatch/domain';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { TestCompany } from '../server/test/support/company';
import { button, field, fill, openTab, shown } from './support/controls';
import {
  addPhotos,
  arrivalOf,
  completeJob,
  containerNumbered,
  fillInJob,
  goOfflineWith,
  jobCard,
  notice,
  pickFiles,
  plainJpeg,
  test,
} from './support/driver';
import { expect } from './support/fixtures';
import { countTaps } from './support/taps';

async function moveToMillLane(company: TestCompany, job: Order) {
  const site = await company.admin.post('/sites', {
    customer_id: job.customer_id,
    address: '2 Mill Lane',
  });
  await company.editOrder(job, { site_id: site.id });
  return site;
}

/** The driver delivers AB-12 without signal, while the office sends the job to another site. */
async function deliverAtTheOldSite(cab: Page, company: TestCompany, job: Order) {
  await goOfflineWith(cab, job);
  await completeJob(cab, job);
  const site = await moveToMillLane(company, job);
  await cab.context().setOffline(false);
  const refusal = notice(cab, 'completion refused');
  await expect(refusal).toContainText('has your report');
  await expect(refusal).toContainText('Site: now 2 Mill Lane (was 1 Sample Street, Exampleton)');
  return { site, refusal };
}

test.beforeEach(({ company }) => company.addContainer('AB-12'));

test('"I did it as first ordered" ends the matter, and the office can accept it there', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  const { refusal } = await deliverAtTheOldSite(cab, company, job);
  await expect(button(cab, /^(Start|Continue|Open form|Dismiss)$/)).toHaveCount(0);
  await cab.reload();
  await button(refusal, 'I did it as first ordered').click();

  await expect(refusal).toHaveCount(0);
  await expect(cab.getByTestId('day-summary')).toContainText('0 to do');
  await expect(jobCard(cab, job)).toContainText(/Refused.*1 Sample Street.*Placed AB-12/s);
  const { version, reports } = await company.readOrder(job);
  expect(reports).toMatchObject([{ refusal: 'stale' }]);
  expect(await containerNumbered(company, 'AB-12')).toMatchObject({ state: 'in_yard' });

  const acceptance = { action_id: randomUUID(), version, report_id: reports[0].id };
  await company.admin.post(`/orders/${job.id}/record`, acceptance);
  await expect(jobCard(cab, job)).toContainText(/Completed.*1 Sample Street/s);
  expect(await containerNumbered(company, 'AB-12')).toMatchObject({ current_site_id: job.site_id });
});

test('"Do it as now ordered" opens a form without the old site\'s photos, stamped anew', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  const { site, refusal } = await deliverAtTheOldSite(cab, company, job);
  await button(refusal, 'Do it as now ordered').click();

  await expect(field(cab, 'Container placed')).toHaveValue('AB-12');
  await expect(button(cab, /^Open photo/)).toHaveCount(0);
  await addPhotos(cab);
  await button(cab, 'Complete').click();

  const [refused, applied] = (await arrivalOf(company, job)).reports;
  expect(applied).toMatchObject({ refusal: null, site_address: '2 Mill Lane' });
  expect(applied.photo_ids).not.toContain(refused.photo_ids[0]);
  expect(applied.at > refused.at).toBe(true);
  expect(await containerNumbered(company, 'AB-12')).toMatchObject({ current_site_id: site.id });
});

test('a job that was reopened with the same work asks which trip the report was', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  await completeJob(cab, job);
  await company.editOrder(job, { status: 'cancelled', cancel_reason: 'By mistake' });
  await company.editOrder(job, { status: 'scheduled' });
  await company.editOrder(job, { driver_id: driver.id });
  await cab.context().setOffline(false);

  await button(notice(cab, 'second trip'), 'Do it as now ordered').click();
  await expect(field(cab, 'Container placed')).toHaveValue('');
  await expect(button(cab, /^Open photo/)).toHaveCount(0);
});

test('a site that changes under a filled-in form offers the same choice', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await fillInJob(cab, job);
  await moveToMillLane(company, job);
  await button(notice(cab, 'Site: now 2 Mill Lane'), 'I did it as first ordered').click();

  await expect
    .poll(() => company.readOrder(job))
    .toMatchObject({ reports: [{ refusal: 'stale', site_id: job.site_id }] });
  await expect(jobCard(cab, job)).toContainText('Refused');
  await expect(button(cab, 'Do it as now ordered')).toHaveCount(0);
});

test('a pickup takes four taps and no typing', async ({ cab, company, driver }) => {
  const site = await company.addSite();
  await company.addContainer('AB-7', { state: 'at_customer', current_site_id: site.id });
  const job = await company.addJob(driver, { type: 'pickup', site });
  await goOfflineWith(cab, job);

  const taps = await countTaps(cab, async () => {
    await button(cab, 'Start').click();
    await button(cab, 'AB-7').click();
    await pickFiles(cab, 'Camera', [await plainJpeg()]);
    await button(cab, 'Complete').click();
  });
  expect(taps).toBe(4);
  await cab.context().setOffline(false);
  expect(await arrivalOf(company, job)).toMatchObject({ collected_number: 'AB-7' });
});

test('a weight is added in three taps from Today, without signal', async ({
  cab,
  company,
  driver,
}) => {
  const [job, next] = [await company.addJob(driver), await company.addJob(driver)];
  await completeJob(cab, job);
  await expect(button(cab, '1 done and sent')).toBeVisible();
  await goOfflineWith(cab, next);

  const taps = await countTaps(cab, async () => {
    await button(cab, '1 done and sent').click();
    await button(cab, 'Add to this job').click();
    await expect(field(cab, 'Weight note')).toBeFocused();
    await cab.keyboard.type('3,42 t');
    await button(cab, 'Save').click();
  });
  expect(taps).toBe(3);

  await expect(jobCard(cab, job)).toContainText(/3,42 t.*pending sync/s);
  await cab.context().setOffline(false);
  await expect
    .poll(() => company.readOrder(job))
    .toMatchObject({ weight_note: '3,42 t', placed_number: 'AB-12', needs_attention: false });
});

test('a photo, a problem and a corrected number follow a completion that is still unsent', async ({
  cab,
  company,
  driver,
}) => {
  await company.addContainer('AB-21');
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  await completeJob(cab, job);
  await button(cab, 'Add to this job').click();
  await button(cab, 'Save').click();
  await expect(shown(cab, /^Still needed: a weight/)).toBeVisible();

  await addPhotos(cab);
  await expect(shown(cab, '1 of up to 9')).toBeVisible();
  await cab.getByRole('switch', { name: 'Report a problem' }).click();
  await fill(cab, { 'What is the problem?': 'Door hinge is bent' });
  await button(cab, 'Correct a number').click();
  await button(cab, 'AB-21').click();
  await button(cab, 'Back').click();
  await button(jobCard(cab, job), 'Open form').click();
  await expect(field(cab, 'Container placed')).toHaveValue('AB-21');
  await button(cab, 'Save').click();
  await expect(jobCard(cab, job)).toContainText(/Placed AB-21.*2 photos/s);

  await cab.context().setOffline(false);
  await expect(jobCard(cab, job)).toContainText('all sent');
  expect(await company.readOrder(job)).toMatchObject({
    placed_number: 'AB-21',
    problem: 'Door hinge is bent',
    needs_attention: true,
    photos: [{ uploaded: true }, { uploaded: true }],
  });
  expect(await containerNumbered(company, 'AB-12')).toMatchObject({ state: 'in_yard' });
});

test('the driver is told of work done on a job that had been put off, or at a changed address', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  await completeJob(cab, job);
  await company.editOrder(job, { date: addDays(company.today(), 14) });
  await company.admin.patch(`/sites/${job.site_id}`, { address: '11 Sample Street' });
  await cab.context().setOffline(false);

  await expect(notice(cab, 'Delivery #1: please note')).toContainText('11 Sample Street');
  const [{ flags }] = (await arrivalOf(company, job)).reports;
  expect(flags.map(({ reason }) => reason).sort()).toEqual(['address_changed', 'day_changed']);
});

test('an address that the driver has acknowledged is no change', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await button(cab, 'Start').click();
  await expect(field(cab, 'Container placed')).toBeVisible();
  await company.admin.patch(`/sites/${job.site_id}`, { address: '11 Sample Street' });
  await button(notice(cab, 'Site: now 11 Sample Street'), "I've seen the change").click();
  await button(cab, 'AB-12').click();
  await addPhotos(cab);
  await button(cab, 'Complete').click();

  expect(await arrivalOf(company, job)).toMatchObject({
    needs_attention: false,
    reports: [{ site_address: '11 Sample Street' }],
  });
});

test('History keeps all that was entered, after the job is reopened and the site edited', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await fillInJob(cab, job, { 'Container placed': 'ab-12', 'Weight note (optional)': '3 t' });
  await cab.getByRole('switch', { name: 'Report a problem' }).click();
  await fill(cab, { 'What is the problem?': 'Cracked kerb' });
  await button(cab, 'Complete').click();
  await expect(jobCard(cab, job)).toContainText('all sent');
  await company.admin.patch(`/sites/${job.site_id}`, { address: '11 Sample Street' });
  await company.editOrder(job, { status: 'scheduled' });
  await expect(cab.getByTestId('day-summary')).toContainText('0 done');

  await cab.context().setOffline(true);
  await cab.reload();
  await openTab(cab, 'History');
  await expect(jobCard(cab, job)).toContainText(/1 Sample Street, Exampleton.*AB-12.*3 t/s);
  await jobCard(cab, job).click();
  for (const text of ['AB-12', '3 t', 'Cracked kerb', '1 photo']) {
    await expect(shown(cab, text)).toBeVisible();
  }
});

test('History says so when the office has taken the work back', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await fillInJob(cab, job, { 'Container placed': 'ab-12' });
  await button(cab, 'Complete').click();
  await expect(jobCard(cab, job)).toContainText('all sent');
  await company.editOrder(job, { status: 'scheduled', work_happened: false });

  await openTab(cab, 'History');
  await expect(jobCard(cab, job)).toContainText('Does not count');
  await jobCard(cab, job).click();
  await expect(cab.getByText('The office has taken this report back')).toBeVisible();
});

test('a job that the server does not know is said to be so, and stays readable', async ({
  server,
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  const body = JSON.stringify({ code: 'not_found', message: 'There is no such order' });
  server.faults.fail({ match: /POST \/orders\//, status: 404, type: 'application/json', body });
  await fillInJob(cab, job, { 'Container placed': 'ab-12', 'Weight note (optional)': '3 t' });
  await button(cab, 'Complete').click();

  await expect(notice(cab, 'The office does not have your report')).toContainText('History');
  await openTab(cab, 'History');
  await expect(jobCard(cab, job)).toContainText(/Not received.*AB-12.*3 t/s);
});
