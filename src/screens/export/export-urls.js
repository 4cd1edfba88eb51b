import { v5 as createNameUuid } from 'uuid';

function createUrl(comic, routeName, parameters) {
  const entries = Object.entries(parameters).filter(([, value]) => value !== null);
  return `/comics/${comic.id}/${routeName}?${new URLSearchParams(entries)}`;
}

// The file cache needs a new URL after each edit, and a cover also depends on the series. The hash
// keeps the cached file's name short.
function createImageUrl(comic, routeName, parameters) {
  const { pageImageUrl, seriesTitle, episodeCount } = comic;
  const version = createNameUuid(
    JSON.stringify([pageImageUrl, seriesTitle, episodeCount]),
    createNameUuid.URL,
  );
  return `${createUrl(comic, routeName, parameters)}#${version}`;
}

export const getCoverUrl = (comic, { layout, paperSize, panelIndex }) =>
  createImageUrl(comic, 'cover', { layout, paperSize, panelIndex });

/** A null `panelIndex` selects the whole page. */
export const getSocialImageUrl = (comic, { format, panelIndex }) =>
  createImageUrl(comic, 'social-image', { format, panelIndex });

export const getPdfUrl = (comic, { layout, paperSize }) =>
  createUrl(comic, 'pdf', { layout, paperSize });
