import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PASSWORD, tokenOf } from '../../server/test/support/company';
import { App } from '../src/App';
import { account } from '../src/services/account';
import { serverAddress } from '../src/utils/server-address';
import { tap, type, world } from './support/phone';
import { server } from './support/server';

test.each([
  'dispatch.example.com',
  '  Dispatch.Example.com/ ',
  'HTTPS://dispatch.example.com:443',
  'https://dispatch.example.com/app/invite?token=abc',
])('the typed address %j names the same server', (typed) => {
  expect(serverAddress.parse(typed)).toBe('https://dispatch.example.com');
});

test.each(['', 'two words', 'ftp://dispatch.example.com'])('%j is no server address', (typed) => {
  expect(serverAddress.safeParse(typed).error.issues[0].message).toMatch(/such as/);
});

test('a release build refuses an address without encryption', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  const { error } = serverAddress.safeParse('http://dispatch.example.com');
  expect(error.issues[0].message).toBe('The address must start with https://');
});

test('the office signs in at a typed address, and schedules a draft', async () => {
  const draft = await world.company.addOrder({ status: 'draft' });
  await account.signOut();
  render(<App />);
  await type('Server address', ` ${await server.url()}/app/ `);
  await type('E-mail', world.company.admin.user.email);
  await type('Password', PASSWORD);
  await tap('Sign in');

  await tap(/^#1 Example Builders/);
  await tap('Edit');
  await type('From', '8.00');
  await tap('Schedule');
  await screen.findByText('Draft → Scheduled');
  expect(await world.company.readOrder(draft)).toMatchObject({ window_start: '08:00' });
});

test('an invitation link brings its server, and is accepted in the app', async () => {
  const { link } = await world.company.admin.post('/invitations', { email: 'nia@example.com' });
  const query = new URLSearchParams({ server: await server.url(), token: tokenOf(link) });
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`container-dispatch://invite?${query}`);
  render(<App />);

  await screen.findByText(/Dana Driver is signed in/);
  await type('Your name', 'Nia Newcomer');
  await type('Password', PASSWORD);
  await tap('Accept invitation');
  await screen.findByText('No jobs assigned for today.');
  expect(account.connection.value.user.name).toBe('Nia Newcomer');
});
