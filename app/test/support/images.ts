import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export function jpeg(width = 400, height = 300, orientation = 1): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 5 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'black', noise } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Leaves the bytes in the cache folder, as the system's picker does. */
export function inCache(bytes: Uint8Array): string {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(bytes);
  return file.uri;
}

export function pickerResult(...files: Uint8Array[]): any {
  return { canceled: false, assets: files.map((bytes) => ({ uri: inCache(bytes) })) };
}

export function cameraGives(bytes: Uint8Array): void {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValueOnce(pickerResult(bytes));
}

export function galleryGives(...files: Uint8Array[]): void {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce(pickerResult(...files));
}
