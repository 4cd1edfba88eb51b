import { randomUUID } from 'node:crypto';
import { ApiError } from '../http/api-error.js';
import { enqueueJob } from '../infrastructure/queue.js';
import { getPhotoPrefix } from '../infrastructure/storage.js';
import { getCropKey, getPhotoKey, getReferenceKey } from './photo-keys.js';
import { findPhoto, removeCleanupJob, upsertPhoto } from './photo-repository.js';

const CLEANUP_DELAY_SECONDS = 15 * 60;
const FOREIGN_KEY_VIOLATION = '23503';

// Sequential, so that no write is still in flight when a failure starts the cleanup.
async function writeFiles(storage, photo, images) {
  await storage.writeFile(getPhotoKey(photo), images.photo);
  await storage.writeFile(getReferenceKey(photo), images.reference);
  for (const [index, crop] of images.crops.entries()) {
    await storage.writeFile(getCropKey(photo, index), crop);
  }
}

function commitPhoto(database, photo, cleanupJobKey) {
  return database.transaction(async (transaction) => {
    const storedPhoto = await upsertPhoto(transaction, photo);
    if (storedPhoto.id === photo.id) await removeCleanupJob(transaction, cleanupJobKey);
    return storedPhoto;
  });
}

// Reads the row first: a commit can succeed although its connection reports an error.
async function deleteOrphanedFiles({ database, storage, logger }, photo) {
  try {
    if (await findPhoto(database, { userId: photo.userId, photoId: photo.id })) return;
    await storage.deleteFiles(getPhotoPrefix(photo));
  } catch (error) {
    logger.warn({ error, photoId: photo.id }, 'File deletion is left to its job');
  }
}

/**
 * Writes the files, then the row. A delayed job deletes the files unless the row's transaction
 * removes that job, so not even a crash orphans them. When a concurrent retry stored the same
 * content first, resolves to that photo.
 */
export async function storePhoto(context, { images, ...fields }) {
  const photo = { ...fields, id: randomUUID(), width: images.width, height: images.height };
  const cleanupJobKey = `photo_cleanup:${photo.id}`;
  await enqueueJob(context.database, {
    task: 'delete_files',
    payload: { prefix: getPhotoPrefix(photo) },
    delaySeconds: CLEANUP_DELAY_SECONDS,
    jobKey: cleanupJobKey,
  });
  try {
    await writeFiles(context.storage, photo, images);
    return await commitPhoto(context.database, photo, cleanupJobKey);
  } catch (error) {
    if (error.code !== FOREIGN_KEY_VIOLATION) throw error;
    throw new ApiError(401, 'unauthenticated', 'The account was deleted during the upload.');
  } finally {
    await deleteOrphanedFiles(context, photo);
  }
}
