import { parseUserId, PLANS_BY_PRODUCT_ID } from '../subscriptions/products.js';
import { createSignatureVerifier } from './app-store-signature.js';

const GRACE_PERIOD_STATUS = 4;

/** Verifies signed transactions and version 2 notifications, without contacting Apple. */
export function createAppStore({ testPurchasePolicy, ...options }) {
  const acceptsTestPurchases = testPurchasePolicy !== 'refuse';
  const verifier = createSignatureVerifier({ ...options, acceptsTestPurchases });

  async function readTransaction(signedTransaction) {
    const transaction = await verifier.verifyTransaction(signedTransaction);
    if (!transaction) return undefined;
    const plan = PLANS_BY_PRODUCT_ID.get(transaction.productId);
    if (!plan) return undefined;
    const userId = parseUserId(transaction.appAccountToken);
    const isEnded = transaction.revocationDate || transaction.isUpgraded;
    return {
      // originalTransactionId stays the same when an Apple account subscribes again for another user.
      purchaseId: `${transaction.originalTransactionId}:${userId ?? ''}`,
      subscriberId: transaction.originalTransactionId,
      userId,
      plan,
      isTest: transaction.environment === 'Sandbox',
      expiresAt: isEnded ? null : new Date(transaction.expiresDate),
      purchasedAt: new Date(transaction.purchaseDate),
      reportedAt: new Date(transaction.signedDate),
    };
  }

  /** A separate record, since a transaction that the app sends later says nothing about grace. */
  async function readGracePeriod({ status, signedRenewalInfo }, purchase) {
    const renewal =
      status === GRACE_PERIOD_STATUS && (await verifier.verifyRenewalInfo(signedRenewalInfo));
    const expiresAt = renewal ? new Date(renewal.gracePeriodExpiresDate) : null;
    return { ...purchase, isGracePeriod: true, expiresAt };
  }

  return {
    testPurchasePolicy,

    async readReceipt({ token }) {
      const purchase = await readTransaction(token);
      return purchase ? [purchase] : [];
    },

    async readNotification(signedPayload) {
      const { data, signedDate } = (await verifier.verifyNotification(signedPayload)) ?? {};
      if (!data?.signedTransactionInfo) return [];
      const purchase = await readTransaction(data.signedTransactionInfo);
      if (!purchase) return [];
      const gracePeriod = await readGracePeriod(data, purchase);
      return [purchase, { ...gracePeriod, reportedAt: new Date(signedDate) }];
    },
  };
}
