import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { cameraGives, cameraNeverReturns, jpeg } from './support/images';
import { picker } from './support/native/image-picker';
import {
  arrivalOf,
  killApp,
  openApp,
  setSignal,
  storedPhotos,
  takePhoto,
  tap,
  tapAndConfirm,
  type,
  world,
} from './support/phone';

const NOT_SAVED = /Couldn't save to this device/;

async function fillInFormOffline() {
  const order = await world.company.addJob(world.driver);
  await openApp();
  await screen.findByText(`Delivery #${order.number}`);
  setSignal(false);
  await tap('Start');
  await type('Container placed', 'AB-12');
  await takePhoto();
  return order;
}

/** Returns the way to free some space again. */
function fillDisk(): () => void {
  const write = jest.mocked(AsyncStorage.setItem).getMockImplementation();
  jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('database or disk is full'));
  return () => jest.mocked(AsyncStorage.setItem).mockImplementation(write);
}

test('photos outlive an emptied cache folder and a moved documents folder', async () => {
  const order = await fillInFormOffline();
  const taken = await storedPhotos()[0].bytes();
  await killApp();

  Paths.cache.list().forEach((entry) => entry.delete());
  const moved = new Directory('file:///mock/after-update');
  moved.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  await openApp();
  await tap('Continue');
  expect((await screen.findByLabelText('Photo 1')).props.source.uri).toContain('after-update');
  await tap('Complete');
  setSignal(true);

  const [photo] = (await arrivalOf(order)).photos;
  const { bytes } = await world.company.admin.call('GET', photo.url);
  expect(Buffer.from(bytes).equals(taken)).toBe(true);
});

test('a stored photo that is gone all the same is reported, and the rest syncs', async () => {
  const order = await fillInFormOffline();
  await takePhoto(2);
  await tap('Complete');
  await screen.findByText('Unsent: 1 job and 2 photos');
  storedPhotos()[0].delete();
  setSignal(true);

  await screen.findByText(/The photo is no longer on this phone/);
  await screen.findByText('photos 1 of 2');
  expect((await world.company.readOrder(order)).status).toBe('completed');
});

test('a photo taken while Android had ended the app joins its own job, once', async () => {
  const other = await world.company.addJob(world.driver, { sequence: 1 });
  const order = await world.company.addJob(world.driver, { sequence: 2 });
  await openApp();
  await tap(new RegExp(`Delivery #${order.number}`));
  await tap('Start');
  await type('Container placed', 'AB-12');
  cameraNeverReturns(await jpeg());
  await tap('Camera');
  await waitFor(() => expect(picker.isOpen).toBe(true));
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`driver/${world.driver.id}/outbox`)).toContain(
      `"camera":{"order_id":"${order.id}"`,
    ),
  );

  await killApp();
  await openApp();
  await screen.findByText(/Your photo was kept/);
  await killApp();
  await openApp();
  await tap('Continue');
  await screen.findByLabelText('Photo 1');
  await tap('Complete');

  expect(await arrivalOf(order)).toMatchObject({ placed_number: 'AB-12', photos: [{}] });
  expect((await world.company.readOrder(other)).photos).toEqual([]);
});

test('a photo that does not fit on the disk is an error on the spot', async () => {
  await fillInFormOffline();
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));
  cameraGives(await jpeg());
  await tap('Camera');

  await screen.findByText(NOT_SAVED);
  expect(screen.queryByLabelText('Photo 2')).toBeNull();
  expect(storedPhotos()).toHaveLength(1);
});

test('on a full disk nothing claims to be saved, and nothing typed is lost', async () => {
  const order = await fillInFormOffline();
  const freeSpace = fillDisk();
  try {
    await type('Weight note (optional)', '3 t');
    await screen.findByText(NOT_SAVED);
    const writes = jest.mocked(AsyncStorage.setItem).mock.calls;
    await tap('Complete');
    await waitFor(() => expect(writes.at(-1)[1]).toContain('"kind":"complete"'));
    expect(screen.getByText(NOT_SAVED)).toBeVisible();
    expect(screen.getByLabelText('Weight note (optional)')).toHaveDisplayValue('3 t');
  } finally {
    freeSpace();
  }

  await tap('Complete');
  setSignal(true);
  expect(await arrivalOf(order)).toMatchObject({ weight_note: '3 t', reports: [{}] });
});

test('an unreadable queue is left alone until the driver sets it aside', async () => {
  const key = `driver/${world.driver.id}/outbox`;
  await AsyncStorage.setItem(key, '{"format":99}');
  await world.company.addJob(world.driver);
  await openApp();
  await screen.findByText(/can't be read/);
  await screen.findByText('Delivery #1');
  expect(await AsyncStorage.getItem(key)).toBe('{"format":99}');

  await tap('Profile', 'tab');
  await tap('Sign out');
  await screen.findByText(/may hold work that the office does not have/);
  await tap('Cancel');
  await tap('Today', 'tab');
  await tapAndConfirm('Set it aside');
  await waitFor(() => expect(screen.queryByText(/can't be read/)).toBeNull());
  const aside = (await AsyncStorage.getAllKeys()).find((name) => name.startsWith(`${key}/`));
  expect(await AsyncStorage.getItem(aside)).toBe('{"format":99}');
  await tap('Start');
  await screen.findByLabelText('Container placed');
});
