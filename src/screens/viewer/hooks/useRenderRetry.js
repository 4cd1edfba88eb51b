import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAnalytics } from '@/context/ServicesContext';
import { useCreateComicMutation } from '@/queries/comics';
import { AppError, getErrorCode } from '@/services/api/errors';

function getRenderRequest(comic) {
  const { photoId, templateId, storyText, subjectNames, styleId, panelCount, captionLang } = comic;
  const story = templateId ? { templateId } : { storyText };
  return { photoId, ...story, subjectNames, styleId, panelCount, captionLang };
}

function getVisibleError(error) {
  const code = error && getErrorCode(error);
  if (code === 'photo_not_found') return new AppError('photo_expired', error.message);
  return code === 'no_credit' ? null : error;
}

/** Starts a new render with the choices of `comic`. Without a credit it opens the paywall. */
export function useRenderRetry(comic) {
  const navigation = useNavigation();
  const { trackEvent } = useAnalytics();
  const creation = useCreateComicMutation();
  // One key for every press, so that a lost reply cannot cost a second credit.
  const [idempotencyKey] = useState(randomUUID);

  function retryRender() {
    const request = getRenderRequest(comic);
    creation.mutate(
      { request, idempotencyKey },
      {
        onSuccess({ id }) {
          trackEvent('render_started', request);
          navigation.replace('Rendering', { comicId: id });
        },
        onError(error) {
          if (getErrorCode(error) === 'no_credit') navigation.navigate('Paywall');
        },
      },
    );
  }

  return { retryRender, isPending: creation.isPending, error: getVisibleError(creation.error) };
}
