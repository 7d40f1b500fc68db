import { addDays, messages } from '@dispatch/domain';
import { button, choose, dialog, field, fill, openTab, shown, tapDay } from './support/controls';
import { expect, test } from './support/fixtures';
import { addCustomerInline, describeDelivery, openOrder, orderRow } from './support/office';

test('check 1, empty start: the first order is scheduled as number 1', async ({
  office,
  company,
}) => {
  await expect(shown(office, 'No orders yet – create your first order.')).toBeVisible();
  await button(office, 'New order').click();
  await addCustomerInline(office, '  Example  Builders ', '1 Sample Street');
  await describeDelivery(office, company.type.name);
  await button(office, 'Schedule').click();

  await expect(office.getByRole('heading', { name: 'Scheduled' })).toBeVisible();
  await expect(orderRow(office, 1)).toContainText('Example Builders');
  expect((await company.admin.get('/orders')).items).toMatchObject([
    { number: 1, status: 'scheduled', site_address: '1 Sample Street', date: company.today() },
  ]);
});

test('check 2, scheduling validation: a past date is refused and the order stays a draft', async ({
  office,
  company,
}) => {
  await company.addSite();
  await button(office, 'New order').click();
  await choose(office, 'Customer', 'Example Builders');
  await describeDelivery(office, company.type.name);
  await button(office, /^Date: /).click();
  await tapDay(office, addDays(company.today(), -1));
  await button(office, 'Schedule').click();

  await expect(shown(office, "The date can't be in the past")).toBeVisible();
  expect((await company.admin.get('/orders')).items).toMatchObject([{ status: 'draft' }]);

  await office.getByRole('radio', { name: 'Tomorrow' }).click();
  await button(office, 'Schedule').click();
  await expect(orderRow(office, 1)).toContainText('Scheduled');
  expect((await company.admin.get('/orders')).items).toHaveLength(1);
});

test('an empty form names what is missing, and uses no number even as a draft', async ({
  office,
  company,
}) => {
  await button(office, 'New order').click();
  await button(office, 'Save draft').click();
  await expect(shown(office, 'There is nothing to save yet.')).toBeVisible();
  await button(office, 'Schedule').click();
  for (const missing of ['a customer', 'a site', 'an order type', 'a container type', 'a date']) {
    await expect(shown(office, `Choose ${missing}`)).toBeVisible();
  }
  expect((await company.admin.get('/orders')).items).toEqual([]);
});

test('a draft is saved with anything in it, and can be deleted', async ({ office, company }) => {
  await button(office, 'New order').click();
  await field(office, 'Material').fill('Rubble');
  await button(office, 'Back').click();
  await button(dialog(office), 'Keep editing').click();
  await button(office, 'Save draft').click();

  await openOrder(office, 1);
  await expect(shown(office, 'Rubble')).toBeVisible();
  await button(office, 'Delete draft').click();
  await button(dialog(office), 'Delete').click();
  await expect(shown(office, 'No orders yet – create your first order.')).toBeVisible();
  expect((await company.admin.get('/orders')).items).toEqual([]);
});

test('search and filters narrow the list, and later pages follow', async ({ office, company }) => {
  const driver = await company.addDriver();
  await company.addJob(driver, { site: await company.addSite('MÜLLER Roofing'), type: 'pickup' });
  for (let count = 0; count < 55; count++) await company.addOrder();
  const rows = button(office, /^#\d+ /);

  await office.getByRole('searchbox').fill('müller');
  await expect(rows).toHaveText([/MÜLLER Roofing/]);
  await office.getByRole('searchbox').fill('');
  await expect(orderRow(office, 56)).toBeVisible();

  for (const [filter, choice] of [
    ['driver', 'Dana Driver'],
    ['type', 'Pickup'],
  ]) {
    await button(office, `Filter by ${filter}`).click();
    await button(dialog(office), choice).click();
    await expect(rows).toHaveText([/MÜLLER Roofing/]);
    await button(office, `Clear filter: ${choice}`).click();
    await expect(orderRow(office, 56)).toBeVisible();
  }

  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded({ timeout: 1000 });
    expect(await orderRow(office, 1).count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('the search and filters survive a reload and a visit to another tab', async ({
  office,
  company,
}) => {
  await company.addOrder({ type: 'pickup' });
  await company.addOrder();
  await company.addOrder({
    type: 'pickup',
    site: await company.addSite('Other Roofing', '2 Mill Lane'),
  });
  await expect(shown(office, '3 orders')).toBeVisible();
  await office.getByRole('searchbox').fill('builders');
  await button(office, 'Filter by type').click();
  await button(dialog(office), 'Pickup').click();
  await expect(button(office, /^#\d+ /)).toHaveText([/#1 /]);

  await office.reload();
  await openTab(office, 'Team');
  await openTab(office, 'Orders');
  await expect(office.getByRole('searchbox')).toHaveValue('builders');
  await expect(button(office, 'Clear filter: Pickup')).toBeVisible();
  await expect(button(office, /^#\d+ /)).toHaveText([/#1 /]);
});

test("an open order shows its driver's progress and phone, and leads to its customer", async ({
  office,
  company,
}) => {
  const driver = await company.addDriver();
  await company.admin.patch(`/users/${driver.id}`, { phone: '07700 900123' });
  const [first] = [await company.addJob(driver), await company.addJob(driver)];
  await driver.post(`/orders/${first.id}/complete`, company.completionOf(first));
  await openOrder(office, 2);

  await expect(shown(office, /^1 of 2 done, last at \d\d:\d\d$/)).toBeVisible();
  await expect(office.getByRole('link', { name: "Driver's phone: 07700 900123" })).toBeVisible();
  await office.getByRole('link', { name: 'Customer: Example Builders' }).click();
  await expect(office.getByRole('heading', { name: 'Sites' })).toBeVisible();
});

test('an order is cancelled with a reason and reopened, and both are logged', async ({
  office,
  company,
}) => {
  await company.addOrder();
  await openOrder(office, 1);
  await button(office, 'Cancel order').click();
  await button(dialog(office), 'Cancel order').click();
  await expect(shown(office, messages.cancelReasonRequired)).toBeVisible();
  await field(office, 'Reason').fill('Rained off');
  await button(dialog(office), 'Cancel order').click();

  await button(office, 'Reopen').click();
  await expect(dialog(office)).toContainText('containers stay where they are');
  await button(dialog(office), 'Reopen').click();
  const history = office.getByTestId('status-history');
  await expect(history).toContainText(/Scheduled → Cancelled.*Rained off.*Cancelled → Scheduled/);
});

test('hostile text stays text', async ({ office, company }) => {
  const name = `<img src=x onerror="throw 1"> 100%_O'Hare`;
  await company.addOrder({ site: await company.addSite('1000 Others') });
  await button(office, 'New order').click();
  await addCustomerInline(office, name, '<b>1</b> & ?a=b#c');
  await fill(office, { 'Notes for the driver': '</script>${1}' });
  await button(office, 'Save draft').click();

  await office.getByRole('searchbox').fill("100%_o'h");
  await expect(button(office, /^#\d+ /)).toHaveCount(1);
  await openOrder(office, 2);
  for (const text of [name, '<b>1</b> & ?a=b#c', '</script>${1}']) {
    await expect(shown(office, text)).toBeVisible();
  }
});

test('a draft that was cancelled half empty is reopened through the editor', async ({
  office,
  company,
}) => {
  const { customer_id } = await company.addSite();
  const draft = await company.admin.post('/orders', { customer_id });
  await company.editOrder(draft, { status: 'cancelled', cancel_reason: 'By mistake' });
  await openOrder(office, 1);
  await button(office, 'Reopen').click();
  await describeDelivery(office, company.type.name);
  await button(office, 'Reopen').click();
  await button(dialog(office), 'Reopen and save').click();
  await expect.poll(async () => (await company.readOrder(draft)).status).toBe('scheduled');
});
