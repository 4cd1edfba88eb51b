import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';
import { useTemplatesQuery } from '@/queries/catalog';
import { CatalogRow } from '@/screens/catalog/components/CatalogRow';

import { DetailField } from './DetailField';
import { LeadPicker } from './LeadPicker';
import { TemplateGrid } from './TemplateGrid';

/** The grid of templates, or the chosen template with its fields. */
export function TemplateField({ control, subjects, onSelect }) {
  const { t } = useTranslation('create');
  const query = useTemplatesQuery();
  const [isChanging, setIsChanging] = useState(false);
  const { field } = useController({
    control,
    name: 'templateId',
    rules: {
      validate: (id, { mode }) => mode !== 'template' || Boolean(id) || t('story.templateRequired'),
    },
  });
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<Skeleton height={220} radius={RADII.lg} />} />;
  }

  function selectTemplate(id) {
    field.onChange(id);
    setIsChanging(false);
    onSelect();
  }

  const template = query.data.find(({ id }) => id === field.value);
  const hasGrid = !template || isChanging;

  return (
    <>
      {hasGrid ? (
        <TemplateGrid templates={query.data} selectedId={field.value} onSelect={selectTemplate} />
      ) : (
        <CatalogRow
          thumbUrl={template.thumbUrl}
          title={template.title}
          description={template.tagline}
          onPress={() => setIsChanging(true)}
        >
          <Text variant="badge" color="primary">
            {t('story.changeTemplate')}
          </Text>
        </CatalogRow>
      )}
      {template?.leadQuestion && subjects.length > 1 && (
        <LeadPicker control={control} question={template.leadQuestion} subjects={subjects} />
      )}
      {template && <DetailField control={control} placeholder={template.detailPlaceholder} />}
    </>
  );
}
