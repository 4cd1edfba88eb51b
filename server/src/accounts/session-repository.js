const SESSION_LIFETIME = "interval '90 days'";
const RENEWAL_INTERVAL = "interval '1 day'";

const getNewExpiry = (database) => database.raw(`now() + ${SESSION_LIFETIME}`);

export async function insertSession(database, { tokenHash, userId }) {
  await database('sessions').insert({ tokenHash, userId, expiresAt: getNewExpiry(database) });
}

export function findActiveSession(database, tokenHash) {
  const isRenewalDue = `expires_at < now() + ${SESSION_LIFETIME} - ${RENEWAL_INTERVAL}`;
  return database('sessions')
    .where({ tokenHash })
    .where('expiresAt', '>', database.fn.now())
    .first('userId', database.raw(`${isRenewalDue} as is_renewal_due`));
}

export async function renewSession(database, tokenHash) {
  await database('sessions')
    .where({ tokenHash })
    .update({ expiresAt: getNewExpiry(database) });
}

export async function deleteSession(database, tokenHash) {
  await database('sessions').where({ tokenHash }).delete();
}

export async function deleteUserSessions(database, userId) {
  await database('sessions').where({ userId }).delete();
}

export async function recordDeletedAccountSessions(transaction, userId) {
  await transaction.raw(
    'insert into deleted_account_sessions select token_hash, expires_at from sessions where user_id = ?',
    [userId],
  );
}

export async function isDeletedAccountSession(database, tokenHash) {
  return Boolean(await database('deletedAccountSessions').where({ tokenHash }).first());
}
