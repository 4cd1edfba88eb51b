import { ApiError } from '../http/api-error.js';
import { markPhotoUsed } from '../photos/photo-repository.js';
import { enqueuePanel } from './jobs/render-jobs.js';
import { updateComic, updatePanel } from './comic-repository.js';
import { filterPanels } from './comic-status.js';
import { changeOwnedComic, getPanel } from './owned-comic.js';

export async function redoPanel({ database, rateLimiter }, { index, ...reference }) {
  await rateLimiter.consume('editByUser', reference.userId);
  return changeOwnedComic(database, reference, async (transaction, comic) => {
    const panel = getPanel(comic, index);
    if (comic.status !== 'partial' || panel.status === 'done') {
      const message = `Only a failed panel of a partial comic can be redone; the comic is ${comic.status} and panel ${index} is ${panel.status}.`;
      throw new ApiError(409, 'panel_not_redoable', message);
    }
    if (panel.status === 'pending') return;
    if (!(await markPhotoUsed(transaction, comic))) {
      throw new ApiError(410, 'photo_expired', `Photo ${comic.photoId} has been deleted.`);
    }

    const panelReference = { comicId: comic.id, index };
    await updatePanel(transaction, panelReference, { status: 'pending', attempts: 0 });
    await updateComic(transaction, comic.id, { isRedoing: true });
    // The job of a panel that is already being redone queues the next one when it ends.
    if (filterPanels(comic, 'pending').length === 0)
      await enqueuePanel(transaction, panelReference);
  });
}
