import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { ApiError } from '../http/api-error.js';
import { enqueueJob } from '../infrastructure/queue.js';
import { getPhotoPrefix } from '../infrastructure/storage.js';
import { getCropKey, getReferenceKey } from './photo-files.js';
import { findPhoto, removeCleanupJob, upsertPhoto } from './photo-repository.js';
import { listPhotoSubjects, upsertSubjects } from './subject-repository.js';

const CLEANUP_DELAY_SECONDS = 15 * 60;
const FOREIGN_KEY_VIOLATION = '23503';

const getCleanupJobKey = (photo) => `photo_cleanup:${photo.id}`;

function createSubjectRows({ userId, id: photoId }, subjects) {
  return subjects.map((subject, index) => ({
    ...pick(subject, ['kind', 'isFace', 'headBox', 'cropBox', 'noun', 'description']),
    userId,
    photoId,
    index,
    box: subject.boundingBox,
    cropKey: getCropKey({ userId, photoId }, index),
  }));
}

// Sequential, so that no write is still in flight when a failure starts the cleanup.
async function writeFiles(storage, subjectRows, images) {
  await storage.writeFile(getReferenceKey(subjectRows[0]), images.reference);
  for (const { cropKey, index } of subjectRows) {
    await storage.writeFile(cropKey, images.crops[index]);
  }
}

function commitRows(database, photo, subjectRows) {
  return database.transaction(async (transaction) => {
    const { id, userId } = await upsertPhoto(transaction, photo);
    if (id === photo.id) {
      await upsertSubjects(transaction, subjectRows);
      await removeCleanupJob(transaction, getCleanupJobKey(photo));
    }
    return { id, subjects: await listPhotoSubjects(transaction, { userId, photoId: id }) };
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
 * Writes the files, then the rows. A delayed job deletes the files unless the rows' transaction
 * removes that job, so not even a crash orphans them. The `id` of an existing photo replaces its
 * files and keeps its rows. Resolves to { id, subjects }, which are those of a concurrent retry if
 * that stored the same content first.
 */
export async function storePhoto(context, { id = randomUUID(), subjects, images, ...fields }) {
  const photo = { ...fields, id, width: images.width, height: images.height };
  const subjectRows = createSubjectRows(photo, subjects);
  await enqueueJob(context.database, {
    task: 'delete_files',
    payload: { prefix: getPhotoPrefix(photo) },
    delaySeconds: CLEANUP_DELAY_SECONDS,
    jobKey: getCleanupJobKey(photo),
  });
  try {
    await writeFiles(context.storage, subjectRows, images);
    return await commitRows(context.database, photo, subjectRows);
  } catch (error) {
    if (error.code !== FOREIGN_KEY_VIOLATION) throw error;
    throw new ApiError(401, 'unauthenticated', 'The account was deleted during the upload.');
  } finally {
    await deleteOrphanedFiles(context, photo);
  }
}
