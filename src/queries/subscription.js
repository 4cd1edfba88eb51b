import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/hooks/useSession';
import { AppError, getErrorCode } from '@/services/api/errors';

import { ACCOUNT_QUERY_KEY, storeAccount, useAccountQuery } from './account';
import { useEntitlement } from './entitlement';

const STORE_STATUS_QUERY_KEY = ['store-status'];
const PENDING_PURCHASE_QUERY_KEY = ['pending-purchase'];

const PRO_STALE_TIME_MS = 5 * 60_000;
const STORE_TIMEOUT_MS = 15_000;

// The stores do not report a declined approval. An Ask to Buy request expires after a day.
const PENDING_PURCHASE_LIFETIME_MS = 24 * 60 * 60_000;

/** The store's errors have no code that the app can translate. */
function callStore(promise, code) {
  return promise.catch((error) => {
    throw error instanceof AppError ? error : new AppError(code, error.message);
  });
}

/** Rejects after STORE_TIMEOUT_MS. Only for store calls that show no prompt. */
function addTimeout(promise) {
  return new Promise((resolve, reject) => {
    const message = `The store did not respond within ${STORE_TIMEOUT_MS} ms.`;
    const timer = setTimeout(() => reject(new Error(message)), STORE_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The server decides on Pro. Resolves to whether the account has it afterwards. */
async function verifyEntitlement({ apiClient, queryClient, session }, entitlement) {
  const token = session.token$.peek();
  const { data: user } = await apiClient.post('/subscription', entitlement.receipt);
  if (token === session.token$.peek()) await storeAccount(queryClient, user);
  return user.isPro;
}

/**
 * Sends the store's active purchase to the server. Resolves to 'subscribed', to 'notFound', or to
 * 'unconfirmed' when the user has paid and the account does not have Pro yet.
 */
async function syncPurchase(services) {
  const entitlement = await addTimeout(services.billing.getEntitlement());
  if (!entitlement) return 'notFound';
  services.queryClient.setQueryData(PENDING_PURCHASE_QUERY_KEY, null);
  try {
    return (await verifyEntitlement(services, entitlement)) ? 'subscribed' : 'unconfirmed';
  } catch (error) {
    if (getErrorCode(error) === 'receipt_in_use') throw error;
    return 'unconfirmed';
  }
}

/** The user has paid by now, so a failure is reported as 'unconfirmed' and never as failed. */
async function confirmPurchase(services) {
  const status = await syncPurchase(services).catch((error) => {
    if (getErrorCode(error) === 'receipt_in_use') throw error;
  });
  return status === 'subscribed' ? status : 'unconfirmed';
}

export function usePlansQuery() {
  const { billing } = useServices();

  return useQuery({
    queryKey: ['plans'],
    queryFn: () => callStore(addTimeout(billing.getPlans()), 'store_unavailable'),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** The result of syncPurchase. Without Pro, it is read again at each return to the app. */
export function useStoreStatusQuery({ refetchInterval } = {}) {
  const services = useServices();
  const { isSignedIn } = useSession();
  const { isPro } = useEntitlement();

  return useQuery({
    queryKey: STORE_STATUS_QUERY_KEY,
    queryFn: () => syncPurchase(services),
    enabled: isSignedIn,
    staleTime: isPro ? PRO_STALE_TIME_MS : 0,
    refetchInterval,
    meta: { isPersisted: false },
  });
}

/** Reads the store at launch, at sign-in, on return to the app, and when Pro is due for renewal. */
export function useEntitlementRefresh() {
  const { queryClient } = useServices();
  const { data: user } = useAccountQuery();
  const { isPro } = useEntitlement();
  const hasJustExpired = Boolean(user?.isPro) && !isPro;
  useStoreStatusQuery();

  useEffect(() => {
    if (!hasJustExpired) return;
    queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    queryClient.invalidateQueries({ queryKey: STORE_STATUS_QUERY_KEY });
  }, [hasJustExpired, queryClient]);
}

const isRecent = (startTime) =>
  startTime !== null && Date.now() - startTime < PENDING_PURCHASE_LIFETIME_MS;

/** A purchase that waits for approval. It is stored with the account's data on the device. */
export function usePendingPurchase() {
  const { queryClient } = useServices();
  const { data: isAwaitingApproval = false } = useQuery({
    queryKey: PENDING_PURCHASE_QUERY_KEY,
    queryFn: skipToken,
    select: isRecent,
  });
  const discardPendingPurchase = () => queryClient.setQueryData(PENDING_PURCHASE_QUERY_KEY, null);

  return { isAwaitingApproval, discardPendingPurchase };
}

/** Resolves to 'subscribed', 'unconfirmed', 'pending' or 'canceled'. */
export function usePurchaseMutation() {
  const services = useServices();
  const { apiClient, billing, analytics, queryClient } = services;

  async function purchasePlan(planId) {
    // The store would sell a second plan beside one that the server does not know of yet.
    const storeStatus = await callStore(syncPurchase(services), 'purchase_failed');
    if (storeStatus !== 'notFound') return storeStatus;

    // The account may have bought Pro on another device, in the other store too.
    const { data: user } = await apiClient.get('/account');
    await storeAccount(queryClient, user);
    if (user.isPro) return 'subscribed';

    const status = await callStore(billing.purchase(planId, user.id), 'purchase_failed');
    if (status === 'pending') queryClient.setQueryData(PENDING_PURCHASE_QUERY_KEY, Date.now());
    if (status !== 'purchased') return status;
    analytics.trackEvent('purchase_completed', { plan: planId });
    return confirmPurchase(services);
  }

  return useMutation({ mutationFn: purchasePlan });
}

/** Resolves to 'subscribed' or 'notFound'. */
export function useRestoreMutation() {
  const services = useServices();

  return useMutation({
    async mutationFn() {
      const entitlement = await callStore(services.billing.restore(), 'store_unavailable');
      const isPro = entitlement && (await verifyEntitlement(services, entitlement));
      return isPro ? 'subscribed' : 'notFound';
    },
  });
}
