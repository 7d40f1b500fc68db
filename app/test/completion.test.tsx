import { screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { cameraGives, galleryGives, jpeg } from './support/images';
import {
  arrivalOf,
  killApp,
  openApp,
  setSignal,
  storedPhotos,
  takePhoto,
  tap,
  type,
  world,
} from './support/phone';

async function startJob(fields = {}) {
  const order = await world.company.addJob(world.driver, fields);
  await openApp();
  await tap('Start');
  await screen.findByRole('button', { name: 'Complete' });
  return order;
}

test('a pickup takes four taps: Start, the number, the camera and Complete', async () => {
  const site = await world.company.addSite();
  await world.company.addContainer('AB-12', { state: 'at_customer', current_site_id: site.id });
  const order = await startJob({ type: 'pickup', site });
  expect(screen.getByLabelText('Container collected')).toHaveDisplayValue('');
  await tap('AB-12');
  await takePhoto();
  await tap('Complete');

  expect(await arrivalOf(order)).toMatchObject({ collected_number: 'AB-12', photos: [{}] });
  await screen.findByText('all sent');
  await waitFor(() => expect(storedPhotos()).toEqual([]));
});

test('Complete names all that is missing, and each error goes once it is put right', async () => {
  const order = await startJob({ type: 'exchange' });
  await tap('Report a problem', 'switch');
  await tap('Complete');

  await screen.findByText('Add at least one photo');
  expect(screen.getByText('Enter the number of the container you placed')).toBeVisible();
  expect(screen.getByText('Enter the number of the container you collected')).toBeVisible();
  expect(screen.getByText('Say what the problem is')).toBeVisible();

  await type('Container placed', 'ab-12');
  await type('Container collected', ' AB-12');
  await screen.findByText("The same container can't be both placed and collected");
  await takePhoto();
  expect(screen.queryByText('Add at least one photo')).toBeNull();
  expect((await world.company.readOrder(order)).reports).toEqual([]);
});

test('an unknown number shows near matches, and may be used after one more tap', async () => {
  await world.company.addContainer('AB-12');
  const order = await startJob();
  await type('Container placed', 'ab-13');
  await screen.findByText(/AB-13: not in the inventory/);
  expect(screen.getByRole('button', { name: 'AB-12' })).toBeVisible();
  await takePhoto();
  await tap('Complete');
  await screen.findByText('Check: placed number');
  await tap('Use AB-13 anyway');
  await tap('Complete');

  expect(await arrivalOf(order)).toMatchObject({ placed_number: 'AB-13', needs_attention: true });
});

test('a completion without signal is pending, outlives the app, and arrives later', async () => {
  const order = await startJob();
  setSignal(false);
  await type('Container placed', 'ab-12');
  await takePhoto(1);
  await takePhoto(2);
  await tap('Complete');
  await screen.findByText('Unsent: 1 job and 2 photos');

  await killApp();
  await openApp();
  await screen.findByText('pending sync');
  await screen.findByText(/^Offline/);
  setSignal(true);

  expect((await arrivalOf(order)).photos).toHaveLength(2);
});

test('the form outlives the app', async () => {
  await startJob();
  await type('Container placed', 'ab-1');
  await type('Weight note (optional)', '2,4 t');
  await takePhoto();

  await killApp();
  await openApp();
  await tap('Continue');
  expect(await screen.findByLabelText('Container placed')).toHaveDisplayValue('ab-1');
  expect(screen.getByLabelText('Weight note (optional)')).toHaveDisplayValue('2,4 t');
  await screen.findByLabelText('Photo 1');
});

test('Complete waits for a photo that is still being prepared', async () => {
  const order = await startJob();
  await type('Container placed', 'ab-12');
  galleryGives(await jpeg(3000, 2000), await jpeg(3000, 2000), await jpeg());
  await tap('Gallery');
  await screen.findByLabelText('Preparing photo');
  await tap('Complete');

  expect((await arrivalOf(order)).photos).toHaveLength(3);
});

test('an unreadable photo is reported at once, and the others are kept', async () => {
  await startJob();
  galleryGives(await jpeg(), Buffer.from('not a picture'), await jpeg());
  await tap('Gallery');

  await screen.findByText(/can't be read/);
  await screen.findByLabelText('Photo 2');
  expect(storedPhotos()).toHaveLength(2);
});

test('an eleventh photo is turned down', async () => {
  await startJob();
  galleryGives(...Array(11).fill(await jpeg(40, 30)));
  await tap('Gallery');

  await screen.findByText('A report can have at most 10 photos');
  expect(storedPhotos()).toHaveLength(10);
});

test('a photo that is removed leaves the device', async () => {
  await startJob();
  await takePhoto();
  await tap('Open photo 1');
  await tap('Remove');

  await waitFor(() => expect(storedPhotos()).toEqual([]));
  expect(screen.queryByLabelText('Photo 1')).toBeNull();
});

test('a denied camera is explained with a link to the settings, and the gallery stays', async () => {
  await startJob();
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as any);
  await tap('Camera');
  await screen.findByText(/the app needs the camera/);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  galleryGives(await jpeg());
  await tap('Gallery');
  await screen.findByLabelText('Photo 1');
});

test('a change of the work under an open form has to be seen before completing', async () => {
  const order = await startJob();
  await type('Container placed', 'ab-12');
  cameraGives(await jpeg());
  await tap('Camera');
  const other = world.company.types[1];
  await world.company.editOrder(order, { container_type_id: other.id });
  await screen.findByText(`Container: now ${other.name} (was ${world.company.type.name})`);

  await tap('Complete');
  await screen.findByText(/Check the change first/);
  await tap('Do it as now ordered');
  await waitFor(() => expect(screen.queryByText('The office changed this job')).toBeNull());
  await tap('Complete');

  expect((await arrivalOf(order)).reports).toMatchObject([{ refusal: null }]);
});

test('a weight is added to a completion without signal, and outlives the app', async () => {
  const order = await startJob();
  setSignal(false);
  await type('Container placed', 'ab-12');
  await takePhoto();
  await tap('Complete');
  await tap('Add to this job');
  await type('Weight note', '3,4 t');
  await tap('Save');
  await screen.findByText('Addition saved');

  await killApp();
  await openApp();
  await screen.findByText(/3,4 t · 1 photo/);
  setSignal(true);
  await screen.findByText('all sent');
  expect(await arrivalOf(order)).toMatchObject({ placed_number: 'AB-12', weight_note: '3,4 t' });
});

test('a half-filled "Can\'t do" outlives the app, and reopens as itself', async () => {
  await startJob();
  await tap("Can't do this job");
  await tap('Overloaded');
  await takePhoto();

  await killApp();
  await openApp();
  await tap('Continue');
  await screen.findByRole('button', { name: 'Tell the office' });
  expect(screen.getByLabelText('What is the problem?')).toHaveDisplayValue('Overloaded');
});
