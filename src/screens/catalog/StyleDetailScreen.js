import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnalytics } from '@/context/ServicesContext';
import { useCatalog } from '@/queries/catalog';

import { CatalogRow } from './components/CatalogRow';
import { DetailFallback } from './components/DetailFallback';
import { DetailLayout } from './components/DetailLayout';
import { SampleStrip } from './components/SampleStrip';
import { Section } from './components/Section';

export function StyleDetailScreen({ navigation, route }) {
  const { styleId } = route.params;
  const { t } = useTranslation('catalog');
  const { trackEvent } = useAnalytics();
  const { templates, artStyles, fallbackQuery } = useCatalog();
  const artStyle = artStyles?.find(({ id }) => id === styleId);
  const isFound = Boolean(artStyle);

  useEffect(() => {
    if (isFound) trackEvent('style_viewed', { styleId });
  }, [trackEvent, isFound, styleId]);

  if (fallbackQuery) return <DetailFallback query={fallbackQuery} />;
  if (!artStyle) return <DetailFallback />;

  // A look is valid only with its own template, so it starts that template too.
  const ownerTemplate = templates.find(({ lookStyleId }) => lookStyleId === styleId);
  const relatedTemplates = ownerTemplate
    ? [ownerTemplate]
    : templates.filter(({ defaultStyleId }) => defaultStyleId === styleId);
  const [heroUrl, ...otherSampleUrls] = artStyle.sampleUrls;

  return (
    <DetailLayout
      heroUrl={heroUrl}
      category={t(`detail.styleKind.${artStyle.kind}`)}
      title={artStyle.name}
      description={artStyle.description}
      draftChanges={ownerTemplate ? { templateId: ownerTemplate.id, styleId } : { styleId }}
    >
      <SampleStrip name={artStyle.name} urls={[...otherSampleUrls, heroUrl]} />
      {relatedTemplates.length > 0 && (
        <Section title={t(`detail.relatedTemplates.${artStyle.kind}`)} entryIndex={2}>
          {relatedTemplates.map((template) => (
            <CatalogRow
              key={template.id}
              thumbUrl={template.thumbUrl}
              eyebrow={template.genre}
              title={template.title}
              description={template.tagline}
              onPress={() => navigation.navigate('TemplateDetail', { templateId: template.id })}
            />
          ))}
        </Section>
      )}
    </DetailLayout>
  );
}
