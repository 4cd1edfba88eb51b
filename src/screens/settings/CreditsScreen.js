import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Icon } from '@/components/ui/Icon';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useToast } from '@/context/ToastContext';

import { CREDITS } from './credits';

export function CreditsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'credits' });
  const { showError } = useToast();

  return (
    <Screen header={<Header title={t('title')} />} contentStyle={styles.content}>
      <Text color="textSecondary">{t('summary')}</Text>
      {Object.entries(CREDITS).map(([groupKey, works]) => (
        <SettingsGroup key={groupKey} title={t(groupKey)}>
          {works.map(({ name, notice, url }) => (
            <SettingsRow
              key={name}
              role="link"
              label={name}
              description={notice}
              trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
              onPress={() => Linking.openURL(url).catch(showError)}
            />
          ))}
        </SettingsGroup>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gutter } });
