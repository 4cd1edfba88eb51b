import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/context/DialogContext';
import { useServices } from '@/context/ServicesContext';

import { ACCOUNT_QUERY_KEY, useAccountQuery, useUpdateAccountMutation } from './account';

const DISCLOSURE_ICONS = {
  sharedData: 'image-outline',
  retention: 'shield-checkmark-outline',
  withdrawal: 'settings-outline',
};

/** Whether the account has agreed that its photos go to the AI models. */
export const useHasAiConsent = () => useAccountQuery().data?.hasAiConsent === true;

/**
 * Returns a function that asks a signed-in user for the consent unless the account has given it,
 * and resolves to whether it is given.
 */
export function useEnsureAiConsent() {
  const { t } = useTranslation('settings', { keyPrefix: 'consent' });
  const { queryClient } = useServices();
  const { showConfirmation } = useDialogs();
  const { mutateAsync: updateAccount } = useUpdateAccountMutation();

  return async function ensureAiConsent() {
    if (queryClient.getQueryData(ACCOUNT_QUERY_KEY)?.hasAiConsent) return true;
    return showConfirmation({
      title: t('title'),
      details: Object.entries(DISCLOSURE_ICONS).map(([key, icon]) => ({ icon, text: t(key) })),
      confirmLabel: t('allow'),
      cancelLabel: t('decline'),
      onConfirm: () => updateAccount({ hasAiConsent: true }),
    });
  };
}
