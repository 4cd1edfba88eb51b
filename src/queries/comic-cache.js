import { useMemo } from 'react';

import { useServices } from '@/context/ServicesContext';
import { removeComicUpdates } from '@/state/comic-updates';
import { hasPage, isInProgress } from '@/utils/comic-status';
import { getPanelImageUrl } from '@/utils/panels';

import { ACCOUNT_QUERY_KEY } from './account';

export const COMIC_LIST_QUERY_KEY = ['comics', 'list'];

export const getComicQueryKey = (comicId) => ['comics', 'detail', comicId];

export const flattenComicList = (list) => list.pages.flatMap((page) => page.comics);

/** The images that reading needs. The print-size page loads only for zoom and export. */
export function listReadingUrls({ thumbnailUrl, previewImageUrl, panels }) {
  return [thumbnailUrl, previewImageUrl, ...panels.map(getPanelImageUrl)].filter(Boolean);
}

function listImageUrls(comic) {
  const panelVersions = comic.panels.flatMap((panel) => [panel, ...(panel.versions ?? [])]);
  return [
    ...listReadingUrls(comic),
    comic.pageImageUrl,
    ...panelVersions.flatMap(({ imageUrl, letteredImageUrl }) => [imageUrl, letteredImageUrl]),
  ].filter(Boolean);
}

/** Keeps the list, the open comics, the credit counter and the stored images consistent. */
function createComicCache({ queryClient, fileCache }) {
  const refreshAccount = () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });

  const pruneImages = (comicId, keptUrls) =>
    fileCache.pruneFiles({ prefix: `/comics/${comicId}/`, keptUrls });

  function findListedComic(comicId) {
    const list = queryClient.getQueryData(COMIC_LIST_QUERY_KEY);
    return list && flattenComicList(list).find(({ id }) => id === comicId);
  }

  const findComic = (comicId) =>
    queryClient.getQueryData(getComicQueryKey(comicId)) ?? findListedComic(comicId);

  function updateList(updateComics) {
    const { data: list, dataUpdatedAt } = queryClient.getQueryState(COMIC_LIST_QUERY_KEY) ?? {};
    if (!list) return;
    const pages = list.pages.map((page, pageIndex) => ({
      ...page,
      comics: updateComics(page.comics, pageIndex),
    }));
    // The other comics are no fresher than before, so the list keeps its age.
    queryClient.setQueryData(
      COMIC_LIST_QUERY_KEY,
      { ...list, pages },
      { updatedAt: dataUpdatedAt },
    );
  }

  /** A list request that started before a change would undo that change when it ends. */
  async function restartListRequest() {
    if (queryClient.isFetching({ queryKey: COMIC_LIST_QUERY_KEY }) === 0) return;
    await queryClient.cancelQueries({ queryKey: COMIC_LIST_QUERY_KEY });
    queryClient.invalidateQueries({ queryKey: COMIC_LIST_QUERY_KEY });
  }

  /** Call with each comic from the server, before it replaces the cached one. */
  function trackChanges(comic) {
    const previousComic = findComic(comic.id);
    if (!previousComic) return;
    // A failed or canceled render returns its credit.
    if (isInProgress(previousComic) && !isInProgress(comic)) refreshAccount();
    if (hasPage(comic) && comic.pageImageUrl !== previousComic.pageImageUrl) {
      pruneImages(comic.id, listImageUrls(comic));
    }
  }

  /** A page of the list can arrive after a newer reply about one of its comics. */
  function reconcileListedComic(comic) {
    const cachedComic = findComic(comic.id);
    if (cachedComic?.updatedAt > comic.updatedAt) return cachedComic;
    trackChanges(comic);
    return comic;
  }

  function updateListedComic(comic) {
    trackChanges(comic);
    updateList((comics) => comics.map((listed) => (listed.id === comic.id ? comic : listed)));
  }

  async function storeChangedComic(comic) {
    const queryKey = getComicQueryKey(comic.id);
    await queryClient.cancelQueries({ queryKey });
    updateListedComic(comic);
    queryClient.setQueryData(queryKey, (openComic) => openComic && comic);
    restartListRequest();
  }

  function addComic(comic) {
    if (!findListedComic(comic.id)) {
      updateList((comics, pageIndex) => (pageIndex === 0 ? [comic, ...comics] : comics));
    }
    restartListRequest();
    refreshAccount();
  }

  function removeComic(comicId) {
    const isEpisode = findListedComic(comicId)?.episodeCount > 1;
    updateList((comics) => comics.filter(({ id }) => id !== comicId));
    // The other episodes' `episodeCount` has changed.
    if (isEpisode) queryClient.invalidateQueries({ queryKey: COMIC_LIST_QUERY_KEY });
    else restartListRequest();
    removeComicUpdates(comicId);
    pruneImages(comicId, []);
  }

  return {
    findComic,
    reconcileListedComic,
    updateListedComic,
    storeChangedComic,
    addComic,
    removeComic,
  };
}

export function useComicCache() {
  const services = useServices();
  return useMemo(() => createComicCache(services), [services]);
}
