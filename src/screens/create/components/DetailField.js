import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Input } from '@/components/ui/Input';
import { usePrintCheck } from '@/queries/printable-characters';
import limits from '@/services/api/limits.json';
import { validateLength } from '@/utils/validation';

import { OptionalHeading } from './OptionalHeading';

/** The one personal line that a template takes. */
export function DetailField({ control, placeholder, onLayout, onFocus }) {
  const { t } = useTranslation('create');
  const getPrintError = usePrintCheck();
  const { field, fieldState } = useController({
    control,
    name: 'detailText',
    rules: { validate: (text) => getPrintError(text) ?? validateLength(text, limits.detailText) },
  });
  const { ref, value, onChange, onBlur } = field;

  return (
    <>
      <OptionalHeading title={t('story.detailLabel')} />
      <View onLayout={onLayout}>
        <Input
          ref={ref}
          label={t('story.detailLabel')}
          isLabelHidden
          placeholder={placeholder}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          characterLimit={limits.detailText.maxLength}
          value={value}
          error={getPrintError(value) ?? fieldState.error?.message}
          onChangeText={onChange}
          onFocus={onFocus}
          onBlur={onBlur}
        />
      </View>
    </>
  );
}
