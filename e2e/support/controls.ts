import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the page. */
export const shown = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

/** The dialog in front. */
export const dialog = (page: Page) => page.getByRole('dialog').last();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function fill(scope: Scope, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(scope, name).fill(value);
}

/** Opens the picker behind a field and chooses from it. */
export async function choose(page: Page, label: string, choice: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  await dialog(page).getByRole('button', { name: choice }).first().click();
}

/** Taps a `YYYY-MM-DD` in the open calendar, which counts months from 0. */
export async function tapDay(page: Page, date: string) {
  const [year, month = 1, day] = date.split('-').map(Number);
  await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
}

/** Taps a control, and a moment later the same spot again, whatever stands there by then. */
export async function tapTwice(target: Locator, pause = 250) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const tap = () => target.page().mouse.click(x + width / 2, y + height / 2);
  await tap();
  await target.page().waitForTimeout(pause);
  await tap();
}
