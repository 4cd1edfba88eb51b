function createUrl(comic, routeName, parameters) {
  const entries = Object.entries(parameters).filter(([, value]) => value !== null);
  return `/comics/${comic.id}/${routeName}?${new URLSearchParams(entries)}`;
}

// The file cache needs a new URL after each edit.
const createImageUrl = (comic, routeName, parameters) =>
  `${createUrl(comic, routeName, parameters)}#${comic.pageImageUrl.split('/').at(-1)}`;

export const getCoverUrl = (comic, { layout, paperSize, panelIndex }) =>
  createImageUrl(comic, 'cover', { layout, paperSize, panelIndex });

/** A null `panelIndex` selects the whole page. */
export const getSocialImageUrl = (comic, { format, panelIndex }) =>
  createImageUrl(comic, 'social-image', { format, panelIndex });

export const getPdfUrl = (comic, { layout, paperSize }) =>
  createUrl(comic, 'pdf', { layout, paperSize });
