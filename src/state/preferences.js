import { observable } from '@legendapp/state';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDeviceLanguage, i18n } from '@/services/i18n';

const STORAGE_KEY = 'preferences';

// A null language follows the device.
const DEFAULT_PREFERENCES = { tourSeen: false, language: null };

export const preferences$ = observable({ ...DEFAULT_PREFERENCES });

export async function applyLanguage() {
  const language = preferences$.language.peek() ?? getDeviceLanguage();
  if (language !== i18n.language) await i18n.changeLanguage(language);
}

async function applyPreferences(preferences) {
  preferences$.set(preferences);
  await applyLanguage();
}

export async function restorePreferences() {
  const storedPreferences = JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
  await applyPreferences({ ...DEFAULT_PREFERENCES, ...storedPreferences });
}

export async function updatePreferences(changes) {
  const preferences = { ...preferences$.peek(), ...changes };
  await applyPreferences(preferences);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}
