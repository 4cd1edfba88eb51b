import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createApp } from '@/App';
import { navigationRef } from '@/navigation/navigation-ref';
import { updatePreferences } from '@/state/preferences';

import { createFakeBilling } from '../dev/billing.fake';
import { createFakeIdentity } from '../dev/identity.fake';
import { createFakePush } from '../dev/push.fake';
import { createErrorReply, createFakeApi } from './fakes/api';
import { createFakeFileStore } from './fakes/file-store';
import { setNetworkState } from './fakes/network';
import { createFakePhotoSource } from './fakes/photo-source';
import { createFakeSharing } from './fakes/sharing';
import { createFakeTokenStorage } from './fakes/token-storage';
import { SESSION_TOKEN } from './fixtures/user';

const PRINTABLE_CHARACTERS = {
  ranges: [
    [0x20, 0xd7ff],
    [0x1f300, 0x1faff],
  ],
};

const createDefaultHandlers = (account) => ({
  'GET /account': ({ headers }) =>
    headers.Authorization ? account : createErrorReply(401, 'unauthenticated'),
  'PATCH /account': ({ body }) => ({ ...account, ...body }),
  'GET /templates': [],
  'GET /styles': [],
  'GET /comics': { comics: [], nextCursor: null },
  'GET /auth/providers': [],
  'GET /printable-characters': PRINTABLE_CHARACTERS,
  'PUT /device-token': null,
  'POST /analytics/events': null,
});

const createFakeServices = (account) => ({
  apiUrl: 'https://api.example.com',
  tokenStorage: createFakeTokenStorage(account ? SESSION_TOKEN : null),
  billing: createFakeBilling({ delayMs: 0 }),
  identity: createFakeIdentity(),
  push: createFakePush(),
  photoSource: createFakePhotoSource(),
  fileStore: createFakeFileStore(),
  sharing: createFakeSharing(),
  ActionSheetProvider,
});

// Presses, transitions and polls then take no real time, and no timer fires outside act().
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

// A mocked animation ends after 16 ms, and the tab navigator then starts a timer of 32 ms.
const TRANSITION_MS = 80;

// A write that the previous test's app has scheduled must not reach this test's storage.
beforeEach(async () => {
  await jest.runOnlyPendingTimersAsync();
  await jest.advanceTimersByTimeAsync(TRANSITION_MS);
  await AsyncStorage.clear();
});

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const finishTransition = () => advanceTime(TRANSITION_MS);

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export const changeAppState = (state) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));

/** Moves the app to the background for 60 s, in which no timer runs, and back. */
export async function returnToApp() {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + 60_000);
  await changeAppState('active');
}

async function mountApp(services) {
  const App = createApp(services);
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await finishTransition();
}

export const getCurrentRoute = () => navigationRef.getCurrentRoute();

export const waitForRoute = (name) => waitFor(() => expect(getCurrentRoute().name).toBe(name));

export const navigateTo = (name, params) => act(async () => navigationRef.navigate(name, params));

export async function selectTab(name) {
  await userEvent.press(screen.getByRole('tab', { name }));
  await finishTransition();
}

export const setOnline = (isConnected) => act(async () => setNetworkState({ isConnected }));

export const pressButton = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }));

/** Both taps arrive before the next render. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function pressMenuItem(name) {
  // The sheet ignores a press while it opens.
  await finishTransition();
  fireEvent.press(await screen.findByRole('button', { name }));
  await finishTransition();
}

export const typeText = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

export async function submitCredentials(email = 'reader@example.com', password = 'correct horse') {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

/**
 * Mounts the whole app, signed in when `account` is given, on a device that holds `storage`.
 * `restartApp` is a cold start.
 */
export async function renderApp(options = {}) {
  const { account, handlers, isOnline = true, isTourSeen = true, language = null } = options;
  const api = createFakeApi({ ...createDefaultHandlers(account), ...handlers });
  const services = {
    ...createFakeServices(account),
    httpAdapter: api.httpAdapter,
    ...options.services,
  };

  setNetworkState({ isConnected: isOnline, type: options.connectionType });
  await updatePreferences({ tourSeen: isTourSeen, language });
  for (const [key, value] of Object.entries(options.storage ?? {})) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  await mountApp(services);

  async function restartApp() {
    await screen.unmountAsync();
    await mountApp(services);
  }

  return { api, services, restartApp };
}
