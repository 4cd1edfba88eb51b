/**
 * Stores a report unless a newer one is stored. The billing period decides first, so the refund of
 * an old period leaves the current one alone. Returns the id of the user who owns the purchase.
 */
export async function savePurchase(database, store, purchase) {
  const { purchaseId, userId, plan, expiresAt, purchasedAt, reportedAt } = purchase;
  await database('purchases')
    .insert({ store, purchaseId, userId, plan, expiresAt, purchasedAt, reportedAt })
    .onConflict(['store', 'purchaseId'])
    .merge(['plan', 'expiresAt', 'purchasedAt', 'reportedAt'])
    .whereRaw(
      '(excluded.purchased_at, excluded.reported_at) >= (purchases.purchased_at, purchases.reported_at)',
    );
  const owner = await database('purchases').where({ store, purchaseId }).first('userId');
  return owner.userId;
}

export function findLastExpiringPurchase(database, userId) {
  return database('purchases')
    .where({ userId })
    .whereNotNull('expiresAt')
    .orderBy('expiresAt', 'desc')
    .first();
}
