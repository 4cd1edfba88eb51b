import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/navigation/Screen';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDraft } from '@/state/draft';
import { getLeadIndex, getScriptState } from '@/utils/draft-choices';
import { normalizeText } from '@/utils/text';

import { ArtPicker } from './components/ArtPicker';
import { CaptionLanguageRow } from './components/CaptionLanguageRow';
import { ChoiceSummary } from './components/ChoiceSummary';
import { PanelCountPicker } from './components/PanelCountPicker';
import { RenderFooter } from './components/RenderFooter';
import { StepHeader } from './components/StepHeader';
import { useComicOptions } from './hooks/useComicOptions';
import { useRequestScript } from './hooks/useRequestScript';
import { useStartRender } from './hooks/useStartRender';
import { useSubjectName } from './hooks/useSubjectLabel';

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

function useStoryLines(draft, template) {
  const { t } = useTranslation('create');
  const getSubjectName = useSubjectName(draft.subjects);
  const { subjects, previousComic, storyText, detailText } = draft;
  const episode = previousComic && t('sequel.episode', { number: previousComic.nextEpisodeNumber });
  if (!template) return [episode, normalizeText(storyText)];

  const lead = template.leadQuestion && subjects.length > 1 && subjects[getLeadIndex(draft)];
  const leadLine = lead && `${template.leadQuestion} ${getSubjectName(lead)}`;
  return [episode, template.title, leadLine, normalizeText(detailText)];
}

function OptionFields({ draft, form, isLocked }) {
  const { t } = useTranslation('create');
  const { template, styleChoices, style, language, panelCount } = form;
  const storyLines = useStoryLines(draft, template);
  const styleOptions = styleChoices.map(({ id, name, thumbUrl, kind }) => ({
    id,
    label: name,
    imageUrl: thumbUrl,
    badge: kind === 'template' ? t('options.look') : undefined,
  }));

  function setValue(name, value) {
    if (!isLocked) form.setValue(name, value);
  }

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
        subjects={draft.subjects}
        storyLines={storyLines}
        details={[style?.name, t('common:panelCount', { count: panelCount }), language?.name]}
      />
    </>
  );
}

function OptionsFooter({ draft, options, render }) {
  const { t } = useTranslation('create');
  const isOnline = useIsOnline();
  const { openScript } = useRequestScript(options);
  const { script, dropReason } = getScriptState(draft, options);
  const hasScript = Boolean(script) && !dropReason;

  return (
    <>
      {hasScript && (
        <Footnote
          icon="document-text-outline"
          text={t('script.approved', { title: normalizeText(script.title) })}
          style={styles.scriptLine}
        />
      )}
      <RenderFooter
        render={render}
        warning={dropReason && t(`script.dropped.${dropReason}`)}
        secondaryAction={{
          label: t(hasScript ? 'script.edit' : 'script.preview'),
          isDisabled: !hasScript && (!isOnline || !options),
          onPress: openScript,
        }}
      />
    </>
  );
}

export function CreateOptionsScreen() {
  const draft = useDraft();
  const form = useComicOptions(draft);
  const render = useStartRender(form.options);
  // In a short window the disabled footer would cover the retry button.
  const hasLoadError = Boolean(form.fallbackQuery?.isError);

  return (
    <Screen
      header={<StepHeader step="options" canStartOver={!render.isStarting} />}
      footer={
        !hasLoadError && <OptionsFooter draft={draft} options={form.options} render={render} />
      }
      contentStyle={styles.content}
    >
      {form.fallbackQuery ? (
        <QueryFallback query={form.fallbackQuery} skeleton={<OptionsSkeleton />} />
      ) : (
        <OptionFields draft={draft} form={form} isLocked={render.isStarting} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  scriptLine: { justifyContent: 'center', marginBottom: SPACING.xs },
  languageRow: { marginTop: SPACING.sm },
});
