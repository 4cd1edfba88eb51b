import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '@/components/navigation/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

export function PaywallLinks({ checkout }) {
  const { t } = useTranslation('paywall');
  const isOnline = useIsOnline();

  return (
    <View>
      <Button
        variant="plain"
        isCompact
        label={t('restore')}
        isLoading={checkout.isRestoring}
        isDisabled={!isOnline || checkout.isPurchasing}
        onPress={checkout.restorePurchases}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('billingTerms')}
      </Text>
      <LegalLinks />
    </View>
  );
}
