import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { useDialogs } from '@/context/DialogContext';
import { useStoryIdeasQuery } from '@/queries/catalog';
import limits from '@/services/api/limits.json';
import { normalizeText } from '@/utils/text';

import { useTextField } from '../hooks/useTextField';
import { HorizontalList } from './HorizontalList';

/** A sequel needs no line of its own. */
export function OwnStoryField({ control, isSequel, onLayout, onFocus }) {
  const { t } = useTranslation('create');
  const { showConfirmation } = useDialogs();
  const { data: ideas = [] } = useStoryIdeasQuery();
  const inputProps = useTextField({
    control,
    name: 'storyText',
    lengthLimits: limits.storyText,
    isExempt: (text, { mode }) => mode !== 'own' || (isSequel && normalizeText(text) === ''),
  });
  const { value, onChangeText } = inputProps;

  async function applyIdea({ storyText }) {
    const hasTypedText =
      normalizeText(value) !== '' && ideas.every((idea) => idea.storyText !== value);
    const question = {
      title: t('story.replaceTitle'),
      message: storyText,
      confirmLabel: t('story.replace'),
    };
    if (!hasTypedText || (await showConfirmation(question))) onChangeText(storyText);
  }

  return (
    <>
      <View onLayout={onLayout}>
        <Input
          {...inputProps}
          label={t('story.label')}
          isLabelHidden
          placeholder={t(isSequel ? 'sequel.placeholder' : 'story.placeholder')}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          characterLimit={limits.storyText.maxLength}
          onFocus={onFocus}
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
