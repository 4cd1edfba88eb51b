import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Input } from '@/components/ui/Input';
import limits from '@/services/api/limits.json';

import { useTextField } from '../hooks/useTextField';
import { OptionalHeading } from './OptionalHeading';

/** The one personal line that a template takes. */
export function DetailField({ control, placeholder, onLayout, onFocus }) {
  const { t } = useTranslation('create');
  const inputProps = useTextField({ control, name: 'detailText', lengthLimits: limits.detailText });

  return (
    <>
      <OptionalHeading title={t('story.detailLabel')} />
      <View onLayout={onLayout}>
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
          onFocus={onFocus}
        />
      </View>
    </>
  );
}
