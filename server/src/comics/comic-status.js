import { ApiError } from '../http/api-error.js';

export const isInProgress = (comic) => comic.status === 'queued' || comic.status === 'rendering';

export const hasPage = (comic) => comic.status === 'done' || comic.status === 'partial';

export const filterPanels = (comic, status) =>
  comic.panels.filter((panel) => panel.status === status);

export function assertHasPage(comic) {
  if (!hasPage(comic)) {
    throw new ApiError(
      409,
      'comic_not_finished',
      `A comic with status ${comic.status} has no page.`,
    );
  }
}
