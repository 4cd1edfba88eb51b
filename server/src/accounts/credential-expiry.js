const CREDENTIAL_TABLES = [
  'sessions',
  'deletedAccountSessions',
  'passwordResets',
  'usedNonces',
  'deletionTokens',
  'deviceCookies',
];

/** An SQL expression for an `expiresAt` column, by the database's clock. */
export function getExpiry(database, lifetimeMinutes) {
  return database.raw('now() + make_interval(mins => ?)', [lifetimeMinutes]);
}

export async function deleteExpiredCredentials(database) {
  for (const table of CREDENTIAL_TABLES) {
    await database(table).where('expiresAt', '<=', database.fn.now()).delete();
  }
}
