import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '@/components/navigation/LegalLinks';
import { Text } from '@/components/ui/Text';

/** Shown on Sign in too, where Apple and Google create an account for a new user. */
export function TermsNotice() {
  const { t } = useTranslation('auth');

  return (
    <View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('signUp.consent')}
      </Text>
      <LegalLinks />
    </View>
  );
}
