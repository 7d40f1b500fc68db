import type { Locator, Page } from '@playwright/test';
import { button, dialog, field, fill, openTab, spotOn, withinGuardTime } from './support/controls';
import { addPhotos, arrivalOf, jobCard, test as base } from './support/driver';
import { expect, signIn, tablet } from './support/fixtures';

const test = base.extend({
  async office({ openDevice, company }, provide) {
    const page = await openDevice({ ...tablet, hasTouch: true });
    await signIn(page, company.admin.user.email);
    await provide(page);
  },
});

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

const isGuarded = (page: Page, spot: [number, number]) =>
  page.evaluate((at) => !document.body.contains(document.elementFromPoint(...at)), spot);

/** Taps a button, and nearly the same spot once `next` shows. Says which controls took a tap. */
async function tapAgainAt(next: Locator, target: Locator): Promise<string[]> {
  const page = target.page();
  const [x, y] = await spotOn(target);
  const presses = await watchPresses(page);
  await withinGuardTime(page, async () => {
    await page.touchscreen.tap(x, y);
    await expect(next).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect.poll(() => isGuarded(page, [x + 10, y - 10])).toBe(true);
    await page.touchscreen.tap(x + 10, y - 10);
  });
  return presses();
}

test('the second tap of Start, of Continue and of Complete acts on nothing', async ({
  cab,
  company,
  driver,
}) => {
  for (const number of [1, 2, 3, 4, 5, 6]) await company.addContainer(`YD-${number}`);
  const job = await company.addJob(driver);
  const complete = button(cab, 'Complete');

  expect(await tapAgainAt(button(cab, 'YD-1'), button(jobCard(cab, job), 'Start'))).toEqual([
    'Start',
  ]);
  await expect(field(cab, 'Container placed')).toHaveValue('');

  await fill(cab, { 'Container placed': 'YD-1' });
  await addPhotos(cab);
  await cab.goto(`/app/jobs/${job.id}`);
  expect(await tapAgainAt(complete, button(cab, 'Continue'))).toEqual(['Continue']);
  expect(await tapAgainAt(cab.getByTestId('day-summary'), complete)).toEqual(['Complete']);
  expect(await arrivalOf(company, job)).toMatchObject({ placed_number: 'YD-1' });
});

test('the second tap of "Tell the office" does not open History', async ({
  cab,
  company,
  driver,
}) => {
  await button(jobCard(cab, await company.addJob(driver)), 'Start').click();
  await button(cab, "Can't do this job").click();
  await button(cab, 'Access blocked').click();
  expect(await tapAgainAt(cab.getByRole('tablist'), button(cab, 'Tell the office'))).toEqual([
    'Tell the office',
  ]);
  await expect(cab).toHaveURL(/today$/);
});

test('the second tap of Mark handled does not undo it, nor does that of Save reopen', async ({
  office,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await driver.post(
    `/orders/${job.id}/complete`,
    company.completionOf(job, { problem: 'Gate bent' }),
  );
  await office.goto(`/app/orders/${job.id}`);
  const undo = button(office, 'Mark as not handled');
  expect(await tapAgainAt(undo, button(office, 'Mark handled'))).toEqual(['Mark handled']);

  await button(office, 'Edit price note').click();
  await dialog(office).getByRole('textbox').fill('180 net');
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await office
    .context()
    .route(`/orders/${job.id}`, (route) => answered.then(() => route.continue()));
  const save = await spotOn(button(dialog(office), 'Save'));
  await office.touchscreen.tap(...save);
  await expect(button(dialog(office), 'Save')).toHaveAttribute('aria-busy', 'true');
  await expect.poll(() => isGuarded(office, save)).toBe(false);

  // The dialog closes long after the tap, and the spot is guarded from then.
  await withinGuardTime(office, async () => {
    answer();
    await expect(office.getByRole('dialog')).toHaveCount(0);
    expect(await isGuarded(office, save)).toBe(true);
  });
});

test('the guard is up after 250 ms, and gone after 500', async ({ cab }) => {
  await cab.clock.install();
  await cab.reload();
  const spot = await spotOn(cab.getByRole('tab', { name: 'Today' }));
  await cab.clock.pauseAt(Date.now() + 60_000);

  await cab.touchscreen.tap(...spot);
  await expect.poll(() => isGuarded(cab, spot)).toBe(true);
  await cab.clock.runFor(250);
  expect(await isGuarded(cab, spot)).toBe(true);
  await cab.clock.runFor(250);
  expect(await isGuarded(cab, spot)).toBe(false);
});

test('quick taps that were meant all count: on neighbouring rows, and on a stepper', async ({
  office,
  company,
}) => {
  for (let count = 0; count < 3; count++) await company.addOrder();
  await openTab(office, 'Planning');
  await button(office, 'Select several').click();
  const rows = office.getByRole('checkbox', { name: /^#/ });
  await expect(rows).toHaveCount(3);
  const nextDay = await spotOn(button(office, 'Next day'));
  const [x, y] = await spotOn(rows.nth(1));

  await withinGuardTime(office, async () => {
    for (const offset of [-30, 0, 30]) await office.touchscreen.tap(x, y + offset);
    for (const row of await rows.all()) await expect(row).toBeChecked();

    const presses = await watchPresses(office);
    await office.touchscreen.tap(...nextDay);
    await office.touchscreen.tap(...nextDay);
    await expect.poll(presses).toEqual(['Next day', 'Next day']);
  });
});

test('after Escape, the button that opened a dialog opens it again at once', async ({ office }) => {
  await openTab(office, 'Customers');
  const spot = await spotOn(button(office, 'New customer'));
  await withinGuardTime(office, async () => {
    for (let round = 0; round < 2; round++) {
      await office.mouse.click(...spot);
      await expect(dialog(office)).toBeVisible();
      await office.keyboard.press('Escape');
      await expect(office.getByRole('dialog')).toHaveCount(0);
    }
  });
});
