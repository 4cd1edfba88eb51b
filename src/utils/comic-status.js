/** @typedef {import('@/services/api/schema').components['schemas']['Comic']} Comic */

/** @param {Comic} comic */
export const isInProgress = (comic) => comic.status === 'queued' || comic.status === 'rendering';

/** True while the server still works on the comic: a render, an edit, a redo or a translation. */
export const isChanging = (comic) => isInProgress(comic) || comic.isUpdating;

export const isAborted = (comic) => comic.status === 'failed' || comic.status === 'canceled';

/** Only these comics have a composed page, and can be shared or exported. */
export const hasPage = (comic) => comic.status === 'done' || comic.status === 'partial';

export const filterPanels = (comic, status) =>
  comic.panels.filter((panel) => panel.status === status);

/** The number, from 1, of the panel that is being drawn. Failed panels count as finished. */
export function getCurrentPanelNumber(comic) {
  const pendingCount = filterPanels(comic, 'pending').length;
  return Math.min(comic.panelCount - pendingCount + 1, comic.panelCount);
}

/** False once the photos have expired. For a comic that was cached in format 1, the server decides. */
export const canDraw = (comic) => comic.canRedraw !== false;
