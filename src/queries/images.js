import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';

// Long enough to scroll back to an image without waiting for the file cache.
const URI_RETENTION_MS = 5 * 60_000;

/** The local URI of the image at a root-relative API `url`. It also runs offline. */
export function useImageUriQuery(url, { keepsPreviousImage = false } = {}) {
  const { fileCache } = useServices();

  return useQuery({
    queryKey: ['image', url],
    queryFn: () => fileCache.getUri(url),
    enabled: Boolean(url),
    networkMode: 'always',
    refetchOnReconnect: true,
    placeholderData: keepsPreviousImage ? keepPreviousData : undefined,
    // Each use renews the file in the cache, or downloads it again after an eviction.
    staleTime: 0,
    gcTime: URI_RETENTION_MS,
    meta: { isPersisted: false },
  });
}

/** Whether the device is offline and does not hold the image at `url`. */
export function useIsImageUnreachable(url) {
  const { fileCache } = useServices();
  const isEnabled = !useIsOnline() && Boolean(url);

  const { data: isStored } = useQuery({
    queryKey: ['image', url, 'isStored'],
    queryFn: async () => Boolean(await fileCache.findUri(url)),
    enabled: isEnabled,
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return isEnabled && isStored === false;
}
