import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { camera } from '../src/services/camera';
import type { Jpeg, PhotoSource } from '../src/services/camera-types';
import { withEachJpeg } from '../src/services/each-photo';
import {
  cameraGives,
  cameraNeverReturns,
  galleryGives,
  jpeg,
  pickerResult,
} from './support/images';
import { unreleased } from './support/native/image-manipulator';
import { endPickerProcess, picker, resetPicker } from './support/native/image-picker';

async function shoot(bytes: Uint8Array) {
  cameraGives(bytes);
  return (await camera.pick('camera', 1))[0];
}

const measure = ({ uri }: Jpeg) => sharp(Buffer.from(new File(uri).bytesSync())).metadata();
const prepare = async (bytes: Uint8Array) => camera.withJpeg(await shoot(bytes), measure);

const filesIn = (folder) => folder.list().flatMap((it) => (it instanceof File ? it : filesIn(it)));

async function interruptPicker(bytes: Uint8Array, source: PhotoSource = 'camera') {
  cameraNeverReturns(bytes);
  void camera.pick(source, 1);
  while (!picker.isOpen) await new Promise(setImmediate);
}

afterEach(async () => {
  jest.restoreAllMocks();
  await resetPicker();
  expect(filesIn(Paths.cache)).toEqual([]);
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
  const failing = camera.withJpeg(await shoot(await jpeg()), () =>
    Promise.reject(new Error('Full')),
  );
  await expect(failing).rejects.toThrow('Full');
});

test('backing out of the gallery gives no photos, and asks for no permission', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockClear();
  expect(await camera.pick('gallery', 4)).toEqual([]);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 4 }),
  );
  expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('gallery photos say when they were taken, and each unreadable one is named', async () => {
  const bytes = await jpeg();
  galleryGives(
    { bytes, exif: { DateTimeOriginal: '2015:04:10 20:12:23', OffsetTimeOriginal: '-05:00' } },
    { bytes: Buffer.from('no image'), fileName: 'ticket.pdf' },
    { bytes, exif: { DateTimeOriginal: '2015:04:10 20:12:23' } },
    { bytes: Buffer.from('ftypheic'), fileName: 'IMG_7.heic' },
    { bytes, exif: { DateTimeOriginal: '0000:00:00 00:00:00' } },
    { bytes },
  );
  const kept: Jpeg[] = [];
  const failures = await withEachJpeg(await camera.pick('gallery', 10), async (it) =>
    kept.push(it),
  );

  expect(kept).toMatchObject([
    { source: 'gallery', taken_at: '2015-04-11T01:12:23.000Z' },
    { source: 'gallery', taken_at: new Date(2015, 3, 10, 20, 12, 23).toISOString() },
    { source: 'gallery', taken_at: null },
    { source: 'gallery', taken_at: null },
  ]);
  expect(failures).toEqual([
    expect.stringContaining("ticket.pdf can't be read"),
    expect.stringContaining("IMG_7.heic can't be read"),
  ]);
});

test('a photo that reached the app is not recovered as well', async () => {
  const picked = await shoot(await jpeg());
  expect(await camera.recover()).toEqual([]);
  const facts = await camera.withJpeg(picked, async (it) => it);
  expect(facts).toMatchObject({ source: 'camera', taken_at: null });
});

test('an error left over from a picker that was interrupted recovers nothing', async () => {
  const leftOver = { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' };
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(leftOver);
  expect(await camera.recover()).toEqual([]);
});

test('with the screen destroyed behind the camera, its photo is kept and a dead picker is named', async () => {
  await interruptPicker(await jpeg(40, 30));
  const [recovered, ...others] = await camera.recover();
  expect(others).toEqual([]);
  expect(await camera.withJpeg(recovered, measure)).toMatchObject({ width: 40 });

  expect(await camera.pick('camera', 1)).toEqual([]);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  expect(await camera.pick('gallery', 1).catch(String)).toEqual(
    Platform.OS === 'android'
      ? expect.stringContaining('The gallery will not open. Close the app')
      : [],
  );
});

test('killed behind the camera, the app finds the photo once', async () => {
  await interruptPicker(await jpeg(40, 30));
  endPickerProcess();
  const recovered = await camera.recover();
  expect(recovered).toMatchObject([{ source: 'camera' }]);
  expect(await camera.recover()).toEqual([]);
  expect(await camera.withJpeg(recovered[0], measure)).toMatchObject({ width: 40 });
});

test('killed before a photo was taken, the app finds none', async () => {
  await interruptPicker(new Uint8Array());
  endPickerProcess();
  expect(await camera.recover()).toEqual([]);
});

test('what the gallery left behind is not passed off as a photo from the camera', async () => {
  await interruptPicker(await jpeg(), 'gallery');
  const [recovered] = await camera.recover();
  expect(await camera.withJpeg(recovered, async (it) => it)).toMatchObject({ source: 'gallery' });
});

test("a result that the module kept is recovered once, without the camera's own file", async () => {
  const bytes = await jpeg();
  await interruptPicker(bytes);
  jest
    .mocked(ImagePicker.getPendingResultAsync)
    .mockImplementationOnce(async () => pickerResult(bytes));
  const recovered = await camera.recover();
  expect(recovered).toMatchObject([{ source: 'camera' }]);
  expect(await camera.withJpeg(recovered[0], measure)).toMatchObject({ width: 400 });
});

test('a permission that the module itself was refused is told as a refusal', async () => {
  jest
    .mocked(ImagePicker.launchCameraAsync)
    .mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(camera.pick('camera', 1)).rejects.toThrow('Allow it in the settings');
});
