import { hashToken } from '../accounts/secret-hashing.js';

const MAX_DAY_COUNT = 10;
// App Review can reuse its sandbox accounts, so their days must expire.
const SUBSCRIBER_RETENTION = "interval '90 days'";

/** Counts today for `key`. Returns false when MAX_DAY_COUNT other days are counted already. */
async function claimDay(transaction, tableName, key) {
  const earlierDays = await transaction(tableName)
    .where(key)
    .whereRaw('granted_on <> current_date');
  if (earlierDays.length >= MAX_DAY_COUNT) return false;
  await transaction(tableName).insert(key).onConflict().ignore();
  return true;
}

export function claimUserTestDay(transaction, userId) {
  return claimDay(transaction, 'testPurchaseDays', { userId });
}

export function claimSubscriberTestDay(transaction, subscriberId) {
  return claimDay(transaction, 'testSubscriberDays', { subscriberIdHash: hashToken(subscriberId) });
}

export async function deleteOldSubscriberTestDays(database) {
  await database('testSubscriberDays')
    .whereRaw(`granted_on <= current_date - ${SUBSCRIBER_RETENTION}`)
    .delete();
}
