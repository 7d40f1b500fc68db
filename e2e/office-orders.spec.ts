import { addDays, messages } from '@dispatch/domain';
import { randomUUID } from 'node:crypto';
import { uniqueJpeg } from '../server/test/support/company';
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

test('scheduling an empty form names what is missing and uses no number', async ({
  office,
  company,
}) => {
  await button(office, 'New order').click();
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

test("a stale edit shows the other person's change and keeps what was typed", async ({
  office,
  company,
}) => {
  const order = await company.addOrder({ material: 'Soil' });
  await openOrder(office, 1);
  await button(office, 'Edit').click();
  await field(office, 'Notes for the driver').fill('Ring twice');
  await company.editOrder(order, { material: 'Timber' });
  await button(office, 'Save').click();

  await expect(shown(office, messages.staleOrder)).toBeVisible();
  await expect(shown(office, /Material is now: Timber/)).toBeVisible();
  await expect(field(office, 'Material')).toHaveValue('Timber');
  await expect(field(office, 'Notes for the driver')).toHaveValue('Ring twice');

  await button(office, 'Save').click();
  await expect(office.getByTestId('order-facts')).toContainText('Ring twice');
  expect(await company.readOrder(order)).toMatchObject({ material: 'Timber', notes: 'Ring twice' });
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

test('a refused completion needs attention, with its numbers and photos, until handled', async ({
  office,
  company,
}) => {
  const driver = await company.addDriver();
  const job = await company.addJob(driver);
  await company.addOrder();
  await company.editOrder(job, { status: 'cancelled', cancel_reason: 'Rained off' });
  const taken_at = new Date().toISOString();
  const photos = [1, 2, 3].map(() => ({ id: randomUUID(), taken_at }));
  const completion = company.completionOf(job, { placed_number: 'AB-12', photos });
  await driver.call('POST', `/orders/${job.id}/complete`, completion);
  await driver.upload(job.id, photos[0].id, await uniqueJpeg());

  await office.getByRole('checkbox', { name: 'Needs attention (1)' }).click();
  await expect(button(office, /^#\d+ /)).toHaveText([/^#1 /]);
  await openOrder(office, 1);
  const report = office.getByTestId('report');
  await expect(report).toContainText(/Refused.*had been cancelled.*AB-12.*1 of 3 photos received/);

  await driver.upload(job.id, photos[1].id, await uniqueJpeg());
  await expect(report).toContainText('2 of 3 photos received');

  await button(office, 'Mark handled').click();
  await expect(report).toContainText('Handled');
  await button(office, 'Back').click();
  await expect(shown(office, /No order matches/)).toBeVisible();
});

test('Planning assigns, orders the stops, and asks before taking a started job', async ({
  office,
  company,
}) => {
  const [dana] = [await company.addDriver(), await company.addDriver('Marek Mover')];
  const [first, second] = [await company.addJob(dana), await company.addOrder()];
  const column = (name: string) => office.getByRole('region', { name });
  await dana.get('/workday');
  await openTab(office, 'Planning');
  await expect(column('Marek Mover')).toContainText('Never in touch');

  await orderRow(column('Unassigned'), 2).click();
  await button(dialog(office), /^Dana Driver/).click();
  await expect(column('Dana Driver').getByTestId('stop')).toHaveText([/^#1 /, /^#2 /]);
  await expect(column('Dana Driver')).toContainText('In touch just now');

  await button(office, 'Move #2 earlier').click();
  await expect(column('Dana Driver').getByTestId('stop')).toHaveText([/^#2 /, /^#1 /]);
  await expect.poll(async () => (await company.readOrder(second)).sequence).toBe(1);

  await dana.post(`/orders/${first.id}/start`, {
    action_id: 'start',
    at: new Date().toISOString(),
  });
  await expect(orderRow(office, 1)).toContainText('In progress');
  await orderRow(office, 1).click();
  await button(dialog(office), /^Marek Mover/).click();
  await expect(dialog(office)).toContainText('already started');
  await button(dialog(office), 'Reassign to Marek Mover').click();
  await expect(orderRow(column('Marek Mover'), 1)).toContainText('Assigned');

  await orderRow(office, 2).click();
  await button(dialog(office), 'Unassign').click();
  await expect(orderRow(column('Unassigned'), 2)).toContainText('Scheduled');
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
  await expect.poll(async () => (await company.readOrder(draft)).status).toBe('scheduled');
});
