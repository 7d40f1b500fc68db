import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { noisyJpeg } from '../server/test/support/photos';
import { button, fill } from './support/controls';
import {
  addPhotos,
  arrivalOf,
  jobCard,
  notice,
  pickFiles,
  plainJpeg,
  test,
} from './support/driver';
import { expect, phone, signIn } from './support/fixtures';

/** Red on top once upright, stored turned on its side as a phone would. */
async function sidewaysJpeg(): Promise<Buffer> {
  const redHalf = { input: await plainJpeg('red', 2000, 3000), left: 0, top: 0 };
  return sharp(await plainJpeg('blue', 4000, 3000))
    .composite([redHalf])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

async function describe(bytes: Buffer) {
  const { format, width, height, orientation = 1 } = await sharp(bytes).metadata();
  const corner = sharp(bytes).extract({ left: width - 1, top: 0, width: 1, height: 1 });
  const channels = [...(await corner.raw().toBuffer())].map((value) => Math.round(value / 255));
  return { format, width, height, orientation, topRight: channels.join('') };
}

const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

async function openForm(page: Page, job: { number: number }): Promise<void> {
  await button(jobCard(page, job), 'Start').click();
  await fill(page, { 'Container placed': 'AB-12' });
}

test('photos arrive as upright JPEGs, and one that cannot be read costs no other', async ({
  cab,
  company,
  driver,
}) => {
  const job = await company.addJob(driver);
  await openForm(cab, job);
  const clear = { width: 50, height: 40, channels: 4, background: '#0000' } as const;
  const transparent = await sharp({ create: clear }).png().toBuffer();
  const tiny = await plainJpeg('lime', 8, 6);
  await pickFiles(cab, 'Gallery', [await sidewaysJpeg(), HEIC, tiny, transparent]);
  await expect(notice(cab, "1.jpg can't be read")).toBeVisible();
  await expect(button(cab, 'Open photo 3')).toBeVisible();
  await button(cab, 'Complete').click();

  const { photos } = await arrivalOf(company, job);
  const arrived = await Promise.all(
    photos.map(async ({ url }) => describe((await company.admin.call('GET', url!)).bytes)),
  );
  const upright = { format: 'jpeg', orientation: 1 };
  expect(arrived.sort((a, b) => b.width - a.width)).toEqual([
    { ...upright, width: 1500, height: 2000, topRight: '100' },
    { ...upright, width: 50, height: 40, topRight: '111' },
    { ...upright, width: 8, height: 6, topRight: '010' },
  ]);
});

test('backing out of the camera holds nothing up', async ({ cab, company, driver }) => {
  const job = await company.addJob(driver);
  await openForm(cab, job);
  const opening = cab.waitForEvent('filechooser');
  await button(cab, 'Camera').click();
  const input = (await opening).element();
  expect(await input.getAttribute('capture')).toBe('environment');
  await input.dispatchEvent('cancel');
  await expect(cab.locator('input[type=file]')).toHaveCount(0);

  await addPhotos(cab);
  await button(cab, 'Complete').click();
  await expect(jobCard(cab, job)).toContainText('all sent');
});

test('a photo that the browser has no room for is an error on the spot', async ({
  openDevice,
  server,
  company,
  driver,
}) => {
  const cab = await openDevice({ ...phone, serviceWorkers: 'block' });
  const devtools = await cab.context().newCDPSession(cab);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 300_000 });
  await signIn(cab, driver.user.email);
  await openForm(cab, await company.addJob(driver));
  await pickFiles(cab, 'Camera', [await noisyJpeg(2000, 1500)]);

  await expect(notice(cab, "Couldn't save to this device")).toBeVisible();
  await expect(button(cab, /^Open photo/)).toHaveCount(0);
});
