import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { useDialogs } from '@/context/DialogContext';
import { useStoryIdeasQuery } from '@/queries/catalog';
import limits from '@/services/api/limits.json';
import { normalizeText } from '@/utils/text';

import { useTextField } from '../hooks/useTextField';
import { HorizontalList } from './HorizontalList';

/** The story text is optional for a sequel. */
export function OwnStoryField({ control, isSequel }) {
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
    const confirmation = {
      title: t('story.replaceTitle'),
      message: storyText,
      confirmLabel: t('story.replace'),
    };
    if (!hasTypedText || (await showConfirmation(confirmation))) onChangeText(storyText);
  }

  return (
    <>
      <Input
        {...inputProps}
        label={t('story.label')}
        isLabelHidden
        placeholder={t(isSequel ? 'sequel.placeholder' : 'story.placeholder')}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        characterLimit={limits.storyText.maxLength}
      />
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
