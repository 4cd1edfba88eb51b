import { lockComic } from '../comics/comic-repository.js';
import { setTakenDown } from '../comics/state/takedown-state.js';
import { ApiError } from '../http/api-error.js';
import { deleteReports } from '../reports/report-repository.js';
import { revokeShareLink } from './share-link-repository.js';

export function assertNotTakenDown(comic) {
  if (comic.isTakenDown) {
    throw new ApiError(403, 'comic_taken_down', `The operator took comic ${comic.id} down.`);
  }
}

/** Revokes the comic's link, bars new links and exports, and closes its reports. */
export async function takeDownComic(database, comicId) {
  await database.transaction(async (transaction) => {
    const comic = await lockComic(transaction, comicId);
    if (comic) await setTakenDown(transaction, comic, true);
    await revokeShareLink(transaction, comicId);
    await deleteReports(transaction, comicId);
  });
}

/** The revoked link stays revoked; the owner can share a new one. */
export async function reinstateComic(database, comicId) {
  await database.transaction(async (transaction) => {
    const comic = await lockComic(transaction, comicId);
    if (comic) await setTakenDown(transaction, comic, false);
  });
}
