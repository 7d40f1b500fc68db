import { expect, type Locator, type Page } from '@playwright/test';
import { button, choose, dialog, fill } from './controls';

export const orderRow = (scope: Page | Locator, number: number) =>
  button(scope, new RegExp(`^#${number} `));

export async function openOrder(page: Page, number: number) {
  await orderRow(page, number).click();
  await expect(page.getByRole('heading', { name: `Order #${number}` })).toBeVisible();
}

/** In the order editor. */
export async function addCustomerInline(page: Page, name: string, address: string) {
  await button(page, /^Customer: /).click();
  await button(dialog(page), 'New customer').click();
  await fill(dialog(page), { Name: name, 'Site address': address });
  await button(dialog(page), 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** In the order editor, once it has a customer with one site: a delivery for today. */
export async function describeDelivery(page: Page, containerType: string) {
  await expect(button(page, /^Site address: (?!Choose|Loading)/)).toBeVisible();
  await page.getByRole('radio', { name: 'Delivery' }).click();
  await choose(page, 'Container type', containerType);
  await page.getByRole('radio', { name: 'Today' }).click();
}

export const linkIn = (mail: { text: string }) => mail.text.match(/http\S+/)![0];

/** Cuts it off outside the browser's network stack, which would quietly resend a dropped request. */
export async function loseNextReply(page: Page, path: string, method = 'POST') {
  let isLost = false;
  await page.context().route(path, (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    return route.fetch().then(() => route.abort());
  });
}

/** Taps "Add photo" and picks these files. */
export async function addPhotos(page: Page, scope: Page | Locator, files: Record<string, Buffer>) {
  const chooser = page.waitForEvent('filechooser');
  await button(scope, 'Add photo').click();
  const picked = Object.entries(files).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'image/jpeg',
  }));
  await (await chooser).setFiles(picked);
}
