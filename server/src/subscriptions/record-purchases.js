import { lockUser, updateUser } from '../accounts/user-repository.js';
import {
  createInvalidReceiptError,
  createReceiptInUseError,
  createStoreUnavailableError,
} from './purchase-errors.js';
import { findLastExpiringPurchase, savePurchase } from './purchase-repository.js';

/**
 * @typedef {object} Purchase A store's verified report on one subscription.
 * @property {string} purchaseId Stable across renewals.
 * @property {string} userId The account that the app named at the time of purchase.
 * @property {'weekly' | 'monthly' | 'annual'} plan
 * @property {Date | null} expiresAt Null when the purchase grants nothing.
 * @property {Date} purchasedAt
 * @property {Date} reportedAt
 * @property {() => Promise<void>} [acknowledge] Tells the store that Pro was granted.
 */

function getStore({ stores }, storeName) {
  if (Object.hasOwn(stores, storeName)) return stores[storeName];
  if (['app-store', 'google-play'].includes(storeName)) {
    throw createStoreUnavailableError(`Store ${storeName} is not configured.`);
  }
  throw createInvalidReceiptError('store must be app-store or google-play.');
}

async function updateEntitlement(transaction, userId) {
  const purchase = await findLastExpiringPurchase(transaction, userId);
  const { plan = null, expiresAt = null } = purchase ?? {};
  return updateUser(transaction, userId, { proPlan: plan, proExpiresAt: expiresAt });
}

/** `purchases` belong to one user. Returns that user, or undefined for a deleted account. */
async function recordPurchases({ database }, storeName, purchases) {
  const [{ userId, acknowledge }] = purchases;
  const user = await database.transaction(async (transaction) => {
    if (!(await lockUser(transaction, userId))) return undefined;
    for (const purchase of purchases) {
      const ownerId = await savePurchase(transaction, storeName, purchase);
      if (ownerId !== userId) throw createReceiptInUseError();
    }
    return updateEntitlement(transaction, userId);
  });
  if (user) await acknowledge?.();
  return user;
}

export async function verifyPurchase(context, { store, token, userId }) {
  const purchases = await getStore(context, store).readReceipt({ token, userId });
  if (purchases.length === 0) {
    throw createInvalidReceiptError('token is not a Pro purchase that names an account.');
  }
  if (purchases[0].userId !== userId) throw createReceiptInUseError();
  return recordPurchases(context, store, purchases);
}

/** A genuine notification about anything but a Pro purchase is accepted, so the store stops retrying. */
export async function processStoreNotification(context, store, notification) {
  const purchases = await getStore(context, store).readNotification(notification);
  if (purchases.length > 0) await recordPurchases(context, store, purchases);
}
