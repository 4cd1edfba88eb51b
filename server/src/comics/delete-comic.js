import { deleteRowsAndFiles } from '../infrastructure/file-deletion.js';
import { getComicPrefix } from '../infrastructure/storage.js';
import { getOwnedComic, lockOwnedComic } from './owned-comic.js';
import { removeComic } from './state/render-state.js';

export async function deleteComic(context, reference) {
  const prefix = getComicPrefix(await getOwnedComic(context.database, reference));
  await deleteRowsAndFiles(context, prefix, async (transaction) => {
    await removeComic(transaction, await lockOwnedComic(transaction, reference));
  });
}
