import { useMutation } from '@tanstack/react-query';

import { useApiClient } from '@/context/ServicesContext';

import { useComicCache } from './comic-cache';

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

/** Takes `{ reason, comment }`. */
export function useReportComicMutation(comicId) {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (report) => apiClient.post(`/comics/${comicId}/reports`, report),
  });
}
