import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { useDialogs } from '@/context/DialogContext';
import { useDeleteAccountMutation, useSignOutMutation } from '@/queries/auth';
import { useEntitlement } from '@/queries/entitlement';

export function AccountActions() {
  const { t } = useTranslation('settings');
  const { showConfirmation } = useDialogs();
  const { isPro } = useEntitlement();
  const signOutMutation = useSignOutMutation();
  const deleteMutation = useDeleteAccountMutation();

  function confirmSignOut() {
    showConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
      onConfirm: signOutMutation.mutateAsync,
    });
  }

  function confirmDeletion() {
    const paragraphs = [
      t('deleteAccount.message'),
      isPro && t('deleteAccount.subscriptionWarning'),
    ];
    showConfirmation({
      title: t('deleteAccount.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
      onConfirm: deleteMutation.mutateAsync,
    });
  }

  return (
    <SettingsGroup title={t('account.title')}>
      <SettingsRow icon="log-out-outline" label={t('signOut.label')} onPress={confirmSignOut} />
      <SettingsRow
        icon="trash"
        tone="danger"
        label={t('deleteAccount.label')}
        onPress={confirmDeletion}
      />
    </SettingsGroup>
  );
}
