import { HOUR, messages } from '@dispatch/domain';
import type { Locator } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { newCompany, uniqueJpeg } from '../server/test/support/company';
import { button, choose, dialog, field, fill, openTab, shown, tapDay } from './support/controls';
import { expect, phone, signIn, tablet, test } from './support/fixtures';
import { addPhotos, describeDelivery, loseNextReply, openOrder, orderRow } from './support/office';

const OFFLINE = 'Offline – showing what was last loaded.';

test('a write that fails says so and keeps the form', async ({ office, company, server }) => {
  await button(office, 'New order').click();
  await field(office, 'Material').fill('Rubble');
  server.faults.fail({ match: /POST \/orders/, times: 1 });
  await button(office, 'Save draft').click();
  await expect(shown(office, messages.noAnswer)).toBeVisible();
  await expect(field(office, 'Material')).toHaveValue('Rubble');

  await button(office, 'Save draft').click();
  await expect(orderRow(office, 1)).toBeVisible();
  expect((await company.admin.get('/orders')).items).toMatchObject([{ material: 'Rubble' }]);
});

test('an order whose reply is lost is created once, with what was typed since', async ({
  office,
  company,
}) => {
  await company.addSite();
  await button(office, 'New order').click();
  await choose(office, 'Customer', 'Example Builders');
  await loseNextReply(office, '/orders');
  await button(office, 'Save draft').click();
  await expect(shown(office, messages.noAnswer)).toBeVisible();
  expect((await company.admin.get('/orders')).items).toHaveLength(1);

  await describeDelivery(office, company.type.name);
  await button(office, 'Schedule').click();
  await expect(orderRow(office, 1)).toContainText('Scheduled');
  expect((await company.admin.get('/orders')).items).toMatchObject([
    { number: 1, type: 'delivery' },
  ]);
});

test("saving again after a lost reply does not overwrite a colleague's change", async ({
  office,
  company,
}) => {
  await button(office, 'New order').click();
  await field(office, 'Material').fill('Rubble');
  await loseNextReply(office, '/orders');
  await button(office, 'Save draft').click();
  await expect(shown(office, messages.noAnswer)).toBeVisible();
  const [{ id, version }] = (await company.admin.get('/orders')).items;
  await company.admin.patch(`/orders/${id}`, { version, notes: 'Gate code 1' });

  await field(office, 'Material').fill('Timber');
  await button(office, 'Save draft').click();
  await expect(shown(office, messages.staleOrder)).toBeVisible();
  await expect(field(office, 'Notes for the driver')).toHaveValue('Gate code 1');
  await button(office, 'Save draft').click();
  await expect(orderRow(office, 1)).toBeVisible();
  expect((await company.admin.get('/orders')).items).toMatchObject([
    { material: 'Timber', notes: 'Gate code 1' },
  ]);
});

test("editing a customer leaves a colleague's change to another field standing", async ({
  office,
  company,
}) => {
  const customer = `/customers/${(await company.addSite()).customer_id}`;
  await office.goto(`/app${customer}`);
  await button(office, 'Edit').click();
  await company.admin.patch(customer, { phone: '0123' });
  await fill(dialog(office), { Name: 'Example Builders Ltd' });
  await button(dialog(office), 'Save').click();
  await expect
    .poll(() => company.admin.get(customer))
    .toMatchObject({ name: 'Example Builders Ltd', phone: '0123' });
});

test('a new customer and their site are saved together, once, whatever the network drops', async ({
  office,
  company,
  server,
}) => {
  const stored = () =>
    Promise.all(
      ['/customers', '/sites'].map(async (path) => (await company.admin.get(path)).items),
    );
  await openTab(office, 'Customers');
  await button(office, 'New customer').click();
  await fill(office, { Name: 'Example Builders', 'Site address': '1 Sample Street' });
  server.faults.fail({ match: /POST \/customers/, times: 1 });
  await button(office, 'Save').click();
  await expect(shown(office, messages.noAnswer)).toBeVisible();
  expect(await stored()).toEqual([[], []]);

  await loseNextReply(office, '/customers');
  await field(office, 'Site address').press('Enter');
  await expect.poll(stored).toMatchObject([{ length: 1 }, { length: 1 }]);
  await expect(button(office, 'Save')).toHaveAttribute('aria-busy', 'false');
  await expect(shown(office, messages.noAnswer)).toBeVisible();

  await fill(office, { 'Site address': '11 Sample Street' });
  await button(office, 'Save').click();
  await expect(office.getByRole('heading', { name: 'Sites' })).toBeVisible();
  expect(await stored()).toMatchObject([
    [{ name: 'Example Builders' }],
    [{ address: '11 Sample Street' }],
  ]);
});

for (const fault of ['fails', 'takes over 15 s']) {
  test(`a read that ${fault} leaves the last list under the banner`, async ({
    office,
    company,
    server,
  }) => {
    await company.addOrder();
    await expect(orderRow(office, 1)).toBeVisible();
    await openTab(office, 'Team');
    if (fault === 'fails') server.faults.fail({ match: /GET \/orders/ });
    else server.faults.delay(HOUR, { match: /GET \/orders/ });
    await company.addOrder();

    await openTab(office, 'Orders');
    await expect(shown(office, OFFLINE)).toBeVisible({ timeout: 60_000 });
    await expect(orderRow(office, 1)).toBeVisible();

    server.faults.clear();
    await expect(orderRow(office, 2)).toBeVisible({ timeout: 60_000 });
    await expect(shown(office, OFFLINE)).toHaveCount(0);
  });
}

const widthOf = (picture: Locator) =>
  picture.evaluate((image: HTMLImageElement) => image.naturalWidth);

test('a photo added by the office still opens after its link has expired', async ({
  office,
  company,
  server,
}) => {
  await company.addOrder();
  await openOrder(office, 1);
  await addPhotos(office, office, { 'site.jpg': await uniqueJpeg() });
  await expect
    .poll(() => widthOf(button(office, 'Open photo 1').locator('img')))
    .toBeGreaterThan(0);

  server.clock.advance(3 * HOUR);
  await button(office, 'Open photo 1').click();
  await expect.poll(() => widthOf(dialog(office).locator('img'))).toBe(64);
});

test('one unreadable file does not drop the others, and an office photo can be removed', async ({
  office,
  company,
}) => {
  const order = await company.addOrder();
  await openOrder(office, 1);
  await addPhotos(office, office, {
    'first.jpg': await uniqueJpeg(),
    'broken.jpg': Buffer.from('no picture'),
    'last.jpg': await uniqueJpeg(),
  });
  await expect(shown(office, /^broken\.jpg can't be read/)).toBeVisible();

  await button(office, 'Open photo 2').click();
  await expect(dialog(office)).toContainText(/\d\d:\d\d · Gallery · 1 Sample Street/);
  await button(dialog(office), 'Remove photo').click();
  await button(dialog(office), 'Remove photo').last().click();
  await expect(dialog(office)).toContainText('Photo 1 of 1');
  expect((await company.readOrder(order)).photos).toHaveLength(1);
});

test('a photo zooms by a double tap and by a pinch', async ({ openDevice, company }) => {
  await company.admin.upload((await company.addOrder()).id, randomUUID(), await uniqueJpeg());
  const office = await openDevice({ ...tablet, hasTouch: true });
  await signIn(office, company.admin.user.email);
  await openOrder(office, 1);
  await button(office, 'Open photo 1').click();
  const scale = async () => (await dialog(office).locator('img').boundingBox())!.width / 1180;
  await expect.poll(scale).toBe(1);

  await office.mouse.dblclick(300, 300);
  await expect.poll(scale).toBe(3);
  await office.mouse.dblclick(300, 300);
  await expect.poll(scale).toBe(1);

  const devtools = await office.context().newCDPSession(office);
  for (let spread = 50; spread <= 200; spread += 10) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: spread === 50 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 590 + side * spread, y: 400 })),
    });
  }
  await expect.poll(scale).toBeGreaterThan(2);
});

for (const [zone, now, day, inWords] of [
  ['Europe/Berlin', '2031-03-10T00:30:00+01:00', '2031-03-10', 'Mon 10 Mar 2031'],
  ['America/Los_Angeles', '2031-03-10T23:30:00-07:00', '2031-03-10', 'Mon 10 Mar 2031'],
  ['Europe/Berlin', '2031-03-30T03:10:00+02:00', '2031-03-30', 'Sun 30 Mar 2031'],
]) {
  test(`at ${now} in ${zone}, today is one day in the editor, Planning and Today`, async ({
    server,
    openDevice,
  }) => {
    server.clock.set(now);
    const company = await newCompany(server, { time_zone: zone });
    const driver = await company.addDriver();
    await company.addSite();
    const office = await openDevice({ ...tablet, timezoneId: zone });
    await signIn(office, company.admin.user.email);

    await button(office, 'New order').click();
    await choose(office, 'Customer', 'Example Builders');
    await describeDelivery(office, company.type.name);
    await office.getByRole('radio', { name: 'Tomorrow' }).click();
    await button(office, /^Date: /).click();
    await tapDay(office, day);
    await expect(button(office, `Date: ${inWords}`)).toBeVisible();
    await button(office, 'Schedule').click();

    await openTab(office, 'Planning');
    await expect(button(office, `Day: Today, ${inWords}`)).toBeVisible();
    await orderRow(office, 1).click();
    await button(dialog(office), /^Dana Driver/).click();
    await expect(orderRow(office.getByRole('region', { name: 'Dana Driver' }), 1)).toBeVisible();
    expect((await company.admin.get('/orders')).items).toMatchObject([{ date: day }]);

    const cab = await openDevice({ ...phone, timezoneId: zone });
    await signIn(cab, driver.user.email);
    await expect(shown(cab, '1 Sample Street, Exampleton')).toBeVisible();
    await expect(cab.getByText(/Overdue|No jobs assigned for today/)).toHaveCount(0);
  });
}

test('a window of 08:00–12:00 from the 24-hour clock is saved as picked', async ({
  office,
  company,
}) => {
  await button(office, 'New order').click();
  await fill(office, { From: '6.00', Until: '15:00' });
  for (const [label, hour] of [
    ['From', '8'],
    ['Until', '12'],
  ]) {
    await button(office, `Pick on a clock: ${label}`).click();
    await dialog(office).getByText(hour, { exact: true }).click({ force: true });
    await button(dialog(office), 'OK').click();
  }
  await button(office, 'Save draft').click();
  await expect(orderRow(office, 1)).toBeVisible();
  expect((await company.admin.get('/orders')).items).toMatchObject([
    { window_start: '08:00', window_end: '12:00' },
  ]);
});
