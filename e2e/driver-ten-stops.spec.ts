import { SLOTS_OF, type OrderType } from '@dispatch/domain';
import type { Locator, Page } from '@playwright/test';
import type { TestCompany } from '../server/test/support/company';
import { button, field, openTab, tapTwice } from './support/controls';
import { containerNumbered, jobCard, offlineBanner, plainJpeg, test } from './support/driver';
import { expect } from './support/fixtures';

const TYPES: OrderType[] = ['delivery', 'exchange', 'pickup', 'empty_return'];
const STOPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const [BLOCKED_STOP, WEIGHED_STOP] = [5, 3];
const isOffline = (stop: number) => stop >= 3 && stop <= 7;

/** Each stop has its own site. The yard has a new container for each stop that needs one. */
async function planStop(company: TestCompany, driver: { id: string }, stop: number) {
  const type = TYPES[(stop - 1) % TYPES.length];
  const site = await company.addSite(
    `Rowntree Scaffolding & Sons ${stop}`,
    `${stop} Old Foundry Yard, Nether Sample`,
  );
  await company.admin.patch(`/customers/${site.customer_id}`, { phone: '01632 960123' });
  await company.admin.patch(`/sites/${site.id}`, {
    access_notes: 'Gate code 4711. Reverse in from Kiln Way, mind the low cable.',
  });
  const numbers = { placed: `NEW-${stop}`, collected: `OLD-${stop}` };
  const slots = SLOTS_OF[type];
  if (slots.includes('placed')) await company.addContainer(numbers.placed);
  if (slots.includes('collected')) {
    await company.addContainer(numbers.collected, {
      state: 'at_customer',
      current_site_id: site.id,
    });
  }
  const notes = stop % 2 === 0 ? 'Ring 20 minutes before' : null;
  const job = await company.addJob(driver, { type, site, sequence: stop, notes });
  return { stop, job, numbers: slots.map((slot) => [slot, numbers[slot]] as const) };
}

/** The button is where the thumb is, without any scrolling. */
async function tapInView(target: Locator): Promise<void> {
  await expect(target).toBeInViewport({ ratio: 1 });
  await tapTwice(target);
}

async function takePhoto(cab: Page): Promise<void> {
  const opening = cab.waitForEvent('filechooser');
  await tapTwice(button(cab, 'Camera'));
  await expect(cab.locator('input[type=file]')).toHaveCount(1);
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await plainJpeg() };
  await (await opening).setFiles(file);
  await expect(button(cab, 'Open photo 1')).toBeVisible();
}

test('a day of ten stops, half of it without signal, with every tap made twice', async ({
  cab,
  company,
  driver,
}, testInfo) => {
  test.slow();
  const picture = (name: string) => cab.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  const todayUrl = cab.url();
  const day = [];
  for (const stop of STOPS) day.push(await planStop(company, driver, stop));
  await expect(cab.getByTestId('day-summary')).toContainText('10 to do');
  await tapInView(button(cab, 'Got it'));

  for (const { stop, job, numbers } of day) {
    await cab.context().setOffline(isOffline(stop));
    await expect(offlineBanner(cab)).toHaveCount(isOffline(stop) ? 1 : 0);
    if (!isOffline(stop)) await expect(button(cab, /^Unsent/)).toHaveCount(0);
    await expect(cab.getByTestId(/^job-/).first()).toContainText(`Stop ${stop} `);
    await picture(`stop-${stop}-today`);
    await tapInView(button(jobCard(cab, job), 'Start'));

    if (stop === BLOCKED_STOP) {
      await tapTwice(button(cab, "Can't do this job"));
      await tapTwice(button(cab, 'Access blocked'));
      await picture(`stop-${stop}-form`);
      await tapInView(button(cab, 'Tell the office'));
      continue;
    }
    for (const [slot, number] of numbers) {
      await expect(field(cab, `Container ${slot}`)).toHaveValue('');
      await tapTwice(button(cab.getByTestId(`${slot}-number`), number));
    }
    await takePhoto(cab);
    await picture(`stop-${stop}-form`);
    await tapInView(button(cab, 'Complete'));
    await expect(cab.getByTestId('day-summary')).toBeVisible();

    if (stop === WEIGHED_STOP) {
      await tapTwice(button(jobCard(cab, job), 'Add to this job'));
      await field(cab, 'Weight note').fill('2,8 t');
      await picture(`stop-${stop}-addition`);
      await tapInView(button(cab, 'Save'));
      await expect(cab).toHaveURL(todayUrl);
      await cab.reload();
    }
  }

  await expect(button(cab, '9 done and sent')).toBeVisible();
  await expect(button(cab, 'Start again')).toBeInViewport();
  await picture('evening');
  for (const { stop, job, numbers } of day) {
    const order = await company.readOrder(job);
    const reports = order.reports.filter(({ state }) => state !== 'superseded');
    if (stop === BLOCKED_STOP) {
      expect(reports).toMatchObject([{ kind: 'attempt', problem: 'Access blocked' }]);
      continue;
    }
    expect(reports).toHaveLength(1);
    expect(order).toMatchObject({
      status: 'completed',
      needs_attention: false,
      problem: null,
      weight_note: stop === WEIGHED_STOP ? '2,8 t' : null,
      photos: [{ uploaded: true, source: 'camera' }],
      ...Object.fromEntries(numbers.map(([slot, number]) => [`${slot}_number`, number])),
    });
  }
  expect(await containerNumbered(company, `NEW-${BLOCKED_STOP}`)).toMatchObject({
    state: 'in_yard',
  });
  await openTab(cab, 'History');
  await expect(cab.getByTestId(/^job-/).filter({ visible: true }).first()).toContainText('#10');
  await picture('history');
});
