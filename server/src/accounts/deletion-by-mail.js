// Account deletion without the app: a mailed link proves that the requester reads the address.
import { enqueueJob } from '../infrastructure/queue.js';
import { MAX_DELIVERY_ATTEMPTS } from '../notifications/delivery-task.js';
import { deleteAccount } from './delete-account.js';
import { createDeletionMail } from './deletion-mail.js';
import { insertDeletionToken, listDeletionTokenUsers } from './deletion-token-repository.js';
import { createToken, hashToken } from './secret-hashing.js';
import { listUsersByEmail, listUsersById } from './user-repository.js';

export const DELETION_CONFIRMATION_PATH = '/delete-account/confirm';

const TOKEN_LIFETIME_MINUTES = 60;

/** Queues a job for an unknown address too, so that both cases take the same time. */
export async function requestDeletionMail({ database }, { email, language }) {
  const userIds = (await listUsersByEmail(database, email)).map(({ id }) => id);
  await enqueueJob(database, {
    task: 'send_deletion_link',
    payload: { userIds, language },
    maxAttempts: MAX_DELIVERY_ATTEMPTS,
  });
}

/** The job generates the token, which keeps it out of the job table. */
export async function sendDeletionLink({ configuration, database, mailer }, { userIds, language }) {
  const users = await listUsersById(database, userIds);
  if (users.length === 0) return;
  const token = createToken();
  await insertDeletionToken(database, {
    tokenHash: hashToken(token),
    userIds: users.map(({ id }) => id),
    lifetimeMinutes: TOKEN_LIFETIME_MINUTES,
  });
  const query = new URLSearchParams({ token, lang: language });
  const url = `${configuration.publicUrl}${DELETION_CONFIRMATION_PATH}?${query}`;
  await mailer.sendMail({ to: users[0].email, ...createDeletionMail(language, url) });
}

/** The accounts that `token` can delete; none when it is unknown, expired or used. */
export function listAccountsToDelete({ database }, token) {
  return listDeletionTokenUsers(database, hashToken(token));
}

/** Returns whether `token` deleted anything. */
export async function confirmDeletion(context, token) {
  const users = await listAccountsToDelete(context, token);
  for (const { id } of users) await deleteAccount(context, id);
  return users.length > 0;
}
