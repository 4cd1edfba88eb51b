import { deleteRowsAndFiles } from '../infrastructure/file-deletion.js';
import { getComicPrefix } from '../infrastructure/storage.js';
import { deleteComicRow } from './comic-repository.js';
import { isInProgress } from './comic-status.js';
import { getOwnedComic, lockOwnedComic } from './owned-comic.js';
import { cancelRender } from './state/render-state.js';

export async function deleteComic(context, reference) {
  const prefix = getComicPrefix(await getOwnedComic(context.database, reference));
  await deleteRowsAndFiles(context, prefix, async (transaction) => {
    const comic = await lockOwnedComic(transaction, reference);
    if (isInProgress(comic)) await cancelRender(transaction, comic);
    await deleteComicRow(transaction, comic.id);
  });
}
