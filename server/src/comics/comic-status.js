import { ApiError } from '../http/api-error.js';

export const MAX_PANEL_ATTEMPTS = 2;

/** True during the first render, which holds a credit. A redo leaves the status as it is. */
export const isInProgress = (comic) => comic.status === 'queued' || comic.status === 'rendering';

export const hasPage = (comic) => comic.status === 'done' || comic.status === 'partial';

export const isUpdating = (comic) =>
  (hasPage(comic) && comic.stage !== null) || comic.pendingUpdates.length > 0;

export const getPendingCaptionLang = (comic) =>
  comic.pendingUpdates.find((update) => update.captionLang)?.captionLang ?? null;

export const filterPanels = (comic, status) =>
  comic.panels.filter((panel) => panel.status === status);

export const needsImage = (panel) => panel.status === 'pending' && !panel.unreviewedImageKey;

export function assertHasPage(comic) {
  if (!hasPage(comic)) {
    throw new ApiError(
      409,
      'comic_not_finished',
      `A comic with status ${comic.status} has no page.`,
    );
  }
}
