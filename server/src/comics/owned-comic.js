import { ApiError } from '../http/api-error.js';
import { findComic, lockComic } from './comic-repository.js';

function assertOwner(comic, { userId, comicId }) {
  if (comic?.userId !== userId) {
    throw new ApiError(404, 'not_found', `Comic ${comicId} does not exist.`);
  }
  return comic;
}

/** Returns the user's comic. A missing comic and another user's comic both give 404. */
export async function getOwnedComic(database, reference) {
  return assertOwner(await findComic(database, { id: reference.comicId }), reference);
}

export async function lockOwnedComic(transaction, reference) {
  return assertOwner(await lockComic(transaction, reference.comicId), reference);
}

/** Runs `changeComic(transaction, comic)` under the comic's row lock and returns the new state. */
export function changeOwnedComic(database, reference, changeComic) {
  return database.transaction(async (transaction) => {
    await changeComic(transaction, await lockOwnedComic(transaction, reference));
    return findComic(transaction, { id: reference.comicId });
  });
}

export function getPanel(comic, index) {
  const panel = comic.panels.find((candidate) => candidate.index === index);
  if (!panel) throw new ApiError(404, 'not_found', `Panel ${index} does not exist.`);
  return panel;
}
