import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { applyLanguage } from '@/state/preferences';

/** Follows a change of the device language, after which Android does not restart the app. */
export function useDeviceLanguageSync() {
  const locales = useLocales();

  useEffect(() => {
    applyLanguage();
  }, [locales]);
}
