import { ApiError } from '../http/api-error.js';

export const MAX_PANEL_ATTEMPTS = 2;

/** True during the first render, which holds a credit. A redo leaves the status as it is. */
export const isInProgress = (comic) => comic.status === 'queued' || comic.status === 'rendering';

export const hasPage = (comic) => comic.status === 'done' || comic.status === 'partial';

/** The render ended without a page, and returned its credit. */
export const isRefunded = (comic) => comic.status === 'failed' || comic.status === 'canceled';

export const isUpdating = (comic) =>
  (hasPage(comic) && comic.stage !== null) || comic.pendingUpdates.length > 0;

export const getPendingCaptionLang = (comic) =>
  comic.pendingUpdates.find((update) => update.captionLang)?.captionLang ?? null;

export const filterPanels = (comic, status) =>
  comic.panels.filter((panel) => panel.status === status);

/** The panel as it is with each of its versions, oldest first. */
export const listPanelVersions = (panel) =>
  panel.versions.map((version) => ({ ...panel, ...version }));

/** True while the panel is drawn, redone or redrawn. A redrawn panel stays done meanwhile. */
export const isUnsettled = (panel) => panel.status === 'pending' || panel.redraw !== null;

/** What the panel's next image shows. Undefined while the note of a redraw awaits its scene. */
export const getScriptToDraw = (panel) => (panel.redraw ?? panel).script;

export const needsImage = (panel) =>
  (panel.status === 'pending' || Boolean(panel.redraw?.script)) && !panel.unreviewedImageKey;

export const listSubjectIds = (comic) => comic.subjects.map(({ subjectId }) => subjectId);

export const hasPhotos = (comic) =>
  comic.subjects.length > 0 && !listSubjectIds(comic).includes(null);

export const createPhotoExpiredError = (comic) =>
  new ApiError(410, 'photo_expired', `A photo of comic ${comic.id} has been deleted.`);

export function assertHasPhotos(comic) {
  if (!hasPhotos(comic)) throw createPhotoExpiredError(comic);
}

export function assertHasPage(comic) {
  if (!hasPage(comic)) {
    throw new ApiError(
      409,
      'comic_not_finished',
      `A comic with status ${comic.status} has no page.`,
    );
  }
}
