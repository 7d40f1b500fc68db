import { addDays } from '@dispatch/domain';
import { button, choose, field, fill, shown } from './support/controls';
import { expect, test } from './support/fixtures';
import { describeDelivery, openOrder, orderRow } from './support/office';

const radio = (page, name: string) => page.getByRole('radio', { name, exact: true });

test('a container at the site fills in its pickup, and is named on the order', async ({
  office,
  company,
}) => {
  const site = await company.addSite();
  const type_id = company.types[1].id;
  const container = await company.addContainer('S7-002', { type_id, current_site_id: site.id });
  await button(office, 'New order').click();
  await choose(office, 'Customer', 'Example Builders');
  await button(office, /^Pickup.*S7-002/).click();
  await radio(office, 'Tomorrow').click();
  await fill(office, { From: '8', Until: '1230' });
  await button(office, 'Schedule').click();

  await expect(orderRow(office, 1)).toContainText('S7-002');
  expect((await company.admin.get('/orders')).items).toMatchObject([
    {
      type: 'pickup',
      container_type_id: type_id,
      expected_container_id: container.id,
      date: addDays(company.today(), 1),
      window_start: '08:00',
      window_end: '12:30',
    },
  ]);
});

test('the editor warns of a container that is booked or not there, and schedules all the same', async ({
  office,
  company,
}) => {
  const site = await company.addSite();
  const { id } = await company.addContainer('S5-001', { current_site_id: site.id });
  await company.addOrder({ site, type: 'pickup', expected_container_id: id });
  await button(office, 'New order').click();
  await choose(office, 'Customer', 'Example Builders');
  await button(office, /^Pickup.*S5-001/).click();
  await expect(shown(office, /S5-001 is already booked/)).toBeVisible();

  await button(office, 'Expect no particular container').click();
  await choose(office, 'Container type', company.types[1].name);
  await expect(shown(office, /stands at this site/)).toBeVisible();
  await radio(office, 'Today').click();
  await button(office, 'Schedule').click();
  await expect(orderRow(office, 2)).toContainText('Scheduled');
});

test('the editor says how many of a type can be promised for a day', async ({
  office,
  company,
}) => {
  for (const number of ['A-1', 'A-2', 'A-3']) await company.addContainer(number);
  await company.addOrder();
  await button(office, 'New order').click();
  await choose(office, 'Container type', company.type.name);
  await radio(office, 'Tomorrow').click();
  await expect(shown(office, /3 in the yard · 1 booked · 0 due back/)).toBeVisible();
});

test('another customer does not inherit the expected container', async ({ office, company }) => {
  const site = await company.addSite();
  await company.addSite('Other Roofing', '2 Mill Lane');
  await company.addContainer('S5-001', { current_site_id: site.id });
  await button(office, 'New order').click();
  await choose(office, 'Customer', 'Example Builders');
  await button(office, /^Pickup.*S5-001/).click();
  await choose(office, 'Customer', 'Other Roofing');
  await expect(button(office, 'Site address: 2 Mill Lane')).toBeVisible();
  await button(office, 'Save draft').click();
  await expect(orderRow(office, 1)).toBeVisible();
  expect((await company.admin.get('/orders')).items).toMatchObject([
    { expected_container_id: null },
  ]);
});

test('Repeat copies the work of any order, and asks for a new day', async ({ office, company }) => {
  const work = { material: 'Rubble', window_start: '08:00', notes: 'Gate 4', price_note: '120' };
  const first = await company.addJob(await company.addDriver(), work);
  await company.editOrder(first, { status: 'cancelled', cancel_reason: 'Rained off' });
  await openOrder(office, 1);
  await button(office, 'Repeat').click();
  await expect(button(office, 'Date: Choose')).toBeVisible();
  await radio(office, 'Tomorrow').click();
  await button(office, 'Schedule').click();

  await expect(shown(office, 'Order #2 scheduled')).toBeVisible();
  expect((await company.admin.get('/orders')).items).toMatchObject([
    { ...work, number: 2, status: 'scheduled', site_id: first.site_id, driver_id: null },
    { number: 1, status: 'cancelled' },
  ]);
});

test('a draft that was just kept survives a reload, and stays one order', async ({
  office,
  company,
}) => {
  await company.addSite();
  await button(office, 'New order').click();
  await choose(office, 'Customer', 'Example Builders');
  await field(office, 'Material').fill('Rubble');
  await button(office, 'Schedule').click();
  await expect(shown(office, 'Not scheduled. Order #1 is kept as a draft.')).toBeVisible();

  await office.reload();
  await expect(field(office, 'Material')).toHaveValue('Rubble');
  await describeDelivery(office, company.type.name);
  await button(office, 'Schedule').click();
  await expect(orderRow(office, 1)).toContainText('Scheduled');
  expect((await company.admin.get('/orders')).items).toHaveLength(1);
});

test('the draft of an archived customer says so, and is not scheduled', async ({
  office,
  company,
}) => {
  const draft = await company.addOrder({ status: 'draft' });
  await company.admin.patch(`/customers/${draft.customer_id}`, { archived: true });
  await office.goto(`/app/orders/${draft.id}/edit`);
  await expect(shown(office, /^This customer is archived\. Restore/)).toBeVisible();
  await button(office, 'Schedule').click();
  await expect(shown(office, 'Not saved: This customer is archived.')).toBeVisible();
  expect((await company.readOrder(draft)).status).toBe('draft');
});
