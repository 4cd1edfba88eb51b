import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { useDialogs } from '@/context/DialogContext';
import { useStoryIdeasQuery } from '@/queries/catalog';
import { usePrintCheck } from '@/queries/printable-characters';
import limits from '@/services/api/limits.json';
import { normalizeText } from '@/utils/text';
import { validateLength } from '@/utils/validation';

import { HorizontalList } from './HorizontalList';

/** A sequel needs no line of its own. */
export function OwnStoryField({ control, isSequel, onLayout, onFocus }) {
  const { t } = useTranslation('create');
  const { showConfirmation } = useDialogs();
  const { data: ideas = [] } = useStoryIdeasQuery();
  const getPrintError = usePrintCheck();

  function validateStory(text, { mode }) {
    if (mode !== 'own' || (isSequel && normalizeText(text) === '')) return true;
    return getPrintError(text) ?? validateLength(text, limits.storyText);
  }

  const { field, fieldState } = useController({
    control,
    name: 'storyText',
    rules: { validate: validateStory },
  });
  const { ref, value, onChange, onBlur } = field;

  async function applyIdea({ storyText }) {
    const hasTypedText =
      normalizeText(value) !== '' && ideas.every((idea) => idea.storyText !== value);
    const question = {
      title: t('story.replaceTitle'),
      message: storyText,
      confirmLabel: t('story.replace'),
    };
    if (!hasTypedText || (await showConfirmation(question))) onChange(storyText);
  }

  return (
    <>
      <View onLayout={onLayout}>
        <Input
          ref={ref}
          label={t('story.label')}
          isLabelHidden
          placeholder={t(isSequel ? 'sequel.placeholder' : 'story.placeholder')}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          characterLimit={limits.storyText.maxLength}
          value={value}
          error={getPrintError(value) ?? fieldState.error?.message}
          onChangeText={onChange}
          onFocus={onFocus}
          onBlur={onBlur}
        />
      </View>
      {ideas.length > 0 && (
        <HorizontalList>
          {ideas.map((idea) => (
            <Chip
              key={idea.id}
              icon="bulb-outline"
              label={idea.label}
              isSelected={idea.storyText === value}
              onPress={() => applyIdea(idea)}
            />
          ))}
        </HorizontalList>
      )}
    </>
  );
}
