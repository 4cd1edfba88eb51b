import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { APP_LANGUAGE_NAMES } from '@/constants/app-languages';
import { SPACING } from '@/constants/theme';
import { useToast } from '@/context/ToastContext';
import { getDeviceLanguage } from '@/services/i18n';
import { preferences$, updatePreferences } from '@/state/preferences';

function LanguageRow({ language, ...props }) {
  const { showError } = useToast();
  const isSelected = useSelector(preferences$.language) === language;

  return (
    <SettingsRow
      role="radio"
      aria-checked={isSelected}
      trailing={<RadioIndicator isSelected={isSelected} />}
      onPress={() => updatePreferences({ language }).catch(showError)}
      {...props}
    />
  );
}

export function LanguageScreen() {
  const { t } = useTranslation('settings');

  return (
    <Screen header={<Header title={t('language.title')} />} contentStyle={styles.content}>
      <SettingsGroup>
        <LanguageRow
          language={null}
          label={t('language.device')}
          description={APP_LANGUAGE_NAMES[getDeviceLanguage()]}
        />
      </SettingsGroup>
      <SettingsGroup>
        {Object.entries(APP_LANGUAGE_NAMES).map(([language, name]) => (
          <LanguageRow key={language} language={language} label={name} />
        ))}
      </SettingsGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('language.captionHint')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
