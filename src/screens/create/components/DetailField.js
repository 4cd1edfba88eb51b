import { useTranslation } from 'react-i18next';

import { Input } from '@/components/ui/Input';
import limits from '@/services/api/limits.json';

import { useTextField } from '../hooks/useTextField';
import { OptionalHeading } from './OptionalHeading';

/** The `detailText` that personalizes a template. */
export function DetailField({ control, placeholder }) {
  const { t } = useTranslation('create');
  const inputProps = useTextField({ control, name: 'detailText', lengthLimits: limits.detailText });

  return (
    <>
      <OptionalHeading title={t('story.detailLabel')} />
      <Input
        {...inputProps}
        label={t('story.detailLabel')}
        isLabelHidden
        placeholder={placeholder}
        multiline
        isCompact
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        characterLimit={limits.detailText.maxLength}
      />
    </>
  );
}
