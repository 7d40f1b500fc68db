import { DAY, messages } from '@dispatch/domain';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { accountsAndUploads } from '../src/db/migrations/005-accounts-and-uploads';
import { sqliteTypes } from '../src/db/migrations/column-types';
import { newCompany, PASSWORD, tokenOf, uniqueEmail } from './support/company';
import { expectInvalid, expectRefusal, MORNING, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const accept = ({ link }: { link: string }) =>
  yard.post('/auth/accept-invite', {
    token: tokenOf(link),
    name: 'Noor',
    password: PASSWORD,
    phone: '07700 900001',
  });
const preview = ({ link }: { link: string }) =>
  yard.post('/auth/invitation', { token: tokenOf(link) });
const noLongerValid = { message: messages.invitationExpired };

describe('an invitation', () => {
  test('is mailed, lists its user as invited, and is used up only by accepting', async () => {
    const email = uniqueEmail();
    const invitation = await yard.admin.post('/invitations', { email: ` ${email.toUpperCase()}` });
    expect(invitation).toMatchObject({ email, role: 'driver', mail_sent: true, mail_error: null });
    expect(yard.server.mails.at(-1)).toMatchObject({
      to: email,
      text: expect.stringContaining(invitation.link),
    });
    expect((await yard.admin.get('/users?role=driver')).items).toContainEqual(
      expect.objectContaining({ email, status: 'invited' }),
    );

    expect((await preview(invitation)).body).toEqual({
      company_name: 'Example Skips',
      email,
      role: 'driver',
    });
    expect((await accept(invitation)).body.user).toMatchObject({
      email,
      name: 'Noor',
      phone: '07700 900001',
      status: 'active',
    });
    expectRefusal(await accept(invitation), 'expired', noLongerValid);
    expectRefusal(await preview(invitation), 'expired', noLongerValid);
    expect((await yard.admin.get('/invitations')).items).toContainEqual(
      expect.objectContaining({ email, accepted_at: MORNING }),
    );
  });

  test('passes once when it is accepted twice at once', async () => {
    const invitation = await yard.admin.post('/invitations', { email: uniqueEmail() });
    const replies = await Promise.all([accept(invitation), accept(invitation)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  test('expires after 7 days', async () => {
    const invitation = await yard.admin.post('/invitations', { email: uniqueEmail() });
    yard.server.clock.advance(7 * DAY - 1);
    expect((await preview(invitation)).status).toBe(200);
    yard.server.clock.advance(1);
    expectRefusal(await accept(invitation), 'expired', noLongerValid);
  });

  test('loses its old link when it is resent, by either route', async () => {
    const first = await yard.admin.post('/invitations', { email: uniqueEmail() });
    const second = await yard.admin.post('/invitations', { email: first.email });
    yard.server.clock.advance(8 * DAY);
    const third = await yard.admin.patch(`/invitations/${first.id}`);
    expectRefusal(await accept(first), 'expired');
    expectRefusal(await accept(second), 'expired');
    expect((await accept(third)).status).toBe(200);
    expect((await yard.admin.get('/users')).items).toHaveLength(3);
  });

  test("is refused for an active user's address, in any company", async () => {
    const other = await newCompany(yard.server);
    for (const { email } of [yard.driver.user, other.admin.user]) {
      expectInvalid(await yard.admin.call('POST', '/invitations', { email }), 'email');
    }
  });

  test('does not keep its address from joining another company', async () => {
    const ours = await yard.admin.post('/invitations', { email: uniqueEmail() });
    const theirs = await (await newCompany(yard.server)).addDriver('Noor', ours.email);
    expectInvalid(await accept(ours), 'email');
    const { body } = await yard.post('/auth/login', { email: ours.email, password: PASSWORD });
    expect(body.user.id).toBe(theirs.id);
  });

  test('is void while its user is deactivated', async () => {
    const { id, name, invitation } = await yard.admin.post('/users', {
      email: uniqueEmail(),
      name: 'Kim',
    });
    expect(name).toBe('Kim');
    await yard.admin.patch(`/users/${id}`, { status: 'deactivated' });
    expectRefusal(await accept(invitation), 'expired');
    expect((await yard.admin.patch(`/users/${id}`, { status: 'active' })).status).toBe('invited');
    expect((await accept(invitation)).status).toBe(200);
  });
});

describe('who manages whom', () => {
  test('staff invite and manage drivers, and nobody else', async () => {
    const staff = await yard.company.addStaff();
    const forAdmin = await yard.admin.post('/invitations', { email: uniqueEmail(), role: 'admin' });
    await staff.post('/invitations', { email: uniqueEmail() });
    expect((await staff.patch(`/users/${yard.driver.id}`, { status: 'deactivated' })).status).toBe(
      'deactivated',
    );

    for (const reply of [
      await staff.call('POST', '/invitations', { email: uniqueEmail(), role: 'staff' }),
      await staff.call('POST', '/invitations', { email: forAdmin.email, role: 'driver' }),
      await staff.call('PATCH', `/invitations/${forAdmin.id}`),
      await staff.call('PATCH', `/users/${yard.admin.id}`, { name: 'Someone' }),
      await staff.call('PATCH', `/users/${yard.driver.id}`, { role: 'staff' }),
      await staff.call('PATCH', `/users/${staff.id}`, { role: 'admin' }),
    ]) {
      expectRefusal(reply, 'forbidden');
    }
  });

  test('a driver changes their own name and phone, and nothing more', async () => {
    const { driver } = yard;
    const own = `/users/${driver.id}`;
    expect(await driver.patch(own, { name: ' Dee ', phone: '1' })).toMatchObject({
      name: 'Dee',
      phone: '1',
    });
    expect(await driver.patch(own, { phone: '' })).toMatchObject({ name: 'Dee', phone: null });
    expectRefusal(await driver.call('PATCH', own, { role: 'admin' }), 'forbidden');
    expectRefusal(await driver.call('PATCH', own, { status: 'deactivated' }), 'forbidden');
  });

  test('the last admin stays, even when two step down at once', async () => {
    const { admin } = yard;
    expectInvalid(await admin.call('PATCH', `/users/${admin.id}`, { role: 'staff' }), 'role');
    expectInvalid(
      await admin.call('PATCH', `/users/${admin.id}`, { status: 'deactivated' }),
      'status',
    );
    const both = [admin, await yard.company.addMember('admin', 'Second')];
    const replies = await Promise.all(
      both.map((each) => each.call('PATCH', `/users/${each.id}`, { role: 'staff' })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('a new role holds from the next request, and frees the jobs of a driver', async () => {
    const job = await yard.company.addJob(yard.driver);
    await yard.admin.patch(`/users/${yard.driver.id}`, { role: 'staff' });
    expect((await yard.company.readOrder(job)).status).toBe('scheduled');

    const staff = await yard.company.addStaff();
    await yard.admin.patch(`/users/${staff.id}`, { role: 'driver' });
    expectRefusal(await staff.call('GET', '/customers'), 'forbidden');
  });
});

describe('deactivating a driver', () => {
  const setStatus = (status: string) => yard.admin.patch(`/users/${yard.driver.id}`, { status });

  test('shuts them out at once, and can be undone', async () => {
    const { driver } = yard;
    const signIn = () => yard.post('/auth/login', { email: driver.user.email, password: PASSWORD });
    await setStatus('deactivated');
    expectRefusal(await driver.call('GET', '/workday'), 'deactivated');
    expectRefusal(await yard.post('/auth/refresh', driver.session), 'deactivated');
    expectRefusal(await signIn(), 'deactivated');
    await setStatus('active');
    expect((await signIn()).status).toBe(200);
  });

  test('returns their open orders to scheduled, and leaves completed ones alone', async () => {
    const { company, driver } = yard;
    const [assigned, started, done] = [
      await company.addJob(driver),
      await company.addJob(driver),
      await company.addJob(driver),
    ];
    await driver.post(`/orders/${started.id}/start`, { action_id: 'a', at: MORNING });
    await driver.post(`/orders/${done.id}/complete`, company.completionOf(done));
    await setStatus('deactivated');
    for (const job of [assigned, started]) {
      const order = await company.readOrder(job);
      expect(order).toMatchObject({ status: 'scheduled', driver_id: null, sequence: null });
      expect(order.events.at(-1)).toMatchObject({ to: 'scheduled', by_user: yard.admin.id });
    }
    expect(await company.readOrder(done)).toMatchObject({
      status: 'completed',
      driver_id: driver.id,
    });
  });
});

test("a driver's link, which staff have seen, does not open the account once it is promoted", async () => {
  const staff = await yard.company.addStaff();
  const { id, invitation } = await staff.post('/users', { email: uniqueEmail() });
  await yard.admin.patch(`/users/${id}`, { role: 'admin' });
  const accept = ({ link }) =>
    yard.post('/auth/accept-invite', { token: tokenOf(link), name: 'New', password: PASSWORD });

  expectRefusal(await accept(invitation), 'expired');
  const resent = await yard.admin.patch(`/invitations/${invitation.id}`, {});
  expect((await accept(resent)).body.user.role).toBe('admin');
});

test('the list of invitations tells what became of each', async () => {
  const invite = () => yard.admin.post('/invitations', { email: uniqueEmail() });
  const expired = await invite();
  yard.server.clock.advance(7 * DAY);
  const [sent, accepted, voided] = [await invite(), await invite(), await invite()];
  await accept(accepted);
  await yard.admin.patch(`/users/${voided.user_id}`, { role: 'staff' });
  vi.spyOn(yard.server.services.mailer, 'send').mockRejectedValueOnce(new Error('Mailbox full'));
  vi.spyOn(yard.server.services.log, 'error').mockReturnValueOnce();
  const unsent = await invite();

  const { items } = await yard.admin.get('/invitations');
  for (const [state, { id }] of Object.entries({ expired, sent, accepted, voided, unsent })) {
    const mail_error = state === 'unsent' ? expect.stringContaining('Mailbox full') : null;
    expect(items).toContainEqual(expect.objectContaining({ id, state, mail_error }));
  }
});

test('a mistyped invitation is removed with its user, by whoever may manage them', async () => {
  const staff = await yard.company.addStaff();
  const invitation = await yard.admin.post('/invitations', { email: uniqueEmail(), role: 'staff' });
  expectRefusal(await staff.call('DELETE', `/invitations/${invitation.id}`), 'forbidden');
  await yard.admin.delete(`/invitations/${invitation.id}`);
  expectRefusal(await accept(invitation), 'expired');
  expectRefusal(await yard.admin.call('GET', `/users/${invitation.user_id}`), 'not_found');
});

test('a former user whom 0.1.0 had invited again is deactivated, and can come back', async () => {
  const { db } = yard.server;
  const invitation = await yard.admin.post('/invitations', { email: uniqueEmail() });
  const { user_id, email } = invitation;
  await db.updateTable('users').set({ last_seen_at: MORNING }).where('id', '=', user_id).execute();
  await sql.raw(accountsAndUploads(sqliteTypes).at(-1) as string).execute(db);

  expectRefusal(await accept(invitation), 'expired');
  expectInvalid(await yard.admin.call('POST', '/invitations', { email }), 'email');
  expect((await yard.admin.patch(`/users/${user_id}`, { status: 'active' })).status).toBe('active');
});
