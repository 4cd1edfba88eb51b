export async function insertDeletedKey(transaction, { userId, idempotencyKey }) {
  await transaction('deletedComicKeys').insert({ userId, idempotencyKey }).onConflict().ignore();
}

export function findDeletedKey(database, { userId, idempotencyKey }) {
  return database('deletedComicKeys').where({ userId, idempotencyKey }).first();
}

export async function deleteExpiredKeys(database) {
  await database('deletedComicKeys').whereRaw("deleted_at < now() - interval '1 day'").delete();
}
