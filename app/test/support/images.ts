import sharp from 'sharp';
import { picker, pickerFile, type Chosen } from './native/image-picker';

export function jpeg(width = 400, height = 300, orientation = 1): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 5 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'black', noise } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export function pickerResult(...files: Uint8Array[]): any {
  return { canceled: false, assets: files.map((bytes) => ({ uri: pickerFile(bytes).uri })) };
}

export function cameraGives(bytes: Uint8Array): void {
  picker.answers.push([{ bytes }]);
}

export function galleryGives(...files: (Uint8Array | Chosen)[]): void {
  picker.answers.push(files.map((file) => ('bytes' in file ? file : { bytes: file })));
}

/** The photo is taken, but Android ends the app's screen before it is handed over. */
export function cameraNeverReturns(bytes: Uint8Array): void {
  picker.answers.push({ interruptedWith: bytes });
}
