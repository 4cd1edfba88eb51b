import { deleteRowsAndFiles } from '../infrastructure/file-deletion.js';
import { getUserPrefix } from '../infrastructure/storage.js';
import { deleteUser } from './user-repository.js';

/** An upload or a render that writes a file after this deletion finds its rows gone, and deletes it. */
export function deleteAccount(context, userId) {
  return deleteRowsAndFiles(context, getUserPrefix(userId), (transaction) =>
    deleteUser(transaction, userId),
  );
}
