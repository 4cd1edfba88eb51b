import { ApiError } from '../http/api-error.js';
import { recordCancellation } from './cancellation-repository.js';
import { enqueueFilePruning } from './comic-files.js';
import { deletePendingPanels, updateComic } from './comic-repository.js';
import { isInProgress } from './comic-status.js';
import { returnCredit } from './credits.js';
import { changeOwnedComic } from './owned-comic.js';

/** `comic` must be locked and in progress. Its jobs see the status and end by themselves. */
export async function cancelRender(transaction, comic) {
  await updateComic(transaction, comic.id, { status: 'canceled' });
  await deletePendingPanels(transaction, comic.id);
  await returnCredit(transaction, comic);
  if (comic.creditUsed === 'free') await recordCancellation(transaction, comic.userId);
  await enqueueFilePruning(transaction, comic.id);
}

export function cancelComic({ database }, reference) {
  return changeOwnedComic(database, reference, async (transaction, comic) => {
    if (isInProgress(comic)) {
      await cancelRender(transaction, comic);
    } else if (comic.status !== 'canceled') {
      throw new ApiError(409, 'comic_already_finished', `The comic's status is ${comic.status}.`);
    }
  });
}
