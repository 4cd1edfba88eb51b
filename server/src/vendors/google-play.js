import { attempt, maxBy } from 'es-toolkit';
import { parseUserId, PLANS_BY_PRODUCT_ID } from '../subscriptions/products.js';
import { createStoreUnavailableError } from '../subscriptions/purchase-errors.js';
import { createGoogleApiClient } from './google-api-client.js';
import { createIdTokenError, createIdTokenVerifier } from './id-token-verifier.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// The token becomes a URL path segment.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// CANCELED only stops renewal: the paid period runs to its end.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

function getNotifiedToken(encodedData) {
  const [, notification] = attempt(() => JSON.parse(Buffer.from(encodedData, 'base64')));
  const details =
    notification?.subscriptionNotification ?? notification?.voidedPurchaseNotification;
  return details?.purchaseToken ?? '';
}

function findProItem({ lineItems = [] }) {
  const proItems = lineItems.filter(({ productId }) => PLANS_BY_PRODUCT_ID.has(productId));
  return maxBy(proItems, ({ expiryTime }) => Date.parse(expiryTime) || 0);
}

function createPurchasesClient({ packageName, ...clientOptions }) {
  const callGoogleApi = createGoogleApiClient({ ...clientOptions, scope: SCOPE });

  async function callPurchasesApi(path, { body, toleratedStatuses = [] }) {
    const fullPath = `/androidpublisher/v3/applications/${packageName}/purchases/${path}`;
    const response = await callGoogleApi(fullPath, body).catch((error) => {
      throw createStoreUnavailableError(
        `The Google Play request failed with ${error.code ?? error.name}.`,
      );
    });
    if (response.ok) return response.data;
    if (toleratedStatuses.includes(response.status)) return undefined;
    throw createStoreUnavailableError(`Google Play answered with status ${response.status}.`);
  }

  return {
    findSubscription: (token) =>
      callPurchasesApi(`subscriptionsv2/tokens/${token}`, {
        toleratedStatuses: UNKNOWN_TOKEN_STATUSES,
      }),
    acknowledgePurchase: (productId, token) =>
      callPurchasesApi(`subscriptions/${productId}/tokens/${token}:acknowledge`, { body: {} }),
  };
}

/** `pushIdentity` says how to verify the ID token that Pub/Sub sends with a notification. */
export function createGooglePlay({ testPurchasePolicy, pushIdentity, ...clientOptions }) {
  const client = createPurchasesClient(clientOptions);
  const verifyPushClaims = createIdTokenVerifier(pushIdentity);

  function convertSubscription(subscription, { token, reportedAt }) {
    const item = findProItem(subscription);
    const isTest = Boolean(subscription.testPurchase);
    if (!item || (isTest && testPurchasePolicy === 'refuse')) return [];
    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
    const needsAcknowledgement =
      isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    const { externalAccountIdentifiers, linkedPurchaseToken, outOfAppPurchaseContext } =
      subscription;
    const purchase = {
      purchaseId: token,
      userId: parseUserId(externalAccountIdentifiers?.obfuscatedExternalAccountId),
      // A resubscription in the Play Store names no account, only the purchase that had expired.
      previousPurchaseId: linkedPurchaseToken ?? outOfAppPurchaseContext?.expiredPurchaseToken,
      isTest,
      plan: PLANS_BY_PRODUCT_ID.get(item.productId),
      expiresAt: isEntitled ? new Date(item.expiryTime) : null,
      // Each read gives the current state, so its time alone orders the reports.
      purchasedAt: reportedAt,
      reportedAt,
      acknowledge: needsAcknowledgement
        ? () => client.acknowledgePurchase(item.productId, token)
        : undefined,
    };
    return [purchase];
  }

  async function readReceipt({ token }) {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) return [];
    const reportedAt = new Date();
    const subscription = await client.findSubscription(token);
    return subscription ? convertSubscription(subscription, { token, reportedAt }) : [];
  }

  return {
    testPurchasePolicy,
    readReceipt,

    /** Takes nothing from the notification but the purchase token, and reads the purchase again. */
    async readNotification({ data, idToken = '' }) {
      const { email } = await verifyPushClaims(idToken);
      if (email !== clientOptions.serviceAccount.email) {
        throw createIdTokenError('The ID token is not that of the configured service account.');
      }
      return readReceipt({ token: getNotifiedToken(data) });
    },
  };
}
