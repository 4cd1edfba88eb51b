import { isAborted } from '@/utils/comic-status';

export const COLUMN_COUNT = 2;

// A comic that was cached in format 1 has no `seriesId`.
const getSeriesId = (comic) => comic.seriesId ?? comic.id;

function groupBySeries(comics) {
  const groups = new Map();
  for (const comic of comics) {
    const seriesId = getSeriesId(comic);
    if (!groups.has(seriesId)) groups.set(seriesId, []);
    groups.get(seriesId).push(comic);
  }
  return [...groups.values()];
}

/**
 * Arranges `comics`, newest first, in rows. A series has a row of its own, at the position of its
 * newest episode; `isComplete` is false while some episodes are on pages that are not loaded.
 */
export function createListRows(comics, hasNextPage) {
  const rows = [];
  let lastGridRow;

  for (const group of groupBySeries(comics)) {
    const [newestComic] = group;
    const episodes = group.filter((comic) => !isAborted(comic));
    const loadedCount = episodes.length;
    const isComplete = !hasNextPage || loadedCount >= newestComic.episodeCount;

    if (group.length > 1 || (newestComic.episodeCount > 1 && !isComplete)) {
      rows.push({
        type: 'series',
        key: `series-${newestComic.seriesId}`,
        // A rename of the first episode updates only that comic in the cache.
        title: (episodes.at(-1) ?? newestComic).seriesTitle,
        comics: group,
        episodeCount: isComplete ? loadedCount : newestComic.episodeCount,
        isComplete,
      });
    } else if (lastGridRow?.comics.length < COLUMN_COUNT) {
      // Also across a series, so that only the last row has a gap.
      lastGridRow.comics.push(newestComic);
    } else {
      lastGridRow = { type: 'comics', key: newestComic.id, comics: [newestComic] };
      rows.push(lastGridRow);
    }
  }
  return rows;
}
