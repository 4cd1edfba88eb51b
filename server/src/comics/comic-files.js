import { basename } from 'node:path/posix';
import { nanoid } from 'nanoid';
import { ApiError } from '../http/api-error.js';
import { enqueueJob } from '../infrastructure/queue.js';
import { getComicPrefix } from '../infrastructure/storage.js';
import { lockComic } from './comic-repository.js';
import { filterPanels } from './comic-status.js';
import { getOwnedComic } from './owned-comic.js';

// Lets a request that has just read a replaced page's key finish reading the file.
const PRUNE_DELAY_SECONDS = 3;

/**
 * Stores a JPEG under a new key and returns the key. The caller must hold the comic's row lock:
 * deletion and pruning take it too, so neither can miss the file or remove it too early.
 */
export async function writeComicImage(storage, comic, { name, content }) {
  const key = `${getComicPrefix(comic)}/${name}-${nanoid(10)}.jpg`;
  await storage.writeFile(key, content);
  return key;
}

/** The image of each panel, or null for a panel that is not done. */
export function readPanelImages(storage, comic) {
  return Promise.all(
    comic.panels.map((panel) =>
      panel.status === 'done' ? storage.readFile(panel.imageKey) : null,
    ),
  );
}

function listPublishedKeys(comic) {
  return [
    comic.pageImageKey,
    comic.previewImageKey,
    comic.linkPreviewImageKey,
    comic.thumbnailImageKey,
    ...filterPanels(comic, 'done').map((panel) => panel.imageKey),
  ].filter(Boolean);
}

export async function readPublishedImage({ database, storage }, { fileName, ...reference }) {
  const comic = await getOwnedComic(database, reference);
  const key = listPublishedKeys(comic).find((candidate) => basename(candidate) === fileName);
  if (!key) throw new ApiError(404, 'not_found', `Comic ${comic.id} has no such image.`);
  return storage.readFile(key);
}

export function enqueueFilePruning(database, comicId, delaySeconds = PRUNE_DELAY_SECONDS) {
  return enqueueJob(database, { task: 'prune_comic_files', payload: { comicId }, delaySeconds });
}

/** Deletes files that no row refers to: replaced pages, rejected panels and interrupted writes. */
export function pruneComicFiles({ database, storage }, { comicId }) {
  return database.transaction(async (transaction) => {
    const comic = await lockComic(transaction, comicId);
    if (!comic) return;
    const referencedKeys = new Set([
      ...listPublishedKeys(comic),
      ...comic.panels.flatMap((panel) => [panel.imageKey, panel.unreviewedImageKey]),
    ]);
    const storedKeys = await storage.listKeys(getComicPrefix(comic));
    const unusedKeys = storedKeys.filter((key) => !referencedKeys.has(key));
    await Promise.all(unusedKeys.map((key) => storage.deleteFile(key)));
  });
}
