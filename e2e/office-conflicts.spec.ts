import { addDays, messages } from '@dispatch/domain';
import type { Page } from '@playwright/test';
import { button, choose, dialog, field, shown } from './support/controls';
import { expect, test } from './support/fixtures';
import { loseNextReply, openOrder } from './support/office';

const NOTES = 'Notes for the driver';

async function edit(office: Page) {
  await openOrder(office, 1);
  await button(office, 'Edit').click();
  await expect(field(office, NOTES)).toBeVisible();
}

test("a stale edit shows the other person's change and keeps what was typed", async ({
  office,
  company,
}) => {
  const order = await company.addOrder({ material: 'Soil' });
  await edit(office);
  await field(office, NOTES).fill('Ring twice');
  await company.editOrder(order, { material: 'Timber' });
  await button(office, 'Save').click();

  await expect(shown(office, messages.staleOrder)).toBeVisible();
  await expect(shown(office, /Material is now: Timber/)).toBeVisible();
  await expect(field(office, 'Material')).toHaveValue('Timber');
  await expect(field(office, NOTES)).toHaveValue('Ring twice');

  await button(office, 'Save').click();
  await expect(office.getByTestId('order-facts')).toContainText('Ring twice');
  expect(await company.readOrder(order)).toMatchObject({ material: 'Timber', notes: 'Ring twice' });
});

test('two people add to one long note, and neither sentence is lost', async ({
  office,
  company,
}) => {
  const note =
    'Come in by the side road and mind the low arch, which is under 3.5 m. Put boards under the wheels.';
  const order = await company.addOrder({ notes: note });
  await edit(office);
  await field(office, NOTES).fill(`${note} Ring twice.`);
  await company.editOrder(order, { notes: `${note} Gate code 4711.` });
  await button(office, 'Save').click();

  await expect(field(office, NOTES)).toHaveValue(`${note} Gate code 4711.`);
  await expect(shown(office, `${note} Ring twice.`)).toBeInViewport();
  await expect(button(office, `Keep both: ${NOTES}`)).toBeInViewport();
  await button(office, 'Save').click();
  await expect(shown(office, /^Not saved\. Choose between their change and yours/)).toBeVisible();

  await button(office, `Keep both: ${NOTES}`).click();
  await button(office, 'Save').click();
  await expect(shown(office, 'Order #1 saved')).toBeVisible();
  expect((await company.readOrder(order)).notes).toBe(`${note} Gate code 4711.\nRing twice.`);
});

test('a customer and a site come from one person, never one from each', async ({
  office,
  company,
}) => {
  const order = await company.addOrder();
  const { customer_id } = order;
  const mine = await company.admin.post('/sites', { customer_id, address: '7 Kiln Way' });
  const theirs = await company.addSite('Other Roofing', '2 Mill Lane');
  await edit(office);
  await choose(office, 'Site address', '7 Kiln Way');
  await company.editOrder(order, { customer_id: theirs.customer_id, site_id: theirs.id });
  await button(office, 'Save').click();

  await expect(button(office, 'Site address: 2 Mill Lane')).toBeVisible();
  await expect(shown(office, 'Example Builders · 7 Kiln Way')).toBeVisible();
  await button(office, 'Use mine: Customer and site').click();
  await button(office, 'Save').click();
  await expect
    .poll(() => company.readOrder(order))
    .toMatchObject({ customer_id, site_id: mine.id });
});

test('an order that a colleague cancelled is reopened only on request', async ({
  office,
  company,
}) => {
  const order = await company.addOrder();
  await edit(office);
  await field(office, NOTES).fill('Ring twice');
  await company.editOrder(order, { status: 'cancelled', cancel_reason: 'Rained off' });
  await button(office, 'Save').click();
  await expect(shown(office, /Status is now: Cancelled/)).toBeVisible();

  await button(office, 'Reopen').click();
  await expect(dialog(office)).toContainText('It was cancelled: Rained off');
  expect((await company.readOrder(order)).status).toBe('cancelled');
  await button(dialog(office), 'Reopen and save').click();
  await expect(shown(office, 'Order #1 reopened')).toBeVisible();
  expect(await company.readOrder(order)).toMatchObject({
    status: 'scheduled',
    notes: 'Ring twice',
  });
});

test("Reopen does not overwrite a colleague's date", async ({ office, company }) => {
  const order = await company.addOrder();
  await company.editOrder(order, { status: 'cancelled', cancel_reason: 'Rained off' });
  await openOrder(office, 1);
  await button(office, 'Reopen').click();
  const date = addDays(company.today(), 5);
  await company.editOrder(order, { status: 'scheduled', date });
  await expect(office.getByTestId('status-history')).toContainText('Cancelled → Scheduled');

  await button(dialog(office), 'Reopen').click();
  await expect(dialog(office)).toContainText(messages.staleOrder);
  await expect(dialog(office)).toContainText('Date is now');
  expect((await company.readOrder(order)).date).toBe(date);
});

test("the driver dialog does not overwrite a colleague's driver unseen", async ({
  office,
  company,
}) => {
  const [dana, marek] = [await company.addDriver(), await company.addDriver('Marek Mover')];
  const order = await company.addOrder();
  await openOrder(office, 1);
  await button(office, 'Assign').click();
  await company.editOrder(order, { driver_id: marek.id });
  await expect(office.getByTestId('order-facts')).toContainText('Marek Mover');

  await button(dialog(office), /^Dana Driver/).click();
  await expect(dialog(office)).toContainText(messages.staleOrder);
  await expect(dialog(office)).toContainText('Driver is now: Marek Mover');
  expect((await company.readOrder(order)).driver_id).toBe(marek.id);

  await button(dialog(office), /^Dana Driver/).click();
  await expect.poll(async () => (await company.readOrder(order)).driver_id).toBe(dana.id);
});

for (const [then, material] of [
  ['as it is', 'Rubble'],
  ['after more typing', 'Rubble and soil'],
  ['after taking it back', 'Soil'],
]) {
  test(`an edit whose reply is lost is saved again ${then}`, async ({ office, company }) => {
    const order = await company.addOrder({ material: 'Soil' });
    await edit(office);
    await field(office, 'Material').fill('Rubble');
    await loseNextReply(office, `/orders/${order.id}`, 'PATCH');
    await button(office, 'Save').click();
    await expect(shown(office, messages.noAnswer)).toBeVisible();

    await field(office, 'Material').fill(material);
    await button(office, 'Save').click();
    await expect(shown(office, 'Order #1 saved')).toBeVisible();
    expect((await company.readOrder(order)).material).toBe(material);
  });
}

test('a cancellation whose reply is lost succeeds at the next try', async ({ office, company }) => {
  const order = await company.addOrder();
  await openOrder(office, 1);
  await button(office, 'Cancel order').click();
  await field(office, 'Reason').fill('Rained off');
  await loseNextReply(office, `/orders/${order.id}`, 'PATCH');
  await button(dialog(office), 'Cancel order').click();
  await expect(dialog(office)).toContainText(messages.noAnswer);

  await button(dialog(office), 'Cancel order').click();
  await expect(shown(office, 'Order #1 cancelled')).toBeVisible();
  expect((await company.readOrder(order)).events).toHaveLength(2);
});

test('changing the work or day of a started job asks first, and a note does not', async ({
  office,
  company,
}) => {
  const driver = await company.addDriver();
  const job = await company.addJob(driver);
  await driver.post(`/orders/${job.id}/start`, {
    action_id: 'start',
    at: new Date().toISOString(),
  });
  await edit(office);
  await expect(office.getByTestId('editor-status')).toContainText(/In progress.*Dana Driver/);
  await field(office, NOTES).fill('Ring twice');
  await button(office, 'Save').click();
  await expect(office.getByTestId('order-facts')).toContainText('Ring twice');

  await button(office, 'Edit').click();
  await office.getByRole('radio', { name: 'Tomorrow' }).click();
  await button(office, 'Save').click();
  await expect(dialog(office)).toContainText('Dana Driver has started this job');
  await button(dialog(office), 'Keep editing').click();

  await office.getByRole('radio', { name: 'Today' }).click();
  await office.getByRole('radio', { name: 'Exchange' }).click();
  await button(office, 'Save').click();
  await expect(dialog(office)).toContainText('their report is refused');
  expect((await company.readOrder(job)).type).toBe('delivery');
  await button(dialog(office), 'Change the job').click();
  await expect.poll(async () => (await company.readOrder(job)).type).toBe('exchange');
});
