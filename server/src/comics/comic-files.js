// A file is recorded as pending before it is written, and stays so until a row refers to it. A
// stored file that is neither pending nor referred to is therefore unused, and no lock is needed.
import { difference } from 'es-toolkit';
import { nanoid } from 'nanoid';
import { getComicPrefix } from '../infrastructure/storage.js';
import { lockComic } from './comic-repository.js';
import { enqueueFilePruning } from './enqueue-jobs.js';
import {
  deleteExpiredPendingFiles,
  deletePendingFiles,
  insertPendingFiles,
  listLiveKeys,
} from './file-repository.js';

// Far longer than a write can take, so an older row was left by a terminated process.
const MAX_PENDING_MINUTES = 10;

export function createFileKey(comic, name, extension = 'jpg') {
  return `${getComicPrefix(comic)}/${name}-${nanoid(10)}.${extension}`;
}

async function writeFiles(storage, files) {
  const writes = Object.entries(files).map(([key, content]) => storage.writeFile(key, content));
  // Otherwise a write could still be running when another's failure triggers the pruning.
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

async function claimFiles(transaction, keys) {
  if (keys.length > 0 && (await deletePendingFiles(transaction, keys)) < keys.length) {
    throw new Error(`Files ${keys.join(', ')} are no longer pending, and may have been pruned.`);
  }
}

function discardFiles(database, comic, keys) {
  return database.transaction(async (transaction) => {
    await deletePendingFiles(transaction, keys);
    await enqueueFilePruning(transaction, comic);
  });
}

/**
 * Writes `files` ({ [key]: content }), and then runs `applyChange(transaction, lockedComic)` if
 * `isCurrent(lockedComic)`. Returns whether it ran. The files are pruned if it did not.
 */
export async function commitChange(
  { database, storage },
  comic,
  { files = {}, isCurrent = () => true, applyChange },
) {
  const keys = Object.keys(files);
  let isCommitted = false;
  await insertPendingFiles(database, comic, keys);
  try {
    await writeFiles(storage, files);
    isCommitted = await database.transaction(async (transaction) => {
      const lockedComic = await lockComic(transaction, comic.id);
      if (!lockedComic || !isCurrent(lockedComic)) return false;
      await claimFiles(transaction, keys);
      await applyChange(transaction, lockedComic);
      return true;
    });
    return isCommitted;
  } finally {
    if (!isCommitted && keys.length > 0) await discardFiles(database, comic, keys);
  }
}

/** Writes a lost file again. The pruning deletes it if its row has changed meanwhile. */
export async function restoreFile({ database, storage }, comic, { key, content }) {
  await insertPendingFiles(database, comic, [key]);
  try {
    await storage.writeFile(key, content);
  } finally {
    await discardFiles(database, comic, [key]);
  }
}

/** Deletes replaced pages, rejected images and interrupted writes, also of a deleted comic. */
export async function pruneComicFiles({ database, storage }, { comicId, userId }) {
  // In this order: a listed file was already pending when the rows are read.
  const storedKeys = await storage.listKeys(getComicPrefix({ userId, id: comicId }));
  const liveKeys = await listLiveKeys(database, comicId);
  await Promise.all(difference(storedKeys, liveKeys).map((key) => storage.deleteFile(key)));
}

export function pruneInterruptedWrites({ database }) {
  return database.transaction(async (transaction) => {
    const files = await deleteExpiredPendingFiles(transaction, MAX_PENDING_MINUTES);
    for (const { comicId, userId } of files) {
      await enqueueFilePruning(transaction, { id: comicId, userId });
    }
  });
}
