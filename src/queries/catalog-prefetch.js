import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useCatalog } from './catalog';
import { useIsCellular } from './connection';

/** Stores the catalog's art for offline use: Home's images, and on Wi-Fi the samples too. */
export function useCatalogPrefetch() {
  const { templates, artStyles } = useCatalog();
  const { fileCache } = useServices();
  const isOnline = useIsOnline();
  const hasUnmeteredConnection = useIsCellular() === false;

  useEffect(() => {
    if (!isOnline || !templates || !artStyles) return;
    const entries = [...artStyles, ...templates];
    fileCache.prefetchFiles([
      ...templates.map((template) => template.coverUrl),
      ...entries.map((entry) => entry.thumbUrl),
      ...(hasUnmeteredConnection ? entries.flatMap((entry) => entry.sampleUrls) : []),
    ]);
  }, [fileCache, isOnline, hasUnmeteredConnection, templates, artStyles]);
}
