import { createAppStore } from '../../src/vendors/app-store.js';
import { useTestServer } from '../support/test-server.js';
import { createRoot, createSigner } from './app-store-signer.js';

const NOW = Date.now();

export const APP = { bundleId: 'test.panelkin', appAppleId: 123, environment: 'Production' };
export const root = await createRoot();
export const signPayload = await createSigner(root);

/** The time `dayCount` days from now, in milliseconds. */
export const getTime = (dayCount) => NOW + dayCount * 24 * 60 * 60 * 1000;
export const getIsoTime = (dayCount) => new Date(getTime(dayCount)).toISOString();

export const RENEWAL = {
  purchaseDate: getTime(-5),
  signedDate: getTime(-5),
  expiresDate: getTime(50),
};
export const REFUND = { signedDate: getTime(-2), revocationDate: getTime(-2) };

export const createStore = (options) =>
  createAppStore({
    ...APP,
    rootFingerprint: root.fingerprint,
    testPurchasePolicy: 'limit',
    ...options,
  });

/** A monthly subscription of `user` that began 10 days ago. */
export const createTransaction = (user, overrides) => ({
  ...APP,
  originalTransactionId: '2000000001',
  productId: 'panelkin_pro_monthly',
  appAccountToken: user.id,
  purchaseDate: getTime(-10),
  signedDate: getTime(-10),
  expiresDate: getTime(20),
  ...overrides,
});

export const postReceipt = (user, token) =>
  user.request.post('/subscription').send({ store: 'app-store', token });

export const postTransaction = async (user, overrides) =>
  postReceipt(user, await signPayload(createTransaction(user, overrides)));

/** Sends a notification whose transaction is `transaction`, as Apple does. */
export async function postNotification(server, transaction, data) {
  const signedTransactionInfo = await signPayload(transaction);
  const { signedDate, environment } = transaction;
  const notification = {
    signedDate,
    data: { ...APP, environment, signedTransactionInfo, ...data },
  };
  await server.request
    .post('/subscription/notifications/app-store')
    .send({ signedPayload: await signPayload(notification) })
    .expect(204);
}

export const useAppStoreServer = () =>
  useTestServer(() => ({ services: { stores: { 'app-store': createStore() } } }));
