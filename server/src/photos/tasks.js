import { enqueueJob } from '../infrastructure/queue.js';
import { getPhotoPrefix } from '../infrastructure/storage.js';
import { deleteExpiredPhotos } from './photo-repository.js';

const BATCH_SIZE = 200;
// A higher number runs later, so mail and push jobs go first.
const FILE_DELETION_PRIORITY = 100;

// The file deletions commit with the row deletions, so a storage outage only delays them.
function deleteExpiredBatch(database) {
  return database.transaction(async (transaction) => {
    const photos = await deleteExpiredPhotos(transaction, { limit: BATCH_SIZE });
    for (const photo of photos) {
      const payload = { prefix: getPhotoPrefix(photo) };
      await enqueueJob(transaction, {
        task: 'delete_files',
        payload,
        priority: FILE_DELETION_PRIORITY,
      });
    }
    return photos.length;
  });
}

export function createPhotoTasks({ database, storage }) {
  return {
    // Migration 008 queues one for each photo that was stored before it.
    delete_photo_file: ({ key }) => storage.deleteFile(key),
    async delete_expired_photos() {
      let deletedCount;
      do {
        deletedCount = await deleteExpiredBatch(database);
      } while (deletedCount === BATCH_SIZE);
    },
  };
}

export const PHOTO_CRON_ITEMS = [{ task: 'delete_expired_photos', match: '17 * * * *' }];
