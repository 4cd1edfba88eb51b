import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// React and Reanimated capture a stack for each element and worklet, and Jest's limit is 100.
Error.stackTraceLimit = 10;

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => act(() => void notify()));
notifyManager.setBatchNotifyFunction((notifyAll) => act(() => void notifyAll()));
// A query's garbage collection timer would keep Jest alive for minutes after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-network', () => require('./fakes/network'));
jest.mock('expo-localization', () => require('./fakes/localization'));
jest.mock('expo-linking', () => ({ createURL: (path) => `panelkin://${path}` }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(require('node:crypto').randomBytes(byteCount)),
}));
// Importing the real module throws under the Android preset.
jest.mock('expo-notifications', () => ({}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
// Throttled writes would outlive their test and reach the next test's storage.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const actual = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options) =>
      actual.createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});

beforeEach(() => AsyncStorage.clear());
