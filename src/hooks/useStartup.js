import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/font-assets';
import { connectQueryManagers } from '@/services/connectivity';
import { restoreComicUpdates } from '@/state/comic-updates';
import { restoreDraft } from '@/state/draft';
import { restorePreferences } from '@/state/preferences';

/** Returns true once the fonts and the stored state are loaded. */
export function useStartup(session) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // Unreadable stored state leaves the defaults in place and must not block the launch.
    Promise.allSettled([
      session.restoreSession(),
      restorePreferences(),
      restoreDraft(),
      restoreComicUpdates(),
      connectQueryManagers(),
    ]).then(() => setIsRestored(true));
  }, [session]);

  return isRestored && (areFontsLoaded || Boolean(fontError));
}
