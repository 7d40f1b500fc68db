import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths, type File } from 'expo-file-system';
import type { Client } from '../../../server/test/support/client';
import { newCompany, PASSWORD, type TestCompany } from '../../../server/test/support/company';
import { App } from '../../src/App';
import { account } from '../../src/services/account';
import { cameraGives, jpeg } from './images';
import { endPickerProcess, resetPicker } from './native/image-picker';
import { switchRadio } from './native/net-info';
import { server } from './server';

/** A new company for each test, with its driver signed in on the phone. The app is not open yet. */
export const world = {} as { company: TestCompany; driver: Client };

beforeEach(async () => {
  switchRadio(true);
  world.company = await newCompany(server);
  world.driver = await world.company.addDriver();
  const credentials = { email: world.driver.user.email, password: PASSWORD };
  await account.signIn(await server.url(), '/auth/login', credentials);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await resetPicker();
  await forgetAccount();
  for (const folder of [Paths.document, Paths.cache]) folder.list().forEach((it) => it.delete());
});

async function forgetAccount(): Promise<void> {
  await AsyncStorage.removeItem('account');
  await act(() => account.load());
}

export async function openApp(): Promise<void> {
  render(<App />);
  await screen.findByTestId('day-summary');
}

/** Drops the screens, the connection and the queue, so that only what is on disk is left. */
export async function killApp(): Promise<void> {
  screen.unmount();
  endPickerProcess();
  const stored = await AsyncStorage.getItem('account');
  await forgetAccount();
  await AsyncStorage.setItem('account', stored);
}

export function setSignal(on: boolean): void {
  act(() => switchRadio(on));
}

export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Taps a button that asks first, and then the same word in its dialog. */
export async function tapAndConfirm(name: string): Promise<void> {
  await tap(name);
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function takePhoto(position = 1): Promise<void> {
  cameraGives(await jpeg());
  await tap('Camera');
  await screen.findByLabelText(`Photo ${position}`);
}

export function storedPhotos(): File[] {
  const folder = new Directory(Paths.document, 'photos');
  return folder.exists ? (folder.list() as File[]) : [];
}

/** Waits until the office has the completion and every photo of it. */
export function arrivalOf(order: { id: string }) {
  return waitFor(async () => {
    const detail = await world.company.readOrder(order);
    expect(detail.status).toBe('completed');
    expect(detail.photos.filter(({ uploaded }) => !uploaded)).toEqual([]);
    return detail;
  });
}
