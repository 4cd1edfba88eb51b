import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '@/context/ServicesContext';

import { useComicCache } from './comic-cache';
import { isNotFoundError, useComicChangeMutation } from './comics';

export function useRenameComicMutation(comicId) {
  return useComicChangeMutation((apiClient, title) =>
    apiClient.patch(`/comics/${comicId}`, { title }),
  );
}

export function useEditCaptionMutation(comicId) {
  return useComicChangeMutation((apiClient, { index, captionText }) =>
    apiClient.patch(`/comics/${comicId}/panels/${index}`, { captionText }),
  );
}

export function useTranslateComicMutation(comicId) {
  return useComicChangeMutation((apiClient, captionLang) =>
    apiClient.post(`/comics/${comicId}/translate`, { captionLang }),
  );
}

export function useRedoPanelMutation(comicId) {
  return useComicChangeMutation((apiClient, index) =>
    apiClient.post(`/comics/${comicId}/panels/${index}/redo`),
  );
}

export function useDeleteComicMutation(comicId) {
  const apiClient = useApiClient();
  const comicCache = useComicCache();

  return useMutation({
    mutationFn: () =>
      apiClient.delete(`/comics/${comicId}`).catch((error) => {
        // The retry of a request whose reply was lost finds the comic already deleted.
        if (!isNotFoundError(error)) throw error;
      }),
    onSuccess: () => comicCache.removeComic(comicId),
  });
}

function useStoreShareSlug(comicId) {
  const comicCache = useComicCache();
  return async (shareSlug) => {
    const comic = comicCache.findComic(comicId);
    if (comic) await comicCache.storeChangedComic({ ...comic, shareSlug });
  };
}

/** Resolves to `{ slug, url }`. */
export function useCreateShareLinkMutation(comicId) {
  const apiClient = useApiClient();
  const storeShareSlug = useStoreShareSlug(comicId);

  return useMutation({
    mutationFn: async () => (await apiClient.post(`/comics/${comicId}/share`)).data,
    onSuccess: ({ slug }) => storeShareSlug(slug),
  });
}

export function useStopSharingMutation(comicId) {
  const apiClient = useApiClient();
  const storeShareSlug = useStoreShareSlug(comicId);

  return useMutation({
    mutationFn: () => apiClient.delete(`/comics/${comicId}/share`),
    onSuccess: () => storeShareSlug(null),
  });
}
