import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useImageUriQuery } from '@/queries/images';

const REVEAL_TIMING = { duration: 1600, easing: Easing.linear };

/** A shared value that goes from 0 to 1 once the page of a new comic has loaded. Otherwise it is 1. */
export function useReveal(comic, isNew) {
  const { t } = useTranslation('viewer');
  const progress = useSharedValue(isNew ? 0 : 1);
  const isLoaded = useImageUriQuery(comic.previewImageUrl).isSuccess;
  const isStarted = isNew && isLoaded;
  useAnnouncement(isNew && t('ready'));

  useEffect(() => {
    if (!isStarted || progress.get() > 0) return;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    progress.set(withTiming(1, REVEAL_TIMING));
  }, [isStarted, progress]);

  return progress;
}
