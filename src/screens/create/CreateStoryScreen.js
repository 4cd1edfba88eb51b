import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { usePhotoUpload } from '@/queries/photos';
import { draft$, useDraft } from '@/state/draft';

import { NameField } from './components/NameField';
import { OwnStoryField } from './components/OwnStoryField';
import { StepHeader } from './components/StepHeader';
import { TemplateField } from './components/TemplateField';
import { useDraftForm } from './hooks/useDraftForm';
import { useKeyboardScroll } from './hooks/useKeyboardScroll';
import { useSubjectLabel } from './hooks/useSubjectLabel';
import { getCorrections, listKeptSubjects } from './subjects';

const MODES = ['template', 'own'];

function getDraftChanges({ mode, templateId, storyText, names }) {
  const applyName = (subject) => ({ ...subject, name: names[subject.id] ?? subject.name });
  return {
    templateId: mode === 'template' ? templateId : null,
    storyText,
    subjects: draft$.peek().subjects?.map(applyName) ?? null,
  };
}

export function CreateStoryScreen({ navigation }) {
  const { t } = useTranslation('create');
  const { photo, subjects, templateId, storyText } = useDraft();
  const { control, handleSubmit, setFocus, setValue } = useDraftForm(
    { mode: templateId ? 'template' : 'own', templateId, storyText, names: {} },
    getDraftChanges,
  );
  const mode = useWatch({ control, name: 'mode' });
  const { scrollProps, getFieldProps } = useKeyboardScroll();
  const getSubjectLabel = useSubjectLabel(subjects);
  const keptSubjects = listKeptSubjects(subjects);

  // The upload waits for a model, so it runs while the user writes.
  usePhotoUpload({ photo, subjects: getCorrections(subjects) });

  function openOptions() {
    Keyboard.dismiss();
    navigation.navigate('CreateOptions');
  }

  return (
    <Screen
      header={<StepHeader step="story" />}
      footer={<Button label={t('common:next')} onPress={handleSubmit(openOptions)} />}
      contentStyle={styles.content}
      {...scrollProps}
    >
      <Text variant="title">{t('story.heading')}</Text>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`story.${value}Tab`) }))}
        value={mode}
        onChange={(value) => setValue('mode', value)}
      />
      {mode === 'template' ? (
        <TemplateField control={control} />
      ) : (
        <OwnStoryField control={control} {...getFieldProps('storyText')} />
      )}
      {keptSubjects.length > 0 && (
        <View style={styles.namesHeading}>
          <Text variant="section">{t('story.namesHeading')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('story.optional')}
          </Text>
        </View>
      )}
      {keptSubjects.map((subject, index) => {
        const nextSubject = keptSubjects[index + 1];
        return (
          <NameField
            key={subject.id}
            control={control}
            photo={photo}
            subject={subject}
            subjectLabel={getSubjectLabel(subject)}
            onNext={nextSubject && (() => setFocus(`names.${nextSubject.id}`))}
            {...getFieldProps(subject.id)}
          />
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  namesHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
