import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useBackgroundUpload } from '@/queries/photos';
import { draft$, updateDraftText, useDraft } from '@/state/draft';

import { NameField } from './components/NameField';
import { OptionalHeading } from './components/OptionalHeading';
import { OwnStoryField } from './components/OwnStoryField';
import { SequelBanner } from './components/SequelBanner';
import { StepHeader } from './components/StepHeader';
import { TemplateField } from './components/TemplateField';
import { useDraftForm } from './hooks/useDraftForm';
import { useSubjectLabel } from './hooks/useSubjectLabel';

const MODES = ['template', 'own'];

function getFormValues({ templateId, storyText, detailText, leadKey }) {
  const mode = templateId ? 'template' : 'own';
  return { mode, templateId, storyText, detailText, leadKey, names: {} };
}

function saveFormValues({ mode, templateId, names, ...values }) {
  const applyName = (subject) => ({ ...subject, name: names[subject.key] ?? subject.name });
  updateDraftText({
    ...values,
    templateId: mode === 'template' ? templateId : null,
    subjects: draft$.peek().subjects.map(applyName),
  });
}

export function CreateStoryScreen({ navigation }) {
  const { t } = useTranslation('create');
  const draft = useDraft();
  const { subjects, previousComic } = draft;
  const { control, formState, handleSubmit, setFocus, setValue } = useDraftForm(
    getFormValues(draft),
    saveFormValues,
  );
  const mode = useWatch({ control, name: 'mode' });
  const scrollRef = useRef(null);
  const getSubjectLabel = useSubjectLabel(subjects);
  const templateError = mode === 'template' && formState.errors.templateId;

  // The upload waits for a model, so it runs while the user writes.
  useBackgroundUpload();

  function openOptions() {
    Keyboard.dismiss();
    navigation.navigate('CreateOptions');
  }

  const footer = (
    <>
      {templateError && <Notice message={templateError.message} />}
      <Button label={t('common:next')} onPress={handleSubmit(openOptions)} />
    </>
  );

  return (
    <Screen
      ref={scrollRef}
      header={<StepHeader step="story" />}
      footer={footer}
      contentStyle={styles.content}
    >
      {previousComic && <SequelBanner previousComic={previousComic} />}
      <Text variant="title">{t(previousComic ? 'sequel.heading' : 'story.heading')}</Text>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`story.${value}Tab`) }))}
        value={mode}
        onChange={(value) => setValue('mode', value)}
      />
      {mode === 'template' ? (
        <TemplateField
          control={control}
          subjects={subjects}
          onSelect={() => scrollRef.current.scrollTo({ y: 0, animated: false })}
        />
      ) : (
        <OwnStoryField control={control} isSequel={Boolean(previousComic)} />
      )}
      {subjects.length > 0 && <OptionalHeading title={t('story.namesHeading')} />}
      {subjects.map((subject, index) => {
        const nextSubject = subjects[index + 1];
        return (
          <NameField
            key={subject.key}
            control={control}
            subject={subject}
            subjectLabel={getSubjectLabel(subject)}
            onNext={nextSubject && (() => setFocus(`names.${nextSubject.key}`))}
          />
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
