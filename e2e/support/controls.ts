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

/** As in the app, whose timer is known by it. */
const GUARD_TIME = 500;

/** The tap guard does not run out during `work`, however long a busy machine takes over it. */
export async function withinGuardTime(page: Page, work: () => Promise<unknown>) {
  const release = await page.evaluateHandle((guardTime) => {
    const { setTimeout } = window;
    let resolve: () => void;
    const released = new Promise<void>((done) => (resolve = done));
    const holding = (run: () => void, delay?: number, ...rest: unknown[]) =>
      setTimeout(delay === guardTime ? () => released.then(run) : run, delay, ...rest);
    Object.assign(window, { setTimeout: holding });
    return () => {
      Object.assign(window, { setTimeout });
      resolve();
    };
  }, GUARD_TIME);
  await work();
  await release.evaluate((run) => run());
}

/** The middle of a control, once a tap there would reach it. */
export async function spotOn(target: Locator): Promise<[x: number, y: number]> {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

/** Taps a control, and 250 ms later the same spot again, whatever stands there by then. */
export async function tapTwice(target: Locator) {
  const page = target.page();
  const spot = await spotOn(target);
  await withinGuardTime(page, async () => {
    await page.mouse.click(...spot);
    await page.waitForTimeout(250);
    await page.mouse.click(...spot);
  });
}
