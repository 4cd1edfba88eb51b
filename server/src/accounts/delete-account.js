import { deleteRowsAndFiles } from '../infrastructure/file-deletion.js';
import { getUserPrefix } from '../infrastructure/storage.js';
import { deleteUser } from './user-repository.js';

/**
 * Whatever writes a user's file holds a key-share lock on the user row. Deleting the row waits for
 * those writers and stops later ones, so no file appears after the prefix is deleted.
 */
export function deleteAccount(context, userId) {
  return deleteRowsAndFiles(context, getUserPrefix(userId), (transaction) =>
    deleteUser(transaction, userId),
  );
}
