import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { AppError, getErrorCode } from '@/services/api/errors';

import { ACCOUNT_QUERY_KEY } from './account';

const ENTITLEMENT_STALE_TIME_MS = 5 * 60_000;

/** The store's errors have no code that the app can translate. */
function callStore(promise, code) {
  return promise.catch((error) => {
    throw error instanceof AppError ? error : new AppError(code, error.message);
  });
}

/** The server decides on Pro. Resolves to whether the account has it afterwards. */
async function verifyEntitlement({ apiClient, queryClient }, entitlement, signal) {
  if (!entitlement) return false;
  const { data: user } = await apiClient.post('/subscription', entitlement.receipt, { signal });
  // An account request that started earlier would overwrite the result.
  await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, user);
  return user.isPro;
}

/** The user has paid by now, so a failure is reported as 'unconfirmed' and never as failed. */
async function confirmPurchase(services) {
  try {
    const isPro = await verifyEntitlement(services, await services.billing.getEntitlement());
    return isPro ? 'subscribed' : 'unconfirmed';
  } catch (error) {
    if (getErrorCode(error) === 'receipt_in_use') throw error;
    return 'unconfirmed';
  }
}

export function usePlansQuery() {
  const { billing } = useServices();

  return useQuery({
    queryKey: ['plans'],
    queryFn: () => callStore(billing.getPlans(), 'store_unavailable'),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Runs at launch, at sign-in and on return to the app. A failure leaves the cached account. */
export function useEntitlementRefresh(isSignedIn) {
  const services = useServices();

  useQuery({
    queryKey: ['entitlement'],
    queryFn: async ({ signal }) =>
      verifyEntitlement(services, await services.billing.getEntitlement(), signal),
    enabled: isSignedIn,
    staleTime: ENTITLEMENT_STALE_TIME_MS,
    meta: { isPersisted: false },
  });
}

/** Resolves to 'subscribed', 'unconfirmed', 'pending' or 'canceled'. */
export function usePurchaseMutation() {
  const services = useServices();

  return useMutation({
    async mutationFn({ planId, accountId }) {
      const status = await callStore(
        services.billing.purchase(planId, accountId),
        'purchase_failed',
      );
      if (status !== 'purchased') return status;
      services.analytics.trackEvent('purchase_completed', { plan: planId });
      return confirmPurchase(services);
    },
  });
}

/** Resolves to 'subscribed' or 'notFound'. */
export function useRestoreMutation() {
  const services = useServices();

  return useMutation({
    async mutationFn() {
      const entitlement = await callStore(services.billing.restore(), 'store_unavailable');
      return (await verifyEntitlement(services, entitlement)) ? 'subscribed' : 'notFound';
    },
  });
}
