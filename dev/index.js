import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApp } from '@/App';
import { navigationRef } from '@/navigation/navigation-ref';

import { createFakeBilling } from './billing.fake';
import { createBrowserServices } from './browser-services';
import { disableBrowserDefaults } from './document.browser';
import { createFakeIdentity } from './identity.fake';
import { createFakePush } from './push.fake';

const API_PORT = 3000;
const isBrowser = Platform.OS === 'web';

function getApiUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const { hostname } = isBrowser
    ? window.location
    : new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${API_PORT}`;
}

const fakes = {
  billing: createFakeBilling(),
  identity: createFakeIdentity(),
  push: createFakePush(),
};
// Loaded on demand, because importing expo-notifications in a browser logs a warning.
const platformServices = isBrowser
  ? createBrowserServices()
  : require('@/services/native-services').createNativeServices();

if (isBrowser) disableBrowserDefaults();

// Controls the fakes from the debugger console and from end-to-end tests.
globalThis.panelkin = {
  ...fakes,
  photoSource: platformServices.photoSource,
  navigation: navigationRef,
};

registerRootComponent(createApp({ apiUrl: getApiUrl(), ...platformServices, ...fakes }));
