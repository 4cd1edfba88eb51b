import { parseUserId, PLANS_BY_PRODUCT_ID } from '../subscriptions/products.js';
import { verifySignedData } from './app-store-signature.js';

const GRACE_PERIOD_STATUS = 4;

/** Verifies signed transactions and version 2 notifications, without contacting Apple. */
export function createAppStore({ bundleId, appAppleId, rootFingerprint, acceptsTestPurchases }) {
  const environments = acceptsTestPurchases ? ['Production', 'Sandbox'] : ['Production'];
  const verifyPayload = (signedData) => verifySignedData(signedData, rootFingerprint);

  const isForThisApp = (payload) =>
    payload.bundleId === bundleId && environments.includes(payload.environment);

  // Sandbox notifications have no appAppleId.
  const isNotificationForThisApp = (data) =>
    isForThisApp(data) && (data.environment === 'Sandbox' || data.appAppleId === appAppleId);

  async function readTransaction(signedTransaction) {
    const transaction = await verifyPayload(signedTransaction);
    const plan = PLANS_BY_PRODUCT_ID.get(transaction.productId);
    const userId = parseUserId(transaction.appAccountToken);
    if (!isForThisApp(transaction) || !plan || !userId) return undefined;
    const isEnded = transaction.revocationDate || transaction.isUpgraded;
    return {
      // originalTransactionId stays the same when an Apple account subscribes again for another user.
      purchaseId: `${transaction.originalTransactionId}:${userId}`,
      userId,
      plan,
      expiresAt: isEnded ? null : new Date(transaction.expiresDate),
      purchasedAt: new Date(transaction.purchaseDate),
      reportedAt: new Date(transaction.signedDate),
    };
  }

  /** A separate record, since a transaction that the app sends later says nothing about grace. */
  async function readGracePeriod({ status, signedRenewalInfo }, purchase) {
    const renewal = status === GRACE_PERIOD_STATUS && (await verifyPayload(signedRenewalInfo));
    const expiresAt = renewal ? new Date(renewal.gracePeriodExpiresDate) : null;
    return { ...purchase, purchaseId: `${purchase.purchaseId}:grace`, expiresAt };
  }

  return {
    async readReceipt({ token }) {
      const purchase = await readTransaction(token);
      return purchase ? [purchase] : [];
    },

    async readNotification(signedPayload) {
      const { data, signedDate } = await verifyPayload(signedPayload);
      if (!data?.signedTransactionInfo || !isNotificationForThisApp(data)) return [];
      const purchase = await readTransaction(data.signedTransactionInfo);
      if (!purchase) return [];
      const gracePeriod = await readGracePeriod(data, purchase);
      return [purchase, { ...gracePeriod, reportedAt: new Date(signedDate) }];
    },
  };
}
