import { deleteRowsAndFiles } from '../infrastructure/file-deletion.js';
import { getUserPrefix } from '../infrastructure/storage.js';
import { enqueueUserRevocations } from './provider-tokens.js';
import { recordDeletedAccountSessions } from './session-repository.js';
import { deleteUser, lockUserForDeletion } from './user-repository.js';

/** An upload or a render that writes a file after this deletion finds its rows gone, and deletes it. */
export function deleteAccount(context, userId) {
  return deleteRowsAndFiles(context, getUserPrefix(userId), async (transaction) => {
    await lockUserForDeletion(transaction, userId);
    await enqueueUserRevocations(transaction, userId);
    await recordDeletedAccountSessions(transaction, userId);
    await deleteUser(transaction, userId);
  });
}
