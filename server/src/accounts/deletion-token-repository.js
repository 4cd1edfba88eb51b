export async function insertDeletionToken(database, { tokenHash, userIds, lifetimeMinutes }) {
  const expiresAt = database.raw('now() + make_interval(mins => ?)', [lifetimeMinutes]);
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

export async function deleteExpiredDeletionTokens(database) {
  await database('deletionTokens').where('expiresAt', '<=', database.fn.now()).delete();
}
