import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';

export function LegalLinks() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const buttonProps = { variant: 'plain', isCompact: true, role: 'link', style: styles.link };

  return (
    <View style={styles.row}>
      <Button
        {...buttonProps}
        label={t('terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Button
        {...buttonProps}
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { paddingHorizontal: SPACING.sm },
});
