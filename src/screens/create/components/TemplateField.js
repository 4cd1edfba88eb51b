import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useTemplatesQuery } from '@/queries/catalog';
import { draft$, updateDraft } from '@/state/draft';

import { isTemplateStyle } from '../style-choice';
import { ArtPicker, TILE_SIZE } from './ArtPicker';

export function TemplateField({ control }) {
  const { t } = useTranslation('create');
  const query = useTemplatesQuery();
  const findTemplate = (id) => query.data?.find((entry) => entry.id === id);
  const { field, fieldState } = useController({
    control,
    name: 'templateId',
    rules: {
      validate: (id, { mode }) => mode !== 'template' || Boolean(id) || t('story.templateRequired'),
    },
  });
  if (!query.data)
    return <QueryFallback query={query} skeleton={<Skeleton height={TILE_SIZE} />} />;

  const selectedTemplate = findTemplate(field.value);

  function selectTemplate(id) {
    if (id === field.value) return;
    if (isTemplateStyle(draft$.peek().styleId, selectedTemplate)) updateDraft({ styleId: null });
    field.onChange(id);
  }

  return (
    <>
      <ArtPicker
        label={t('story.templateTab')}
        options={query.data.map(({ id, title, thumbUrl }) => ({
          id,
          label: title,
          imageUrl: thumbUrl,
        }))}
        selectedId={field.value}
        onSelect={selectTemplate}
      />
      {fieldState.error && <Notice message={fieldState.error.message} />}
      {selectedTemplate && (
        <View style={styles.synopsis}>
          <Text variant="label">{selectedTemplate.tagline}</Text>
          <Text variant="caption" color="textSecondary">
            {selectedTemplate.outline[0]}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  synopsis: {
    gap: 2,
    paddingHorizontal: 14,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
    paddingVertical: SPACING.md,
  },
});
