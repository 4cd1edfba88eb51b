import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { useToast } from '@/context/ToastContext';
import { useSession } from '@/hooks/useSession';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useRestoreMutation } from '@/queries/subscription';

export function RestoreRow() {
  const { t } = useTranslation('paywall');
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const { isSignedIn } = useSession();
  const mutation = useRestoreMutation();

  function showOutcome(outcome) {
    if (outcome === 'subscribed') showToast(t('welcome'));
    else showToast(t('outcomes.notFound'), 'primary');
  }

  const restorePurchases = useSingleFlight(() =>
    mutation.mutateAsync().then(showOutcome, showError),
  );

  return (
    <SettingsRow
      icon="refresh"
      label={t('restore')}
      isLoading={mutation.isPending}
      onPress={isSignedIn ? restorePurchases : () => navigation.navigate('SignIn')}
    />
  );
}
