import type { Page } from '@playwright/test';

/** How often the page is pressed while `work` runs. Typing does not count. */
export async function countTaps(page: Page, work: () => Promise<unknown>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const counter = { taps: 0 };
    addEventListener('pointerdown', () => counter.taps++, true);
    return counter;
  });
  await work();
  return counter.evaluate(({ taps }) => taps);
}
