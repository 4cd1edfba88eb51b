import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { Section } from '@/screens/catalog/components/Section';

import { StyleGrid } from './StyleGrid';
import { TemplateCarousel } from './TemplateCarousel';

export function CatalogSections({ templates, artStyles }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();

  return (
    <>
      <Section style={styles.firstSection}>
        <TemplateCarousel templates={templates} />
      </Section>
      <Section entryIndex={1}>
        <Button
          label={t('home.create')}
          icon="add"
          onPress={() => navigation.navigate('CreatePhoto')}
        />
      </Section>
      <Section title={t('home.styles')} hint={t('home.stylesHint')} entryIndex={2}>
        <StyleGrid artStyles={artStyles.filter(({ kind }) => kind === 'global')} />
      </Section>
      <Section title={t('home.looks')} hint={t('home.looksHint')} entryIndex={3}>
        <StyleGrid artStyles={artStyles.filter(({ kind }) => kind === 'template')} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ firstSection: { marginTop: SPACING.sm } });
