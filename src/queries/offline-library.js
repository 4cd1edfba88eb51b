import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasPage } from '@/utils/comic-status';
import { getPanelImageUrl } from '@/utils/panels';

import { flattenComicList } from './comic-cache';
import { MAX_PERSISTED_PAGE_COUNT, useComicsQuery, useNextPages } from './comics';
import { useIsCellular } from './connection';

function selectOfflineImages({ pages }) {
  const storedPages = pages.slice(0, MAX_PERSISTED_PAGE_COUNT);
  const comics = flattenComicList({ pages: storedPages }).filter(hasPage);
  // Every page comes before any panel: with its page, a comic can be read.
  const readingUrls = [
    ...comics.map((comic) => comic.previewImageUrl),
    ...comics.flatMap((comic) => comic.panels.map(getPanelImageUrl)),
  ];
  return {
    pageCount: pages.length,
    thumbnailUrls: comics.map((comic) => comic.thumbnailUrl).filter(Boolean),
    readingUrls: readingUrls.filter(Boolean),
  };
}

/**
 * Stores the newest comics for offline reading, up to the file cache's limit, and follows their
 * edits. On a cellular connection it stores only the covers of the comics that are listed.
 */
export function useOfflineLibrary() {
  const { fileCache } = useServices();
  const isOnline = useIsOnline();
  const isCellular = useIsCellular();
  const query = useComicsQuery({ select: selectOfflineImages });
  const { data: { pageCount, thumbnailUrls, readingUrls } = {}, dataUpdatedAt } = query;

  useNextPages(query, isCellular === false && pageCount < MAX_PERSISTED_PAGE_COUNT);

  // `dataUpdatedAt` makes each refresh of the list retry a download that has failed.
  useEffect(() => {
    if (!isOnline || isCellular === undefined || !thumbnailUrls) return undefined;
    fileCache.fillCache(isCellular ? thumbnailUrls : [...thumbnailUrls, ...readingUrls]);
    return () => void fileCache.fillCache([]);
  }, [fileCache, isOnline, isCellular, thumbnailUrls, readingUrls, dataUpdatedAt]);
}
