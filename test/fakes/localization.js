import { useSyncExternalStore } from 'react';

const listeners = new Set();
let locales = [{ languageTag: 'en-US', languageCode: 'en' }];

function addLocaleListener(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const getLocales = () => locales;

export const useLocales = () => useSyncExternalStore(addLocaleListener, getLocales);

export function setDeviceLanguages(languageTags) {
  locales = languageTags.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.split('-')[0],
    regionCode: languageTag.split('-')[1] ?? null,
  }));
  listeners.forEach((listener) => listener());
}
