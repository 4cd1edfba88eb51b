import { claimTestDay } from './test-day-repository.js';

const MAX_GRANT_MS = 24 * 60 * 60 * 1000;

/**
 * Returns `purchase` with the expiry that it may grant `userId`. App Review buys in the sandbox
 * against the production server, but so can every beta tester, free of charge and at any time.
 */
export async function limitTestPurchase(transaction, purchase, userId) {
  const isActive = purchase.expiresAt > new Date();
  if (!isActive) return purchase;
  const { subscriberId } = purchase;
  const isGranted = await claimTestDay(transaction, { userId, subscriberId });
  const expiresAt = new Date(Math.min(purchase.expiresAt, Date.now() + MAX_GRANT_MS));
  return { ...purchase, expiresAt: isGranted ? expiresAt : null };
}
