/** A session has one device token, and a device token has one session: the last to register it. */
export async function saveDeviceToken(database, { sessionTokenHash, platform, token }) {
  await database.transaction(async (transaction) => {
    const session = await transaction('sessions')
      .where({ tokenHash: sessionTokenHash })
      .forNoKeyUpdate()
      .first();
    if (!session) return;
    await transaction('deviceTokens').where({ sessionTokenHash }).whereNot({ token }).delete();
    await transaction('deviceTokens')
      .insert({ sessionTokenHash, platform, token })
      .onConflict('token')
      .merge();
  });
}

function selectActiveDeviceTokens(database, userId) {
  return database('deviceTokens')
    .join('sessions', 'sessions.tokenHash', 'deviceTokens.sessionTokenHash')
    .where({ userId })
    .where('expiresAt', '>', database.fn.now());
}

export function listDeviceTokens(database, userId) {
  return selectActiveDeviceTokens(database, userId).select('id');
}

export function findDeviceToken(database, { userId, deviceTokenId }) {
  return selectActiveDeviceTokens(database, userId)
    .join('users', 'users.id', 'sessions.userId')
    .where('deviceTokens.id', deviceTokenId)
    .first('platform', 'token', 'locale');
}

export async function deleteDeviceToken(database, deviceTokenId) {
  await database('deviceTokens').where({ id: deviceTokenId }).delete();
}
