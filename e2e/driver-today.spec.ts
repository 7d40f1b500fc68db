import { button, openTab, shown } from './support/controls';
import { completeJob, goOfflineWith, jobCard, notice, test } from './support/driver';
import { expect } from './support/fixtures';

test('after five jobs Today opens at the next stop, with its notes, maps and phone', async ({
  cab,
  company,
  driver,
}) => {
  const site = await company.addSite('Ring First Ltd', '6 Mill Lane');
  await company.admin.patch(`/customers/${site.customer_id}`, { phone: '01632 960123' });
  for (const sequence of [1, 2, 3, 4, 5]) {
    const job = await company.addJob(driver, { sequence });
    await completeJob(cab, job, { 'Container placed': `${sequence}`.repeat(4) });
  }
  const next = await company.addJob(driver, { sequence: 6, site, notes: 'Ring 20 minutes before' });
  await button(cab, 'Got it').click();
  await expect(button(cab, '5 done and sent')).toBeVisible();
  await cab.reload();

  await expect(cab.getByTestId(/^job-/)).toHaveText([/#6.*Ring 20 minutes before/]);
  for (const name of ['Open in maps', 'Call 01632 960123', 'Start']) {
    await expect(button(jobCard(cab, next), name)).toBeInViewport({ ratio: 1 });
  }
  await button(cab, '5 done and sent').click();
  await expect(cab.getByTestId(/^job-/).first()).toContainText(/#5.*1 photo.*all sent/s);
  await button(cab, '5 done and sent').click();

  await button(cab, 'Start').click();
  await expect(shown(cab, 'Ring 20 minutes before')).toBeInViewport();
  await expect(button(cab, 'Open in maps')).toBeInViewport();
  await expect(button(cab, 'Call 01632 960123')).toBeInViewport();
});

test('unsent work is not folded, and does not push the next stop away', async ({
  cab,
  company,
  driver,
}) => {
  const jobs = [];
  for (const sequence of [1, 2, 3]) jobs.push(await company.addJob(driver, { sequence }));
  await goOfflineWith(cab, jobs[2]);
  await completeJob(cab, jobs[0], { 'Container placed': '1111' });
  await completeJob(cab, jobs[1], { 'Container placed': '2222' });

  await expect(cab.getByTestId(/^job-/)).toHaveText([
    /#3/,
    /#1.*pending sync/s,
    /#2.*pending sync/s,
  ]);
  await cab.context().setOffline(false);
  await expect(button(cab, '2 done and sent')).toBeVisible();
  await expect(cab.getByTestId(/^job-/)).toHaveText([/#3/]);
});

test('a completed job shows its photo count, and its photos when there is signal', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await completeJob(cab, job, undefined, 2);
  await expect(jobCard(cab, job)).toContainText(/2 photos.*all sent/s);
  await button(cab, /^Delivery #1/).click();
  const loaded = (images: HTMLImageElement[]) => images.map((image) => image.naturalWidth > 0);
  const photos = button(cab, /^Open photo/).locator('img');
  await expect.poll(() => photos.evaluateAll(loaded)).toEqual([true, true]);

  await cab.context().setOffline(true);
  await expect(shown(cab, 'Photos show when there is a signal.')).toBeVisible();
  await expect(shown(cab, '2 photos')).toBeVisible();
});

test('a job shows the container that the office expects, and still preselects none', async ({
  cab,
  company,
  driver,
}) => {
  const site = await company.addSite();
  const here = { state: 'at_customer', current_site_id: site.id } as const;
  await company.addContainer('AB-1', here);
  const { id } = await company.addContainer('AB-2', here);
  const job = await company.addJob(driver, { type: 'pickup', site, expected_container_id: id });

  await expect(jobCard(cab, job)).toContainText('AB-2');
  await button(cab, 'Start').click();
  await expect(shown(cab, 'The office expects AB-2')).toBeVisible();
  await expect(button(cab, /^AB-\d$/)).toHaveText(['AB-2', 'AB-1']);
});

test('what the office did while the app was closed stays marked until it is seen', async ({
  cab,
  company,
  driver,
}) => {
  const marek = await company.addDriver('Marek Mover');
  const jobs = [];
  for (const sequence of [1, 2, 3, 4]) jobs.push(await company.addJob(driver, { sequence }));
  const [moved, cancelled, taken, priced] = jobs;
  await expect(notice(cab, '4 jobs added')).toBeVisible();
  await button(cab, 'Got it').click();
  const news = notice(cab, 'From the office');
  await expect(news).toHaveCount(0);
  await cab.goto('about:blank');

  const site = await company.addSite('Other Builders', '2 Mill Lane');
  await company.editOrder(moved, { customer_id: site.customer_id, site_id: site.id });
  await company.editOrder(cancelled, { status: 'cancelled', cancel_reason: 'Customer rang' });
  await company.editOrder(taken, { driver_id: marek.id });
  await company.editOrder(priced, { price_note: '€ 999' });
  await company.addJob(driver);
  await cab.goto('/app/');
  await expect(news).toContainText('1 job added');
  await cab.reload();

  for (const line of ['#1 has changed', '#2 was cancelled', '#3 is no longer yours']) {
    await expect(news).toContainText(line);
  }
  await expect(news).not.toContainText('#4');
  await expect(jobCard(cab, moved)).toContainText(
    'Site: now 2 Mill Lane (was 1 Sample Street, Exampleton)',
  );

  await jobCard(cab, cancelled).click();
  await expect(notice(cab, 'Reason: Customer rang')).toBeVisible();
  await button(cab, 'Back').click();
  await expect(news).not.toContainText('#2');
  await button(cab, 'Got it').click();
  await expect(news).toHaveCount(0);
  await expect(jobCard(cab, taken)).toHaveCount(0);
  await expect(jobCard(cab, moved)).not.toContainText('Site: now');
});

test('several notices are counted, and a refusal does not hide a stuck photo', async ({
  server,
  cab,
  company,
  driver,
}) => {
  const [first, second] = [await company.addJob(driver), await company.addJob(driver)];
  await goOfflineWith(cab, second);
  for (const job of [first, second]) {
    await completeJob(cab, job, { 'Container placed': `${job.number}`.repeat(4) });
    await company.editOrder(job, { status: 'cancelled', cancel_reason: 'Customer rang' });
  }
  const body = JSON.stringify({ code: 'too_large', message: 'The photo is too large' });
  server.faults.fail({ match: /\/photos/, status: 413, type: 'application/json', body });
  await cab.context().setOffline(false);
  await expect(shown(cab, '2 notices')).toBeInViewport();
  const refusal = notice(cab, 'Delivery #1: completion refused');
  await expect(refusal).toContainText('A photo is stuck: The photo is too large');

  await openTab(cab, 'History');
  await jobCard(cab, first).click();
  await expect(refusal).toContainText(/cancelled by the office.*A photo is stuck/s);
  await expect(shown(cab, /nothing more to do/)).toHaveCount(0);
  server.faults.clear();
  await button(refusal, 'Retry').click();
  await expect.poll(() => company.readOrder(first)).toMatchObject({ photos: [{ uploaded: true }] });
});
