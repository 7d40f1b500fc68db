import { DAY, messages } from '@dispatch/domain';
import { newCompany, PASSWORD } from '../server/test/support/company';
import { button, dialog, field, fill, openTab, shown } from './support/controls';
import { completeJob, goOfflineWith, test } from './support/driver';
import { expect, phone, signIn, tablet } from './support/fixtures';

test('when the reply to Accept invitation is lost, a second tap signs in', async ({
  company,
  server,
  openDevice,
}) => {
  const { link, email } = await company.admin.post('/invitations', { email: 'new@example.com' });
  const page = await openDevice(phone);
  await page.goto(link);
  await fill(page, { 'Your name': 'Nia Newcomer', Password: PASSWORD });
  server.faults.dropReply({ match: /accept-invite/ });
  await button(page, 'Accept invitation').click();
  await expect(shown(page, messages.noAnswer)).toBeVisible();
  server.faults.clear();
  await button(page, 'Accept invitation').click();
  await expect(shown(page, 'No jobs assigned for today.')).toBeVisible();

  const other = await openDevice(phone);
  await other.goto(link);
  await expect(shown(other, messages.invitationExpired)).toBeVisible();
  await expect(shown(other, /If that was you, sign in/)).toBeVisible();
  await button(other, 'Go to sign-in').click();
  await signIn(other, email);
});

test('a used setup link says so before its form is filled in', async ({ server, openDevice }) => {
  const link = await server.setupLink();
  await newCompany({ ...server, setupLink: async () => link });
  const page = await openDevice(tablet);
  await page.goto(link);
  await expect(page.getByRole('alert')).toContainText('no longer valid');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('Team tells what became of an invitation, and a mistyped one is removed', async ({
  company: { admin },
  server,
  openDevice,
}) => {
  const invite = (name: string) => admin.post('/invitations', { email: `${name}@example.com` });
  await invite('late');
  server.clock.advance(7 * DAY);
  await invite('waiting');
  await admin.patch(`/users/${(await invite('promoted')).user_id}`, { role: 'staff' });
  server.services.mailer.send = () => Promise.reject(new Error('No such mailbox'));
  await invite('tpyo');
  const office = await openDevice(tablet);
  await signIn(office, admin.user.email);
  await openTab(office, 'Team');

  const row = (name: string) => button(office, new RegExp(`^${name}@`));
  await expect(row('late')).toContainText('Invite expired');
  await expect(row('waiting')).toContainText('Invited');
  await expect(row('promoted')).toContainText('Invite voided');
  await expect(row('tpyo')).toContainText('Not mailed');
  await row('tpyo').click();
  await expect(dialog(office)).toContainText('No such mailbox');
  await button(office, 'Remove invitation').click();
  await button(office, 'Remove').click();
  await expect(row('tpyo')).toHaveCount(0);
});

test("inviting a former driver's address offers to reactivate them", async ({
  office,
  company,
}) => {
  const { id, user } = await company.addDriver();
  await company.admin.patch(`/users/${id}`, { status: 'deactivated' });
  await openTab(office, 'Team');
  await button(office, 'Invite driver').click();
  await field(office, 'E-mail').fill(` ${user.email.toUpperCase()}`);
  await button(office, 'Send invitation').click();
  await expect(dialog(office)).toContainText('Reactivate it instead');
  await button(office, 'Reactivate').click();
  await expect(button(office, /^Dana Driver/)).toContainText('Active');
});

test('a phone that was away while its driver was deactivated signs in again, and then sends its work', async ({
  cab,
  driver,
  company,
}) => {
  const job = await company.addJob(driver);
  await goOfflineWith(cab, job);
  await completeJob(cab, job);
  for (const status of ['deactivated', 'active']) {
    await company.admin.patch(`/users/${driver.id}`, { status });
  }
  await cab.context().setOffline(false);
  await expect(shown(cab, messages.signInAgain)).toBeVisible();
  expect((await company.readOrder(job)).reports).toEqual([]);

  await signIn(cab, driver.user.email);
  await expect
    .poll(() => company.readOrder(job))
    .toMatchObject({ reports: [{ by_user: driver.id }], photos: [{ uploaded: true }] });
});

test('Settings saves only the fields that were changed', async ({ office, company: { admin } }) => {
  await button(office, 'Settings').click();
  await button(office, 'Edit your details').click();
  await admin.patch(`/users/${admin.id}`, { phone: '07700 900001' });
  await fill(office, { Name: 'Ada Lovegood' });
  await button(office, 'Save').click();
  await expect(shown(office, 'Ada Lovegood')).toBeVisible();

  await button(office, 'Edit company').click();
  await admin.patch('/company', { time_zone: 'Europe/Lisbon' });
  await fill(office, { 'Company name': 'Renamed Skips' });
  await button(office, 'Save').click();
  await expect(shown(office, 'Renamed Skips')).toBeVisible();
  expect(await admin.get('/me')).toMatchObject({
    user: { name: 'Ada Lovegood', phone: '07700 900001' },
    company: { name: 'Renamed Skips', time_zone: 'Europe/Lisbon' },
  });
});
