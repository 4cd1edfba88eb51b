import { hashToken } from '../accounts/secret-hashing.js';

const MAX_DAY_COUNT = 10;
// App Review can reuse its sandbox accounts, so their days must expire.
const SUBSCRIBER_RETENTION = "interval '90 days'";

/**
 * Counts today for `userId` and for `subscriberId`, each of which is optional. Returns false, and
 * counts nothing, when either has MAX_DAY_COUNT other days.
 */
export async function claimTestDay(transaction, { userId, subscriberId }) {
  const counters = [
    userId && ['testPurchaseDays', { userId }],
    subscriberId && ['testSubscriberDays', { subscriberIdHash: hashToken(subscriberId) }],
  ].filter(Boolean);
  for (const [tableName, key] of counters) {
    const otherDays = await transaction(tableName)
      .where(key)
      .whereRaw('granted_on <> current_date');
    if (otherDays.length >= MAX_DAY_COUNT) return false;
  }
  for (const [tableName, key] of counters) {
    await transaction(tableName).insert(key).onConflict().ignore();
  }
  return true;
}

export async function deleteOldSubscriberTestDays(database) {
  await database('testSubscriberDays')
    .whereRaw(`granted_on <= current_date - ${SUBSCRIBER_RETENTION}`)
    .delete();
}
