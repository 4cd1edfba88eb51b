import { useEffect } from 'react';

import { useAnalytics } from '@/context/ServicesContext';
import { useDetectionQuery } from '@/queries/photos';
import { updateDraft } from '@/state/draft';

import { createDetectedSubjects } from '../subjects';

/** Fills the draft's subjects once for each photo. Offline, it waits for the connection. */
export function useSubjectDetection({ photo, subjects }) {
  const { trackEvent } = useAnalytics();
  const isNeeded = Boolean(photo) && !subjects;
  const query = useDetectionQuery(photo, { isEnabled: isNeeded });
  const detectedSubjects = isNeeded ? query.data : undefined;
  const method = photo?.method;

  useEffect(() => {
    if (!detectedSubjects) return;
    updateDraft({ subjects: createDetectedSubjects(detectedSubjects) });
    trackEvent('photo_selected', { method, subjectCount: detectedSubjects.length });
  }, [detectedSubjects, method, trackEvent]);

  return {
    isScanning: isNeeded && !query.isPaused && (query.isFetching || !query.isError),
    isPaused: isNeeded && query.isPaused,
    error: isNeeded && query.fetchStatus === 'idle' ? query.error : null,
    retry: () => query.refetch(),
  };
}
