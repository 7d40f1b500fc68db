import { messages } from '@dispatch/domain';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { jsonCall } from './support/client';
import { PASSWORD, tokenOf, uniqueEmail } from './support/company';
import { eventually, runningYard } from './support/running-yard';
import { scratchInstall } from './support/scratch-install';
import { expectInvalid, expectRefusal } from './support/yard';

type Yard = Awaited<ReturnType<typeof runningYard>>;

/** Copied from the file as a person would, with no mail program to decode it. */
async function magicToken({ post, settings }: Yard, email: string): Promise<string> {
  await post('/auth/magic-link', { email });
  const outbox = join(settings.DATA_DIR, 'outbox');
  return eventually(async () => {
    const latest = (await readdir(outbox)).sort().at(-1)!;
    const text = await readFile(join(outbox, latest), 'utf8');
    return tokenOf(/^http\S+\/magic\S+$/m.exec(text)![0]);
  });
}

test('an address that has had an account is not invited again, and loses nothing', async () => {
  const { company, admin, driver, signIn } = await runningYard();
  const [staff, formerAdmin] = [await company.addStaff(), await company.addMember('admin', 'Fay')];
  await formerAdmin.patch(`/users/${formerAdmin.id}`, { phone: '07700 900001' });
  for (const { id, user } of [driver, formerAdmin]) {
    const before = await admin.patch(`/users/${id}`, { status: 'deactivated' });
    const { items } = await admin.get('/invitations');
    const invitation = items.find(({ user_id }) => user_id === id);
    for (const inviter of [staff, admin]) {
      expectInvalid(await inviter.call('POST', '/invitations', { email: user.email }), 'email');
      expectInvalid(await inviter.call('POST', '/users', { email: user.email }), 'email');
    }
    expectInvalid(await admin.call('PATCH', `/invitations/${invitation.id}`), 'email');
    expectRefusal(await admin.call('DELETE', `/invitations/${invitation.id}`), 'invalid');
    await admin.patch(`/users/${id}`, { status: 'active' });
    expect((await signIn(user.email)).body.user).toEqual({ ...before, status: 'active' });
  }
});

test('a promotion ends the sessions and sign-in links of the account', async () => {
  const yard = await runningYard();
  for (const member of [yard.driver, await yard.company.addStaff()]) {
    const token = await magicToken(yard, member.user.email);
    await yard.admin.patch(`/users/${member.id}`, { role: 'admin' });
    expectRefusal(await member.call('GET', '/me'), 'unauthorized');
    expectRefusal(await yard.post('/auth/magic-link/redeem', { token }), 'expired');
    expect((await yard.signIn(member.user.email)).body.user.role).toBe('admin');
  }
});

test('whoever is deactivated or demoted cannot come back by a link that they made', async () => {
  const { company, admin, post } = await runningYard();
  const anothers = await admin.post('/invitations', { email: uniqueEmail() });
  for (const change of [{ status: 'deactivated' }, { role: 'staff' }]) {
    const leaver = await company.addMember('admin', 'Fay');
    const { link } = await leaver.post('/invitations', { email: uniqueEmail(), role: 'admin' });
    await admin.patch(`/users/${leaver.id}`, change);
    const acceptance = { token: tokenOf(link), name: 'Fay', password: PASSWORD };
    expectRefusal(await post('/auth/accept-invite', acceptance), 'expired');
  }
  expect((await post('/auth/invitation', { token: tokenOf(anothers.link) })).status).toBe(200);
});

test('a lost phone stays signed out after its driver is reactivated', async () => {
  const { admin, driver: lostPhone, job, company, post, signIn } = await runningYard();
  await admin.patch(`/users/${lostPhone.id}`, { status: 'deactivated' });
  expectRefusal(await lostPhone.call('GET', '/workday'), 'deactivated');
  expectRefusal(await post('/auth/refresh', lostPhone.session), 'deactivated');
  await admin.patch(`/users/${lostPhone.id}`, { status: 'active' });
  expectRefusal(await lostPhone.call('GET', '/workday'), 'unauthorized');

  lostPhone.session = (await signIn(lostPhone.user.email)).body;
  await lostPhone.call('POST', `/orders/${job.id}/complete`, company.completionOf(job));
  expect((await company.readOrder(job)).reports).toHaveLength(1);
});

test("a locked-out admin gets in by the outbox's link, and the new password works at once", async () => {
  const yard = await runningYard();
  const { email } = yard.admin.user;
  for (let guess = 0; guess < 10; guess++) await yard.signIn(email, 'wrong');
  expectRefusal(await yard.signIn(email), 'slow_down');

  const token = await magicToken(yard, email);
  expect((await yard.post('/auth/magic-link/check', { token })).body).toEqual({ email });
  const password = 'a brand new password';
  expect((await yard.post('/auth/magic-link/redeem', { token, password })).status).toBe(200);
  expect((await yard.signIn(email, password)).status).toBe(200);
  expectRefusal(await yard.post('/auth/magic-link/check', { token }), 'expired');
});

test.each([
  [undefined, 200],
  ['false', 429],
])(
  'with TRUST_PROXY=%s, guesses through a local proxy give the admin a %i',
  async (trust, status) => {
    const { server, admin } = await runningYard({
      ...(await scratchInstall()),
      TRUST_PROXY: trust,
    });
    const signInFrom = (address: string, password: string) => {
      const call = jsonCall('POST', '/auth/login', { email: admin.user.email, password });
      return server.send({ ...call, headers: { ...call.headers, 'x-forwarded-for': address } });
    };
    for (let guess = 0; guess < 10; guess++) await signInFrom('192.0.2.1', 'wrong');
    expectRefusal(await signInFrom('192.0.2.1', 'wrong'), 'slow_down');
    expect((await signInFrom('192.0.2.2', PASSWORD)).status).toBe(status);
  },
);

test('accepting an invitation a second time leads to the sign-in', async () => {
  const { admin, post, signIn } = await runningYard();
  const { link, email } = await admin.post('/invitations', { email: uniqueEmail() });
  const acceptance = { token: tokenOf(link), name: 'Noor', password: PASSWORD };
  await post('/auth/accept-invite', acceptance);
  expectRefusal(await post('/auth/accept-invite', acceptance), 'expired', {
    message: messages.invitationExpired,
    fields: { token: expect.stringContaining('sign in') },
  });
  expect((await signIn(email)).status).toBe(200);
});

test('a slow mail server holds up neither the link nor a shutdown', async () => {
  let held: (() => void)[] | undefined;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (mail, _session, done) => mail.resume().on('end', () => held?.push(done) ?? done()),
  }).on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtp.close(resolve)));
  const SMTP_URL = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const yard = await runningYard({ ...(await scratchInstall()), SMTP_URL });
  const listed = async ({ id }) =>
    (await yard.admin.get('/invitations')).items.find((each) => each.id === id);

  held = [];
  const late = await yard.admin.post('/invitations', { email: uniqueEmail() });
  expect(late).toMatchObject({
    state: 'sending',
    mail_sent: false,
    mail_error: expect.stringContaining('may still arrive'),
  });
  expect((await yard.post('/auth/invitation', { token: tokenOf(late.link) })).status).toBe(200);
  await eventually(() => held.pop()!());
  await eventually(async () =>
    expect(await listed(late)).toMatchObject({ state: 'sent', mail_error: null }),
  );

  // A shutdown that waited for this mail would see it time out, and note it as unsent.
  const cutOff = await yard.admin.post('/invitations', { email: uniqueEmail() });
  expect(await yard.process().stop()).toBe(0);
  await yard.restart();
  expect((await listed(cutOff)).state).toBe('sending');
});
