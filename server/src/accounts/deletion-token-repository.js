import { getExpiry } from './credential-expiry.js';

export async function insertDeletionToken(database, { tokenHash, userIds, lifetimeMinutes }) {
  const expiresAt = getExpiry(database, lifetimeMinutes);
  await database('deletionTokens').insert(
    userIds.map((userId) => ({ tokenHash, userId, expiresAt })),
  );
}

export function listDeletionTokenUsers(database, tokenHash) {
  const userIds = database('deletionTokens')
    .where({ tokenHash })
    .where('expiresAt', '>', database.fn.now())
    .select('userId');
  return database('users').whereIn('id', userIds);
}
