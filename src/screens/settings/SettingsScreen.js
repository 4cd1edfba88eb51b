import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LargeHeader } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { APP_LANGUAGE_NAMES } from '@/constants/app-languages';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';

import { AccountActions } from './components/AccountActions';
import { AccountCard } from './components/AccountCard';
import { NotificationsRow } from './components/NotificationsRow';
import { PhotoGroup } from './components/PhotoGroup';
import { SubscriptionGroup } from './components/SubscriptionGroup';

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation('settings');
  const { isSignedIn } = useSession();

  return (
    <Screen
      hasTabBar
      header={<LargeHeader title={t('common:tabs.settings')} />}
      contentStyle={styles.content}
    >
      <AccountCard />
      <SubscriptionGroup />
      {isSignedIn && <PhotoGroup />}
      <SettingsGroup title={t('preferences')}>
        <SettingsRow
          icon="language"
          label={t('language.title')}
          value={APP_LANGUAGE_NAMES[i18n.language]}
          onPress={() => navigation.navigate('Language')}
        />
        <NotificationsRow />
        <SettingsRow
          icon="play"
          label={t('replayTour')}
          onPress={() => navigation.navigate('Tour')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('about')}>
        <SettingsRow
          icon="shield-checkmark"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SettingsRow
          icon="document-text"
          label={t('terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <SettingsRow
          icon="heart"
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </SettingsGroup>
      {isSignedIn && <AccountActions />}
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.gutter } });
