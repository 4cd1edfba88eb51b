import 'intl-pluralrules';

import dayjs from 'dayjs';
import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/it';
import 'dayjs/locale/ja';
import 'dayjs/locale/ko';
import 'dayjs/locale/pt';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '@/locales';

const DEFAULT_LANGUAGE = 'en';

/** Returns the device's most preferred language that the app is translated into. */
export function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code in resources) ?? DEFAULT_LANGUAGE;
}

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

export const i18n = createInstance();

i18n.on('languageChanged', (language) => dayjs.locale(language));

i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as plain text.
  interpolation: { escapeValue: false },
});
