import { useEffect, useState } from 'react';

import { useLetteringPreviewQuery } from '@/queries/comic-edits';

import {
  createLetteringRequest,
  getPanelLettering,
  isSameLettering,
  listFilledBalloons,
} from './lettering';

const DEBOUNCE_MS = 300;

function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return debouncedValue;
}

const listBalloonKeys = (lettering) => listFilledBalloons(lettering).map(({ key }) => key);

/**
 * The server's rendering of `editedLettering`, which is null until the first edit. While that is
 * invalid, or its preview is loading, the previous preview stays and `isCurrent` is false.
 *
 * @returns {{ imageUri?: string, boxes: Map<number, object>, isCurrent: boolean,
 *   isLoading: boolean, isOverflowing: boolean, isUnavailable: boolean }} `boxes` is by balloon key.
 */
export function useLetteringPreview({ comicId, panel, editedLettering, isValid }) {
  const [lastValidLettering, setLastValidLettering] = useState(null);
  if (isValid && editedLettering !== lastValidLettering) setLastValidLettering(editedLettering);

  const lettering = useDebouncedValue(lastValidLettering);
  const query = useLetteringPreviewQuery({
    comicId,
    panel,
    request: lettering && createLetteringRequest(lettering),
    balloonKeys: lettering && listBalloonKeys(lettering),
  });
  const { data } = query;
  const isUnavailable = query.isError || query.isPaused;
  const isCurrent = editedLettering
    ? Boolean(data) && !query.isPlaceholderData && isSameLettering(lettering, editedLettering)
    : true;
  const { balloons = [] } = data ?? panel;
  const balloonKeys = data?.balloonKeys ?? listBalloonKeys(getPanelLettering(panel));

  return {
    imageUri: data?.imageDataUri,
    boxes: new Map(balloonKeys.map((key, index) => [key, balloons[index].box])),
    isCurrent,
    isLoading: isValid && !isCurrent && !isUnavailable,
    isOverflowing: data?.isFitting === false,
    isUnavailable,
  };
}
