// Replaces what is native on a phone, and none of this project's own code.
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import '../../../src/services/strict-zod';

configure({ asyncUtilTimeout: 60_000 });

jest.mock('react-native/Libraries/Network/RCTNetworking', () => jest.requireActual('./networking'));
jest.mock('expo-image-picker', () => jest.requireActual('./image-picker'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./image-manipulator'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./net-info'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `container-dispatch:/${path}` }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  dismissAllNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  navigator: { product: 'ReactNative' },
});

// A real server and real timers update the screens whenever they like, not inside act().
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
