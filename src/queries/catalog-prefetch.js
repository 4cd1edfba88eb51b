import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useCatalog } from './catalog';

/** Stores the catalog's art for offline use, starting with the images that Home shows. */
export function useCatalogPrefetch() {
  const { templates, artStyles } = useCatalog();
  const { fileCache } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || !templates || !artStyles) return;
    const entries = [...artStyles, ...templates];
    fileCache.prefetch([
      ...templates.map((template) => template.coverUrl),
      ...entries.map((entry) => entry.thumbUrl),
      ...entries.flatMap((entry) => entry.sampleUrls),
    ]);
  }, [fileCache, isOnline, templates, artStyles]);
}
