import type { Page } from '@playwright/test';
import { button, dialog, field, fill, tapTwice } from './support/controls';
import { addPhotos, jobCard, test } from './support/driver';
import { expect } from './support/fixtures';

/** Lists the controls that take a tap from now on. */
async function watchPresses(page: Page): Promise<() => Promise<string[]>> {
  const pressed = await page.evaluateHandle(() => {
    const names: string[] = [];
    const note = ({ target }: Event) => {
      const control = (target as Element).closest('[tabindex], input');
      if (control) names.push(control.ariaLabel ?? control.textContent.replace(/[^ -~]/gu, ''));
    };
    addEventListener('click', note, true);
    return names;
  });
  return () => pressed.jsonValue();
}

// The pause is short, so that a busy machine cannot stretch it into a deliberate second tap.
const PAUSE = 50;

test('the second tap of Start, of Continue and of Complete acts on nothing', async ({
  cab,
  company,
  driver,
}) => {
  for (const number of [1, 2, 3, 4, 5, 6]) await company.addContainer(`YD-${number}`);
  const job = await company.addJob(driver);
  const presses = await watchPresses(cab);

  await tapTwice(button(jobCard(cab, job), 'Start'), PAUSE);
  await expect(field(cab, 'Container placed')).toHaveValue('');
  expect(await presses()).toEqual(['Start']);

  await fill(cab, { 'Container placed': 'YD-1' });
  await addPhotos(cab);
  await cab.goto(`/app/jobs/${job.id}`);
  const later = await watchPresses(cab);
  await tapTwice(button(cab, 'Continue'), PAUSE);
  await expect(button(cab, 'Complete')).toBeVisible();
  expect(await later()).toEqual(['Continue']);

  await tapTwice(button(cab, 'Complete'), PAUSE);
  await expect.poll(async () => (await company.readOrder(job)).status).toBe('completed');
  expect(await later()).toEqual(['Continue', 'Complete']);
});

test('with time standing still, a finger is stopped near its last tap and nowhere else', async ({
  cab,
}) => {
  await cab.clock.install();
  await cab.reload();
  const history = (await cab.getByRole('tab', { name: 'History' }).boundingBox())!;
  await cab.clock.pauseAt(Date.now() + 60_000);
  const presses = await watchPresses(cab);
  const [x, y] = [history.x + history.width - 5, history.y + 20];

  await cab.touchscreen.tap(x, y);
  await cab.clock.runFor(250);
  await cab.touchscreen.tap(x + 20, y);
  await cab.touchscreen.tap(history.x - 40, y);
  await expect.poll(presses).toEqual(['History', 'Today']);

  await cab.clock.runFor(1000);
  await cab.touchscreen.tap(history.x - 40, y);
  await expect.poll(presses).toEqual(['History', 'Today', 'Today']);
});

test('the second tap of Mark handled does not undo it', async ({ office, company, driver }) => {
  const job = await company.addJob(driver);
  await driver.post(`/orders/${job.id}/complete`, company.completionOf(job, { problem: 'Gate bent' }));
  await office.goto(`/app/orders/${job.id}`);
  const presses = await watchPresses(office);
  await tapTwice(button(office, 'Mark handled'), PAUSE);
  await expect(button(office, 'Mark as not handled')).toBeVisible();
  expect(await presses()).toEqual(['Mark handled']);
});

test('a dialog that closes late is guarded from when it closes', async ({ office, company }) => {
  const order = await company.addOrder();
  await office.clock.install();
  await office.goto(`/app/orders/${order.id}`);
  await button(office, 'Cancel order').click();
  await field(office, 'Reason').fill('Rang off');
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await office.context().route(`/orders/${order.id}`, async (route) => {
    await answered;
    await route.continue();
  });
  const confirm = button(dialog(office), 'Cancel order');
  await confirm.hover();
  const { x, y, width, height } = (await confirm.boundingBox())!;
  const isCovered = () =>
    office.evaluate(
      ([left, top]) => !document.body.contains(document.elementFromPoint(left, top)),
      [x + width / 2, y + height / 2],
    );
  await office.clock.pauseAt(Date.now() + 60_000);

  await confirm.click();
  await office.clock.runFor(1000);
  expect(await isCovered()).toBe(false);
  answer();
  await expect(office.getByRole('dialog')).toHaveCount(0);
  expect(await isCovered()).toBe(true);
});
