import { lockUser, updateUser } from '../accounts/user-repository.js';
import {
  createInvalidReceiptError,
  createReceiptInUseError,
  createStoreUnavailableError,
} from './purchase-errors.js';
import {
  endPurchase,
  findLastExpiringPurchase,
  findPurchaseOwnerId,
  lockPurchase,
  savePurchase,
  setPurchaseOwner,
} from './purchase-repository.js';
import { limitTestPurchase } from './test-purchases.js';

/**
 * @typedef {object} Purchase A store's verified report on one subscription.
 * @property {string} purchaseId Stable across renewals.
 * @property {string} [userId] The account that the app named at the time of purchase.
 * @property {string} [subscriberId] Stable across the purchases of one store account.
 * @property {'weekly' | 'monthly' | 'annual'} plan
 * @property {Date | null} expiresAt Null when the purchase grants nothing.
 * @property {Date} purchasedAt
 * @property {Date} reportedAt
 * @property {boolean} [isGracePeriod] Stored beside the paid period of the same `purchaseId`.
 * @property {boolean} [isTest] Made in the store's test environment, which is free of charge.
 * @property {string} [previousPurchaseId] The purchase that this one continues or replaces.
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

/** Locks the first existing account that has a claim to `purchase`, and returns its id. */
async function lockOwner(transaction, purchase, { store, presenterId }) {
  const findOwnerId = (purchaseId) =>
    purchaseId && findPurchaseOwnerId(transaction, { store, purchaseId });
  await lockPurchase(transaction, { store, purchaseId: purchase.purchaseId });
  const candidateIds = [
    await findOwnerId(purchase.purchaseId),
    purchase.userId,
    presenterId,
    await findOwnerId(purchase.previousPurchaseId),
  ];
  for (const userId of candidateIds.filter(Boolean)) {
    if (await lockUser(transaction, userId)) return userId;
  }
}

async function grantPurchase(transaction, purchase, { store, userId }) {
  const { purchaseId, previousPurchaseId, expiresAt, reportedAt } = purchase;
  await setPurchaseOwner(transaction, { store, purchaseId }, userId);
  if (previousPurchaseId && expiresAt) {
    await endPurchase(
      transaction,
      { store, purchaseId: previousPurchaseId },
      { userId, reportedAt },
    );
  }
  return updateEntitlement(transaction, userId);
}

/**
 * `purchases` share one `purchaseId`. `presenterId` is the user who sent the receipt, if any.
 * Returns the owner. A purchase without one is stored too, so that its refund is not missed.
 */
async function recordPurchases(context, purchases, { store, presenterId }) {
  const [firstPurchase] = purchases;
  const isLimited = firstPurchase.isTest && getStore(context, store).testPurchasePolicy === 'limit';
  const owner = await context.database.transaction(async (transaction) => {
    const userId = await lockOwner(transaction, firstPurchase, { store, presenterId });
    if (presenterId && userId && userId !== presenterId) throw createReceiptInUseError();
    for (const purchase of purchases) {
      const report = isLimited ? await limitTestPurchase(transaction, purchase, userId) : purchase;
      await savePurchase(transaction, store, report);
    }
    return userId && grantPurchase(transaction, firstPurchase, { store, userId });
  });
  if (owner) await firstPurchase.acknowledge?.();
  return owner;
}

export async function verifyPurchase(context, { store, token, userId }) {
  const purchases = await getStore(context, store).readReceipt({ token });
  if (purchases.length === 0) throw createInvalidReceiptError('token is not a Pro purchase.');
  return recordPurchases(context, purchases, { store, presenterId: userId });
}

/** A genuine notification about anything but a Pro purchase is accepted, so the store stops retrying. */
export async function processStoreNotification(context, store, notification) {
  const purchases = await getStore(context, store).readNotification(notification);
  if (purchases.length > 0) await recordPurchases(context, purchases, { store });
}
