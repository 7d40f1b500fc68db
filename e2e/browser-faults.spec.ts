import type { Locator } from '@playwright/test';
import { button, dialog, field, shown } from './support/controls';
import { arrivalOf, completeJob, goOfflineWith, jobCard, test } from './support/driver';
import { expect } from './support/fixtures';

test("a device that lacks the company's time zone still does its jobs", async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await cab.addInitScript(() => {
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct(Format, [locale, options]) {
        if ((options?.timeZone ?? 'UTC') !== 'UTC') throw new RangeError('Invalid time zone');
        return new Format(locale, options);
      },
    });
  });
  await cab.reload();
  await completeJob(cab, job);
  await arrivalOf(company, job);
});

test('an error while drawing shows a way on, and leaves unsent work alone', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  await completeJob(cab, job);
  // Dates in words are written only while drawing, and the error screen writes none.
  const mend = await cab
    .getByRole('tab', { name: 'History' })
    .evaluateHandle((tab: HTMLElement) => {
      const { prototype } = Intl.DateTimeFormat;
      const working = Object.getOwnPropertyDescriptor(prototype, 'format')!;
      Object.defineProperty(prototype, 'format', {
        get() {
          if (this.resolvedOptions().month === 'short') throw new Error('Out of ink');
          return working.get!.call(this);
        },
      });
      tab.click();
      return () => void Object.defineProperty(prototype, 'format', working);
    });
  await expect(shown(cab, 'Error: Out of ink')).toBeVisible();
  await expect(button(cab, 'Sign out')).toBeVisible();

  await mend.evaluate((run) => run());
  await button(cab, 'Start again').click();
  await expect(jobCard(cab, job)).toContainText('pending sync');
  await cab.context().setOffline(false);
  await arrivalOf(company, job);
});

test("Complete and a dialog's buttons stay above a keyboard that covers the page, as Safari's does", async ({
  cab,
  company,
  driver,
}) => {
  const coverAllBut = (height: number) =>
    cab.evaluate((value) => {
      Object.defineProperty(visualViewport, 'height', { value, configurable: true });
      visualViewport!.dispatchEvent(new Event('resize'));
    }, height);
  const footOf = (control: Locator) => control.boundingBox().then((box) => box!.y + box!.height);

  await button(jobCard(cab, await company.addJob(driver)), 'Start').click();
  await field(cab, 'Container placed').focus();
  await coverAllBut(400);
  expect(await footOf(button(cab, 'Complete'))).toBeLessThanOrEqual(400);
  await expect(field(cab, 'Container placed')).toBeInViewport({ ratio: 0.9 });
  await coverAllBut(740);
  expect(await footOf(button(cab, 'Complete'))).toBeGreaterThan(700);

  await cab.goto('/app/profile');
  await button(cab, 'Sign out').click();
  await coverAllBut(300);
  await expect.poll(() => footOf(button(dialog(cab), 'Cancel'))).toBeLessThanOrEqual(300);
});
