import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/navigation/Screen';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useEntitlement } from '@/queries/entitlement';
import { useDraft } from '@/state/draft';
import { normalizeText } from '@/utils/text';

import { ArtPicker } from './components/ArtPicker';
import { CaptionLanguageRow } from './components/CaptionLanguageRow';
import { ChoiceSummary } from './components/ChoiceSummary';
import { PanelCountPicker } from './components/PanelCountPicker';
import { RenderFooter } from './components/RenderFooter';
import { StepHeader } from './components/StepHeader';
import { useComicOptions } from './hooks/useComicOptions';
import { useStartRender } from './hooks/useStartRender';
import { listSubjectNames } from './subjects';

const SKELETON_HEIGHTS = [190, 110, 58, 96];

function OptionsSkeleton() {
  return (
    <View style={styles.content}>
      {SKELETON_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} radius={RADII.lg} />
      ))}
    </View>
  );
}

function OptionFields({ draft, form }) {
  const { t } = useTranslation('create');
  const { template, styleChoices, style, language, panelCount, setValue } = form;
  const styleOptions = styleChoices.map(({ id, name, thumbUrl, kind }) => ({
    id,
    label: name,
    imageUrl: thumbUrl,
    badge: kind === 'template' ? t('options.look') : undefined,
  }));

  return (
    <>
      <Text variant="section">{t('options.style')}</Text>
      <ArtPicker
        label={t('options.style')}
        options={styleOptions}
        selectedId={style?.id}
        onSelect={(id) => setValue('styleId', id)}
      />
      <Text variant="caption" color="textSecondary">
        {style?.description}
      </Text>
      <Text variant="section">{t('options.panels')}</Text>
      <PanelCountPicker value={panelCount} onChange={(count) => setValue('panelCount', count)} />
      <CaptionLanguageRow
        language={language}
        onChange={(code) => setValue('captionLang', code)}
        style={styles.languageRow}
      />
      <ChoiceSummary
        photo={draft.photo}
        story={template?.title ?? normalizeText(draft.storyText)}
        names={listSubjectNames(draft.subjects)}
        details={[style?.name, t('common:panelCount', { count: panelCount }), language?.name]}
      />
    </>
  );
}

export function CreateOptionsScreen({ navigation, route }) {
  const draft = useDraft();
  const form = useComicOptions(draft);
  const { isSignedIn } = useSession();
  const { canRender } = useEntitlement();
  const { startRender, isStarting, problem } = useStartRender(draft);
  const isReady = Boolean(form.options);
  const shouldRender = isReady && route.params?.shouldRender;

  function requestRender() {
    if (!isSignedIn) navigation.navigate('SignIn');
    else if (!canRender) navigation.navigate('Paywall');
    else startRender(form.options);
  }

  const renderAfterPurchase = useEffectEvent(() => {
    navigation.setParams({ shouldRender: false });
    startRender(form.options);
  });

  useEffect(() => {
    if (shouldRender) renderAfterPurchase();
  }, [shouldRender]);

  return (
    <Screen
      header={<StepHeader step="options" />}
      footer={
        <RenderFooter
          problem={problem}
          isReady={isReady}
          isStarting={isStarting}
          onRender={requestRender}
        />
      }
      contentStyle={styles.content}
    >
      {form.fallbackQuery ? (
        <QueryFallback query={form.fallbackQuery} skeleton={<OptionsSkeleton />} />
      ) : (
        <OptionFields draft={draft} form={form} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  languageRow: { marginTop: SPACING.sm },
});
