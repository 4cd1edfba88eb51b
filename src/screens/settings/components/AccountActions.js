import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { useDialogs } from '@/context/DialogContext';
import { useToast } from '@/context/ToastContext';
import { useSession } from '@/hooks/useSession';
import { useDeleteAccountMutation, useSignOutMutation } from '@/queries/auth';
import { useEntitlement } from '@/queries/entitlement';

export function AccountActions() {
  const { t } = useTranslation('settings');
  const { showConfirmation } = useDialogs();
  const { showToast, showError } = useToast();
  const { isSignedIn } = useSession();
  const { isPro } = useEntitlement();
  const signOutMutation = useSignOutMutation();
  const deleteMutation = useDeleteAccountMutation();

  if (!isSignedIn) return null;

  async function confirmSignOut() {
    const isConfirmed = await showConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) signOutMutation.mutate(undefined, { onError: showError });
  }

  async function confirmDeletion() {
    const paragraphs = [
      t('deleteAccount.message'),
      isPro && t('deleteAccount.subscriptionWarning'),
    ];
    const isConfirmed = await showConfirmation({
      title: t('deleteAccount.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(undefined, {
      onSuccess: () => showToast(t('deleteAccount.done')),
      onError: showError,
    });
  }

  return (
    <SettingsGroup title={t('account.title')}>
      <SettingsRow icon="log-out-outline" label={t('signOut.label')} onPress={confirmSignOut} />
      <SettingsRow
        icon="trash"
        tone="danger"
        label={t('deleteAccount.label')}
        isLoading={deleteMutation.isPending}
        onPress={confirmDeletion}
      />
    </SettingsGroup>
  );
}
