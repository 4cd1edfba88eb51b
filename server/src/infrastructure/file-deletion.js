import { enqueueJob } from './queue.js';

/**
 * Runs `deleteRows(transaction)`, then deletes every stored file under `prefix`. A job that commits
 * with the rows repeats the file deletion, so a crash or a storage outage leaves no file behind.
 * `deleteRows` throws to keep both rows and files.
 */
export async function deleteRowsAndFiles({ database, storage, logger }, prefix, deleteRows) {
  await database.transaction(async (transaction) => {
    await deleteRows(transaction);
    await enqueueJob(transaction, { task: 'delete_files', payload: { prefix } });
  });
  await storage
    .deleteFiles(prefix)
    .catch((error) => logger.warn({ error, prefix }, 'File deletion is left to its job'));
}

export function createFileDeletionTasks({ storage }) {
  return { delete_files: ({ prefix }) => storage.deleteFiles(prefix) };
}
