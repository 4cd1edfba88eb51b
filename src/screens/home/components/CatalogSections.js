import { useTranslation } from 'react-i18next';

import { Section } from '@/screens/catalog/components/Section';

import { StyleGrid } from './StyleGrid';
import { TemplateCarousel } from './TemplateCarousel';

export function CatalogSections({ templates, artStyles }) {
  const { t } = useTranslation('catalog');

  return (
    <>
      <Section title={t('home.templates')} hint={t('home.templatesHint')} entryIndex={1}>
        <TemplateCarousel templates={templates} />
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
