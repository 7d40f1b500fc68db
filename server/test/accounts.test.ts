import { DAY, messages, MINUTE } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { PASSWORD, tokenOf, uniqueEmail } from './support/company';
import { expectInvalid, expectRefusal, yardForEachTest } from './support/yard';

const yard = yardForEachTest();

const signIn = (email: string, password = PASSWORD) =>
  yard.post('/auth/login', { email, password });
const refresh = ({ refresh_token }: { refresh_token: string }) =>
  yard.post('/auth/refresh', { refresh_token });
const me = (token: string) =>
  yard.server.send({ method: 'GET', url: '/me', headers: { authorization: `Bearer ${token}` } });

describe('setting up a company', () => {
  const setUp = (token: string, fields = {}) =>
    yard.post('/auth/setup', {
      token,
      company_name: 'Second Skips',
      time_zone: 'America/Los_Angeles',
      name: 'Bo',
      email: uniqueEmail(),
      password: PASSWORD,
      ...fields,
    });

  test('a link founds one company, even when it is submitted twice at once', async () => {
    const token = tokenOf(await yard.server.setupLink());
    const replies = await Promise.all([setUp(token), setUp(token)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 410]);
    expect(replies.find(({ status }) => status === 200)!.body.user).toMatchObject({
      role: 'admin',
      status: 'active',
    });
  });

  test('a refused form does not use up the link', async () => {
    const token = tokenOf(await yard.server.setupLink());
    expectInvalid(
      await setUp(token, { time_zone: 'Mars', password: 'short' }),
      'time_zone',
      'password',
    );
    expectInvalid(await setUp(token, { email: yard.admin.user.email }), 'email');
    expect((await setUp(token)).status).toBe(200);
  });

  test('a link can be checked before the form is filled in', async () => {
    const token = tokenOf(await yard.server.setupLink());
    expect((await yard.post('/auth/setup/check', { token })).status).toBe(204);
    expect((await setUp(token)).status).toBe(200);
    expectRefusal(await yard.post('/auth/setup/check', { token }), 'expired');
  });

  test('a link expires', async () => {
    const token = tokenOf(await yard.server.setupLink());
    yard.server.clock.advance(DAY);
    expectRefusal(await setUp(token), 'expired');
  });

  test('a new company has container types and nothing else', async () => {
    expect(yard.company.types.length).toBeGreaterThan(0);
    expect(await yard.admin.get('/orders')).toEqual({ items: [], next_cursor: null });
  });
});

describe('signing in', () => {
  test('takes an address in any case and with stray spaces', async () => {
    const { body } = await signIn(` ${yard.driver.user.email.toUpperCase()} `);
    expect((await me(body.access_token)).body.user.id).toBe(yard.driver.id);
    expect(JSON.stringify(body)).not.toMatch(/password_hash|auth_subject/);
  });

  test('a wrong password, an unknown address and an invited one get the same answer', async () => {
    const invited = await yard.admin.post('/invitations', { email: uniqueEmail() });
    for (const email of [yard.driver.user.email, uniqueEmail(), invited.email]) {
      const { status, body } = await signIn(email, 'not the password');
      expect({ status, ...body }).toEqual({
        status: 401,
        code: 'invalid_credentials',
        message: messages.wrongCredentials,
      });
    }
  });

  test('passwords and tokens are stored only as hashes', async () => {
    const { db } = yard.server;
    const user = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', yard.driver.id)
      .execute();
    expect(user[0]!.password_hash).toMatch(/^\$argon2id\$/);
    const sessions = await db.selectFrom('sessions').selectAll().execute();
    expect(JSON.stringify(sessions)).not.toContain(yard.driver.session.refresh_token);
  });
});

describe('tokens', () => {
  test('an access token expires, and a refresh replaces it', async () => {
    const { session } = yard.driver;
    yard.server.clock.advance(16 * MINUTE);
    expectRefusal(await me(session.access_token), 'unauthorized');
    expect((await me((await refresh(session)).body.access_token)).status).toBe(200);
  });

  test('a lost or overlapping refresh signs nobody out', async () => {
    const { session } = yard.driver;
    await refresh(session);
    for (const { body } of await Promise.all([refresh(session), refresh(session)])) {
      expect((await me(body.access_token)).status).toBe(200);
      expect((await refresh(body)).status).toBe(200);
    }
  });

  test('a session lasts while it is used, and ends after 90 idle days', async () => {
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ] as const) {
      yard.server.clock.advance(days * DAY);
      expect((await refresh(yard.driver.session)).status).toBe(status);
    }
  });

  test('signing out ends that session at once, and no other', async () => {
    const { session, user } = yard.driver;
    const other = (await signIn(user.email)).body;
    expect((await yard.post('/auth/logout', session)).status).toBe(204);
    expectRefusal(await me(session.access_token), 'unauthorized');
    expectRefusal(await refresh(session), 'unauthorized');
    expect((await me(other.access_token)).status).toBe(200);
  });

  test('an altered or unsigned token is refused', async () => {
    const [header, , signature] = yard.driver.session.access_token.split('.');
    const adminClaims = yard.admin.session.access_token.split('.')[1];
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    expectRefusal(await me(`${header}.${adminClaims}.${signature}`), 'unauthorized');
    expectRefusal(await me(`${unsigned}.${adminClaims}.`), 'unauthorized');
  });

  test('the office sees when a phone was last in touch, to the minute', async () => {
    const seenAfter = async (ms: number) => {
      yard.server.clock.advance(ms);
      await yard.driver.get('/workday');
      return (await yard.admin.get(`/users/${yard.driver.id}`)).last_seen_at;
    };
    expect(await seenAfter(0)).toBe('2030-03-12T07:00:00.000Z');
    expect(await seenAfter(MINUTE / 2)).toBe('2030-03-12T07:00:00.000Z');
    expect(await seenAfter(MINUTE / 2)).toBe('2030-03-12T07:01:00.000Z');
  });
});

describe('a magic link', () => {
  async function mailedToken(email: string): Promise<string | undefined> {
    yard.server.mails.length = 0;
    expect((await yard.post('/auth/magic-link', { email })).body).toEqual({ mail_enabled: true });
    await yard.server.settled();
    return /\/app\/magic\?token=(\S+)/.exec(yard.server.mails[0]?.text ?? '')?.[1];
  }
  const redeem = (token?: string, password?: string) =>
    yard.post('/auth/magic-link/redeem', { token, password });

  test('signs in once', async () => {
    const token = await mailedToken(yard.driver.user.email);
    expect((await redeem(token)).body.user.id).toBe(yard.driver.id);
    expectRefusal(await redeem(token), 'expired');
    expect((await signIn(yard.driver.user.email)).status).toBe(200);
  });

  test('expires', async () => {
    const token = await mailedToken(yard.driver.user.email);
    yard.server.clock.advance(31 * MINUTE);
    expectRefusal(await redeem(token), 'expired');
  });

  test('can set a new password, which ends every other session', async () => {
    const { email } = yard.driver.user;
    const token = await mailedToken(email);
    expectInvalid(await redeem(token, 'short'), 'password');
    expect((await redeem(token, 'a brand new password')).status).toBe(200);
    expectRefusal(await signIn(email), 'invalid_credentials');
    expect((await signIn(email, 'a brand new password')).status).toBe(200);
    expectRefusal(await refresh(yard.driver.session), 'unauthorized');
  });

  test('is of no use to an unknown address or a deactivated user', async () => {
    const token = await mailedToken(yard.driver.user.email);
    await yard.admin.patch(`/users/${yard.driver.id}`, { status: 'deactivated' });
    expectRefusal(await redeem(token), 'deactivated');
    expect(await mailedToken(yard.driver.user.email)).toBeUndefined();
    expect(await mailedToken(uniqueEmail())).toBeUndefined();
  });
});
