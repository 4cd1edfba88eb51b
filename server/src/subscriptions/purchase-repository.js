import { hashToken } from '../accounts/secret-hashing.js';

const PURCHASE_LOCK_NAMESPACE = 5;
// Longer than the annual plan, so that no receipt outlives the record of its refund.
const OWNERLESS_RETENTION = "interval '400 days'";

// An id is a store's secret token or contains a user's id, so only its hash is stored.
const getKey = ({ store, purchaseId }) => ({ store, purchaseIdHash: hashToken(purchaseId) });

/** An advisory lock, since a first report has no row to lock. */
export async function lockPurchase(transaction, reference) {
  await transaction.raw('select pg_advisory_xact_lock(?, hashtext(?))', [
    PURCHASE_LOCK_NAMESPACE,
    getKey(reference).purchaseIdHash,
  ]);
}

export async function findPurchaseOwnerId(database, reference) {
  return (await database('purchases').where(getKey(reference)).first('userId'))?.userId;
}

/**
 * Stores a report unless a newer one is stored. The billing period decides first, so the refund of
 * an old period does not change the current one.
 */
export async function savePurchase(database, store, purchase) {
  const { purchaseId, isGracePeriod = false, plan, expiresAt, purchasedAt, reportedAt } = purchase;
  const state = { plan, expiresAt, purchasedAt, reportedAt };
  await database('purchases')
    .insert({ ...getKey({ store, purchaseId }), isGracePeriod, ...state })
    .onConflict(['store', 'purchaseIdHash', 'isGracePeriod'])
    .merge(Object.keys(state))
    .whereRaw(
      '(excluded.purchased_at, excluded.reported_at) >= (purchases.purchased_at, purchases.reported_at)',
    );
}

export async function setPurchaseOwner(database, reference, userId) {
  await database('purchases').where(getKey(reference)).update({ userId });
}

/** Does not change a purchase that belongs to another user than `userId`. */
export async function endPurchase(database, reference, { userId, reportedAt }) {
  await database('purchases')
    .where({ ...getKey(reference), userId })
    .update({ expiresAt: null, purchasedAt: reportedAt, reportedAt });
}

export function findLastExpiringPurchase(database, userId) {
  return database('purchases')
    .where({ userId })
    .whereNotNull('expiresAt')
    .orderBy('expiresAt', 'desc')
    .first();
}

export async function deleteOldOwnerlessPurchases(database) {
  await database('purchases')
    .whereNull('userId')
    .whereRaw(`reported_at < now() - ${OWNERLESS_RETENTION}`)
    .delete();
}
