import { deleteRowsAndFiles } from '../infrastructure/file-deletion.js';
import { getUserPrefix } from '../infrastructure/storage.js';
import { deleteUser } from './user-repository.js';

/**
 * A render writes files under a key-share lock on the user row, so deleting the row waits for a
 * running write and stops later ones. An upload whose user is gone deletes its own files.
 */
export function deleteAccount(context, userId) {
  return deleteRowsAndFiles(context, getUserPrefix(userId), (transaction) =>
    deleteUser(transaction, userId),
  );
}
