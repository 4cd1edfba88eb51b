import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { AppError } from './api/errors';

/**
 * @typedef {'weekly' | 'monthly' | 'annual'} PlanId
 * @typedef {{ id: PlanId, price: number, displayPrice: string }} Plan
 * @typedef {{ expiresAt: string | null, receipt: { store: string, token: string } }} Entitlement
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans Empty when the device cannot make purchases.
 * @property {(planId: PlanId, accountId: string) => Promise<'purchased' | 'pending' | 'canceled'>} purchase
 * @property {() => Promise<Entitlement | null>} restore May ask the user to sign in to the store.
 * @property {() => Promise<Entitlement | null>} getEntitlement Never shows a prompt.
 *
 * @typedef {object} StoreBilling The native module over StoreKit 2 and Google Play Billing.
 * @property {(productIds: string[]) => Promise<{ productId: string, price: number, displayPrice: string }[]>} getProducts
 * @property {(productId: string, accountId: string) => Promise<'purchased' | 'pending' | 'canceled'>} purchase
 *   Passes accountId as appAccountToken or obfuscatedAccountId.
 * @property {() => Promise<void>} syncPurchases
 * @property {() => Promise<{ token: string, expiresAt: string | null } | null>} getActivePurchase
 *   The token is the signed transaction on iOS and the purchase token on Android.
 */

const PRODUCT_ID_PREFIX = 'panelkin_pro_';
const STORE_NAME = Platform.select({ ios: 'app-store', android: 'google-play' });

export const PLAN_IDS = ['annual', 'monthly', 'weekly'];

export const MANAGE_SUBSCRIPTION_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

const getProductId = (planId) => PRODUCT_ID_PREFIX + planId;

async function rejectAsUnavailable() {
  throw new AppError('billing_unavailable', 'The native module StoreBilling is not in this build.');
}

const UNAVAILABLE_BILLING = {
  getPlans: async () => [],
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: async () => null,
};

/**
 * @param {StoreBilling | null} store
 * @returns {Billing}
 */
export function createBilling(store = requireOptionalNativeModule('StoreBilling')) {
  if (!store) return UNAVAILABLE_BILLING;

  async function getPlans() {
    const products = await store.getProducts(PLAN_IDS.map(getProductId));
    return products.map(({ productId, price, displayPrice }) => ({
      id: productId.slice(PRODUCT_ID_PREFIX.length),
      price,
      displayPrice,
    }));
  }

  function purchase(planId, accountId) {
    return store.purchase(getProductId(planId), accountId);
  }

  async function getEntitlement() {
    const activePurchase = await store.getActivePurchase();
    if (!activePurchase) return null;
    const { token, expiresAt } = activePurchase;
    return { expiresAt, receipt: { store: STORE_NAME, token } };
  }

  async function restore() {
    await store.syncPurchases();
    return getEntitlement();
  }

  return { getPlans, purchase, restore, getEntitlement };
}
