import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { outboxMailer, smtpMailer, type Mailer } from '../src/services/mailer';
import { jsonCall } from './support/client';
import { newCompany, tokenOf } from './support/company';
import { startStandIn } from './support/stand-in';

const FROM = 'Dispatch <dispatch@example.com>';

async function startSmtp() {
  const received: { recipients: string[]; mail: ParsedMail }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('gone') ? new Error('No such mailbox') : undefined),
    async onData(stream, { envelope }, done) {
      received.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        mail: await simpleParser(stream),
      });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  const stop = () => new Promise<void>((resolve) => smtp.close(resolve));
  onTestFinished(stop);
  const mailer = (password = 'p@ss word') =>
    smtpMailer(`smtp://office:${encodeURIComponent(password)}@127.0.0.1:${port}`, FROM);
  return { received, mailer, stop };
}

async function companyWith(mailer: Mailer, fields = {}) {
  const logged: string[] = [];
  const server = await startStandIn({ mailer, log: (line) => logged.push(line) });
  onTestFinished(server.close);
  const { admin } = await newCompany(server, fields);
  const invite = (email = 'new@example.com') => admin.post('/invitations', { email });
  return { server, admin, invite, logged };
}

test('an invitation and a sign-in link arrive over SMTP, with links that work', async () => {
  const smtp = await startSmtp();
  const { server, admin, invite } = await companyWith(smtp.mailer());
  expect((await invite()).mail_sent).toBe(true);
  await admin.post('/auth/magic-link', { email: admin.user.email });
  await server.settled();

  expect(smtp.received.map(({ recipients }) => recipients)).toEqual([
    ['new@example.com'],
    [admin.user.email],
  ]);
  for (const [index, route] of ['/auth/invitation', '/auth/magic-link/redeem'].entries()) {
    const token = tokenOf(/http\S+/.exec(smtp.received[index]!.mail.text!)![0]);
    expect((await server.send(jsonCall('POST', route, { token }))).status).toBe(200);
  }
});

test("users' text stays text in a mail, and adds no header or recipient", async () => {
  const smtp = await startSmtp();
  const { invite } = await companyWith(smtp.mailer(), {
    company_name: '<b>Müller</b>\r\nBcc: other@example.com',
  });
  await invite("o'neil+skips@example.com");
  const [{ recipients, mail }] = smtp.received as [(typeof smtp.received)[0]];
  expect(recipients).toEqual(["o'neil+skips@example.com"]);
  expect(mail.subject).toContain('<b>Müller</b> Bcc: other@example.com');
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.html).toBe(false);
  await expect(invite('a@example.com, b@example.com')).rejects.toThrow('422');
});

test.each([
  ['refuses the recipient', /No such mailbox/],
  ['refuses the password', /Wrong password/],
  ['is down', /ECONNREFUSED/],
])(
  'when the mail server %s, the office is told and the link still works',
  async (fault, reason) => {
    const smtp = await startSmtp();
    const { admin, invite } = await companyWith(
      smtp.mailer(fault.includes('password') ? 'wrong' : undefined),
    );
    if (fault === 'is down') await smtp.stop();
    const invitation = await invite('gone@example.com');
    expect(invitation).toMatchObject({
      mail_sent: false,
      mail_error: expect.stringMatching(reason),
    });
    expect((await admin.post('/auth/invitation', { token: tokenOf(invitation.link) })).email).toBe(
      'gone@example.com',
    );
  },
);

test('asking for a sign-in link does not wait for the mail, whose failure is logged', async () => {
  let fail = (_: Error) => {};
  const stalled = new Promise<void>((_, reject) => (fail = reject));
  stalled.catch(() => undefined);
  const { server, admin, logged } = await companyWith({ delivers: true, send: () => stalled });
  const known = await admin.post('/auth/magic-link', { email: admin.user.email });
  expect(known).toEqual(await admin.post('/auth/magic-link', { email: 'nobody@example.com' }));
  fail(new Error('Mailbox full'));
  await server.settled();
  expect(logged.join()).toContain('Mailbox full');
});

test('without a mail server, mail goes to the outbox and the reply says so', async () => {
  const outbox = await mkdtemp(join(tmpdir(), 'dispatch-outbox-'));
  onTestFinished(() => rm(outbox, { recursive: true }));
  const { admin, invite } = await companyWith(outboxMailer(outbox, FROM));
  const invitation = await invite();
  expect(invitation).toMatchObject({
    mail_sent: false,
    mail_error: expect.stringContaining('not set up'),
  });
  const [file] = await readdir(outbox);
  expect(file).toMatch(/\.eml$/);
  expect((await simpleParser(await readFile(join(outbox, file!)))).text).toContain(invitation.link);
  expect(await admin.post('/auth/magic-link', { email: 'nobody@example.com' })).toEqual({
    mail_enabled: false,
  });
});
