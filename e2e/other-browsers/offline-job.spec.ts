import sharp from 'sharp';
import { PASSWORD } from '../../server/test/support/company';
import { arrivalOf, plainJpeg } from '../support/driver';
import { expect as expectSoon, test } from '../support/fixtures';
import { startFirefox, startWebKit, type RemoteBrowser } from './browsers';
import { startRelay } from './relay';

const expect = expectSoon.configure({ timeout: 90_000 });

/** The middle of the control with this name, once a tap there would reach it. Runs in the page. */
function freeSpotOn(name: string): [number, number] | null {
  for (const control of document.querySelectorAll('button, input')) {
    // Icons are characters of a font.
    const label = control.getAttribute('aria-label') ?? control.textContent.replace(/[^ -~]/gu, '');
    if (label !== name) continue;
    control.scrollIntoView({ block: 'center' });
    const { x, y, width, height } = control.getBoundingClientRect();
    const spot: [number, number] = [Math.round(x + width / 2), Math.round(y + height / 2)];
    if (control.contains(document.elementFromPoint(...spot))) return spot;
  }
  return null;
}

/** Answers the next file chooser with this photo. Runs in the page. */
function chooseNext(base64: string): void {
  addEventListener(
    'click',
    (event) => {
      const input = event.target as HTMLInputElement;
      if (input.type !== 'file') return;
      event.preventDefault();
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const chosen = new DataTransfer();
      chosen.items.add(new File([bytes], 'skip.jpg', { type: 'image/jpeg' }));
      input.files = chosen.files;
      input.dispatchEvent(new Event('change'));
    },
    true,
  );
}

function driverAt(browser: RemoteBrowser) {
  async function find(name: string): Promise<[number, number]> {
    let spot: [number, number] | null = null;
    const look = async () => (spot = await browser.run(freeSpotOn, name));
    await expect.poll(look, `"${name}" can be tapped`).not.toBeNull();
    return spot!;
  }
  const tap = async (name: string) => browser.click(...(await find(name)));
  return {
    find,
    tap,
    fill: (name: string, text: string) => tap(name).then(() => browser.type(text)),
    sees: (text: string) =>
      expect.poll(() => browser.run(() => document.body.innerText)).toContain(text),
  };
}

/** Red on top once upright, stored on its side as a phone would. */
async function sidewaysJpeg(): Promise<Buffer> {
  return sharp(await plainJpeg('blue', 4000, 3000))
    .composite([{ input: await plainJpeg('red', 2000, 3000), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

for (const [name, start] of Object.entries({ WebKit: startWebKit, Firefox: startFirefox })) {
  test(`in ${name}, a job done offline outlives a reload, and its photo arrives upright`, async ({
    server,
    company,
  }) => {
    const dana = await company.addDriver();
    const job = await company.addJob(dana);
    await company.addContainer('AB-12');
    const relay = await startRelay(server.url);
    const browser = await start();
    try {
      const { find, tap, fill, sees } = driverAt(browser);
      await browser.open(`${relay.url}/app/`);
      await fill('E-mail', dana.user.email);
      await fill('Password', PASSWORD);
      await tap('Sign in');
      await find('Start');
      await expect.poll(() => browser.run(() => !!navigator.serviceWorker.controller)).toBe(true);

      relay.setSignal(false);
      await sees('Offline');
      await tap('Start');
      await fill('Container placed', 'ab-12');
      await browser.run(chooseNext, (await sidewaysJpeg()).toString('base64'));
      await sees('In yard');
      await tap('Gallery');
      await find('Open photo 1');
      await tap('Complete');
      await sees('pending sync');

      await browser.reload();
      await sees('pending sync');
      expect(await company.readOrder(job)).toMatchObject({ status: 'assigned' });

      relay.setSignal(true);
      const { placed_number, photos } = await arrivalOf(company, job);
      expect([placed_number, photos.length]).toEqual(['AB-12', 1]);
      const photo = sharp(await (await fetch(server.url + photos[0].url)).arrayBuffer());
      expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 });
      const topRight = photo.extract({ left: 1499, top: 0, width: 1, height: 1 });
      const [red, , blue] = await topRight.raw().toBuffer();
      expect(red - blue).toBeGreaterThan(200);
    } finally {
      relay.close();
      await browser.close();
    }
  });
}
