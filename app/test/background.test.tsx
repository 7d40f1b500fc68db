import { screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { account } from '../src/services/account';
import { radio } from './support/native/networking';
import {
  killApp,
  openApp,
  setSignal,
  storedPhotos,
  takePhoto,
  tap,
  type,
  world,
} from './support/phone';

// Importing the app is what defines the task.
const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0] as [
  string,
  () => Promise<number>,
];

async function completeOffline() {
  const order = await world.company.addJob(world.driver);
  await openApp();
  await tap('Start');
  setSignal(false);
  await type('Container placed', 'AB-12');
  await takePhoto();
  await tap('Complete');
  await screen.findByText('Unsent: 1 job and 1 photo');
  return order;
}

const uploadsFor = (order: { id: string }) =>
  radio.sent.filter(({ url }) => url.endsWith(`/orders/${order.id}/photos`));

test('opening the app registers the task', async () => {
  await openApp();
  await waitFor(() => expect(registerTaskAsync).toHaveBeenCalledWith(taskName, expect.anything()));
});

test('with the app closed, the task has sent the work by the time that it ends', async () => {
  const order = await completeOffline();
  await killApp();
  radio.on = true;

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(await world.company.readOrder(order)).toMatchObject({
    status: 'completed',
    photos: [{ uploaded: true }],
  });
});

test("with the app open, the task uses the app's own queue", async () => {
  const order = await completeOffline();
  radio.on = true;
  await runTask();

  await screen.findByText('all sent');
  expect(uploadsFor(order)).toHaveLength(1);
});

test('without signal, or signed out, the task ends and keeps everything', async () => {
  const order = await completeOffline();
  await killApp();
  await runTask();
  await account.signOut();
  radio.on = true;
  await runTask();

  expect(storedPhotos()).toHaveLength(1);
  expect((await world.company.readOrder(order)).reports).toEqual([]);
});

test('a photo reaches the native layer as a multipart form that names its file', async () => {
  const order = await completeOffline();
  const [{ uri, name }] = storedPhotos();
  radio.on = true;
  await runTask();

  const [{ headers, body }] = uploadsFor(order);
  expect([undefined, 'multipart/form-data']).toContain(headers['content-type']);
  expect(body.formData).toMatchObject([
    { fieldName: 'id', string: name.replace('.jpg', '') },
    { fieldName: 'taken_at' },
    { fieldName: 'source', string: 'camera' },
    { fieldName: 'file', uri, name, type: 'image/jpeg' },
  ]);
});
