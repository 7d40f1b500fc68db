import type { Page } from '@playwright/test';
import { button, dialog, field, openTab, shown } from './support/controls';
import { expect, signIn, submitSignIn, tablet, test } from './support/fixtures';

/** Presses Back or Forward, and waits until the app has brought the browser to where it was. */
function bounce(page: Page, step: -1 | 1): Promise<void> {
  return page.evaluate((delta) => {
    const { navigation } = window as any;
    const { index } = navigation.currentEntry;
    history.go(delta);
    return new Promise((resolve) =>
      navigation.addEventListener('currententrychange', ({ from }) => {
        if (from.index !== index && navigation.currentEntry.index === index) resolve();
      }),
    );
  }, step);
}

test('Back closes a dialog, asks first if there is text, and then goes back', async ({
  office,
}) => {
  await openTab(office, 'Customers');
  await button(office, 'New customer').click();
  await expect(dialog(office)).toBeVisible();
  await bounce(office, -1);
  await expect(office.getByRole('dialog')).toHaveCount(0);
  await expect(office).toHaveURL(/customers$/);

  await button(office, 'New customer').click();
  await field(office, 'Name').fill('Example Roofing');
  await bounce(office, -1);
  await button(office, 'Keep editing').click();
  await expect(field(office, 'Name')).toHaveValue('Example Roofing');
  await expect(field(office, 'Name')).toBeFocused();
  await expect(office).toHaveURL(/customers$/);
  await bounce(office, -1);
  await button(office, 'Discard').click();
  await expect(office.getByRole('dialog')).toHaveCount(0);
  await expect(office).toHaveURL(/customers$/);

  await office.goBack();
  await expect(office.getByRole('tab', { name: 'Orders' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('Forward leaves no dialog over another screen', async ({ office }) => {
  await openTab(office, 'Team');
  await expect(office).toHaveURL(/team$/);
  await button(office, 'Settings').click();
  await expect(office).toHaveURL(/settings$/);
  await office.goBack();
  await button(office, 'Invite driver').click();
  await field(dialog(office), 'E-mail').fill('new@example.com');
  await bounce(office, 1);
  await button(office, 'Keep editing').click();
  await expect(field(dialog(office), 'E-mail')).toHaveValue('new@example.com');
  await expect(office).toHaveURL(/team$/);
});

test('on the first page of a visit too, Back closes the dialog before it leaves', async ({
  office,
  company,
}) => {
  const order = await company.addOrder();
  const before = office.url();
  await office.goto(`/app/orders/${order.id}`);
  await button(office, 'Cancel order').click();
  await field(office, 'Reason').fill('Rang off');
  await bounce(office, -1);
  await button(office, 'Discard').click();
  await expect(office.getByRole('heading', { name: `Order #${order.number}` })).toBeVisible();

  await office.evaluate(() => history.back());
  await expect(office).toHaveURL(before);
});

test('Back from an editor with text asks once, and a picker over it closes first', async ({
  office,
}) => {
  await button(office, 'New order').click();
  await field(office, 'Material').fill('Rubble');
  await button(office, /^Container type: /).click();
  await expect(dialog(office)).toBeVisible();
  await bounce(office, -1);
  await expect(office.getByRole('dialog')).toHaveCount(0);
  await expect(office).toHaveURL(/orders\/new$/);

  await bounce(office, -1);
  await button(office, 'Keep editing').click();
  await expect(field(office, 'Material')).toHaveValue('Rubble');
  await expect(office).toHaveURL(/orders\/new$/);
});

test('a typed date waits for Enter, and says what is wrong with it', async ({ office }) => {
  await button(office, 'New order').click();
  await button(office, /^Date: /).click();
  const typed = field(office, 'Or type it');
  await typed.pressSequentially('31/2/2031');
  await typed.press('Enter');
  await expect(shown(office, /^Enter a day, month and year/)).toBeVisible();
  await typed.clear();
  await typed.pressSequentially('12/11/2031');
  await typed.press('Enter');
  await expect(button(office, 'Date: Wed 12 Nov 2031')).toBeVisible();
});

/** The contrast of a text as WCAG counts it, with its opacity. Runs in the page. */
function contrastOnGrey(text: Element, ground: number): number {
  const { color, opacity } = getComputedStyle(text);
  const linear = (level: number) => ((level / 255 + 0.055) / 1.055) ** 2.4;
  const [red, green, blue] = color
    .match(/\d+/g)!
    .map((level) => linear(ground + (Number(level) - ground) * Number(opacity)));
  const ratio = (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05) / (linear(ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test("the calendar's month can be read in light and dark", async ({ office }) => {
  await button(office, 'New order').click();
  await button(office, /^Date: /).click();
  const month = dialog(office)
    .getByText(/^[A-Z][a-z]+ \d{4}$/)
    .first();
  for (const [colorScheme, ground] of [
    ['light', 0xff],
    ['dark', 0x1e],
  ] as const) {
    await office.emulateMedia({ colorScheme });
    await expect.poll(() => month.evaluate(contrastOnGrey, ground)).toBeGreaterThan(4.5);
  }
});

test('Space selects a chip and flips a switch', async ({ office }) => {
  const darkMode = office.getByRole('switch', { name: 'Dark mode' });
  await darkMode.press('Space');
  await expect(darkMode).toBeChecked();
  await button(office, 'New order').click();
  const pickup = office.getByRole('radio', { name: 'Pickup' });
  await pickup.press('Space');
  await expect(pickup).toBeChecked();
});

test("signing in from a record's link lands on that record", async ({ openDevice, company }) => {
  const order = await company.addOrder();
  const page = await openDevice(tablet);
  await page.goto(`/app/orders/${order.id}`);
  await submitSignIn(page, company.admin.user.email);
  await expect(page.getByRole('heading', { name: `Order #${order.number}` })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}$`));
  await button(page, 'Back').click();
  await expect(page.getByRole('tablist')).toBeVisible();
});

test("a driver who signs in from the office's link lands on Today", async ({
  openDevice,
  company,
}) => {
  const [order, driver] = [await company.addOrder(), await company.addDriver()];
  const page = await openDevice(tablet);
  await page.goto(`/app/orders/${order.id}`);
  await signIn(page, driver.user.email);
  await expect(page).toHaveURL(/today$/);
});
