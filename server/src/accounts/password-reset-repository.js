import { getExpiry } from './credential-expiry.js';

/** Replaces the user's earlier code, if any. */
export async function saveResetCode(database, { userId, codeHash, lifetimeMinutes }) {
  const expiresAt = getExpiry(database, lifetimeMinutes);
  await database('passwordResets')
    .insert({ userId, codeHash, attemptCount: 0, expiresAt })
    .onConflict('userId')
    .merge();
}

/**
 * Counts an attempt before the code is compared, in one statement, so that parallel guesses cannot
 * exceed `maxAttempts`. Returns undefined when `email` has no usable code.
 */
export async function claimResetAttempt(database, { email, maxAttempts }) {
  const userIds = database('users').where({ email }).whereNotNull('passwordHash').select('id');
  const [reset] = await database('passwordResets')
    .whereIn('userId', userIds)
    .where('attemptCount', '<', maxAttempts)
    .where('expiresAt', '>', database.fn.now())
    .increment('attemptCount')
    .returning(['userId', 'codeHash']);
  return reset;
}

/** Returns false when another request used or replaced the code first. */
export async function consumeResetCode(database, { userId, codeHash }) {
  return (await database('passwordResets').where({ userId, codeHash }).delete()) > 0;
}
