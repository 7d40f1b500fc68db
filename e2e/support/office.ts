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
