import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import sharp from 'sharp';
import { camera } from '../src/services/camera';
import { inCache, jpeg } from './support/images';
import { unreleased } from './support/native/image-manipulator';

const prepare = (bytes: Uint8Array) =>
  camera.withJpeg(inCache(bytes), ({ uri }) =>
    sharp(Buffer.from(new File(uri).bytesSync())).metadata(),
  );

afterEach(() => {
  expect(Paths.cache.list()).toEqual([]);
  expect(unreleased.size).toBe(0);
});

test.each([
  ['a large photo is shrunk', [4000, 3000, 1], { width: 2000, height: 1500 }],
  ['a turned photo is measured upright', [4000, 3000, 6], { width: 1500, height: 2000 }],
  ['a tiny photo is not enlarged', [8, 6, 1], { width: 8, height: 6 }],
  ['a sliver keeps a whole pixel', [9000, 2, 1], { width: 2000, height: 1 }],
])('%s', async (_name, [width, height, orientation], size) => {
  const prepared = await prepare(await jpeg(width, height, orientation));
  expect(prepared).toMatchObject({ format: 'jpeg', ...size });
});

test('what is no image is an error written for the driver', async () => {
  await expect(prepare(Buffer.from('ftypheic'))).rejects.toThrow("This photo can't be read");
});

test('the temporary files go even if keeping the photo fails', async () => {
  const failing = camera.withJpeg(inCache(await jpeg()), () => Promise.reject(new Error('Full')));
  await expect(failing).rejects.toThrow('Full');
});

test('backing out of the gallery gives no photos, and asks for no permission', async () => {
  const launch = jest.mocked(ImagePicker.launchImageLibraryAsync);
  launch.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await camera.pick('gallery', 4)).toEqual([]);
  expect(launch).toHaveBeenCalledWith({ allowsMultipleSelection: true, selectionLimit: 4 });
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('an error left over from a picker that was interrupted recovers nothing', async () => {
  const leftOver = { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' };
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(leftOver);
  expect(await camera.recover()).toEqual([]);
});
