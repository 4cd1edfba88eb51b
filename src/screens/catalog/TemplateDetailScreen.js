import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnalytics } from '@/context/ServicesContext';
import { useCatalog } from '@/queries/catalog';

import { DetailFallback } from './components/DetailFallback';
import { DetailLayout } from './components/DetailLayout';
import { SampleStrip } from './components/SampleStrip';
import { Section } from './components/Section';
import { StoryOutline } from './components/StoryOutline';
import { StyleRow } from './components/StyleRow';

export function TemplateDetailScreen({ route }) {
  const { templateId } = route.params;
  const { t } = useTranslation('catalog');
  const { trackEvent } = useAnalytics();
  const { templates, artStyles, fallbackQuery } = useCatalog();
  const template = templates?.find(({ id }) => id === templateId);
  const isFound = Boolean(template);

  useEffect(() => {
    if (isFound) trackEvent('template_viewed', { templateId });
  }, [trackEvent, isFound, templateId]);

  if (fallbackQuery) return <DetailFallback query={fallbackQuery} />;
  if (!template) return <DetailFallback />;

  const defaultStyle = artStyles.find(({ id }) => id === template.defaultStyleId);
  const look = artStyles.find(({ id }) => id === template.lookStyleId);

  return (
    <DetailLayout
      heroUrl={template.coverUrl}
      category={template.genre}
      title={template.title}
      description={template.tagline}
      draftChanges={{ templateId }}
    >
      <SampleStrip name={template.title} urls={template.sampleUrls} />
      <Section title={t('detail.outline')} hint={t('detail.outlineHint')} entryIndex={2}>
        <StoryOutline beats={template.outline} />
      </Section>
      <Section title={t('detail.drawnIn')} hint={t('detail.drawnInHint')} entryIndex={3}>
        {defaultStyle && <StyleRow artStyle={defaultStyle} eyebrow={t('detail.defaultStyle')} />}
        {look && <StyleRow artStyle={look} eyebrow={t('detail.ownLook')} />}
      </Section>
    </DetailLayout>
  );
}
