import { addDays, companyInstant, isoTime, messages, type Order } from '@dispatch/domain';
import type { Page } from '@playwright/test';
import type { Client } from '../server/test/support/client';
import { uniqueJpeg, type TestCompany } from '../server/test/support/company';
import { button, choose, dialog, field, fill, openTab, shown } from './support/controls';
import { expect, phone, signIn, test } from './support/fixtures';
import { addPhotos, loseNextReply, openOrder, orderRow } from './support/office';
import { countTaps } from './support/taps';

/** The driver sends a completion and its photo, whether or not the order takes it. */
async function report(company: TestCompany, driver: Client, job: Order, fields: object) {
  const completion = company.completionOf(job, fields);
  await driver.call('POST', `/orders/${job.id}/complete`, completion);
  await driver.upload(job.id, completion.photos[0].id, await uniqueJpeg());
  return completion;
}

/** Where each container is, by its number. */
async function inventory({ admin }: TestCompany) {
  const { items } = await admin.get('/containers');
  return Object.fromEntries(items.map((each) => [each.number, each.site_address ?? each.state]));
}

const SITE = '1 Sample Street, Exampleton';
const reports = (office: Page) => office.getByTestId('report');

async function typeInto(office: Page, name: string, text: string) {
  await field(dialog(office), name).click();
  await field(dialog(office), name).fill(text);
}

test('a refused completion shows on the tab and in its row, and is accepted in 2 taps', async ({
  office,
  company,
}) => {
  const driver = await company.addDriver();
  const job = await company.addJob(driver);
  await company.addOrder();
  await company.addContainer('AB-12');
  await openTab(office, 'Team');
  await company.editOrder(job, { status: 'cancelled', cancel_reason: 'Rained off' });
  const { at } = await report(company, driver, job, { placed_number: 'AB-12' });

  await office.getByRole('tab', { name: 'Orders, 1 needing attention' }).click();
  await office.getByRole('checkbox', { name: 'Needs attention (1)' }).click();
  await expect(button(office, /^#\d+ /)).toHaveText([/#1 .*Report refused/]);
  await openOrder(office, 1);
  await expect(reports(office)).toContainText(/Refused.*had been cancelled.*AB-12.*1 of 1 photo/);

  const taps = await countTaps(office, async () => {
    await button(office, 'Accept as done').click();
    await expect(dialog(office)).toContainText(`AB-12 is now in yard, and will be at ${SITE}.`);
    await button(dialog(office), 'Accept as done').click();
  });
  await expect(reports(office)).toContainText(/Done.*Accepted as done.*Ada Admin/);
  expect(taps).toBe(2);
  expect(await company.readOrder(job)).toMatchObject({
    status: 'completed',
    completed_at: at,
    needs_attention: false,
  });
  expect(await inventory(company)).toEqual({ 'AB-12': SITE });
  await button(office, 'Back').click();
  await expect(office.getByRole('tab', { name: 'Orders', exact: true })).toBeVisible();
});

test('a screen without tabs has the count in its heading, which leads to those orders', async ({
  office,
  company,
}) => {
  const driver = await company.addDriver();
  const job = await company.addJob(driver);
  await company.addOrder();
  await openOrder(office, 2);
  await report(company, driver, job, { problem: 'Cracked kerb' });
  await button(office, 'Show orders needing attention (1)').click();
  await expect(office.getByRole('checkbox', { name: 'Needs attention (1)' })).toBeChecked();
  await expect(button(office, /^#\d+ /)).toHaveText([/#1 .*Problem/]);
});

test('a report that is only marked handled changes nothing', async ({ office, company }) => {
  const driver = await company.addDriver();
  const job = await company.addJob(driver);
  await company.editOrder(job, { status: 'cancelled', cancel_reason: 'Rained off' });
  const completion = company.completionOf(job);
  await driver.call('POST', `/orders/${job.id}/complete`, completion);
  await openOrder(office, 1);
  await expect(reports(office)).toContainText(/On its way.*0 of 1 photo received/);
  await driver.upload(job.id, completion.photos[0].id, await uniqueJpeg());
  await expect(reports(office)).toContainText('1 of 1 photo received');

  await button(office, 'Mark handled').click();
  await expect(reports(office)).toContainText('Handled');
  expect(await company.readOrder(job)).toMatchObject({
    status: 'cancelled',
    needs_attention: false,
  });
});

test.describe('while the accept dialog is open', () => {
  let job: Order;
  let driver: Client;

  test.beforeEach(async ({ office, company }) => {
    driver = await company.addDriver();
    job = await company.addJob(driver);
    for (const number of ['AB-1', 'AB-2']) await company.addContainer(number);
    await company.editOrder(job, { status: 'cancelled', cancel_reason: 'Rained off' });
    await report(company, driver, job, { action_id: 'done', placed_number: 'AB-1' });
    await openOrder(office, 1);
    await button(office, 'Accept as done').click();
    await expect(dialog(office)).toContainText('AB-1 is now in yard');
  });

  test('the driver changes the number, and the dialog follows', async ({ office, company }) => {
    const at = isoTime(company.server.now());
    const addition = { action_id: 'more', at, completion_id: 'done', placed_number: 'AB-2' };
    await driver.post(`/orders/${job.id}/amend`, addition);
    await expect(dialog(office)).toContainText('AB-2 is now in yard');
    await button(dialog(office), 'Accept as done').click();
    await expect.poll(() => inventory(company)).toEqual({ 'AB-1': 'in_yard', 'AB-2': SITE });
  });

  test('a colleague accepts the report, and no second job is offered', async ({
    office,
    company,
  }) => {
    const {
      version,
      reports: [refused],
    } = await company.readOrder(job);
    const theirs = { action_id: 'theirs', version, report_id: refused.id };
    await (await company.addStaff()).post(`/orders/${job.id}/record`, theirs);
    await expect(reports(office)).toContainText('Sam Staff');
    await button(dialog(office), 'Accept as done').click();
    await expect(dialog(office)).toContainText(/Status is now: Completed.*was not made/s);
    await expect(button(office, 'As well')).toHaveCount(0);
  });
});

test('on a phone, a report that was sent again comes first and says why it waits', async ({
  openDevice,
  company,
}) => {
  const driver = await company.addDriver();
  await report(company, driver, await company.addJob(driver), { resent: true });
  const office = await openDevice(phone);
  await signIn(office, company.admin.user.email);
  await openOrder(office, 1);
  await expect(reports(office)).toContainText(/Sent again.*The server had lost this report/);
  await expect(button(office, 'Accept as done')).toBeInViewport({ ratio: 1 });
});

test.describe('when two drivers report one order', () => {
  let job: Order;

  test.beforeEach(async ({ office, company }) => {
    const [dana, marek] = [await company.addDriver(), await company.addDriver('Marek Mover')];
    for (const number of ['AB-1', 'AB-2']) await company.addContainer(number);
    job = await company.addJob(dana);
    const handedOver = await company.editOrder(job, { driver_id: marek.id });
    await report(company, marek, handedOver, { placed_number: 'AB-2' });
    await report(company, dana, job, { placed_number: 'AB-1' });
    await openOrder(office, 1);
    await expect(reports(office)).toHaveText([/Marek Mover.*Done/, /Dana Driver.*Refused/]);
    await button(office, 'Accept as done').click();
    await expect(dialog(office)).toContainText('Was it one job, or two?');
  });

  test('"Instead" takes the place of the standing completion, which can be brought back', async ({
    office,
    company,
  }) => {
    await expect(dialog(office)).toContainText('AB-2');
    await button(dialog(office), 'Instead').click();
    await expect(reports(office)).toHaveText([/Dana Driver.*Done/, /Marek Mover.*Does not count/]);
    expect(await inventory(company)).toEqual({ 'AB-1': SITE, 'AB-2': 'in_yard' });

    await button(reports(office).last(), 'Accept as done').click();
    await button(dialog(office), 'As well').click();
    await expect.poll(() => inventory(company)).toEqual({ 'AB-1': SITE, 'AB-2': SITE });
  });

  test('"As well" makes a second order, and leaves the first alone', async ({
    office,
    company,
  }) => {
    await button(dialog(office), 'As well').click();
    await expect(shown(office, 'Accepted. Order #2 is completed')).toBeVisible();
    await expect(office.getByRole('link', { name: 'Accepted as: Order #2' })).toBeVisible();
    expect(await company.readOrder(job)).toMatchObject({
      placed_number: 'AB-2',
      needs_attention: false,
    });
    expect(await inventory(company)).toEqual({ 'AB-1': SITE, 'AB-2': SITE });
  });
});

test('a job that was rung in is recorded with its driver, time and photo, once', async ({
  office,
  company,
}) => {
  const gone = await company.addDriver('Marek Mover');
  const order = await company.addJob(gone);
  await company.admin.patch(`/users/${gone.id}`, { status: 'deactivated' });
  await company.addContainer('AB-12');
  await openOrder(office, 1);
  await button(office, 'Record as done').click();
  await button(dialog(office), 'Record as done').click();
  for (const missing of [
    'Choose who did the job',
    'Enter the time of the work',
    messages.photoRequired,
  ]) {
    await expect(shown(office, missing)).toBeVisible();
  }

  await choose(office, 'Driver', 'Marek Mover');
  await office.getByRole('radio', { name: 'Yesterday' }).click();
  await fill(dialog(office), { Time: '1430', 'Container placed': 'ab12', 'Weight note': '1.2 t' });
  await addPhotos(office, dialog(office), { 'ticket.jpg': await uniqueJpeg() });
  await expect(dialog(office)).toContainText(`AB-12 is now in yard, and will be at ${SITE}.`);
  await loseNextReply(office, `/orders/${order.id}/record`);
  await button(dialog(office), 'Record as done').click();
  await expect(dialog(office)).toContainText(messages.noAnswer);
  await button(dialog(office), 'Record as done').click();

  await expect(shown(office, 'Order #1 recorded as done')).toBeVisible();
  await expect(reports(office)).toHaveText([/Marek Mover.*Office's entry.*AB-12.*1 of 1 photo/]);
  expect(await company.readOrder(order)).toMatchObject({
    completed_at: isoTime(companyInstant(addDays(company.today(), -1), '14:30', 'Europe/Berlin')),
    weight_note: '1.2 t',
    reports: [{ by_user: gone.id }],
  });
});

test("an office entry's wrong driver and wrong photo are put right", async ({
  office,
  company,
}) => {
  const job = await company.addJob(await company.addDriver());
  const marek = await company.addDriver('Marek Mover');
  const entry = company.completionOf(job);
  await company.admin.post(`/orders/${job.id}/record`, entry);
  await company.admin.upload(job.id, entry.photos[0].id, await uniqueJpeg());
  await openOrder(office, 1);

  await button(office, 'Correct').click();
  await choose(office, 'Driver', 'Marek Mover');
  await addPhotos(office, dialog(office), { 'ticket.jpg': await uniqueJpeg() });
  await expect(office.getByRole('checkbox', { name: 'Use photo 1' })).toBeChecked();
  await fill(dialog(office), { Reason: 'The wrong ticket' });
  await button(dialog(office), 'Save correction').click();
  await expect(reports(office)).toHaveText([/Marek Mover.*2 of 2 photos/]);

  await button(reports(office), 'Open photo 1').click();
  await button(office, 'Remove photo').click();
  await expect(dialog(office)).toContainText('Remove this photo?');
  await button(dialog(office), 'Remove photo').click();
  await expect(reports(office)).toContainText('1 of 1 photo');
  await expect(shown(office, 'Remove this photo?')).toHaveCount(0);
  const { driver_id, photos } = await company.readOrder(job);
  expect(driver_id).toBe(marek.id);
  expect(photos.map(({ id }) => id)).not.toContain(entry.photos[0].id);
});

test.describe('on a completed order', () => {
  let job: Order;

  async function deliver(office: Page, company: TestCompany, placed_number: string) {
    const driver = await company.addDriver();
    job = await company.addJob(driver);
    await company.addContainer('S5-012');
    await company.addContainer('S5-013');
    await report(company, driver, job, { placed_number });
    await openOrder(office, 1);
  }

  test('a mistyped number is corrected in 4 taps, and its phantom goes', async ({
    office,
    company,
  }) => {
    await deliver(office, company, 'S5-O12');
    const { completed_at } = await company.readOrder(job);
    const taps = await countTaps(office, async () => {
      await button(office, 'Correct').click();
      await typeInto(office, 'Container placed', 's5-012');
      await typeInto(office, 'Reason', 'A letter for a zero');
      await expect(dialog(office)).toContainText('S5-O12 is removed from the inventory.');
      await button(dialog(office), 'Save correction').click();
    });

    await expect(reports(office)).toHaveText([/Corrected.*S5-012.*1 of 1 photo/]);
    await expect(office.getByTestId('superseded-report')).toHaveText([
      /S5-O12.*Ada Admin.*A letter for a zero/,
    ]);
    expect(taps).toBe(4);
    expect(await inventory(company)).toEqual({ 'S5-012': SITE, 'S5-013': 'in_yard' });
    expect(await company.readOrder(job)).toMatchObject({ completed_at, needs_attention: false });
  });

  test('Correct asks where a container stands that is left without a move, and outlasts lost replies', async ({
    office,
    company,
  }) => {
    await deliver(office, company, 'S5-013');
    await button(office, 'Correct').click();
    await fill(dialog(office), { 'Container placed': 'S5-012', Reason: 'Misread' });
    const question = office.getByRole('radiogroup', { name: 'Where does S5-013 stand?' });
    await expect(question.getByRole('radio', { name: 'In yard' })).toBeChecked();
    await question.getByRole('radio', { name: 'Maintenance' }).click();
    for (let lost = 0; lost < 2; lost++) {
      await loseNextReply(office, `/orders/${job.id}/record`);
      const failed = office.waitForEvent('requestfailed', (call) => call.url().endsWith('/record'));
      await button(dialog(office), 'Save correction').click();
      await failed;
      await expect(dialog(office)).toContainText(messages.noAnswer);
    }
    await button(dialog(office), 'Save correction').click();
    await expect(shown(office, 'Order #1 corrected')).toBeVisible();
    await expect
      .poll(() => inventory(company))
      .toEqual({ 'S5-012': SITE, 'S5-013': 'maintenance' });
  });

  test("a weight is added without undoing a colleague's correction", async ({
    office,
    company,
  }) => {
    await deliver(office, company, 'S5-013');
    await button(office, 'Correct').click();
    await fill(dialog(office), { 'Weight note': '1.2 t', Reason: 'Ticket came' });
    const { version } = await company.readOrder(job);
    const theirs = { action_id: 'theirs', version, reason: 'Misread', placed_number: 'S5-012' };
    await company.admin.post(`/orders/${job.id}/record`, theirs);
    await button(dialog(office), 'Save correction').click();
    await expect(dialog(office)).toContainText('Placed is now: S5-012');

    await button(dialog(office), 'Save correction').click();
    await expect
      .poll(() => company.readOrder(job))
      .toMatchObject({ placed_number: 'S5-012', weight_note: '1.2 t' });
  });

  test('the price note is edited without a new report', async ({ office, company }) => {
    await deliver(office, company, 'S5-012');
    await button(office, 'Edit price note').click();
    await field(office, 'Price note (office only)').fill('180, paid');
    await button(dialog(office), 'Save').click();
    await expect(office.getByTestId('order-facts')).toContainText('180, paid');
    expect(await company.readOrder(job)).toMatchObject({ status: 'completed', reports: [{}] });
  });

  for (const [answer, card, place] of [
    ['Yes, it was done', /Earlier completion.*Done/, SITE],
    ['No, it was not', /Does not count/, 'in_yard'],
  ] as const) {
    test(`Reopen asks whether the work happened: "${answer}"`, async ({ office, company }) => {
      await deliver(office, company, 'S5-012');
      await button(office, 'Reopen').click();
      await button(dialog(office), 'Reopen').click();
      await expect(shown(office, 'Say whether the work happened')).toBeVisible();
      await office.getByRole('radio', { name: answer }).click();
      if (place !== SITE) await expect(dialog(office)).toContainText('Where does S5-012 stand?');
      await button(dialog(office), 'Reopen').click();

      await expect(reports(office)).toHaveText([card]);
      expect((await inventory(company))['S5-012']).toBe(place);
      await button(office, 'Back').click();
      await expect(orderRow(office, 1)).toContainText('Scheduled');
    });
  }
});
