import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '@/components/navigation/LegalLinks';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

/**
 * Shown on Sign in too, where Apple and Google create an account for a new user. It precedes their
 * buttons, so that a low window cannot show a button without it.
 */
export function TermsNotice() {
  const { t } = useTranslation('auth');

  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textSecondary" align="center">
        {t('signUp.consent')}
      </Text>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: -SPACING.md } });
