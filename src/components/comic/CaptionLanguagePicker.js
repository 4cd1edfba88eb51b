import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/feedback/EmptyState';
import { OfflineBannerLayout } from '@/components/feedback/OfflineBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Input } from '@/components/ui/Input';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { RADII, SPACING } from '@/constants/theme';
import { useCaptionLanguagesQuery } from '@/queries/catalog';
import { searchLanguages } from '@/utils/caption-languages';

function LanguageList({ searchText, selectedCode, onSelect }) {
  const { t } = useTranslation('create');
  const query = useCaptionLanguagesQuery();
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<Skeleton height={360} radius={RADII.lg} />} />;
  }

  const matches = searchLanguages(query.data, searchText);
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('language.emptyTitle')}
        message={t('language.emptyMessage')}
      />
    );
  }

  const isSelected = ({ code }) => code === selectedCode;
  const languages = [
    ...matches.filter(isSelected),
    ...matches.filter((match) => !isSelected(match)),
  ];
  return (
    <SettingsGroup>
      {languages.map((language) => (
        <SettingsRow
          key={language.code}
          role="radio"
          aria-label={language.name}
          aria-checked={isSelected(language)}
          label={language.name}
          value={language.nativeName === language.name ? undefined : language.nativeName}
          trailing={<RadioIndicator isSelected={isSelected(language)} />}
          onPress={() => onSelect(language.code)}
        />
      ))}
    </SettingsGroup>
  );
}

function PickerContent({ selectedCode, onSelect, onClose }) {
  const { t } = useTranslation('create');
  const [searchText, setSearchText] = useState('');

  const header = (
    <>
      <Header
        title={t('language.title')}
        backIcon="close"
        backLabel={t('common:close')}
        onBack={onClose}
      />
      <Input
        label={t('language.search')}
        isLabelHidden
        icon="search"
        placeholder={t('language.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.search}
      />
    </>
  );

  return (
    <Screen header={header}>
      <LanguageList searchText={searchText} selectedCode={selectedCode} onSelect={onSelect} />
    </Screen>
  );
}

/** A choice calls `onClose`, then `onSelect` with the language's code. */
export function CaptionLanguagePicker({ isVisible, selectedCode, onSelect, onClose }) {
  const navigation = useNavigation();

  // A modal would cover the screen that has taken the focus.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  function selectLanguage(code) {
    onClose();
    onSelect(code);
  }

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      {/* The modal covers the app's offline banner, so the insets below that banner do not apply. */}
      <SafeAreaProvider onAccessibilityEscape={onClose}>
        <OfflineBannerLayout>
          <PickerContent selectedCode={selectedCode} onSelect={selectLanguage} onClose={onClose} />
        </OfflineBannerLayout>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm },
});
