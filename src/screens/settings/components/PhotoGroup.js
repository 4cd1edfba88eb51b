import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { useDialogs } from '@/context/DialogContext';
import { useAccountQuery, useUpdateAccountMutation } from '@/queries/account';
import { useEnsureAiConsent } from '@/queries/consent';

/** The settings about a signed-in user's photos. */
export function PhotoGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { showConfirmation } = useDialogs();
  const { data: user } = useAccountQuery();
  const ensureAiConsent = useEnsureAiConsent();
  const { mutateAsync: updateAccount } = useUpdateAccountMutation();

  function confirmWithdrawal() {
    showConfirmation({
      title: t('consent.withdrawTitle'),
      message: t('consent.withdrawMessage'),
      confirmLabel: t('consent.withdraw'),
      isDestructive: true,
      onConfirm: () => updateAccount({ hasAiConsent: false }),
    });
  }

  return (
    <SettingsGroup title={t('photos')}>
      <SettingsRow
        icon="people"
        label={t('photo:characters.title')}
        onPress={() => navigation.navigate('Characters')}
      />
      {user && (
        <SettingsRow
          icon="color-wand"
          label={t('consent.label')}
          value={t(user.hasAiConsent ? 'consent.allowed' : 'consent.notAllowed')}
          onPress={user.hasAiConsent ? confirmWithdrawal : ensureAiConsent}
        />
      )}
    </SettingsGroup>
  );
}
