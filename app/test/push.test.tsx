import type { JobMessage } from '@dispatch/domain';
import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { JobAlerts } from '../src/features/driver/alerts/job-alerts';
import { currentConnection } from '../src/services/account';
import { localPush } from './support/local-push';
import { radio } from './support/native/networking';
import { killApp, openApp, setSignal, tap, tapAndConfirm, world } from './support/phone';
import { server } from './support/server';

const shown = () =>
  jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([it]) => it.content.body);

const expectTokens = (tokens: object[]) =>
  waitFor(async () => expect(await server.deviceTokensOf(world.driver.id)).toMatchObject(tokens));

function allowNotifications(granted: boolean): void {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted } as any);
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue({ granted } as any);
}

/** Resolves once the app waits for the server's next change, and so will hear of it. */
async function openAndListen(): Promise<void> {
  const before = radio.sent.length;
  await openApp();
  await waitFor(() =>
    expect(
      radio.sent
        .slice(before)
        .map(({ url }) => url)
        .join(),
    ).toMatch('changes?after='),
  );
}

beforeEach(() => {
  jest.mocked(Notifications.scheduleNotificationAsync).mockClear();
  allowNotifications(true);
});

test('an assigned job raises a notification and is listed', async () => {
  await openAndListen();
  await world.company.addJob(world.driver);

  await screen.findByText('Delivery #1');
  await waitFor(() => expect(shown()).toEqual(['Job #1 was assigned to you']));
});

test('the device has one token however often the app opens, and gives it up at sign-out', async () => {
  const registrations = () => radio.sent.filter(({ url }) => url.endsWith('/device-tokens')).length;
  const before = registrations();
  await openApp();
  await expectTokens([{ platform: Platform.OS }]);
  await killApp();
  await openApp();
  await waitFor(() => expect(registrations()).toBe(before + 2));
  await waitFor(() => expect(radio.isWaitingFor('/device-tokens')).toBe(false));
  expect(await server.deviceTokensOf(world.driver.id)).toHaveLength(1);

  await tap('Profile', 'tab');
  await tapAndConfirm('Sign out');
  await screen.findByLabelText('Password');
  await expectTokens([]);
});

test('sign-out needs no signal, and empties the tray', async () => {
  await openApp();
  await expectTokens([{}]);
  jest.mocked(Notifications.dismissAllNotificationsAsync).mockClear();
  setSignal(false);
  await tap('Profile', 'tab');
  await tapAndConfirm('Sign out');
  expect(await screen.findByLabelText('Password')).toBeVisible();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('jobs still sync when notifications are denied', async () => {
  allowNotifications(false);
  await openAndListen();
  await world.company.addJob(world.driver);
  await screen.findByText('Delivery #1');

  await tap('Profile', 'tab');
  await tap('Notifications', 'switch');
  await screen.findByText(/Notifications are blocked/);
  expect(shown()).toEqual([]);
  await expectTokens([]);
});

test('jobs still sync when notifications are switched off', async () => {
  await openAndListen();
  await expectTokens([{}]);
  await tap('Profile', 'tab');
  await screen.findByRole('switch', { name: 'Notifications', checked: true });
  await tap('Notifications', 'switch');
  await expectTokens([]);

  await tap('Today', 'tab');
  await world.company.addJob(world.driver);
  await screen.findByText('Delivery #1');
  expect(shown()).toEqual([]);
});

test('a batch of messages is one notification', async () => {
  const push = localPush(currentConnection());
  const stop = new JobAlerts(push, world.driver.id).listen();
  const message = (kind: JobMessage['kind'], order_number: number): JobMessage => ({
    kind,
    order_number,
    order_id: `order-${order_number}`,
  });

  push.trigger(message('job_assigned', 7), message('job_changed', 7), message('job_cancelled', 8));
  push.trigger();
  push.trigger(...[1, 2, 3, 4].map((number) => message('job_assigned', number)));

  await waitFor(() =>
    expect(shown()).toEqual([
      'Job #7 was assigned to you\nJob #8 was cancelled',
      '4 jobs are new or have changed',
    ]),
  );
  await expectTokens([{ token: `fake-token-${world.driver.id}` }]);
  stop();
});
