import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import { useSession } from '@/hooks/useSession';
import { useAccountQuery } from '@/queries/account';
import { usePurchaseMutation, useRestoreMutation } from '@/queries/subscription';

/** Runs purchases and restores. `outcome` and `error` describe the latest attempt. */
export function useCheckout() {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const { isSignedIn } = useSession();
  const accountQuery = useAccountQuery();
  const purchaseMutation = usePurchaseMutation();
  const restoreMutation = useRestoreMutation();
  const latestMutation =
    restoreMutation.submittedAt > purchaseMutation.submittedAt ? restoreMutation : purchaseMutation;

  function returnToOpener() {
    if (navigation.getState().routes.at(-2)?.name === 'CreateOptions') {
      navigation.popTo('CreateOptions', { shouldRender: true }, { merge: true });
    } else {
      navigation.goBack();
    }
  }

  function handleOutcome(outcome) {
    if (outcome !== 'subscribed') return;
    showToast(t('welcome'));
    returnToOpener();
  }

  async function purchase(planId) {
    if (!isSignedIn) return navigation.navigate('SignIn');
    // The store binds the purchase to the account's id, so the account must be loaded first.
    const { data: user, error } = accountQuery.data ? accountQuery : await accountQuery.refetch();
    if (!user) return showError(error);
    return purchaseMutation.mutate({ planId, accountId: user.id }, { onSuccess: handleOutcome });
  }

  function restore() {
    if (!isSignedIn) return navigation.navigate('SignIn');
    return restoreMutation.mutate(undefined, { onSuccess: handleOutcome });
  }

  return {
    purchase,
    restore,
    returnToOpener,
    outcome: latestMutation.data,
    error: latestMutation.error,
    isPurchasing: purchaseMutation.isPending,
    isRestoring: restoreMutation.isPending,
    isAwaitingConfirmation: purchaseMutation.data === 'unconfirmed',
  };
}
