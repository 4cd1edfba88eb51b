const IDENTITY_LOCK_NAMESPACE = 4;
// Covers the app's three attempts of up to 15 s each.
const NONCE_RETRY_INTERVAL = "interval '60 seconds'";

/** Returns false when the nonce was used before. The row outlives any token that carries it. */
export async function consumeNonce(database, nonceHash) {
  const rows = await database('usedNonces')
    .insert({ nonceHash, expiresAt: database.raw("now() + interval '1 day'") })
    .onConflict()
    .ignore()
    .returning('nonceHash');
  return rows.length > 0;
}

export async function isNonceRetryAllowed(database, nonceHash) {
  const usedNonce = await database('usedNonces')
    .where({ nonceHash })
    .whereRaw(`used_at > now() - ${NONCE_RETRY_INTERVAL}`)
    .first();
  return Boolean(usedNonce);
}

/** An advisory lock, since a first sign-in has no row to lock. */
export async function lockIdentity(transaction, { provider, subject }) {
  await transaction.raw('select pg_advisory_xact_lock(?, hashtext(?))', [
    IDENTITY_LOCK_NAMESPACE,
    `${provider}:${subject}`,
  ]);
}

/** Locks the user, so that a deletion either precedes the sign-in or follows it. */
export function findIdentityUser(transaction, { provider, subject }) {
  return transaction('users')
    .whereIn('id', transaction('identities').where({ provider, subject }).select('userId'))
    .forNoKeyUpdate()
    .first();
}

export async function insertIdentity(database, { provider, subject, userId }) {
  await database('identities').insert({ provider, subject, userId });
}

/** Returns false when the identity does not exist. */
export async function saveRefreshToken(database, { provider, subject, refreshToken }) {
  return (await database('identities').where({ provider, subject }).update({ refreshToken })) > 0;
}

/** Locks the user's identities, so that no token is saved between this read and their deletion. */
export async function listRefreshTokens(transaction, userId) {
  const identities = await transaction('identities').where({ userId }).forUpdate();
  return identities.filter(({ refreshToken }) => refreshToken);
}
