import { DAY, messages } from '@dispatch/domain';
import { newCompany, PASSWORD, tokenOf } from '../server/test/support/company';
import { PLAIN_HOST } from './support/chromium';
import { button, dialog, field, fill, openTab, shown } from './support/controls';
import { expect, phone, signIn, tablet, test } from './support/fixtures';
import { linkIn, orderRow } from './support/office';

test('check 3, invite driver: the mail leads to an empty Today', async ({
  office,
  server,
  openDevice,
}) => {
  await openTab(office, 'Team');
  await button(office, 'Invite driver').click();
  await field(office, 'E-mail').fill(' New.Driver@Example.com ');
  await button(office, 'Send invitation').click();
  await button(dialog(office), 'Done').click();
  const member = button(office, /new\.driver@example\.com/);
  await expect(member).toContainText('Invited');
  expect(server.mails).toMatchObject([{ to: 'new.driver@example.com' }]);

  const page = await openDevice(phone);
  await page.goto(linkIn(server.mails[0]));
  await expect(shown(page, 'Example Skips')).toBeVisible();
  await expect(shown(page, 'new.driver@example.com')).toBeVisible();
  await fill(page, { 'Your name': 'Nia Newcomer', Password: 'short' });
  await button(page, 'Accept invitation').click();
  await expect(shown(page, 'Use at least 8 characters')).toBeVisible();
  await fill(page, { Password: PASSWORD });
  await button(page, 'Accept invitation').click();

  await expect(shown(page, 'No jobs assigned for today.')).toBeVisible();
  await expect(member).toContainText(/Nia Newcomer.*Active/);
});

test('check 4, expired invite: it says that it is no longer valid', async ({
  company,
  server,
  openDevice,
}) => {
  const { link } = await company.admin.post('/invitations', { email: 'late@example.com' });
  server.clock.advance(7 * DAY + 1000);
  const page = await openDevice(phone);
  await page.goto(link);
  await expect(shown(page, messages.invitationExpired)).toBeVisible();
  await button(page, 'Go to sign-in').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test("a wrong password gets the spec's message, and the address stays typed", async ({
  company,
  openDevice,
}) => {
  const page = await openDevice(tablet);
  const email = company.admin.user.email.toUpperCase();
  await page.goto('/');
  await fill(page, { 'E-mail': email, Password: 'not the password' });
  await field(page, 'Password').press('Enter');
  await expect(shown(page, messages.wrongCredentials)).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await signIn(page, email);
});

test('a magic link survives being opened, sets a password and works once', async ({
  company,
  server,
  openDevice,
}) => {
  const { email } = company.admin.user;
  const page = await openDevice(tablet);
  await page.goto('/app/');
  await button(page, 'Forgot it? Get a magic link').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send magic link').click();
  await expect(shown(page, /a link is on its way/)).toBeVisible();
  await server.settled();

  const link = linkIn(server.mails[0]);
  await page.goto(link);
  await expect(button(page, 'Open in the installed app')).toBeVisible();
  await expect(shown(page, /home screen.*Set a password/)).toBeVisible();
  await page.reload();
  await field(page, 'New password (optional)').fill('a brand new password');
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/app/orders');

  const other = await openDevice(tablet);
  await other.goto(link);
  await expect(other.getByRole('alert')).toContainText('no longer valid');
  await expect(other.getByRole('textbox')).toHaveCount(0);
  await button(other, 'Go to sign-in').click();
  await signIn(other, email, 'a brand new password');
});

test('a link that is opened while signed in changes nothing until it is accepted', async ({
  office,
  company,
  server,
}) => {
  const { link } = await company.admin.post('/invitations', { email: 'new@example.com' });
  // Any request to this address would fail the test.
  const misleading = `/app/invite?token=${tokenOf(link)}&server=https://elsewhere.invalid`;
  await office.goto(misleading);
  await expect(shown(office, /Ada Admin is signed in/)).toBeVisible();
  await expect(shown(office, new URL(server.url).host)).toBeVisible();
  await button(office, 'Stay signed in').click();
  await expect(office.getByRole('tab', { name: 'Planning' })).toBeVisible();

  await office.goto(misleading);
  await fill(office, { 'Your name': 'Nia Newcomer', Password: PASSWORD });
  await button(office, 'Accept invitation').click();
  await expect(office.getByRole('tab')).toHaveText([/Today/, /History/, /Profile/]);
});

test('nothing that one user loaded is shown to the next', async ({ office, company, server }) => {
  await company.addOrder();
  await expect(orderRow(office, 1)).toBeVisible();
  await button(office, 'Settings').click();
  await button(office, 'Sign out').click();

  const rival = await newCompany(server, { company_name: 'Rival Skips' });
  server.faults.fail({ match: /GET \/orders/ });
  await signIn(office, rival.admin.user.email);
  await expect(shown(office, messages.noAnswer)).toBeVisible();
  await expect(orderRow(office, 1)).toHaveCount(0);
});

test('a deactivated user is signed out and told why', async ({ company, openDevice }) => {
  const staff = await company.addStaff();
  const page = await openDevice(tablet);
  await signIn(page, staff.user.email);
  await company.admin.patch(`/users/${staff.id}`, { status: 'deactivated' });
  await expect(shown(page, messages.deactivated)).toBeVisible();
});

test('over plain HTTP the app asks for HTTPS', async ({ server, openDevice }) => {
  const page = await openDevice(phone);
  await page.goto(`http://${PLAIN_HOST}:${new URL(server.url).port}/app/`);
  await expect(page.getByRole('heading', { name: 'This app needs HTTPS' })).toBeVisible();
});
