import { ApiError } from '../http/api-error.js';
import { isInProgress } from './comic-status.js';
import { changeOwnedComic } from './owned-comic.js';
import { cancelRender } from './state/render-state.js';

export function cancelComic({ database }, reference) {
  return changeOwnedComic(database, reference, async (transaction, comic) => {
    if (isInProgress(comic)) {
      await cancelRender(transaction, comic);
    } else if (comic.status !== 'canceled') {
      throw new ApiError(409, 'comic_already_finished', `The comic's status is ${comic.status}.`);
    }
  });
}
