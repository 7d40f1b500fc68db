import { MINUTE } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { PASSWORD, uniqueEmail } from './support/company';
import { yardForEachTest } from './support/yard';

const yard = yardForEachTest({ rateLimits: true });

// Requests are injected, so these addresses are only labels.
const from = (remoteAddress: string, url: string, payload: object, headers = {}) =>
  yard.server.app.inject({ method: 'POST', url, payload, remoteAddress, headers });
const signIn = (address: string, email: string, password = PASSWORD) =>
  from(address, '/auth/login', { email, password });

async function tally(count: number, send: (index: number) => Promise<{ statusCode: number }>) {
  const statuses: Record<number, number> = {};
  for (const { statusCode } of await Promise.all(
    Array.from({ length: count }, (_, index) => send(index)),
  )) {
    statuses[statusCode] = (statuses[statusCode] ?? 0) + 1;
  }
  return statuses;
}

test('guessing is stopped after ten tries, alike for an address that has no account', async () => {
  for (const email of [yard.driver.user.email, uniqueEmail()]) {
    expect(await tally(15, () => signIn('127.0.1.1', email, 'wrong'))).toEqual({ 401: 10, 429: 5 });
    const refused = await signIn('127.0.1.1', email.toUpperCase());
    expect(refused.json()).toEqual({ code: 'slow_down', message: expect.stringContaining('min') });
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  }
  expect((await signIn('127.0.1.2', yard.driver.user.email)).statusCode).toBe(200);
});

test('an allowance is whole again after 15 minutes', async () => {
  const { email } = yard.driver.user;
  await tally(10, () => signIn('127.0.9.1', email, 'wrong'));
  yard.server.clock.advance(14 * MINUTE);
  expect((await signIn('127.0.9.1', email)).headers['retry-after']).toBe('60');
  yard.server.clock.advance(MINUTE);
  expect(await tally(11, () => signIn('127.0.9.1', email, 'wrong'))).toEqual({ 401: 10, 429: 1 });
});

test('one stuck phone does not lock out its yard, and sign-ins that succeed are not counted', async () => {
  await tally(400, () => signIn('127.0.2.1', yard.driver.user.email, 'wrong'));
  for (let round = 0; round < 64; round++) {
    expect(await tally(5, () => signIn('127.0.2.1', yard.admin.user.email))).toEqual({ 200: 5 });
  }
});

test('guessing is also limited across addresses and across accounts', async () => {
  const { email } = yard.driver.user;
  expect(await tally(60, (index) => signIn(`127.0.3.${index}`, email, 'wrong'))).toEqual({
    401: 50,
    429: 10,
  });
  expect(await tally(310, () => signIn('127.0.4.1', uniqueEmail()))).toEqual({ 401: 300, 429: 10 });
  expect((await from('127.0.4.1', '/auth/refresh', yard.driver.session)).statusCode).toBe(200);
});

test('a forwarded address is ignored unless a proxy is trusted', async () => {
  const guess = { email: uniqueEmail(), password: 'wrong' };
  const statuses = await tally(11, (index) =>
    from('127.0.5.1', '/auth/login', guess, { 'x-forwarded-for': `127.0.6.${index}` }),
  );
  expect(statuses).toEqual({ 401: 10, 429: 1 });
});

test('a mailbox gets few sign-in links, and an unknown address is treated the same', async () => {
  yard.server.mails.length = 0;
  for (const email of [yard.driver.user.email, uniqueEmail()]) {
    expect(
      await tally(8, (index) => from(`127.0.7.${index}`, '/auth/magic-link', { email })),
    ).toEqual({ 200: 5, 429: 3 });
  }
  await yard.server.settled();
  expect(yard.server.mails).toHaveLength(5);
});

test("a company's invitation mails are limited", async () => {
  const headers = { authorization: `Bearer ${yard.admin.session.access_token}` };
  const invite = () => from('127.0.8.1', '/invitations', { email: uniqueEmail() }, headers);
  // The yard's own driver took one.
  expect(await tally(200, invite)).toEqual({ 201: 199, 429: 1 });
});
