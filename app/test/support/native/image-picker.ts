// Follows the Android module: one picker at a time, a camera that writes into a file made beforehand,
// and no pending result once the process has been killed.
import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

export interface Chosen {
  bytes: Uint8Array;
  fileName?: string;
  exif?: object;
}

export const picker = {
  isOpen: false,
  /** What the user does in each picker to come. With none left, they back out. */
  answers: [] as (Chosen[] | { interruptedWith: Uint8Array })[],
};

const CANCELLED = { canceled: true, assets: null };
const unanswered: (() => void)[] = [];

/** The app's modules outlive a test, so the next one would find them still waiting for a picker. */
export async function resetPicker(): Promise<void> {
  endPickerProcess();
  unanswered.splice(0).forEach((cancel) => cancel());
  await new Promise(setImmediate);
}

export function endPickerProcess(): void {
  Object.assign(picker, { isOpen: false, answers: [] });
}

export function pickerFile(bytes: Uint8Array): File {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create({ idempotent: true });
  const file = new File(folder, `${randomUUID()}.jpg`);
  file.write(bytes);
  return file;
}

async function launch(options: { exif?: boolean } = {}) {
  const answer = picker.isOpen ? undefined : picker.answers.shift();
  if (!answer) return CANCELLED;
  if ('interruptedWith' in answer) {
    picker.isOpen = true;
    pickerFile(answer.interruptedWith);
    return new Promise((resolve) => unanswered.push(() => resolve(CANCELLED)));
  }
  const assets = answer.map(({ bytes, fileName, exif }) => ({
    uri: pickerFile(bytes).uri,
    fileName,
    exif: options.exif ? exif : null,
  }));
  return { canceled: false, assets };
}

export const launchCameraAsync = jest.fn(launch);
export const launchImageLibraryAsync = jest.fn(launch);
export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getPendingResultAsync = jest.fn(async () => null);
