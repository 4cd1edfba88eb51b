import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useChangingComicPolls } from '@/queries/comics';
import { useLostRenderRecovery } from '@/queries/create-comic';
import { useDeviceTokenRegistration } from '@/queries/notifications';
import { useOfflineLibrary } from '@/queries/offline-library';
import { useEntitlementRefresh } from '@/queries/subscription';
import { ComicUpdateReports } from '@/screens/viewer/ComicUpdateReports';

import { navigationRef } from '../navigation-ref';
import { useDeviceLanguageSync } from './useDeviceLanguageSync';
import { useDraftPhotoLifecycle } from './useDraftPhotoLifecycle';
import { usePreferenceSync } from './usePreferenceSync';
import { useSessionEndNavigation } from './useSessionEndNavigation';

/** Runs the work that belongs to no screen. Mount it once the navigator is ready. */
export function AppEffects() {
  const { push } = useServices();

  useDeviceLanguageSync();
  usePreferenceSync();
  useDraftPhotoLifecycle();
  useLostRenderRecovery();
  useSessionEndNavigation();
  useEntitlementRefresh();
  useDeviceTokenRegistration();
  useChangingComicPolls();
  useOfflineLibrary();

  useEffect(
    () => push.addOpenListener((comicId) => navigationRef.navigate('Viewer', { comicId })),
    [push],
  );

  return <ComicUpdateReports />;
}
