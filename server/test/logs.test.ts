import { expect, test, vi } from 'vitest';
import { PASSWORD } from './support/company';
import { exampleRequests } from './support/every-route';
import { yardForEachTest } from './support/yard';

const lines: string[] = [];
const yard = yardForEachTest({ log: (line) => lines.push(line) });

test('the log names each request, and holds no token, password or signature', async () => {
  const { company, driver, examples } = await exampleRequests(yard.server);
  const secrets = [
    PASSWORD,
    driver.session.access_token,
    driver.session.refresh_token,
    'in-a-link',
    'signature=',
  ];
  for (const { call, body } of Object.values(examples)) {
    if (call.url.startsWith('/auth/') && body && 'token' in body)
      secrets.push(body.token as string);
    await company.admin.send(call);
    if (body) await company.admin.send({ ...call, payload: call.payload!.slice(0, -1) });
  }
  for (const url of ['/app/invite?token=in-a-link', '/%zz?token=in-a-link'])
    await company.admin.call('GET', url);

  const log = lines.join('');
  expect(log).toContain('"url":"/auth/login"');
  for (const secret of secrets) expect(log).not.toContain(secret);
});

test('an unexpected error is logged without its data, and the caller learns nothing of it', async () => {
  const failure = Object.assign(new Error('Broken on purpose'), { detail: 'a row with a hash' });
  vi.spyOn(yard.server.services.passwords, 'matches').mockRejectedValueOnce(failure);
  const { status, bytes } = await yard.post('/auth/login', {
    email: yard.driver.user.email,
    password: PASSWORD,
  });
  expect(status).toBe(500);
  expect(bytes.toString()).not.toContain('Broken');
  expect(lines.join('')).toContain('Broken on purpose');
  expect(lines.join('')).not.toContain('a row with a hash');
});
