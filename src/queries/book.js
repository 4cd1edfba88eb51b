import { HttpStatusCode } from 'axios';

import { useApiClient } from '@/context/ServicesContext';
import { AppError } from '@/services/api/errors';

import { useComicCache } from './comic-cache';
import { POLL_INTERVAL_MS, useFetchComic } from './comics';

/** Returns `saveChanges(changes)`, which resolves once the server has applied them. */
export function useSaveBookChanges(comicId) {
  const apiClient = useApiClient();
  const comicCache = useComicCache();
  const fetchComic = useFetchComic();

  async function waitForUpdate() {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const { isUpdating, updateFailureCode } = await fetchComic(comicId);
    if (isUpdating) return waitForUpdate();
    if (!updateFailureCode) return undefined;
    const code = updateFailureCode === 'unsafe' ? 'unsafe' : 'internal_error';
    throw new AppError(code, `The edit of comic ${comicId} failed with ${updateFailureCode}.`);
  }

  return async function saveChanges(changes) {
    const { status, data: comic } = await apiClient.patch(`/comics/${comicId}`, changes);
    await comicCache.storeChangedComic(comic);
    if (status === HttpStatusCode.Accepted) await waitForUpdate();
  };
}
