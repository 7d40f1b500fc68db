import { PASSWORD } from '../server/test/support/company';
import { button, choose, dialog, field, fill, openTab, shown } from './support/controls';
import { completeJob } from './support/driver';
import { expect, phone, tablet, test } from './support/fixtures';
import { addCustomerInline, describeDelivery, linkIn, openOrder, orderRow } from './support/office';

test("a company's first day, through the screens alone", async ({ server, openDevice }) => {
  const [office, cab] = [await openDevice(tablet), await openDevice(phone)];

  await test.step('set up the company', async () => {
    await office.goto(await server.setupLink());
    await expect(field(office, 'Time zone')).toHaveValue('Europe/Berlin');
    await fill(office, {
      'Company name': 'Example Skips',
      'Your name': 'Ada Admin',
      'E-mail': 'ada@example.com',
      Password: PASSWORD,
    });
    await button(office, 'Create company').click();
  });

  await test.step('add a container', async () => {
    await openTab(office, 'Containers');
    await button(office, 'Add container').click();
    await field(office, 'Container number').fill('AB-12');
    await choose(office, 'Container type', 'Skip 7');
    await button(office, 'Save').click();
  });

  await test.step('invite a driver, who accepts', async () => {
    await openTab(office, 'Team');
    await button(office, 'Invite driver').click();
    await field(office, 'E-mail').fill('dana@example.com');
    await button(office, 'Send invitation').click();
    await button(office, 'Done').click();
    await cab.goto(linkIn(server.mails[0]));
    await fill(cab, { 'Your name': 'Dana Driver', Password: PASSWORD });
    await button(cab, 'Accept invitation').click();
  });

  await test.step('take an order and assign it', async () => {
    await openTab(office, 'Orders');
    await button(office, 'New order').click();
    await addCustomerInline(office, 'Example Builders', '1 Sample Street');
    await describeDelivery(office, 'Skip 7');
    await button(office, 'Schedule').click();
    await openTab(office, 'Planning');
    await orderRow(office, 1).click();
    await button(dialog(office), /^Dana Driver/).click();
  });

  await test.step('the driver completes it while the office watches', async () => {
    await openTab(office, 'Orders');
    await openOrder(office, 1);
    await completeJob(cab, { number: 1 });
    await expect(office.getByTestId('report')).toContainText(/AB-12.*1 of 1 photo received/);
  });

  await test.step('the container stands at the site, with its photo', async () => {
    await button(office, 'Back').click();
    await openTab(office, 'Containers');
    await button(office, /^AB-12.*At customer/).click();
    await expect(shown(office, '1 Sample Street')).toHaveCount(2);
    await expect(button(office, 'Open photo 1')).toBeVisible();
  });
});
