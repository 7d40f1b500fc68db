import { messages } from '@dispatch/domain';
import { button, choose, dialog, field, fill, openTab, shown } from './support/controls';
import { expect, signIn, tablet, test } from './support/fixtures';
import { orderRow } from './support/office';

test('check 9, duplicate container: the number is already in use', async ({ office, company }) => {
  await company.addContainer('AB-12');
  await openTab(office, 'Containers');
  await button(office, 'Add container').click();
  await field(office, 'Container number').fill(' ab-12');
  await choose(office, 'Container type', company.type.name);
  await button(dialog(office), 'Save').click();
  await expect(shown(office, messages.numberInUse)).toBeVisible();

  await field(office, 'Container number').fill('ab-13');
  await button(dialog(office), 'Save').click();
  await expect(button(office, /^AB-\d+/)).toHaveText([/^AB-12/, /^AB-13/]);
});

test('a container is moved to a site and retired, and its timeline shows both', async ({
  office,
  company,
}) => {
  await company.addSite();
  await company.addContainer('AB-12');
  await openTab(office, 'Containers');
  await button(office, /^AB-12/).click();
  await button(office, 'Edit').click();
  await office.getByRole('radio', { name: 'At customer' }).click();
  await choose(office, 'Customer', 'Example Builders');
  await expect(button(office, /^Site address: 1 Sample Street/)).toBeVisible();
  await button(dialog(office), 'Save').click();
  await expect(shown(office, 'Changed by the office')).toHaveCount(1);
  await expect(button(office, 'Delete')).toHaveCount(0);

  await button(office, 'Retire').click();
  await expect(dialog(office)).toContainText('AB-12 stands with Example Builders at 1 Sample');
  await button(dialog(office), 'Retire').click();
  await expect(shown(office, 'Changed by the office')).toHaveCount(2);
  expect((await company.admin.get('/containers?state=retired')).items).toHaveLength(1);
});

test('a customer with orders gets another site, and can only be archived', async ({
  office,
  company,
}) => {
  await company.addOrder();
  await openTab(office, 'Customers');
  await button(office, /^Example Builders/).click();
  await expect(orderRow(office, 1)).toBeVisible();
  await expect(button(office, 'Delete')).toHaveCount(0);

  await button(office, 'Add site').click();
  await field(office, 'Site address').fill('2 Other Road');
  await office.keyboard.press('Escape');
  await button(dialog(office), 'Keep editing').click();
  await button(dialog(office), 'Save').click();
  await expect(shown(office, '2 Other Road')).toBeVisible();

  await button(office, 'Archive').click();
  await button(dialog(office), 'Archive').click();
  await expect(button(office, 'Restore')).toBeVisible();
  await button(office, 'Back').click();
  await expect(button(office, /^Example Builders/)).toHaveCount(0);
  await expect(shown(office, /^All customers are archived/)).toBeVisible();
  await office.getByRole('checkbox', { name: 'Archived' }).click();
  await expect(button(office, /^Example Builders/)).toBeVisible();
});

test('editing the address of a site in use offers a new site, without the old gate code', async ({
  office,
  company,
}) => {
  const site = await company.addSite();
  await company.admin.patch(`/sites/${site.id}`, { access_notes: 'Gate code 4711' });
  await company.addContainer('AB-12', { current_site_id: site.id });
  await company.addOrder({ site });
  await office.goto(`/app/customers/${site.customer_id}`);
  await button(office, `Edit ${site.address}`).click();
  await expect(dialog(office)).toContainText('This site has 1 container and 1 open order');
  await field(office, 'Site address').fill('2 Other Road');
  await button(office, 'Add site instead').click();

  await expect(shown(office, 'Site added')).toBeVisible();
  expect((await company.admin.get(`/customers/${site.customer_id}`)).sites).toMatchObject([
    { id: site.id, address: site.address, access_notes: 'Gate code 4711' },
    { address: '2 Other Road', access_notes: null },
  ]);
});

test('a new customer who turns out to be an old one keeps the address that was typed', async ({
  office,
  company,
}) => {
  await company.addSite();
  await button(office, 'New order').click();
  await button(office, /^Customer: /).click();
  await button(dialog(office), 'New customer').click();
  await fill(dialog(office), { Name: 'example builders ltd', 'Site address': '7 Kiln Way' });
  await button(dialog(office), /^Example Builders.*Similar name/).click();
  await expect(dialog(office)).toContainText('New site');
  await button(dialog(office), 'Save').click();

  await expect(button(office, 'Customer: Example Builders')).toBeVisible();
  await expect(button(office, 'Site address: 7 Kiln Way')).toBeVisible();
  expect((await company.admin.get('/customers')).items).toMatchObject([{ site_count: 2 }]);
});

test('a driver is deactivated, reactivated and promoted, and the last admin stays', async ({
  office,
  company,
}) => {
  const job = await company.addJob(await company.addDriver());
  const dana = button(office, /^Dana Driver/);
  await openTab(office, 'Team');

  await button(office, /^Ada Admin/).click();
  await button(office, 'Deactivate').click();
  await expect(dialog(office)).toContainText('Deactivate Ada Admin?');
  await button(office, 'Deactivate').click();
  await expect(dialog(office)).toContainText('The last admin must stay');
  await button(office, 'Cancel').click();

  await dana.click();
  await button(office, 'Deactivate').click();
  await expect(dialog(office)).toContainText(/in touch.*waits there/);
  await button(office, 'Deactivate').click();
  await expect(dana).toContainText('Deactivated');
  expect(await company.readOrder(job)).toMatchObject({ status: 'scheduled' });

  await dana.click();
  await button(office, 'Reactivate').click();
  await expect(dana).toContainText('Active');

  await dana.click();
  await button(office, 'Change role').click();
  await office.getByRole('radio', { name: 'Staff' }).click();
  await button(office, 'Save').click();
  await expect(dana).toContainText('Staff');
});

test('a mail that fails is shown, and the link can be copied instead', async ({
  office,
  company,
  server,
}) => {
  await company.admin.post('/invitations', { email: 'new@example.com' });
  server.services.mailer.send = () => Promise.reject(new Error('Mailbox full'));
  await office.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openTab(office, 'Team');
  await button(office, /^new@example\.com/).click();
  await button(office, 'Resend invitation').click();
  await expect(dialog(office)).toContainText(/not mailed.*Mailbox full/);

  await button(office, 'Copy link').click();
  await expect(button(office, 'Copied')).toBeVisible();
  await office.goto(await office.evaluate(() => navigator.clipboard.readText()));
  await expect(button(office, 'Accept invitation')).toBeVisible();
});

test('an admin changes the settings, and staff cannot', async ({ office, company, openDevice }) => {
  const staff = await openDevice(tablet);
  await signIn(staff, (await company.addStaff()).user.email);
  await button(staff, 'Settings').click();

  await button(office, 'Settings').click();
  await button(office, 'Add container type').click();
  await fill(office, { Name: 'Midi skip', 'Volume in m³': 'seven' });
  await button(office, 'Save').click();
  await expect(shown(office, 'Enter a volume such as 7.5')).toBeVisible();
  await fill(office, { 'Volume in m³': '7,5' });
  await button(office, 'Save').click();
  await expect(shown(office, '7.5 m³')).toBeVisible();

  await button(office, 'Edit company').click();
  await fill(office, { 'Company name': 'Renamed Skips', 'Time zone': 'Berlin' });
  await button(office, 'Save').click();
  await expect(shown(office, 'Choose a time zone such as Europe/Berlin')).toBeVisible();
  await fill(office, { 'Time zone': 'Europe/Lisbon' });
  await button(office, 'Save').click();

  await expect(shown(staff, /An admin of Renamed Skips/)).toBeVisible();
  await expect(button(staff, 'Edit company')).toHaveCount(0);
});
