import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { useSession } from '@/hooks/useSession';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import {
  usePendingPurchase,
  usePurchaseMutation,
  useRestoreMutation,
  useStoreStatusQuery,
} from '@/queries/subscription';

const APPROVAL_POLL_INTERVAL_MS = 5000;

// These screens start the render that the paywall has interrupted.
const RENDER_ROUTE_NAMES = ['CreateOptions', 'ScriptPreview'];

/** Runs purchases and restores. `outcome` and `error` describe the latest attempt. */
export function useCheckout() {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { isSignedIn } = useSession();
  const { isAwaitingApproval, discardPendingPurchase } = usePendingPurchase();
  const { data: storeStatus } = useStoreStatusQuery({
    refetchInterval: isAwaitingApproval && APPROVAL_POLL_INTERVAL_MS,
  });
  const purchaseMutation = usePurchaseMutation();
  const restoreMutation = useRestoreMutation();
  const latestMutation =
    restoreMutation.submittedAt > purchaseMutation.submittedAt ? restoreMutation : purchaseMutation;

  function returnToOpener() {
    const [opener, paywall] = navigation.getState().routes.slice(-2);
    if (RENDER_ROUTE_NAMES.includes(opener.name) && !paywall.params?.isReturnOnly) {
      navigation.popTo(opener.name, { shouldRender: true }, { merge: true });
    } else {
      navigation.goBack();
    }
  }

  const runMutation = useSingleFlight(async (mutation, variables) => {
    if (!isSignedIn) {
      navigation.navigate('SignIn');
      return;
    }
    // The footer shows the mutation's error.
    const outcome = await mutation.mutateAsync(variables).catch(() => null);
    if (outcome !== 'subscribed') return;
    showToast(t('welcome'));
    if (navigation.isFocused()) returnToOpener();
  });

  function getOutcome() {
    if ([storeStatus, purchaseMutation.data].includes('unconfirmed')) return 'unconfirmed';
    return isAwaitingApproval ? 'pending' : latestMutation.data;
  }

  function resetPurchase() {
    discardPendingPurchase();
    purchaseMutation.reset();
  }

  return {
    purchasePlan: (planId) => runMutation(purchaseMutation, planId),
    restorePurchases: () => runMutation(restoreMutation),
    resetPurchase,
    returnToOpener,
    outcome: getOutcome(),
    error: latestMutation.error,
    isPurchasing: purchaseMutation.isPending,
    isRestoring: restoreMutation.isPending,
  };
}
