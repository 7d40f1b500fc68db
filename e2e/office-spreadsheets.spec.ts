import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { newCompany, uniqueJpeg } from '../server/test/support/company';
import { csvRows, recordsOf } from '../server/test/support/spreadsheets';
import { button, choose, dialog, openTab, shown } from './support/controls';
import { expect, signIn, tablet, test } from './support/fixtures';

async function pickFile(page: Page, buffer: Buffer) {
  await button(page, 'Import').filter({ visible: true }).click();
  const chooser = page.waitForEvent('filechooser');
  await button(dialog(page), 'Choose file').click();
  await (await chooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

async function exportAs(page: Page, format: string) {
  const download = page.waitForEvent('download');
  await button(dialog(page), format).click();
  const file = await download;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('customers move in: the encoding is asked, a column is changed, a bad row is left out', async ({
  office,
  company,
}) => {
  const file = 'Name;Ring;Mail;Street\nBäcker Dummy;0123 4;;4 Mill Lane\nBad Mail;;nope;';
  await openTab(office, 'Customers');
  await pickFile(office, Buffer.from(file, 'latin1'));
  await expect(dialog(office)).toContainText("This file's encoding is not UTF-8");
  await choose(office, 'Encoding', 'Western European (Windows)');
  await expect(dialog(office)).toContainText('Customers: 1 new, 0 changed, 0 unchanged');
  await expect(dialog(office)).toContainText('Row 3, Mail: Enter a valid e-mail address');
  await choose(office, 'Ring', 'Phone');
  expect(await recordsOf(company.admin, 'customers')).toEqual([]);

  await expect(button(office, 'Import without 1 row')).toHaveAttribute('aria-busy', 'false');
  await button(office, 'Import without 1 row').click();
  await expect(shown(office, 'Import finished')).toBeVisible();
  await button(dialog(office), 'Close').click();
  await expect(shown(office, 'Bäcker Dummy')).toBeVisible();

  await button(office, 'Export').filter({ visible: true }).click();
  expect(csvRows((await exportAs(office, 'CSV')).bytes)).toMatchObject([
    { Customer: 'Bäcker Dummy', Phone: '0123 4', Address: '4 Mill Lane' },
  ]);
});

test('containers move in: the dates are asked, and a lost reply doubles nothing', async ({
  office,
  company,
  server,
}) => {
  await company.addSite('Dummy Decks', '4 Mill Lane');
  await openTab(office, 'Containers');
  await pickFile(
    office,
    Buffer.from('No.,Size,Customer,Since\n007,Skip 7 m3,Dummy Decks,03/04/2024'),
  );
  await expect(dialog(office)).toContainText('does the day or the month come first?');
  await choose(office, 'Dates', 'Day first');
  await expect(dialog(office)).toContainText('Containers: 1 new');

  server.faults.dropReply({ match: /POST \/imports/ });
  await button(dialog(office), 'Import').click();
  await expect(dialog(office)).toContainText('Run it again to finish it');
  server.faults.clear();
  await button(dialog(office), 'Import').click();
  await expect(shown(office, 'Import finished')).toBeVisible();
  expect(await recordsOf(company.admin, 'containers')).toEqual([
    "'007|Skip 7 m³|At customer|Dummy Decks|4 Mill Lane|2024-04-03",
  ]);
});

test("last month's work is one tap from the Export button", async ({ openDevice, server }) => {
  server.clock.set('2030-02-28T12:00:00Z');
  const company = await newCompany(server);
  const driver = await company.addDriver();
  const job = await company.addJob(driver);
  await driver.post(`/orders/${job.id}/complete`, company.completionOf(job));
  server.clock.set('2030-03-02T12:00:00Z');
  await company.addOrder();
  const office = await openDevice(tablet);
  await signIn(office, company.admin.user.email);

  await button(office, 'Export').click();
  const workbook = await exportAs(office, 'Excel (xlsx)');
  expect(workbook.name).toBe('work-2030-02-01-to-2030-02-28.xlsx');
  expect(workbook.bytes.toString('latin1', 0, 2)).toBe('PK');

  await button(office, 'Export').click();
  expect(csvRows((await exportAs(office, 'CSV')).bytes)).toMatchObject([{ Order: '1' }]);

  await button(office, 'Export').click();
  await office.getByRole('radio', { name: 'Changed since' }).click();
  await button(dialog(office), 'CSV').click();
  await expect(dialog(office)).toContainText('Choose the day to begin with');
  await button(office, 'Day of your last export: Choose').click();
  await office.getByLabel('Or type it').fill('01/03/2030');
  await button(office, 'OK').click();
  expect(csvRows((await exportAs(office, 'CSV')).bytes)).toEqual([]);
});

for (const count of [1, 10]) {
  test(`a proof with ${count} photos prints on one sheet`, async ({ office, company }) => {
    const driver = await company.addDriver();
    const site = await company.addSite('A long name '.repeat(8), 'A long address '.repeat(8));
    const delivery = await company.addJob(driver, { site });
    await driver.post(`/orders/${delivery.id}/complete`, company.completionOf(delivery));
    const job = await company.addJob(driver, { site, type: 'exchange' });
    const completion = company.completionOf(job, { collected_number: 'P-1' });
    const photos = Array.from({ length: count }, () => ({
      id: randomUUID(),
      taken_at: completion.at,
    }));
    await driver.post(`/orders/${job.id}/complete`, { ...completion, photos });
    for (const { id } of photos) await driver.upload(job.id, id, await uniqueJpeg());

    await office.goto(`/app/orders/${job.id}`);
    const opened = office.context().waitForEvent('page');
    await button(office, 'Proof').click();
    const proof = await opened;
    await proof.waitForLoadState();
    await expect(proof.getByRole('heading', { name: 'Proof of work, order 2' })).toBeVisible();
    await expect(proof.getByRole('heading', { name: 'Delivery of P-1' })).toBeVisible();
    const loaded = await proof.$$eval('img', (all) => all.filter((img) => img.naturalWidth).length);
    expect(loaded).toBe(count);

    await proof.evaluate(() => void (window.print = () => void (document.title = 'Printed')));
    await button(proof, 'Print or save as PDF').click();
    await expect(proof).toHaveTitle('Printed');
    for (const format of ['A4', 'Letter']) {
      const pdf = (await proof.pdf({ format })).toString('latin1');
      expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(1);
    }
  });
}
