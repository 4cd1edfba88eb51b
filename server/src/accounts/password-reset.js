import { customAlphabet } from 'nanoid';
import { API_SCHEMAS } from '../http/api-contract.js';
import { ApiError } from '../http/api-error.js';
import { enqueueJob } from '../infrastructure/queue.js';
import { MAX_DELIVERY_ATTEMPTS } from '../notifications/delivery-task.js';
import { deleteUserDeviceCookies } from './device-cookie-repository.js';
import { createPasswordSession } from './password-login.js';
import { claimResetAttempt, consumeResetCode, saveResetCode } from './password-reset-repository.js';
import { createResetMail } from './reset-mail.js';
import { hashSecret, verifySecret } from './secret-hashing.js';
import { deleteUserSessions } from './session-repository.js';
import { findPasswordUser, findUser, lockUser, updateUser } from './user-repository.js';

const CODE_LIFETIME_MINUTES = 15;
const MAX_CODE_ATTEMPTS = 5;

const generateCode = customAlphabet('0123456789', API_SCHEMAS.ResetCode.maxLength);

const createCodeError = () =>
  new ApiError(400, 'invalid_reset_code', 'code is wrong, expired or already used.');

/** Queues a job for an unknown address too, so that both cases take the same time. */
export async function requestPasswordReset({ database }, { email, language }) {
  const user = await findPasswordUser(database, email);
  await enqueueJob(database, {
    task: 'send_reset_code',
    payload: { userId: user?.id ?? null, language },
    maxAttempts: MAX_DELIVERY_ATTEMPTS,
  });
}

/** The job generates the code, which keeps it out of the job table. */
export async function sendResetCode({ database, mailer }, { userId, language }) {
  const user = await findUser(database, userId);
  if (!user) return;
  const code = generateCode();
  const lifetimeMinutes = CODE_LIFETIME_MINUTES;
  await saveResetCode(database, { userId, codeHash: await hashSecret(code), lifetimeMinutes });
  await mailer.sendMail({
    to: user.email,
    ...createResetMail(language ?? user.locale, { code, lifetimeMinutes }),
  });
}

export async function confirmPasswordReset({ database }, { email, code, password }) {
  const reset = await claimResetAttempt(database, { email, maxAttempts: MAX_CODE_ATTEMPTS });
  if (!(await verifySecret(code, reset?.codeHash))) throw createCodeError();
  const passwordHash = await hashSecret(password);
  return database.transaction(async (transaction) => {
    // The user row first, as in account deletion, so that the two cannot deadlock.
    await lockUser(transaction, reset.userId);
    if (!(await consumeResetCode(transaction, reset))) throw createCodeError();
    const user = await updateUser(transaction, reset.userId, { passwordHash });
    await deleteUserSessions(transaction, user.id);
    await deleteUserDeviceCookies(transaction, user.id);
    return createPasswordSession(transaction, user);
  });
}
