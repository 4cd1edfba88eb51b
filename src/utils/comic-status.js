import limits from '@/services/api/limits.json';

/** @typedef {import('@/services/api/schema').components['schemas']['Comic']} Comic */

/** @param {Comic} comic */
export const isInProgress = (comic) => comic.status === 'queued' || comic.status === 'rendering';

/** True while the server still works on the comic: a render, an edit, a redo or a translation. */
export const isChanging = (comic) => isInProgress(comic) || comic.isUpdating;

/** Only these comics have a composed page, and can be shared or exported. */
export const hasPage = (comic) => comic.status === 'done' || comic.status === 'partial';

export const filterPanels = (comic, status) =>
  comic.panels.filter((panel) => panel.status === status);

/** The number, from 1, of the panel that is being drawn. Failed panels count as passed. */
export function getCurrentPanelNumber(comic) {
  const pendingCount = filterPanels(comic, 'pending').length;
  return Math.min(comic.panelCount - pendingCount + 1, comic.panelCount);
}

export const PAGE_ASPECT_RATIO = 2480 / 3508;

/** Width / height of a cell of the page, and so of a lettered panel. */
export const getPanelAspectRatio = (comic) => limits.pageGrids[comic.panelCount].artAspectRatio;

/** What the server does in the background: 'translation', 'redraw', 'redo', 'edit' or null. */
export function getUpdateKind(comic) {
  if (!comic.isUpdating) return null;
  if (comic.pendingCaptionLang) return 'translation';
  if (comic.panels.some((panel) => panel.isRedrawing)) return 'redraw';
  return filterPanels(comic, 'pending').length > 0 ? 'redo' : 'edit';
}

/** False once the photos have expired. For a comic that was cached in format 1, the server decides. */
export const canDraw = (comic) => comic.canRedraw !== false;
