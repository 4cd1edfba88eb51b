import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { useToast } from '@/context/ToastContext';
import { useAccountQuery } from '@/queries/account';
import { useEntitlement } from '@/queries/entitlement';
import { MANAGE_SUBSCRIPTION_URL } from '@/services/billing';

import { RestoreRow } from './RestoreRow';

export function SubscriptionGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { showError } = useToast();
  const { isPro, freeCreditsLeft, isKnown } = useEntitlement();
  const { data: user } = useAccountQuery();

  if (!isKnown) return null;

  return (
    <SettingsGroup title={t('subscription.title')}>
      {isPro ? (
        <SettingsRow
          role="link"
          icon="sparkles"
          tone="accent"
          label={t('subscription.manage')}
          description={t('subscription.status', {
            plan: t(`paywall:plans.${user.proPlan}`),
            date: dayjs(user.proExpiresAt).format('ll'),
          })}
          trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
          onPress={() => Linking.openURL(MANAGE_SUBSCRIPTION_URL).catch(showError)}
        />
      ) : (
        <SettingsRow
          icon="sparkles"
          tone="accent"
          label={t('subscription.upgrade')}
          value={t('common:freeLeft', { count: freeCreditsLeft })}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {!isPro && <RestoreRow />}
    </SettingsGroup>
  );
}
