import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

// Long enough to scroll back to an image without waiting for the file cache.
const URI_RETENTION_MS = 5 * 60_000;

/** The local URI of the image at a root-relative API `url`. It also runs offline. */
export function useImageUriQuery(url) {
  const { fileCache } = useServices();

  return useQuery({
    queryKey: ['image', url],
    queryFn: () => fileCache.getUri(url),
    enabled: Boolean(url),
    networkMode: 'always',
    refetchOnReconnect: true,
    // Each use renews the file in the cache, or downloads it again after an eviction.
    staleTime: 0,
    gcTime: URI_RETENTION_MS,
    meta: { isPersisted: false },
  });
}
