import { enqueueFilePruning } from '../comic-files.js';
import { updateComic, updatePanel } from '../comic-repository.js';
import { filterPanels } from '../comic-status.js';
import { returnCredit } from '../credits.js';
import { enqueueComicNotification } from '../../notifications/tasks.js';

/** A page needs at least half of `panelCount` panels. */
export function hasTooManyFailedPanels(comic) {
  return filterPanels(comic, 'failed').length > comic.panelCount / 2;
}

export function notifyOwner(transaction, comic, status) {
  return enqueueComicNotification(transaction, { userId: comic.userId, comicId: comic.id, status });
}

/** `comic` must be locked and in progress. */
export async function failComic(transaction, comic, failureCode = 'render_failed') {
  for (const { index } of filterPanels(comic, 'pending')) {
    const changes = { status: 'failed', imageKey: null, unreviewedImageKey: null };
    await updatePanel(transaction, { comicId: comic.id, index }, changes);
  }
  await updateComic(transaction, comic.id, { status: 'failed', failureCode });
  await returnCredit(transaction, comic);
  await enqueueFilePruning(transaction, comic.id);
  await notifyOwner(transaction, comic, 'failed');
}
