import { useDetectionQueries } from '@/queries/photos';

function getStatusName(photo, query) {
  if (photo.isUnsafe) return 'unsafe';
  if (photo.detectedSubjects) return 'ready';
  if (query.isPaused) return 'offline';
  return query.isError && !query.isFetching ? 'failed' : 'scanning';
}

/**
 * Runs detection, and returns one status for each of `photos`. Its `name` is scanning, offline,
 * failed, unsafe or ready. With `isRefused`, the user has to fix or remove the photo.
 */
export function usePhotoStatuses(photos) {
  return useDetectionQueries(photos).map((query, index) => {
    const name = getStatusName(photos[index], query);
    const isRefused = name === 'failed' || name === 'unsafe';
    return { name, isRefused, error: query.error, retryDetection: () => query.refetch() };
  });
}
